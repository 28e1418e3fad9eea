package prominence

import (
	"image"

	"toposcope/server/internal/terrain"
)

const (
	// Terrain counts as higher ground than a summit when at least minHighGroundAreaM2 of it is more
	// than modelToleranceM higher. Surface models include trees, and have spikes where clouds were.
	modelToleranceM     = 30
	minHighGroundAreaM2 = 150_000
	maxElevationM       = 10_000
)

var neighbourOffsets = [...]image.Point{
	{X: -1, Y: -1}, {Y: -1}, {X: 1, Y: -1}, {X: -1}, {X: 1}, {X: -1, Y: 1}, {Y: 1}, {X: 1, Y: 1},
}

type summit struct {
	cell       image.Point
	elevationM float64
}

// sweep lowers a level from the highest cell of a raster to the sea. The level at which the region
// around a summit first joins higher ground is its key col.
type sweep struct {
	raster     *terrain.Raster
	cellAreaM2 float64
	regions    *regionSet
	// cellRegions is noRegion for a cell below the level.
	cellRegions []regionID
}

// findKeyCols returns the key col of each summit. Their cells have an elevation in raster.
func findKeyCols(raster *terrain.Raster, cellSizeM float64, summits []summit) []keyCol {
	s := sweep{
		raster:      raster,
		cellAreaM2:  cellSizeM * cellSizeM,
		regions:     newRegionSet(len(summits)),
		cellRegions: make([]regionID, len(raster.ElevationsM)),
	}
	summitIndexesByCell := map[int32][]int{}
	for summitIndex, summit := range summits {
		cellIndex := int32(raster.GetIndex(summit.cell.X, summit.cell.Y))
		summitIndexesByCell[cellIndex] = append(summitIndexesByCell[cellIndex], summitIndex)
	}
	for _, cellIndex := range sortLandCellsDescending(raster) {
		levelM := float64(raster.ElevationsM[cellIndex])
		region := s.addCell(int(cellIndex), levelM)
		for _, summitIndex := range summitIndexesByCell[cellIndex] {
			s.regions.mergeRegions(region, s.regions.addRegion(summits[summitIndex].elevationM, summitIndex), levelM)
		}
	}
	return s.regions.keyCols
}

// addCell joins a cell with its neighbours above the level, and returns its region.
func (s *sweep) addCell(cellIndex int, levelM float64) regionID {
	cell := s.raster.GetCell(cellIndex)
	region, reached := noRegion, noBoundary
	for _, offset := range neighbourOffsets {
		neighbour := cell.Add(offset)
		index := s.raster.GetIndex(neighbour.X, neighbour.Y)
		switch {
		case !neighbour.In(s.raster.Rect):
			reached = windowEdge
		case terrain.IsMissing(s.raster.ElevationsM[index]):
			reached = missingTerrain
		case region == noRegion:
			region = s.cellRegions[index]
		case s.cellRegions[index] != noRegion && s.cellRegions[index] != region:
			region = s.regions.mergeRegions(region, s.cellRegions[index], levelM)
		}
	}
	if region == noRegion {
		region = s.regions.addRegion(0, noSummit)
	}
	if areaM2 := float64(s.regions.countCell(region)) * s.cellAreaM2; areaM2 >= minHighGroundAreaM2 {
		s.regions.markHighGround(region, levelM-modelToleranceM)
	}
	if reached != noBoundary {
		s.regions.markBoundary(region, reached)
	}
	s.cellRegions[cellIndex] = region
	return region
}

// sortLandCellsDescending returns the indexes of the cells above sea level, by counting sort on
// whole metres.
func sortLandCellsDescending(raster *terrain.Raster) []int32 {
	getBucket := func(elevationM float32) int { return maxElevationM - min(int(elevationM), maxElevationM) }
	var offsets [maxElevationM + 1]int
	for _, elevationM := range raster.ElevationsM {
		if elevationM >= 1 {
			offsets[getBucket(elevationM)+1]++
		}
	}
	for bucket := range maxElevationM {
		offsets[bucket+1] += offsets[bucket]
	}
	cellIndexes := make([]int32, offsets[maxElevationM])
	for cellIndex, elevationM := range raster.ElevationsM {
		if elevationM >= 1 {
			bucket := getBucket(elevationM)
			cellIndexes[offsets[bucket]] = int32(cellIndex)
			offsets[bucket]++
		}
	}
	return cellIndexes
}
