package regions

import (
	"testing"

	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func newArea(t *testing.T, values ...float64) area {
	t.Helper()
	region, err := parseArea(values)
	require.NoError(t, err)
	return region
}

func TestListTilesCrossesTheAntimeridian(t *testing.T) {
	tiles := newArea(t, 179.9, -17, -179.9, -16.9).listTiles(4)

	assert.Equal(t, []maptile.Tile{{X: 15, Y: 8, Z: 4}, {X: 0, Y: 8, Z: 4}}, tiles)
}

func TestMarginCrossesTheAntimeridian(t *testing.T) {
	tiles := newArea(t, -179.9, -17, -179.8, -16.9).addMargin(100_000).listTiles(4)

	assert.Equal(t, []maptile.Tile{{X: 15, Y: 8, Z: 4}, {X: 0, Y: 8, Z: 4}}, tiles)
}

func TestTerrainEndsAtTheDeepestZoomOfTheLatitude(t *testing.T) {
	for latitudeDeg, expectedZoom := range map[float64]maptile.Zoom{0: 12, 47: 11, -47: 11, 69: 10} {
		region := newArea(t, 11, latitudeDeg, 11.1, latitudeDeg+0.1)

		assert.NotEmpty(t, listTerrainParts(region, expectedZoom), "latitude %g", latitudeDeg)
		assert.Empty(t, listTerrainParts(region, expectedZoom+1), "latitude %g", latitudeDeg)
	}
}

func TestTerrainIncludesEveryAncestor(t *testing.T) {
	region := newArea(t, 9.47, 47.04, 9.64, 47.28)

	for zoom := maptile.Zoom(1); zoom <= maxTerrainZoom; zoom++ {
		for _, part := range listTerrainParts(region, zoom) {
			assert.Contains(t, listTerrainParts(region, zoom-1), partAddress{Kind: terrainPart, Tile: part.Tile.Parent()})
		}
	}
}

func TestForecastPathsNameTheCellCentres(t *testing.T) {
	paths := listForecastPaths(maptile.New(511, 512, conditionsZoom))

	assert.Len(t, paths, 16)
	assert.Equal(t, "/forecast?lat=-0.35&lon=-0.35", paths[0])
	assert.Equal(t, "/forecast?lat=-0.05&lon=-0.05", paths[15])
}
