package landscape

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/raster"
)

// siteStride is the distance in cells between candidate sites.
const siteStride = 2

// SiteQuery describes a set of well-spaced sites on dry land.
type SiteQuery struct {
	MaxCount    int
	MinSpacingM float64
	// Occupied lists other points from which the sites keep MinSpacingM.
	Occupied []orb.Point
	// ComputeScore rates a cell. Only a positive score qualifies.
	ComputeScore func(cell int, point orb.Point) float64
}

// SelectSites returns the sites with the highest scores, best first.
func (l *Landscape) SelectSites(query SiteQuery) []orb.Point {
	candidates := l.queueCandidates(query)
	var sites []orb.Point
	for candidates.Len() > 0 && len(sites) < query.MaxCount {
		cell, _ := candidates.Pop()
		point := l.Elevation.ToPoint(cell)
		isTooNear := func(other orb.Point) bool { return planar.Distance(point, other) < query.MinSpacingM }
		if !slices.ContainsFunc(sites, isTooNear) && !slices.ContainsFunc(query.Occupied, isTooNear) {
			sites = append(sites, point)
		}
	}
	return sites
}

// SortByDistance returns a copy of points, the nearest to origin first.
func SortByDistance(points []orb.Point, origin orb.Point) []orb.Point {
	return slices.SortedStableFunc(slices.Values(points), func(a, b orb.Point) int {
		return cmp.Compare(planar.DistanceSquared(a, origin), planar.DistanceSquared(b, origin))
	})
}

func (l *Landscape) queueCandidates(query SiteQuery) *raster.Queue {
	candidates := &raster.Queue{}
	size := l.Elevation.Size
	for row := 0; row < size; row += siteStride {
		for column := 0; column < size; column += siteStride {
			cell := row*size + column
			if l.IsWater(cell) {
				continue
			}
			if score := query.ComputeScore(cell, l.Elevation.ToPoint(cell)); score > 0 {
				candidates.Push(cell, float32(-score))
			}
		}
	}
	return candidates
}
