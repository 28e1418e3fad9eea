package cablecars

import (
	"time"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/schedule"
	"toposcope/server/internal/timezone"
)

var oppositeDirections = map[openapi.Direction]openapi.Direction{
	openapi.DirectionUp:   openapi.DirectionDown,
	openapi.DirectionDown: openapi.DirectionUp,
}

func buildResponse(record lift, now time.Time) (openapi.CableCar, error) {
	location, err := timezone.FindLocation(record.Bottom.Lat, record.Bottom.Lon)
	if err != nil {
		return openapi.CableCar{}, err
	}
	response := openapi.CableCar{
		ID:         record.ID,
		Name:       record.Name,
		Kind:       openapi.CableCarKind(record.Class),
		Bottom:     record.Bottom,
		Top:        record.Top,
		TimeZone:   location.String(),
		Departures: []string{},
		Seasons:    schedule.ParseOpeningHours(record.OpeningHours).ListOpenSeasons(1),
	}
	if record.Schedule != nil {
		applySchedule(&response, *record.Schedule)
		if response.Departures, err = schedule.ListUphillDepartures(*response.Timetable, now.In(location)); err != nil {
			return openapi.CableCar{}, err
		}
	}
	response.SeasonStart, response.SeasonEnd = schedule.FindSeasonDates(response.Seasons, now.In(location))
	return response, nil
}

func applySchedule(response *openapi.CableCar, liftSchedule LiftSchedule) {
	response.Seasons = liftSchedule.Seasons
	response.Timetable = &liftSchedule.Timetable

	origin, destination := &response.Bottom, &response.Top
	if position := liftSchedule.OriginPosition; position != nil &&
		getDistanceM(*position, response.Top) < getDistanceM(*position, response.Bottom) {
		origin, destination = destination, origin
		for index, service := range response.Timetable.Services {
			response.Timetable.Services[index].Direction = oppositeDirections[service.Direction]
		}
	}
	if liftSchedule.OriginName != "" {
		origin.Name = &liftSchedule.OriginName
	}
	if liftSchedule.DestinationName != "" {
		destination.Name = &liftSchedule.DestinationName
	}
}

func getDistanceM(position orb.Point, station openapi.Station) float64 {
	return orbgeo.Distance(position, orb.Point{station.Lon, station.Lat})
}
