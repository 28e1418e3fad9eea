package schedule

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/openapi"
)

func TestFindSeasonDates(t *testing.T) {
	twoSeasons := []openapi.Season{{Start: "06-15", End: "09-30"}, {Start: "12-20", End: "04-15"}}
	tests := []struct {
		name            string
		seasons         []openapi.Season
		today, expected string
	}{
		{"current season that wraps the year", twoSeasons, "2027-01-09", "2026-12-20/2027-04-15"},
		{"next season", twoSeasons, "2027-04-16", "2027-06-15/2027-09-30"},
		{"expired season", []openapi.Season{{Start: "2024-06-01", End: "2024-10-01"}}, "2027-01-09", "2024-06-01/2024-10-01"},
		{"leap day in a common year", []openapi.Season{{Start: "12-01", End: "02-29"}}, "2027-01-09", "2026-12-01/2027-02-28"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			start, end := FindSeasonDates(test.seasons, mustParseDate(t, test.today))

			assert.Equal(t, test.expected, *start+"/"+*end)
		})
	}
}
