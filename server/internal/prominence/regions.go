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

const noRegion regionID = 0

const noSummit = -1

// region is connected ground above the sweep's level. Only the fields of a root are current.
type region struct {
	parent    regionID
	reached   boundary
	cellCount int
	// highestM is the elevation of the highest summit or unnamed high ground.
	highestM float64
	// pendingSummit is the index of the summit at highestM while its key col is undecided.
	pendingSummit int
}

// regionSet is a union-find forest that decides key cols as its regions merge.
type regionSet struct {
	regions []region
	keyCols []keyCol
}

func newRegionSet(summitCount int) *regionSet {
	return &regionSet{regions: make([]region, noRegion+1), keyCols: make([]keyCol, summitCount)}
}

func (s *regionSet) addRegion(highestM float64, summitIndex int) regionID {
	id := regionID(len(s.regions))
	s.regions = append(s.regions, region{parent: id, highestM: highestM, pendingSummit: summitIndex})
	return id
}

func (s *regionSet) findRoot(id regionID) regionID {
	for s.regions[id].parent != id {
		s.regions[id].parent = s.regions[s.regions[id].parent].parent
		id = s.regions[id].parent
	}
	return id
}

// mergeRegions joins two regions that meet at levelM, and returns the root.
func (s *regionSet) mergeRegions(first, second regionID, levelM float64) regionID {
	higherID, lowerID := s.findRoot(first), s.findRoot(second)
	if higherID == lowerID {
		return higherID
	}
	if s.regions[lowerID].isHigherThan(s.regions[higherID]) {
		higherID, lowerID = lowerID, higherID
	}
	lower := &s.regions[lowerID]
	lower.parent = higherID
	s.regions[higherID].cellCount += lower.cellCount
	s.decideKeyCol(lower, keyCol{elevationM: levelM})
	if lower.reached != noBoundary {
		s.markBoundary(higherID, lower.reached)
	}
	return higherID
}

// isHigherThan breaks a tie by summit index, so that twin summits rank alike in every window.
func (r region) isHigherThan(other region) bool {
	return r.highestM > other.highestM || r.highestM == other.highestM && r.pendingSummit < other.pendingSummit
}

// countCell adds a cell to a region and returns the region's cell count.
func (s *regionSet) countCell(id regionID) int {
	root := &s.regions[s.findRoot(id)]
	root.cellCount++
	return root.cellCount
}

// markHighGround records that a region has ground above levelM, whatever summits it holds.
func (s *regionSet) markHighGround(id regionID, levelM float64) {
	if root := &s.regions[s.findRoot(id)]; levelM > root.highestM {
		root.highestM = levelM
		s.decideKeyCol(root, keyCol{elevationM: levelM})
	}
}

func (s *regionSet) markBoundary(id regionID, reached boundary) {
	root := &s.regions[s.findRoot(id)]
	// No larger window resolves missingTerrain, so it takes precedence.
	root.reached = max(root.reached, reached)
	s.decideKeyCol(root, keyCol{unknownAt: root.reached})
}

func (s *regionSet) decideKeyCol(region *region, col keyCol) {
	if region.pendingSummit != noSummit {
		s.keyCols[region.pendingSummit] = col
		region.pendingSummit = noSummit
	}
}
