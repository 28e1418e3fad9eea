package gtfs

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"time"

	"github.com/paulmach/orb"

	"toposcope/server/internal/schedule"
)

const pickupTypeNone = "1"

var (
	// Elevators (1303) and drag lifts (1305) are omitted, because they would be stored as cable cars.
	aerialLiftRouteTypes = []int{6, 1300, 1301, 1302, 1304, 1306, 1307}
	funicularRouteTypes  = []int{7, 1400}
)

func (r *feedReader) readAgency(row record) error {
	timeZone := row.getField("agency_timezone")
	if _, err := time.LoadLocation(timeZone); err != nil || timeZone == "" || timeZone == "Local" {
		return fmt.Errorf("invalid agency_timezone %q", timeZone)
	}
	r.timeZonesByAgency[row.getField("agency_id")] = timeZone
	// The routes of a feed with one agency can omit agency_id.
	r.timeZonesByAgency[""] = timeZone
	r.feed.Publisher = cmp.Or(r.feed.Publisher, row.getField("agency_name"))
	return nil
}

func (r *feedReader) readRoute(row record) error {
	routeType, err := strconv.Atoi(row.getField("route_type"))
	if err != nil {
		return fmt.Errorf("route_type: %w", err)
	}
	isFunicular := slices.Contains(funicularRouteTypes, routeType)
	if !isFunicular && !slices.Contains(aerialLiftRouteTypes, routeType) {
		return nil
	}
	timeZone, ok := r.timeZonesByAgency[row.getField("agency_id")]
	if !ok {
		return fmt.Errorf("agency_id %q is not in agency.txt", row.getField("agency_id"))
	}
	route := &Route{Name: row.getField("route_long_name"), IsFunicular: isFunicular, TimeZone: timeZone}
	r.routes[row.getField("route_id")] = route
	r.feed.Routes = append(r.feed.Routes, route)
	return nil
}

func (r *feedReader) readTrip(row record) error {
	route, ok := r.routes[row.getField("route_id")]
	if !ok {
		return nil
	}
	serviceID := row.getField("service_id")
	if r.services[serviceID] == nil {
		r.services[serviceID] = &Service{AddedDates: []string{}, RemovedDates: []string{}}
	}
	trip := &Trip{Service: r.services[serviceID]}
	r.trips[row.getField("trip_id")] = trip
	route.Trips = append(route.Trips, trip)
	return nil
}

func (r *feedReader) readStopTime(row record) error {
	trip, ok := r.trips[row.getField("trip_id")]
	if !ok {
		return nil
	}
	sequence, err := strconv.Atoi(row.getField("stop_sequence"))
	if err != nil {
		return fmt.Errorf("stop_sequence: %w", err)
	}
	stopID := row.getField("stop_id")
	if r.stops[stopID] == nil {
		r.stops[stopID] = &Stop{}
	}
	stopTime := StopTime{Stop: r.stops[stopID], sequence: sequence}
	if text := row.getField("departure_time"); text != "" {
		if stopTime.departureMinute, err = schedule.ParseServiceTime(text); err != nil {
			return fmt.Errorf("departure_time: %w", err)
		}
		stopTime.isDeparture = row.getField("pickup_type") != pickupTypeNone
	}
	trip.StopTimes = append(trip.StopTimes, stopTime)
	return nil
}

func (r *feedReader) readStop(row record) error {
	stop, ok := r.stops[row.getField("stop_id")]
	if !ok {
		return nil
	}
	lat, latErr := strconv.ParseFloat(row.getField("stop_lat"), 64)
	lon, lonErr := strconv.ParseFloat(row.getField("stop_lon"), 64)
	isInRange := math.Abs(lat) <= 90 && math.Abs(lon) <= 180
	if errors.Join(latErr, lonErr) != nil || !isInRange {
		return fmt.Errorf("invalid stop_lat %q or stop_lon %q", row.getField("stop_lat"), row.getField("stop_lon"))
	}
	*stop = Stop{Name: row.getField("stop_name"), Position: orb.Point{lon, lat}}
	return nil
}
