// Package app wires the features together. Both entry points and the handler tests call New.
package app

import (
	"github.com/gin-gonic/gin"

	"toposcope/server/internal/account"
	"toposcope/server/internal/auth"
	"toposcope/server/internal/cablecars"
	"toposcope/server/internal/catalog"
	"toposcope/server/internal/challenges"
	"toposcope/server/internal/config"
	"toposcope/server/internal/coverage"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/flyover"
	"toposcope/server/internal/health"
	"toposcope/server/internal/httpserver"
	"toposcope/server/internal/huts"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/regions"
	"toposcope/server/internal/routingtile"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/demfile"
	"toposcope/server/internal/vectortile"
	"toposcope/server/internal/weather"
)

// Dependencies holds what an entry point hands in.
type Dependencies struct {
	Storage
	// Middleware runs on every request, before validation.
	Middleware []gin.HandlerFunc
	// DefaultWeatherSource applies when FORECAST_URL is not set. It can be nil.
	DefaultWeatherSource weather.Source
	Mailer               auth.Mailer
	// ReceiptVerifiers has an entry for each configured store.
	ReceiptVerifiers entitlement.Verifiers
}

// The aliases give the embedded handlers distinct field names.
type (
	accountHandler     = account.Handler
	authHandler        = auth.Handler
	cableCarsHandler   = cablecars.Handler
	catalogHandler     = catalog.Handler
	challengesHandler  = challenges.Handler
	coverageHandler    = coverage.Handler
	entitlementHandler = entitlement.Handler
	flyoverHandler     = flyover.Handler
	healthHandler      = health.Handler
	hutsHandler        = huts.Handler
	peaksHandler       = peaks.Handler
	regionsHandler     = regions.Handler
	routingHandler     = routingtile.Handler
	terrainHandler     = terrain.Handler
	vectorTileHandler  = vectortile.Handler
	weatherHandler     = weather.Handler
)

// handlers implements every operation by embedding the handler of each feature.
type handlers struct {
	*accountHandler
	*authHandler
	*cableCarsHandler
	*catalogHandler
	*challengesHandler
	*coverageHandler
	*entitlementHandler
	*flyoverHandler
	*healthHandler
	*hutsHandler
	*peaksHandler
	*regionsHandler
	*routingHandler
	*terrainHandler
	*vectorTileHandler
	*weatherHandler
}

// New builds the API and the background jobs.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	cache := dataset.NewCache(dependencies.DB, settings.DataVersionMaxAge)
	peakStore := peaks.NewStore(dependencies.DB)
	weatherOperations, err := newWeatherHandler(settings, dependencies)
	if err != nil {
		return nil, err
	}
	sessions, err := auth.NewSessions(dependencies.DB, settings.JWTSecret)
	if err != nil {
		return nil, err
	}
	queue := jobs.NewQueue(dependencies.Redis)
	accountOperations := &account.Handler{DB: dependencies.DB, Objects: dependencies.Objects, Queue: queue}
	authOperations := auth.NewHandler(sessions, dependencies.Redis, dependencies.Mailer)
	challengeOperations := challenges.NewHandler(dependencies.DB, dependencies.Redis, sessions.AuthenticateRequest)
	entitlementOperations := &entitlement.Handler{DB: dependencies.DB, Queue: queue, Verifiers: dependencies.ReceiptVerifiers}
	vectorTiles := &vectortile.Handler{DB: dependencies.DB, Cache: cache}
	flyoverWorker := flyover.NewWorker(dependencies.DB, dependencies.Objects,
		flyover.NewRenderFunc(dependencies.DB, dependencies.Objects, vectorTiles))
	regionOperations := regions.NewHandler(dependencies.DB, dependencies.Objects, cache, queue)
	operations := handlers{
		accountHandler:     accountOperations,
		authHandler:        authOperations,
		cableCarsHandler:   &cablecars.Handler{DB: dependencies.DB},
		catalogHandler:     &catalog.Handler{DB: dependencies.DB, Cache: cache},
		challengesHandler:  challengeOperations,
		coverageHandler:    &coverage.Handler{DB: dependencies.DB, Peaks: peakStore, Cache: cache},
		entitlementHandler: entitlementOperations,
		flyoverHandler:     &flyover.Handler{DB: dependencies.DB, Objects: dependencies.Objects, Queue: jobs.NewSerialQueue(dependencies.Redis)},
		healthHandler:      newHealthHandler(dependencies.Storage),
		hutsHandler:        &huts.Handler{DB: dependencies.DB},
		peaksHandler:       &peaks.Handler{Store: peakStore, Objects: dependencies.Objects},
		regionsHandler:     regionOperations,
		routingHandler:     &routingtile.Handler{DB: dependencies.DB, Objects: dependencies.Objects, Cache: cache},
		terrainHandler:     &terrain.Handler{DB: dependencies.DB, Objects: dependencies.Objects, Cache: cache},
		vectorTileHandler:  vectorTiles,
		weatherHandler:     weatherOperations,
	}
	regionOperations.API = httpserver.NewInternalRouter(operations)
	router, err := httpserver.NewRouter(operations, httpserver.Options{
		TrustedProxies: settings.TrustedProxies,
		Middleware:     append(dependencies.Middleware, newRateLimiter(dependencies.Redis)),
		Authenticate:   sessions.AuthenticateRequest,
	})
	if err != nil {
		return nil, err
	}
	router.GET(challenges.LiveRoute, challengeOperations.StreamLeaderboard)
	backgroundJobs := []jobs.Job{
		accountOperations.NewFileDeletionJob(),
		authOperations.NewCleanupJob(),
		challengeOperations.NewCreationJob(),
		demfile.NewTileJob(dependencies.Objects),
		entitlementOperations.NewRecheckJob(),
		entitlementOperations.NewRecheckSchedulingJob(),
		flyoverWorker.NewExpiryJob(),
		flyoverWorker.NewRenderJob(),
		regionOperations.NewBuildJob(),
		regionOperations.NewCleanupJob(),
		weatherOperations.NewRefreshJob(),
	}
	return &App{Handler: router, settings: settings, redis: dependencies.Redis, jobs: backgroundJobs}, nil
}
