package search

import (
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFoldWordsMatchesTheSharedCases(t *testing.T) {
	content, err := os.ReadFile("../../api/search-folding.json")
	require.NoError(t, err)
	var testCases []struct{ Text, Folded string }
	require.NoError(t, json.Unmarshal(content, &testCases))

	for _, testCase := range testCases {
		assert.Equal(t, testCase.Folded, strings.Join(foldWords(testCase.Text), " "))
	}
}

func TestBuildKeysCoversWordStartsAndGenericEndings(t *testing.T) {
	assert.Equal(t, keyWeights{"hohegeigenspitze": 1, "geigenspitze": 0.85, "spitze": 0.7}, buildKeys("Hohe Geigenspitze", nil))
}

func TestBuildKeysKeepsTheHighestWeightOfAKey(t *testing.T) {
	assert.Equal(t, keyWeights{"mounteverest": 1, "everest": 0.9}, buildKeys("Mount Everest", []string{"Everest"}))
}

func TestBuildKeysTruncatesALongName(t *testing.T) {
	assert.Equal(t, keyWeights{strings.Repeat("я", 40): 1}, buildKeys(strings.Repeat("Я", 5000), nil))
}

func TestListTypoVariantsIsEmptyForThreeCharacters(t *testing.T) {
	assert.Empty(t, ListTypoVariants("piz"))
}
