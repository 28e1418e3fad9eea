package paths

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/polyline"
)

const maxBridgeLengthM = 24

type span struct {
	line     orb.LineString
	isBridge bool
}

// splitAtBridges cuts a short bridge out of line wherever it crosses one of rivers.
func splitAtBridges(line orb.LineString, rivers []orb.LineString) []span {
	riverSegments := selectSegments(rivers, line.Bound())
	var spans []span
	approach := orb.LineString{line[0]}
	for index := 1; index < len(line); index++ {
		if bridge := findBridge(line[index-1], line[index], riverSegments); bridge != nil {
			spans = append(spans, span{line: append(approach, bridge[0])}, span{line: bridge, isBridge: true})
			approach = orb.LineString{bridge[1]}
		}
		approach = append(approach, line[index])
	}
	return append(spans, span{line: approach})
}

// findBridge returns a bridge strictly between start and end, or nil if no river crosses there.
func findBridge(start, end orb.Point, riverSegments [][2]orb.Point) orb.LineString {
	for _, riverSegment := range riverSegments {
		if fraction, isCrossing := polyline.FindIntersection([2]orb.Point{start, end}, riverSegment); isCrossing {
			margin := maxBridgeLengthM / 2 / planar.Distance(start, end)
			return orb.LineString{
				polyline.Interpolate(start, end, min(max(fraction-margin, 0.05), 0.9)),
				polyline.Interpolate(start, end, max(min(fraction+margin, 0.95), 0.1)),
			}
		}
	}
	return nil
}

// selectSegments returns the segments of lines that overlap bound on the x axis.
func selectSegments(lines []orb.LineString, bound orb.Bound) [][2]orb.Point {
	var segments [][2]orb.Point
	for _, line := range lines {
		for index := 1; index < len(line); index++ {
			start, end := line[index-1], line[index]
			if max(start[0], end[0]) >= bound.Left() && min(start[0], end[0]) <= bound.Right() {
				segments = append(segments, [2]orb.Point{start, end})
			}
		}
	}
	return segments
}
