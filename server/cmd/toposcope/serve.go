package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/spf13/cobra"

	"toposcope/server/internal/app"
	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithApp(command.Context(), func(application *app.App) error {
				return application.ServeAPI(command.Context(), command.OutOrStdout())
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
			return runWithApp(command.Context(), func(application *app.App) error {
				return application.RunWorker(command.Context())
			})
		},
	}
}

func runWithApp(ctx context.Context, run func(*app.App) error) error {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	settings, err := config.Parse[config.Production](os.Environ())
	if err != nil {
		return err
	}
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
		return run(application)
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
