package sample

import (
	"math"

	"github.com/paulmach/orb"
)

// The island lies in the open North Atlantic, far from any real data.
const (
	centerLat = 46
	centerLon = -30

	metresPerDegreeLat = 111_195
	// oceanRadiusM covers the Finder's 100 km horizon from every point of the island.
	oceanRadiusM = 130_000
)

var metresPerDegreeLon = metresPerDegreeLat * math.Cos(centerLat*math.Pi/180)

func toWGS84(point orb.Point) orb.Point {
	return orb.Point{centerLon + point[0]/metresPerDegreeLon, centerLat + point[1]/metresPerDegreeLat}
}

func fromWGS84(point orb.Point) orb.Point {
	return orb.Point{(point.Lon() - centerLon) * metresPerDegreeLon, (point.Lat() - centerLat) * metresPerDegreeLat}
}

func buildCenteredSquare(radiusM float64) orb.Bound {
	return orb.Point{}.Bound().Pad(radiusM)
}
