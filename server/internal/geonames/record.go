package geonames

import (
	"errors"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
)

// The columns of a dump, as its readme.txt lists them.
const (
	idColumn               = 0
	nameColumn             = 1
	alternateNamesColumn   = 3
	latColumn              = 4
	lonColumn              = 5
	featureCodeColumn      = 7
	countryCodeColumn      = 8
	elevationColumn        = 15
	terrainElevationColumn = 16
	columnCount            = 19
)

const (
	minElevationM = -430
	maxElevationM = 8850
)

// summitCodes lists peak, mountain, hill, volcano, cone, butte and nunatak. Plural codes such as
// MTS are ranges.
var summitCodes = []string{"PK", "MT", "HLL", "VLC", "CONE", "BUTE", "NTK"}

var peakColumns = strings.Fields(`
	id name alternate_names lat lon source_elevation_m source_terrain_elevation_m source_country_code`)

// parseSummit returns the values of peakColumns, or nil for a record of another kind of feature.
func parseSummit(line string) ([]any, error) {
	fields := strings.Split(line, "\t")
	if len(fields) != columnCount {
		return nil, fmt.Errorf("expected %d tab-separated columns, found %d", columnCount, len(fields))
	}
	name := strings.TrimSpace(fields[nameColumn])
	if name == "" || !slices.Contains(summitCodes, fields[featureCodeColumn]) {
		return nil, nil
	}
	if _, err := strconv.ParseUint(fields[idColumn], 10, 64); err != nil {
		return nil, fmt.Errorf("geonameid %q is not a number", fields[idColumn])
	}
	if strings.ContainsRune(line, 0) {
		return nil, errors.New("record contains a NUL character")
	}
	lat, err := parseCoordinate("latitude", fields[latColumn], 90)
	if err != nil {
		return nil, err
	}
	lon, err := parseCoordinate("longitude", fields[lonColumn], 180)
	if err != nil {
		return nil, err
	}
	return []any{
		"geonames-" + fields[idColumn], name, parseAlternateNames(fields[alternateNamesColumn], name), lat, lon,
		parseElevation(fields[elevationColumn]), parseElevation(fields[terrainElevationColumn]), fields[countryCodeColumn],
	}, nil
}

func parseCoordinate(column, text string, limitDeg float64) (float64, error) {
	valueDeg, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(valueDeg) || math.Abs(valueDeg) > limitDeg {
		return 0, fmt.Errorf("%s %q is not a number within ±%g", column, text, limitDeg)
	}
	return valueDeg, nil
}

// parseElevation returns nil for the values that mean "unknown": empty, 0 and -9999.
func parseElevation(text string) *float64 {
	if elevationM, err := strconv.Atoi(text); err == nil && elevationM != 0 && elevationM >= minElevationM && elevationM <= maxElevationM {
		return new(float64(elevationM))
	}
	return nil
}

func parseAlternateNames(text, mainName string) []string {
	return slices.DeleteFunc(strings.Split(text, ","), func(name string) bool { return name == "" || name == mainName })
}
