package gtfs

import (
	"testing"

	"github.com/stretchr/testify/require"

	"toposcope/server/internal/gtfs/gtfstest"
	"toposcope/server/internal/schedule"
)

func listFormattedTimes(trip *Trip) (formatted []string) {
	for _, stopTime := range trip.StopTimes {
		times, intervals := trip.ListDepartures(stopTime)
		formatted = append(formatted, times...)
		for _, interval := range intervals {
			formatted = append(formatted, interval.Start, interval.End)
		}
	}
	return formatted
}

func FuzzAcceptedFeedHasOnlyValidDepartures(f *testing.F) {
	const stopTimes = "south,summit,1,08:00:00,\nsouth,valley,2,08:10:00,"
	f.Add(stopTimes, "south,08:00:00,25:00:00,1800,1")
	f.Add(stopTimes, "south,08:00:00,47:59:00,600,0")
	f.Add(stopTimes, "south,08:00:00,09:00:00,9223372036854775807,1")
	f.Add("south,summit,1,09:00:00,\nsouth,valley,2,01:00:00,", "south,00:00:00,01:00:00,600,1")
	f.Fuzz(func(t *testing.T, stopTimes, frequencies string) {
		feed, _ := ReadFeed(gtfstest.BuildFeed(gtfstest.Tables{
			"stop_times.txt": stopTimesHeader + stopTimes, "frequencies.txt": frequenciesHeader + frequencies,
		}))

		for _, route := range feed.Routes {
			for _, text := range listFormattedTimes(route.Trips[0]) {
				_, err := schedule.ParseServiceTime(text)
				require.NoError(t, err)
			}
		}
	})
}
