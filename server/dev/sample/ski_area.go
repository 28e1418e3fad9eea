package sample

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/names"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/paths"
	"toposcope/server/dev/sample/polyline"
	"toposcope/server/internal/osm"
)

const (
	minSkiBaseElevationM = 1_600
	maxSkiBaseElevationM = 2_100
	minSkiAreaKm2        = 3
	skiLiftCount         = 7
	minSkiLiftLengthM    = 500
	maxSkiLiftLengthM    = 1_700
	skiAreaRadiusM       = 2_800
)

var (
	// Both lists run from the gentlest lift to the steepest.
	skiLiftTypes      = []string{"platter", "t-bar", "chair_lift", "chair_lift", "chair_lift"}
	pisteDifficulties = []string{"novice", "easy", "easy", "intermediate", "intermediate", "advanced", "expert"}
)

type skiLift struct {
	bottom, top orb.Point
	gradient    float64
}

// addSkiArea adds a gondola to a high basin, and lifts with pistes on the slopes around the basin.
func (b *builder) addSkiArea() {
	for _, base := range b.selectSkiBases() {
		valleyStation, isReachable := b.findValleyStation(base)
		if !isReachable {
			continue
		}
		b.addCableCar(valleyStation, base, osm.Tags{"aerialway": "gondola", "name": "Aurin-Express"})
		lifts := b.selectSkiLifts(base)
		for index, lift := range lifts {
			liftType := skiLiftTypes[index*len(skiLiftTypes)/len(lifts)]
			b.addWay(orb.LineString{lift.bottom, lift.top}, osm.Tags{"aerialway": liftType, "name": b.names.GenerateName(names.Lift, lift.top)})
			for side, bend := range []float64{0.14, -0.18} {
				b.addPiste(lift.top, lift.bottom, bend, pisteDifficulties[(2*index+side)*len(pisteDifficulties)/(2*len(lifts))])
			}
			b.addPiste(lift.bottom, base, 0, "easy")
		}
		b.addPiste(base, valleyStation, 0.08, "intermediate")
		return
	}
}

// selectSkiBases returns the floors of wide, gentle basins, those near the town first.
func (b *builder) selectSkiBases() []orb.Point {
	slope := b.land.Slope.Blur(500)
	return b.land.SelectSites(landscape.SiteQuery{
		MaxCount:    100,
		MinSpacingM: 500,
		ComputeScore: func(cell int, point orb.Point) float64 {
			elevationM := b.land.Elevation.At(cell)
			if elevationM < minSkiBaseElevationM || elevationM > maxSkiBaseElevationM || b.land.Drainage.AreaKm2.At(cell) < minSkiAreaKm2 {
				return 0
			}
			return 2 - slope.At(cell) - planar.Distance(point, b.settlements[0])/50_000
		},
	})
}

// selectSkiLifts returns lifts on the slopes that drain towards base, the gentlest first.
func (b *builder) selectSkiLifts(base orb.Point) []skiLift {
	tops := b.land.SelectSites(landscape.SiteQuery{
		MaxCount:    skiLiftCount,
		MinSpacingM: 850,
		ComputeScore: func(cell int, point orb.Point) float64 {
			distanceM := planar.Distance(base, point)
			if distanceM < minSkiLiftLengthM || distanceM > skiAreaRadiusM || planar.DistanceFrom(b.traceFallLine(point), base) > 100 {
				return 0
			}
			return b.land.Elevation.At(cell) - 1_000*b.land.Slope.At(cell)
		},
	})
	lifts := make([]skiLift, len(tops))
	for index, top := range tops {
		lengthM := noise.Lerp(maxSkiLiftLengthM, minSkiLiftLengthM, float64(index)/skiLiftCount)
		bottom := b.findLiftBottom(top, min(lengthM, planar.Distance(top, base)))
		lifts[index] = skiLift{bottom, top, (b.sampleElevation(top) - b.sampleElevation(bottom)) / planar.Distance(bottom, top)}
	}
	slices.SortStableFunc(lifts, func(first, second skiLift) int { return cmp.Compare(first.gradient, second.gradient) })
	return lifts
}

// findLiftBottom returns the point of the fall line that is lengthM from top.
func (b *builder) findLiftBottom(top orb.Point, lengthM float64) orb.Point {
	fallLine := b.traceFallLine(top)
	for _, point := range fallLine {
		if planar.Distance(top, point) >= lengthM {
			return point
		}
	}
	return fallLine[len(fallLine)-1]
}

// traceFallLine follows the drainage from start to the first lake or the sea.
func (b *builder) traceFallLine(start orb.Point) orb.LineString {
	var line orb.LineString
	for cell := b.land.Elevation.ToCell(start); !b.land.IsWater(cell); cell = b.land.Drainage.Receivers[cell] {
		line = append(line, b.land.Elevation.ToPoint(cell))
	}
	return line
}

// addPiste adds a run whose midpoint lies bend times its length to the left of the direct line.
func (b *builder) addPiste(top, bottom orb.Point, bend float64, difficulty string) {
	leftRad := math.Atan2(bottom[1]-top[1], bottom[0]-top[0]) + math.Pi/2
	midpoint := offsetPoint(polyline.Interpolate(top, bottom, 0.5), leftRad, bend*planar.Distance(top, bottom))
	tags := osm.Tags{"piste:type": "downhill", "piste:difficulty": difficulty, "piste:name": b.names.GenerateName(names.Piste, midpoint)}
	b.network.Connect(paths.Route{Profile: paths.Piste, Tags: tags, IsOverlay: true}, top, midpoint, bottom)
}
