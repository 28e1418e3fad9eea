package raster

import (
	"cmp"
	"maps"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/polyline"
)

const ringToleranceCells = 0.1

// gridEdge joins a positive cell to an adjacent cell that is not positive.
type gridEdge struct{ inside, outside int }

type measuredRing struct {
	ring  orb.Ring
	bound orb.Bound
	// areaM2 is negative for a hole.
	areaM2 float64
}

// TracePolygons returns smooth outlines of the regions with positive values, by marching squares.
// It omits regions and holes smaller than minAreaM2. Border cells count as outside.
func (g *Grid) TracePolygons(minAreaM2 float64) []orb.Polygon {
	field := g.Map(func(cell int, _ orb.Point) float64 {
		if g.IsBorder(cell) {
			return min(g.At(cell), 0)
		}
		return g.At(cell)
	})
	var shells, holes []measuredRing
	for _, ring := range field.traceRings() {
		_, areaM2 := planar.CentroidArea(ring)
		if areaM2 >= minAreaM2 {
			shells = append(shells, measuredRing{ring, ring.Bound(), areaM2})
		} else if areaM2 <= -minAreaM2 {
			holes = append(holes, measuredRing{ring, ring.Bound(), areaM2})
		}
	}
	return assemblePolygons(shells, holes)
}

// assemblePolygons assigns each hole to the smallest shell around it.
func assemblePolygons(shells, holes []measuredRing) []orb.Polygon {
	slices.SortStableFunc(shells, func(a, b measuredRing) int { return cmp.Compare(a.areaM2, b.areaM2) })
	polygons := make([]orb.Polygon, len(shells))
	for index, shell := range shells {
		polygons[index] = orb.Polygon{shell.ring}
	}
	for _, hole := range holes {
		index := slices.IndexFunc(shells, func(shell measuredRing) bool {
			return shell.bound.Contains(hole.ring[0]) && planar.RingContains(shell.ring, hole.ring[0])
		})
		if index >= 0 {
			polygons[index] = append(polygons[index], hole.ring)
		}
	}
	return polygons
}

func (g *Grid) traceRings() []orb.Ring {
	successors := g.linkEdges()
	starts := slices.SortedFunc(maps.Keys(successors), func(a, b gridEdge) int {
		return cmp.Or(a.inside-b.inside, a.outside-b.outside)
	})
	var rings []orb.Ring
	for _, edge := range starts {
		var line orb.LineString
		for next, isLinked := successors[edge]; isLinked; next, isLinked = successors[edge] {
			line = append(line, g.interpolateZero(edge))
			delete(successors, edge)
			edge = next
		}
		if len(line) > 0 {
			line = polyline.RoundCorners(append(line, line[0]), g.CellSizeM)
			rings = append(rings, orb.Ring(polyline.Simplify(line, ringToleranceCells*g.CellSizeM)))
		}
	}
	return rings
}

// linkEdges maps each edge that an outline crosses to the next one, with the inside on the left.
func (g *Grid) linkEdges() map[gridEdge]gridEdge {
	successors := map[gridEdge]gridEdge{}
	for southWest := range len(g.Values) - g.Size - 1 {
		// Counterclockwise.
		corners := [4]int{southWest, southWest + 1, southWest + g.Size + 1, southWest + g.Size}
		isInside := func(corner int) bool { return g.Values[corners[corner%4]] > 0 }
		if isInside(0) == isInside(1) && isInside(1) == isInside(2) && isInside(2) == isInside(3) {
			continue
		}
		for entry := range corners {
			if !isInside(entry) || isInside(entry+1) {
				continue
			}
			exit := entry + 2
			for !isInside(exit) {
				exit++
			}
			successors[gridEdge{corners[entry], corners[(entry+1)%4]}] = gridEdge{corners[exit%4], corners[(exit-1)%4]}
		}
	}
	return successors
}

func (g *Grid) interpolateZero(edge gridEdge) orb.Point {
	fraction := g.At(edge.inside) / (g.At(edge.inside) - g.At(edge.outside))
	// The margin keeps two outlines far enough apart that simplification cannot make them cross.
	margin := 2 * ringToleranceCells
	return polyline.Interpolate(g.ToPoint(edge.inside), g.ToPoint(edge.outside), min(max(fraction, margin), 1-margin))
}
