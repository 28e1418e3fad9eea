package wikidata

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
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
	"toposcope/server/internal/peaks"
	"toposcope/server/internal/search"
	"toposcope/server/internal/sourcefile/sourcefiletest"
)

const (
	metre = "Q11573"
	foot  = "Q3710"
)

func buildStatement(rank, value string) string {
	return fmt.Sprintf(`{"rank":%q,"mainsnak":{"datavalue":{"value":%s}}}`, rank, value)
}

func buildProminence(rank, amount, unit string) string {
	return buildStatement(rank, fmt.Sprintf(`{"amount":%q,"unit":"http://www.wikidata.org/entity/%s"}`, amount, unit))
}

func importDenali(t *testing.T, db *gorm.DB) {
	t.Helper()
	path := sourcefiletest.WriteFile(t, "dump.json", "[",
		fmt.Sprintf(`{"id":"Q1","aliases":{"en":[{"value":"Mount McKinley"}]},"claims":{"P2660":[%s],"P4552":[%s],"P1566":[%s]}},`,
			buildProminence("normal", "+6144", metre), buildStatement("normal", `{"id":"Q2"}`), buildStatement("normal", `"7"`)),
		fmt.Sprintf(`{"id":"Q2","labels":{"de":{"value":"Alaskakette"},"en":{"value":"Alaska Range"}},"claims":{"P31":[%s]}}`,
			buildStatement("normal", `{"id":"Q46831"}`)),
		"]")
	_, err := ImportFiles(t.Context(), db, []string{path}, io.Discard)
	require.NoError(t, err)
}

func importTaggedPeak(t *testing.T, db *gorm.DB) {
	t.Helper()
	osmtest.Import(t, db, osmtest.NewNode(1, 63.07, -151, osm.Tags{"natural": "peak", "name": "Denali", "wikidata": "Q1"}))
}

func importGeoNamesPeak(t *testing.T, db *gorm.DB) {
	t.Helper()
	path := sourcefiletest.WriteFile(t, "US.txt", "7\tDenali\t\t\t63.07\t-151\tT\tMT"+strings.Repeat("\t", 11))
	_, err := geonames.ImportFiles(t.Context(), db, osmtest.NewFlatTerrain(math.NaN()), []string{path}, io.Discard)
	require.NoError(t, err)
}

func findPeak(t *testing.T, db *gorm.DB, name string) peaks.Peak {
	t.Helper()
	entryIDs, err := search.FindEntryIDs(t.Context(), db, search.Query{Text: name, Limit: 1})
	require.NoError(t, err)
	require.Len(t, entryIDs, 1)
	peak, err := peaks.NewStore(db).GetPeak(t.Context(), entryIDs[0])
	require.NoError(t, err)
	return peak
}

func TestImportGivesASummitItsNamesProminenceAndRange(t *testing.T) {
	for title, steps := range map[string][]func(*testing.T, *gorm.DB){
		"after the summit":      {importTaggedPeak, importDenali, importDenali},
		"before the summit":     {importDenali, importTaggedPeak},
		"through a GeoNames ID": {importGeoNamesPeak, importDenali},
	} {
		t.Run(title, func(t *testing.T) {
			t.Parallel()
			db := databasetest.Open(t)

			for _, runStep := range steps {
				runStep(t, db)
			}

			peak := findPeak(t, db, "mckinley")
			assert.Equal(t, new(6144.0), peak.ProminenceM)
			assert.Equal(t, new("Alaska Range"), peak.RangeName)
		})
	}
}

func TestGetProminenceM(t *testing.T) {
	for title, testCase := range map[string]struct {
		statements string
		expectedM  *float64
	}{
		"converts feet":               {buildProminence("normal", "+20156", foot), new(6144.0)},
		"takes the preferred value":   {buildProminence("normal", "+1", metre) + "," + buildProminence("preferred", "+2", metre), new(2.0)},
		"ignores a deprecated value":  {buildProminence("deprecated", "+100", metre), nil},
		"ignores an unknown unit":     {buildProminence("normal", "+100", "Q199"), nil},
		"ignores an impossible value": {buildProminence("normal", "+20156", metre), nil},
		"ignores an unknown value":    {`{"rank":"normal","mainsnak":{"snaktype":"somevalue"}}`, nil},
	} {
		t.Run(title, func(t *testing.T) {
			entities, err := parseEntities([]byte(`{"id":"Q1","claims":{"P2660":[` + testCase.statements + `]}}`))

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedM, entities[0].getProminenceM())
		})
	}
}

func TestParseEntitiesRefusesATruncatedLine(t *testing.T) {
	_, err := parseEntities([]byte(`{"id":"Q1","claims":{"P26`))

	assert.EqualError(t, err, "expected one complete JSON entity on each line")
}
