package sampleschedules

import (
	"context"
	"fmt"
	"time"

	"toposcope/server/internal/cablecars"
	"toposcope/server/internal/database"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
	"toposcope/server/internal/timezone"
)

// Cable cars come first. A station takes the name of the nearest place, hut or summit.
const liftsSQL = `
	SELECT id, ST_Y(bottom_geom) AS lat, ST_X(bottom_geom) AS lon,
		(SELECT name FROM places WHERE ST_DWithin(places.geom, bottom_geom, 0.01)
			ORDER BY places.geom <-> bottom_geom LIMIT 1) AS bottom_name,
		(SELECT name FROM (SELECT name, geom FROM huts UNION ALL SELECT name, geom FROM peaks) AS landmarks
			ORDER BY landmarks.geom <-> top_geom LIMIT 1) AS top_name
	FROM lifts ORDER BY class <> 'cable_car', ` + generationOrder

type lift struct {
	ID         string
	Lat        float64
	Lon        float64
	BottomName string
	TopName    string
}

func saveLiftSchedules(ctx context.Context, tx *database.Tx, now time.Time) error {
	var lifts []lift
	if err := tx.Raw(liftsSQL).Scan(&lifts).Error; err != nil {
		return fmt.Errorf("list lifts: %w", err)
	}
	current, opposite := splitYear(now)
	// nil leaves a lift without a timetable.
	templates := []*openapi.TimetableService{
		buildExactService(schedule.AllYear), buildIntervalService(current), buildExactService(opposite), nil,
	}
	for index, record := range lifts {
		service := templates[index%len(templates)]
		if service == nil {
			continue
		}
		if err := saveLiftSchedule(ctx, tx, record, *service, now); err != nil {
			return err
		}
	}
	return nil
}

func saveLiftSchedule(ctx context.Context, tx *database.Tx, record lift, uphill openapi.TimetableService, now time.Time) error {
	location, err := timezone.FindLocation(record.Lat, record.Lon)
	if err != nil {
		return err
	}
	downhill := uphill
	downhill.Direction = openapi.DirectionDown
	return cablecars.SaveSchedules(ctx, tx, &cablecars.LiftSchedule{
		LiftID: record.ID,
		Timetable: openapi.Timetable{
			TimeZone:  location.String(),
			Services:  []openapi.TimetableService{uphill, downhill},
			UpdatedAt: now.AddDate(0, 0, -3),
		},
		Seasons:         []openapi.Season{uphill.Calendar.Season},
		OriginName:      record.BottomName,
		DestinationName: record.TopName,
	})
}

func buildEmptyService(season openapi.Season) *openapi.TimetableService {
	return &openapi.TimetableService{
		Direction:    openapi.DirectionUp,
		Calendar:     &openapi.Calendar{Season: season, Weekdays: schedule.AllWeekdays},
		AddedDates:   []string{},
		RemovedDates: []string{},
		Times:        []string{},
		Intervals:    []openapi.ServiceInterval{},
	}
}

func buildExactService(season openapi.Season) *openapi.TimetableService {
	service := buildEmptyService(season)
	for minute := 7 * 60; minute < 24*60; minute += 30 {
		service.Times = append(service.Times, schedule.FormatServiceTime(minute))
	}
	return service
}

func buildIntervalService(season openapi.Season) *openapi.TimetableService {
	service := buildEmptyService(season)
	service.Intervals = []openapi.ServiceInterval{{Start: "08:30", End: "16:45", HeadwayMinutes: new(15)}}
	return service
}
