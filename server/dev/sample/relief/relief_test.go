package relief

import (
	"runtime"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/dev/sample/raster"
)

func generateCoarseRelief(processorCount int) *raster.Grid {
	defer runtime.GOMAXPROCS(runtime.GOMAXPROCS(processorCount))
	eroded := erosionLevel{gridSize: 64, iterationCount: 10}.erodeValleys(buildInitialSurface())
	return settleTalus(addRoughness(undulateCrests(carveTroughs(eroded))))
}

// buildSpike returns level ground with 300 m in its central cell, 40.
func buildSpike() *raster.Grid {
	elevation := raster.NewGrid(9, 270)
	elevation.Values[40] = 300
	return elevation
}

func TestReliefDoesNotDependOnProcessorCount(t *testing.T) {
	assert.Equal(t, generateCoarseRelief(1), generateCoarseRelief(3))
}

func TestSettleTalusLowersSpike(t *testing.T) {
	assert.Less(t, settleTalus(buildSpike()).At(40), 100.0)
}

func TestSettleTalusConservesVolume(t *testing.T) {
	var sumM float32
	for _, elevationM := range settleTalus(buildSpike()).Values {
		sumM += elevationM
	}

	assert.InDelta(t, 300, sumM, 0.01)
}
