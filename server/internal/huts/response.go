package huts

import (
	"cmp"
	"net/url"
	"time"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
	"toposcope/server/internal/timezone"
)

func buildResponse(record hut, now time.Time) (openapi.Hut, error) {
	location, err := timezone.FindLocation(record.Lat, record.Lon)
	if err != nil {
		return openapi.Hut{}, err
	}
	report := record.Report
	hours, overnightSeasons, updatedAt := selectSchedule(record, location)
	response := openapi.Hut{
		ID:                 record.ID,
		Name:               record.Name,
		Lat:                record.Lat,
		Lon:                record.Lon,
		ElevationM:         record.ElevationM,
		TimeZone:           location.String(),
		Status:             hours.GetStatus(now.In(location)),
		IsClosedByOperator: report.Status == openapi.HutStatusClosed,
		OpenCalendars:      append([]openapi.Calendar{}, hours.Open...),
		ClosedCalendars:    append([]openapi.Calendar{}, hours.Closed...),
		OpeningHours:       toNullable(hours.DailyHours),
		DiningHours:        toNullable(cmp.Or(report.DiningHours, schedule.ParseOpeningHours(record.KitchenHours).DailyHours)),
		OvernightSeasons:   append([]openapi.Season{}, overnightSeasons...),
		Phone:              toNullable(cmp.Or(report.Phone, record.Phone)),
		Website:            toNullable(normalizeWebsite(cmp.Or(report.Website, record.Website))),
		UpdatedAt:          updatedAt,
	}
	response.OvernightSeasonStart, response.OvernightSeasonEnd = schedule.FindSeasonDates(overnightSeasons, now.In(location))
	if response.IsClosedByOperator {
		response.Status = openapi.HutStatusClosed
	}
	return response, nil
}

// selectSchedule takes all three results from one source, so that updatedAt is the age of the status.
func selectSchedule(
	record hut, location *time.Location,
) (hours schedule.OpeningHours, overnightSeasons []openapi.Season, updatedAt *time.Time) {
	if report := record.Report; report.statesAvailability() {
		return schedule.OpeningHours{Availability: report.getAvailability(location)}, report.Seasons, &report.ReportedAt
	}
	hours = schedule.ParseOpeningHours(record.OpeningHours)
	return hours, hours.ListOpenSeasons(len(schedule.AllWeekdays)), record.SourceEditedAt
}

// normalizeWebsite returns an http or https URL, or an empty string when text is not a web address.
func normalizeWebsite(text string) string {
	address, err := url.Parse(text)
	if err == nil && address.Scheme == "" {
		address, err = url.Parse("https://" + text)
	}
	if err != nil || address.Host == "" || (address.Scheme != "http" && address.Scheme != "https") {
		return ""
	}
	return address.String()
}

func toNullable(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
