package areas_test

import (
	"io"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/areas"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

func TestImportOceans(t *testing.T) {
	db := databasetest.Open(t)
	importFile := func(features ...string) error {
		path := sourcefiletest.WriteFile(t, "sea.geojson", buildCollection(features...))
		_, err := areas.ImportOceans(t.Context(), db, []string{path}, "", io.Discard)
		return err
	}
	renderTile := func(t *testing.T, point orb.Point, zoom maptile.Zoom) (encoded string) {
		tile := maptile.At(point, zoom)
		require.NoError(t, db.Raw("SELECT render_map_tile(?, ?, ?)", tile.Z, tile.X, tile.Y).Scan(&encoded).Error)
		return encoded
	}

	t.Run("draws a polygon without properties as ocean", func(t *testing.T) {
		require.NoError(t, importFile(buildSquare("", 9, 11)))

		assert.Contains(t, renderTile(t, orb.Point{10, 10}, 12), "ocean")
	})
	t.Run("draws a polygon that reaches the pole", func(t *testing.T) {
		require.NoError(t, importFile(buildSquare("", 60, 90)))

		assert.Contains(t, renderTile(t, orb.Point{}, 0), "ocean")
	})
	t.Run("removes a polygon that the new version of a file lacks", func(t *testing.T) {
		require.NoError(t, importFile(buildSquare("", 9, 11)))

		require.NoError(t, importFile(buildSquare("", 35, 38)))

		assert.Empty(t, renderTile(t, orb.Point{10, 10}, 12))
	})
	t.Run("refuses a file without polygons", func(t *testing.T) {
		assert.ErrorContains(t, importFile(), "sea.geojson: no GeoJSON polygon found")
	})
}
