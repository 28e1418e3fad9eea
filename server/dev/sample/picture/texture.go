package picture

import (
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	textureSize = 384
	// texelSizeM is about one pixel at the summit, so a texture needs no interpolation.
	texelSizeM = 4
)

// renderCrags returns a relief of sharp ridges, in metres.
func renderCrags() *raster.Grid {
	return raster.NewGrid(textureSize, textureSize*texelSizeM).Map(func(_ int, point orb.Point) (heightM float64) {
		for octave, wavelengthM := range []float64{310, 140, 65, 30, 13} {
			field := noise.Field{Seed: 60 + octave, WavelengthM: wavelengthM, OctaveCount: 1}
			heightM += 0.24 * wavelengthM * (0.22 - math.Abs(field.Sample(point[0], point[1])))
		}
		return heightM
	})
}

// renderMottle returns noise within about ±0.7.
func renderMottle() *raster.Grid {
	field := noise.Field{Seed: 70, WavelengthM: 300, OctaveCount: 6, Gain: 0.6}
	return raster.NewGrid(textureSize, textureSize*texelSizeM).Map(func(_ int, point orb.Point) float64 {
		return field.Sample(point[0], point[1])
	})
}

// locateTexel returns the cell of a texture that repeats in mirror images.
func locateTexel(xM, yM float64) int {
	return mirrorIndex(yM)*textureSize + mirrorIndex(xM)
}

func mirrorIndex(coordinateM float64) int {
	const period = 2*textureSize - 1
	// The offset keeps the index positive.
	index := int(coordinateM/texelSizeM+100*period) % period
	return min(index, period-index)
}
