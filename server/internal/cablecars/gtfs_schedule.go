package cablecars

import (
	"slices"
	"time"

	orbgeo "github.com/paulmach/orb/geo"

	"toposcope/server/internal/gtfs"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
)

// buildGTFSSchedule calls the direction of the first ride "up", since GTFS has no elevations.
func buildGTFSSchedule(liftID string, rides []ride, validity *openapi.Season, updatedAt time.Time) LiftSchedule {
	services := buildServices(rides)
	if validity == nil {
		validity = new(getServiceSpan(services))
	}
	return LiftSchedule{
		LiftID: liftID,
		Timetable: openapi.Timetable{
			TimeZone:  rides[0].route.TimeZone,
			Validity:  validity,
			Services:  services,
			UpdatedAt: updatedAt,
		},
		Seasons:         schedule.ListOperatingSeasons(services, *validity),
		OriginName:      rides[0].origin.Stop.Name,
		DestinationName: rides[0].destination.Stop.Name,
		OriginPosition:  &rides[0].origin.Stop.Position,
	}
}

type serviceKey struct {
	dates     *gtfs.Service
	direction openapi.Direction
}

func buildServices(rides []ride) []openapi.TimetableService {
	var keys []serviceKey
	ridesByKey := map[serviceKey][]ride{}
	for _, liftRide := range rides {
		key := serviceKey{liftRide.trip.Service, getDirection(liftRide, rides[0])}
		if ridesByKey[key] == nil {
			keys = append(keys, key)
		}
		ridesByKey[key] = append(ridesByKey[key], liftRide)
	}
	services := make([]openapi.TimetableService, len(keys))
	for index, key := range keys {
		services[index] = buildService(key, ridesByKey[key])
	}
	return services
}

func buildService(key serviceKey, rides []ride) openapi.TimetableService {
	times, intervals := []string{}, []openapi.ServiceInterval{}
	for _, liftRide := range rides {
		rideTimes, rideIntervals := liftRide.trip.ListDepartures(liftRide.origin)
		times = append(times, rideTimes...)
		intervals = append(intervals, rideIntervals...)
	}
	slices.Sort(times)
	return openapi.TimetableService{
		Direction:    key.direction,
		Calendar:     key.dates.Calendar,
		AddedDates:   key.dates.AddedDates,
		RemovedDates: key.dates.RemovedDates,
		Times:        slices.Compact(times),
		Intervals:    intervals,
	}
}

// getDirection compares positions, because each platform of a station can be its own stop.
func getDirection(liftRide, upRide ride) openapi.Direction {
	origin := liftRide.origin.Stop.Position
	if orbgeo.Distance(origin, upRide.origin.Stop.Position) <= orbgeo.Distance(origin, upRide.destination.Stop.Position) {
		return openapi.DirectionUp
	}
	return openapi.DirectionDown
}

func getServiceSpan(services []openapi.TimetableService) openapi.Season {
	var seasons []openapi.Season
	for _, service := range services {
		if service.Calendar != nil {
			seasons = append(seasons, service.Calendar.Season)
		}
		for _, date := range service.AddedDates {
			seasons = append(seasons, openapi.Season{Start: date, End: date})
		}
	}
	return schedule.GetSpan(seasons)
}
