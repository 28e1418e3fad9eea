// Package app wires the features together. Both entry points and the handler tests call New.
package app

import (
	"github.com/gin-gonic/gin"

	"toposcope/server/internal/config"
	"toposcope/server/internal/health"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/openapi"
)

// Dependencies holds what an entry point hands in.
type Dependencies struct {
	Storage
	// Middleware runs on every request, before validation.
	Middleware []gin.HandlerFunc
}

// The aliases give the embedded handlers distinct field names.
type (
	healthHandler = health.Handler
)

// handlers implements every operation by embedding the handler of each feature.
type handlers struct {
	unimplementedHandler
	*healthHandler
}

type unimplementedHandler struct {
	openapi.StrictServerInterface
}

// New builds the API and the background jobs.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	router, err := httpserver.NewRouter(handlers{
		healthHandler: &health.Handler{},
	}, httpserver.Options{TrustedProxies: settings.TrustedProxies, Middleware: dependencies.Middleware})
	if err != nil {
		return nil, err
	}
	return &App{Handler: router, settings: settings, redis: dependencies.Redis, jobs: []jobs.Job{}}, nil
}
