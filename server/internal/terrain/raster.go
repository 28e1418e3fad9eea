// Package terrain stores elevation as Web Mercator tiles, serves them, and samples them.
// docs/terrain.md describes the tile format and the layers.
package terrain

import (
	"image"
	"math"
	"slices"
)

// Missing is the elevation of a cell without data. Test for it with IsMissing.
var Missing = float32(math.NaN())

// IsMissing reports whether elevationM marks a cell without data.
func IsMissing(elevationM float32) bool {
	return math.IsNaN(float64(elevationM))
}

// Raster is a rectangle of cells. Cell (x, y) covers [x, x+1) × [y, y+1) and holds the elevation at
// its centre. y increases southward.
type Raster struct {
	Rect image.Rectangle
	// ElevationsM is in row-major order.
	ElevationsM []float32
}

// NewRaster returns a raster in which every cell is missing.
func NewRaster(rect image.Rectangle) *Raster {
	return &Raster{Rect: rect, ElevationsM: slices.Repeat([]float32{Missing}, rect.Dx()*rect.Dy())}
}

// GetIndex returns the index in ElevationsM of a cell inside Rect.
func (r *Raster) GetIndex(x, y int) int {
	return (y-r.Rect.Min.Y)*r.Rect.Dx() + x - r.Rect.Min.X
}

// GetCell is the inverse of GetIndex.
func (r *Raster) GetCell(index int) image.Point {
	return r.Rect.Min.Add(image.Pt(index%r.Rect.Dx(), index/r.Rect.Dx()))
}

// GetElevation returns the elevation of a cell, which is Missing outside Rect.
func (r *Raster) GetElevation(x, y int) float32 {
	if !image.Pt(x, y).In(r.Rect) {
		return Missing
	}
	return r.ElevationsM[r.GetIndex(x, y)]
}

// HasMissingCell reports whether any cell is missing.
func (r *Raster) HasMissingCell() bool {
	return slices.ContainsFunc(r.ElevationsM, IsMissing)
}

// hasData reports whether any cell of rect, which lies inside Rect, has an elevation.
func (r *Raster) hasData(rect image.Rectangle) bool {
	for y := rect.Min.Y; y < rect.Max.Y; y++ {
		if slices.ContainsFunc(r.GetRow(rect, y), func(elevationM float32) bool { return !IsMissing(elevationM) }) {
			return true
		}
	}
	return false
}

// overlayRaster copies the cells of source that have an elevation and lie inside Rect.
func (r *Raster) overlayRaster(source *Raster) {
	overlap := r.Rect.Intersect(source.Rect)
	for y := overlap.Min.Y; y < overlap.Max.Y; y++ {
		row := r.GetRow(overlap, y)
		for column, elevationM := range source.GetRow(overlap, y) {
			if !IsMissing(elevationM) {
				row[column] = elevationM
			}
		}
	}
}

// GetRow returns the cells of row y of rect, which lies inside Rect.
func (r *Raster) GetRow(rect image.Rectangle, y int) []float32 {
	return r.ElevationsM[r.GetIndex(rect.Min.X, y):][:rect.Dx()]
}

// ComputeRaster returns the raster whose cell (x, y) holds getElevation(x, y).
func ComputeRaster(rect image.Rectangle, getElevation func(x, y int) float32) *Raster {
	elevationsM := make([]float32, 0, rect.Dx()*rect.Dy())
	for y := rect.Min.Y; y < rect.Max.Y; y++ {
		for x := rect.Min.X; x < rect.Max.X; x++ {
			elevationsM = append(elevationsM, getElevation(x, y))
		}
	}
	return &Raster{Rect: rect, ElevationsM: elevationsM}
}
