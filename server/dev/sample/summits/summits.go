// Package summits finds the summits of a landscape by topographic prominence.
package summits

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/landscape"
)

const unvisited = -1

// Summit is a local maximum of the elevation.
type Summit struct {
	Point       orb.Point
	ElevationM  float64
	ProminenceM float64
}

// Find returns the summits with at least minProminenceM, highest first.
//
// It visits the cells from the top down and keeps connected cells in a disjoint set whose root is
// their highest cell. Where two sets meet lies the key col of the lower root.
func Find(land *landscape.Landscape, minProminenceM float64) []Summit {
	elevation := land.Elevation
	neighbors := elevation.Neighbors()
	parents := slices.Repeat([]int{unvisited}, len(elevation.Values))
	keyColsM := make([]float32, len(elevation.Values))
	for _, cell := range slices.Backward(land.Drainage.Order) {
		parents[cell] = cell
		for _, neighbor := range neighbors {
			if parents[cell+neighbor.Offset] == unvisited {
				continue
			}
			lower, higher := findRoot(parents, cell), findRoot(parents, cell+neighbor.Offset)
			if elevation.At(lower) > elevation.At(higher) {
				lower, higher = higher, lower
			}
			if lower != higher {
				parents[lower], keyColsM[lower] = higher, elevation.Values[cell]
			}
		}
	}

	var summits []Summit
	for _, cell := range land.Drainage.Order {
		if prominenceM := elevation.At(cell) - float64(keyColsM[cell]); prominenceM >= minProminenceM {
			summits = append(summits, Summit{elevation.ToPoint(cell), elevation.At(cell), prominenceM})
		}
	}
	slices.SortStableFunc(summits, func(a, b Summit) int { return cmp.Compare(b.ElevationM, a.ElevationM) })
	return summits
}

func findRoot(parents []int, cell int) int {
	for parents[cell] != cell {
		parents[cell] = parents[parents[cell]]
		cell = parents[cell]
	}
	return cell
}
