package terrain

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDoubleResolutionEqualsInterpolationOfEachCell(t *testing.T) {
	source := ComputeRaster(image.Rect(-2, -2, 10, 10), func(x, y int) float32 {
		if x > 5 && y > 4 {
			return Missing
		}
		return float32(x*x*7 + y*y*y)
	})
	rect := image.Rect(0, 0, 16, 16)
	expected := ComputeRaster(rect, func(x, y int) float32 { return source.InterpolateElevation((float64(x)+0.5)/2, (float64(y)+0.5)/2) })

	assert.InDeltaSlice(t, expected.ElevationsM, source.doubleResolution(rect).ElevationsM, 0.001)
}
