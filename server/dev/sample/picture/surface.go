package picture

import (
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

var (
	darkRockColor  = rgb{0.075, 0.07, 0.072}
	lightRockColor = rgb{0.25, 0.21, 0.175}
	screeColor     = rgb{0.27, 0.25, 0.225}
	grassColor     = rgb{0.115, 0.125, 0.045}
	forestColor    = rgb{0.018, 0.036, 0.016}
	snowColor      = rgb{0.88, 0.9, 0.94}
	seaColor       = rgb{0.03, 0.08, 0.16}
)

// surface adds rock detail and ground cover to an elevation grid.
type surface struct {
	elevation *raster.Grid
	// crags is a relief in metres, and mottle is noise within about ±0.7. Both repeat.
	crags, mottle *raster.Grid
}

// computeRuggedness scales the crags, which fade below the rock belt.
func computeRuggedness(elevationM float64) float64 {
	return 0.5 + 0.5*noise.Smoothstep(1_900, 2_900, elevationM)
}

func (s *surface) sampleHeight(point orb.Point) float64 {
	elevationM := s.elevation.SampleBilinear(point)
	return elevationM + computeRuggedness(elevationM)*s.crags.At(locateTexel(point[0], point[1]))
}

// ground describes the surface at one point.
type ground struct {
	elevationM, cragHeightM float64
	normal                  [3]float64
	albedo                  rgb
}

func (s *surface) describeGround(point orb.Point, snowLineM float64) ground {
	x, y := point[0], point[1]
	g := ground{elevationM: s.elevation.SampleBilinear(point), cragHeightM: s.crags.At(locateTexel(x, y))}
	// A difference across one whole cell is continuous, which hides the cells.
	stepM := s.elevation.CellSizeM
	slopeX := (s.elevation.SampleBilinear(orb.Point{x + stepM/2, y}) - s.elevation.SampleBilinear(orb.Point{x - stepM/2, y})) / stepM
	slopeY := (s.elevation.SampleBilinear(orb.Point{x, y + stepM/2}) - s.elevation.SampleBilinear(orb.Point{x, y - stepM/2})) / stepM
	ruggedness := computeRuggedness(g.elevationM)
	cragSlopeX := ruggedness * (s.crags.At(locateTexel(x+texelSizeM, y)) - g.cragHeightM) / texelSizeM
	cragSlopeY := ruggedness * (s.crags.At(locateTexel(x, y+texelSizeM)) - g.cragHeightM) / texelSizeM

	slope := math.Sqrt(slopeX*slopeX + slopeY*slopeY)
	localSlope := noise.Lerp(slope, math.Hypot(slopeX+cragSlopeX, slopeY+cragSlopeY), 0.55)
	mottle := s.mottle.At(locateTexel(x, y))
	// Snow lies in hollows, and holds on steeper ground the higher it is.
	maxSnowSlope := min((g.elevationM-snowLineM+250*mottle)/500, 0.98) - g.cragHeightM/70
	snowCover := noise.Smoothstep(0.06, -0.06, localSlope-maxSnowSlope)
	g.albedo = s.selectBareColor(point, g.elevationM-snowLineM+300*mottle, localSlope).mix(snowColor, snowCover)
	g.albedo = g.albedo.mix(seaColor, noise.Smoothstep(2, 0, g.elevationM))

	roughness := noise.Lerp(0.5+0.9*noise.Smoothstep(0.4, 1, slope), 0.22, snowCover)
	slopeX, slopeY = slopeX+roughness*cragSlopeX, slopeY+roughness*cragSlopeY
	length := math.Sqrt(slopeX*slopeX + slopeY*slopeY + 1)
	g.normal = [3]float64{-slopeX / length, -slopeY / length, 1 / length}
	return g
}

// selectBareColor returns the colour without snow. beltElevationM is relative to the snow line.
func (s *surface) selectBareColor(point orb.Point, beltElevationM, slope float64) rgb {
	strata := s.mottle.At(locateTexel(0.5*point[0], 4*beltElevationM+point[1]))
	grain := noise.Hash(int(point[0]/8), int(point[1]/8), 0) - 0.5
	rock := screeColor.mix(darkRockColor.mix(lightRockColor, noise.Smoothstep(-0.6, 0.6, strata)), noise.Smoothstep(0.55, 0.9, slope))
	vegetation := grassColor.mix(forestColor, noise.Smoothstep(-220, -340, beltElevationM+220*grain))
	vegetationCover := noise.Smoothstep(300, -80, beltElevationM) * noise.Smoothstep(1.15, 0.85, slope)
	return rock.mix(vegetation, vegetationCover).scale(1 + 0.4*grain)
}
