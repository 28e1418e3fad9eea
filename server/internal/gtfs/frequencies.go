package gtfs

import (
	"fmt"
	"strconv"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
)

const maxHeadwayS = 24 * 60 * 60

// frequency repeats a trip. Its times refer to the trip's first stop.
type frequency struct {
	startMinute int
	endMinute   int // exclusive
	headwayS    int
	isExact     bool
}

func (r *feedReader) readFrequency(row record) error {
	trip, ok := r.trips[row.getField("trip_id")]
	if !ok {
		return nil
	}
	startMinute, err := schedule.ParseServiceTime(row.getField("start_time"))
	if err != nil {
		return fmt.Errorf("start_time: %w", err)
	}
	endMinute, err := schedule.ParseServiceTime(row.getField("end_time"))
	if err != nil {
		return fmt.Errorf("end_time: %w", err)
	}
	headwayS, err := strconv.Atoi(row.getField("headway_secs"))
	if err != nil || headwayS <= 0 || headwayS > maxHeadwayS {
		return fmt.Errorf("invalid headway_secs %q: expected an integer from 1 to %d", row.getField("headway_secs"), maxHeadwayS)
	}
	isExact := row.getField("exact_times") == "1"
	trip.frequencies = append(trip.frequencies, frequency{startMinute, endMinute, headwayS, isExact})
	return nil
}

// validateFrequencies rejects a period that the travel time to a stop moves out of the service day.
func (t *Trip) validateFrequencies() error {
	for _, period := range t.frequencies {
		for _, stopTime := range t.StopTimes {
			offsetMinutes := stopTime.departureMinute - t.StopTimes[0].departureMinute
			isValid := schedule.IsServiceTime(period.startMinute+offsetMinutes) && schedule.IsServiceTime(period.endMinute+offsetMinutes)
			if stopTime.isDeparture && !isValid {
				return fmt.Errorf("its frequency reaches stop_sequence %d outside 00:00 to 47:59", stopTime.sequence)
			}
		}
	}
	return nil
}

// ListDepartures returns the exact times and the intervals at which the trip leaves stopTime.
func (t *Trip) ListDepartures(stopTime StopTime) (times []string, intervals []openapi.ServiceInterval) {
	if !stopTime.isDeparture {
		return nil, nil
	}
	if len(t.frequencies) == 0 {
		return []string{schedule.FormatServiceTime(stopTime.departureMinute)}, nil
	}
	offsetMinutes := stopTime.departureMinute - t.StopTimes[0].departureMinute
	formatTime := func(minute int) string { return schedule.FormatServiceTime(minute + offsetMinutes) }

	for _, period := range t.frequencies {
		if !period.isExact {
			intervals = append(intervals, openapi.ServiceInterval{
				Start:          formatTime(period.startMinute),
				End:            formatTime(period.endMinute),
				HeadwayMinutes: new((period.headwayS + 59) / 60),
			})
			continue
		}
		for second := period.startMinute * 60; second < period.endMinute*60; second += period.headwayS {
			times = append(times, formatTime(second/60))
		}
	}
	return times, intervals
}
