package prominence

import (
	"image"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/terrain"
)

// buildRandomIsland returns rough terrain in the sea, and its local maxima as summits of distinct elevations.
func buildRandomIsland(seed uint64) (*terrain.Raster, []summit) {
	random := rand.New(rand.NewPCG(seed, 0))
	rect := image.Rect(0, 0, 30, 30)
	island := terrain.ComputeRaster(rect, func(x, y int) float32 {
		if !image.Pt(x, y).In(rect.Inset(1)) {
			return 0
		}
		return float32(int(300+200*math.Sin(float64(x)/3)*math.Cos(float64(y)/4)) + random.IntN(100))
	})
	var summits []summit
	for index, elevationM := range island.ElevationsM {
		if cell := island.GetCell(index); elevationM > 0 && !reachesHigherCell(island, cell, elevationM, elevationM, map[image.Point]bool{}) {
			// The fraction breaks ties and leaves the level as it is.
			island.ElevationsM[index] += float32(1+len(summits)) / 1024
			summitM := float64(island.ElevationsM[index])
			summits = append(summits, summit{cell: cell, elevationM: summitM, terrainM: summitM})
		}
	}
	return island, summits
}

// reachesHigherCell is the definition: a path from cell to ground above summitM stays at or above levelM.
func reachesHigherCell(raster *terrain.Raster, cell image.Point, summitM, levelM float32, isVisited map[image.Point]bool) bool {
	elevationM := raster.GetElevation(cell.X, cell.Y)
	if isVisited[cell] || elevationM < levelM || elevationM > summitM {
		return elevationM > summitM
	}
	isVisited[cell] = true
	for offset := range 9 {
		if reachesHigherCell(raster, cell.Add(image.Pt(offset%3-1, offset/3-1)), summitM, levelM, isVisited) {
			return true
		}
	}
	return false
}

func TestFindKeyColsReturnsTheHighestLevelThatReachesHigherGround(t *testing.T) {
	for seed := range uint64(10) {
		island, summits := buildRandomIsland(seed)

		for index, col := range findKeyCols(island, 30, summits) {
			isConnectedAt := func(levelM float64) bool {
				return reachesHigherCell(island, summits[index].cell, float32(summits[index].elevationM), float32(levelM), map[image.Point]bool{})
			}
			assert.True(t, col.elevationM == 0 || isConnectedAt(col.elevationM), "seed %d, summit %d", seed, index)
			assert.False(t, isConnectedAt(col.elevationM+1), "seed %d, summit %d", seed, index)
		}
	}
}
