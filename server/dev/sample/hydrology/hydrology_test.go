package hydrology

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/dev/sample/raster"
)

// buildValley returns cells of 1 km² that drain through a pit (cell 12) and its outlet (cell 7) into cell 2.
func buildValley() *raster.Grid {
	return &raster.Grid{Size: 5, CellSizeM: 1_000, Values: []float32{
		99, 99, 0, 99, 99,
		99, 90, 20, 90, 99,
		99, 90, 10, 90, 99,
		99, 90, 40, 90, 99,
		99, 99, 99, 99, 99,
	}}
}

func TestComputeDrainageFillsPitToItsOutlet(t *testing.T) {
	assert.InDelta(t, 20, ComputeDrainage(buildValley()).WaterLevel.At(12), 0.001)
}

func TestComputeDrainageRoutesPitThroughItsOutlet(t *testing.T) {
	assert.Equal(t, 7, ComputeDrainage(buildValley()).Receivers[12])
}

func TestComputeDrainageAccumulatesAllLandAtMouth(t *testing.T) {
	assert.InDelta(t, 9, ComputeDrainage(buildValley()).AreaKm2.At(2), 0.001)
}

func TestTraceStreamsEndsSmallerBranchAtConfluence(t *testing.T) {
	drainage := Drainage{
		Order:     []int{1, 2, 3, 4},
		Receivers: []int{NoReceiver, 0, 1, 1, 3},
		AreaKm2:   &raster.Grid{Values: []float32{4, 4, 1, 2, 1}},
	}

	assert.Equal(t, [][]int{{4, 3, 1, 0}, {2, 1}}, drainage.TraceStreams(1))
}
