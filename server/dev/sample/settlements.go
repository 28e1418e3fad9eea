package sample

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"toposcope/server/dev/sample/landscape"
	"toposcope/server/dev/sample/names"
	"toposcope/server/dev/sample/noise"
	"toposcope/server/dev/sample/raster"
	"toposcope/server/internal/osm"
)

const (
	townName                = "Sankt Aurin"
	maxSettlementElevationM = 1_700
	maxSettlementSlope      = 0.3
	minSettlementSpacingM   = 2_200
	settlementMaskSize      = 512
)

type settlementClass struct {
	place      string
	highway    string
	nameKind   names.Kind
	population float64
	radiusM    float64
}

var (
	town    = settlementClass{"town", "primary", names.Village, 9_000, 1_000}
	village = settlementClass{"village", "secondary", names.Village, 900, 480}
	hamlet  = settlementClass{"hamlet", "unclassified", names.Hamlet, 60, 190}
)

type settlement struct {
	settlementClass
	point orb.Point
}

// addSettlements adds the places and their roads. The returned mask is positive within their radii.
func (b *builder) addSettlements() *raster.Grid {
	settlements := b.selectSettlements()
	for _, site := range settlements {
		name := townName
		if site.settlementClass != town {
			name = b.names.GenerateName(site.nameKind, site.point)
		}
		population := site.population * (0.5 + noise.Hash(int(site.point[0]), int(site.point[1]), 50))
		b.addNode(site.point, osm.Tags{"place": site.place, "name": name, "population": formatInteger(population)})
	}
	b.addRoads(settlements)

	return raster.NewGrid(settlementMaskSize, b.land.Elevation.WidthM()).Map(func(_ int, point orb.Point) float64 {
		proximity := -1.0
		for _, site := range settlements {
			proximity = max(proximity, 1-planar.Distance(point, site.point)/site.radiusM)
		}
		return proximity
	}).Resample(b.land.Elevation.Size)
}

// selectSettlements returns sites on level ground beside a river, the town first.
func (b *builder) selectSettlements() []settlement {
	slope := b.land.Slope.Blur(120)
	water := b.land.ComputeWaterMask(minNamedStreamAreaKm2)
	floodRisk, waterProximity := water.Blur(40), water.Blur(150)
	rateSite := func(cell int, _ orb.Point) float64 {
		elevationM := b.land.Elevation.At(cell)
		if elevationM > maxSettlementElevationM || floodRisk.At(cell) > 0.03 || waterProximity.At(cell) < 0.03 {
			return 0
		}
		// Without the elevation term, every settlement would lie on the flatter coast.
		return (maxSettlementSlope - slope.At(cell)) * (1 + elevationM/500)
	}
	rateTownSite := func(cell int, point orb.Point) float64 {
		return rateSite(cell, point) * noise.Smoothstep(12_000, 3_000, planar.Distance(point, b.getHighestPoint()))
	}

	var settlements []settlement
	selectClass := func(class settlementClass, query landscape.SiteQuery) {
		query.Occupied = b.settlements
		for _, point := range b.land.SelectSites(query) {
			settlements = append(settlements, settlement{class, point})
			b.settlements = append(b.settlements, point)
		}
	}
	selectClass(town, landscape.SiteQuery{MaxCount: 1, ComputeScore: rateTownSite})
	selectClass(village, landscape.SiteQuery{MaxCount: 22, MinSpacingM: 5_500, ComputeScore: rateSite})
	selectClass(hamlet, landscape.SiteQuery{MaxCount: 40, MinSpacingM: minSettlementSpacingM, ComputeScore: rateSite})
	return settlements
}

func offsetPoint(point orb.Point, angleRad, distanceM float64) orb.Point {
	return orb.Point{point[0] + distanceM*math.Cos(angleRad), point[1] + distanceM*math.Sin(angleRad)}
}
