package video

import (
	"image"
	"math"
	"strings"

	"toposcope/server/internal/flyover/canvas"
)

const (
	brandName = "Toposcope"

	panelMargin      = 28
	panelRadius      = 28
	panelHeight      = 208
	contentLeft      = 60
	contentRight     = frameWidth - contentLeft
	columnWidth      = 208
	unitGap          = 6
	creditGap        = 16
	creditLineHeight = 19
	maxCreditLines   = 3

	// These are measured from the top of the panel.
	valueBaseline   = 62
	captionBaseline = 89
	chartTop        = 106
	chartBottom     = 164
	creditBaseline  = 191
)

var captions = [...]string{"Distance", "Elevation", "Ascent"}

// panel is the card with the statistics, the elevation chart and the credits.
type panel struct {
	theme      *theme
	flight     *flight
	top        int
	background *image.Alpha
	texts      []textItem
	chart      *chart
}

func newPanel(theme *theme, flight *flight, attributions []string) *panel {
	brand := theme.name.RenderLine(brandName)
	brandLeft := contentRight - brand.Width
	creditLines := theme.credit.RenderLines(strings.Join(attributions, " · "), brandLeft-creditGap-contentLeft, maxCreditLines)
	top := frameHeight - panelMargin - panelHeight - max(0, len(creditLines)-1)*creditLineHeight

	texts := []textItem{{brand, image.Pt(brandLeft, top+creditBaseline), brandColor}}
	for index, line := range creditLines {
		position := image.Pt(contentLeft, top+creditBaseline+index*creditLineHeight)
		texts = append(texts, textItem{line, position, captionColor})
	}
	for index, caption := range captions {
		position := image.Pt(contentLeft+index*columnWidth, top+captionBaseline)
		texts = append(texts, textItem{theme.caption.RenderLine(caption), position, captionColor})
	}
	return &panel{
		theme:      theme,
		flight:     flight,
		top:        top,
		background: computeRoundedMask(image.Rect(panelMargin, top, frameWidth-panelMargin, frameHeight-panelMargin)),
		texts:      texts,
		chart:      newChart(flight, image.Rect(contentLeft, top+chartTop, contentRight, top+chartBottom)),
	}
}

func computeRoundedMask(rect image.Rectangle) *image.Alpha {
	inner := rect.Inset(panelRadius)
	return canvas.ComputeMask(rect, func(point canvas.Point) float64 {
		offsetX := max(0, float64(inner.Min.X)-point.X, point.X-float64(inner.Max.X))
		offsetY := max(0, float64(inner.Min.Y)-point.Y, point.Y-float64(inner.Max.Y))
		return panelRadius + 0.5 - math.Hypot(offsetX, offsetY)
	})
}

func (p *panel) drawOn(frame *canvas.Canvas, stroke *canvas.Stroke, progress float64) {
	frame.FillMask(p.background, image.Point{}, white, 1)
	drawTexts(frame, p.texts...)
	current := p.flight.getStatistics(progress)
	quantities := [len(captions)]quantity{
		p.theme.formatDistance(current.distanceM),
		p.theme.formatElevation(current.elevationM),
		p.theme.formatElevation(current.ascentM),
	}
	for index, quantity := range quantities {
		position := image.Pt(contentLeft+index*columnWidth, p.top+valueBaseline)
		value, unit := p.theme.title.RenderLine(quantity.value), p.theme.subtitle.RenderLine(quantity.unit)
		drawTexts(frame, textItem{value, position, textColor}, textItem{unit, position.Add(image.Pt(value.Width+unitGap, 0)), captionColor})
	}
	p.chart.drawOn(frame, stroke, progress, p.theme.lineColor)
}
