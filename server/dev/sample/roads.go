package sample

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/paths"
	"toposcope/server/internal/osm"
)

const (
	goldenAngleRad  = 2.39996
	streetSpacingM  = 120
	maxStreetSlope  = 0.28
	trackCount      = 45
	maxTrackLengthM = 2_500
)

// addRoads connects every settlement to settlements[0].
func (b *builder) addRoads(settlements []settlement) {
	b.network.Connect(newRoad(settlements[0]), settlements[0].point, settlements[1].point)
	for _, site := range settlements[2:] {
		b.network.Attach(newRoad(site), site.point)
	}
	for _, site := range settlements {
		b.addStreets(site)
	}
}

func newRoad(site settlement) paths.Route {
	return paths.Route{Profile: paths.Road, Tags: osm.Tags{"highway": site.highway, "surface": "asphalt"}}
}

// addStreets leads a street to each level point of a sunflower spiral around the centre.
func (b *builder) addStreets(site settlement) {
	street := paths.Route{Profile: paths.Street, Tags: osm.Tags{"highway": "residential", "surface": "asphalt"}}
	for index := 1.0; streetSpacingM*math.Sqrt(index) < site.radiusM; index++ {
		point := offsetPoint(site.point, index*goldenAngleRad, streetSpacingM*math.Sqrt(index))
		if cell := b.land.Elevation.ToCell(point); !b.land.IsWater(cell) && b.land.Slope.At(cell) < maxStreetSlope {
			b.network.Attach(street, point)
		}
	}
}

// addForestTracks leads gravel tracks up to the gentle pastures around the settlements.
func (b *builder) addForestTracks() {
	slope := b.land.Slope.Blur(150)
	pastures := b.land.SelectSites(landscape.SiteQuery{
		MaxCount:    trackCount,
		MinSpacingM: 1_500,
		Occupied:    b.settlements,
		ComputeScore: func(cell int, point orb.Point) float64 {
			elevationM := b.land.Elevation.At(cell)
			if elevationM < 700 || elevationM > 1_800 || planar.DistanceFrom(orb.MultiPoint(b.settlements), point) > maxTrackLengthM {
				return 0
			}
			return 0.6 - slope.At(cell)
		},
	})
	for _, pasture := range pastures {
		b.network.Attach(paths.Route{Profile: paths.Track, Tags: osm.Tags{"highway": "track", "surface": "gravel"}}, pasture)
	}
}
