package polyline

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

func TestSmoothMovesOnlyUnpinnedInnerVertices(t *testing.T) {
	smoothed := Smooth(orb.LineString{{0, 0}, {1, 4}, {2, 0}, {3, 4}}, 1, map[int]bool{2: true})

	assert.Equal(t, orb.LineString{{0, 0}, {1, 2}, {2, 0}, {3, 4}}, smoothed)
}

func TestRoundCornersCutsAtMostMaxCut(t *testing.T) {
	rounded := RoundCorners(orb.LineString{{0, 0}, {100, 0}, {100, 100}}, 10)

	assert.Equal(t, orb.LineString{{0, 0}, {90, 0}, {100, 10}, {100, 100}}, rounded)
}

func TestFindIntersectionIgnoresCrossingBeyondSegmentEnd(t *testing.T) {
	_, isCrossing := FindIntersection([2]orb.Point{{0, 0}, {10, 0}}, [2]orb.Point{{5, 1}, {5, 9}})

	assert.False(t, isCrossing)
}
