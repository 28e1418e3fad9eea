package main

import (
	"os"

	"github.com/spf13/cobra"

	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Parse[config.Database](os.Environ())
			if err != nil {
				return err
			}
			db, err := database.Open(command.Context(), settings.DatabaseURL)
			if err != nil {
				return err
			}
			defer database.Close(db)
			if err := database.Migrate(command.Context(), db); err != nil {
				return err
			}
			command.Println("The database schema is up to date.")
			return nil
		},
	}
}
