// Package paths builds a connected network of roads, trails and pistes over a landscape.
package paths

import (
	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/polyline"
)

const (
	smoothingPassCount = 4
	bendAmplitudeM     = 50
)

// bendNoise curves the stretches that follow an axis of the grid.
var bendNoise = noise.Field{Seed: 32, WavelengthM: 280, OctaveCount: 1}

// Route is a request for a connection. Its Tags are OSM tags.
type Route struct {
	Profile Profile
	Tags    map[string]string
	// MaxSACGrade limits the grade that is derived from the terrain. Zero leaves the ways ungraded.
	MaxSACGrade int
	// IsOverlay also applies Tags to the existing ways that the route follows, as for a ski tour.
	IsOverlay bool
}

// Network is a graph whose vertices are cells of a routing grid. Routes that meet share a vertex.
type Network struct {
	land   *landscape.Landscape
	router *router
	// positions holds each vertex's position, which the first route through it determines.
	positions map[int]orb.Point
	usages    map[edge]usage
	// sections holds, in order of creation, each run of cells that a route added.
	sections   [][]int
	isJunction map[int]bool
}

// edge is a pair of adjacent cells, the lower index first.
type edge [2]int

type usage struct{ route, overlay *Route }

// NewNetwork returns an empty network.
func NewNetwork(land *landscape.Landscape) *Network {
	return &Network{
		land:       land,
		router:     newRouter(land),
		positions:  map[int]orb.Point{},
		usages:     map[edge]usage{},
		isJunction: map[int]bool{},
	}
}

// Connect adds the cheapest route through waypoints, and returns its centre line.
func (n *Network) Connect(route Route, waypoints ...orb.Point) orb.LineString {
	cells := []int{n.addTerminal(waypoints[0])}
	n.addTerminal(waypoints[len(waypoints)-1])
	for _, waypoint := range waypoints[1:] {
		goal := n.router.elevation.ToCell(waypoint)
		leg := n.router.findPath(route.Profile, cells[len(cells)-1], func(cell int) bool { return cell == goal })
		cells = appendWithoutBacktracking(cells, leg[1:])
	}
	return n.addCells(&route, cells)
}

// Attach adds the cheapest route from point to the network, which must not be empty.
func (n *Network) Attach(route Route, point orb.Point) {
	isGoal := func(cell int) bool { return n.router.isOnNetwork[cell] }
	n.addCells(&route, n.router.findPath(route.Profile, n.addTerminal(point), isGoal))
}

// PinVertex makes later routes through the cell of point pass exactly through point. It has no
// effect if that cell already has a vertex.
func (n *Network) PinVertex(point orb.Point) {
	cell := n.router.elevation.ToCell(point)
	if _, hasVertex := n.positions[cell]; !hasVertex {
		n.positions[cell] = point
	}
}

func (n *Network) addTerminal(point orb.Point) int {
	n.PinVertex(point)
	cell := n.router.elevation.ToCell(point)
	n.isJunction[cell] = true
	return cell
}

func (n *Network) addCells(route *Route, cells []int) orb.LineString {
	line := n.positionCells(cells)
	sectionStart := 0
	for index := 1; index < len(cells); index++ {
		key := newEdge(cells[index-1], cells[index])
		existing, isUsed := n.usages[key]
		if !isUsed {
			n.usages[key] = usage{route: route}
			continue
		}
		if route.IsOverlay && !existing.route.IsOverlay && existing.overlay == nil {
			n.usages[key] = usage{existing.route, route}
		}
		n.addSection(cells[sectionStart:index])
		sectionStart = index
	}
	n.addSection(cells[sectionStart:])
	return line
}

func (n *Network) addSection(cells []int) {
	if len(cells) < 2 {
		return
	}
	n.sections = append(n.sections, cells)
	n.isJunction[cells[0]], n.isJunction[cells[len(cells)-1]] = true, true
}

// positionCells smooths the staircase of cells. Existing vertices keep their positions.
func (n *Network) positionCells(cells []int) orb.LineString {
	line := make(orb.LineString, len(cells))
	pinned := map[int]bool{}
	for index, cell := range cells {
		if line[index], pinned[index] = n.positions[cell]; !pinned[index] {
			line[index] = bendNoise.Warp(n.router.elevation.ToPoint(cell), bendAmplitudeM)
		}
	}
	line = polyline.Smooth(line, smoothingPassCount, pinned)
	for index, cell := range cells {
		n.positions[cell] = line[index]
		n.router.isOnNetwork[cell] = true
	}
	return line
}

func appendWithoutBacktracking(cells, leg []int) []int {
	for len(cells) > 1 && len(leg) > 0 && leg[0] == cells[len(cells)-2] {
		cells, leg = cells[:len(cells)-1], leg[1:]
	}
	return append(cells, leg...)
}

func newEdge(cell, otherCell int) edge {
	return edge{min(cell, otherCell), max(cell, otherCell)}
}
