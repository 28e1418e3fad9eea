package schedule

import (
	"slices"
	"time"

	"toposcope/server/internal/openapi"
)

// Availability holds disjoint open and closed calendars. Any other date is unknown.
type Availability struct {
	Open   []openapi.Calendar
	Closed []openapi.Calendar
}

// GetStatus returns the status on the date of localTime.
func (a Availability) GetStatus(localTime time.Time) openapi.HutStatus {
	containsDate := func(calendar openapi.Calendar) bool { return isInCalendar(calendar, localTime) }
	if slices.ContainsFunc(a.Closed, containsDate) {
		return openapi.HutStatusClosed
	}
	if slices.ContainsFunc(a.Open, containsDate) {
		return openapi.HutStatusOpen
	}
	return openapi.HutStatusUnknown
}

// ListOpenSeasons returns the seasons that are open on at least minWeekdayCount days a week.
func (a Availability) ListOpenSeasons(minWeekdayCount int) []openapi.Season {
	seasons := []openapi.Season{}
	for _, calendar := range a.Open {
		if len(calendar.Weekdays) >= minWeekdayCount {
			seasons = append(seasons, calendar.Season)
		}
	}
	return seasons
}

// NewSeasonalAvailability is open in seasons and closed on the other dates of validity.
func NewSeasonalAvailability(seasons []openapi.Season, validity openapi.Season) Availability {
	return buildAvailability(validity, func(date time.Time) weekdayStatuses {
		if isInAnySeason(seasons, date) {
			return repeatStatus(openapi.HutStatusOpen)
		}
		return repeatStatus(openapi.HutStatusClosed)
	})
}

// weekdayStatuses holds a date's status for each weekday on which it can fall, Sunday first.
type weekdayStatuses [7]openapi.HutStatus

func repeatStatus(status openapi.HutStatus) weekdayStatuses {
	return weekdayStatuses{status, status, status, status, status, status, status}
}

// statusRun is a range of consecutive dates with equal statuses.
type statusRun struct {
	season   openapi.Season
	statuses weekdayStatuses
}

func buildAvailability(span openapi.Season, getStatuses func(time.Time) weekdayStatuses) Availability {
	var runs []statusRun
	for _, date := range listDates(span) {
		key, statuses := date.Format(getLayout(span)), getStatuses(date)
		if len(runs) == 0 || runs[len(runs)-1].statuses != statuses {
			runs = append(runs, statusRun{season: openapi.Season{Start: key}, statuses: statuses})
		}
		runs[len(runs)-1].season.End = key
	}

	lastIndex := len(runs) - 1
	if wrapsYear := IsYearly(span) && lastIndex > 0 && runs[0].statuses == runs[lastIndex].statuses; wrapsYear {
		runs[lastIndex].season.End = runs[0].season.End
		runs = runs[1:]
	}
	return Availability{
		Open:   selectCalendars(runs, openapi.HutStatusOpen),
		Closed: selectCalendars(runs, openapi.HutStatusClosed),
	}
}

func selectCalendars(runs []statusRun, status openapi.HutStatus) []openapi.Calendar {
	var calendars []openapi.Calendar
	for _, run := range runs {
		weekdays := slices.DeleteFunc(slices.Clone(AllWeekdays), func(weekday int) bool {
			return run.statuses[weekday] != status
		})
		if len(weekdays) > 0 {
			calendars = append(calendars, openapi.Calendar{Season: run.season, Weekdays: weekdays})
		}
	}
	return calendars
}
