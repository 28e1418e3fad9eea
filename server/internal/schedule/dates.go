package schedule

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"toposcope/server/internal/openapi"
)

const (
	minYear = 2000
	maxYear = 2099

	maxClockSkew = 24 * time.Hour
)

// Dates with dots are day first. Slashes and hyphens have both orders, so a date that both
// accept is ambiguous.
var dateLayouts = []string{
	"2006-1-2", "2006/1/2", "2006.1.2", "20060102",
	"2.1.2006", "2.1.06", "2.1.", "2.1",
	"2/1/2006", "1/2/2006", "2/1/06", "1/2/06", "2/1", "1/2",
	"2-1-2006", "1-2-2006", "2-1", "1-2",
	"2 Jan 2006", "2 January 2006", "2-Jan-2006", "2-Jan-06", "2 Jan", "2 January", "2-Jan",
	"Jan 2 2006", "January 2 2006", "Jan 2", "January 2",
}

var timeSuffixPattern = regexp.MustCompile(`(?i)[t ](\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m)?)$`)

// parseDate ignores a time suffix. The result is in year 0 when text has no year.
func parseDate(text string) (time.Time, error) {
	dateText := strings.ReplaceAll(timeSuffixPattern.ReplaceAllString(text, ""), ",", "")
	var dates []time.Time
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, dateText); err == nil {
			dates = append(dates, date)
		}
	}
	// A spreadsheet takes 20.10 for a number, and saves it as 20.1.
	if date, err := time.Parse("2.1", dateText+"0"); err == nil {
		dates = append(dates, date)
	}
	dates = slices.CompactFunc(dates, time.Time.Equal)
	if len(dates) == 0 {
		return time.Time{}, fmt.Errorf("invalid date %q: expected a date such as 2027-06-01 or 1 Jun", text)
	}
	if len(dates) > 1 {
		return time.Time{}, fmt.Errorf("ambiguous date %q (%s or %s): use YYYY-MM-DD or the month's name",
			text, dates[0].Format("2 January"), dates[1].Format("2 January"))
	}
	if year := dates[0].Year(); year != 0 && (year < minYear || year > maxYear) {
		return time.Time{}, fmt.Errorf("date %q is outside the years %d to %d", text, minYear, maxYear)
	}
	return dates[0], nil
}

// ParseSeason parses two spreadsheet dates. Dates without a year give a yearly season.
func ParseSeason(startText, endText string) (openapi.Season, error) {
	start, err := parseDate(startText)
	if err != nil {
		return openapi.Season{}, fmt.Errorf("season start: %w", err)
	}
	end, err := parseDate(endText)
	if err != nil {
		return openapi.Season{}, fmt.Errorf("season end: %w", err)
	}
	return newSeason(start, end)
}

func newSeason(start, end time.Time) (openapi.Season, error) {
	if start.Year() == 0 && end.Year() == 0 {
		return openapi.Season{Start: start.Format(monthDayLayout), End: end.Format(monthDayLayout)}, nil
	}
	if start.Year() == 0 || end.Year() == 0 {
		return openapi.Season{}, errors.New("season start and end must both have a year or both omit it")
	}
	season := openapi.Season{Start: start.Format(time.DateOnly), End: end.Format(time.DateOnly)}
	if end.Before(start) {
		return openapi.Season{}, fmt.Errorf("season end %s precedes its start %s", season.End, season.Start)
	}
	return season, nil
}

// ValidateSeasons rejects a mix of dated and yearly seasons, whose validity is undefined.
func ValidateSeasons(seasons []openapi.Season) error {
	for _, season := range seasons {
		if IsYearly(season) != IsYearly(seasons[0]) {
			return errors.New("the seasons of one id must all have a year or all omit it")
		}
	}
	return nil
}

// ParseUpdateTime parses the cell updated_at: RFC 3339, or a date with an optional time in location.
// An empty cell stands for fileModifiedAt.
func ParseUpdateTime(text string, fileModifiedAt time.Time, location *time.Location) (time.Time, error) {
	if text == "" {
		return fileModifiedAt.In(location), nil
	}
	updatedAt, err := parseTimestamp(text, location)
	if err != nil {
		return time.Time{}, fmt.Errorf("updated_at: %w", err)
	}
	if time.Until(updatedAt) > maxClockSkew {
		return time.Time{}, fmt.Errorf("updated_at %q is in the future", text)
	}
	return updatedAt, nil
}

func parseTimestamp(text string, location *time.Location) (time.Time, error) {
	isoText := strings.Replace(strings.ToUpper(text), " ", "T", 1)
	if timestamp, err := time.Parse(time.RFC3339, isoText); err == nil {
		return timestamp.In(location), nil
	}
	date, err := parseDate(text)
	if err != nil {
		return time.Time{}, err
	}
	if date.Year() == 0 {
		return time.Time{}, fmt.Errorf("date %q has no year", text)
	}
	minutes := 0
	if match := timeSuffixPattern.FindStringSubmatch(text); match != nil {
		if minutes, err = ParseServiceTime(match[1]); err != nil {
			return time.Time{}, err
		}
	}
	return time.Date(date.Year(), date.Month(), date.Day(), 0, minutes, 0, 0, location), nil
}
