package dataset_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
)

func importSource(t *testing.T, db *gorm.DB, source dataset.Source) {
	require.NoError(t, dataset.RunImport(t.Context(), db, func(tx *database.Tx) error {
		return dataset.RecordSource(t.Context(), tx, source)
	}))
}

// getBody reads one key of cache, with a loader that returns loadedBody.
func getBody(t *testing.T, cache *dataset.Cache, loadedBody string) string {
	body, err := cache.GetBody(t.Context(), "key", func(context.Context) ([]byte, error) { return []byte(loadedBody), nil })
	require.NoError(t, err)
	return string(body)
}

func TestGetBodyLoadsOncePerDataVersion(t *testing.T) {
	cache := dataset.NewCache(databasetest.Open(t), 0)
	getBody(t, cache, "first")

	assert.Equal(t, "first", getBody(t, cache, "second"))
}

func TestGetBodyLoadsAgainAfterAnImport(t *testing.T) {
	db := databasetest.Open(t)
	cache := dataset.NewCache(db, 0)
	getBody(t, cache, "first")

	importSource(t, db, dataset.Source{Kind: "osm", Name: "a.pbf"})

	assert.Equal(t, "second", getBody(t, cache, "second"))
}

func TestRunImportKeepsTheVersionWhenItFails(t *testing.T) {
	db := databasetest.Open(t)
	require.Error(t, dataset.RunImport(t.Context(), db, func(*database.Tx) error { return assert.AnError }))

	version, err := dataset.GetVersion(t.Context(), db)

	require.NoError(t, err)
	assert.Zero(t, version)
}

func TestRunConditionsImportIncrementsTheVersionOnlyForANewAttribution(t *testing.T) {
	db := databasetest.Open(t)
	for _, name := range []string{"monday.tif", "tuesday.tif"} {
		require.NoError(t, dataset.RunConditionsImport(t.Context(), db, func(tx *database.Tx) error {
			return dataset.RecordSource(t.Context(), tx, dataset.Source{Kind: "snow", Name: name, Attribution: "Snow service"})
		}))
	}

	version, err := dataset.GetVersion(t.Context(), db)

	require.NoError(t, err)
	assert.EqualValues(t, 1, version)
}

func TestRecordSourceReplacesASourceOfTheSameName(t *testing.T) {
	db := databasetest.Open(t)
	importSource(t, db, dataset.Source{Kind: "osm", Name: "a.pbf"})
	importSource(t, db, dataset.Source{Kind: "osm", Name: "a.pbf", Bounds: &geo.BBox{West: 11, South: 47, East: 12, North: 48}})

	sources, err := dataset.ListSources(t.Context(), db)

	require.NoError(t, err)
	require.Len(t, sources, 1)
	assert.Equal(t, &geo.BBox{West: 11, South: 47, East: 12, North: 48}, sources[0].Bounds)
}

func TestListAttributionsOmitsRepeatedAndEmptyCredits(t *testing.T) {
	db := databasetest.Open(t)
	for name, attribution := range map[string]string{"a": "NASA", "b": "JAXA", "c": "NASA", "d": ""} {
		importSource(t, db, dataset.Source{Kind: "terrain", Name: name, Attribution: attribution})
	}

	attributions, err := dataset.ListAttributions(t.Context(), db)

	require.NoError(t, err)
	assert.Equal(t, []string{"JAXA", "NASA"}, attributions)
}
