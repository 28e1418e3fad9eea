package routingtile

import (
	"cmp"
	"slices"
	"strings"
)

// wayFlags holds the SAC grade in bits 0–2 (0 is ungraded), the wayClass in bits 3–5, and the
// flags below. packages/shared/src/routing/wayFlags.ts reads it.
type wayFlags uint16

const classShift = 3

const (
	footAccess wayFlags = 1 << (6 + iota)
	skiAccess
	bikeForwardAccess
	bikeBackwardAccess
	bridgeFlag
	tunnelFlag
	skiTourFlag

	anyAccess = footAccess | skiAccess | bikeForwardAccess | bikeBackwardAccess
)

type wayClass uint16

const (
	majorRoadClass wayClass = iota
	minorRoadClass
	trackClass
	footwayClass
	stepsClass
	pathClass
	viaFerrataClass
	// pisteClass is a ski run or tour that is no highway, so it exists only on snow.
	pisteClass
)

var (
	deniedAccessValues = []string{"no", "private", "military", "agricultural", "forestry", "delivery", "use_sidepath"}
	rideableMtbScales  = []string{"0", "1", "2"}
)

func computeFlags(row wayRow) wayFlags {
	class := classifyWay(row)
	isRideable := allowsBike(row, class)
	direction := getBikeDirection(row)
	return wayFlags(row.SacGrade) | wayFlags(class)<<classShift |
		selectFlag(footAccess, allowsFoot(row, class)) |
		selectFlag(skiAccess, allowsSki(row, class)) |
		selectFlag(bikeForwardAccess, isRideable && direction >= 0) |
		selectFlag(bikeBackwardAccess, isRideable && direction <= 0) |
		selectFlag(bridgeFlag, row.IsBridge) |
		selectFlag(tunnelFlag, row.IsTunnel) |
		selectFlag(skiTourFlag, row.IsSkiTour)
}

func selectFlag(flag wayFlags, isSet bool) wayFlags {
	if isSet {
		return flag
	}
	return 0
}

func classifyWay(row wayRow) wayClass {
	switch {
	case row.TrailClass == "via_ferrata":
		return viaFerrataClass
	case row.Highway == "steps":
		return stepsClass
	case row.TrailClass == "sidewalk" || row.Highway == "footway" || row.Highway == "pedestrian":
		return footwayClass
	case row.TrailClass == "path":
		return pathClass
	case row.RoadClass == "track":
		return trackClass
	case row.RoadClass == "major":
		return majorRoadClass
	case row.RoadClass != "":
		return minorRoadClass
	default:
		return pisteClass
	}
}

// resolveAccess applies OSM's precedence: the travel mode's own tag, then access, then the default.
func resolveAccess(row wayRow, modeValue string, isAllowedByDefault bool) bool {
	if modeValue != "" && modeValue != "unknown" {
		return !isDenied(modeValue)
	}
	return isAllowedByDefault && !isDenied(row.Access) && !strings.HasPrefix(row.Highway, "motorway")
}

// isDenied reports whether every semicolon-separated part of value excludes the public.
func isDenied(value string) bool {
	for part := range strings.SplitSeq(value, ";") {
		if !slices.Contains(deniedAccessValues, strings.TrimSpace(part)) {
			return false
		}
	}
	return true
}

func allowsFoot(row wayRow, class wayClass) bool {
	return resolveAccess(row, row.Foot, class != pisteClass)
}

func allowsSki(row wayRow, class wayClass) bool {
	if class == viaFerrataClass {
		return false
	}
	if row.IsPiste || row.IsSkiTour {
		// foot=no on a run keeps walkers off it, and says nothing about skiers.
		return resolveAccess(row, row.Ski, true) || (row.Ski == "" && allowsFoot(row, class))
	}
	return resolveAccess(row, cmp.Or(row.Ski, row.Foot), true)
}

func allowsBike(row wayRow, class wayClass) bool {
	switch class {
	case stepsClass, viaFerrataClass, pisteClass:
		return false
	case pathClass:
		isRideable := row.SacGrade <= 1
		if row.MtbScale != "" {
			isRideable = slices.Contains(rideableMtbScales, strings.TrimRight(row.MtbScale, "+-"))
		}
		return isRideable && resolveAccess(row, row.Bicycle, true)
	default:
		return resolveAccess(row, row.Bicycle, class != footwayClass)
	}
}

// getBikeDirection returns 1 for forward only, -1 for backward only, and 0 for both.
func getBikeDirection(row wayRow) int {
	switch cmp.Or(row.OnewayBicycle, row.Oneway, row.Junction) {
	case "yes", "true", "1", "roundabout":
		return 1
	case "-1":
		return -1
	default:
		return 0
	}
}
