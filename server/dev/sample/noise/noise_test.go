package noise

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFieldIsContinuousAcrossLatticeCells(t *testing.T) {
	field := Field{Seed: 1, WavelengthM: 100, OctaveCount: 3, Gain: 0.5}

	for xM := -300.0; xM < 300; xM += 0.5 {
		assert.InDelta(t, field.Sample(xM, 40), field.Sample(xM+0.5, 40), 0.03)
	}
}

func TestSmoothstepFallsWhenStartExceedsEnd(t *testing.T) {
	assert.Equal(t, []float64{1, 0.5, 0}, []float64{Smoothstep(10, 0, -5), Smoothstep(10, 0, 5), Smoothstep(10, 0, 15)})
}
