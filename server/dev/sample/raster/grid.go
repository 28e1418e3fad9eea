// Package raster provides square grids over a plane in metres, and operations on them.
package raster

import (
	"math"
	"runtime"
	"slices"
	"sync"

	"github.com/paulmach/orb"
)

// Grid is a square raster centred on the origin. Columns run east (x) and rows run north (y).
// A cell is identified by its index in Values, row*Size + column.
type Grid struct {
	Size      int
	CellSizeM float64
	Values    []float32
}

// NewGrid returns a grid of size × size zeros that is widthM wide.
func NewGrid(size int, widthM float64) *Grid {
	return &Grid{Size: size, CellSizeM: widthM / float64(size), Values: make([]float32, size*size)}
}

// WidthM returns the length of the grid's side.
func (g *Grid) WidthM() float64 {
	return float64(g.Size) * g.CellSizeM
}

// At returns the value of cell.
func (g *Grid) At(cell int) float64 {
	return float64(g.Values[cell])
}

// Max returns the largest value.
func (g *Grid) Max() float64 {
	return float64(slices.Max(g.Values))
}

// ToPoint returns the centre of cell.
func (g *Grid) ToPoint(cell int) orb.Point {
	return orb.Point{g.toMetres(cell % g.Size), g.toMetres(cell / g.Size)}
}

// ToCell returns the cell nearest to point.
func (g *Grid) ToCell(point orb.Point) int {
	column := g.clampIndex(int(math.Round(g.toIndex(point[0]))))
	row := g.clampIndex(int(math.Round(g.toIndex(point[1]))))
	return row*g.Size + column
}

// IsBorder reports whether cell lies in the outermost row or column.
func (g *Grid) IsBorder(cell int) bool {
	column, row := cell%g.Size, cell/g.Size
	return column == 0 || row == 0 || column == g.Size-1 || row == g.Size-1
}

// Map returns a grid of the same shape that holds computeValue of each cell.
// computeValue is called concurrently.
func (g *Grid) Map(computeValue func(cell int, point orb.Point) float64) *Grid {
	result := NewGrid(g.Size, g.WidthM())
	g.forEachRow(func(row int) {
		for column := range g.Size {
			cell := row*g.Size + column
			result.Values[cell] = float32(computeValue(cell, orb.Point{g.toMetres(column), g.toMetres(row)}))
		}
	})
	return result
}

// Neighbor is the step from a cell to one of the eight around it.
type Neighbor struct {
	Offset    int
	DistanceM float64
}

// Neighbors returns the eight steps, which are valid from every cell that is not on the border.
func (g *Grid) Neighbors() [8]Neighbor {
	sideM, diagonalM := g.CellSizeM, g.CellSizeM*math.Sqrt2
	return [8]Neighbor{
		{1, sideM}, {g.Size + 1, diagonalM}, {g.Size, sideM}, {g.Size - 1, diagonalM},
		{-1, sideM}, {-g.Size - 1, diagonalM}, {-g.Size, sideM}, {-g.Size + 1, diagonalM},
	}
}

func (g *Grid) forEachRow(processRow func(row int)) {
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for worker := range workerCount {
		workers.Go(func() {
			for row := worker; row < g.Size; row += workerCount {
				processRow(row)
			}
		})
	}
	workers.Wait()
}

func (g *Grid) toMetres(index int) float64 {
	return (float64(index) + 0.5 - float64(g.Size)/2) * g.CellSizeM
}

func (g *Grid) toIndex(coordinateM float64) float64 {
	return coordinateM/g.CellSizeM + float64(g.Size)/2 - 0.5
}

func (g *Grid) clampIndex(index int) int {
	return min(max(index, 0), g.Size-1)
}
