package geo_test

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/geo"
)

func FuzzParsedBBoxSplitsIntoBoundsOnEarth(f *testing.F) {
	f.Add(11.0, 47.0, 12.0, 48.0)
	f.Add(179.0, -90.0, -179.0, 90.0)
	f.Add(math.NaN(), 0.0, math.Inf(1), 0.0)
	isOrdered := func(bound orb.Bound, axis int, limit float64) bool {
		return -limit <= bound.Min[axis] && bound.Min[axis] <= bound.Max[axis] && bound.Max[axis] <= limit
	}
	f.Fuzz(func(t *testing.T, west, south, east, north float64) {
		box, err := geo.ParseBBox([]float64{west, south, east, north})
		if err != nil {
			return
		}

		for _, bound := range box.SplitAtAntimeridian() {
			require.True(t, isOrdered(bound, 0, 180) && isOrdered(bound, 1, 90), "bound is %v", bound)
		}
	})
}
