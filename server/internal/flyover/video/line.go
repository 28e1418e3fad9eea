package video

import (
	"math"
	"slices"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/flyover/scene"
)

// Widths and sizes are in pixels.
const (
	lineWidth        = 8
	lineCasingWidth  = 13
	aheadWidth       = 4
	aheadCasingWidth = 7.5
	markerSize       = 23
	markerCasingSize = 32
	markerHaloSize   = 62
	endSize          = 10
	endCasingSize    = 20
	// The drawn ground is coarser than the ground under the line, and can lie slightly above it.
	lineDepthTolerance = 0.05
	// A segment with an end this far outside the frame is left out.
	lineCullMargin = 400
	// Shorter segments are merged, because each costs the area of its round ends.
	minSegmentLength = 2
)

// linePainter draws the line in screen space, so that its width does not change with distance.
type linePainter struct {
	*frameBuffers
	flight *flight
	camera *scene.Camera
	color  canvas.Color
}

func (p linePainter) drawLine(progress float64) {
	positions := p.flight.positions
	index, _ := findInterval(len(positions), progress)
	marker := p.flight.getMarker(progress)

	p.traceSection(slices.Concat([]scene.Vector{marker}, positions[index+1:]), index, aheadCasingWidth)
	p.stroke.Paint(p.overlay, aheadCasingWidth, p.color, 0.8)
	p.stroke.Paint(p.overlay, aheadWidth, white, 1)

	p.traceSection(slices.Concat(positions[:index+1], []scene.Vector{marker}), 0, lineCasingWidth)
	p.stroke.Paint(p.overlay, lineCasingWidth, white, 1)
	p.stroke.Paint(p.overlay, lineWidth, p.color, 1)

	for _, end := range []scene.Vector{positions[0], positions[len(positions)-1]} {
		if point := p.camera.ProjectPoint(end); p.isVisible(point) {
			p.traceDisc(point, endCasingSize)
			p.stroke.Paint(p.overlay, endCasingSize, white, 1)
			p.stroke.Paint(p.overlay, endSize, textColor, 1)
		}
	}
}

func (p linePainter) drawMarker(progress float64) {
	point := p.camera.ProjectPoint(p.flight.getMarker(progress))
	if !point.IsInFront() {
		return
	}
	p.traceDisc(point, markerHaloSize)
	p.stroke.Paint(p.overlay, markerHaloSize, p.color, 0.22)
	p.stroke.Paint(p.overlay, markerCasingSize, white, 1)
	p.stroke.Paint(p.overlay, markerSize, p.color, 1)
}

// traceSection traces the visible segments of positions, the first of which is firstSegment of the line.
func (p linePainter) traceSection(positions []scene.Vector, firstSegment int, width float64) {
	p.stroke.Reset(width)
	line := p.flight.Line[firstSegment:]
	from := p.camera.ProjectPoint(positions[0])
	for index, position := range positions[1:] {
		to := p.camera.ProjectPoint(position)
		isGap := line[index+1].DistanceM == line[index].DistanceM
		if !isGap && p.isVisible(from) && p.isVisible(to) {
			if math.Hypot(to.X-from.X, to.Y-from.Y) < minSegmentLength {
				continue
			}
			p.stroke.AddSegment(from.Point, to.Point)
		}
		from = to
	}
}

func (p linePainter) traceDisc(center scene.Projection, size float64) {
	p.stroke.Reset(size)
	p.stroke.AddSegment(center.Point, center.Point)
}

func (p linePainter) isVisible(point scene.Projection) bool {
	isNearFrame := min(point.X, point.Y, frameWidth-point.X, frameHeight-point.Y) > -lineCullMargin
	return point.IsInFront() && isNearFrame && !p.depths.IsHidden(point, lineDepthTolerance)
}
