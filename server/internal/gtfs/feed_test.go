package gtfs

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/gtfs/gtfstest"
	"toposcope/server/internal/openapi"
)

const (
	frequenciesHeader = "trip_id,start_time,end_time,headway_secs,exact_times\n"
	stopTimesHeader   = "trip_id,stop_id,stop_sequence,departure_time,pickup_type\n"
)

func readFirstTrip(t *testing.T, overrides gtfstest.Tables) *Trip {
	t.Helper()
	feed, err := ReadFeed(gtfstest.BuildFeed(overrides))
	require.NoError(t, err)
	return feed.Routes[0].Trips[0]
}

func TestOnlyAerialLiftsAndFunicularsAreRead(t *testing.T) {
	for routeType, expected := range map[string]bool{"5": false, "6": true, "7": true, "1302": true, "1303": false, "1305": false, "1400": true} {
		_, err := ReadFeed(gtfstest.BuildFeed(gtfstest.Tables{"routes.txt": "route_id,route_type\nlift," + routeType}))

		assert.Equal(t, expected, err == nil, "route_type %s", routeType)
	}
}

func TestStopTimesAreOrderedBySequence(t *testing.T) {
	assert.Equal(t, "Summit", readFirstTrip(t, nil).StopTimes[0].Stop.Name)
}

func TestExceptionsAddAndRemoveDates(t *testing.T) {
	trip := readFirstTrip(t, gtfstest.Tables{
		"calendar_dates.txt": "service_id,date,exception_type\ndaily,20280101,1\ndaily,20271225,2",
	})

	assert.Equal(t, []string{"2028-01-01"}, trip.Service.AddedDates)
	assert.Equal(t, []string{"2027-12-25"}, trip.Service.RemovedDates)
}

func TestTimePastMidnightStaysOnItsServiceDate(t *testing.T) {
	trip := readFirstTrip(t, gtfstest.Tables{"stop_times.txt": stopTimesHeader + "south,summit,1,24:30:00,\nsouth,valley,2,,"})

	times, _ := trip.ListDepartures(trip.StopTimes[0])

	assert.Equal(t, []string{"24:30"}, times)
}

func TestStopWithoutBoardingHasNoDeparture(t *testing.T) {
	trip := readFirstTrip(t, gtfstest.Tables{"stop_times.txt": stopTimesHeader + "south,summit,1,08:00:00,1\nsouth,valley,2,,"})

	times, _ := trip.ListDepartures(trip.StopTimes[0])

	assert.Empty(t, times)
}

func TestExactFrequencyIsExpandedWithoutItsEnd(t *testing.T) {
	trip := readFirstTrip(t, gtfstest.Tables{"frequencies.txt": frequenciesHeader + "south,10:00:00,11:00:00,1200,1"})

	times, _ := trip.ListDepartures(trip.StopTimes[0])

	assert.Equal(t, []string{"10:00", "10:20", "10:40"}, times)
}

func TestFrequencyIsShiftedAtLaterStop(t *testing.T) {
	trip := readFirstTrip(t, gtfstest.Tables{"frequencies.txt": frequenciesHeader + "south,10:00:00,11:00:00,1800,1"})

	times, _ := trip.ListDepartures(trip.StopTimes[1])

	assert.Equal(t, []string{"10:10", "10:40"}, times)
}

func TestInexactFrequencyStaysInterval(t *testing.T) {
	trip := readFirstTrip(t, gtfstest.Tables{"frequencies.txt": frequenciesHeader + "south,10:00:00,11:00:00,1200,0"})

	times, intervals := trip.ListDepartures(trip.StopTimes[0])

	assert.Empty(t, times)
	assert.Equal(t, []openapi.ServiceInterval{{Start: "10:00", End: "11:00", HeadwayMinutes: new(20)}}, intervals)
}

func TestReadFeedErrors(t *testing.T) {
	tablesByError := map[string]gtfstest.Tables{
		`read frequencies.txt: row 2: invalid headway_secs "0"`: {"frequencies.txt": frequenciesHeader + "south,10:00:00,11:00:00,0,1"},
		`invalid agency_timezone "Alps"`:                        {"agency.txt": "agency_timezone\nAlps"},
		"read routes.txt: column route_type is missing":         {"routes.txt": "route_id\nlift"},
		"is not in stops.txt":                                   {"stops.txt": "stop_id"},
		`service_id "daily" has no dates`:                       {"calendar.txt": "service_id"},
	}
	for expected, overrides := range tablesByError {
		_, err := ReadFeed(gtfstest.BuildFeed(overrides))

		assert.ErrorContains(t, err, expected)
	}
}
