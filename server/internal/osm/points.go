package osm

import (
	"math"
	"strconv"

	"github.com/paulmach/orb"
)

const (
	maxPopulationImportance = 0.15
	maxPopulation           = 10_000_000
)

// placeImportances holds the importance of a place before its population is added.
var placeImportances = map[string]float64{"city": 0.8, "town": 0.55, "village": 0.35, "hamlet": 0.15}

func buildPointRows(feature Feature, point orb.Point) []row {
	tags := feature.Tags
	switch {
	case tags.getName() == "":
		return nil
	case tags.hasValue("natural", "peak", "volcano", "hill"):
		return []row{newPointRow(peaksTable, feature, point,
			parseElevation(tags["prominence"]), tags.getOptional("wikidata"), tags.getOptional("wikipedia"),
		)}
	case isHut(tags):
		return []row{newHutRow(feature, point)}
	case isLiftStation(tags):
		return []row{newLiftStationRow(feature, point)}
	case placeImportances[tags["place"]] > 0:
		return []row{newPointRow(placesTable, feature, point, tags["place"], computePlaceImportance(tags))}
	default:
		return nil
	}
}

func isHut(tags Tags) bool {
	return tags.hasValue("tourism", "alpine_hut", "wilderness_hut") && tags.getName() != ""
}

func newHutRow(feature Feature, point orb.Point) row {
	tags := feature.Tags
	return newPointRow(hutsTable, feature, point,
		tags.getOptional("opening_hours"),
		tags.getOptional("opening_hours:kitchen"),
		tags.getOptional("phone", "contact:phone", "contact:mobile"),
		tags.getOptional("website", "contact:website", "url"),
		toNullable(feature.EditedAt),
	)
}

func isLiftStation(tags Tags) bool {
	return (tags["aerialway"] == "station" || tags["station"] == "funicular") && tags.getName() != ""
}

func newLiftStationRow(feature Feature, point orb.Point) row {
	return newRow(liftStationsTable, feature, feature.Tags.getName(), point.Lat(), point.Lon())
}

// newPointRow returns a row with the values of pointColumns, followed by values.
func newPointRow(table *table, feature Feature, point orb.Point, values ...any) row {
	tags := feature.Tags
	pointValues := []any{tags.getName(), tags.listAlternateNames(), point.Lat(), point.Lon(), parseElevation(tags["ele"])}
	return newRow(table, feature, append(pointValues, values...)...)
}

func computePlaceImportance(tags Tags) float64 {
	importance := placeImportances[tags["place"]]
	population, err := strconv.Atoi(tags["population"])
	if err != nil || population < 1 {
		return importance
	}
	return importance + maxPopulationImportance*min(1, math.Log(float64(population))/math.Log(maxPopulation))
}
