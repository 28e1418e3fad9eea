package prominence

import (
	"image"
	"math"
	"slices"

	"toposcope/server/internal/terrain"
)

const (
	// Terrain counts as higher ground than a summit when at least minHighGroundAreaM2 of it is more
	// than modelToleranceM higher. Surface models include trees, and have spikes where clouds were.
	modelToleranceM     = 30
	minHighGroundAreaM2 = 150_000
	maxLevelM           = 10_000
)

// A cell without a region holds the negative of the boundary that it is.
const (
	noRegion    = -regionID(noBoundary)
	outsideCell = -regionID(windowEdge)
	missingCell = -regionID(missingTerrain)
)

type summit struct {
	cell image.Point
	// elevationM is the catalogue's value, and terrainM that of the cell.
	elevationM, terrainM float64
}

// isBelowGround includes terrainM, so that a catalogue value below the model, as under a tall
// forest, does not make a summit's own top its higher ground.
func (s summit) isBelowGround(groundM float64) bool {
	return groundM > max(s.elevationM, s.terrainM)+modelToleranceM
}

// sweep lowers a level from the highest cell of a raster to the sea. The level at which the region
// around a summit first joins higher ground is its key col.
type sweep struct {
	regionSet
	// grid has the indexes of cellRegions: the raster with a border of one outsideCell.
	grid             terrain.Raster
	cellRegions      []regionID
	neighbourOffsets [8]int
}

// findKeyCols returns the key col of each summit. Their cells have an elevation in raster.
func findKeyCols(raster *terrain.Raster, cellSizeM float64, summits []summit) []keyCol {
	s := newSweep(raster.Rect, cellSizeM, summits)
	summitIndexesByLevel := map[int][]int{}
	for index, summit := range summits {
		level := getLevel(float32(summit.terrainM))
		summitIndexesByLevel[level] = append(summitIndexesByLevel[level], index)
	}
	cellIndexesByLevel := s.sortCells(raster)
	for level := maxLevelM; level > 0; level-- {
		for _, cellIndex := range cellIndexesByLevel[level] {
			s.addCell(int(cellIndex), float64(level))
		}
		for _, index := range summitIndexesByLevel[level] {
			cell := summits[index].cell
			s.mergeRegions(s.cellRegions[s.grid.GetIndex(cell.X, cell.Y)], s.addRegion(index), float64(level))
		}
	}
	keyCols := make([]keyCol, len(summits))
	for index, col := range s.keyCols {
		if col != nil {
			keyCols[index] = *col
		}
	}
	return keyCols
}

func newSweep(rect image.Rectangle, cellSizeM float64, summits []summit) *sweep {
	rect = rect.Inset(-1)
	width := rect.Dx()
	return &sweep{
		regionSet: regionSet{
			regions:                make([]region, noRegion+1),
			minHighGroundCellCount: int32(math.Ceil(minHighGroundAreaM2 / (cellSizeM * cellSizeM))),
			summits:                summits,
			keyCols:                make([]*keyCol, len(summits)),
		},
		grid:             terrain.Raster{Rect: rect},
		cellRegions:      slices.Repeat([]regionID{outsideCell}, width*rect.Dy()),
		neighbourOffsets: [...]int{-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1},
	}
}

// getLevel returns whole metres, and 0 for the sea and for missing terrain.
func getLevel(elevationM float32) int {
	if elevationM >= 1 {
		return min(int(elevationM), maxLevelM)
	}
	return 0
}

// sortCells initializes cellRegions, and returns its indexes by level. It is a counting sort.
func (s *sweep) sortCells(raster *terrain.Raster) [][]int32 {
	var cellCounts [maxLevelM + 1]int
	for _, elevationM := range raster.ElevationsM {
		cellCounts[getLevel(elevationM)]++
	}
	indexesByLevel := make([][]int32, len(cellCounts))
	for level := 1; level <= maxLevelM; level++ {
		indexesByLevel[level] = make([]int32, 0, cellCounts[level])
	}
	for y := raster.Rect.Min.Y; y < raster.Rect.Max.Y; y++ {
		firstIndex := s.grid.GetIndex(raster.Rect.Min.X, y)
		for column, elevationM := range raster.GetRow(raster.Rect, y) {
			index := firstIndex + column
			s.cellRegions[index] = noRegion
			if level := getLevel(elevationM); level > 0 {
				indexesByLevel[level] = append(indexesByLevel[level], int32(index))
			} else if terrain.IsMissing(elevationM) {
				s.cellRegions[index] = missingCell
			}
		}
	}
	return indexesByLevel
}

// addCell joins a cell with its neighbours above the level.
func (s *sweep) addCell(cellIndex int, levelM float64) {
	region, previous, reached := noRegion, noRegion, noBoundary
	for _, offset := range &s.neighbourOffsets {
		switch neighbour := s.cellRegions[cellIndex+offset]; {
		case neighbour == noRegion || neighbour == previous:
		case neighbour < noRegion:
			reached = max(reached, boundary(-neighbour))
		case region == noRegion:
			region, previous = neighbour, neighbour
		default:
			region, previous = s.mergeRegions(region, neighbour, levelM), neighbour
		}
	}
	if region == noRegion {
		region = s.addRegion(noSummit)
	}
	s.cellRegions[cellIndex] = s.extendRegion(region, reached, levelM)
}
