package canvas

import (
	"image"
	"math"
	"slices"

	"github.com/go-text/typesetting/di"
	"github.com/go-text/typesetting/font"
	"github.com/go-text/typesetting/font/opentype"
	"github.com/go-text/typesetting/fontscan"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
)

// haloGain gives strokes thinner than a pixel an opaque halo.
const haloGain = 2

// Face is a weight and a size of Fonts. It is safe for concurrent use.
type Face struct {
	Fonts  *Fonts
	Weight font.Weight
	SizePx int
}

// TextLine is rendered text. The origin of Mask is the left end of the baseline.
type TextLine struct {
	Mask  *image.Alpha
	Width int
}

// RenderLine renders text that the bundled font covers, and that is not blank.
func (f Face) RenderLine(text string) TextLine {
	return f.RenderLines(text, math.MaxInt32, 1)[0]
}

// RenderLines wraps text, and marks a cut with an ellipsis. It returns no line if nothing is drawable.
func (f Face) RenderLines(text string, maxWidth, maxLineCount int) []TextLine {
	f.Fonts.mutex.Lock()
	defer f.Fonts.mutex.Unlock()
	f.Fonts.fontMap.SetQuery(fontscan.Query{Families: []string{bundledFamily}, Aspect: font.Aspect{Weight: f.Weight}})
	characters := []rune(f.Fonts.keepDrawable(text))
	if len(characters) == 0 {
		return nil
	}
	direction := f.splitRuns(characters, di.DirectionLTR)[0].Direction
	config := shaping.WrapConfig{Direction: direction, TruncateAfterLines: maxLineCount, Truncator: f.shapeRuns([]rune("…"), direction)[0]}
	lines, _ := f.Fonts.wrapper.WrapParagraph(config, maxWidth, characters, shaping.NewSliceIterator(f.shapeRuns(characters, direction)))
	rendered := make([]TextLine, len(lines))
	for index, line := range lines {
		rendered[index] = f.rasterizeLine(line)
	}
	return rendered
}

// splitRuns splits characters where their direction, script or font changes.
func (f Face) splitRuns(characters []rune, direction di.Direction) []shaping.Input {
	input := shaping.Input{Text: characters, RunEnd: len(characters), Direction: direction, Size: fixed.I(f.SizePx)}
	return f.Fonts.segmenter.Split(input, f.Fonts.fontMap)
}

func (f Face) shapeRuns(characters []rune, direction di.Direction) []shaping.Output {
	var runs []shaping.Output
	for _, input := range f.splitRuns(characters, direction) {
		runs = append(runs, f.Fonts.shaper.Shape(input))
	}
	return runs
}

func (f Face) rasterizeLine(line shaping.Line) TextLine {
	slices.SortFunc(line, func(a, b shaping.Output) int { return int(a.VisualIndex - b.VisualIndex) })
	var width, ascent, descent fixed.Int26_6
	for _, run := range line {
		width, ascent, descent = width+run.Advance, max(ascent, run.GlyphBounds.Ascent), max(descent, -run.GlyphBounds.Descent)
	}
	// A glyph can reach beyond its advance.
	overhang := f.SizePx / 4
	mask := image.NewAlpha(image.Rect(-overhang, -ascent.Ceil(), width.Ceil()+overhang, descent.Ceil()))
	rasterizer := vector.NewRasterizer(mask.Rect.Dx(), mask.Rect.Dy())
	pen := fixed.P(-mask.Rect.Min.X, -mask.Rect.Min.Y)
	for _, run := range line {
		for _, glyph := range run.Glyphs {
			f.traceGlyph(rasterizer, run.Face, glyph.GlyphID, pen.Add(fixed.Point26_6{X: glyph.XOffset, Y: -glyph.YOffset}))
			pen.X += glyph.Advance
		}
	}
	rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
	return TextLine{Mask: mask, Width: width.Ceil()}
}

func (f Face) traceGlyph(rasterizer *vector.Rasterizer, face *font.Face, glyphID font.GID, origin fixed.Point26_6) {
	// Glyph 0 is the box that stands for a missing character.
	if glyphID == 0 {
		return
	}
	outline, _ := face.GlyphDataOutline(glyphID)
	scale := float32(f.SizePx) / float32(face.Upem())
	for _, segment := range outline.Segments {
		var x, y [len(segment.Args)]float32
		for index, point := range segment.Args {
			x[index], y[index] = float32(origin.X)/64+point.X*scale, float32(origin.Y)/64-point.Y*scale
		}
		switch segment.Op {
		case opentype.SegmentOpMoveTo:
			rasterizer.ClosePath()
			rasterizer.MoveTo(x[0], y[0])
		case opentype.SegmentOpLineTo:
			rasterizer.LineTo(x[0], y[0])
		case opentype.SegmentOpQuadTo:
			rasterizer.QuadTo(x[0], y[0], x[1], y[1])
		case opentype.SegmentOpCubeTo:
			rasterizer.CubeTo(x[0], y[0], x[1], y[1], x[2], y[2])
		}
	}
	rasterizer.ClosePath()
}

// DilateMask returns mask widened by radius pixels, for a halo.
func DilateMask(mask *image.Alpha, radius int) *image.Alpha {
	dilated := image.NewAlpha(mask.Rect.Inset(-radius))
	for offsetY := -radius; offsetY <= radius; offsetY++ {
		for offsetX := -radius; offsetX <= radius; offsetX++ {
			weight := int(FullWeight * ClampFraction(float64(radius)+1.2-math.Hypot(float64(offsetX), float64(offsetY))))
			for y := mask.Rect.Min.Y; y < mask.Rect.Max.Y; y++ {
				row := dilated.Pix[dilated.PixOffset(mask.Rect.Min.X+offsetX, y+offsetY):]
				for x, alpha := range mask.Pix[mask.PixOffset(mask.Rect.Min.X, y):][:mask.Rect.Dx()] {
					row[x] = max(row[x], uint8(min(math.MaxUint8, haloGain*int(alpha))*weight/FullWeight))
				}
			}
		}
	}
	return dilated
}
