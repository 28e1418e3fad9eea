package picture

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"toposcope/server/dev/sample/raster"
)

func TestSelectCameraLooksFromTheLowestSideOfItsSector(t *testing.T) {
	risingEastward := raster.NewGrid(64, 20_000).Map(func(_ int, point orb.Point) float64 { return 2_000 + point[0]/10 })

	selected := selectCamera(risingEastward, orb.Point{}, Lighting{minBearingDeg: 30})

	assert.InDelta(t, 90, selected.bearingRad/radiansPerDegree, 0.1)
}
