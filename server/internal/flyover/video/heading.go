package video

import (
	"image"

	"toposcope/server/internal/flyover/canvas"
)

const (
	headingMargin       = 36
	headingTop          = 28
	titleLineHeight     = 56
	longTitleLineHeight = 46
	maxTitleLineCount   = 3
	subtitleOffset      = 40
	// The scrim is the sky's gradient. It keeps the heading legible where a steep shot has no sky.
	scrimTopColor    canvas.Color = 0x8fbff0
	scrimBottomColor canvas.Color = 0xdce8f6
	scrimOpacity                  = 0.85
	scrimFadeHeight               = 90
)

// textItem is rendered text at its position in the frame.
type textItem struct {
	canvas.TextLine
	position image.Point
	color    canvas.Color
}

func drawTexts(frame *canvas.Canvas, items ...textItem) {
	for _, item := range items {
		frame.FillMask(item.Mask, item.position, item.color, 1)
	}
}

// heading is the title and subtitle at the top of every frame.
type heading struct {
	texts  []textItem
	bottom int
}

func newHeading(theme *theme, title, subtitle string) *heading {
	const maxWidth = frameWidth - 2*headingMargin
	result := &heading{bottom: headingTop}
	addLines := func(lines []canvas.TextLine, lineHeight int, color canvas.Color) {
		for _, line := range lines {
			result.bottom += lineHeight
			result.texts = append(result.texts, textItem{line, image.Pt(headingMargin, result.bottom), color})
		}
	}
	if lines := theme.title.RenderLines(title, maxWidth, maxTitleLineCount); len(lines) == 1 {
		addLines(lines, titleLineHeight, textColor)
	} else {
		addLines(theme.longTitle.RenderLines(title, maxWidth, maxTitleLineCount), longTitleLineHeight, textColor)
	}
	addLines(theme.subtitle.RenderLines(subtitle, maxWidth, 1), subtitleOffset, secondaryTextColor)
	return result
}

func (h *heading) drawOn(frame *canvas.Canvas) {
	bottom := float64(h.bottom)
	for y := range h.bottom + scrimFadeHeight {
		color := canvas.Mix(scrimTopColor, scrimBottomColor, canvas.ClampFraction(float64(y)/(bottom+scrimFadeHeight/2)))
		weight := uint64(canvas.FullWeight * scrimOpacity * canvas.Smoothstep(bottom+scrimFadeHeight, bottom-subtitleOffset, float64(y)))
		canvas.TintPixels(frame.GetRow(y), color, weight)
	}
	drawTexts(frame, h.texts...)
}
