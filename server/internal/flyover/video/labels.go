package video

import (
	"context"
	"image"
	"image/draw"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/flyover/scene"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/peaks"
)

const (
	maxPeakCount = 300
	// These are in pixels. The baselines are relative to the summit.
	maxLabelWidth     = 300
	nameBaseline      = -41
	elevationBaseline = -21
	symbolHeight      = 13
	symbolHalfWidth   = 8
	haloRadius        = 2
	haloOpacity       = 0.92
)

var symbolRect = image.Rect(-symbolHalfWidth, -symbolHeight, symbolHalfWidth, 0)

// label names a summit.
type label struct {
	position        scene.Vector
	importance      float64
	name, elevation canvas.TextLine
	// rect is relative to the summit's position in the frame, as are the masks.
	rect image.Rectangle
	// opacities has a value for each preview.
	opacities []float64
	ink, halo *image.Alpha
}

// loadLabels returns the most important summits around the line.
func loadLabels(ctx context.Context, sources Sources, flight *flight, theme *theme) ([]*label, error) {
	var positions orb.MultiPoint
	for _, position := range flight.positions {
		positions = append(positions, orb.Point{position.X, position.Y})
	}
	chase, _ := flight.getPose(0.5)
	bound := flight.plane.UnprojectBound(positions.Bound().Pad(getMaxLabelDepthM(chase.RangeM) - chase.RangeM))
	summits, err := sources.Peaks.ListPeaks(ctx, geo.NewBBox(bound), maxPeakCount)
	if err != nil {
		return nil, err
	}
	summits = slices.DeleteFunc(summits, func(peak peaks.Peak) bool { return peak.ElevationM == nil })
	points := make([]orb.Point, len(summits))
	for index, peak := range summits {
		points[index] = orb.Point{peak.Lon, peak.Lat}
	}
	// The terrain model reads summits low, so a label at the catalogue's elevation would float.
	groundsM, err := sources.Terrain.SampleElevations(ctx, points)
	if err != nil {
		return nil, err
	}
	var labels []*label
	for index, peak := range summits {
		names := theme.name.RenderLines(peak.Name, maxLabelWidth, 1)
		if len(names) == 0 || math.IsNaN(groundsM[index]) {
			continue
		}
		quantity := theme.formatElevation(*peak.ElevationM)
		name, elevation := names[0], theme.detail.RenderLine(quantity.value+" "+quantity.unit)
		labels = append(labels, &label{
			position:   flight.plane.ProjectPoint(peak.Lat, peak.Lon, groundsM[index]),
			importance: peak.Importance,
			name:       name,
			elevation:  elevation,
			rect:       symbolRect.Union(centerText(name, nameBaseline)).Union(centerText(elevation, elevationBaseline)),
		})
	}
	return labels, nil
}

// centerText returns where the mask of text lies in a label.
func centerText(text canvas.TextLine, baseline int) image.Rectangle {
	return text.Mask.Rect.Add(image.Pt(-text.Width/2, baseline))
}

func (l *label) renderMasks() {
	l.ink = canvas.ComputeMask(l.rect, func(point canvas.Point) float64 {
		return symbolHalfWidth*(1+point.Y/symbolHeight) - math.Abs(point.X) + 0.5
	})
	draw.Draw(l.ink, centerText(l.name, nameBaseline), l.name.Mask, l.name.Mask.Rect.Min, draw.Over)
	draw.Draw(l.ink, centerText(l.elevation, elevationBaseline), l.elevation.Mask, l.elevation.Mask.Rect.Min, draw.Over)
	l.halo = canvas.DilateMask(l.ink, haloRadius)
}

func (l *label) drawOn(frame *canvas.Canvas, camera *scene.Camera, time float64) {
	index, fraction := findInterval(len(l.opacities), time)
	opacity := scene.Interpolate(l.opacities[index], l.opacities[index+1], fraction)
	point := camera.ProjectPoint(l.position)
	if opacity == 0 || !point.IsInFront() {
		return
	}
	frame.FillMaskAt(l.halo, point.Point, white, haloOpacity*opacity)
	frame.FillMaskAt(l.ink, point.Point, textColor, opacity)
}
