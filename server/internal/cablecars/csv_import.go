package cablecars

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

// The columns direction and days are required so that a misspelled header cannot widen a service.
var csvSchema = csvtable.Schema{
	Required: []string{"id", "direction", "season_start", "season_end", "days"},
	Optional: []string{
		"departures", "first_departure", "last_departure", "interval_minutes",
		"bottom_station", "top_station", "updated_at",
	},
}

// ImportCSV replaces the timetables of the lifts that the files list and returns the lift count.
func ImportCSV(ctx context.Context, db *gorm.DB, paths []string) (int, error) {
	schedules := map[string]*LiftSchedule{}
	err := csvtable.ScanFiles(paths, csvSchema, func(row csvtable.Row) (err error) {
		liftID := strings.ToLower(row.Cells["id"])
		if schedules[liftID] == nil {
			if schedules[liftID], err = newCSVSchedule(ctx, db, liftID, row.Cells["updated_at"], row.FileModifiedAt); err != nil {
				return err
			}
		}
		return schedules[liftID].addRow(row.Cells)
	})
	if err != nil {
		return 0, err
	}
	return len(schedules), dataset.RunImport(ctx, db, func(tx *database.Tx) error {
		return SaveSchedules(ctx, tx, slices.Collect(maps.Values(schedules))...)
	})
}

func newCSVSchedule(ctx context.Context, db *gorm.DB, liftID, updatedAtText string, modifiedAt time.Time) (*LiftSchedule, error) {
	record, err := gorm.G[lift](db).Select("ST_Y(bottom_geom) AS bottom_lat, ST_X(bottom_geom) AS bottom_lon").
		Where("id = ?", liftID).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, fmt.Errorf("unknown lift id %q", liftID)
	}
	if err != nil {
		return nil, err
	}
	location, err := timezone.FindLocation(record.Bottom.Lat, record.Bottom.Lon)
	if err != nil {
		return nil, err
	}
	updatedAt, err := schedule.ParseUpdateTime(updatedAtText, modifiedAt, location)
	if err != nil {
		return nil, err
	}
	return &LiftSchedule{LiftID: liftID, Timetable: openapi.Timetable{TimeZone: location.String(), UpdatedAt: updatedAt}}, nil
}

func (s *LiftSchedule) addRow(cells map[string]string) error {
	service, err := parseService(cells)
	if err != nil {
		return err
	}
	directions, ok := directionsByName[strings.ToLower(cells["direction"])]
	if !ok {
		return fmt.Errorf("invalid direction %q: expected up, down or both", cells["direction"])
	}
	for _, direction := range directions {
		service.Direction = direction
		s.Timetable.Services = append(s.Timetable.Services, service)
	}

	season := service.Calendar.Season
	if !slices.Contains(s.Seasons, season) {
		s.Seasons = append(s.Seasons, season)
	}
	if !schedule.IsYearly(season) {
		s.Timetable.Validity = new(schedule.GetValidity(s.Seasons, s.Timetable.UpdatedAt))
	}
	return errors.Join(
		csvtable.MergeCell("bottom_station", &s.OriginName, cells["bottom_station"]),
		csvtable.MergeCell("top_station", &s.DestinationName, cells["top_station"]),
		schedule.ValidateSeasons(s.Seasons),
	)
}
