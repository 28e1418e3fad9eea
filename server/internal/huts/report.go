package huts

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/database"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
)

// The status "open" without a season expires after this many days.
const openReportValidityDays = 14

// Report is what an operator states about a hut. An empty field is not stated.
type Report struct {
	HutID       string `gorm:"primaryKey"`
	Status      openapi.HutStatus
	Seasons     []openapi.Season `gorm:"serializer:json"`
	DiningHours string
	Phone       string
	Website     string
	ReportedAt  time.Time
}

// TableName implements GORM's Tabler.
func (Report) TableName() string {
	return "hut_reports"
}

// SaveReports replaces the previous reports of distinct huts.
func SaveReports(ctx context.Context, tx *database.Tx, reports ...Report) error {
	err := gorm.G[Report](tx.DB, clause.OnConflict{UpdateAll: true}).CreateInBatches(ctx, &reports, database.InsertBatchRowCount)
	if err != nil {
		return fmt.Errorf("save %d hut reports: %w", len(reports), err)
	}
	return nil
}

func (r Report) statesAvailability() bool {
	return r.Status != "" || len(r.Seasons) > 0
}

func (r Report) getAvailability(location *time.Location) schedule.Availability {
	reportedAt := r.ReportedAt.In(location)
	seasons := r.Seasons
	if len(seasons) == 0 && r.Status == openapi.HutStatusOpen {
		seasons = []openapi.Season{{
			Start: reportedAt.Format(time.DateOnly),
			End:   reportedAt.AddDate(0, 0, openReportValidityDays).Format(time.DateOnly),
		}}
	}
	if len(seasons) == 0 || r.Status == openapi.HutStatusUnknown {
		return schedule.Availability{}
	}
	return schedule.NewSeasonalAvailability(seasons, schedule.GetValidity(seasons, reportedAt))
}
