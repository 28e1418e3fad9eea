package scene

import (
	"context"
	"image"
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/terrain"
)

var testPlane = NewPlane(orb.Point{11, 47})

// surface returns the elevation at plane coordinates.
type surface func(x, y float64) float64

func (getElevationM surface) ReadWindow(_ context.Context, zoom maptile.Zoom, rect image.Rectangle) (*terrain.Raster, error) {
	grid := testPlane.getPixelGrid(zoom)
	return terrain.ComputeRaster(rect, func(x, y int) float32 {
		return float32(getElevationM((float64(x)+0.5-grid.originX)/grid.pixelsPerM, (float64(y)+0.5-grid.originY)/grid.pixelsPerM))
	}), nil
}

func castRays(t *testing.T, ground surface, pose Pose) (*Camera, *DepthBuffer) {
	camera, buffer := NewCamera(pose, 180, 320), NewDepthBuffer(180, 320)
	heights, err := LoadHeights(t.Context(), ground, testPlane, []*Camera{camera})
	require.NoError(t, err)
	buffer.CastRays(heights, camera)
	return camera, buffer
}

func TestCastRaysAgreesWithTheProjectionAtEveryPitch(t *testing.T) {
	hills := func(x, y float64) float64 { return 500 + 200*math.Sin(x/400+y/3000) }
	for _, pitchDeg := range []float64{10, 40, 70} {
		camera, buffer := castRays(t, hills, Pose{Target: Vector{Z: 500}, RangeM: 3000, BearingDeg: 20, PitchDeg: pitchDeg})

		point := camera.ProjectPoint(Vector{700, 200, hills(700, 200)})

		assert.InEpsilon(t, point.DepthM, buffer.depthsM[int(point.Y)*buffer.width+int(point.X)], 0.01)
	}
}

func TestIsHiddenIsTrueOnlyBehindARidge(t *testing.T) {
	ridge := func(_, y float64) float64 { return max(0, 500-math.Abs(y)) }

	camera, buffer := castRays(t, ridge, Pose{RangeM: 3000, PitchDeg: 65})

	assert.False(t, buffer.IsHidden(camera.ProjectPoint(Vector{Y: 600}), 0.05))
	assert.True(t, buffer.IsHidden(camera.ProjectPoint(Vector{Y: -600}), 0.05))
}

func TestPlaneIsContinuousAcrossTheAntimeridian(t *testing.T) {
	assert.InDelta(t, 2226, NewPlane(orb.Point{179.99, 0}).ProjectPoint(0, -179.99, 0).X, 1)
}
