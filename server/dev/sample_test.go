package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/dataset"
)

var sampleTerrainSource = dataset.Source{Kind: "terrain", Attribution: "Fictional sample data"}

func TestIsSampleRequiredForEmptyDatabase(t *testing.T) {
	assert.True(t, isSampleRequired(nil))
}

func TestIsSampleRequiredAfterInterruptedLoad(t *testing.T) {
	assert.True(t, isSampleRequired([]dataset.Source{{Kind: "osm"}, sampleTerrainSource, pendingSampleSource}))
}

func TestIsSampleRequiredIsFalseAfterCompleteLoad(t *testing.T) {
	assert.False(t, isSampleRequired([]dataset.Source{sampleTerrainSource, {Kind: "osm", Attribution: "Fictional sample data"}}))
}

func TestIsSampleRequiredIsFalseWithImportedTerrain(t *testing.T) {
	assert.False(t, isSampleRequired([]dataset.Source{{Kind: "terrain", Name: "N47E011.tif"}}))
}
