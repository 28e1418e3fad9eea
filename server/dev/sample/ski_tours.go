package sample

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/paths"
	"toposcope/server/internal/osm"
)

const skiTourCount = 12

// addSkiTours leads to every third of the most important summits, from the highest settlement nearby.
func (b *builder) addSkiTours() {
	for group := range slices.Chunk(takeFirst(b.summits, 3*skiTourCount), 3) {
		summit := group[0].Point
		start := slices.MaxFunc(takeFirst(landscape.SortByDistance(b.settlements, summit), 3), func(first, second orb.Point) int {
			return cmp.Compare(b.sampleElevation(first), b.sampleElevation(second))
		})
		tags := osm.Tags{"piste:type": "skitour", "piste:difficulty": "intermediate"}
		b.network.Connect(paths.Route{Profile: paths.SkiTour, Tags: tags, IsOverlay: true}, start, summit)
	}
}
