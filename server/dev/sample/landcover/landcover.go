// Package landcover derives vegetation, rock, ice and built-up areas from a landscape.
package landcover

import (
	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	minAreaM2        = 12_000
	outlineSigmaM    = 25
	minStreamAreaKm2 = 0.6
)

var (
	beltNoise   = noise.Field{Seed: 20, WavelengthM: 1_800, OctaveCount: 4, Gain: 0.65}
	fringeNoise = noise.Field{Seed: 22, WavelengthM: 260, OctaveCount: 2, Gain: 0.6}
	patchNoise  = noise.Field{Seed: 21, WavelengthM: 1_100, OctaveCount: 4, Gain: 0.6}
)

// Area is a polygon with the OSM tag of its cover.
type Area struct {
	TagKey   string
	TagValue string
	Polygon  orb.Polygon
}

// TraceAreas returns areas that do not overlap. settlementMask is positive where houses may stand.
func TraceAreas(land *landscape.Landscape, settlementMask *raster.Grid) []Area {
	describeSite := newSiteReader(land, settlementMask)
	// Negative where water or an earlier class already covers the ground.
	unclaimed := land.Elevation.Map(func(cell int, _ orb.Point) float64 {
		if land.IsWater(cell) {
			return -1
		}
		return 1
	})
	var areas []Area
	for _, class := range classes {
		suitability := unclaimed.Map(func(cell int, _ orb.Point) float64 {
			if unclaimed.At(cell) <= -1 {
				return -1
			}
			return min(max(class.computeSuitability(describeSite(cell)), -1), unclaimed.At(cell))
		})
		for _, polygon := range suitability.Blur(outlineSigmaM).TracePolygons(minAreaM2) {
			areas = append(areas, Area{class.tagKey, class.tagValue, polygon})
		}
		for cell, value := range suitability.Values {
			unclaimed.Values[cell] = min(unclaimed.Values[cell], -value)
		}
	}
	return areas
}

func newSiteReader(land *landscape.Landscape, settlementMask *raster.Grid) func(cell int) site {
	smoothed := land.Elevation.Blur(200)
	northness := smoothed.Map(func(cell int, _ orb.Point) float64 {
		if smoothed.IsBorder(cell) {
			return 0
		}
		return (smoothed.At(cell) - smoothed.At(cell+smoothed.Size)) / smoothed.CellSizeM
	})
	slope := land.Slope.Blur(25)
	fringe := renderNoise(fringeNoise, smoothed)
	nearby := land.Elevation.Blur(60)
	wetness := land.ComputeWaterMask(minStreamAreaKm2).Blur(30)
	belt, patch := renderNoise(beltNoise, smoothed), renderNoise(patchNoise, smoothed)
	return func(cell int) site {
		elevationM := land.Elevation.At(cell)
		return site{
			elevationM:        elevationM,
			climateElevationM: elevationM + 170*northness.At(cell) + 280*belt.At(cell) + 130*fringe.At(cell),
			ribHeightM:        elevationM - nearby.At(cell),
			convexityM:        elevationM - smoothed.At(cell),
			slope:             slope.At(cell),
			northness:         northness.At(cell),
			wetness:           wetness.At(cell),
			patchiness:        patch.At(cell) + 0.2*fringe.At(cell),
			settlement:        settlementMask.At(cell),
		}
	}
}

// renderNoise evaluates field at half the resolution of shape, which resolves its finest octave.
func renderNoise(field noise.Field, shape *raster.Grid) *raster.Grid {
	return raster.NewGrid(shape.Size/2, shape.WidthM()).Map(func(_ int, point orb.Point) float64 {
		return field.Sample(point[0], point[1])
	}).Resample(shape.Size)
}
