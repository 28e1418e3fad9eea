package geo_test

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/geo"
)

func buildBound(west, east float64) orb.Bound {
	return orb.Bound{Min: orb.Point{west, 10}, Max: orb.Point{east, 20}}
}

func TestParseBBoxRefusesInvalidValues(t *testing.T) {
	for expectedMessage, values := range map[string][]float64{
		"bbox has 3 values":                      {1, 2, 3},
		"west NaN and east 3 must be within":     {math.NaN(), 2, 3, 4},
		"south 2 and north 91 must be within":    {1, 2, 3, 91},
		"bbox south 48 is greater than north 47": {11, 48, 12, 47},
	} {
		_, err := geo.ParseBBox(values)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestSplitAtAntimeridianReturnsBothSidesWhenWestIsGreaterThanEast(t *testing.T) {
	box, err := geo.ParseBBox([]float64{170, 10, -170, 20})

	require.NoError(t, err)
	assert.Equal(t, []orb.Bound{buildBound(170, 180), buildBound(-180, -170)}, box.SplitAtAntimeridian())
}

func TestNewBBoxWrapsALongitudeBeyond180(t *testing.T) {
	assert.Equal(t, geo.BBox{West: 179, South: 10, East: -179, North: 20}, geo.NewBBox(buildBound(179, 181)))
}

func TestNewBBoxLimitsABoundWiderThanTheWorld(t *testing.T) {
	assert.Equal(t, geo.BBox{West: -180, South: 10, East: 180, North: 20}, geo.NewBBox(buildBound(-181, 181)))
}

func TestMergeBoundsJoinsOnlyBoundsThatTouch(t *testing.T) {
	merged := geo.MergeBounds([]orb.Bound{buildBound(1, 2), buildBound(3, 4), buildBound(8, 9), buildBound(2, 3)}, 0)

	assert.ElementsMatch(t, []orb.Bound{buildBound(1, 4), buildBound(8, 9)}, merged)
}

func TestMergeBoundsJoinsBoundsWithinMaxGap(t *testing.T) {
	merged := geo.MergeBounds([]orb.Bound{buildBound(1, 2), buildBound(3, 4), buildBound(8, 9)}, 2)

	assert.ElementsMatch(t, []orb.Bound{buildBound(1, 4), buildBound(8, 9)}, merged)
}
