package prominence_test

import (
	"context"
	"image"
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/prominence"
	"toposcope/server/internal/terrain"
)

// equatorRidge is a ridge along the equator, in the sea. It maps longitude to elevation.
type equatorRidge func(lon float64) float32

func (equatorRidge) FindDeepestTile(_ context.Context, point orb.Point) (maptile.Tile, error) {
	return maptile.At(point, 12), nil
}

func (getElevationM equatorRidge) ReadWindow(_ context.Context, zoom maptile.Zoom, rect image.Rectangle) (*terrain.Raster, error) {
	_, equatorY := terrain.ProjectToPixel(orb.Point{}, zoom)
	return terrain.ComputeRaster(rect, func(x, y int) float32 {
		if y != int(equatorY) {
			return 0
		}
		return getElevationM(terrain.UnprojectPixel(float64(x), equatorY, zoom).Lon())
	}), nil
}

// newRidge has a top of 1,000 m at 10° E, and runs east at 400 m to endLon, where endM follows.
func newRidge(endLon float64, endM float32) equatorRidge {
	return func(lon float64) float32 {
		switch {
		case math.Abs(lon-10) < 0.01:
			return 1000
		case lon < 10:
			return 0
		case lon < endLon:
			return 400
		default:
			return endM
		}
	}
}

// computeProminence returns the result for a peak of 1,020 m at the top of ridge.
func computeProminence(t *testing.T, ridge equatorRidge) *float64 {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec(`
		INSERT INTO peaks (id, name, lat, lon, source_elevation_m, terrain_elevation_m, computed_prominence_m)
		VALUES ('top', 'Top', 0, 10, 1020, 1000, 1)`).Error)
	require.NoError(t, database.RunInTransaction(t.Context(), db, func(tx *database.Tx) error {
		return prominence.UpdatePeaks(t.Context(), tx, ridge, orb.Point{10, 0}.Bound().Pad(1))
	}))
	var row struct{ ComputedProminenceM *float64 }
	require.NoError(t, db.Table("peaks").Take(&row).Error)
	return row.ComputedProminenceM
}

func TestUpdatePeaksSubtractsTheKeyColFromTheCatalogueElevation(t *testing.T) {
	assert.Equal(t, new(620.0), computeProminence(t, newRidge(10.05, 2000)))
}

func TestUpdatePeaksFindsHigherGroundBeyondTheFirstWindow(t *testing.T) {
	assert.Equal(t, new(620.0), computeProminence(t, newRidge(11, 2000)))
}

func TestUpdatePeaksStoresNullWhenHigherGroundLiesBeyondTheLargestWindow(t *testing.T) {
	assert.Nil(t, computeProminence(t, newRidge(15, 2000)))
}

func TestUpdatePeaksStoresNullWhenTheRidgeEndsAtMissingTerrain(t *testing.T) {
	assert.Nil(t, computeProminence(t, newRidge(10.05, terrain.Missing)))
}
