package cablecars

import (
	"cmp"
	"crypto/sha256"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkt"

	"toposcope/server/internal/database"
	"toposcope/server/internal/gtfs"
)

const maxStopDistanceM = 150

// Chair lifts rank last, so that one beside a gondola does not take its timetable.
const matchSQL = `
	SELECT id, distance_m
	FROM ST_GeogFromText(@origin) AS origin, ST_GeogFromText(@destination) AS destination, lifts,
		least(
			greatest(ST_Distance(origin, bottom_geom), ST_Distance(destination, top_geom)),
			greatest(ST_Distance(origin, top_geom), ST_Distance(destination, bottom_geom))
		) AS distance_m
	WHERE geom && geometry(ST_Buffer(origin, @radius)) AND distance_m <= @radius
		AND class <> 'drag_lift' AND (class = 'funicular') = @isFunicular
	ORDER BY class = 'chair_lift', distance_m, id
	LIMIT 1`

// ride is the part of a trip between the two stations of one lift.
type ride struct {
	route       *gtfs.Route
	trip        *gtfs.Trip
	origin      gtfs.StopTime
	destination gtfs.StopTime
}

type liftMatch struct {
	ID        string
	DistanceM float64
}

// liftMatcher assigns trips to the lifts whose stations lie at two of their stops. A route can
// span several lifts, and a lift can have intermediate stops.
type liftMatcher struct {
	tx             *database.Tx
	matchesByStops map[[2]*gtfs.Stop]liftMatch
	ridesByLiftID  map[string][]ride
}

func matchRoute(tx *database.Tx, route *gtfs.Route) (map[string][]ride, error) {
	matcher := liftMatcher{tx: tx, matchesByStops: map[[2]*gtfs.Stop]liftMatch{}, ridesByLiftID: map[string][]ride{}}
	for _, trip := range route.Trips {
		if err := matcher.matchTrip(route, trip); err != nil {
			return nil, err
		}
	}
	return matcher.ridesByLiftID, nil
}

// matchTrip adds at most one ride per lift: that of the pair of stops nearest to its stations.
func (m *liftMatcher) matchTrip(route *gtfs.Route, trip *gtfs.Trip) error {
	rides, distancesM := map[string]ride{}, map[string]float64{}
	for index, origin := range trip.StopTimes {
		for _, destination := range trip.StopTimes[index+1:] {
			match, err := m.findLift(route, origin.Stop, destination.Stop)
			if err != nil {
				return err
			}
			if distanceM, isMatched := distancesM[match.ID]; match.ID != "" && (!isMatched || match.DistanceM < distanceM) {
				rides[match.ID], distancesM[match.ID] = ride{route, trip, origin, destination}, match.DistanceM
			}
		}
	}
	for liftID, liftRide := range rides {
		m.ridesByLiftID[liftID] = append(m.ridesByLiftID[liftID], liftRide)
	}
	return nil
}

// findLift returns the zero value when no lift connects the stops.
func (m *liftMatcher) findLift(route *gtfs.Route, origin, destination *gtfs.Stop) (liftMatch, error) {
	stops := [2]*gtfs.Stop{origin, destination}
	match, ok := m.matchesByStops[stops]
	if ok {
		return match, nil
	}
	err := m.tx.Raw(matchSQL, map[string]any{
		"origin":      wkt.MarshalString(origin.Position),
		"destination": wkt.MarshalString(destination.Position),
		"radius":      maxStopDistanceM,
		"isFunicular": route.IsFunicular,
	}).Scan(&match).Error
	if err != nil {
		return liftMatch{}, fmt.Errorf("find lift from %q to %q: %w", origin.Name, destination.Name, err)
	}
	m.matchesByStops[stops] = match
	return match, nil
}

// createLift stores a lift along the stops of the route's longest trip and returns its bounds.
func createLift(tx *database.Tx, route *gtfs.Route) (orb.Bound, error) {
	stopTimes := slices.MaxFunc(route.Trips, func(a, b *gtfs.Trip) int { return len(a.StopTimes) - len(b.StopTimes) }).StopTimes
	var line orb.LineString
	for _, stopTime := range stopTimes {
		line = append(line, stopTime.Stop.Position)
	}
	geometry := wkt.MarshalString(line)
	liftID := fmt.Sprintf("gtfs-%.8x", sha256.Sum256([]byte(geometry)))
	name := cmp.Or(route.Name, stopTimes[0].Stop.Name+" – "+stopTimes[len(stopTimes)-1].Stop.Name)
	class := "cable_car"
	if route.IsFunicular {
		class = "funicular"
	}
	err := tx.Exec("INSERT INTO lifts (id, name, class, geom) VALUES (?, ?, ?, ST_GeomFromText(?, 4326))",
		liftID, name, class, geometry).Error
	if err != nil {
		return orb.Bound{}, fmt.Errorf("create lift %q: %w", name, err)
	}
	return line.Bound(), nil
}
