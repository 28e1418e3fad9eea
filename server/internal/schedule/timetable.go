package schedule

import (
	"fmt"
	"slices"
	"time"

	"toposcope/server/internal/openapi"
)

// A longer gap between service dates separates two operating seasons.
const maxInSeasonGap = 14 * 24 * time.Hour

func isServiceDate(service openapi.TimetableService, date time.Time) bool {
	key := date.Format(time.DateOnly)
	if slices.Contains(service.RemovedDates, key) {
		return false
	}
	if slices.Contains(service.AddedDates, key) {
		return true
	}
	return service.Calendar != nil && isInCalendar(*service.Calendar, date)
}

// ListUphillDepartures returns the exact departures from the bottom station on the date of
// localTime, as sorted HH:MM values in its location.
func ListUphillDepartures(timetable openapi.Timetable, localTime time.Time) ([]string, error) {
	location, err := time.LoadLocation(timetable.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load timetable time zone: %w", err)
	}
	departures := []string{}
	// The previous service date's times past 24:00 fall on this date.
	for _, day := range []int{localTime.Day() - 1, localTime.Day()} {
		noon := time.Date(localTime.Year(), localTime.Month(), day, 12, 0, 0, 0, location)
		for _, serviceTime := range listUphillTimes(timetable.Services, noon) {
			minutes, err := ParseServiceTime(serviceTime)
			if err != nil {
				return nil, err
			}
			departure := noon.Add(time.Duration(minutes)*time.Minute - 12*time.Hour).In(localTime.Location())
			if departure.Day() == localTime.Day() {
				departures = append(departures, departure.Format("15:04"))
			}
		}
	}
	slices.Sort(departures)
	return slices.Compact(departures), nil
}

func listUphillTimes(services []openapi.TimetableService, date time.Time) []string {
	var times []string
	for _, service := range services {
		if service.Direction == openapi.DirectionUp && isServiceDate(service, date) {
			times = append(times, service.Times...)
		}
	}
	return times
}

// ListOperatingSeasons groups the service dates within a dated validity into seasons.
func ListOperatingSeasons(services []openapi.TimetableService, validity openapi.Season) []openapi.Season {
	seasons := []openapi.Season{}
	var previousDate time.Time
	for _, date := range listDates(validity) {
		isActive := func(service openapi.TimetableService) bool { return isServiceDate(service, date) }
		if !slices.ContainsFunc(services, isActive) {
			continue
		}
		if len(seasons) == 0 || date.Sub(previousDate) > maxInSeasonGap {
			seasons = append(seasons, openapi.Season{Start: date.Format(time.DateOnly)})
		}
		seasons[len(seasons)-1].End = date.Format(time.DateOnly)
		previousDate = date
	}
	return seasons
}
