// Package schedule evaluates seasons, opening hours and timetables, and parses their notations.
// Dates are local YYYY-MM-DD strings, which sort chronologically.
package schedule

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"toposcope/server/internal/openapi"
)

const monthDayLayout = "01-02"

var (
	// AllYear is the yearly season that contains every date.
	AllYear = openapi.Season{Start: "01-01", End: "12-31"}
	// AllWeekdays lists Sunday to Saturday.
	AllWeekdays = []int{0, 1, 2, 3, 4, 5, 6}
)

// IsYearly reports whether season repeats every year.
func IsYearly(season openapi.Season) bool {
	return len(season.Start) == len(monthDayLayout)
}

func getLayout(season openapi.Season) string {
	if IsYearly(season) {
		return monthDayLayout
	}
	return time.DateOnly
}

func isInSeason(season openapi.Season, date time.Time) bool {
	key := date.Format(getLayout(season))
	if season.End < season.Start {
		return key >= season.Start || key <= season.End
	}
	return key >= season.Start && key <= season.End
}

func isInAnySeason(seasons []openapi.Season, date time.Time) bool {
	return slices.ContainsFunc(seasons, func(season openapi.Season) bool { return isInSeason(season, date) })
}

func isInCalendar(calendar openapi.Calendar, date time.Time) bool {
	return slices.Contains(calendar.Weekdays, int(date.Weekday())) && isInSeason(calendar.Season, date)
}

// GetSpan returns the smallest dated season that contains seasons, or AllYear when one of them is
// yearly. seasons must not be empty.
func GetSpan(seasons []openapi.Season) openapi.Season {
	if slices.ContainsFunc(seasons, IsYearly) {
		return AllYear
	}
	span := seasons[0]
	for _, season := range seasons {
		span = openapi.Season{Start: min(span.Start, season.Start), End: max(span.End, season.End)}
	}
	return span
}

// GetValidity returns the dates that seasons published at publishedAt describe: from publication
// to the end of the last season, or AllYear for yearly seasons.
func GetValidity(seasons []openapi.Season, publishedAt time.Time) openapi.Season {
	span := GetSpan(seasons)
	if !IsYearly(span) {
		span.Start = min(span.Start, publishedAt.Format(time.DateOnly))
	}
	return span
}

// listDates returns the dates of a season that does not wrap. Yearly dates are in year 0, a leap year.
func listDates(span openapi.Season) []time.Time {
	first, startErr := time.Parse(getLayout(span), span.Start)
	last, endErr := time.Parse(getLayout(span), span.End)
	if startErr != nil || endErr != nil {
		return nil
	}
	var dates []time.Time
	for date := first; !date.After(last); date = date.AddDate(0, 0, 1) {
		dates = append(dates, date)
	}
	return dates
}

// FindSeasonDates returns the first and last date of the season that contains today, else of the
// next one, else of the latest one. Both are nil when seasons is empty.
func FindSeasonDates(seasons []openapi.Season, today time.Time) (start, end *string) {
	var occurrences []openapi.Season
	for _, season := range seasons {
		for year := today.Year() - 1; year <= today.Year()+1; year++ {
			occurrences = append(occurrences, getOccurrence(season, year))
		}
	}
	slices.SortFunc(occurrences, func(a, b openapi.Season) int { return strings.Compare(a.Start, b.Start) })
	for _, occurrence := range occurrences {
		start, end = &occurrence.Start, &occurrence.End
		if occurrence.End >= today.Format(time.DateOnly) {
			break
		}
	}
	return start, end
}

func getOccurrence(season openapi.Season, startYear int) openapi.Season {
	if !IsYearly(season) {
		return season
	}
	endYear := startYear
	if season.End < season.Start {
		endYear++
	}
	return openapi.Season{
		Start: formatDate(startYear, season.Start, "03-01"),
		End:   formatDate(endYear, season.End, "02-28"),
	}
}

// formatDate uses leapDaySubstitute when monthDay is 02-29 and year is a common year.
func formatDate(year int, monthDay, leapDaySubstitute string) string {
	date := fmt.Sprintf("%d-%s", year, monthDay)
	if _, err := time.Parse(time.DateOnly, date); err != nil {
		return fmt.Sprintf("%d-%s", year, leapDaySubstitute)
	}
	return date
}
