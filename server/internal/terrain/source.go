package terrain

import (
	"context"
	"image"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

// Source is an elevation model to import.
type Source interface {
	TileReader
	// GetCellSizeM returns the distance between rows on the ground.
	GetCellSizeM() float64
	// ListFootprints returns the areas that the source covers.
	ListFootprints() []Footprint
}

// TileReader is the part of Source that builds a tile.
type TileReader interface {
	// ReadTile resamples the source to GetTileRect(tile). It is called concurrently.
	ReadTile(ctx context.Context, tile maptile.Tile) (*Raster, error)
}

// Footprint is the area of one file of a source.
type Footprint struct {
	Name string
	// Bounds extends beyond ±180° when the file crosses the antimeridian.
	Bounds orb.Bound
}

// Grid is a Source in memory, with cells evenly spaced in longitude and latitude.
type Grid struct {
	Name string
	// Bounds holds the outer edges of the outermost cells.
	Bounds        orb.Bound
	Width, Height int
	// ElevationsM holds rows from north to south. A cell can be Missing.
	ElevationsM []float32
}

// GetCellSizeM implements Source.
func (g Grid) GetCellSizeM() float64 {
	return (g.Bounds.Top() - g.Bounds.Bottom()) * radiansPerDegree * orb.EarthRadius / float64(g.Height)
}

// ListFootprints implements Source.
func (g Grid) ListFootprints() []Footprint {
	return []Footprint{{Name: g.Name, Bounds: g.Bounds}}
}

// ReadTile implements Source.
func (g Grid) ReadTile(_ context.Context, tile maptile.Tile) (*Raster, error) {
	rect := GetTileRect(tile)
	var columns, rows [TileSize]float64
	for offset := range TileSize {
		point := UnprojectPixel(float64(rect.Min.X+offset)+0.5, float64(rect.Min.Y+offset)+0.5, tile.Z)
		columns[offset] = (point.Lon() - g.Bounds.Left()) / (g.Bounds.Right() - g.Bounds.Left()) * float64(g.Width)
		rows[offset] = (g.Bounds.Top() - point.Lat()) / (g.Bounds.Top() - g.Bounds.Bottom()) * float64(g.Height)
	}
	cells := Raster{Rect: image.Rect(0, 0, g.Width, g.Height), ElevationsM: g.ElevationsM}
	return ComputeRaster(rect, func(x, y int) float32 {
		return cells.InterpolateElevation(columns[x-rect.Min.X], rows[y-rect.Min.Y])
	}), nil
}
