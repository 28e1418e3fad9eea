package video

import (
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/flyover/canvas"
)

var labelArea = image.Rect(0, 0, frameWidth, frameHeight)

func buildSighting(score float64) sighting {
	return sighting{label: &label{rect: image.Rect(-50, -60, 50, 0)}, point: canvas.Point{X: 300, Y: 300}, score: score}
}

func repeatPreview(count int, sightings ...sighting) [][]sighting {
	return slices.Repeat([][]sighting{sightings}, count)
}

func TestPlanLabelsFadesALabelIn(t *testing.T) {
	summit := buildSighting(1)

	planLabels([]*label{summit.label}, slices.Concat(repeatPreview(1), repeatPreview(20, summit)), labelArea)

	assert.InDeltaSlice(t, []float64{0, 0, 0.33, 0.67, 1, 1}, summit.opacities[:6], 0.01)
}

func TestPlanLabelsOmitsASummitInViewForOneSecond(t *testing.T) {
	summit := buildSighting(1)
	previews := slices.Concat(repeatPreview(5), repeatPreview(10, summit), repeatPreview(5))

	assert.Empty(t, planLabels([]*label{summit.label}, previews, labelArea))
}

func TestPlanLabelsKeepsAShownLabelWhenAnotherOverlapsIt(t *testing.T) {
	minor, major := buildSighting(0.2), buildSighting(0.9)
	previews := slices.Concat(repeatPreview(5, minor), repeatPreview(20, minor, major))

	assert.Equal(t, []*label{minor.label}, planLabels([]*label{minor.label, major.label}, previews, labelArea))
}

func TestPlanLabelsShowsNoNewLabelUnderTheMarker(t *testing.T) {
	summit := buildSighting(1)
	summit.isUnderMarker = true

	assert.Empty(t, planLabels([]*label{summit.label}, repeatPreview(20, summit), labelArea))
}
