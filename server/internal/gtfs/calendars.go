package gtfs

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
)

// Feeds state open-ended calendars with dates such as 99991231.
const (
	minDate = "2000-01-01"
	maxDate = "2099-12-31"
)

func (r record) parseDate(column string) (string, error) {
	date, err := time.Parse("20060102", r.getField(column))
	if err != nil {
		return "", fmt.Errorf("invalid %s %q: expected YYYYMMDD", column, r.getField(column))
	}
	return min(max(date.Format(time.DateOnly), minDate), maxDate), nil
}

func (r record) parseSeason(startColumn, endColumn string) (openapi.Season, error) {
	start, err := r.parseDate(startColumn)
	if err != nil {
		return openapi.Season{}, err
	}
	end, err := r.parseDate(endColumn)
	if err != nil {
		return openapi.Season{}, err
	}
	if end < start {
		return openapi.Season{}, fmt.Errorf("%s %s precedes %s %s", endColumn, end, startColumn, start)
	}
	return openapi.Season{Start: start, End: end}, nil
}

func (r *feedReader) readCalendar(row record) error {
	service, ok := r.services[row.getField("service_id")]
	if !ok {
		return nil
	}
	season, err := row.parseSeason("start_date", "end_date")
	if err != nil {
		return err
	}
	weekdays := []int{}
	for _, weekday := range schedule.AllWeekdays {
		column := strings.ToLower(time.Weekday(weekday).String())
		switch flag := row.getField(column); flag {
		case "0":
		case "1":
			weekdays = append(weekdays, weekday)
		default:
			return fmt.Errorf("invalid %s %q: expected 0 or 1", column, flag)
		}
	}
	service.Calendar = &openapi.Calendar{Season: season, Weekdays: weekdays}
	return nil
}

func (r *feedReader) readException(row record) error {
	service, ok := r.services[row.getField("service_id")]
	if !ok {
		return nil
	}
	date, err := row.parseDate("date")
	if err != nil {
		return err
	}
	switch exceptionType := row.getField("exception_type"); exceptionType {
	case "1":
		service.AddedDates = append(service.AddedDates, date)
	case "2":
		service.RemovedDates = append(service.RemovedDates, date)
	default:
		return fmt.Errorf("invalid exception_type %q: expected 1 or 2", exceptionType)
	}
	return nil
}

func (r *feedReader) readFeedInfo(row record) error {
	r.feed.Publisher = cmp.Or(row.getField("feed_publisher_name"), r.feed.Publisher)
	if row.getField("feed_start_date") == "" || row.getField("feed_end_date") == "" {
		return nil
	}
	validity, err := row.parseSeason("feed_start_date", "feed_end_date")
	r.feed.Validity = &validity
	return err
}
