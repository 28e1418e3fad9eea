package paths

import (
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/landscape"
)

// sacScales holds the values of the OSM tag sac_scale for grades T1 to T6.
var sacScales = []string{
	"hiking", "mountain_hiking", "demanding_mountain_hiking",
	"alpine_hiking", "demanding_alpine_hiking", "difficult_alpine_hiking",
}

// minExposures holds the exposure at which each of the grades T2 to T6 starts.
var minExposures = []float64{0.55, 1.1, 1.55, 1.7, 1.85}

// elevationPerExposureM is the elevation that adds as much exposure as a slope of 45°.
const elevationPerExposureM = 3_500

// computeSACGrade grades line from 1 to 6 by the upper quartile of its exposure, which is the sum
// of terrain slope and scaled elevation.
func computeSACGrade(line orb.LineString, land *landscape.Landscape) int {
	exposures := make([]float64, len(line))
	for index, point := range line {
		exposures[index] = land.Slope.SampleBilinear(point) + land.Elevation.SampleBilinear(point)/elevationPerExposureM
	}
	slices.Sort(exposures)
	thresholdCount, _ := slices.BinarySearch(minExposures, exposures[len(exposures)*3/4])
	return thresholdCount + 1
}
