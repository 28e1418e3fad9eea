package schedule

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/openapi"
)

func TestParseSeasonAcceptsDatedNotations(t *testing.T) {
	for _, text := range []string{"2027-06-15", "15.6.2027", "15/06/2027", "6/15/27", "June 15, 2027", "2027-06-15 00:00:00"} {
		season, err := ParseSeason(text, "2027-09-30")

		require.NoError(t, err)
		assert.Equal(t, "2027-06-15", season.Start, text)
	}
}

func TestParseSeasonAcceptsYearlyNotations(t *testing.T) {
	for _, text := range []string{"20 December", "dec 20", "20.12.", "12-20", "20-Dec"} {
		season, err := ParseSeason(text, "15 April")

		require.NoError(t, err)
		assert.Equal(t, openapi.Season{Start: "12-20", End: "04-15"}, season, text)
	}
}

func TestParseSeasonErrors(t *testing.T) {
	tests := []struct{ start, end, expected string }{
		{"01/02/2027", "2027-09-30", `ambiguous date "01/02/2027" (1 February or 2 January)`},
		{"15.6", "20.1", `ambiguous date "20.1" (20 January or 20 October)`},
		{"2027-06-01", "2027-09-31", `season end: invalid date "2027-09-31"`},
		{"2027-12-20", "2027-04-15", "season end 2027-04-15 precedes its start 2027-12-20"},
		{"1 Jun", "2027-09-30", "must both have a year or both omit it"},
		{"2027-06-01", "9999-12-31", "outside the years 2000 to 2099"},
	}
	for _, test := range tests {
		_, err := ParseSeason(test.start, test.end)

		assert.ErrorContains(t, err, test.expected)
	}
}

func TestParseUpdateTimeUsesLocationUnlessTextHasOffset(t *testing.T) {
	for _, text := range []string{"2025-01-09T06:10:00Z", "2025-01-09 07:10", "9.1.2025 7:10 AM"} {
		updatedAt, err := ParseUpdateTime(text, time.Time{}, time.FixedZone("", 3600))

		require.NoError(t, err)
		assert.Equal(t, "2025-01-09T06:10:00Z", updatedAt.UTC().Format(time.RFC3339), text)
	}
}

func TestParseUpdateTimeRejectsFutureDate(t *testing.T) {
	_, err := ParseUpdateTime("2099-01-01", time.Time{}, time.UTC)

	assert.EqualError(t, err, `updated_at "2099-01-01" is in the future`)
}

func TestParseWeekdaysExpandsRangeAcrossSunday(t *testing.T) {
	weekdays, err := ParseWeekdays("Fri – Mon, wednesday")

	require.NoError(t, err)
	assert.Equal(t, []int{0, 1, 3, 5, 6}, weekdays)
}

func TestParseWeekdaysRejectsUnknownName(t *testing.T) {
	_, err := ParseWeekdays("Mo-So")

	assert.ErrorContains(t, err, `invalid weekdays "Mo-So"`)
}

func TestParseServiceTimesNormalizesNotations(t *testing.T) {
	times, err := ParseServiceTimes("4:15 PM, 8.30; 24:30:00 12:05 am")

	require.NoError(t, err)
	assert.Equal(t, []string{"00:05", "08:30", "16:15", "24:30"}, times)
}

func TestParseServiceTimeRejectsOutOfRangeValues(t *testing.T) {
	for _, text := range []string{"48:00", "8:60", "13:00 pm", "830"} {
		_, err := ParseServiceTime(text)

		assert.ErrorContains(t, err, "invalid time", text)
	}
}
