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

// SaveReport replaces the hut's previous report.
func SaveReport(ctx context.Context, tx *database.Tx, report Report) error {
	if err := gorm.G[Report](tx.DB, clause.OnConflict{UpdateAll: true}).Create(ctx, &report); err != nil {
		return fmt.Errorf("save report of hut %q: %w", report.HutID, err)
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
