// Package gtfs reads the aerial lifts and funiculars of a GTFS Schedule feed.
package gtfs

import (
	"fmt"
	"io/fs"
	"log/slog"
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/internal/openapi"
)

// Feed holds the lift routes of a feed.
type Feed struct {
	Publisher string
	// Validity is nil when feed_info.txt states no dates.
	Validity *openapi.Season
	Routes   []*Route
}

// Route is an aerial lift or a funicular with at least one trip.
type Route struct {
	Name        string // route_long_name, which can be empty
	IsFunicular bool
	TimeZone    string
	Trips       []*Trip
}

// Trip has at least two stop times, in travel order.
type Trip struct {
	Service     *Service
	StopTimes   []StopTime
	frequencies []frequency
}

// Service is a set of dates.
type Service struct {
	Calendar     *openapi.Calendar
	AddedDates   []string
	RemovedDates []string
}

// StopTime is a trip's call at a stop.
type StopTime struct {
	Stop *Stop
	// isDeparture is false when the call has no time or no boarding.
	isDeparture     bool
	departureMinute int
	sequence        int
}

// Stop is a station or platform.
type Stop struct {
	Name     string
	Position orb.Point
}

type feedReader struct {
	feed              Feed
	timeZonesByAgency map[string]string
	routes            map[string]*Route
	trips             map[string]*Trip
	services          map[string]*Service
	stops             map[string]*Stop
}

// ReadFeed reads the feed whose tables are at the root of files. Memory use depends on the number
// of lift trips only.
func ReadFeed(files fs.FS) (Feed, error) {
	reader := feedReader{
		timeZonesByAgency: map[string]string{},
		routes:            map[string]*Route{},
		trips:             map[string]*Trip{},
		services:          map[string]*Service{},
		stops:             map[string]*Stop{},
	}
	for _, source := range reader.listTables() {
		slog.Info("reading GTFS table", "name", source.name)
		if err := scanTable(files, source); err != nil {
			return Feed{}, fmt.Errorf("read %s: %w", source.name, err)
		}
	}
	if err := reader.validateReferences(); err != nil {
		return Feed{}, err
	}
	return reader.buildFeed()
}

// listTables orders the tables so that each selects the rows that the earlier ones refer to.
func (r *feedReader) listTables() []table {
	return []table{
		{name: "agency.txt", columns: []string{"agency_timezone"}, readRecord: r.readAgency},
		{name: "routes.txt", columns: []string{"route_id", "route_type"}, readRecord: r.readRoute},
		{name: "trips.txt", columns: []string{"route_id", "service_id", "trip_id"}, readRecord: r.readTrip},
		{name: "stop_times.txt", columns: []string{"trip_id", "stop_id", "departure_time"}, readRecord: r.readStopTime},
		{name: "stops.txt", columns: []string{"stop_id"}, readRecord: r.readStop},
		{name: "frequencies.txt", isOptional: true, columns: []string{"trip_id"}, readRecord: r.readFrequency},
		{name: "calendar.txt", isOptional: true, columns: []string{"service_id"}, readRecord: r.readCalendar},
		{name: "calendar_dates.txt", isOptional: true, columns: []string{"service_id"}, readRecord: r.readException},
		{name: "feed_info.txt", isOptional: true, readRecord: r.readFeedInfo},
	}
}

func (r *feedReader) validateReferences() error {
	for stopID, stop := range r.stops {
		if *stop == (Stop{}) {
			return fmt.Errorf("stop_id %q is not in stops.txt", stopID)
		}
	}
	for serviceID, service := range r.services {
		if service.Calendar == nil && len(service.AddedDates) == 0 {
			return fmt.Errorf("service_id %q has no dates in calendar.txt or calendar_dates.txt", serviceID)
		}
	}
	return nil
}

func (r *feedReader) buildFeed() (Feed, error) {
	for tripID, trip := range r.trips {
		slices.SortFunc(trip.StopTimes, func(a, b StopTime) int { return a.sequence - b.sequence })
		if err := trip.validateFrequencies(); err != nil {
			return Feed{}, fmt.Errorf("trip_id %q: %w", tripID, err)
		}
	}
	for _, route := range r.feed.Routes {
		route.Trips = slices.DeleteFunc(route.Trips, func(trip *Trip) bool { return len(trip.StopTimes) < 2 })
	}
	r.feed.Routes = slices.DeleteFunc(r.feed.Routes, func(route *Route) bool { return len(route.Trips) == 0 })
	if len(r.feed.Routes) == 0 {
		return Feed{}, fmt.Errorf("feed has no trips with route_type %v or %v", aerialLiftRouteTypes, funicularRouteTypes)
	}
	return r.feed, nil
}
