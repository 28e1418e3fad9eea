package search

import (
	"slices"
	"strings"
)

// minTypoKeyLength is the shortest key that is corrected. One edit turns a shorter one into too many names.
const minTypoKeyLength = 4

// alphabets lists the folded letters of the scripts in which a missing or wrong letter is corrected.
var alphabets = []string{"abcdefghijklmnopqrstuvwxyz", "абвгдежзиклмнопрстуфхцчшщъыьэюяієј", "αβγδεζηθικλμνξοπρστυφχψω"}

// ListTypoVariants returns the prefixes that one deletion, transposition, substitution or insertion
// makes of key.
func ListTypoVariants(key string) []string {
	characters := strings.Split(key, "")
	if len(characters) < minTypoKeyLength {
		return nil
	}
	letters := selectLetters(key)
	lastIndex := len(characters) - 1
	// Deleting the last character gives a prefix of every other edit at that index.
	variants := []string{strings.Join(characters[:lastIndex], "")}
	for index := range lastIndex {
		head, tail := strings.Join(characters[:index], ""), strings.Join(characters[index+2:], "")
		current, next := characters[index], characters[index+1]
		variants = append(variants, head+next+tail, head+next+current+tail)
		for _, letter := range letters {
			variants = append(variants, head+letter+next+tail, head+letter+current+next+tail)
		}
	}
	slices.Sort(variants)
	return slices.Compact(variants)
}

func selectLetters(key string) []string {
	for _, alphabet := range alphabets {
		if strings.ContainsAny(key, alphabet) {
			return strings.Split(alphabet, "")
		}
	}
	return nil
}
