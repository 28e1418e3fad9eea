package paths

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/resample"

	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/polyline"
	"toposcope/server/dev/sample/raster"
)

const (
	sampleSpacingM = 8
	// gradientTolerance is the factor by which a way may exceed its gradient without switchbacks.
	gradientTolerance = 1.35
	// bendRadiusRatio is the size of a hairpin bend relative to the length of a switchback.
	bendRadiusRatio = 0.12
)

var legLengthNoise = noise.Field{Seed: 31, WavelengthM: 450, OctaveCount: 1}

// addSwitchbacks replaces the steep stretches of line by a zigzag. It cuts line into legs of equal
// rise, and shifts their ends along the contour, to the left and to the right in turn.
func addSwitchbacks(line orb.LineString, elevation *raster.Grid, profile Profile) orb.LineString {
	if profile.switchbackLengthM == 0 || planar.Length(line) < profile.switchbackLengthM {
		return line
	}
	samples := resample.ToInterval(line.Clone(), planar.Distance, sampleSpacingM)
	zigzag := orb.LineString{line[0]}
	side := 1.0
	for len(samples) > 1 {
		lengthM := profile.switchbackLengthM * sampleLengthFactor(samples[0])
		riseM := lengthM * profile.maxGradient
		end := findLegEnd(samples, elevation, riseM, lengthM)
		runM := float64(end) * sampleSpacingM
		if end < len(samples)-1 && runM*gradientTolerance < lengthM {
			offsetM := side * math.Sqrt(lengthM*lengthM-runM*runM) / 2
			zigzag = append(zigzag, followContour(samples[end], elevation, offsetM))
			side = -side
		} else {
			zigzag = append(zigzag, samples[(end+1)/2:end+1]...)
		}
		samples = samples[end:]
	}
	zigzag[len(zigzag)-1] = line[len(line)-1]
	return polyline.RoundCorners(polyline.Simplify(zigzag, 1), bendRadiusRatio*profile.switchbackLengthM)
}

// sampleLengthFactor varies the legs, both from one to the next and from one slope to another.
func sampleLengthFactor(point orb.Point) float64 {
	x, y := point[0], point[1]
	return math.Exp(1.3*legLengthNoise.Sample(x, y)) * (0.5 + noise.Hash(int(x), int(y), legLengthNoise.Seed))
}

// findLegEnd returns the index of the first sample that is riseM above or below samples[0], or
// maxRunM along the line from it.
func findLegEnd(samples orb.LineString, elevation *raster.Grid, riseM, maxRunM float64) int {
	startM := elevation.SampleBilinear(samples[0])
	lastIndex := min(int(maxRunM/sampleSpacingM), len(samples)-1)
	for index := 1; index < lastIndex; index++ {
		if math.Abs(elevation.SampleBilinear(samples[index])-startM) >= riseM {
			return index
		}
	}
	return lastIndex
}

// followContour moves point by distanceM at constant elevation: left when facing uphill, or right
// if distanceM is negative. It stops where the contour turns around a crest or a gully.
func followContour(point orb.Point, elevation *raster.Grid, distanceM float64) orb.Point {
	const stepCount, minAlignment = 10, 0.5
	startX, startY := elevation.SampleUphill(point)
	for range stepCount {
		uphillX, uphillY := elevation.SampleUphill(point)
		if uphillX*startX+uphillY*startY < minAlignment {
			break
		}
		point = orb.Point{point[0] - uphillY*distanceM/stepCount, point[1] + uphillX*distanceM/stepCount}
	}
	return point
}
