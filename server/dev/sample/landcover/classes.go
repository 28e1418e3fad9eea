package landcover

// The upper limits of the vegetation belts, and the lower limit of ice.
const (
	treeLineM  = 1_900
	scrubLineM = 2_080
	grassLineM = 2_450
	snowLineM  = 2_680
)

// site holds the conditions in one cell.
type site struct {
	elevationM float64
	// climateElevationM is the elevation adjusted for shade and local variation.
	climateElevationM float64
	// convexityM is positive on ridges and negative in gullies.
	convexityM float64
	// ribHeightM is the convexity at the scale of a few cells.
	ribHeightM float64
	slope      float64
	// northness is the slope down towards north.
	northness float64
	// wetness is about 0.4 on a stream and 0 from 75 m away.
	wetness float64
	// patchiness is noise within about ±0.7.
	patchiness float64
	settlement float64
}

// classes is in order of precedence. A class covers the ground where its suitability is positive.
// Each term of a suitability is scaled to change by about 1 across the width of an outline.
var classes = []struct {
	tagKey, tagValue   string
	computeSuitability func(site) float64
}{
	{"landuse", "residential", rateResidential},
	{"natural", "glacier", rateGlacier},
	{"natural", "bare_rock", rateRock},
	{"natural", "scree", rateScree},
	{"landuse", "meadow", rateMeadow},
	{"landuse", "forest", rateForest},
	{"natural", "scrub", rateScrub},
	{"natural", "grassland", rateGrassland},
}

func rateResidential(s site) float64 {
	return min(4*(s.settlement+0.6*s.patchiness), 10*(0.36-s.slope))
}

func rateGlacier(s site) float64 {
	accumulationM := s.elevationM + 420*s.northness - 3*s.convexityM + 100*s.patchiness
	return min((accumulationM-snowLineM)/80, (22-s.convexityM)/15, 6*(1.05-s.slope))
}

func rateRock(s site) float64 {
	// Cliffs are bare at any elevation. Towards the summits, gentler ground is bare too.
	minSlope := 1.3 - max(s.climateElevationM-1_500, 0)/1_650
	return 8 * (s.slope + min(s.ribHeightM, 8)/25 + 0.15*s.patchiness - minSlope)
}

func rateScree(s site) float64 {
	// Scree fans reach down the gullies.
	return (s.climateElevationM - 7*min(s.convexityM, 0) - grassLineM) / 80
}

func rateMeadow(s site) float64 {
	valleyFloor := 12 * (0.17 + 0.25*s.patchiness - s.slope - max(s.convexityM, 0)/100)
	clearing := 10 * (s.patchiness - 0.1 - 0.5*s.slope)
	return min(max(valleyFloor, clearing), (treeLineM-s.climateElevationM)/80)
}

func rateForest(s site) float64 {
	// Avalanches keep the gullies open, so trees climb highest on the spurs.
	return min((treeLineM+8*min(s.convexityM, 10)-s.climateElevationM)/80, rateDryGround(s))
}

func rateScrub(s site) float64 {
	upperLimit := (scrubLineM - 450*s.patchiness - s.climateElevationM) / 80
	return min(upperLimit, (s.climateElevationM-1_300)/80, rateDryGround(s))
}

func rateGrassland(s site) float64 {
	return min((s.climateElevationM-1_500)/80, rateDryGround(s))
}

// rateDryGround is negative along streams. That splits each belt into polygons of one mountainside,
// which are cheap to clip to a tile.
func rateDryGround(s site) float64 {
	return 1 - 7*s.wetness
}
