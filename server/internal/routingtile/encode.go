package routingtile

import (
	"encoding/binary"
	"math"
	"slices"

	"github.com/paulmach/orb/maptile"
)

const (
	formatVersion      = 1
	unitsPerDegree     = 1e6
	missingElevationDm = -100_000
)

// tileEncoder writes the three tables of a tile as zigzag varints.
type tileEncoder struct {
	tile                   maptile.Tile
	nodes, edges, vertices []byte
	nodeIndexes            map[int64]int64
	vertexCount            int64

	previousNodeID, previousNodeIndex             int64
	previousLat, previousLon, previousElevationDm int64
}

func encodeTile(tile maptile.Tile, edges []edge) []byte {
	encoder := tileEncoder{tile: tile, nodeIndexes: map[int64]int64{}}
	for _, edge := range edges {
		encoder.writeEdge(edge)
	}
	header := appendVarints(nil, formatVersion, int64(len(encoder.nodeIndexes)), int64(len(edges)), encoder.vertexCount)
	return slices.Concat(header, encoder.nodes, encoder.edges, encoder.vertices)
}

func (e *tileEncoder) writeEdge(edge edge) {
	startNode := e.writeNode(edge.way, edge.startIndex)
	endNode := e.writeNode(edge.way, edge.endIndex)
	e.edges = appendVarints(e.edges,
		startNode-e.previousNodeIndex, endNode-startNode, int64(edge.way.flags), int64(len(edge.vertices)))
	e.previousNodeIndex = endNode
	for _, vertex := range edge.vertices {
		e.writeVertex(vertex)
	}
}

// writeNode adds a node of way on its first use, and returns its index in the node table.
func (e *tileEncoder) writeNode(way *way, index int) int64 {
	nodeID := way.nodeIDs[index]
	nodeIndex, isWritten := e.nodeIndexes[nodeID]
	if isWritten {
		return nodeIndex
	}
	nodeTile := getTileAt(way.line[index])
	e.nodes = appendVarints(e.nodes,
		nodeID-e.previousNodeID, int64(nodeTile.X)-int64(e.tile.X), int64(nodeTile.Y)-int64(e.tile.Y))
	e.previousNodeID = nodeID
	nodeIndex = int64(len(e.nodeIndexes))
	e.nodeIndexes[nodeID] = nodeIndex
	return nodeIndex
}

func (e *tileEncoder) writeVertex(vertex vertex) {
	lat := int64(math.Round(vertex.point.Lat() * unitsPerDegree))
	lon := int64(math.Round(vertex.point.Lon() * unitsPerDegree))
	elevationDm := roundOrDefault(vertex.elevationM*10, missingElevationDm)
	e.vertices = appendVarints(e.vertices,
		lat-e.previousLat, lon-e.previousLon, elevationDm-e.previousElevationDm, roundOrDefault(vertex.slopeDeg, 0))
	e.previousLat, e.previousLon, e.previousElevationDm = lat, lon, elevationDm
	e.vertexCount++
}

func roundOrDefault(value float64, defaultValue int64) int64 {
	if math.IsNaN(value) {
		return defaultValue
	}
	return int64(math.Round(value))
}

func appendVarints(buffer []byte, values ...int64) []byte {
	for _, value := range values {
		buffer = binary.AppendVarint(buffer, value)
	}
	return buffer
}
