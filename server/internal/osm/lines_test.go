package osm

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

func TestClassifyTrail(t *testing.T) {
	for _, testCase := range []struct {
		tags     Tags
		expected string
	}{
		{Tags{"highway": "path"}, "path"},
		{Tags{"highway": "via_ferrata"}, "via_ferrata"},
		{Tags{"highway": "path", "via_ferrata_scale": "2+"}, "via_ferrata"},
		{Tags{"highway": "path", "via_ferrata_scale": "0"}, "path"},
		{Tags{"highway": "footway", "footway": "crossing"}, "sidewalk"},
		{Tags{"highway": "track"}, ""},
	} {
		assert.Equal(t, testCase.expected, classifyTrail(testCase.tags), testCase.tags)
	}
}

func TestGetSacGradeReturnsHardestOfSeveralValues(t *testing.T) {
	assert.Equal(t, int16(4), getSacGrade(Tags{"sac_scale": "alpine_hiking;hiking"}))
}

func TestListPisteTypesDropsDownhillFromClosedWay(t *testing.T) {
	ring := orb.LineString{{0, 0}, {1, 0}, {1, 1}, {0, 0}}

	assert.Equal(t, []string{"nordic"}, listPisteTypes(Tags{"piste:type": "downhill;nordic"}, ring))
}
