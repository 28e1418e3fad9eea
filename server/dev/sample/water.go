package sample

import (
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/names"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/polyline"
	"toposcope/server/internal/osm"
)

const (
	minIsletAreaM2        = 5_000
	minLakeAreaM2         = 8_000
	minStreamAreaKm2      = 0.5
	minStreamCellCount    = 5
	minNamedStreamAreaKm2 = 4
	minRiverAreaKm2       = 25
	meanderAmplitudeM     = 70
)

var meanderNoise = noise.Field{Seed: 40, WavelengthM: 380, OctaveCount: 2, Gain: 0.4}

func (b *builder) addOcean() {
	elevation := b.land.Elevation
	landMask := elevation.Map(func(cell int, _ orb.Point) float64 {
		if elevation.At(cell) <= 0 {
			return -1
		}
		return 1
	})
	ocean := buildCenteredSquare(oceanRadiusM).ToPolygon()
	for _, land := range landMask.Blur(elevation.CellSizeM).TracePolygons(minIsletAreaM2) {
		land[0].Reverse()
		ocean = append(ocean, land[0])
	}
	b.addArea(ocean, osm.Tags{"natural": "water", "water": "ocean"})
}

func (b *builder) addLakes() {
	for _, lake := range b.land.LakeMask.TracePolygons(minLakeAreaM2) {
		shore := orb.Ring(polyline.Smooth(orb.LineString(lake[0]), 1, nil))
		name := b.names.GenerateName(names.Lake, shore[0])
		b.addArea(orb.Polygon{shore}, osm.Tags{"natural": "water", "water": "lake", "name": name})
	}
}

func (b *builder) addWaterways() {
	drainage := b.land.Drainage
	positions := map[int]orb.Point{}
	for _, cells := range drainage.TraceStreams(minStreamAreaKm2) {
		line := b.shapeStream(cells, positions)
		if b.land.IsWater(cells[0]) || len(cells) < minStreamCellCount {
			continue
		}
		// The last cell is the mouth, which belongs to the receiving water.
		ownCells := cells[:len(cells)-1]
		if drainage.AreaKm2.At(ownCells[len(ownCells)-1]) < minNamedStreamAreaKm2 {
			b.addWay(line, osm.Tags{"waterway": "stream"})
			continue
		}
		b.rivers = append(b.rivers, line)
		riverStart := slices.IndexFunc(ownCells, func(cell int) bool { return drainage.AreaKm2.At(cell) >= minRiverAreaKm2 })
		if riverStart < 0 {
			b.addWay(line, osm.Tags{"waterway": "stream", "name": b.names.GenerateName(names.Stream, line[0])})
			continue
		}
		name := b.names.GenerateName(names.River, line[riverStart])
		b.addWay(line[:riverStart+1], osm.Tags{"waterway": "stream", "name": name})
		b.addWay(line[riverStart:], osm.Tags{"waterway": "river", "name": name})
	}
}

// shapeStream returns one vertex per cell, meandering where the ground is level. It records the
// vertices in positions, so that tributaries end on them.
func (b *builder) shapeStream(cells []int, positions map[int]orb.Point) orb.LineString {
	line := make(orb.LineString, len(cells))
	for index, cell := range cells {
		point, isConfluence := positions[cell]
		if !isConfluence {
			amplitudeM := meanderAmplitudeM * noise.Smoothstep(2, 30, b.land.Drainage.AreaKm2.At(cell))
			point = meanderNoise.Warp(b.land.Elevation.ToPoint(cell), amplitudeM)
		}
		line[index] = point
	}
	line = polyline.Smooth(line, 4, nil)
	for index, cell := range cells {
		positions[cell] = line[index]
	}
	return line
}
