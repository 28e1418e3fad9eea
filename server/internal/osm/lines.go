package osm

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
)

var (
	roadClasses = map[string]string{
		"motorway": "major", "trunk": "major", "primary": "major", "secondary": "major",
		"motorway_link": "minor", "trunk_link": "minor", "primary_link": "minor", "secondary_link": "minor",
		"tertiary": "minor", "tertiary_link": "minor", "unclassified": "minor", "residential": "minor",
		"living_street": "minor", "pedestrian": "minor", "road": "minor",
		"service": "service", "cycleway": "service",
		"track": "track",
	}
	liftClasses = map[string]string{
		"cable_car": "cable_car", "gondola": "gondola", "mixed_lift": "gondola", "chair_lift": "chair_lift",
		"drag_lift": "drag_lift", "t-bar": "drag_lift", "j-bar": "drag_lift", "platter": "drag_lift",
		"rope_tow": "drag_lift", "magic_carpet": "drag_lift",
	}
	waterwayClasses = map[string]string{"river": "river", "canal": "stream", "stream": "stream"}
	sacGrades       = map[string]int16{
		"strolling": 1, "hiking": 1, "mountain_hiking": 2, "demanding_mountain_hiking": 3,
		"alpine_hiking": 4, "demanding_alpine_hiking": 5, "difficult_alpine_hiking": 6,
	}
	storedPisteTypes = []string{"downhill", "nordic", "skitour", "connection"}
)

func buildLineRows(feature Feature, line orb.LineString, isSkiTourMember bool) []row {
	if len(line) < 2 || feature.Tags["area"] == "yes" {
		return nil
	}
	tags := feature.Tags
	var rows []row
	if class := classifyLift(tags); class != "" {
		rows = append(rows, newRow(liftsTable, feature,
			toNullable(tags.getName()), class, tags.getOptional("opening_hours"),
			toNullable(feature.EditedAt), encodeGeometry(line),
		))
	}
	if class := waterwayClasses[tags["waterway"]]; class != "" {
		rows = append(rows, newRow(waterwaysTable, feature, toNullable(tags.getName()), class, encodeGeometry(line)))
	}
	isHighway := roadClasses[tags["highway"]] != "" || classifyTrail(tags) != ""
	if isHighway || isSkiTourMember || len(listPisteTypes(tags, line)) > 0 {
		rows = append(rows, newWayRow(feature, line))
	}
	return rows
}

func newWayRow(feature Feature, line orb.LineString) row {
	tags := feature.Tags
	return newRow(waysTable, feature,
		toNullable(tags.getName()), toNullable(roadClasses[tags["highway"]]), toNullable(classifyTrail(tags)),
		toNullable(getSacGrade(tags)), tags.isSet("bridge"), tags.isSet("tunnel"),
		tags.getOptional("highway"), tags.getOptional("access"), tags.getOptional("foot"),
		tags.getOptional("bicycle"), tags.getOptional("ski"), tags.getOptional("oneway"),
		tags.getOptional("oneway:bicycle"), tags.getOptional("junction"), tags.getOptional("surface"),
		tags.getOptional("mtb:scale"), tags.getOptional("piste:name"), tags.getOptional("piste:difficulty"),
		listPisteTypes(tags, line), feature.NodeIDs, encodeGeometry(line),
	)
}

func classifyLift(tags Tags) string {
	if tags["railway"] == "funicular" {
		return "funicular"
	}
	return liftClasses[tags["aerialway"]]
}

func classifyTrail(tags Tags) string {
	switch {
	case tags["highway"] == "via_ferrata":
		return "via_ferrata"
	case !tags.hasValue("highway", "path", "footway", "steps", "bridleway"):
		return ""
	// Grade 0 of via_ferrata_scale is a secured path that needs no equipment.
	case !tags.hasValue("via_ferrata_scale", "", "0"):
		return "via_ferrata"
	case slices.Contains([]string{"sidewalk", "crossing", "traffic_island"}, cmp.Or(tags["footway"], tags["path"])):
		return "sidewalk"
	default:
		return "path"
	}
}

// getSacGrade returns the hardest grade in sac_scale, or 0 when there is none.
func getSacGrade(tags Tags) int16 {
	var grade int16
	for _, value := range tags.splitValues("sac_scale") {
		grade = max(grade, sacGrades[value])
	}
	return grade
}

func listPisteTypes(tags Tags, line orb.LineString) []string {
	isClosed := line[0] == line[len(line)-1]
	return slices.DeleteFunc(tags.splitValues("piste:type"), func(pisteType string) bool {
		// A run cannot descend in a loop, so a closed downhill way is the outline of a slope.
		return !slices.Contains(storedPisteTypes, pisteType) || (isClosed && pisteType == "downhill")
	})
}
