package schedule

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/openapi"
)

func mustParseDate(t *testing.T, text string) time.Time {
	t.Helper()
	date, err := time.Parse(time.DateOnly, text)
	require.NoError(t, err)
	return date
}

func TestOpeningHoursStatus(t *testing.T) {
	const januarySaturday, julyThursday = "2027-01-09", "2027-07-01"
	tests := []struct {
		name, value, date string
		expected          openapi.HutStatus
	}{
		{"in a month range", "Jun-Sep", julyThursday, "open"},
		{"outside a month range", "Jun-Sep", januarySaturday, "closed"},
		{"last date of a range", "Jun 15 - Sep 20", "2027-09-20", "open"},
		{"date after a range", "Jun 15 - Sep 20", "2027-09-21", "closed"},
		{"range that wraps the year", "Dec 20-Apr 15", januarySaturday, "open"},
		{"second of two ranges", "Feb 14-May 3,Jun 15-Sep 20", julyThursday, "open"},
		{"days of one month", "Jul 02-31", julyThursday, "closed"},
		{"in a closure", "Oct-May off", januarySaturday, "closed"},
		{"outside a closure", "Oct-May off", julyThursday, "unknown"},
		{"closed weekday", "Jun-Sep; Th off", julyThursday, "closed"},
		{"weekday that the season omits", "May-Oct Sa-Su", julyThursday, "closed"},
		{"weekday that is open on holidays", "May-Oct Sa,Su,PH", julyThursday, "unknown"},
		{"weekday that is closed on holidays", "May-Oct; PH off", julyThursday, "unknown"},
		{"weekly hours without a season", "Mo-Su 08:00-20:00", januarySaturday, "unknown"},
		{"weekend rule after a season", "Jun-Sep 07:00-22:00; Sa,Su 08:00-20:00", januarySaturday, "unknown"},
		{"current dated range", "2027 Jun 01-Oct 30", julyThursday, "open"},
		{"expired dated range", "2024 Jun-Oct", julyThursday, "unknown"},
		{"always open", "24/7", januarySaturday, "open"},
		{"qualifying comment", `24/7 open "summer only"`, januarySaturday, "unknown"},
		{"closure with a comment", `closed "rebuilding"`, julyThursday, "closed"},
		{"prose", "summer", julyThursday, "unknown"},
		{"invalid date", "Jun 1-Sep 31", julyThursday, "unknown"},
		{"empty value", "", julyThursday, "unknown"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, ParseOpeningHours(test.value).GetStatus(mustParseDate(t, test.date)))
		})
	}
}

func TestOpeningHoursKeepWrappingSeasonWhole(t *testing.T) {
	seasons := ParseOpeningHours("Dec 20-Apr 15").ListOpenSeasons(7)

	assert.Equal(t, []openapi.Season{{Start: "12-20", End: "04-15"}}, seasons)
}

func TestDailyHoursAreSetWhenOpenRulesAgree(t *testing.T) {
	assert.Equal(t, "07:00–22:00", ParseOpeningHours("Jun-Sep 07:00-22:00; Tu off").DailyHours)
}

func TestDailyHoursAreEmptyWhenOpenRulesDiffer(t *testing.T) {
	assert.Empty(t, ParseOpeningHours("Mo-Sa 09:00-22:00; Su 09:00-18:00").DailyHours)
}
