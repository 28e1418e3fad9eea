package terrain_test

import (
	"context"
	"io"
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/terraintest"
)

func TestImportStoresElevationsAtTheirPositions(t *testing.T) {
	f := newFixture(t)

	f.importSources(terraintest.NewGrid(westBounds, fineSize, func(point orb.Point) float64 {
		return 100*point.Lon() + 200*point.Lat()
	}))

	assert.InDeltaSlice(t, []float64{3500, 5550}, f.sampleElevations(orb.Point{11, 12}, orb.Point{17.5, 19}), 0.6)
}

func TestImportLeavesTheOutsideOfTheFootprintMissing(t *testing.T) {
	f := newFixture(t)

	f.importSources(terraintest.NewFlatGrid(westBounds, fineSize, 500))

	assert.True(t, math.IsNaN(f.sampleElevation(orb.Point{20.2, 15})))
}

func TestImportJoinsAnAdjacentEarlierImportWithoutAStep(t *testing.T) {
	f := newFixture(t)
	f.importSources(terraintest.NewGrid(westBounds, fineSize, getPlaneElevationM))

	f.importSources(terraintest.NewGrid(eastBounds, fineSize, getPlaneElevationM))

	elevationsM := f.sampleElevations(orb.Point{19.9, 15}, orb.Point{19.98, 15}, orb.Point{20.02, 15}, orb.Point{20.1, 15})
	assert.InDeltaSlice(t, []float64{1990, 1998, 2002, 2010}, elevationsM, 0.6)
}

func TestImportReplacesDataOfTheSameResolution(t *testing.T) {
	f := newFixture(t)
	f.importSources(terraintest.NewFlatGrid(outerBounds, coarseSize, 500))

	f.importSources(terraintest.NewFlatGrid(outerBounds, coarseSize, 600))

	assert.InDelta(t, 600, f.sampleElevation(westCentre), 0.01)
}

func TestImportOfCoarserDataAroundFinerData(t *testing.T) {
	f := newFixture(t)
	f.importSources(terraintest.NewFlatGrid(westBounds, fineSize, 620))

	f.importSources(terraintest.NewFlatGrid(outerBounds, coarseSize, 500))

	t.Run("keeps the finer data", func(t *testing.T) {
		assert.InDelta(t, 620, f.sampleElevation(westCentre), 0.01)
	})
	t.Run("completes the deep tiles at its edge", func(t *testing.T) {
		assert.InDelta(t, 500, f.sampleElevation(orb.Point{25, 15}), 0.01)
	})
	t.Run("spreads the difference over 12 pixels", func(t *testing.T) {
		elevationsM := f.sampleElevations(orb.Point{18.9, 15}, orb.Point{19.556, 15}, orb.Point{20.1, 15})
		assert.InDeltaSlice(t, []float64{620, 560, 500}, elevationsM, 1)
	})
}

func TestImportSpreadsTheStepToCoarserDataThatOnlyAdjoins(t *testing.T) {
	f := newFixture(t)
	fineBounds := orb.Bound{Min: orb.Point{35, 10}, Max: orb.Point{45, 20}}
	coarseBounds := orb.Bound{Min: orb.Point{45, 10}, Max: orb.Point{55, 20}}

	f.importSources(terraintest.NewFlatGrid(fineBounds, fineSize, 620), terraintest.NewFlatGrid(coarseBounds, 10, 500))

	elevationsM := f.sampleElevations(orb.Point{43.8, 15}, orb.Point{44.517, 15}, orb.Point{45.2, 15})
	assert.InDeltaSlice(t, []float64{620, 560, 500}, elevationsM, 1)
}

func TestImportGivesTheSameTilesInEitherOrderOfResolutions(t *testing.T) {
	fine := terraintest.NewFlatGrid(westBounds, fineSize, 620)
	coarse := terraintest.NewFlatGrid(outerBounds, coarseSize, 500)
	f := newFixture(t)
	f.importSources(fine)
	f.importSources(coarse)
	expectedHashes := f.listServedHashes()
	require.NoError(t, f.DB.Exec("DELETE FROM terrain_tiles").Error)

	f.importSources(coarse)
	f.importSources(fine)

	assert.Equal(t, expectedHashes, f.listServedHashes())
}

func TestImportChangesNoTileWhenRepeated(t *testing.T) {
	fine := terraintest.NewFlatGrid(westBounds, fineSize, 620)
	f := newFixture(t)
	f.importSources(fine, terraintest.NewFlatGrid(outerBounds, coarseSize, 500))
	expectedHashes := f.listServedHashes()

	f.importSources(fine)

	assert.Equal(t, expectedHashes, f.listServedHashes())
}

type unreadableSource struct {
	terrain.Grid
}

func (unreadableSource) ReadTile(context.Context, maptile.Tile) (*terrain.Raster, error) {
	return nil, assert.AnError
}

func TestImportKeepsThePreviousTilesWhenASourceFails(t *testing.T) {
	f := newFixture(t)
	f.importSources(terraintest.NewFlatGrid(outerBounds, coarseSize, 500))
	sources := []terrain.Source{
		terraintest.NewFlatGrid(outerBounds, coarseSize, 600),
		unreadableSource{terraintest.NewFlatGrid(outerBounds, 2, 0)},
	}

	err := dataset.RunImport(t.Context(), f.DB, func(tx *database.Tx) error {
		_, err := terrain.Import(t.Context(), tx, f.Objects, sources, "", io.Discard)
		return err
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.InDelta(t, 500, f.sampleElevation(westCentre), 0.01)
}
