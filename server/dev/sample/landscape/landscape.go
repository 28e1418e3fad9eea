// Package landscape derives from an elevation grid the rasters that position the island's features.
package landscape

import (
	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/hydrology"
	"toposcope/server/dev/sample/raster"
)

// minLakeDepthM separates lakes from the shallow pits of a valley floor.
const minLakeDepthM = 2

// Landscape holds grids of one shape.
type Landscape struct {
	// Elevation is the visible surface in metres: level on lakes and 0 at sea.
	Elevation *raster.Grid
	// Slope is rise over run.
	Slope *raster.Grid
	// LakeMask is positive on lakes, and crosses zero at the shore.
	LakeMask *raster.Grid
	Drainage hydrology.Drainage
}

// New fills the pits of ground with lakes. The edges of ground must lie below sea level.
func New(ground *raster.Grid) *Landscape {
	isSea := ground.FloodFill(ground.Size+1, func(cell int) bool { return ground.At(cell) <= 0 })
	drainage := hydrology.ComputeDrainage(ground.Map(func(cell int, _ orb.Point) float64 {
		if isSea[cell] {
			return 0
		}
		// An inland basin below sea level must overflow like any other.
		return max(ground.At(cell), 0.01)
	}))
	surface := drainage.WaterLevel
	lakeMask := surface.Map(func(cell int, _ orb.Point) float64 {
		if isSea[cell] {
			return -minLakeDepthM
		}
		return surface.At(cell) - ground.At(cell) - minLakeDepthM
	})
	return &Landscape{Elevation: surface, Slope: surface.ComputeSlope(), LakeMask: lakeMask, Drainage: drainage}
}

// IsWater reports whether cell lies in the sea or a lake.
func (l *Landscape) IsWater(cell int) bool {
	return l.Elevation.At(cell) <= 0 || l.LakeMask.At(cell) > 0
}

// ComputeWaterMask returns 1 on the sea, on lakes and on streams that drain at least minAreaKm2,
// and 0 elsewhere.
func (l *Landscape) ComputeWaterMask(minAreaKm2 float64) *raster.Grid {
	return l.Elevation.Map(func(cell int, _ orb.Point) float64 {
		if l.IsWater(cell) || l.Drainage.AreaKm2.At(cell) >= minAreaKm2 {
			return 1
		}
		return 0
	})
}
