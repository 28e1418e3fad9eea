package sample

import (
	"slices"
	"sync"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/terrain"
)

var (
	getIsland   = sync.OnceValue(func() Island { return GenerateIsland(func() {}) })
	getFeatures = sync.OnceValue(func() []osm.Feature { return getIsland().GenerateFeatures() })
)

// findFeatures returns the features that have key, with one of values if any are given.
func findFeatures(key string, values ...string) []osm.Feature {
	return slices.DeleteFunc(slices.Clone(getFeatures()), func(feature osm.Feature) bool {
		return feature.Tags[key] == "" || (len(values) > 0 && !slices.Contains(values, feature.Tags[key]))
	})
}

func listDistinctValues(features []osm.Feature, key string) []string {
	var values []string
	for _, feature := range features {
		values = append(values, feature.Tags[key])
	}
	slices.Sort(values)
	return slices.Compact(values)
}

// findReachablePoints returns the vertices that shared node IDs connect to ways[0].
func findReachablePoints(ways []osm.Feature) map[orb.Point]bool {
	waysByNodeID := map[int64][]osm.Feature{}
	for _, way := range ways {
		for _, nodeID := range way.NodeIDs {
			waysByNodeID[nodeID] = append(waysByNodeID[nodeID], way)
		}
	}
	isReachable := map[orb.Point]bool{}
	for queue := []osm.Feature{ways[0]}; len(queue) > 0; queue = queue[1:] {
		for index, nodeID := range queue[0].NodeIDs {
			isReachable[queue[0].Geometry.(orb.LineString)[index]] = true
			queue = append(queue, waysByNodeID[nodeID]...)
			delete(waysByNodeID, nodeID)
		}
	}
	return isReachable
}

func TestFeaturesAreDeterministic(t *testing.T) {
	coarseIsland := Island{landscape.New(getIsland().land.Elevation.Resample(256))}

	assert.True(t, assert.ObjectsAreEqual(coarseIsland.GenerateFeatures(), coarseIsland.GenerateFeatures()))
}

func TestHighestSummitIsGrosserValdurnAt3500M(t *testing.T) {
	tags := findFeatures("natural", "peak")[0].Tags

	assert.Subset(t, tags, osm.Tags{"name": "Großer Valdurn", "ele": "3500"})
}

func TestTerrainSourceHasHighestCellAtHighestSummit(t *testing.T) {
	summit := findFeatures("natural", "peak")[0].Geometry.(orb.Point)
	grid := getIsland().BuildTerrainSources()[1].(terrain.Grid)

	column := int((summit.Lon() - grid.Bounds.Left()) / (grid.Bounds.Right() - grid.Bounds.Left()) * float64(grid.Width))
	row := int((grid.Bounds.Top() - summit.Lat()) / (grid.Bounds.Top() - grid.Bounds.Bottom()) * float64(grid.Height))

	assert.InDelta(t, 3_500, grid.ElevationsM[row*grid.Width+column], 0.01)
}

func TestIslandHasSeveralHundredSummits(t *testing.T) {
	assert.GreaterOrEqual(t, len(findFeatures("natural", "peak")), 300)
}

func TestSummitNamesAreUnique(t *testing.T) {
	peaks := findFeatures("natural", "peak")

	assert.Len(t, listDistinctValues(peaks, "name"), len(peaks))
}

func TestWaterwaysEndBelowTheirSource(t *testing.T) {
	elevation := getIsland().land.Elevation
	waterways := findFeatures("waterway")

	require.NotEmpty(t, waterways)
	for _, waterway := range waterways {
		line := waterway.Geometry.(orb.LineString)
		dropM := elevation.SampleBilinear(fromWGS84(line[0])) - elevation.SampleBilinear(fromWGS84(line[len(line)-1]))
		assert.Greater(t, dropM, -2.0, "waterway %d", waterway.ID)
	}
}

func TestRoadsAndTrailsFormOneNetwork(t *testing.T) {
	ways := findFeatures("highway")

	isReachable := findReachablePoints(ways)

	for _, way := range ways {
		assert.True(t, isReachable[way.Geometry.(orb.LineString)[0]], "way %d", way.ID)
	}
}

func TestHutsAndHighestSummitAreReachableUpToT3(t *testing.T) {
	hikingWays := slices.DeleteFunc(findFeatures("highway"), func(way osm.Feature) bool {
		hikingScales := []string{"", "hiking", "mountain_hiking", "demanding_mountain_hiking"}
		return way.Tags["highway"] == "via_ferrata" || !slices.Contains(hikingScales, way.Tags["sac_scale"])
	})
	var reachablePoints orb.MultiPoint
	for point := range findReachablePoints(hikingWays) {
		reachablePoints = append(reachablePoints, fromWGS84(point))
	}

	for _, destination := range append(findFeatures("tourism", "alpine_hut"), findFeatures("natural", "peak")[0]) {
		distanceM := planar.DistanceFrom(reachablePoints, fromWGS84(destination.Geometry.(orb.Point)))
		assert.Less(t, distanceM, 1.0, destination.Tags["name"])
	}
}

func TestNationalParkContainsHighestSummit(t *testing.T) {
	parks := findFeatures("boundary", "national_park")

	require.Len(t, parks, 1)
	assert.True(t, planar.PolygonContains(parks[0].Geometry.(orb.Polygon), findFeatures("natural", "peak")[0].Geometry.(orb.Point)))
}

func TestOceanSurroundsIsland(t *testing.T) {
	ocean := findFeatures("water", "ocean")[0].Geometry.(orb.Polygon)

	assert.True(t, planar.PolygonContains(ocean, orb.Point{-30, 47.15}))
	assert.False(t, planar.PolygonContains(ocean, orb.Point{-30, 46}))
}

func TestIslandHasEveryKindOfFeature(t *testing.T) {
	for key, expectedValues := range map[string][]string{
		"aerialway":        {"cable_car", "gondola", "chair_lift", "t-bar"},
		"bridge":           {"yes"},
		"highway":          {"primary", "secondary", "residential", "track", "path", "via_ferrata"},
		"landuse":          {"forest", "meadow", "residential"},
		"natural":          {"scrub", "grassland", "scree", "bare_rock", "glacier"},
		"piste:difficulty": {"novice", "easy", "intermediate", "advanced", "expert"},
		"piste:type":       {"downhill", "skitour"},
		"place":            {"town", "village", "hamlet"},
		"sac_scale":        {"hiking", "mountain_hiking", "demanding_mountain_hiking", "alpine_hiking"},
		"tourism":          {"alpine_hut"},
		"water":            {"ocean", "lake"},
		"waterway":         {"river", "stream"},
	} {
		t.Run(key, func(t *testing.T) {
			assert.Subset(t, listDistinctValues(getFeatures(), key), expectedValues)
		})
	}
}
