// Package terraintest builds and imports terrain for tests.
package terraintest

import (
	"image"
	"io"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/terrain"
)

// NewGrid returns size × size cells over bounds. Larger cells give fewer tiles and a faster import.
func NewGrid(bounds orb.Bound, size int, getElevationM func(orb.Point) float64) terrain.Grid {
	cells := terrain.ComputeRaster(image.Rect(0, 0, size, size), func(x, y int) float32 {
		return float32(getElevationM(orb.Point{
			bounds.Left() + (float64(x)+0.5)/float64(size)*(bounds.Right()-bounds.Left()),
			bounds.Top() - (float64(y)+0.5)/float64(size)*(bounds.Top()-bounds.Bottom()),
		}))
	})
	return terrain.Grid{Name: "test grid", Bounds: bounds, Width: size, Height: size, ElevationsM: cells.ElevationsM}
}

// NewFlatGrid returns size × size cells of one elevation over bounds.
func NewFlatGrid(bounds orb.Bound, size int, elevationM float64) terrain.Grid {
	return NewGrid(bounds, size, func(orb.Point) float64 { return elevationM })
}

// Import stores sources in one import. It does not refresh the catalogue.
func Import(t testing.TB, db *gorm.DB, objects *objectstore.Store, sources ...terrain.Source) {
	t.Helper()
	require.NoError(t, dataset.RunImport(t.Context(), db, func(tx *database.Tx) error {
		_, err := terrain.Import(t.Context(), tx, objects, sources, "", io.Discard)
		return err
	}))
}
