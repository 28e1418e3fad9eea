package prominence

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/terrain"
)

const cellSizeM = 500

// buildRidge returns a raster with profileM in its middle row, between two rows of surroundingM.
func buildRidge(surroundingM float32, profileM ...float32) *terrain.Raster {
	return terrain.ComputeRaster(image.Rect(0, 0, len(profileM), 3), func(x, y int) float32 {
		if y == 1 {
			return profileM[x]
		}
		return surroundingM
	})
}

func buildSummit(ridge *terrain.Raster, column int, elevationM float64) summit {
	return summit{cell: image.Pt(column, 1), elevationM: elevationM, terrainM: float64(ridge.GetElevation(column, 1))}
}

func TestFindKeyColsReturnsTheHighestColToHigherGround(t *testing.T) {
	ridge := buildRidge(10, 10, 900, 300, 700, 400, 800, 10)

	assert.Equal(t, []keyCol{{elevationM: 400}}, findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 3, 700)}))
}

func TestFindKeyColsPassesOverLowerSummits(t *testing.T) {
	ridge := buildRidge(10, 10, 700, 500, 600, 200, 900, 10)

	keyCols := findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 1, 700), buildSummit(ridge, 3, 600)})

	assert.Equal(t, []keyCol{{elevationM: 200}, {elevationM: 500}}, keyCols)
}

func TestFindKeyColsRanksSummitsByCatalogueElevation(t *testing.T) {
	ridge := buildRidge(10, 10, 690, 500, 700, 200, 900, 10)

	keyCols := findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 1, 720), buildSummit(ridge, 3, 705)})

	assert.Equal(t, []keyCol{{elevationM: 200}, {elevationM: 500}}, keyCols)
}

func TestFindKeyColsGivesTheFullDropToOneOfTwoEqualSummits(t *testing.T) {
	ridge := buildRidge(10, 10, 700, 500, 700, 200, 900, 10)

	keyCols := findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 1, 700), buildSummit(ridge, 3, 700)})

	assert.Equal(t, []keyCol{{elevationM: 200}, {elevationM: 500}}, keyCols)
}

func TestFindKeyColsIgnoresTerrainWithinTheModelTolerance(t *testing.T) {
	ridge := buildRidge(10, 10, 700, 720, 200, 900, 10)

	assert.Equal(t, []keyCol{{elevationM: 200}}, findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 1, 700)}))
}

func TestFindKeyColsIgnoresANarrowSpikeWithoutASummit(t *testing.T) {
	ridge := buildRidge(10, 10, 700, 500, 950, 200, 900, 900, 10)

	assert.Equal(t, []keyCol{{elevationM: 200}}, findKeyCols(ridge, 300, []summit{buildSummit(ridge, 1, 700)}))
}

func TestFindKeyColsReturnsSeaLevelForTheHighestSummitOfAnIsland(t *testing.T) {
	island := buildRidge(0, 0, 300, 700, 0)

	assert.Equal(t, []keyCol{{elevationM: 0}}, findKeyCols(island, cellSizeM, []summit{buildSummit(island, 2, 700)}))
}

func TestFindKeyColsReportsARidgeThatLeavesTheWindowAboveTheCol(t *testing.T) {
	ridge := buildRidge(10, 600, 700, 200, 900, 10)

	assert.Equal(t, []keyCol{{unknownAt: windowEdge}}, findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 1, 700)}))
}

func TestFindKeyColsReportsARidgeThatReachesMissingTerrainAboveTheCol(t *testing.T) {
	ridge := buildRidge(10, terrain.Missing, 650, 600, 700, 200, 900, 10)

	assert.Equal(t, []keyCol{{unknownAt: missingTerrain}}, findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 3, 700)}))
}

func TestFindKeyColsDoesNotTakeASummitsOwnTopForHigherGround(t *testing.T) {
	ridge := buildRidge(10, 10, 740, 200, 900, 10)

	assert.Equal(t, []keyCol{{elevationM: 200}}, findKeyCols(ridge, cellSizeM, []summit{buildSummit(ridge, 1, 700)}))
}

func TestGetProminenceReturnsNilForASummitFarAboveAFlank(t *testing.T) {
	assert.Nil(t, summit{elevationM: 2400, terrainM: 2000}.getProminenceM(keyCol{elevationM: 2000}))
}

func TestGetProminenceKeepsTheCatalogueElevationOfASpire(t *testing.T) {
	assert.Equal(t, new(450.0), summit{elevationM: 2400, terrainM: 2000}.getProminenceM(keyCol{elevationM: 1950}))
}

func TestGetProminenceReturnsNilBelowSeaLevel(t *testing.T) {
	assert.Nil(t, summit{elevationM: -170, terrainM: -175}.getProminenceM(keyCol{}))
}
