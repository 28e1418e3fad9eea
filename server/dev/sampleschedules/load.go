// Package sampleschedules gives the sample island's huts and lifts fictional schedules.
package sampleschedules

import (
	"context"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/openapi"
)

// The generator numbers features from the island's centre outward.
const generationOrder = "length(id), id"

// Load stores reports and timetables for the stored huts and lifts, covering every state that the
// app shows.
func Load(ctx context.Context, db *gorm.DB, now time.Time) error {
	return dataset.RunImport(ctx, db, func(tx *database.Tx) error {
		if err := saveHutReports(ctx, tx, now); err != nil {
			return err
		}
		return saveLiftSchedules(ctx, tx, now)
	})
}

// buildSeason returns a yearly season of whole months, counted from the month of now.
func buildSeason(now time.Time, firstMonthOffset, lastMonthOffset int) openapi.Season {
	monthStart := now.AddDate(0, 0, 1-now.Day())
	return openapi.Season{
		Start: monthStart.AddDate(0, firstMonthOffset, 0).Format("01-02"),
		End:   monthStart.AddDate(0, lastMonthOffset+1, -1).Format("01-02"),
	}
}

// splitYear returns two disjoint seasons, so that at least one is inactive on any later date.
func splitYear(now time.Time) (current, opposite openapi.Season) {
	return buildSeason(now, -1, 3), buildSeason(now, 5, 9)
}
