package demfile

import (
	"image"
	"math"

	"toposcope/server/internal/terrain"
)

// maxVoidSpanCells limits the width and height of a void. A larger gap stays missing, because
// interpolating it would invent whole mountainsides.
const maxVoidSpanCells = 256

var neighbourOffsets = []image.Point{
	{X: -1, Y: -1}, {Y: -1}, {X: 1, Y: -1}, {X: -1}, {X: 1}, {X: -1, Y: 1}, {Y: 1}, {X: 1, Y: 1},
}

// gap is a connected set of missing cells.
type gap struct {
	cells  []image.Point
	bounds image.Rectangle
}

// fillVoids interpolates each void of raster that reaches into window.
func fillVoids(raster *terrain.Raster, window image.Rectangle) {
	isVisited := make([]bool, len(raster.ElevationsM))
	for index, elevationM := range raster.ElevationsM {
		if !terrain.IsMissing(elevationM) || isVisited[index] || !raster.GetCell(index).In(window) {
			continue
		}
		if gap := collectGap(raster, index, isVisited); gap.isVoid(raster.Rect) {
			fillGap(raster, gap)
		}
	}
}

func collectGap(raster *terrain.Raster, startIndex int, isVisited []bool) gap {
	isVisited[startIndex] = true
	result := gap{cells: []image.Point{raster.GetCell(startIndex)}}
	for next := 0; next < len(result.cells); next++ {
		cell := result.cells[next]
		result.bounds = result.bounds.Union(image.Rect(cell.X, cell.Y, cell.X+1, cell.Y+1))
		for _, offset := range neighbourOffsets {
			neighbour := cell.Add(offset)
			index := raster.GetIndex(neighbour.X, neighbour.Y)
			if neighbour.In(raster.Rect) && !isVisited[index] && terrain.IsMissing(raster.ElevationsM[index]) {
				isVisited[index] = true
				result.cells = append(result.cells, neighbour)
			}
		}
	}
	return result
}

// isVoid tells a hole in the data from the outside of its footprint, which is large or reaches
// more than one side of the raster.
func (g gap) isVoid(extent image.Rectangle) bool {
	sideCount := 0
	for _, isAtSide := range []bool{
		g.bounds.Min.X == extent.Min.X, g.bounds.Max.X == extent.Max.X,
		g.bounds.Min.Y == extent.Min.Y, g.bounds.Max.Y == extent.Max.Y,
	} {
		if isAtSide {
			sideCount++
		}
	}
	return sideCount <= 1 && max(g.bounds.Dx(), g.bounds.Dy()) <= maxVoidSpanCells
}

func fillGap(raster *terrain.Raster, gap gap) {
	elevationsM := make([]float32, len(gap.cells))
	for index, cell := range gap.cells {
		elevationsM[index] = interpolateFromEdge(raster, cell)
	}
	for index, cell := range gap.cells {
		raster.ElevationsM[raster.GetIndex(cell.X, cell.Y)] = elevationsM[index]
	}
}

// interpolateFromEdge weights the nearest elevation in each of eight directions by its inverse
// distance, which reproduces a plane exactly.
func interpolateFromEdge(raster *terrain.Raster, cell image.Point) float32 {
	var weightedSumM, weightSum float64
	for _, offset := range neighbourOffsets {
		for edge := cell.Add(offset); edge.In(raster.Rect); edge = edge.Add(offset) {
			if elevationM := raster.GetElevation(edge.X, edge.Y); !terrain.IsMissing(elevationM) {
				weight := 1 / math.Hypot(float64(edge.X-cell.X), float64(edge.Y-cell.Y))
				weightedSumM += weight * float64(elevationM)
				weightSum += weight
				break
			}
		}
	}
	return float32(weightedSumM / weightSum)
}
