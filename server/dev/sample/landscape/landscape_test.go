package landscape

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/dev/sample/raster"
)

// buildCrater returns a ring 100 m high around a basin whose floor is below sea level.
func buildCrater() *Landscape {
	return New(raster.NewGrid(100, 1_000).Map(func(_ int, point orb.Point) float64 {
		return min(100, 150-math.Abs(math.Hypot(point[0], point[1])-250))
	}))
}

func TestNewFillsInlandBasinToItsRim(t *testing.T) {
	assert.InDelta(t, 100, buildCrater().Elevation.SampleBilinear(orb.Point{}), 0.01)
}

func TestNewLevelsSeaAtZero(t *testing.T) {
	assert.Zero(t, buildCrater().Elevation.SampleBilinear(orb.Point{450, 0}))
}

func TestSelectSitesKeepsMinSpacing(t *testing.T) {
	sites := buildCrater().SelectSites(SiteQuery{
		MaxCount:     2,
		MinSpacingM:  200,
		ComputeScore: func(_ int, point orb.Point) float64 { return point[0] },
	})

	require.Len(t, sites, 2)
	assert.GreaterOrEqual(t, planar.Distance(sites[0], sites[1]), 200.0)
}

func TestSelectSitesOmitsWater(t *testing.T) {
	sites := buildCrater().SelectSites(SiteQuery{
		MaxCount:     1,
		ComputeScore: func(_ int, point orb.Point) float64 { return 100 - math.Hypot(point[0], point[1]) },
	})

	assert.Empty(t, sites)
}
