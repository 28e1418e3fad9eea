package schedule

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/openapi"
)

func FuzzOpeningHoursAreNeverBothOpenAndClosed(f *testing.F) {
	for _, value := range []string{
		"24/7", "Jun 15-Sep 30", "Dec 20-Apr 15; Mo off", "Jun-Sep 07:00-22:00; Sa,Su 08:00-20:00",
		"2027 Jun 01-2027 Oct 03", "Feb 29-Feb 28", "Jul 01-15,Aug: Fr-Mo,PH 10:00+", `closed "rebuilding"`, ";",
	} {
		f.Add(value, uint16(170))
	}
	f.Fuzz(func(t *testing.T, value string, dayOffset uint16) {
		date := time.Date(2027, time.January, 1+int(dayOffset), 12, 0, 0, 0, time.UTC)
		containsDate := func(calendar openapi.Calendar) bool { return isInCalendar(calendar, date) }

		hours := ParseOpeningHours(value)

		require.False(t, slices.ContainsFunc(hours.Open, containsDate) && slices.ContainsFunc(hours.Closed, containsDate))
	})
}

func FuzzParsedServiceTimesParseToThemselves(f *testing.F) {
	for _, text := range []string{"8:30, 9.15; 4:15 PM", "12:00 am|12:00 pm", "24:30:00", "47:59:59.5", "48:00", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		times, err := ParseServiceTimes(text)
		if err != nil {
			return
		}

		reparsed, err := ParseServiceTimes(strings.Join(times, " "))

		require.NoError(t, err)
		require.Equal(t, times, reparsed)
	})
}

func FuzzParsedSeasonHasAnOpenDate(f *testing.F) {
	f.Add("2027-06-01", "30.9.2027")
	f.Add("20 Dec", "April 15")
	f.Add("29.2.", "29 Feb")
	f.Add("13/6/27 08:00", "20270930")
	f.Fuzz(func(t *testing.T, startText, endText string) {
		if season, err := ParseSeason(startText, endText); err == nil {
			require.NotEmpty(t, NewSeasonalAvailability([]openapi.Season{season}, GetSpan([]openapi.Season{season})).Open)
		}
	})
}

func FuzzParsedWeekdaysAreWeekdays(f *testing.F) {
	for _, text := range []string{"Mon-Fri, Sun", "Sa – Tu", "daily", "-", "T"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if weekdays, err := ParseWeekdays(text); err == nil {
			require.NotEmpty(t, weekdays)
			require.Subset(t, AllWeekdays, weekdays)
		}
	})
}
