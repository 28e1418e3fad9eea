package sample

import (
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/names"
	"toposcope/server/internal/osm"
)

const (
	hutCount         = 30
	minHutElevationM = 1_750
	maxHutElevationM = 2_500
	minHutSpacingM   = 3_200
	// maxHutDrainageAreaKm2 keeps huts out of gullies.
	maxHutDrainageAreaKm2 = 0.02
)

// addHuts builds on the gentlest ground above the tree line, and prefers the central massif.
func (b *builder) addHuts() {
	slope := b.land.Slope.Blur(60)
	sites := b.land.SelectSites(landscape.SiteQuery{
		MaxCount:    hutCount,
		MinSpacingM: minHutSpacingM,
		ComputeScore: func(cell int, point orb.Point) float64 {
			elevationM := b.land.Elevation.At(cell)
			if elevationM < minHutElevationM || elevationM > maxHutElevationM ||
				b.land.Drainage.AreaKm2.At(cell) > maxHutDrainageAreaKm2 {
				return 0
			}
			return 1 - slope.At(cell) + elevationM/4_000 - planar.Distance(point, b.getHighestPoint())/40_000
		},
	})
	b.huts = landscape.SortByDistance(sites, b.getHighestPoint())
	for index, hut := range b.huts {
		b.addNode(hut, osm.Tags{
			"tourism": "alpine_hut",
			"name":    b.names.GenerateName(names.Hut, hut),
			"ele":     formatInteger(b.sampleElevation(hut)),
			// The numbers 555-0100 to 555-0199 are reserved for fiction.
			"phone":   fmt.Sprintf("+1 207 555 01%02d", index+1),
			"website": fmt.Sprintf("https://example.org/huts/%d", index+1),
		})
	}
}
