package osm

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func requireFeature(t *testing.T, line string) Feature {
	t.Helper()
	feature, err := parseOPL(line)
	require.NoError(t, err)
	return feature
}

func TestParseOPLReadsNode(t *testing.T) {
	feature := requireFeature(t, "n7 dV t2025-01-27T16:26:49Z Tnatural=peak,ele=2717 x11.5 y-47.25")

	assert.Equal(t, Feature{
		Type: Node, ID: 7, Tags: Tags{"natural": "peak", "ele": "2717"}, Geometry: orb.Point{11.5, -47.25},
		EditedAt: time.Date(2025, 1, 27, 16, 26, 49, 0, time.UTC),
	}, feature)
}

func TestParseOPLUnescapesTags(t *testing.T) {
	feature := requireFeature(t, "n7 t Tname=Süd%2c%%20%5%25%20%25%%3d%%5c71% x1 y2")

	assert.Equal(t, "Süd, 5%20%=山", feature.Tags["name"])
}

func TestParseOPLKeepsCoincidentVerticesPairedWithNodeIDs(t *testing.T) {
	feature := requireFeature(t, "w1 t T Nn10x1y2,n11x1y2,n12x3y4")

	assert.Equal(t, []int64{10, 11, 12}, feature.NodeIDs)
	assert.Equal(t, orb.LineString{{1, 2}, {1, 2}, {3, 4}}, feature.Geometry)
}

func TestParseOPLGivesNoGeometryToWayWithMissingNode(t *testing.T) {
	assert.Nil(t, requireFeature(t, "w1 t T Nn10x1y2,n11xy,n12x3y4").Geometry)
}

func TestParseOPLListsOnlyWayMembers(t *testing.T) {
	assert.Equal(t, []int64{2, 4}, requireFeature(t, "r1 t T Mn1@label,w2@outer,r3@,w4@").MemberWayIDs)
}

func TestParseOPLNamesElementWithMalformedField(t *testing.T) {
	_, err := parseOPL("n7 t T xeast y2")

	assert.ErrorContains(t, err, "node 7")
}
