package sample

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/landcover"
	"toposcope/server/dev/sample/polyline"
	"toposcope/server/dev/sample/raster"
	"toposcope/server/internal/osm"
)

const (
	parkGridSize = 256
	parkRadiusM  = 2_500
	// parkRadiusPerElevation extends the park along the ridges and keeps it out of the valleys.
	parkRadiusPerElevation = 1.5
	// parkOffsetM shifts the park from the highest summit away from the town.
	parkOffsetM = 3_500
)

func (b *builder) addLandCover(settlementMask *raster.Grid) {
	for _, area := range landcover.TraceAreas(b.land, settlementMask) {
		b.addArea(area.Polygon, osm.Tags{area.TagKey: area.TagValue})
	}
}

// addNationalPark protects the ground around the highest summit.
func (b *builder) addNationalPark() {
	elevation := b.land.Elevation.Resample(parkGridSize).Blur(400)
	center := polyline.MoveTowards(b.getHighestPoint(), b.settlements[0], -parkOffsetM)
	polygons := elevation.Map(func(cell int, point orb.Point) float64 {
		return parkRadiusM + parkRadiusPerElevation*elevation.At(cell) - planar.Distance(point, center)
	}).TracePolygons(0)
	for _, polygon := range polygons {
		if planar.PolygonContains(polygon, b.getHighestPoint()) {
			b.addArea(polygon[:1], osm.Tags{"boundary": "national_park", "name": "Valdurn National Park"})
		}
	}
}
