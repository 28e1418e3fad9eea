package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"toposcope/server/internal/app"
	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
	"toposcope/server/internal/timezone"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithApp(command.Context(), func(ctx context.Context, application *app.App) error {
				go timezone.PreloadBoundaries()
				return application.ServeAPI(ctx, command.OutOrStdout())
			})
		},
	}
}

func newWorkerCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "worker",
		Short: "Run background jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithApp(command.Context(), func(ctx context.Context, application *app.App) error {
				return application.RunWorker(ctx)
			})
		},
	}
}

func runWithApp(ctx context.Context, run func(context.Context, *app.App) error) error {
	settings, err := config.Parse[config.Production](os.Environ())
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	dependencies, err := newExternalServices(settings)
	if err != nil {
		return err
	}
	return runWithStorage(ctx, settings.Storage, func(storage app.Storage) error {
		dependencies.Storage = storage
		application, err := app.New(settings.Config, dependencies)
		if err != nil {
			return err
		}
		group, ctx := errgroup.WithContext(ctx)
		group.Go(func() error { return run(ctx, application) })
		if settings.MonitoringAddress != "" {
			group.Go(func() error { return app.ServeMonitoring(ctx, settings.MonitoringAddress, storage) })
		}
		return group.Wait()
	})
}

func runWithStorage(ctx context.Context, settings config.Storage, run func(app.Storage) error) error {
	storage, err := app.OpenStorage(ctx, settings)
	if err != nil {
		return err
	}
	defer storage.Close()
	if err := database.CheckSchema(ctx, storage.DB); err != nil {
		return err
	}
	return run(storage)
}
