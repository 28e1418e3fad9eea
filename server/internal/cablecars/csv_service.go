package cablecars

import (
	"errors"
	"fmt"
	"math"
	"strconv"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
)

const maxHeadwayMinutes = 720

var directionsByName = map[string][]openapi.Direction{
	"up":   {openapi.DirectionUp},
	"down": {openapi.DirectionDown},
	"both": {openapi.DirectionUp, openapi.DirectionDown},
}

// parseService leaves Direction unset, because a row can apply to both.
func parseService(cells map[string]string) (openapi.TimetableService, error) {
	season, seasonErr := schedule.ParseSeason(cells["season_start"], cells["season_end"])
	weekdays, weekdaysErr := schedule.ParseWeekdays(cells["days"])
	times, timesErr := schedule.ParseServiceTimes(cells["departures"])
	intervals, intervalsErr := parseIntervals(cells["first_departure"], cells["last_departure"], cells["interval_minutes"])
	if err := errors.Join(seasonErr, weekdaysErr, timesErr, intervalsErr); err != nil {
		return openapi.TimetableService{}, err
	}
	if len(times) == 0 && len(intervals) == 0 {
		return openapi.TimetableService{}, errors.New("expected departures, or first_departure and last_departure")
	}
	return openapi.TimetableService{
		Calendar:     &openapi.Calendar{Season: season, Weekdays: weekdays},
		AddedDates:   []string{},
		RemovedDates: []string{},
		Times:        times,
		Intervals:    intervals,
	}, nil
}

// parseIntervals returns one interval, or none when all three cells are empty.
func parseIntervals(firstText, lastText, headwayText string) ([]openapi.ServiceInterval, error) {
	if firstText == "" && lastText == "" && headwayText == "" {
		return []openapi.ServiceInterval{}, nil
	}
	startMinute, err := schedule.ParseServiceTime(firstText)
	if err != nil {
		return nil, fmt.Errorf("first_departure: %w", err)
	}
	endMinute, err := schedule.ParseServiceTime(lastText)
	if err != nil {
		return nil, fmt.Errorf("last_departure: %w", err)
	}
	if endMinute <= startMinute {
		return nil, fmt.Errorf("last_departure %q is not after first_departure %q: write a time past midnight as 24:30",
			lastText, firstText)
	}
	interval := openapi.ServiceInterval{Start: schedule.FormatServiceTime(startMinute), End: schedule.FormatServiceTime(endMinute)}
	if headwayText != "" {
		headwayMinutes, err := strconv.ParseFloat(headwayText, 64)
		if err != nil || headwayMinutes < 1 || headwayMinutes > maxHeadwayMinutes || headwayMinutes != math.Trunc(headwayMinutes) {
			return nil, fmt.Errorf("invalid interval_minutes %q: expected an integer from 1 to %d", headwayText, maxHeadwayMinutes)
		}
		interval.HeadwayMinutes = new(int(headwayMinutes))
	}
	return []openapi.ServiceInterval{interval}, nil
}
