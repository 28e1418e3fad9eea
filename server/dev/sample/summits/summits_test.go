package summits

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/raster"
)

// buildRidge returns an island of one row of five cells, from x = -200 m to 200 m.
func buildRidge(elevationsM ...float32) *landscape.Landscape {
	ground := raster.NewGrid(9, 900)
	copy(ground.Values[ground.ToCell(orb.Point{-200, 0}):], elevationsM)
	return landscape.New(ground)
}

func TestFindMeasuresProminenceFromKeyCol(t *testing.T) {
	summits := Find(buildRidge(500, 800, 650, 1_000, 400), 100)

	assert.Equal(t, []Summit{
		{Point: orb.Point{100, 0}, ElevationM: 1_000, ProminenceM: 1_000},
		{Point: orb.Point{-100, 0}, ElevationM: 800, ProminenceM: 150},
	}, summits)
}

func TestFindOmitsSummitBelowMinProminence(t *testing.T) {
	assert.Len(t, Find(buildRidge(500, 800, 750, 1_000, 400), 100), 1)
}
