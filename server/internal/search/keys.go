package search

import (
	"slices"
	"strings"
)

const (
	// maxKeyLength, in characters, bounds the size of an index row and the number of typo variants.
	maxKeyLength = 40

	// The weight of a key is the product of the factors that apply. The start of the main name has 1.
	alternateNameFactor = 0.9
	laterWordFactor     = 0.85
	endingFactor        = 0.7
)

// genericEndings lists the folded words that compound names end with.
var genericEndings = strings.Fields(`
	spitze spitz kogel kofel kopf horn berg stein stock joch wand hutte haus alm bahn lift
	tind tinden fjell fjellet toppen`)

// joinKey omits spaces, so that "Serles Spitze" and "Serlesspitze" match each other.
func joinKey(words []string) string {
	characters := []rune(strings.Join(words, ""))
	return string(characters[:min(len(characters), maxKeyLength)])
}

// keyWeights maps each key of an entry to its highest weight.
type keyWeights map[string]float64

// buildKeys returns a key per word start and generic ending: the rest of the name from there on.
func buildKeys(name string, alternateNames []string) keyWeights {
	keys := keyWeights{}
	keys.addName(name, 1)
	for _, alternateName := range alternateNames {
		keys.addName(alternateName, alternateNameFactor)
	}
	return keys
}

func (keys keyWeights) addName(name string, weight float64) {
	for _, spelling := range listSpellings(name) {
		words := foldWords(spelling)
		wordWeight := weight
		for index, word := range words {
			keys.addKey(words[index:], wordWeight)
			if ending, ok := findGenericEnding(word); ok {
				keys.addKey(slices.Concat([]string{ending}, words[index+1:]), weight*endingFactor)
			}
			wordWeight = weight * laterWordFactor
		}
	}
}

func (keys keyWeights) addKey(words []string, weight float64) {
	key := joinKey(words)
	keys[key] = max(keys[key], weight)
}

func findGenericEnding(word string) (string, bool) {
	for _, ending := range genericEndings {
		if strings.HasSuffix(word, ending) {
			return ending, true
		}
	}
	return "", false
}
