package canvas

import (
	"bytes"
	"testing"

	arabic "eliasnaur.com/font/noto/sans/arabic/bold"
	"github.com/go-text/typesetting/font"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// loadFace returns a face whose only fallback is Arabic.
func loadFace(t *testing.T) Face {
	fonts, err := LoadFonts()
	require.NoError(t, err)
	require.NoError(t, fonts.fontMap.AddFont(bytes.NewReader(arabic.TTF), "arabic", ""))
	return Face{Fonts: fonts, Weight: font.WeightBold, SizePx: 20}
}

func TestKeepDrawable(t *testing.T) {
	fonts := loadFace(t).Fonts
	for text, expected := range map[string]string{
		"a'; $(x) %{n} <b> © 30° №5": "a'; $(x) %{n} <b> © 30° №5",
		"Grießkar Écrins Łomnica":    "Grießkar Écrins Łomnica",
		"Όλυμπος Эльбрус":            "Όλυμπος Эльбрус",
		"دماوند":                     "دماوند",
		"Piz Palu\u0308":             "Piz Palü",
		"Evening\nride\U0001F6B4 2":  "Evening ride 2",
		"Fuji (富士山)":                 "Fuji",
	} {
		assert.Equal(t, expected, fonts.keepDrawable(text))
	}
}

func TestRenderLinesBreaksAtSpaces(t *testing.T) {
	face := loadFace(t)

	lines := face.RenderLines("Around the Karwendel", 140, 2)

	assert.Equal(t, []TextLine{face.RenderLine("Around the"), face.RenderLine("Karwendel")}, lines)
}

func TestRenderLinesMarksACut(t *testing.T) {
	face := loadFace(t)

	assert.Equal(t, []TextLine{face.RenderLine("Around the K…")}, face.RenderLines("Around the Karwendel", 140, 1))
}

func TestRenderLinesJoinsArabicLetters(t *testing.T) {
	face := loadFace(t)

	assert.Less(t, face.RenderLine("سسس").Width, 3*face.RenderLine("س").Width-5)
}

func TestRenderLinesReturnsNoLineForAScriptWithoutFont(t *testing.T) {
	assert.Empty(t, loadFace(t).RenderLines("富士山", 140, 1))
}

func TestRenderLinesAcceptsInvisibleText(t *testing.T) {
	assert.NotPanics(t, func() { loadFace(t).RenderLines("\u200d\x00\u202e", 140, 1) })
}
