package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"toposcope/server/internal/challenges"
	"toposcope/server/internal/config"
	"toposcope/server/internal/database"
	"toposcope/server/internal/peaks"
)

func newChallengeCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "challenge",
		Short: "Manage the monthly challenges",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	command.AddCommand(newChallengeCreateCommand())
	return command
}

func newChallengeCreateCommand() *cobra.Command {
	var shouldReplace bool
	command := &cobra.Command{
		Use:     "create MONTH TITLE PEAK_ID...",
		Short:   "Define the challenge of a month",
		Example: `  toposcope challenge create 2027-09 "Limestone Three" osm-node-333933211 osm-node-26863175 osm-node-2061799676`,
		Args:    cobra.MinimumNArgs(3),
		RunE: func(command *cobra.Command, args []string) error {
			month, err := time.Parse(challenges.MonthLayout, args[0])
			if err != nil {
				return fmt.Errorf("MONTH is %q, expected YYYY-MM", args[0])
			}
			return runWithDatabase(command.Context(), func(db *gorm.DB) error {
				summits, err := getPeaks(command.Context(), db, args[2:])
				if err != nil {
					return err
				}
				return saveChallenge(command, db, challenges.Definition{Month: month, Title: args[1], Peaks: summits}, shouldReplace)
			})
		},
	}
	command.Flags().BoolVar(&shouldReplace, "replace", false, "replace the month's challenge if no climb has counted toward it")
	return command
}

func getPeaks(ctx context.Context, db *gorm.DB, peakIDs []string) ([]peaks.Peak, error) {
	store := peaks.NewStore(db)
	summits := make([]peaks.Peak, len(peakIDs))
	for index, peakID := range peakIDs {
		summit, err := store.GetPeak(ctx, peakID)
		if err != nil {
			return nil, fmt.Errorf("PEAK_ID %q: %w", peakID, err)
		}
		summits[index] = summit
	}
	return summits, nil
}

func saveChallenge(command *cobra.Command, db *gorm.DB, definition challenges.Definition, shouldReplace bool) error {
	storeChallenge := challenges.CreateChallenge
	if shouldReplace {
		storeChallenge = challenges.ReplaceChallenge
	}
	challenge, err := storeChallenge(command.Context(), db, definition)
	if errors.Is(err, challenges.ErrMonthTaken) {
		return fmt.Errorf("%w: pass --replace to replace it", err)
	}
	if err != nil {
		return err
	}
	command.Printf("Created %q for %s:\n", challenge.Title, challenge.ID)
	for _, summit := range definition.Peaks {
		command.Printf("  %s (%s)\n", summit.Name, summit.ID)
	}
	return nil
}

func runWithDatabase(ctx context.Context, run func(*gorm.DB) error) error {
	settings, err := config.Parse[config.Database](os.Environ())
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.CheckSchema(ctx, db); err != nil {
		return err
	}
	return run(db)
}
