package routingtile

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

// edge is the part of a way from its node at startIndex to its node at endIndex.
type edge struct {
	way                  *way
	startIndex, endIndex int
	vertices             []vertex
}

// splitWays returns the edges that touch tile. Edges end at junctions, and a segment that crosses
// the tile's border is an edge of its own. Each tile therefore holds every edge of the nodes inside
// it, and adjacent tiles agree on the edges that they share.
func splitWays(ways []way, tile maptile.Tile) []edge {
	useCounts := map[int64]int{}
	for _, way := range ways {
		for _, nodeID := range way.nodeIDs {
			useCounts[nodeID]++
		}
	}
	var edges []edge
	for index := range ways {
		edges = append(edges, splitWay(&ways[index], tile, useCounts)...)
	}
	return edges
}

func splitWay(way *way, tile maptile.Tile, useCounts map[int64]int) []edge {
	isInside := make([]bool, len(way.line)+1) // The extra element ends the last edge.
	for index, point := range way.line {
		isInside[index] = getTileAt(point) == tile
	}
	bound := tile.Bound()
	var edges []edge
	startIndex := 0
	for index := 1; index < len(way.line); index++ {
		if isInside[index-1] && isInside[index] && isInside[index+1] && useCounts[way.nodeIDs[index]] == 1 {
			continue
		}
		if isInside[startIndex] || isInside[index] || way.line[startIndex:index+1].Bound().Intersects(bound) {
			edges = append(edges, edge{way: way, startIndex: startIndex, endIndex: index})
		}
		startIndex = index
	}
	return edges
}

func getTileAt(point orb.Point) maptile.Tile {
	tile := maptile.At(point, Zoom)
	tile.X = min(tile.X, 1<<Zoom-1) // Longitude 180 is the east border of the last column.
	return tile
}
