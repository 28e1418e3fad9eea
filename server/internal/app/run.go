package app

import (
	"context"
	"fmt"
	"io"
	"net"
	"net/http"
	"strconv"

	"toposcope/server/internal/config"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/redisdb"
)

// App is the wired server.
type App struct {
	Handler  http.Handler
	settings config.Config
	redis    *redisdb.Client
	jobs     []jobs.Job
}

// ServeAPI writes its address to output and answers requests until ctx ends.
func (a *App) ServeAPI(ctx context.Context, output io.Writer) error {
	listener, err := net.Listen("tcp", net.JoinHostPort(a.settings.Host, strconv.Itoa(int(a.settings.Port))))
	if err != nil {
		return fmt.Errorf("cannot serve the API (%w): set HOST or PORT", err)
	}
	fmt.Fprintf(output, "API listening on http://%s\n", listener.Addr())
	return httpserver.Serve(ctx, listener, a.Handler)
}

// RunWorker runs the background jobs until ctx ends.
func (a *App) RunWorker(ctx context.Context) error {
	return jobs.RunWorker(ctx, a.redis, a.settings.WorkerConcurrency, a.jobs)
}
