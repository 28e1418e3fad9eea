package prominence

// boundary is a limit of the known ground, beyond which a higher summit can lie.
type boundary int8

const (
	noBoundary boundary = iota
	windowEdge
	missingTerrain
)

// keyCol is the highest col between a summit and higher ground. The zero value is sea level, which
// remains for the highest summit of an island.
type keyCol struct {
	elevationM float64
	// unknownAt is the boundary that the summit's region reached before it joined higher ground.
	unknownAt boundary
}

type regionID int32

const noSummit = -1

// region is connected ground above the sweep's level. Only the fields of a root are current.
type region struct {
	parent    regionID
	reached   boundary
	cellCount int32
	// highestSummit is an index of the summits, or noSummit.
	highestSummit int32
	// highGroundM is the level at which a part of the region first had minHighGroundAreaM2, or 0.
	highGroundM float64
}

// regionSet is a union-find forest that decides key cols as its regions merge.
type regionSet struct {
	regions                []region
	minHighGroundCellCount int32
	summits                []summit
	// keyCols holds the decided cols by summit index.
	keyCols []*keyCol
}

func (s *regionSet) addRegion(summitIndex int) regionID {
	id := regionID(len(s.regions))
	s.regions = append(s.regions, region{parent: id, highestSummit: int32(summitIndex)})
	return id
}

func (s *regionSet) findRoot(id regionID) regionID {
	for s.regions[id].parent != id {
		s.regions[id].parent = s.regions[s.regions[id].parent].parent
		id = s.regions[id].parent
	}
	return id
}

// extendRegion adds a cell at levelM, which adjoins the boundary reached, and returns the root.
func (s *regionSet) extendRegion(id regionID, reached boundary, levelM float64) regionID {
	id = s.findRoot(id)
	s.absorbRegion(&s.regions[id], region{cellCount: 1, reached: reached, highestSummit: noSummit}, levelM)
	return id
}

// mergeRegions joins two regions that meet at levelM, and returns the root.
func (s *regionSet) mergeRegions(first, second regionID, levelM float64) regionID {
	first, second = s.findRoot(first), s.findRoot(second)
	rootID, otherID := min(first, second), max(first, second)
	if rootID != otherID {
		s.regions[otherID].parent = rootID
		s.absorbRegion(&s.regions[rootID], s.regions[otherID], levelM)
	}
	return rootID
}

func (s *regionSet) absorbRegion(root *region, other region, levelM float64) {
	root.cellCount += other.cellCount
	// No larger window resolves missingTerrain, so it takes precedence.
	root.reached = max(root.reached, other.reached)
	if other.highGroundM > root.highGroundM {
		root.highGroundM = other.highGroundM
	}
	if root.highGroundM == 0 && root.cellCount >= s.minHighGroundCellCount {
		root.highGroundM = levelM
	}
	if s.isHigher(other.highestSummit, root.highestSummit) {
		root.highestSummit, other.highestSummit = other.highestSummit, root.highestSummit
	}
	if s.isPending(other.highestSummit) {
		s.keyCols[other.highestSummit] = &keyCol{elevationM: levelM}
	}
	if !s.isPending(root.highestSummit) {
		return
	}
	if s.summits[root.highestSummit].isBelowGround(root.highGroundM) {
		s.keyCols[root.highestSummit] = &keyCol{elevationM: levelM}
	} else if root.reached != noBoundary {
		s.keyCols[root.highestSummit] = &keyCol{unknownAt: root.reached}
	}
}

// isHigher breaks a tie by summit index, so that twin summits rank alike in every window.
func (s *regionSet) isHigher(index, otherIndex int32) bool {
	if index == noSummit || otherIndex == noSummit {
		return index != noSummit
	}
	differenceM := s.summits[index].elevationM - s.summits[otherIndex].elevationM
	return differenceM > 0 || differenceM == 0 && index < otherIndex
}

func (s *regionSet) isPending(summitIndex int32) bool {
	return summitIndex != noSummit && s.keyCols[summitIndex] == nil
}
