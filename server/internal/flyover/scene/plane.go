// Package scene renders terrain on the CPU: a height-field ray caster finds each pixel's depth, and
// a shader drapes a pre-lit texture over it. docs/flyover.md describes the method.
package scene

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/terrain"
)

// Vector is in metres east and south of a plane's origin, and above sea level.
type Vector struct{ X, Y, Z float64 }

// Plane is Web Mercator, scaled to metres at its origin and continuous across the antimeridian.
type Plane struct {
	origin orb.Point
	// These are in the terrain's pixel grid of zoom 0.
	originX, originY, pixelSizeM float64
}

// NewPlane returns the plane around origin.
func NewPlane(origin orb.Point) Plane {
	x, y := terrain.ProjectToPixel(origin, 0)
	return Plane{origin: origin, originX: x, originY: y, pixelSizeM: terrain.GetPixelSizeM(origin.Lat(), 0)}
}

// ProjectPoint converts geographic coordinates.
func (p Plane) ProjectPoint(lat, lon, elevationM float64) Vector {
	x, y := terrain.ProjectToPixel(orb.Point{p.origin.Lon() + math.Remainder(lon-p.origin.Lon(), 360), lat}, 0)
	return Vector{(x - p.originX) * p.pixelSizeM, (y - p.originY) * p.pixelSizeM, elevationM}
}

// UnprojectBound converts a bound in the plane to degrees, which can extend beyond ±180°.
func (p Plane) UnprojectBound(bound orb.Bound) orb.Bound {
	unprojectPoint := func(point orb.Point) orb.Point {
		return terrain.UnprojectPixel(p.originX+point.X()/p.pixelSizeM, p.originY+point.Y()/p.pixelSizeM, 0)
	}
	return unprojectPoint(bound.Min).Bound().Extend(unprojectPoint(bound.Max))
}

// pixelGrid converts plane coordinates to pixels: x·pixelsPerM + originX.
type pixelGrid struct{ originX, originY, pixelsPerM float64 }

func (p Plane) getPixelGrid(zoom maptile.Zoom) pixelGrid {
	scale := float64(int(1) << zoom)
	return pixelGrid{originX: p.originX * scale, originY: p.originY * scale, pixelsPerM: scale / p.pixelSizeM}
}

func (p Plane) getPixelSizeM(zoom maptile.Zoom) float64 {
	return 1 / p.getPixelGrid(zoom).pixelsPerM
}

// getExactZoom returns the fractional zoom, at least 0, whose pixels measure pixelSizeM.
func (p Plane) getExactZoom(pixelSizeM float64) float64 {
	return max(0, math.Log2(p.pixelSizeM/pixelSizeM))
}

// getDeepestZoom returns the deepest zoom whose pixels measure at least minPixelSizeM.
func (p Plane) getDeepestZoom(minPixelSizeM float64) maptile.Zoom {
	return maptile.Zoom(p.getExactZoom(minPixelSizeM))
}

// Interpolate returns from at fraction 0 and to at 1.
func Interpolate[Number float32 | float64](from, to, fraction Number) Number {
	return from + (to-from)*fraction
}

// InterpolateVector interpolates each component.
func InterpolateVector(from, to Vector, fraction float64) Vector {
	return Vector{Interpolate(from.X, to.X, fraction), Interpolate(from.Y, to.Y, fraction), Interpolate(from.Z, to.Z, fraction)}
}
