package catalog_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/osm"
	"toposcope/server/internal/osm/osmtest"
)

type peakRow struct {
	ElevationM, IsolationM, Importance    float64
	IsElevationFromTerrain                bool
	CountryCode, RangeName, ProtectedArea string
}

func importFeatures(t *testing.T, features ...osm.Feature) *gorm.DB {
	t.Helper()
	db := databasetest.Open(t)
	osmtest.Import(t, db, features...)
	return db
}

func refreshWorld(t *testing.T, db *gorm.DB, terrain osmtest.Terrain) {
	t.Helper()
	world := orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}
	require.NoError(t, dataset.RunImport(t.Context(), db, func(tx *database.Tx) error {
		return catalog.Refresh(t.Context(), tx, terrain, world)
	}))
}

func getPeak(t *testing.T, db *gorm.DB, name string) peakRow {
	t.Helper()
	var peak peakRow
	require.NoError(t, db.Table("peaks").Where("name = ?", name).Take(&peak).Error)
	return peak
}

func TestPeakWithoutElevationTakesTerrainImportedLater(t *testing.T) {
	t.Parallel()
	db := importFeatures(t, osmtest.NewNode(1, 47, 11, osm.Tags{"natural": "hill", "name": "Hill"}))

	refreshWorld(t, db, osmtest.NewFlatTerrain(812.4))

	peak := getPeak(t, db, "Hill")
	assert.Equal(t, 812.0, peak.ElevationM)
	assert.True(t, peak.IsElevationFromTerrain)
}

func TestSourceElevationWinsOverTerrainThatReadsLow(t *testing.T) {
	t.Parallel()
	db := importFeatures(t, osmtest.NewPeak(1, "Horn", 47, 11, 4478))

	refreshWorld(t, db, osmtest.NewFlatTerrain(4200))

	assert.Equal(t, 4478.0, getPeak(t, db, "Horn").ElevationM)
}

func TestFeetWithoutUnitFallBackToTerrain(t *testing.T) {
	t.Parallel()
	db := importFeatures(t, osmtest.NewPeak(1, "Knob", 47, 11, 1640))

	refreshWorld(t, db, osmtest.NewFlatTerrain(495))

	assert.Equal(t, 495.0, getPeak(t, db, "Knob").ElevationM)
}

func TestLiftDrawnDownhillHasBottomStationAtItsEnd(t *testing.T) {
	t.Parallel()
	db := importFeatures(t, osmtest.NewWay(1, osm.Tags{"aerialway": "gondola"}, orb.Point{11.02, 47}, orb.Point{11.01, 47}))

	refreshWorld(t, db, func(point orb.Point) float64 { return (point.Lon() - 11) * 100_000 })

	var bottomLon, bottomM, topM float64
	row := db.Raw("SELECT ST_X(bottom_geom), bottom_elevation_m, top_elevation_m FROM lifts").Row()
	require.NoError(t, row.Scan(&bottomLon, &bottomM, &topM))
	assert.Equal(t, []float64{11.01, 1000, 2000}, []float64{bottomLon, bottomM, topM})
}

func TestHigherSummitImportedLaterReducesIsolation(t *testing.T) {
	t.Parallel()
	db := importFeatures(t, osmtest.NewPeak(1, "Middle", 47, 11, 2000), osmtest.NewPeak(2, "Low", 47.01, 11, 1900))

	osmtest.Import(t, db, osmtest.NewPeak(3, "High", 47, 11.1, 2100))

	assert.InDelta(t, 7583, getPeak(t, db, "Middle").IsolationM, 10)
}

func TestIsolationReachesAcrossABlockBorder(t *testing.T) {
	t.Parallel()

	db := importFeatures(t, osmtest.NewPeak(1, "Low", 47, 9.95, 2000), osmtest.NewPeak(2, "High", 47, 10.05, 2100))

	assert.InDelta(t, 7583, getPeak(t, db, "Low").IsolationM, 10)
}

func TestLowerIndependentSummitOutranksSubsidiaryTop(t *testing.T) {
	t.Parallel()
	db := importFeatures(t,
		osmtest.NewPeak(1, "Subsidiary", 47.002, 11, 3270),
		osmtest.NewPeak(2, "Main", 47, 11, 3277),
		osmtest.NewPeak(3, "Independent", 47.05, 11, 2000),
	)

	var names []string
	require.NoError(t, db.Table("peaks").Order("importance DESC").Pluck("name", &names).Error)
	assert.Equal(t, []string{"Main", "Independent", "Subsidiary"}, names)
}

func TestPeakTakesAreasImportedLater(t *testing.T) {
	t.Parallel()
	db := importFeatures(t, osmtest.NewPeak(1, "Birkkarspitze", 47, 11, 2749))

	osmtest.Import(t, db,
		osmtest.NewSquare(1, 47, 11, 1, osm.Tags{"boundary": "administrative", "admin_level": "2", "ISO3166-1": "AT", "name": "Austria"}),
		osmtest.NewSquare(2, 47, 11, 0.1, osm.Tags{"boundary": "national_park", "name": "Park"}),
	)

	peak := getPeak(t, db, "Birkkarspitze")
	assert.Equal(t, []string{"AT", "Park"}, []string{peak.CountryCode, peak.ProtectedArea})
}

func TestBorderSummitJustOutsidePolygonTakesCountry(t *testing.T) {
	t.Parallel()
	db := importFeatures(t,
		osmtest.NewPeak(1, "Grauspitz", 46.9999, 11, 2599),
		osmtest.NewSquare(1, 48, 11, 1, osm.Tags{"boundary": "administrative", "admin_level": "2", "ISO3166-1": "LI", "name": "Liechtenstein"}),
	)

	assert.Equal(t, "LI", getPeak(t, db, "Grauspitz").CountryCode)
}

func TestPeakTakesSmallestEnclosingRange(t *testing.T) {
	t.Parallel()
	db := importFeatures(t,
		osmtest.NewPeak(1, "Birkkarspitze", 47, 11, 2749),
		osmtest.NewSquare(1, 47, 11, 2, osm.Tags{"natural": "mountain_range", "name": "Alps"}),
		osmtest.NewSquare(2, 47, 11, 0.2, osm.Tags{"natural": "mountain_range", "name": "Karwendel"}),
	)

	assert.Equal(t, "Karwendel", getPeak(t, db, "Birkkarspitze").RangeName)
}
