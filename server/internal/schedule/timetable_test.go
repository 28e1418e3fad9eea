package schedule

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/openapi"
)

func TestListUphillDepartures(t *testing.T) {
	fridays := &openapi.Calendar{Season: AllYear, Weekdays: []int{5}}
	timetable := openapi.Timetable{TimeZone: "UTC", Services: []openapi.TimetableService{
		{Direction: "down", Calendar: fridays, Times: []string{"10:00"}},
		{
			Direction: "up", Calendar: fridays, Times: []string{"09:00", "24:30"},
			AddedDates: []string{"2027-01-12"}, RemovedDates: []string{"2027-01-15"},
		},
	}}
	tests := []struct {
		name, date string
		expected   []string
	}{
		{"calendar date", "2027-01-08", []string{"09:00"}},
		{"previous date's time past 24:00", "2027-01-09", []string{"00:30"}},
		{"added date", "2027-01-12", []string{"09:00"}},
		{"removed date", "2027-01-15", []string{}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			departures, err := ListUphillDepartures(timetable, mustParseDate(t, test.date))

			require.NoError(t, err)
			assert.Equal(t, test.expected, departures)
		})
	}
}

func TestListOperatingSeasonsSplitsAtGapsOverTwoWeeks(t *testing.T) {
	services := []openapi.TimetableService{{AddedDates: []string{"2027-03-01", "2027-03-15", "2027-03-30"}}}

	seasons := ListOperatingSeasons(services, openapi.Season{Start: "2027-01-01", End: "2027-12-31"})

	assert.Equal(t, []openapi.Season{{Start: "2027-03-01", End: "2027-03-15"}, {Start: "2027-03-30", End: "2027-03-30"}}, seasons)
}
