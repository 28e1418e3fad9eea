package coverage

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/peaks"
)

const (
	// centralFraction is the share of the summits, nearest to their median position, that can be the viewpoint.
	centralFraction    = 0.1
	bearingStepDeg     = 5
	halfFieldOfViewDeg = 30
	// halfWeightDistanceM is the distance at which a summit adds half of its weight to a view.
	halfWeightDistanceM = 15_000
)

// selectFirstView returns the most important summit near the middle of summits, or nil when there is none.
func selectFirstView(summits []peaks.Peak) *openapi.FirstView {
	if len(summits) == 0 {
		return nil
	}
	viewpoint := selectViewpoint(summits)
	return &openapi.FirstView{Lat: viewpoint.Lat, Lon: viewpoint.Lon, BearingDeg: selectBearingDeg(viewpoint, summits)}
}

func selectViewpoint(summits []peaks.Peak) peaks.Peak {
	center := computeMedianPosition(summits)
	nearestFirst := slices.SortedStableFunc(slices.Values(summits), func(a, b peaks.Peak) int {
		return cmp.Compare(orbgeo.Distance(center, getPosition(a)), orbgeo.Distance(center, getPosition(b)))
	})
	centralCount := int(math.Ceil(centralFraction * float64(len(summits))))
	return slices.MaxFunc(nearestFirst[:centralCount], func(a, b peaks.Peak) int {
		return cmp.Compare(a.Importance, b.Importance)
	})
}

func computeMedianPosition(summits []peaks.Peak) orb.Point {
	lons, lats := make([]float64, len(summits)), make([]float64, len(summits))
	for index, summit := range summits {
		lons[index], lats[index] = summit.Lon, summit.Lat
	}
	slices.Sort(lons)
	slices.Sort(lats)
	return orb.Point{lons[len(lons)/2], lats[len(lats)/2]}
}

func selectBearingDeg(viewpoint peaks.Peak, summits []peaks.Peak) float64 {
	scores := make([]float64, 360/bearingStepDeg)
	for _, summit := range summits {
		if summit.ID == viewpoint.ID {
			continue
		}
		bearingDeg := orbgeo.Bearing(getPosition(viewpoint), getPosition(summit))
		distanceM := orbgeo.Distance(getPosition(viewpoint), getPosition(summit))
		weight := summit.Importance * summit.Importance / (1 + distanceM/halfWeightDistanceM)
		for index := range scores {
			offsetDeg := math.Abs(math.Remainder(bearingDeg-float64(index*bearingStepDeg), 360))
			scores[index] += weight * max(0, 1-offsetDeg/halfFieldOfViewDeg)
		}
	}
	return float64(slices.Index(scores, slices.Max(scores)) * bearingStepDeg)
}

func getPosition(summit peaks.Peak) orb.Point {
	return orb.Point{summit.Lon, summit.Lat}
}
