package names

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

func TestGenerateNameStaysUniqueWhenVocabularyIsExhausted(t *testing.T) {
	generator := NewGenerator()

	distinctNames := map[string]bool{}
	for range 300 {
		distinctNames[generator.GenerateName(Lake, orb.Point{})] = true
	}

	assert.Len(t, distinctNames, 300)
}

func TestGenerateNameUsesFrenchInSouthWest(t *testing.T) {
	assert.Regexp(t, "^Lac de ", NewGenerator().GenerateName(Lake, orb.Point{-10_000, -10_000}))
}

func TestGenerateSubsidiaryNameMatchesGender(t *testing.T) {
	name, _ := NewGenerator().GenerateSubsidiaryName("Firnhorn")

	assert.Equal(t, "Kleines Firnhorn", name)
}
