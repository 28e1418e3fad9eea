// Package hydrology routes water over an elevation grid.
package hydrology

import (
	"math"
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

// NoReceiver is the receiver of a cell in the sea or on the border.
const NoReceiver = -1

// receiverJitter is the share of a slope that is random. Without it, valleys follow the grid's axes.
const receiverJitter = 0.8

// Drainage is the tree along which every land cell drains to the sea.
type Drainage struct {
	// Order lists the land cells by rising WaterLevel, each after its receiver.
	Order []int
	// Receivers holds the neighbour into which each cell drains.
	Receivers []int
	// WaterLevel is the elevation with every pit filled up to its outlet.
	WaterLevel *raster.Grid
	// AreaKm2 is the area that drains through each cell.
	AreaKm2 *raster.Grid
}

type cellState uint8

const (
	unvisited cellState = iota
	queued
	drained
)

// ComputeDrainage routes water by priority flood. Cells at or below 0 m are the sea.
func ComputeDrainage(elevation *raster.Grid) Drainage {
	drainage := Drainage{
		Order:      make([]int, 0, len(elevation.Values)),
		Receivers:  slices.Repeat([]int{NoReceiver}, len(elevation.Values)),
		WaterLevel: elevation.Map(func(cell int, _ orb.Point) float64 { return elevation.At(cell) }),
	}
	levels := drainage.WaterLevel.Values
	neighbors := elevation.Neighbors()
	states, queue := queueCoast(elevation)
	for queue.Len() > 0 {
		cell, level := queue.Pop()
		drainage.Receivers[cell] = selectReceiver(drainage.WaterLevel, states, cell)
		drainage.Order = append(drainage.Order, cell)
		states[cell] = drained
		for _, neighbor := range neighbors {
			if next := cell + neighbor.Offset; states[next] == unvisited {
				states[next] = queued
				// The smallest possible rise makes water cross a filled pit towards its outlet.
				levels[next] = max(levels[next], math.Nextafter32(level, math.MaxFloat32))
				queue.Push(next, levels[next])
			}
		}
	}
	drainage.AreaKm2 = drainage.accumulateArea()
	return drainage
}

// queueCoast marks the sea and the border as drained and queues the land cells beside them.
func queueCoast(elevation *raster.Grid) ([]cellState, *raster.Queue) {
	states := make([]cellState, len(elevation.Values))
	for cell, elevationM := range elevation.Values {
		if elevationM <= 0 || elevation.IsBorder(cell) {
			states[cell] = drained
		}
	}
	queue := &raster.Queue{}
	neighbors := elevation.Neighbors()
	for cell, state := range states {
		isDrained := func(neighbor raster.Neighbor) bool { return states[cell+neighbor.Offset] == drained }
		if state == unvisited && slices.ContainsFunc(neighbors[:], isDrained) {
			states[cell] = queued
			queue.Push(cell, elevation.Values[cell])
		}
	}
	return states, queue
}

func selectReceiver(waterLevel *raster.Grid, states []cellState, cell int) int {
	receiver, bestScore := NoReceiver, math.Inf(-1)
	for direction, neighbor := range waterLevel.Neighbors() {
		candidate := cell + neighbor.Offset
		if states[candidate] != drained {
			continue
		}
		slope := (waterLevel.At(cell) - waterLevel.At(candidate)) / neighbor.DistanceM
		if score := slope * (1 - receiverJitter*noise.Hash(cell, direction, 0)); score > bestScore {
			receiver, bestScore = candidate, score
		}
	}
	return receiver
}

func (d Drainage) accumulateArea() *raster.Grid {
	area := raster.NewGrid(d.WaterLevel.Size, d.WaterLevel.WidthM())
	cellAreaKm2 := float32(area.CellSizeM * area.CellSizeM / 1e6)
	for _, cell := range slices.Backward(d.Order) {
		area.Values[cell] += cellAreaKm2
		area.Values[d.Receivers[cell]] += area.Values[cell]
	}
	return area
}
