package sample

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/names"
	"toposcope/server/dev/sample/paths"
	"toposcope/server/internal/osm"
)

const (
	// maxHikingSACGrade lets the router's default profile reach every hut, and the first
	// hikingSummitCount summits.
	maxHikingSACGrade = 3
	hikingSummitCount = 3
	maxSummitSACGrade = 6
	// The most important summits have two routes, the following ones one.
	traversedSummitCount = 60
	reachedSummitCount   = 250
	// ungradedInterval leaves every nth route to a minor summit without a grade.
	ungradedInterval   = 6
	maxFootpathLengthM = 6_000

	minViaFerrataSpanM = 450
	maxViaFerrataSpanM = 1_200
	minDetourRatio     = 1.35
)

func (b *builder) addTrails() {
	for _, hut := range b.huts {
		for _, start := range takeFirst(landscape.SortByDistance(b.settlements, hut), 2) {
			b.network.Connect(b.newNamedTrail(hut, maxHikingSACGrade), hut, start)
		}
	}
	for _, hut := range b.huts {
		for _, neighbor := range takeFirst(landscape.SortByDistance(b.huts, hut)[1:], 3) {
			b.network.Connect(b.newNamedTrail(hut, maxHikingSACGrade), hut, neighbor)
		}
	}
	normalRoutes := b.addSummitTraverses()
	b.addSummitSpurs()
	b.addValleyFootpaths()
	b.addViaFerratas(normalRoutes)
}

func (b *builder) newNamedTrail(point orb.Point, maxSACGrade int) paths.Route {
	tags := osm.Tags{"highway": "path", "name": b.names.GenerateName(names.Trail, point)}
	return paths.Route{Profile: paths.Trail, Tags: tags, MaxSACGrade: maxSACGrade}
}

// addSummitTraverses returns the normal route of each summit, from the top down.
func (b *builder) addSummitTraverses() []orb.LineString {
	var normalRoutes []orb.LineString
	for rank, summit := range takeFirst(b.summits, traversedSummitCount) {
		starts := landscape.SortByDistance(slices.Concat(b.huts, b.settlements), summit.Point)
		trail := b.newNamedTrail(summit.Point, maxSummitSACGrade)
		if rank < hikingSummitCount {
			trail.MaxSACGrade = maxHikingSACGrade
		}
		normalRoutes = append(normalRoutes, b.network.Connect(trail, summit.Point, starts[0]))
		b.network.Connect(trail, summit.Point, selectDescentEnd(summit.Point, starts))
	}
	return normalRoutes
}

// selectDescentEnd returns the first of the next few starts that lies across summit from starts[0],
// or starts[1] if none does.
func selectDescentEnd(summit orb.Point, starts []orb.Point) orb.Point {
	for _, start := range takeFirst(starts[1:], 4) {
		// By the law of cosines, the angle at summit exceeds 90°.
		if planar.DistanceSquared(start, starts[0]) > planar.DistanceSquared(start, summit)+planar.DistanceSquared(starts[0], summit) {
			return start
		}
	}
	return starts[1]
}

func (b *builder) addSummitSpurs() {
	for index, summit := range takeFirst(b.summits, reachedSummitCount) {
		trail := paths.Route{Profile: paths.Trail, Tags: osm.Tags{"highway": "path"}}
		if index%ungradedInterval != 0 {
			trail.MaxSACGrade = maxSummitSACGrade
		}
		b.network.Attach(trail, summit.Point)
	}
}

// addValleyFootpaths links each settlement to the nearest earlier one, away from the road.
func (b *builder) addValleyFootpaths() {
	footpath := paths.Route{Profile: paths.Footpath, Tags: osm.Tags{"highway": "path"}, MaxSACGrade: 2}
	for index := 1; index < len(b.settlements); index++ {
		start := b.settlements[index]
		end := landscape.SortByDistance(b.settlements[:index], start)[0]
		if planar.Distance(start, end) < maxFootpathLengthM {
			b.network.Connect(footpath, start, end)
		}
	}
}

// addViaFerratas cuts off the last detour of the first normal routes that have one.
func (b *builder) addViaFerratas(normalRoutes []orb.LineString) {
	ferrataNames := []string{"Himmelsleiter-Klettersteig", "Via ferrata delle Aquile", "Pfeiler-Klettersteig"}
	for _, normalRoute := range normalRoutes {
		start, hasDetour := findDetourStart(normalRoute)
		if !hasDetour || len(ferrataNames) == 0 {
			continue
		}
		tags := osm.Tags{"highway": "via_ferrata", "via_ferrata_scale": "3", "name": ferrataNames[0]}
		b.network.Connect(paths.Route{Profile: paths.ViaFerrata, Tags: tags}, start, normalRoute[0])
		ferrataNames = ferrataNames[1:]
	}
}

// findDetourStart returns the vertex from which route is longest relative to the straight line to route[0].
func findDetourStart(route orb.LineString) (start orb.Point, hasDetour bool) {
	maxRatio := minDetourRatio
	for index, point := range route {
		spanM := planar.Distance(point, route[0])
		if spanM < minViaFerrataSpanM || spanM > maxViaFerrataSpanM {
			continue
		}
		if ratio := planar.Length(route[:index+1]) / spanM; ratio > maxRatio {
			start, hasDetour, maxRatio = point, true, ratio
		}
	}
	return start, hasDetour
}
