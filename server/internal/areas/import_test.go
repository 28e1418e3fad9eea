package areas_test

import (
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/areas"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

// buildSquare returns a feature that spans minDeg to maxDeg on both axes.
func buildSquare(properties string, minDeg, maxDeg int) string {
	ring := fmt.Sprintf("[[%[1]d,%[1]d],[%[2]d,%[1]d],[%[2]d,%[2]d],[%[1]d,%[2]d],[%[1]d,%[1]d]]", minDeg, maxDeg)
	return `{"type":"Feature","properties":{` + properties + `},"geometry":{"type":"Polygon","coordinates":[` + ring + `]}}`
}

func buildCollection(features ...string) string {
	return `{"type":"FeatureCollection","crs":{"type":"name"},"features":[` + strings.Join(features, ",") + "]}"
}

func TestImportFiles(t *testing.T) {
	db := databasetest.Open(t)
	osmtest.Import(t, db, osmtest.NewPeak(1, "Summit", 10, 10, 3000))
	importFile := func(kind areas.Kind, content string) error {
		_, err := kind.ImportFiles(t.Context(), db, []string{sourcefiletest.WriteFile(t, "areas.geojson", content)}, "", io.Discard)
		return err
	}
	getPeak := func(t *testing.T) peaks.Peak {
		peak, err := peaks.NewStore(db).GetPeak(t.Context(), "osm-node-1")
		require.NoError(t, err)
		return peak
	}
	alps := buildSquare(`"MapName":"Alps"`, 5, 15)

	t.Run("assigns the smallest enclosing range", func(t *testing.T) {
		require.NoError(t, importFile(areas.Range, buildCollection(alps, buildSquare(`"name":"Karwendel"`, 9, 11))))

		assert.Equal(t, new("Karwendel"), getPeak(t).RangeName)
	})
	t.Run("skips Natural Earth's other landforms", func(t *testing.T) {
		require.NoError(t, importFile(areas.Range, buildCollection(alps, buildSquare(`"NAME":"Sahara","FEATURECLA":"Desert"`, 9, 11))))

		assert.Equal(t, new("Alps"), getPeak(t).RangeName)
	})
	t.Run("removes a range that the new version of a file lacks", func(t *testing.T) {
		require.NoError(t, importFile(areas.Range, buildCollection(alps)))

		require.NoError(t, importFile(areas.Range, buildCollection(buildSquare(`"name":"Taurus"`, 35, 38))))

		assert.Nil(t, getPeak(t).RangeName)
	})
	t.Run("reads a country whose ISO_A2 is -99", func(t *testing.T) {
		france := buildSquare(`"featurecla":"Admin-0 country","NAME":"France","ISO_A2":"-99","ISO_A2_EH":"FR"`, 5, 15)

		require.NoError(t, importFile(areas.Country, buildCollection(france)))

		assert.Equal(t, new("FR"), getPeak(t).CountryCode)
	})
	t.Run("names the cause of an invalid file and keeps the earlier areas", func(t *testing.T) {
		require.NoError(t, importFile(areas.Range, buildCollection(alps)))
		karwendel := buildSquare(`"name":"Karwendel"`, 9, 11)

		for _, testCase := range []struct{ content, expectedError string }{
			{"", "areas.geojson: not a GeoJSON FeatureCollection"},
			{buildCollection(), "areas.geojson: no GeoJSON polygon"},
			{strings.TrimSuffix(buildCollection(karwendel), "]}"), `areas.geojson: expected "]"`},
			{buildCollection(karwendel, buildSquare(`"name":"UTM"`, 5000, 6000)), "feature 2: UTM: coordinates are not WGS 84"},
		} {
			require.ErrorContains(t, importFile(areas.Range, testCase.content), testCase.expectedError)
			assert.Equal(t, new("Alps"), getPeak(t).RangeName)
		}
	})
}
