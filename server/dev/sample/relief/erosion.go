package relief

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/hydrology"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	islandRadiusM   = 30_000
	initialGridSize = 128
	// upliftPerCellSize is the uplift of one iteration as a share of the cell size.
	upliftPerCellSize = 0.15
)

type erosionLevel struct{ gridSize, iterationCount int }

var (
	coastNoise    = noise.Field{Seed: 1, WavelengthM: 22_000, OctaveCount: 6, Gain: 0.55}
	massifNoise   = noise.Field{Seed: 2, WavelengthM: 12_000, OctaveCount: 3, Gain: 0.4}
	hardnessNoise = noise.Field{Seed: 3, WavelengthM: 5_000, OctaveCount: 4, Gain: 0.8}
)

// sampleLandMask is negative at sea, 0 on the coast and about 0.9 at the centre.
func sampleLandMask(point orb.Point) float64 {
	radius := math.Hypot(point[0], point[1]) / islandRadiusM
	return 0.9 - radius + 0.35*coastNoise.Sample(point[0], point[1])*noise.Smoothstep(1.05, 0.8, radius)
}

func buildInitialSurface() *raster.Grid {
	return raster.NewGrid(initialGridSize, WidthM).Map(func(_ int, point orb.Point) float64 {
		return sampleLandMask(point) * (300 + 6000*math.Abs(massifNoise.Sample(0.6*point[0], point[1])))
	})
}

func (l erosionLevel) erodeValleys(elevation *raster.Grid) *raster.Grid {
	landMask := raster.NewGrid(l.gridSize, WidthM).Map(func(_ int, point orb.Point) float64 {
		return sampleLandMask(point)
	})
	hardness := landMask.Map(func(cell int, point orb.Point) float64 {
		coastFactor := 0.2 + 0.8*noise.Smoothstep(0, 0.3, landMask.At(cell))
		return coastFactor * math.Exp(0.5*hardnessNoise.Sample(point[0], point[1]))
	})
	eroded := resampleWarped(elevation, landMask)
	for range l.iterationCount {
		applyStreamPower(eroded, hardness)
	}
	return eroded
}

// resampleWarped resamples elevation onto the grid of landMask. The warp bends the straight
// valleys of the coarser grid.
func resampleWarped(elevation, landMask *raster.Grid) *raster.Grid {
	warpNoise := noise.Field{Seed: 4, WavelengthM: 8 * landMask.CellSizeM, OctaveCount: 1}
	return landMask.Map(func(cell int, point orb.Point) float64 {
		if landMask.At(cell) <= 0 {
			return 0
		}
		return max(elevation.SampleBilinear(warpNoise.Warp(point, 1.5*landMask.CellSizeM)), 0.1)
	})
}

// applyStreamPower runs one implicit step of uplift and erosion in place. Each cell converges on
// an equilibrium slope, which rises with hardness and falls with drainage area.
func applyStreamPower(elevation, hardness *raster.Grid) {
	drainage := hydrology.ComputeDrainage(elevation)
	upliftM := upliftPerCellSize * elevation.CellSizeM
	erosionRate := elevation.Map(func(cell int, point orb.Point) float64 {
		receiver := drainage.Receivers[cell]
		if receiver == hydrology.NoReceiver {
			return 0
		}
		areaKm2 := drainage.AreaKm2.At(cell)
		equilibriumSlope := hardness.At(cell) * (0.015 + 0.5*math.Pow(areaKm2, -0.08)/(1+areaKm2/5))
		return upliftM / (equilibriumSlope * planar.Distance(point, elevation.ToPoint(receiver)))
	})
	for _, cell := range drainage.Order {
		rate, receiverM := erosionRate.At(cell), elevation.At(drainage.Receivers[cell])
		elevation.Values[cell] = float32((elevation.At(cell) + upliftM + rate*receiverM) / (1 + rate))
	}
}
