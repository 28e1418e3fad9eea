//go:build reference

package prominence_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/objectstore/objectstoretest"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/redisdb/redistest"
	"toposcope/server/internal/referencetest"
	"toposcope/server/internal/terrain"
	"toposcope/server/internal/terrain/demfile"
)

const summarySQL = `
	SELECT count(computed_prominence_m)::float / count(*) AS computed_share,
		count(prominence_m) AS published_count, count(error_m) AS compared_count,
		percentile_cont(0.5) WITHIN GROUP (ORDER BY error_m) AS median_error_m,
		avg(error_m) AS mean_error_m, max(error_m) AS max_error_m
	FROM peaks, abs(computed_prominence_m - prominence_m) AS error_m`

// The terrain is imported last, so this also shows that its import updates existing peaks.
func TestReferenceProminenceMatchesThePublishedValuesOfTyrol(t *testing.T) {
	db, objects := databasetest.Open(t), objectstoretest.Open(t)
	importer := osm.Importer{DB: db, Terrain: terrain.NewSampler(db, objects), Output: io.Discard}
	require.NoError(t, importer.ImportFiles(t.Context(), referencetest.FindFiles(t, "regions/tyrol/peaks-*.osm.pbf")))

	terrainImporter := demfile.Importer{DB: db, Objects: objects, Queue: jobs.NewQueue(redistest.Open(t)), Output: io.Discard}
	require.NoError(t, terrainImporter.ImportFiles(t.Context(), referencetest.FindFiles(t, "regions/tyrol/*.tif"), ""))

	var summary struct {
		PublishedCount, ComparedCount                      int
		ComputedShare, MedianErrorM, MeanErrorM, MaxErrorM float64
	}
	require.NoError(t, db.Raw(summarySQL).Scan(&summary).Error)
	t.Logf("%+v", summary)
	assert.GreaterOrEqual(t, summary.ComputedShare, 0.95)
	assert.GreaterOrEqual(t, summary.ComparedCount, 15)
	assert.LessOrEqual(t, summary.MedianErrorM, 10.0)
	assert.LessOrEqual(t, summary.MaxErrorM, 75.0)
}
