// Package names generates unique Alpine-sounding names. Most of the island speaks German, the
// south-west French and the south-east Ladin.
package names

import (
	"math"
	"strconv"
	"strings"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/noise"
)

// languageBorderM is the y coordinate south of which names are French or Ladin.
const languageBorderM = -7_000

// Generator never returns a name twice.
type Generator struct {
	isUsed        map[string]bool
	stemUseCounts map[string]int
}

type candidateName struct{ name, stem string }

// NewGenerator returns a generator that has used no name.
func NewGenerator() *Generator {
	return &Generator{isUsed: map[string]bool{}, stemUseCounts: map[string]int{}}
}

// GenerateName returns a name in the language spoken at point, in metres from the island's centre.
// When the vocabulary is exhausted, it appends a number.
func (g *Generator) GenerateName(kind Kind, point orb.Point) string {
	language := selectVocabulary(point)
	candidates := g.listUnusedNames(language, kind, "")
	for number := 2; len(candidates) == 0; number++ {
		candidates = g.listUnusedNames(language, kind, " "+strconv.Itoa(number))
	}
	// The least used stem wins, and the hash breaks ties.
	best, minRank := candidates[0], math.Inf(1)
	for index, candidate := range candidates {
		if rank := float64(g.stemUseCounts[candidate.stem]) + noise.Hash(int(point[0]), int(point[1]), index); rank < minRank {
			best, minRank = candidate, rank
		}
	}
	g.isUsed[best.name] = true
	g.stemUseCounts[best.stem]++
	return best.name
}

// GenerateSubsidiaryName names a lower top after its main summit, as in "Kleines Firnhorn". It
// returns false if that name is in use or the grammatical gender of mainName is unknown.
func (g *Generator) GenerateSubsidiaryName(mainName string) (string, bool) {
	if strings.Contains(mainName, " ") {
		return "", false
	}
	for _, form := range subsidiaryForms {
		if name := form.adjective + " " + mainName; strings.HasSuffix(mainName, form.suffix) && !g.isUsed[name] {
			g.isUsed[name] = true
			return name, true
		}
	}
	return "", false
}

var subsidiaryForms = []struct{ suffix, adjective string }{
	{"spitze", "Kleine"}, {"spitze", "Hintere"}, {"wand", "Niedere"}, {"horn", "Kleines"},
	{"kogel", "Kleiner"}, {"kogel", "Vorderer"}, {"kopf", "Vorderer"}, {"turm", "Kleiner"},
	{"stein", "Kleiner"}, {"stock", "Hinterer"}, {"joch", "Niederes"},
}

func (g *Generator) listUnusedNames(language vocabulary, kind Kind, suffix string) []candidateName {
	var candidates []candidateName
	for _, pattern := range language.patterns[kind] {
		for _, stem := range language.stems {
			if name := strings.Replace(pattern, "*", stem, 1) + suffix; !g.isUsed[name] {
				candidates = append(candidates, candidateName{name, stem})
			}
		}
	}
	return candidates
}

func selectVocabulary(point orb.Point) vocabulary {
	switch {
	case point[1] > languageBorderM:
		return german
	case point[0] < 0:
		return french
	default:
		return ladin
	}
}
