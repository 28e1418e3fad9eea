package canvas

import (
	"bytes"
	"fmt"
	"io"
	"log"
	"log/slog"
	"slices"
	"strings"
	"sync"
	"unicode"

	"eliasnaur.com/font/roboto/robotobold"
	"eliasnaur.com/font/roboto/robotomedium"
	"github.com/go-text/typesetting/fontscan"
	"github.com/go-text/typesetting/language"
	"github.com/go-text/typesetting/shaping"
	"golang.org/x/text/unicode/norm"
)

// bundledFamily differs from "Roboto", so that no installed version takes its place.
const bundledFamily = "Toposcope Roboto"

// Fonts holds the bundled Roboto, which covers Latin, Greek and Cyrillic, and its fallbacks.
type Fonts struct {
	// mutex guards the other fields, which all keep state between calls.
	mutex     sync.Mutex
	fontMap   *fontscan.FontMap
	segmenter shaping.Segmenter
	shaper    shaping.HarfbuzzShaper
	wrapper   shaping.LineWrapper
}

// LoadFonts parses the bundled fonts.
func LoadFonts() (*Fonts, error) {
	fontMap := fontscan.NewFontMap(log.New(io.Discard, "", 0))
	for index, file := range [][]byte{robotobold.TTF, robotomedium.TTF} {
		if err := fontMap.AddFont(bytes.NewReader(file), fmt.Sprint(bundledFamily, index), bundledFamily); err != nil {
			return nil, fmt.Errorf("parse bundled font %d: %w", index, err)
		}
	}
	return &Fonts{fontMap: fontMap}, nil
}

// AddSystemFonts makes the installed fonts, if there are any, the fallbacks for other scripts.
func (f *Fonts) AddSystemFonts() {
	if err := f.fontMap.UseSystemFonts(""); err != nil {
		slog.Warn("videos show only Latin, Greek and Cyrillic text", "error", err)
	}
}

// keepDrawable returns text on one line. It leaves out emoji and other symbols that no font has,
// and each word with a letter that no font has.
func (f *Fonts) keepDrawable(text string) string {
	words := slices.DeleteFunc(strings.Fields(norm.NFC.String(text)), func(word string) bool {
		return strings.ContainsFunc(word, func(character rune) bool { return unicode.IsLetter(character) && !f.hasOutline(character) })
	})
	drawable := strings.Map(func(character rune) rune {
		// Joiners have no outline, but change the shapes of their neighbours.
		if unicode.Is(unicode.Join_Control, character) || f.hasOutline(character) {
			return character
		}
		return -1
	}, strings.Join(words, " "))
	return strings.Join(strings.Fields(drawable), " ")
}

func (f *Fonts) hasOutline(character rune) bool {
	if isEmojiPart(character) {
		return false
	}
	f.fontMap.SetScript(language.LookupScript(character))
	face := f.fontMap.ResolveFace(character)
	glyphID, hasGlyph := face.NominalGlyph(character)
	_, hasOutline := face.GlyphDataOutline(glyphID)
	return hasGlyph && hasOutline
}

// isEmojiPart avoids loading a colour emoji font, which is large and has no outlines.
func isEmojiPart(character rune) bool {
	const firstPictograph = '\u2300'
	return character >= firstPictograph && unicode.In(character, unicode.So, unicode.Sk, unicode.Variation_Selector)
}
