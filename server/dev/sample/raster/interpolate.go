package raster

import (
	"math"

	"github.com/paulmach/orb"
)

// SampleBilinear interpolates the value at point. Beyond the grid, the border values continue.
func (g *Grid) SampleBilinear(point orb.Point) float64 {
	column, columnFraction := splitIndex(g.toIndex(point[0]))
	row, rowFraction := splitIndex(g.toIndex(point[1]))
	west, east := g.clampIndex(column), g.clampIndex(column+1)
	south, north := g.clampIndex(row)*g.Size, g.clampIndex(row+1)*g.Size
	southValue := g.At(south+west)*(1-columnFraction) + g.At(south+east)*columnFraction
	northValue := g.At(north+west)*(1-columnFraction) + g.At(north+east)*columnFraction
	return southValue*(1-rowFraction) + northValue*rowFraction
}

// SampleUphill returns the unit vector of steepest ascent at point, or a zero vector on level ground.
func (g *Grid) SampleUphill(point orb.Point) (x, y float64) {
	sampleOffset := func(dx, dy float64) float64 {
		return g.SampleBilinear(orb.Point{point[0] + dx*g.CellSizeM, point[1] + dy*g.CellSizeM})
	}
	x, y = sampleOffset(1, 0)-sampleOffset(-1, 0), sampleOffset(0, 1)-sampleOffset(0, -1)
	length := math.Hypot(x, y)
	if length == 0 {
		return 0, 0
	}
	return x / length, y / length
}

// Resample returns a grid of size × size cells over the same area.
func (g *Grid) Resample(size int) *Grid {
	return NewGrid(size, g.WidthM()).Map(func(_ int, point orb.Point) float64 {
		return g.SampleBilinear(point)
	})
}

func splitIndex(index float64) (whole int, fraction float64) {
	floor := math.Floor(index)
	return int(floor), index - floor
}
