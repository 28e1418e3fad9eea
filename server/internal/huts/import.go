package huts

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/csvtable"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
	"toposcope/server/internal/timezone"
)

var csvSchema = csvtable.Schema{
	Required: []string{"id", "status"},
	Optional: []string{"overnight_season_start", "overnight_season_end", "dining_hours", "phone", "website", "updated_at"},
}

// ImportCSV replaces the reports of the huts that the files list and returns the hut count.
func ImportCSV(ctx context.Context, db *gorm.DB, paths []string) (int, error) {
	reports := map[string]Report{}
	err := csvtable.ScanFiles(paths, csvSchema, func(row csvtable.Row) error {
		report, err := parseReport(row.Cells)
		if err != nil {
			return err
		}
		location, err := findHutLocation(ctx, db, report.HutID)
		if err != nil {
			return err
		}
		if report.ReportedAt, err = schedule.ParseUpdateTime(row.Cells["updated_at"], row.FileModifiedAt, location); err != nil {
			return err
		}
		if first, ok := reports[report.HutID]; ok {
			report, err = mergeReports(first, report)
		}
		reports[report.HutID] = report
		return err
	})
	if err != nil {
		return 0, err
	}
	return len(reports), dataset.RunConditionsImport(ctx, db, func(tx *database.Tx) error {
		return SaveReports(ctx, tx, slices.Collect(maps.Values(reports))...)
	})
}

func findHutLocation(ctx context.Context, db *gorm.DB, hutID string) (*time.Location, error) {
	record, err := gorm.G[hut](db).Select("lat, lon").Where("id = ?", hutID).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, fmt.Errorf("unknown hut id %q", hutID)
	}
	if err != nil {
		return nil, err
	}
	return timezone.FindLocation(record.Lat, record.Lon)
}

func parseReport(cells map[string]string) (Report, error) {
	report := Report{
		HutID:       strings.ToLower(cells["id"]),
		Status:      openapi.HutStatus(strings.ToLower(cells["status"])),
		DiningHours: cells["dining_hours"],
		Phone:       cells["phone"],
		Website:     normalizeWebsite(cells["website"]),
	}
	if report.Status != "" && !report.Status.Valid() {
		return Report{}, fmt.Errorf("invalid status %q: expected open, closed or unknown", cells["status"])
	}
	if cells["website"] != "" && report.Website == "" {
		return Report{}, fmt.Errorf("invalid website %q: expected an http or https URL", cells["website"])
	}
	startText, endText := cells["overnight_season_start"], cells["overnight_season_end"]
	if startText == "" && endText == "" {
		return report, nil
	}
	season, err := schedule.ParseSeason(startText, endText)
	if err != nil {
		return Report{}, err
	}
	report.Seasons = []openapi.Season{season}
	return report, nil
}

// mergeReports adds a further row of the same hut. The first row's ReportedAt holds.
func mergeReports(merged, next Report) (Report, error) {
	merged.Seasons = slices.Compact(slices.Concat(merged.Seasons, next.Seasons))
	err := errors.Join(
		csvtable.MergeCell("status", &merged.Status, next.Status),
		csvtable.MergeCell("dining_hours", &merged.DiningHours, next.DiningHours),
		csvtable.MergeCell("phone", &merged.Phone, next.Phone),
		csvtable.MergeCell("website", &merged.Website, next.Website),
		schedule.ValidateSeasons(merged.Seasons),
	)
	return merged, err
}
