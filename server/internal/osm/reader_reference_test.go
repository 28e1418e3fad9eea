//go:build reference

// These tests run osmium, which is a prerequisite only for importing real files.

package osm_test

import (
	"bytes"
	"os"
	"os/exec"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/referencetest"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

func importFiles(t *testing.T, paths ...string) (db *gorm.DB, output string) {
	t.Helper()
	var buffer bytes.Buffer
	importer := osmtest.NewImporter(databasetest.Open(t))
	importer.Output = &buffer
	require.NoError(t, importer.ImportFiles(t.Context(), paths))
	return importer.DB, buffer.String()
}

func encodePBF(t *testing.T, oplLines ...string) []byte {
	t.Helper()
	command := exec.CommandContext(t.Context(), "osmium", "cat", "--input-format=opl", "--output-format=pbf")
	command.Stdin = strings.NewReader(strings.Join(oplLines, "\n"))
	content, err := command.Output()
	require.NoError(t, err)
	return content
}

func TestReferenceTyrolImport(t *testing.T) {
	t.Parallel()
	paths := referencetest.FindFiles(t, "regions/tyrol/*.osm.pbf")
	db, _ := importFiles(t, slices.Repeat(paths, 2)...)

	t.Run("has no duplicates after overlapping and repeated files", func(t *testing.T) {
		assert.Empty(t, queryValues[string](t, db, `
			SELECT name FROM catalog_entries AS a JOIN catalog_entries AS b USING (kind, name)
			WHERE a.id < b.id AND ST_DistanceSphere(a.geom, b.geom) < 30`))
	})
	t.Run("ranks Habicht and Serles in the top tenth", func(t *testing.T) {
		assert.Subset(t, queryValues[string](t, db, "SELECT name FROM peaks ORDER BY importance DESC LIMIT 134"), []string{"Habicht", "Serles"})
	})
	t.Run("reads a hut that is mapped as a building", func(t *testing.T) {
		assert.Equal(t, []string{"Kreuzeckhaus 1652 2025-01-27"}, queryValues[string](t, db, `
			SELECT concat_ws(' ', name, elevation_m, (source_edited_at AT TIME ZONE 'UTC')::date)
			FROM huts WHERE id = 'osm-way-360293635'`))
	})
	t.Run("stores ski tour members that have no piste tag", func(t *testing.T) {
		assert.Equal(t, []int{8}, queryValues[int](t, db,
			"SELECT count(*) FROM ways JOIN ski_tour_ways ON way_id = id WHERE piste_types = '{}'"))
	})
}

func TestReferenceLiechtensteinSummitTakesCountryFromBoundary(t *testing.T) {
	t.Parallel()

	db, _ := importFiles(t, referencetest.FindFiles(t, "regions/liechtenstein/*.osm.pbf")...)

	assert.Equal(t, []string{"LI"}, queryValues[string](t, db, "SELECT country_code FROM peaks WHERE name = 'Rappastein'"))
}

func TestReferenceIncompleteFeaturesAreCounted(t *testing.T) {
	t.Parallel()

	_, output := importFiles(t, sourcefiletest.WriteFile(t, "clipped.osm.pbf", string(encodePBF(t,
		"n1 Tnatural=peak,name=Peak x11 y47",
		"w1 Thighway=path Nn1,n2",
		"w2 Tnatural=wood Nn1,n2,n3,n1",
		"r1 Ttype=multipolygon,landuse=forest Mw9@outer",
	))))

	assert.Contains(t, output, "2 areas, 1 ways")
}

func TestReferenceInvalidFileIsNamedAndStoresNothing(t *testing.T) {
	t.Parallel()
	garmisch, err := os.ReadFile(referencetest.FindFiles(t, "regions/tyrol/garmisch-*.osm.pbf")[0])
	require.NoError(t, err)
	importer := osmtest.NewImporter(databasetest.Open(t))

	for name, testCase := range map[string]struct {
		content       []byte
		expectedCause string
	}{
		"truncated":  {garmisch[:len(garmisch)/2], "PBF error"},
		"wrong type": {[]byte("<html>Not Found</html>"), "PBF error"},
		"unsorted":   {encodePBF(t, "n2 Tnatural=peak,name=Peak x11 y47", "n1 x11 y47"), "out of order"},
		"irrelevant": {encodePBF(t, "n1 Tamenity=bench x11 y47"), "no summits"},
	} {
		t.Run(name, func(t *testing.T) {
			path := sourcefiletest.WriteFile(t, "region.osm.pbf", string(testCase.content))

			err := importer.ImportFiles(t.Context(), []string{path})

			assert.ErrorContains(t, err, path)
			assert.ErrorContains(t, err, testCase.expectedCause)
			assert.Empty(t, queryValues[string](t, importer.DB, "SELECT id FROM peaks"))
		})
	}
}
