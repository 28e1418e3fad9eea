//go:build reference

package geonames_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/geonames"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/referencetest"
	"toposcope/server/internal/search"
)

func TestReferenceAustria(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, osmtest.NewImporter(db).ImportFiles(t.Context(), referencetest.FindFiles(t, "regions/tyrol/peaks-*.osm.pbf")))

	result, err := geonames.ImportFiles(t.Context(), db, missingTerrain, referencetest.FindFiles(t, "samples/geonames-AT.zip"), io.Discard)

	require.NoError(t, err)
	t.Logf("%+v", result)
	t.Run("reads every summit", func(t *testing.T) {
		assert.Equal(t, 7422, result.SummitCount)
	})
	t.Run("leaves no summit beside an OSM summit of its name", func(t *testing.T) {
		var names []string
		require.NoError(t, db.Raw(`
			SELECT name FROM peaks AS a JOIN peaks AS b USING (name)
			WHERE a.id LIKE 'geonames-%' AND b.id LIKE 'osm-%' AND ST_DistanceSphere(a.geom, b.geom) < 1000`).Scan(&names).Error)
		assert.Empty(t, names)
	})
	t.Run("ranks Großglockner first", func(t *testing.T) {
		for _, text := range []string{"grossglockner", "grosglockner", "gross", "Veliki Klek"} {
			entryIDs, err := search.FindEntryIDs(t.Context(), db, search.Query{Text: text, Limit: 1})
			require.NoError(t, err)
			assert.Equal(t, []string{"geonames-2777697"}, entryIDs, text)
		}
	})
}
