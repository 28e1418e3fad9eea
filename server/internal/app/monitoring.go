package app

import (
	"context"
	"fmt"
	"net"

	"github.com/prometheus/client_golang/prometheus/collectors"

	"toposcope/server/internal/health"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/jobs"
)

// ServeMonitoring answers /metrics and /ready on address until ctx ends.
func ServeMonitoring(ctx context.Context, address string, storage Storage) error {
	pool, err := storage.DB.DB()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("cannot serve metrics (%w): set MONITORING_ADDRESS to HOST:PORT", err)
	}
	handler := newHealthHandler(storage).NewMonitoringHandler(
		collectors.NewDBStatsCollector(pool, "toposcope"), jobs.NewQueueCollector(storage.Redis))
	return httpserver.Serve(ctx, listener, handler)
}

func newHealthHandler(storage Storage) *health.Handler {
	return &health.Handler{Services: []health.Service{
		{Name: "PostgreSQL", Ping: func(ctx context.Context) error { return storage.DB.WithContext(ctx).Exec("SELECT 1").Error }},
		{Name: "Redis", Ping: func(ctx context.Context) error { return storage.Redis.Ping(ctx).Err() }},
		{Name: "S3", Ping: storage.Objects.Ping},
	}}
}
