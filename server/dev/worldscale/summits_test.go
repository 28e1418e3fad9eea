package main

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGenerateSummitsYieldsTheRequestedCount(t *testing.T) {
	assert.Len(t, slices.Collect(generateSummits(1234, defaultSeed)), 1234)
}

func TestGenerateSummitsRepeatsWithTheSameSeed(t *testing.T) {
	assert.Equal(t, slices.Collect(generateSummits(100, 7)), slices.Collect(generateSummits(100, 7)))
}
