// Package search finds catalogue entries by name through the table search_keys.
package search

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var (
	// These lower-case letters do not decompose into a base letter and a mark.
	letterReplacer = strings.NewReplacer(
		"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "đ", "d", "ð", "d", "þ", "th", "ł", "l", "ħ", "h", "ı", "i", "ς", "σ",
	)
	// An elision separates words ("d'Argentière"); another apostrophe does not ("King's").
	elisionPattern     = regexp.MustCompile(`([dl])['’]([aeiouh])`)
	apostropheReplacer = strings.NewReplacer("'", "", "’", "", "‘", "", "ʻ", "", "ʼ", "")
	umlautReplacer     = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "Ä", "Ae", "Ö", "Oe", "Ü", "Ue")
)

// foldWords reduces a name or a query to lower-case words without diacritics. The app applies the
// same rule; api/search-folding.json holds the cases of both.
func foldWords(text string) []string {
	text = letterReplacer.Replace(strings.Map(dropNonspacingMark, strings.ToLower(norm.NFKD.String(text))))
	if strings.ContainsAny(text, "'’") {
		text = elisionPattern.ReplaceAllString(text, "$1 $2")
	}
	return strings.FieldsFunc(apostropheReplacer.Replace(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark)
	})
}

func dropNonspacingMark(character rune) rune {
	if unicode.Is(unicode.Mn, character) {
		return -1
	}
	return character
}

// listSpellings returns name and, where it has an umlaut, its spelling with ae, oe and ue.
func listSpellings(name string) []string {
	if transliterated := umlautReplacer.Replace(name); transliterated != name {
		return []string{name, transliterated}
	}
	return []string{name}
}

// FoldNames returns every spelling of names, folded and without spaces. None is empty.
func FoldNames(names []string) []string {
	var foldedNames []string
	for _, name := range names {
		for _, spelling := range listSpellings(name) {
			if words := foldWords(spelling); len(words) > 0 {
				foldedNames = append(foldedNames, joinKey(words))
			}
		}
	}
	return foldedNames
}
