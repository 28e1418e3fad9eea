package sampleschedules

import (
	"context"
	"fmt"
	"time"

	"toposcope/server/internal/database"
	"toposcope/server/internal/huts"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
)

func saveHutReports(ctx context.Context, tx *database.Tx, now time.Time) error {
	var hutIDs []string
	if err := tx.Table("huts").Order(generationOrder).Pluck("id", &hutIDs).Error; err != nil {
		return fmt.Errorf("list huts: %w", err)
	}
	current, opposite := splitYear(now)
	templates := []huts.Report{
		{Seasons: []openapi.Season{current}, DiningHours: "11:00–20:00"},
		{Status: openapi.HutStatusClosed, Seasons: []openapi.Season{opposite}, DiningHours: "11:30–19:00"},
		{Status: openapi.HutStatusUnknown},
		{Seasons: []openapi.Season{schedule.AllYear}, DiningHours: "07:00–09:00, 12:00–21:00"},
		{Seasons: []openapi.Season{opposite}, DiningHours: "12:00–18:30"},
		{Seasons: []openapi.Season{current, opposite}, DiningHours: "Mon–Fri 12:00–19:00, Sat–Sun 10:00–21:00"},
	}
	for index, hutID := range hutIDs {
		report := templates[index%len(templates)]
		report.HutID = hutID
		report.ReportedAt = now.Add(-time.Duration(index+1) * 170 * time.Minute)
		if err := huts.SaveReports(ctx, tx, report); err != nil {
			return err
		}
	}
	return nil
}
