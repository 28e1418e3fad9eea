package relief

import (
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	roughnessWavelengthM = 1_200
	roughnessOctaveCount = 5
	talusPassCount       = 3
	// talusTransferRate is the share of a drop beyond the angle of repose that one pass moves downhill.
	talusTransferRate = 0.06
)

var crestNoise = noise.Field{Seed: 15, WavelengthM: 1_500, OctaveCount: 2, Gain: 0.5}

// undulateCrests breaks the even ridges that erosion leaves into summits and cols.
func undulateCrests(elevation *raster.Grid) *raster.Grid {
	surroundings := elevation.Blur(600)
	return elevation.Map(func(cell int, point orb.Point) float64 {
		amplitudeM := 300 * noise.Smoothstep(-20, 300, elevation.At(cell)-surroundings.At(cell))
		return elevation.At(cell) + amplitudeM*crestNoise.Sample(point[0], point[1])
	})
}

// addRoughness adds ribs to steep faces and towers to the crests.
func addRoughness(elevation *raster.Grid) *raster.Grid {
	slope := elevation.ComputeSlope()
	blurred := elevation.Blur(150)
	return elevation.Map(func(cell int, point orb.Point) float64 {
		elevationM := elevation.At(cell)
		if elevationM <= 0 {
			return elevationM
		}
		amplitudeM := 55*noise.Smoothstep(0.1, 0.9, slope.At(cell)) + 230*noise.Smoothstep(-10, 65, elevationM-blurred.At(cell))
		return elevationM + amplitudeM*sampleRidgedNoise(point)
	})
}

func sampleRidgedNoise(point orb.Point) float64 {
	sum, scale := 0.0, 1.0
	for octave := range roughnessOctaveCount {
		field := noise.Field{Seed: 7 + octave, WavelengthM: roughnessWavelengthM * scale, OctaveCount: 1}
		sum += scale * (0.2 - math.Abs(field.Sample(point[0], point[1])))
		scale /= 2
	}
	return sum
}

// settleTalus moves material down slopes that exceed the angle of repose.
func settleTalus(elevation *raster.Grid) *raster.Grid {
	reposeSlope := elevation.Map(func(cell int, _ orb.Point) float64 {
		return 0.6 + 0.5*noise.Smoothstep(1_500, 3_000, elevation.At(cell))
	})
	for range talusPassCount {
		elevation = transferTalus(elevation, reposeSlope)
	}
	return elevation
}

func transferTalus(elevation, reposeSlope *raster.Grid) *raster.Grid {
	neighbors := elevation.Neighbors()
	return elevation.Map(func(cell int, _ orb.Point) float64 {
		if elevation.IsBorder(cell) {
			return elevation.At(cell)
		}
		gainM := 0.0
		for _, neighbor := range neighbors {
			other := cell + neighbor.Offset
			riseM := elevation.At(other) - elevation.At(cell)
			stableRiseM := neighbor.DistanceM * (reposeSlope.At(cell) + reposeSlope.At(other)) / 2
			if excessM := math.Abs(riseM) - stableRiseM; excessM > 0 {
				gainM += math.Copysign(excessM, riseM)
			}
		}
		return elevation.At(cell) + talusTransferRate*gainM
	})
}
