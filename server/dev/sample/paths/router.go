package paths

import (
	"math"
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
)

const (
	minRiverAreaKm2 = 2
	riverResistance = 12
	// openWaterResistance is finite, so that a path always exists.
	openWaterResistance = 1_000
)

// groundNoise stands for obstacles smaller than a cell. It makes ways meander.
var groundNoise = noise.Field{Seed: 30, WavelengthM: 500, OctaveCount: 2, Gain: 0.6}

// router runs Dijkstra's algorithm on a grid with half the resolution of the landscape.
type router struct {
	elevation, slope, resistance *raster.Grid
	isOnNetwork                  []bool
	// costs is infinite between searches.
	costs        []float32
	predecessors []int
}

func newRouter(land *landscape.Landscape) *router {
	size := land.Elevation.Size / 2
	rivers := land.ComputeWaterMask(minRiverAreaKm2).Resample(size).Blur(30)
	openWater := land.ComputeWaterMask(math.Inf(1)).Resample(size).Blur(30)
	return &router{
		elevation: land.Elevation.Resample(size),
		slope:     land.Slope.Resample(size),
		resistance: rivers.Map(func(cell int, point orb.Point) float64 {
			waterResistance := riverResistance*rivers.At(cell) + openWaterResistance*openWater.At(cell)
			return math.Exp(groundNoise.Sample(point[0], point[1])) + waterResistance
		}),
		isOnNetwork:  make([]bool, size*size),
		costs:        slices.Repeat([]float32{float32(math.Inf(1))}, size*size),
		predecessors: make([]int, size*size),
	}
}

// findPath returns the cells of the cheapest path from start to a cell that satisfies isGoal.
// Such a cell must exist inside the border.
func (r *router) findPath(profile Profile, start int, isGoal func(cell int) bool) []int {
	neighbors := r.elevation.Neighbors()
	var queue raster.Queue
	reached := []int{start}
	r.costs[start] = 0
	cell, cost := start, float32(0)
	for ; !isGoal(cell); cell, cost = queue.Pop() {
		if cost > r.costs[cell] || r.elevation.IsBorder(cell) {
			continue
		}
		for _, neighbor := range neighbors {
			next := cell + neighbor.Offset
			if nextCost := cost + r.computeStepCost(profile, cell, neighbor); nextCost < r.costs[next] {
				r.costs[next], r.predecessors[next] = nextCost, cell
				reached = append(reached, next)
				queue.Push(next, nextCost)
			}
		}
	}
	for _, reachedCell := range reached {
		r.costs[reachedCell] = float32(math.Inf(1))
	}
	return r.tracePath(start, cell)
}

func (r *router) computeStepCost(profile Profile, cell int, neighbor raster.Neighbor) float32 {
	next := cell + neighbor.Offset
	riseM := r.elevation.At(next) - r.elevation.At(cell)
	rampLengthM := riseM / profile.maxGradient
	lengthM := math.Sqrt(neighbor.DistanceM*neighbor.DistanceM + rampLengthM*rampLengthM)
	steepness := r.slope.At(next) / profile.doubleCostSlope
	resistance := r.resistance.At(next) + computeCube(steepness) + profile.altitudeCost*computeCube(r.elevation.At(next)/1_000)
	cost := lengthM*resistance + profile.ascentCost*max(riseM, 0)
	if r.isOnNetwork[next] {
		cost *= profile.reuseFactor
	}
	return float32(cost)
}

func computeCube(value float64) float64 {
	return value * value * value
}

func (r *router) tracePath(start, goal int) []int {
	path := []int{goal}
	for cell := goal; cell != start; cell = r.predecessors[cell] {
		if corner, isCrossing := r.findCrossedCorner(cell, r.predecessors[cell]); isCrossing {
			path = append(path, corner)
		}
		path = append(path, r.predecessors[cell])
	}
	slices.Reverse(path)
	return path
}

// findCrossedCorner detects a diagonal step that would cross a diagonal way without a junction,
// and returns a cell of that way to pass through.
func (r *router) findCrossedCorner(cell, next int) (corner int, isCrossing bool) {
	if r.isOnNetwork[cell] || r.isOnNetwork[next] {
		return 0, false
	}
	columnStep := next%r.elevation.Size - cell%r.elevation.Size
	return cell + columnStep, r.isOnNetwork[cell+columnStep] && r.isOnNetwork[next-columnStep]
}
