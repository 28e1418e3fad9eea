package sample

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
)

func TestEverySummitIsInARange(t *testing.T) {
	var polygons orb.MultiPolygon
	for _, area := range getIsland().GenerateRanges() {
		polygons = append(polygons, area.Geometry...)
	}

	for _, summit := range findFeatures("natural", "peak") {
		assert.True(t, planar.MultiPolygonContains(polygons, summit.Geometry.(orb.Point)), summit.Tags["name"])
	}
}
