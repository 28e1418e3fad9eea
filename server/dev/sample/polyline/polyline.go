// Package polyline smooths and measures lines in a plane.
package polyline

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/simplify"
)

// Interpolate returns the point at fraction of the segment from start to end.
func Interpolate(start, end orb.Point, fraction float64) orb.Point {
	return orb.Point{start[0] + (end[0]-start[0])*fraction, start[1] + (end[1]-start[1])*fraction}
}

// MoveTowards returns the point at distanceM from start in the direction of end.
func MoveTowards(start, end orb.Point, distanceM float64) orb.Point {
	return Interpolate(start, end, distanceM/planar.Distance(start, end))
}

// Smooth applies passCount passes of Laplacian smoothing. The two ends do not move, nor do the
// vertices whose index is in pinned.
func Smooth(line orb.LineString, passCount int, pinned map[int]bool) orb.LineString {
	for range passCount {
		smoothed := line.Clone()
		for index := 1; index < len(line)-1; index++ {
			if !pinned[index] {
				smoothed[index] = Interpolate(line[index], Interpolate(line[index-1], line[index+1], 0.5), 0.5)
			}
		}
		line = smoothed
	}
	return line
}

// RoundCorners replaces each inner vertex by two, at most maxCutM away (Chaikin's algorithm).
func RoundCorners(line orb.LineString, maxCutM float64) orb.LineString {
	rounded := orb.LineString{line[0]}
	for index := 1; index < len(line)-1; index++ {
		corner := line[index]
		for _, neighbor := range []orb.Point{line[index-1], line[index+1]} {
			fraction := min(0.25, maxCutM/planar.Distance(corner, neighbor))
			rounded = append(rounded, Interpolate(corner, neighbor, fraction))
		}
	}
	return append(rounded, line[len(line)-1])
}

// Simplify returns a copy of line without the vertices that deviate by less than toleranceM.
func Simplify(line orb.LineString, toleranceM float64) orb.LineString {
	return simplify.DouglasPeucker(toleranceM).LineString(line.Clone())
}

// FindIntersection returns the fraction of segment at which it crosses other.
func FindIntersection(segment, other [2]orb.Point) (fraction float64, isCrossing bool) {
	startSide, endSide := computeSide(other, segment[0]), computeSide(other, segment[1])
	if startSide*endSide >= 0 || computeSide(segment, other[0])*computeSide(segment, other[1]) > 0 {
		return 0, false
	}
	return startSide / (startSide - endSide), true
}

// computeSide is positive to the left of segment, and proportional to the distance from it.
func computeSide(segment [2]orb.Point, point orb.Point) float64 {
	start, end := segment[0], segment[1]
	return (end[0]-start[0])*(point[1]-start[1]) - (end[1]-start[1])*(point[0]-start[0])
}
