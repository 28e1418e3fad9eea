package relief

import (
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/hydrology"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	troughRadiusM = 1_500
	// troughWallScaleM shapes the parabolic wall: height = distance² / troughWallScaleM.
	troughWallScaleM    = 1_000
	minValleyAreaKm2    = 3
	minCirqueAreaKm2    = 0.25
	minCirqueElevationM = 1_500
)

// basinNoise overdeepens stretches of the valleys, which then hold the lakes.
var basinNoise = noise.Field{Seed: 6, WavelengthM: 4_000, OctaveCount: 1}

// carveTroughs turns V-shaped river valleys into U-shaped glacial ones, with cirques at their heads.
func carveTroughs(elevation *raster.Grid) *raster.Grid {
	drainage := hydrology.ComputeDrainage(elevation)
	carved := elevation.Map(func(cell int, _ orb.Point) float64 { return elevation.At(cell) })
	for _, cell := range drainage.Order {
		areaKm2 := drainage.AreaKm2.At(cell)
		if depthM := computeTroughDepth(elevation.ToPoint(cell), elevation.At(cell), areaKm2); depthM > 0 {
			carveParaboloid(carved, cell, elevation.At(cell)-depthM, 22*math.Sqrt(areaKm2))
		}
	}
	return restoreGullies(elevation, carved)
}

func computeTroughDepth(point orb.Point, elevationM, areaKm2 float64) float64 {
	switch {
	case areaKm2 >= minValleyAreaKm2:
		return 0.06*elevationM + 110*noise.Smoothstep(0.1, 0.4, basinNoise.Sample(point[0], point[1]))
	case areaKm2 >= minCirqueAreaKm2:
		return 150 * noise.Smoothstep(minCirqueElevationM, 2_400, elevationM)
	default:
		return 0
	}
}

func carveParaboloid(elevation *raster.Grid, centerCell int, floorM, floorRadiusM float64) {
	size, radius := elevation.Size, int(troughRadiusM/elevation.CellSizeM)
	centerColumn, centerRow := centerCell%size, centerCell/size
	for row := max(centerRow-radius, 0); row <= min(centerRow+radius, size-1); row++ {
		for column := max(centerColumn-radius, 0); column <= min(centerColumn+radius, size-1); column++ {
			dx, dy := float64(column-centerColumn), float64(row-centerRow)
			wallDistanceM := max(math.Sqrt(dx*dx+dy*dy)*elevation.CellSizeM-floorRadiusM, 0)
			surfaceM := float32(floorM + wallDistanceM*wallDistanceM/troughWallScaleM)
			if cell := row*size + column; surfaceM < elevation.Values[cell] {
				elevation.Values[cell] = surfaceM
			}
		}
	}
}

// restoreGullies puts the detail of original back on the trough walls, and leaves the floors smooth.
func restoreGullies(original, carved *raster.Grid) *raster.Grid {
	depth := original.Map(func(cell int, _ orb.Point) float64 { return original.At(cell) - carved.At(cell) }).Blur(180)
	slope := carved.ComputeSlope()
	return carved.Map(func(cell int, _ orb.Point) float64 {
		return noise.Lerp(carved.At(cell), original.At(cell)-depth.At(cell), noise.Smoothstep(0.1, 0.6, slope.At(cell)))
	})
}
