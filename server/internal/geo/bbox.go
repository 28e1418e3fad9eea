// Package geo holds the bounding box and tile address types that features share.
package geo

import (
	"math"
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/internal/apierror"
)

// BBox is a bounding box in WGS 84 degrees. West is greater than East across the antimeridian.
type BBox struct {
	West  float64 `json:"west"`
	South float64 `json:"south"`
	East  float64 `json:"east"`
	North float64 `json:"north"`
}

// ParseBBox validates the values west, south, east, north of a request. Its error has status 400.
func ParseBBox(values []float64) (BBox, error) {
	if len(values) != 4 {
		return BBox{}, apierror.NewInvalidRequest("bbox has %d values, expected west, south, east, north", len(values))
	}
	box := BBox{West: values[0], South: values[1], East: values[2], North: values[3]}
	if !isWithin(box.West, 180) || !isWithin(box.East, 180) {
		return BBox{}, apierror.NewInvalidRequest("bbox west %g and east %g must be within ±180", box.West, box.East)
	}
	if !isWithin(box.South, 90) || !isWithin(box.North, 90) {
		return BBox{}, apierror.NewInvalidRequest("bbox south %g and north %g must be within ±90", box.South, box.North)
	}
	if box.South > box.North {
		return BBox{}, apierror.NewInvalidRequest("bbox south %g is greater than north %g", box.South, box.North)
	}
	return box, nil
}

// isWithin is false for NaN.
func isWithin(value, limit float64) bool {
	return math.Abs(value) <= limit
}

// NewBBox converts a planar bound, which crosses the antimeridian if it extends beyond ±180°.
func NewBBox(bound orb.Bound) BBox {
	box := BBox{West: -180, South: max(bound.Bottom(), -90), East: 180, North: min(bound.Top(), 90)}
	if bound.Right()-bound.Left() < 360 {
		box.West, box.East = math.Remainder(bound.Left(), 360), math.Remainder(bound.Right(), 360)
	}
	return box
}

// SplitAtAntimeridian returns the box as one planar bound, or two when it crosses the antimeridian.
func (b BBox) SplitAtAntimeridian() []orb.Bound {
	southWest, northEast := orb.Point{b.West, b.South}, orb.Point{b.East, b.North}
	if b.West <= b.East {
		return []orb.Bound{{Min: southWest, Max: northEast}}
	}
	return []orb.Bound{
		{Min: southWest, Max: orb.Point{180, b.North}},
		{Min: orb.Point{-180, b.South}, Max: northEast},
	}
}

// UnwrapPoint returns point with its longitude within 180° of centre's, so that longitudes are
// continuous across the antimeridian.
func UnwrapPoint(point, centre orb.Point) orb.Point {
	return orb.Point{centre.Lon() + math.Remainder(point.Lon()-centre.Lon(), 360), point.Lat()}
}

// MergeBounds replaces bounds that are at most maxGapDeg apart by their union.
func MergeBounds(bounds []orb.Bound, maxGapDeg float64) []orb.Bound {
	var merged []orb.Bound
	for _, bound := range bounds {
		isNear := func(other orb.Bound) bool { return bound.Pad(maxGapDeg).Intersects(other) }
		for index := slices.IndexFunc(merged, isNear); index >= 0; index = slices.IndexFunc(merged, isNear) {
			bound = bound.Union(merged[index])
			merged = slices.Delete(merged, index, index+1)
		}
		merged = append(merged, bound)
	}
	return merged
}
