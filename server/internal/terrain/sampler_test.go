package terrain_test

import (
	"image"
	"io"
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/terraintest"
)

func TestSampleElevationsReturnsNaNWithoutTerrain(t *testing.T) {
	assert.True(t, math.IsNaN(newFixture(t).sampleElevation(westCentre)))
}

func TestSampleElevationsSeesTheTilesOfItsTransaction(t *testing.T) {
	f := newFixture(t)
	sources := []terrain.Source{terraintest.NewFlatGrid(outerBounds, 10, 500)}
	var elevationsM []float64

	err := dataset.RunImport(t.Context(), f.DB, func(tx *database.Tx) error {
		_, err := terrain.Import(t.Context(), tx, f.Objects, sources, "", io.Discard)
		require.NoError(t, err)
		elevationsM, err = terrain.NewSampler(tx.DB, f.Objects).SampleElevations(t.Context(), []orb.Point{westCentre})
		return err
	})

	require.NoError(t, err)
	assert.Equal(t, []float64{500}, elevationsM)
}

func TestReadWindowInterpolatesBelowTheDeepestZoom(t *testing.T) {
	f := newFixture(t)
	f.importSources(terraintest.NewGrid(outerBounds, coarseSize, getPlaneElevationM))

	window, err := terrain.NewSampler(f.DB, f.Objects).ReadWindow(t.Context(), 3, terrain.GetPixelRect(westCentre.Bound(), 3))

	require.NoError(t, err)
	// The centre of the pixel lies at 14.985° E.
	assert.InDeltaSlice(t, []float32{1498.5}, window.ElevationsM, 0.6)
}

func TestReadWindowCrossesTheAntimeridian(t *testing.T) {
	f := newFixture(t)
	f.importSources(
		terraintest.NewFlatGrid(orb.Bound{Min: orb.Point{170, 0}, Max: orb.Point{180, 10}}, 10, 500),
		terraintest.NewFlatGrid(orb.Bound{Min: orb.Point{-180, 0}, Max: orb.Point{-170, 10}}, 10, 600),
	)

	window, err := terrain.NewSampler(f.DB, f.Objects).ReadWindow(t.Context(), 0, image.Rect(511, 250, 513, 251))

	require.NoError(t, err)
	assert.Equal(t, []float32{500, 600}, window.ElevationsM)
}
