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

// label names a summit.
type label struct {
	position        scene.Vector
	importance      float64
	name, elevation string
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
	summits = slices.DeleteFunc(summits, func(peak peaks.Peak) bool {
		return peak.ElevationM == nil || theme.name.KeepDrawable(peak.Name) == ""
	})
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
		if !math.IsNaN(groundsM[index]) {
			labels = append(labels, newLabel(theme, peak, flight.plane.ProjectPoint(peak.Lat, peak.Lon, groundsM[index])))
		}
	}
	return labels, nil
}

func newLabel(theme *theme, peak peaks.Peak, position scene.Vector) *label {
	elevation := theme.formatElevation(*peak.ElevationM)
	result := &label{
		position:   position,
		importance: peak.Importance,
		name:       theme.name.WrapText(theme.name.KeepDrawable(peak.Name), maxLabelWidth, 1)[0],
		elevation:  elevation.value + " " + elevation.unit,
	}
	halfWidth := max(theme.name.MeasureText(result.name), theme.detail.MeasureText(result.elevation))/2 + haloRadius
	result.rect = image.Rect(-halfWidth, nameBaseline+elevationBaseline, halfWidth, 0)
	return result
}

func (l *label) renderMasks(theme *theme) {
	l.ink = canvas.ComputeMask(l.rect, func(point canvas.Point) float64 {
		return symbolHalfWidth*(1+point.Y/symbolHeight) - math.Abs(point.X) + 0.5
	})
	addText := func(face *canvas.Face, text string, baseline int) {
		mask := face.RenderText(text)
		draw.Draw(l.ink, mask.Rect.Add(image.Pt(-face.MeasureText(text)/2, baseline)), mask, mask.Rect.Min, draw.Over)
	}
	addText(theme.name, l.name, nameBaseline)
	addText(theme.detail, l.elevation, elevationBaseline)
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
