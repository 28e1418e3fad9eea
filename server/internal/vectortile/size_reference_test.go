//go:build reference

package vectortile_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/maptile/tilecover"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/referencetest"
)

func TestReferenceNoLiechtensteinTileExceeds150Kilobytes(t *testing.T) {
	server := apptest.NewServer(t)
	paths := referencetest.FindFiles(t, "regions/liechtenstein/*.osm.pbf")
	require.NoError(t, osmtest.NewImporter(server.DB).ImportFiles(t.Context(), paths))
	liechtenstein := orb.Bound{Min: orb.Point{9.47, 47.04}, Max: orb.Point{9.64, 47.28}}

	for zoom := range maptile.Zoom(15) {
		maxUncompressedBytes := 0
		for tile := range tilecover.Bound(liechtenstein, zoom) {
			response := server.Get(fmt.Sprintf("/tiles/map/%d/%d/%d", tile.Z, tile.X, tile.Y))
			require.Contains(t, []int{http.StatusOK, http.StatusNoContent}, response.Code, "tile %v", tile)
			maxUncompressedBytes = max(maxUncompressedBytes, response.Body.Len())
		}
		t.Logf("zoom %d: largest tile %d bytes", zoom, maxUncompressedBytes)
		assert.LessOrEqual(t, maxUncompressedBytes, 150_000, "zoom %d", zoom)
	}
}
