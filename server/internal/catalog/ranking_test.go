package catalog

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestComputeIsolationsSelectsNearestInMetresNotDegrees(t *testing.T) {
	north, east, summit := orb.Point{20, 70.02}, orb.Point{20.03, 70}, orb.Point{20, 70}

	isolationsM, err := computeIsolations(orb.MultiPoint{north, east, summit})

	require.NoError(t, err)
	assert.InDelta(t, 1142, isolationsM[2], 1)
}

func TestComputeIsolationsIsCappedAt50Kilometres(t *testing.T) {
	isolationsM, err := computeIsolations(orb.MultiPoint{{11, 47}, {11, 48}})

	require.NoError(t, err)
	assert.Equal(t, []float64{50_000, 50_000}, isolationsM)
}
