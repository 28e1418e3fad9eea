package routingtile

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

// testTile spans longitudes 0 to 0.0879.
var testTile = getTileAt(orb.Point{0.01, 0.01})

func buildWay(nodeIDs []int64, longitudes ...float64) way {
	line := make(orb.LineString, len(longitudes))
	for index, lon := range longitudes {
		line[index] = orb.Point{lon, 0.01}
	}
	return way{nodeIDs: nodeIDs, line: line}
}

func listEdgeNodeIDs(ways ...way) [][2]int64 {
	var nodeIDs [][2]int64
	for _, edge := range splitWays(ways, testTile) {
		nodeIDs = append(nodeIDs, [2]int64{edge.way.nodeIDs[edge.startIndex], edge.way.nodeIDs[edge.endIndex]})
	}
	return nodeIDs
}

func TestSplitWays(t *testing.T) {
	t.Parallel()
	t.Run("splits at a node that two ways share", func(t *testing.T) {
		assert.Equal(t, [][2]int64{{1, 3}, {3, 4}, {3, 5}}, listEdgeNodeIDs(
			buildWay([]int64{1, 2, 3, 4}, 0.01, 0.02, 0.03, 0.04),
			buildWay([]int64{3, 5}, 0.03, 0.05),
		))
	})
	t.Run("ends with the segment that crosses the border", func(t *testing.T) {
		assert.Equal(t, [][2]int64{{1, 3}, {3, 4}}, listEdgeNodeIDs(
			buildWay([]int64{1, 2, 3, 4, 5}, 0.06, 0.07, 0.08, 0.09, 0.10),
		))
	})
	t.Run("keeps a segment that passes through without a node inside", func(t *testing.T) {
		assert.Equal(t, [][2]int64{{1, 2}}, listEdgeNodeIDs(buildWay([]int64{1, 2}, -0.01, 0.1)))
	})
}
