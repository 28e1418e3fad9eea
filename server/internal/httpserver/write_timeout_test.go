package httpserver_test

import (
	"errors"
	"io"
	"net"
	"net/http"
	"os"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/httpserver"
)

// pipeListener accepts in-memory connections, which let synctest advance its fake clock.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if conn, isOpen := <-l; isOpen {
		return conn, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (pipeListener) Addr() net.Addr {
	return &net.TCPAddr{}
}

// startRequest returns the client's connection, and a channel that receives the result of respond.
func startRequest(t *testing.T, respond func(http.ResponseWriter) error) (net.Conn, <-chan error) {
	client, serverConn := net.Pipe()
	listener := make(pipeListener, 1)
	listener <- serverConn
	results := make(chan error, 1)
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { results <- respond(writer) })
	serveErrors := make(chan error)
	go func() { serveErrors <- httpserver.Serve(t.Context(), listener, handler) }()
	t.Cleanup(func() { require.NoError(t, errors.Join(client.Close(), <-serveErrors)) })

	_, err := io.WriteString(client, "GET / HTTP/1.1\r\nHost: test\r\nConnection: close\r\n\r\n")
	require.NoError(t, err)
	return client, results
}

func writeLargeBody(writer http.ResponseWriter) error {
	_, err := writer.Write(make([]byte, 100_000))
	return err
}

func TestServeReleasesAHandlerOneMinuteAfterItsClientStopsReading(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		_, results := startRequest(t, writeLargeBody)

		require.ErrorIs(t, <-results, os.ErrDeadlineExceeded)
		assert.Equal(t, time.Minute, time.Since(startedAt))
	})
}

func TestServeCompletesADownloadThatTakesLongerThanTheWriteTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, results := startRequest(t, writeLargeBody)

		for err := error(nil); err == nil; {
			time.Sleep(55 * time.Second)
			_, err = client.Read(make([]byte, 1000))
		}

		assert.NoError(t, <-results)
	})
}

func TestServeKeepsTheWriteDeadlineOfAHijackedConnection(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()

		_, results := startRequest(t, func(writer http.ResponseWriter) error {
			conn, _, err := http.NewResponseController(writer).Hijack()
			require.NoError(t, err)
			require.NoError(t, conn.SetWriteDeadline(time.Now().Add(3*time.Second)))
			_, err = conn.Write([]byte("frame"))
			return err
		})

		require.ErrorIs(t, <-results, os.ErrDeadlineExceeded)
		assert.Equal(t, 3*time.Second, time.Since(startedAt))
	})
}
