package osm_test

import (
	"errors"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

func queryValues[Value any](t *testing.T, db *gorm.DB, query string) []Value {
	t.Helper()
	var values []Value
	require.NoError(t, db.Raw(query).Scan(&values).Error)
	return values
}

func buildHutTags(name string) osm.Tags {
	return osm.Tags{"tourism": "alpine_hut", "name": name}
}

func TestRepeatedImportUpdatesRow(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	osmtest.Import(t, db, osmtest.NewPeak(1, "Old name", 47, 11, 2000))
	osmtest.Import(t, db, osmtest.NewPeak(1, "New name", 47, 11, 2000))

	assert.Equal(t, []string{"New name"}, queryValues[string](t, db, "SELECT name FROM peaks"))
}

func TestRepeatedImportKeepsProminenceFromOtherSource(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	osmtest.Import(t, db, osmtest.NewPeak(1, "Serles", 47, 11, 2717))
	require.NoError(t, db.Exec("UPDATE peaks SET prominence_m = 333").Error)

	osmtest.Import(t, db, osmtest.NewPeak(1, "Serles", 47, 11, 2717))

	assert.Equal(t, []float64{333}, queryValues[float64](t, db, "SELECT prominence_m FROM peaks"))
}

func TestHutKeepsFirstIDWhenAnotherImportDescribesItDifferently(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	osmtest.Import(t, db, osmtest.NewSquare(5, 47, 11, 0.0001, buildHutTags("Meilerhütte")))
	osmtest.Import(t, db, osmtest.NewNode(1, 47.0002, 11, buildHutTags("Meilerhütte")))

	assert.Equal(t, []string{"osm-relation-5"}, queryValues[string](t, db, "SELECT id FROM huts"))
}

func TestHutMappedAsNodeAndBuildingIsStoredOnce(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	tags := buildHutTags("Meilerhütte")

	osmtest.Import(t, db, osmtest.NewNode(1, 47, 11, tags), osmtest.NewSquare(5, 47, 11, 0.0001, tags))

	assert.Equal(t, []string{"osm-node-1"}, queryValues[string](t, db, "SELECT id FROM huts"))
}

func TestDistantHutsOfOneNameAreBothStored(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	tags := buildHutTags("Jagdhütte")

	osmtest.Import(t, db, osmtest.NewNode(1, 47, 11, tags), osmtest.NewNode(2, 47, 11.01, tags))

	assert.Equal(t, []int{2}, queryValues[int](t, db, "SELECT count(*) FROM huts"))
}

func TestHutKeepsSourceEditTime(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	hut := osmtest.NewNode(1, 47, 11, buildHutTags("Knorrhütte"))
	hut.EditedAt = time.Date(2020, 8, 24, 12, 0, 0, 0, time.UTC)

	osmtest.Import(t, db, hut)

	assert.Equal(t, hut.EditedAt, queryValues[time.Time](t, db, "SELECT source_edited_at FROM huts")[0].UTC())
}

func TestWayKeepsNodeIDsAndRoutingTags(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	osmtest.Import(t, db, osmtest.NewWay(7, osm.Tags{
		"highway": "path", "sac_scale": "mountain_hiking", "bridge": "yes", "tunnel": "no", "access": "private",
		"foot": "yes", "bicycle": "dismount", "ski": "no", "oneway": "-1", "surface": "rock", "mtb:scale": "3",
	}, orb.Point{11, 47}, orb.Point{11.1, 47}))

	assert.JSONEq(t, `{
		"id": "osm-way-7", "node_ids": [7000, 7001], "highway": "path", "trail_class": "path", "sac_grade": 2,
		"is_bridge": true, "is_tunnel": false, "access": "private", "foot": "yes", "bicycle": "dismount",
		"ski": "no", "oneway": "-1", "surface": "rock", "mtb_scale": "3", "piste_types": []
	}`, queryValues[string](t, db, "SELECT jsonb_strip_nulls(to_jsonb(ways) - 'geom') FROM ways")[0])
}

func TestErrorAfterValidFeaturesKeepsPreviousData(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	osmtest.Import(t, db, osmtest.NewPeak(1, "Previous name", 47, 11, 2000))
	readError := errors.New("input is not sorted")

	err := osmtest.NewImporter(db).ImportFeatures(t.Context(), dataset.Source{}, func(yield func(osm.Feature, error) bool) {
		if yield(osmtest.NewPeak(1, "New name", 47, 11, 2000), nil) {
			yield(osm.Feature{}, readError)
		}
	})

	require.ErrorIs(t, err, readError)
	assert.Equal(t, []string{"Previous name"}, queryValues[string](t, db, "SELECT name FROM peaks"))
}

func TestImportFilesRefusesEmptyFile(t *testing.T) {
	path := sourcefiletest.WriteFile(t, "empty.osm.pbf")

	err := osm.Importer{}.ImportFiles(t.Context(), []string{path})

	assert.EqualError(t, err, "import "+path+": file is empty")
}

func TestImportFilesRefusesMissingFile(t *testing.T) {
	err := osm.Importer{}.ImportFiles(t.Context(), []string{"missing.osm.pbf"})

	assert.EqualError(t, err, "import missing.osm.pbf: no such file or directory")
}

func TestImportFilesNamesMissingOsmium(t *testing.T) {
	importer := osmtest.NewImporter(databasetest.Open(t))
	path := sourcefiletest.WriteFile(t, "region.osm.pbf", "content")
	t.Setenv("PATH", t.TempDir())

	err := importer.ImportFiles(t.Context(), []string{path})

	assert.EqualError(t, err, "import "+path+": osmium is not on PATH: install osmium-tool")
}

func TestRepeatedImportDoesNotRewriteUnchangedRow(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	osmtest.Import(t, db, buildWay(1, osm.Tags{"highway": "path"}))
	rowVersions := queryValues[string](t, db, "SELECT xmin::text FROM ways")

	osmtest.Import(t, db, buildWay(1, osm.Tags{"highway": "path"}))

	assert.Equal(t, rowVersions, queryValues[string](t, db, "SELECT xmin::text FROM ways"))
}

func TestSummitLosesProtectedAreaThatShrinks(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	tags := osm.Tags{"boundary": "national_park", "name": "Park"}
	osmtest.Import(t, db, osmtest.NewPeak(1, "Serles", 47.4, 11, 2717), osmtest.NewSquare(2, 47, 11, 0.5, tags))

	osmtest.Import(t, db, osmtest.NewSquare(2, 47, 11, 0.1, tags))

	assert.Empty(t, queryValues[string](t, db, "SELECT id FROM peaks WHERE protected_area = 'Park'"))
}

func TestImportStoresEveryBatchOfWays(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	var ways []osm.Feature
	for id := range int64(2001) {
		ways = append(ways, buildWay(id, osm.Tags{"highway": "path"}))
	}

	osmtest.Import(t, db, ways...)

	assert.Equal(t, []int{2001}, queryValues[int](t, db, "SELECT count(*) FROM ways"))
}
