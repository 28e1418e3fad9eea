package geonames_test

import (
	"fmt"
	"io"
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/geonames"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/search"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

var missingTerrain = osmtest.NewFlatTerrain(math.NaN())

// buildRecord returns a record at 11° E without a surveyed elevation, whose terrain is at 3,211 m.
func buildRecord(id int, name, alternateNames, featureCode string, lat float64) string {
	return fmt.Sprintf("%d\t%s\t\t%s\t%g\t11\tT\t%s\tAT\t\t07\t\t\t\t0\t\t3211\tEurope/Vienna\t2014-05-03",
		id, name, alternateNames, lat, featureCode)
}

func importRecords(t *testing.T, db *gorm.DB, records ...string) error {
	t.Helper()
	_, err := geonames.ImportFiles(t.Context(), db, missingTerrain, []string{sourcefiletest.WriteFile(t, "AT.txt", records...)}, io.Discard)
	return err
}

func listPeakIDs(t *testing.T, db *gorm.DB) (peakIDs []string) {
	t.Helper()
	require.NoError(t, db.Table("peaks").Order("id").Pluck("id", &peakIDs).Error)
	return peakIDs
}

func TestImportStoresOnlySummits(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	require.NoError(t, importRecords(t, db, buildRecord(1, "Habicht", "", "MT", 47), buildRecord(2, "Brenner", "", "PASS", 47.1)))

	assert.Equal(t, []string{"geonames-1"}, listPeakIDs(t, db))
	peak, err := peaks.NewStore(db).GetPeak(t.Context(), "geonames-1")
	require.NoError(t, err)
	assert.Equal(t, new(3211.0), peak.ElevationM)
}

func TestImportUpdatesAStoredSummit(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	require.NoError(t, importRecords(t, db, buildRecord(1, "Hager", "", "MT", 47)))

	require.NoError(t, importRecords(t, db, buildRecord(1, "Habicht", "", "MT", 47)))

	peak, err := peaks.NewStore(db).GetPeak(t.Context(), "geonames-1")
	require.NoError(t, err)
	assert.Equal(t, "Habicht", peak.Name)
}

func TestImportMergesWithOSMInEitherOrder(t *testing.T) {
	t.Parallel()
	importOSM := func(t *testing.T, db *gorm.DB) {
		osmtest.Import(t, db,
			osmtest.NewPeak(1, "Zuckerhütl", 47, 11, 3507),
			osmtest.NewPeak(2, "Serles", 47.2, 11, 2717),
			osmtest.NewPeak(3, "Habicht", 47.4, 11, 3277),
			osmtest.NewPeak(4, "Olperer", 47.6, 11, 3476),
		)
	}
	importGeoNames := func(t *testing.T, db *gorm.DB) {
		require.NoError(t, importRecords(t, db,
			buildRecord(1, "Zuckerhuetl", "Pan di Zucchero", "MT", 46.99), // Equal name at 1.1 km.
			buildRecord(2, "Serles Spitze", "", "PK", 47.202),             // Partial name at 220 m.
			buildRecord(3, "Hoger", "", "PK", 47.4005),                    // Other name at 55 m.
			buildRecord(4, "Glättespitze", "", "PK", 47.402),              // Other name at 220 m.
			buildRecord(5, "Habicht", "", "PK", 47.42),                    // Equal name at 2.2 km.
			buildRecord(6, "Olperer", "", "MT", 47.6),                     // Equal name and position.
		))
	}
	for title, steps := range map[string][]func(*testing.T, *gorm.DB){
		"OSM first":      {importOSM, importGeoNames, importGeoNames},
		"GeoNames first": {importGeoNames, importOSM, importOSM},
	} {
		t.Run(title, func(t *testing.T) {
			t.Parallel()
			db := databasetest.Open(t)

			for _, runStep := range steps {
				runStep(t, db)
			}

			t.Run("leaves no duplicate", func(t *testing.T) {
				assert.Equal(t, []string{"geonames-4", "geonames-5", "osm-node-1", "osm-node-2", "osm-node-3", "osm-node-4"}, listPeakIDs(t, db))
			})
			t.Run("resolves the merged ID to the OSM summit with the GeoNames country", func(t *testing.T) {
				peak, err := peaks.NewStore(db).GetPeak(t.Context(), "geonames-1")
				require.NoError(t, err)
				assert.Equal(t, "osm-node-1", peak.ID)
				assert.Equal(t, new("AT"), peak.CountryCode)
			})
			t.Run("finds the OSM summit by a GeoNames name", func(t *testing.T) {
				entryIDs, err := search.FindEntryIDs(t.Context(), db, search.Query{Text: "pan di", Limit: 5})
				require.NoError(t, err)
				assert.Equal(t, []string{"osm-node-1"}, entryIDs)
			})
		})
	}
}

func TestImportOfAnInvalidRecordNamesItsLineAndStoresNothing(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)

	for record, expectedError := range map[string]string{
		buildRecord(2, "Serles", "", "PK", 91): `AT.txt: line 2: latitude "91" is not a number within ±90`,
		"2\tSerles":                            "AT.txt: line 2: expected 19 tab-separated columns, found 2",
	} {
		assert.ErrorContains(t, importRecords(t, db, buildRecord(1, "Habicht", "", "MT", 47), record), expectedError)
		assert.Empty(t, listPeakIDs(t, db))
	}
}

func TestImportAcceptsSummitsAtThePoleAndTheAntimeridian(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	atAntimeridian := strings.Replace(buildRecord(2, "Uluigalau", "", "MT", -16.8), "\t11\t", "\t180\t", 1)

	require.NoError(t, importRecords(t, db, buildRecord(1, "Polar Dome", "", "MT", -90), atAntimeridian))

	assert.Equal(t, []string{"geonames-1", "geonames-2"}, listPeakIDs(t, db))
}
