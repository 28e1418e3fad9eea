package terrain

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
)

func TestIsLeafSelectsTheDeepestZoom(t *testing.T) {
	for _, testCase := range []struct {
		cellSizeM    layer
		latitudeDeg  float64
		expectedZoom maptile.Zoom
	}{
		{31, 0, 12}, {31, 47, 11}, {31, -47, 11}, {31, 69, 10}, {93, 47, 10}, {1, 47, 11}, {1, 0, 12},
	} {
		var zoom maptile.Zoom
		for !testCase.cellSizeM.isLeaf(getTileAt(orb.Point{11, testCase.latitudeDeg}, zoom)) {
			zoom++
		}

		assert.Equal(t, testCase.expectedZoom, zoom, "%+v", testCase)
	}
}
