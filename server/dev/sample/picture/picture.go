// Package picture renders views of summits from an elevation grid.
package picture

import (
	"image"
	"math"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	widthPx  = 800
	heightPx = 500

	minDistanceM = 1_200
	maxDistanceM = 50_000
	// stepRatio is the growth of the distance from one sample of a ray to the next.
	stepRatio = 1.005
)

// Renderer renders pictures of one landscape. It is safe for concurrent use.
type Renderer struct {
	surface surface
}

// NewRenderer returns a renderer of the grid elevation, which is in metres.
func NewRenderer(elevation *raster.Grid) Renderer {
	return Renderer{surface{elevation: elevation, crags: renderCrags(), mottle: renderMottle()}}
}

// scene holds everything that determines one picture.
type scene struct {
	surface
	camera   camera
	lighting Lighting
	// sunDirection is the unit vector towards the sun: east, north, up.
	sunDirection [3]float64
}

// RenderSummit returns a view of the summit at point.
func (r Renderer) RenderSummit(point orb.Point, lighting Lighting) image.Image {
	s := scene{surface: r.surface, camera: selectCamera(r.surface.elevation, point, lighting), lighting: lighting}
	east, north := math.Sincos(s.camera.bearingRad + lighting.sunOffsetDeg*radiansPerDegree)
	up, horizontal := math.Sincos(lighting.sunElevationDeg * radiansPerDegree)
	s.sunDirection = [3]float64{east * horizontal, north * horizontal, up}

	result := image.NewRGBA(image.Rect(0, 0, widthPx, heightPx))
	for x := range widthPx {
		for y, pixel := range s.renderColumn(x) {
			result.SetRGBA(x, heightPx-1-y, pixel.toRGBA())
		}
	}
	return result
}

// renderColumn marches one vertical plane from front to back. Rows count upward.
func (s *scene) renderColumn(x int) (pixels [heightPx]rgb) {
	// coveredY is the top of what is drawn so far. Fractional coverage smooths the silhouettes.
	coveredY := 0.0
	fillTo := func(topY float64, computeColor func(y float64) rgb) {
		for topY = min(topY, heightPx); coveredY < topY; {
			row := int(coveredY)
			nextY := min(float64(row+1), topY)
			pixels[row] = pixels[row].add(computeColor((coveredY + nextY) / 2).scale(nextY - coveredY))
			coveredY = nextY
		}
	}
	previousY := -float64(heightPx)
	for distanceM := float64(minDistanceM); distanceM < maxDistanceM; distanceM *= stepRatio {
		point := s.camera.locateSample(x, distanceM)
		sampleY := s.camera.projectToY(s.sampleHeight(point), distanceM)
		if sampleY > coveredY {
			air := s.traceAir(point, distanceM)
			fillTo(sampleY, func(y float64) rgb {
				hitDistanceM := noise.Lerp(distanceM/stepRatio, distanceM, (y-previousY)/(sampleY-previousY))
				return s.shadeGround(s.camera.locateSample(x, hitDistanceM), air)
			})
		}
		previousY = sampleY
	}
	fillTo(heightPx, func(y float64) rgb { return s.shadeSky(x, y) })
	return pixels
}
