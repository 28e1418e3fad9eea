package osm

import (
	"cmp"

	"github.com/paulmach/orb"
)

var (
	// polygonKeys holds every key that can make isStoredPolygon true.
	polygonKeys = []string{"natural", "landuse", "waterway", "place", "boundary", "leisure", "tourism", "aerialway", "station"}

	landCoverByNatural = map[string]string{
		"wood": "forest", "scrub": "scrub", "heath": "scrub",
		"grassland": "grass", "fell": "grass", "tundra": "grass",
		"bare_rock": "rock", "scree": "scree", "shingle": "scree", "sand": "scree", "beach": "scree",
		"glacier": "glacier", "wetland": "wetland",
	}
	landCoverByLanduse = map[string]string{
		"forest": "forest", "meadow": "grass", "grass": "grass",
		"farmland": "farmland", "orchard": "farmland", "vineyard": "farmland",
		"residential": "residential", "commercial": "residential", "industrial": "residential",
		"retail": "residential",
	}
)

func isStoredPolygon(tags Tags) bool {
	return isHut(tags) || isLiftStation(tags) ||
		cmp.Or(classifyWater(tags), classifyLandCover(tags), classifyArea(tags)) != ""
}

func buildPolygonRows(feature Feature, polygons orb.MultiPolygon) []row {
	tags := feature.Tags
	var rows []row
	if isHut(tags) {
		rows = append(rows, newHutRow(feature, polygons.Bound().Center()))
	}
	if isLiftStation(tags) {
		rows = append(rows, newLiftStationRow(feature, polygons.Bound().Center()))
	}
	if class := classifyWater(tags); class != "" {
		rows = append(rows, newRow(waterBodiesTable, feature, class, encodeGeometry(polygons)))
	}
	if class := classifyLandCover(tags); class != "" {
		rows = append(rows, newRow(landCoverTable, feature, class, encodeGeometry(polygons)))
	}
	if kind := classifyArea(tags); kind != "" {
		rows = append(rows, newRow(areasTable, feature, kind, tags.getName(), getCountryCode(tags), encodeGeometry(polygons)))
	}
	return rows
}

func classifyWater(tags Tags) string {
	isWater := tags["natural"] == "water"
	switch {
	case tags.hasValue("place", "sea", "ocean"), isWater && tags.hasValue("water", "sea", "ocean"):
		return "ocean"
	case tags["waterway"] == "riverbank", isWater && tags.hasValue("water", "river", "stream", "canal"):
		return "river"
	case isWater, tags["landuse"] == "reservoir":
		return "lake"
	default:
		return ""
	}
}

func classifyLandCover(tags Tags) string {
	return cmp.Or(landCoverByNatural[tags["natural"]], landCoverByLanduse[tags["landuse"]])
}

func classifyArea(tags Tags) string {
	switch {
	case tags.getName() == "":
		return ""
	case tags["boundary"] == "administrative" && tags["admin_level"] == "2" && getCountryCode(tags) != nil:
		return "country"
	case tags.hasValue("boundary", "national_park", "protected_area"), tags["leisure"] == "nature_reserve":
		return "protected_area"
	case tags.hasValue("natural", "mountain_range", "massif"),
		tags["place"] == "region" && tags["region:type"] == "mountain_area":
		return "range"
	default:
		return ""
	}
}

func getCountryCode(tags Tags) *string {
	return tags.getOptional("ISO3166-1:alpha2", "ISO3166-1")
}
