package canvas

import (
	"fmt"
	"image"
	"math"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
	"golang.org/x/text/unicode/norm"
)

// At this resolution a font's size in points equals its size in pixels.
const pixelsPerInch = 72

// haloGain gives strokes thinner than a pixel an opaque halo.
const haloGain = 2

// Face is a font at one size. It is safe for concurrent use.
type Face struct {
	mutex sync.Mutex
	face  font.Face
}

// NewFace parses a TrueType file.
func NewFace(trueType []byte, sizePx float64) (*Face, error) {
	parsed, err := opentype.Parse(trueType)
	if err != nil {
		return nil, fmt.Errorf("parse font: %w", err)
	}
	face, err := opentype.NewFace(parsed, &opentype.FaceOptions{Size: sizePx, DPI: pixelsPerInch})
	if err != nil {
		return nil, fmt.Errorf("scale font to %g px: %w", sizePx, err)
	}
	return &Face{face: face}, nil
}

// KeepDrawable returns text on one line, without the characters that the font lacks.
func (f *Face) KeepDrawable(text string) string {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	drawable := strings.Map(func(character rune) rune {
		if _, hasGlyph := f.face.GlyphAdvance(character); unicode.IsSpace(character) || hasGlyph {
			return character
		}
		return -1
	}, norm.NFC.String(text))
	return strings.Join(strings.Fields(drawable), " ")
}

// MeasureText returns the width of text in pixels.
func (f *Face) MeasureText(text string) int {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return font.MeasureString(f.face, text).Ceil()
}

// WrapText breaks text at spaces, or within a word that fills a line. An ellipsis marks a cut.
func (f *Face) WrapText(text string, maxWidth, maxLineCount int) []string {
	if f.MeasureText(text) <= maxWidth {
		return []string{text}
	}
	characters := []rune(text)
	for len(characters) > 1 && f.MeasureText(string(characters)+"…") > maxWidth {
		characters = characters[:len(characters)-1]
	}
	line := string(characters)
	if maxLineCount == 1 {
		return []string{strings.TrimSpace(line) + "…"}
	}
	if spaceIndex := strings.LastIndex(line, " "); spaceIndex > 0 {
		line = line[:spaceIndex]
	}
	return append([]string{line}, f.WrapText(strings.TrimSpace(text[len(line):]), maxWidth, maxLineCount-1)...)
}

// RenderText returns the mask of text, with its origin at the start of the baseline.
func (f *Face) RenderText(text string) *image.Alpha {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	bounds, _ := font.BoundString(f.face, text)
	mask := image.NewAlpha(image.Rect(bounds.Min.X.Floor(), bounds.Min.Y.Floor(), bounds.Max.X.Ceil(), bounds.Max.Y.Ceil()))
	drawer := font.Drawer{Dst: mask, Src: image.Opaque, Face: f.face}
	drawer.DrawString(text)
	return mask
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
