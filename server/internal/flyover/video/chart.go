package video

import (
	"image"
	"math"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/flyover/scene"
)

const (
	chartLineWidth  = 3
	chartCursorSize = 14
	chartCasingSize = 20
	chartAreaAlpha  = 0.16
	// The lowest point stays this many pixels above the chart's base.
	chartFloorHeight = 8
	// A level route must not look mountainous.
	minChartSpanM = 100
)

// chart is the elevation profile, coloured up to the marker.
type chart struct {
	// points has one entry for each pixel column, and one for the right edge.
	points []canvas.Point
	area   *image.Alpha
}

func newChart(flight *flight, rect image.Rectangle) *chart {
	lowestM, highestM := math.Inf(1), math.Inf(-1)
	for _, point := range flight.Line {
		lowestM, highestM = min(lowestM, point.ElevationM), max(highestM, point.ElevationM)
	}
	pixelsPerM := float64(rect.Dy()-chartFloorHeight) / max(minChartSpanM, highestM-lowestM)
	points := make([]canvas.Point, rect.Dx()+1)
	for index := range points {
		riseM := flight.getStatistics(float64(index)/float64(rect.Dx())).elevationM - lowestM
		points[index] = canvas.Point{X: float64(rect.Min.X + index), Y: float64(rect.Max.Y-chartFloorHeight) - riseM*pixelsPerM}
	}
	area := canvas.ComputeMask(rect, func(point canvas.Point) float64 { return point.Y - points[int(point.X)-rect.Min.X].Y })
	return &chart{points: points, area: area}
}

func (c *chart) drawOn(frame *canvas.Canvas, stroke *canvas.Stroke, progress float64, color canvas.Color) {
	index, fraction := findInterval(len(c.points), progress)
	c.drawSection(frame, stroke, c.points[index:], remainingColor)
	c.drawSection(frame, stroke, c.points[:index+1], color)

	cursor := canvas.Point{X: c.points[index].X + fraction, Y: scene.Interpolate(c.points[index].Y, c.points[index+1].Y, fraction)}
	stroke.Reset(chartCasingSize)
	stroke.AddSegment(cursor, cursor)
	stroke.Paint(frame, chartCasingSize, white, 1)
	stroke.Paint(frame, chartCursorSize, color, 1)
}

func (c *chart) drawSection(frame *canvas.Canvas, stroke *canvas.Stroke, points []canvas.Point, color canvas.Color) {
	rect := image.Rect(int(points[0].X), c.area.Rect.Min.Y, int(points[len(points)-1].X), c.area.Rect.Max.Y)
	frame.FillMask(c.area.SubImage(rect).(*image.Alpha), image.Point{}, color, chartAreaAlpha)
	stroke.Reset(chartLineWidth)
	stroke.AddLine(points)
	stroke.Paint(frame, chartLineWidth, color, 1)
}
