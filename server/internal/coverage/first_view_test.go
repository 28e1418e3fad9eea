package coverage

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/peaks"
)

func TestSelectViewpointPrefersImportantCentralSummit(t *testing.T) {
	summits := make([]peaks.Peak, 25)
	for index := range summits {
		summits[index] = peaks.Peak{Lon: float64(index), Importance: 0.3}
	}
	summits[0].Importance, summits[13].Importance = 0.9, 0.5

	assert.Equal(t, 13.0, selectViewpoint(summits).Lon)
}

func TestSelectBearingFacesMostImportantSummits(t *testing.T) {
	viewpoint := peaks.Peak{ID: "viewpoint", Importance: 1}
	summits := []peaks.Peak{viewpoint, {ID: "north", Lat: 0.1, Importance: 0.4}, {ID: "west", Lon: -0.1, Importance: 0.8}}

	assert.Equal(t, 270.0, selectBearingDeg(viewpoint, summits))
}
