package raster

import (
	"math"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildRadialGrid(computeValue func(radiusM float64) float64) *Grid {
	return NewGrid(100, 1_000).Map(func(_ int, point orb.Point) float64 {
		return computeValue(math.Hypot(point[0], point[1]))
	})
}

func buildAnnulus(innerRadiusM, outerRadiusM float64) *Grid {
	return buildRadialGrid(func(radiusM float64) float64 { return min(radiusM-innerRadiusM, outerRadiusM-radiusM) })
}

func buildRamp() *Grid {
	return NewGrid(100, 1_000).Map(func(_ int, point orb.Point) float64 { return 0.3*point[0] + 0.4*point[1] })
}

func TestSampleBilinearInterpolatesBetweenCellCenters(t *testing.T) {
	assert.InDelta(t, 17.2, buildRamp().SampleBilinear(orb.Point{12, 34}), 1e-4)
}

func TestComputeSlopeReturnsRiseOverRun(t *testing.T) {
	assert.InDelta(t, 0.5, buildRamp().ComputeSlope().SampleBilinear(orb.Point{}), 1e-4)
}

func TestBlurPreservesPlane(t *testing.T) {
	assert.InDelta(t, 17.2, buildRamp().Blur(30).SampleBilinear(orb.Point{12, 34}), 1e-3)
}

func TestQueuePopsInOrderOfPriority(t *testing.T) {
	var queue Queue
	for cell, priority := range []float32{5, 1, 4, 2, 3} {
		queue.Push(cell, priority)
	}

	var cells []int
	for queue.Len() > 0 {
		cell, _ := queue.Pop()
		cells = append(cells, cell)
	}

	assert.Equal(t, []int{1, 3, 4, 2, 0}, cells)
}

func TestFloodFillStopsAtImpassableCells(t *testing.T) {
	grid := buildAnnulus(100, 300)

	isFilled := grid.FloodFill(grid.ToCell(orb.Point{400, 0}), func(cell int) bool { return grid.At(cell) <= 0 })

	assert.True(t, isFilled[grid.ToCell(orb.Point{-400, 0})])
	assert.False(t, isFilled[grid.ToCell(orb.Point{})])
}

func TestTracePolygonsReturnsAnnulusWithItsHole(t *testing.T) {
	polygons := buildAnnulus(100, 300).TracePolygons(1_000)

	require.Len(t, polygons, 1)
	assert.InEpsilon(t, 251_327, planar.Area(polygons[0]), 0.01)
}

func TestTracePolygonsOmitsHolesBelowMinArea(t *testing.T) {
	polygons := buildAnnulus(100, 300).TracePolygons(50_000)

	require.Len(t, polygons, 1)
	assert.Len(t, polygons[0], 1)
}

func TestTracePolygonsClosesRegionAtBorder(t *testing.T) {
	polygons := buildRadialGrid(func(float64) float64 { return 1 }).TracePolygons(1_000)

	require.Len(t, polygons, 1)
	assert.InEpsilon(t, 972_000, planar.Area(polygons[0]), 0.01)
}
