// Command dev runs the API and the worker in one process for development. It takes PostgreSQL and
// Redis by address and hands in stand-ins for the other services.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"toposcope/server/dev/fakebilling"
	"toposcope/server/dev/fakeweather"
	"toposcope/server/dev/samplechallenges"
	"toposcope/server/internal/app"
	"toposcope/server/internal/auth"
	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
	"toposcope/server/internal/terrain"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx); err != nil && ctx.Err() == nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	devSettings, err := env.ParseAs[devConfig]()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(devSettings.LogLevel)

	databaseName, err := createDatabaseIfMissing(ctx, devSettings.DatabaseURL)
	if err != nil {
		return err
	}
	s3Server, err := startS3Server(devSettings.DataDirectory)
	if err != nil {
		return err
	}
	defer s3Server.Close()
	settings, err := parseServerConfig(devSettings, databaseName, s3Server.URL)
	if err != nil {
		return err
	}
	storage, err := app.OpenStorage(ctx, settings.Storage)
	if err != nil {
		return err
	}
	defer storage.Close()

	if err := database.Migrate(ctx, storage.DB); err != nil {
		return err
	}
	if err := loadData(ctx, storage, devSettings.RegionDirectory, os.Stdout); err != nil {
		return err
	}
	// An idle process would keep the memory of the import until its next garbage collection.
	debug.FreeOSMemory()
	if err := samplechallenges.Load(ctx, storage.DB, time.Now()); err != nil {
		return err
	}
	return runApp(ctx, settings, storage)
}

func runApp(ctx context.Context, settings config.Config, storage app.Storage) error {
	sessions, err := auth.NewSessions(storage.DB, settings.JWTSecret)
	if err != nil {
		return err
	}
	application, err := app.New(settings, app.Dependencies{
		Storage:              storage,
		Middleware:           []gin.HandlerFunc{newCORSMiddleware(), newTestLoginMiddleware(storage.DB, sessions)},
		Mailer:               printingMailer{output: os.Stdout},
		ReceiptVerifiers:     fakebilling.NewVerifiers(),
		DefaultWeatherSource: fakeweather.Source{Terrain: terrain.NewSampler(storage.DB, storage.Objects)},
	})
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.ServeAPI(ctx, os.Stdout) })
	group.Go(func() error { return application.RunWorker(ctx) })
	return group.Wait()
}

// newCORSMiddleware admits the browser preview, which Expo serves from another port.
func newCORSMiddleware() gin.HandlerFunc {
	policy := cors.DefaultConfig()
	policy.AllowAllOrigins = true
	policy.AddAllowHeaders("Authorization", "If-None-Match", "Range")
	policy.AddExposeHeaders("ETag", "Retry-After")
	return cors.New(policy)
}
