package paths

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/raster"
)

var (
	trail  = Route{Profile: Trail, Tags: map[string]string{"highway": "path"}, MaxSACGrade: 6}
	bottom = orb.Point{0, -1_000}
	top    = orb.Point{0, -200}
)

// buildConeNetwork returns an empty network on a cone with a radius of 1,400 m.
func buildConeNetwork(slope float64) *Network {
	return NewNetwork(landscape.New(raster.NewGrid(100, 3_000).Map(func(_ int, point orb.Point) float64 {
		return slope * (1_400 - math.Hypot(point[0], point[1]))
	})))
}

func buildAscent(t *testing.T, route Route, slope float64) Way {
	t.Helper()
	network := buildConeNetwork(slope)
	network.Connect(route, bottom, top)
	ways := network.BuildWays(nil)
	require.Len(t, ways, 1)
	return ways[0]
}

func TestConnectEndsExactlyAtWaypoints(t *testing.T) {
	line := buildAscent(t, trail, 0.7).Line

	assert.Equal(t, []orb.Point{{0, -1_000}, {0, -200}}, []orb.Point{line[0], line[len(line)-1]})
}

func TestTrailOnGentleSlopeHasNoSwitchbacks(t *testing.T) {
	assert.Less(t, planar.Length(buildAscent(t, trail, 0.1).Line), 1_000.0)
}

func TestTrailOnSteepSlopeHasSwitchbacks(t *testing.T) {
	assert.Greater(t, planar.Length(buildAscent(t, trail, 0.7).Line), 1_400.0)
}

func TestSACGradeRisesWithSlope(t *testing.T) {
	assert.Equal(t, "hiking", buildAscent(t, trail, 0.1).Tags["sac_scale"])
	assert.Equal(t, "alpine_hiking", buildAscent(t, trail, 1.25).Tags["sac_scale"])
}

func TestSACGradeIsLimitedToMaxSACGrade(t *testing.T) {
	easyTrail := trail
	easyTrail.MaxSACGrade = 2

	assert.Equal(t, "mountain_hiking", buildAscent(t, easyTrail, 1.25).Tags["sac_scale"])
}

func TestAttachSplitsExistingWayAtSharedEndPoint(t *testing.T) {
	network := buildConeNetwork(0.1)
	network.Connect(trail, bottom, top)

	network.Attach(trail, orb.Point{300, -600})

	ways := network.BuildWays(nil)
	require.Len(t, ways, 3)
	assert.Equal(t, ways[1].Line[0], ways[2].Line[len(ways[2].Line)-1])
}

func TestOverlayAddsItsTagsToExistingWay(t *testing.T) {
	network := buildConeNetwork(0.1)
	network.Connect(trail, bottom, top)

	network.Connect(Route{Profile: Trail, Tags: map[string]string{"piste:type": "skitour"}, IsOverlay: true}, bottom, top)

	ways := network.BuildWays(nil)
	require.Len(t, ways, 1)
	assert.Equal(t, map[string]string{"highway": "path", "sac_scale": "hiking", "piste:type": "skitour"}, ways[0].Tags)
}

func TestSplitAtBridgesCentersBridgeOnRiver(t *testing.T) {
	spans := splitAtBridges(orb.LineString{{0, 0}, {96, 0}}, []orb.LineString{{{48, -10}, {48, 10}}})

	assert.Equal(t, []span{
		{line: orb.LineString{{0, 0}, {36, 0}}},
		{line: orb.LineString{{36, 0}, {60, 0}}, isBridge: true},
		{line: orb.LineString{{60, 0}, {96, 0}}},
	}, spans)
}
