package httpserver_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/httpserver"
)

type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestServeCompletesARequestInProgressAtShutdown(t *testing.T) {
	socket, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{socket, make(chan struct{})}
	ctx, startShutdown := context.WithCancel(t.Context())
	defer startShutdown()
	serveErrors := make(chan error, 1)
	go func() {
		serveErrors <- httpserver.Serve(ctx, listener, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
			startShutdown()
			<-listener.closed
		}))
	}()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}
