package sample

import (
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/project"

	"toposcope/server/internal/osm"
)

// firstID is far above the IDs in use in OSM, so a later import cannot overwrite a feature.
const firstID = 90_000_000_000

// featureList assigns IDs to geometries in metres and stores them in WGS 84.
type featureList struct {
	features []osm.Feature
	nodeIDs  map[orb.Point]int64
	lastID   int64
}

func newFeatureList() featureList {
	return featureList{nodeIDs: map[orb.Point]int64{}, lastID: firstID}
}

func (l *featureList) addNode(point orb.Point, tags osm.Tags) {
	l.addFeature(osm.Feature{Type: osm.Node, Geometry: point, Tags: tags})
}

func (l *featureList) addWay(line orb.LineString, tags osm.Tags) {
	l.addFeature(osm.Feature{Type: osm.Way, Geometry: line, Tags: tags})
}

// addRoutableWay gives vertices at equal positions the same node ID, which connects their ways.
func (l *featureList) addRoutableWay(line orb.LineString, tags osm.Tags) {
	nodeIDs := make([]int64, len(line))
	for index, point := range line {
		if l.nodeIDs[point] == 0 {
			l.nodeIDs[point] = l.allocateID()
		}
		nodeIDs[index] = l.nodeIDs[point]
	}
	l.addFeature(osm.Feature{Type: osm.Way, Geometry: line, Tags: tags, NodeIDs: nodeIDs})
}

func (l *featureList) addArea(polygon orb.Polygon, tags osm.Tags) {
	l.addFeature(osm.Feature{Type: osm.Relation, Geometry: polygon, Tags: tags})
}

func (l *featureList) addFeature(feature osm.Feature) {
	feature.ID = l.allocateID()
	feature.Geometry = project.Geometry(orb.Clone(feature.Geometry), toWGS84)
	l.features = append(l.features, feature)
}

func (l *featureList) allocateID() int64 {
	l.lastID++
	return l.lastID
}

func formatInteger(value float64) string {
	return strconv.FormatFloat(value, 'f', 0, 64)
}
