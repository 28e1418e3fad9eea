package demfile

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/terrain"
)

// fillPlaneWithGap returns a plane after filling the voids of a copy that lacks the cells of gap.
func fillPlaneWithGap(gap image.Rectangle) *terrain.Raster {
	raster := terrain.ComputeRaster(image.Rect(0, 0, 300, 20), func(x, y int) float32 {
		if image.Pt(x, y).In(gap) {
			return terrain.Missing
		}
		return float32(getPlaneCell(x, y))
	})
	fillVoids(raster, raster.Rect)
	return raster
}

func TestFillVoidsContinuesThePlaneAroundAnEnclosedGap(t *testing.T) {
	assert.InDelta(t, 1300, fillPlaneWithGap(image.Rect(10, 5, 40, 15)).GetElevation(12, 6), 0.01)
}

func TestFillVoidsFillsAGapAtOneSide(t *testing.T) {
	assert.False(t, fillPlaneWithGap(image.Rect(10, 0, 40, 15)).HasMissingCell())
}

func TestFillVoidsLeavesACornerMissing(t *testing.T) {
	assert.True(t, terrain.IsMissing(fillPlaneWithGap(image.Rect(0, 0, 10, 10)).GetElevation(9, 9)))
}

func TestFillVoidsLeavesAGapOfMoreThan256CellsMissing(t *testing.T) {
	assert.True(t, terrain.IsMissing(fillPlaneWithGap(image.Rect(10, 5, 267, 15)).GetElevation(10, 5)))
}
