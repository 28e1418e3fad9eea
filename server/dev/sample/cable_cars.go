package sample

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/paths"
	"toposcope/server/dev/sample/polyline"
	"toposcope/server/internal/osm"
)

const (
	minCableLengthM = 1_200
	maxCableLengthM = 4_500
	minCableRiseM   = 500
	// maxPylonRiseM is how far pylons may lift a cable above the straight line between its stations.
	maxPylonRiseM = 60
	// stationOffsetM is the distance of a station from the hut or the village centre that it serves.
	stationOffsetM = 130
)

// addCableCars links the most central huts to a settlement below.
func (b *builder) addCableCars() {
	cableCarNames := []string{"Valdurnbahn", "Gletscherbahn", "Panoramabahn", "Sonnjochbahn"}
	for _, hut := range b.huts {
		bottom, isReachable := b.findValleyStation(hut)
		if !isReachable || len(cableCarNames) == 0 {
			continue
		}
		top := polyline.MoveTowards(hut, bottom, stationOffsetM)
		b.addCableCar(bottom, top, osm.Tags{"aerialway": "cable_car", "name": cableCarNames[0]})
		cableCarNames = cableCarNames[1:]
	}
}

func (b *builder) addCableCar(bottom, top orb.Point, tags osm.Tags) {
	b.addWay(orb.LineString{bottom, top}, tags)
	access := paths.Route{Profile: paths.Trail, Tags: osm.Tags{"highway": "path"}, MaxSACGrade: 2}
	b.network.Attach(access, bottom)
	b.network.Attach(access, top)
}

// findValleyStation returns a station at the nearest settlement from which a cable can reach top.
func (b *builder) findValleyStation(top orb.Point) (bottom orb.Point, isReachable bool) {
	for _, center := range takeFirst(landscape.SortByDistance(b.settlements, top), 3) {
		bottom = polyline.MoveTowards(center, top, stationOffsetM)
		lengthM, riseM := planar.Distance(bottom, top), b.sampleElevation(top)-b.sampleElevation(bottom)
		if lengthM > minCableLengthM && lengthM < maxCableLengthM && riseM > minCableRiseM && b.isCableClear(bottom, top) {
			return bottom, true
		}
	}
	return orb.Point{}, false
}

func (b *builder) isCableClear(bottom, top orb.Point) bool {
	bottomM, topM := b.sampleElevation(bottom), b.sampleElevation(top)
	for fraction := 0.0; fraction < 1; fraction += 0.02 {
		if b.sampleElevation(polyline.Interpolate(bottom, top, fraction)) > bottomM+(topM-bottomM)*fraction+maxPylonRiseM {
			return false
		}
	}
	return !b.land.IsWater(b.land.Elevation.ToCell(bottom))
}
