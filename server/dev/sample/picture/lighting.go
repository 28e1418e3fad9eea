package picture

import (
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
)

const (
	// hazeDistanceM is the distance at which air at the camera's elevation hides 63% of the ground.
	hazeDistanceM    = 42_000
	hazeScaleHeightM = 1_100
	maxShadowLengthM = 3_000
)

// Lighting is a time of day and season. Each one views a summit from another side.
type Lighting struct {
	minBearingDeg float64
	// sunOffsetDeg is the sun's bearing relative to the camera's.
	sunOffsetDeg, sunElevationDeg float64
	snowLineM                     float64

	sunColor, ambientColor, zenithColor, hazeColor, cloudColor rgb
}

// Lightings holds a summer morning, an evening glow and a winter afternoon.
var Lightings = []Lighting{
	{
		minBearingDeg: 0, sunOffsetDeg: 96, sunElevationDeg: 30, snowLineM: 2_050,
		sunColor: rgb{2.7, 2.45, 2.05}, ambientColor: rgb{0.2, 0.3, 0.52},
		zenithColor: rgb{0.03, 0.15, 0.55}, hazeColor: rgb{0.46, 0.7, 1.15}, cloudColor: rgb{1.8, 1.8, 1.85},
	},
	{
		minBearingDeg: 120, sunOffsetDeg: 105, sunElevationDeg: 7, snowLineM: 1_750,
		sunColor: rgb{3.6, 1.5, 0.55}, ambientColor: rgb{0.15, 0.19, 0.36},
		zenithColor: rgb{0.05, 0.1, 0.3}, hazeColor: rgb{0.75, 0.5, 0.55}, cloudColor: rgb{1.6, 0.7, 0.5},
	},
	{
		minBearingDeg: 240, sunOffsetDeg: -98, sunElevationDeg: 19, snowLineM: 1_300,
		sunColor: rgb{2.8, 2.35, 1.75}, ambientColor: rgb{0.18, 0.29, 0.55},
		zenithColor: rgb{0.02, 0.11, 0.42}, hazeColor: rgb{0.55, 0.75, 1.1}, cloudColor: rgb{1.7, 1.6, 1.5},
	},
}

// airSample holds the costly terms that vary slowly, which the pixels of one ray step share.
type airSample struct{ sunVisibility, hazeOpacity float64 }

func (s *scene) traceAir(point orb.Point, distanceM float64) airSample {
	elevationM := s.elevation.SampleBilinear(point)
	density := math.Exp(min((s.camera.elevationM-elevationM)/hazeScaleHeightM, 1))
	opticalDepth := density * max(distanceM-summitDistanceM/2, 0) / hazeDistanceM
	return airSample{sunVisibility: s.measureSunVisibility(point, elevationM), hazeOpacity: 1 - math.Exp(-opticalDepth)}
}

func (s *scene) shadeGround(point orb.Point, air airSample) rgb {
	g := s.describeGround(point, s.lighting.snowLineM)
	skyExposure := 0.35 + 0.65*g.normal[2] + g.cragHeightM/100
	incidence := g.normal[0]*s.sunDirection[0] + g.normal[1]*s.sunDirection[1] + g.normal[2]*s.sunDirection[2]
	light := s.lighting.ambientColor.scale(skyExposure).add(s.lighting.sunColor.scale(max(incidence, 0) * air.sunVisibility))
	return g.albedo.multiply(light).mix(s.lighting.hazeColor, air.hazeOpacity)
}

// measureSunVisibility returns 0 in shadow and 1 in full light.
func (s *scene) measureSunVisibility(point orb.Point, elevationM float64) float64 {
	const penumbraRad, biasM = 0.025, 6
	clearanceRad := penumbraRad
	for distanceM := 40.0; distanceM < maxShadowLengthM && clearanceRad > -penumbraRad; distanceM *= 1.6 {
		obstacleM := s.elevation.SampleBilinear(orb.Point{point[0] + distanceM*s.sunDirection[0], point[1] + distanceM*s.sunDirection[1]})
		clearanceRad = min(clearanceRad, (elevationM+biasM-obstacleM)/distanceM+s.sunDirection[2])
	}
	return noise.Smoothstep(-penumbraRad, penumbraRad, clearanceRad)
}

// shadeSky draws a gradient with a level layer of thin cloud.
func (s *scene) shadeSky(x int, y float64) rgb {
	rise := max(y-horizonY, 0) / focalLengthPx
	depthM := 120 / (rise + 0.07)
	cloudPoint := orb.Point{depthM*float64(x-widthPx/2)/focalLengthPx + 250*s.camera.forward[0], depthM - 900 + 200*s.camera.forward[1]}
	cloudCover := noise.Smoothstep(0.02, 0.75, s.mottle.SampleBilinear(cloudPoint))
	sky := s.lighting.hazeColor.mix(s.lighting.zenithColor, 1-math.Exp(-11*rise))
	return sky.mix(s.lighting.cloudColor, 0.8*cloudCover*noise.Smoothstep(0, 0.06, rise))
}
