package search

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzFoldedWordsHaveOnlyLettersDigitsAndMarks(f *testing.F) {
	for _, text := range []string{"Großer Löffler", "Pic d’Anie", "富士山", "100% _\\", "\x00\xff", "ǅ㎞½"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, word := range foldWords(text) {
			require.Regexp(t, `^[\pL\pN\pM]+$`, word)
		}
	})
}
