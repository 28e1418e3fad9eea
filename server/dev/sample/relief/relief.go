// Package relief generates the elevation of the sample island: uplift against stream-power
// erosion, then glacial troughs, rock detail and talus. Its coefficients are empirical: they match
// the summit density and slope distribution of the central Alps.
package relief

import (
	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	// WidthM is the side of the square that contains the island.
	WidthM = 61_440
	// MaxElevationM is the elevation of the highest summit.
	MaxElevationM = 3_500

	// gridSize gives cells of 30 m.
	gridSize         = 2048
	erodedHeightM    = 2_800
	centralUpliftM   = 700
	coastSubsidenceM = 60
	// antialiasSigmaM removes the sawtooth that the erosion grid leaves on diagonal crests.
	antialiasSigmaM = 24
)

// StepCount is the number of times that Generate calls reportStep.
const StepCount = len(steps)

// Coarse grids settle the main valleys cheaply, and finer ones add the tributaries.
var steps = [...]func(elevation *raster.Grid) *raster.Grid{
	erosionLevel{gridSize: 128, iterationCount: 80}.erodeValleys,
	erosionLevel{gridSize: 256, iterationCount: 20}.erodeValleys,
	erosionLevel{gridSize: 512, iterationCount: 15}.erodeValleys,
	erosionLevel{gridSize: 1024, iterationCount: 8}.erodeValleys,
	raiseInterior,
	carveTroughs,
	undulateCrests,
	refineGrid,
	addRoughness,
	settleTalus,
	submergeCoast,
}

// Generate returns the island's elevation in metres. The sea floor is negative.
func Generate(reportStep func()) *raster.Grid {
	elevation := buildInitialSurface()
	for _, applyStep := range steps {
		elevation = applyStep(elevation)
		reportStep()
	}
	return rescaleElevation(elevation, MaxElevationM)
}

func refineGrid(elevation *raster.Grid) *raster.Grid {
	return elevation.Resample(gridSize).Blur(antialiasSigmaM)
}

func raiseInterior(elevation *raster.Grid) *raster.Grid {
	elevation = rescaleElevation(elevation, erodedHeightM)
	return elevation.Map(func(cell int, point orb.Point) float64 {
		return elevation.At(cell) + centralUpliftM*noise.Smoothstep(0, 0.8, sampleLandMask(point))
	})
}

// submergeCoast floods the valley mouths, which makes bays and headlands.
func submergeCoast(elevation *raster.Grid) *raster.Grid {
	return elevation.Map(func(cell int, _ orb.Point) float64 { return elevation.At(cell) - coastSubsidenceM })
}

func rescaleElevation(elevation *raster.Grid, maxElevationM float64) *raster.Grid {
	factor := maxElevationM / elevation.Max()
	return elevation.Map(func(cell int, _ orb.Point) float64 { return elevation.At(cell) * factor })
}
