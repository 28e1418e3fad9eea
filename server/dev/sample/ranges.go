package sample

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"

	"toposcope/server/dev/sample/raster"
	"toposcope/server/internal/areas"
)

const (
	rangeGridSize = 128
	// rangeSpacingM is the distance from the centre of the first range to those of the others.
	rangeSpacingM = 14_000
	// rangeOverlapM leaves no gap between the smoothed outlines.
	rangeOverlapM = 600
)

// rangeNames starts at the highest summit, and continues clockwise from north.
var rangeNames = []string{"Valdurn Alps", "Nordkar Chain", "Ravaisch Group", "Sorapiana Alps", "Monti Zaluni", "Éclaire Massif"}

// GenerateRanges divides the island into mountain ranges: the ground nearest to each of six centres.
func (i Island) GenerateRanges() []areas.Area {
	centers := i.listRangeCenters()
	ranges := make([]areas.Area, len(centers))
	for index, center := range centers {
		mask := raster.NewGrid(rangeGridSize, i.land.Elevation.WidthM()).Map(func(_ int, point orb.Point) float64 {
			return rangeOverlapM + planar.DistanceFrom(centers, point) - planar.Distance(center, point)
		})
		ranges[index] = areas.Area{Name: rangeNames[index], Geometry: project.MultiPolygon(mask.TracePolygons(0), toWGS84)}
	}
	return ranges
}

func (i Island) listRangeCenters() orb.MultiPoint {
	elevation := i.land.Elevation
	highest := elevation.ToPoint(slices.Index(elevation.Values, slices.Max(elevation.Values)))
	centers := orb.MultiPoint{highest}
	for index := range rangeNames[1:] {
		east, north := math.Sincos(2 * math.Pi * float64(index) / float64(len(rangeNames)-1))
		centers = append(centers, orb.Point{highest[0] + rangeSpacingM*east, highest[1] + rangeSpacingM*north})
	}
	return centers
}
