package terrain_test

import (
	"image"
	"image/color"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/webp"

	"toposcope/server/internal/terrain/terraintest"
)

func TestGetTerrainTile(t *testing.T) {
	f := newFixture(t)
	f.importSources(terraintest.NewFlatGrid(outerBounds, coarseSize, 2962))

	t.Run("encodes elevations as Terrarium", func(t *testing.T) {
		assert.Equal(t, color.NRGBA{R: 139, G: 146, A: 255}, f.getTileImage("1/1/0").At(100, 400))
	})
	t.Run("encodes missing data as black", func(t *testing.T) {
		assert.Equal(t, color.NRGBA{A: 255}, f.getTileImage("1/1/0").At(400, 100))
	})
	t.Run("returns the ancestors of the deepest tiles", func(t *testing.T) {
		assert.Equal(t, color.NRGBA{R: 139, G: 146, A: 255}, f.getTileImage("0/0/0").At(306, 200))
	})
	t.Run("answers 204 outside the footprint", func(t *testing.T) {
		assert.Equal(t, http.StatusNoContent, f.Get("/tiles/terrain/1/0/0").Code)
	})
	t.Run("answers 204 below the deepest zoom", func(t *testing.T) {
		assert.Equal(t, http.StatusNoContent, f.Get("/tiles/terrain/2/2/1").Code)
	})
	t.Run("answers 400 outside the grid of the zoom", func(t *testing.T) {
		assert.Equal(t, http.StatusBadRequest, f.Get("/tiles/terrain/1/2/0").Code)
	})
}

func (f fixture) getTileImage(address string) image.Image {
	picture, err := webp.Decode(f.Get("/tiles/terrain/" + address).Body)
	require.NoError(f.t, err)
	return picture
}
