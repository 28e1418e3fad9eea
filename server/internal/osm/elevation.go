package osm

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

const (
	metresPerFoot = 0.3048
	minElevationM = -450  // below the Dead Sea
	maxElevationM = 8_900 // above Mount Everest
)

var (
	quantityPattern = regexp.MustCompile(`^(-?\d(?:[\d.,' ]*\d)?)(.*)$`)
	// groupedPattern matches a number with a thousands separator: 2.962, 2'962 or 14,505.3.
	groupedPattern = regexp.MustCompile(`^([1-9]\d?)[.,' ](\d{3}(?:[.,]\d+)?)$`)

	unitPunctuation = strings.NewReplacer(" ", "", ".", "")
	metresPerUnit   = map[string]float64{
		"": 1, "m": 1, "meter": 1, "meters": 1, "metre": 1, "metres": 1,
		"masl": 1, "msnm": 1, "mslm": 1, "müm": 1, "müa": 1,
		"ft": metresPerFoot, "feet": metresPerFoot, "'": metresPerFoot,
	}
)

// parseElevation converts an ele or prominence value to metres, rounded to 0.1 m. It returns nil
// for a list, a range, an unknown unit, or a value that no point on Earth has.
func parseElevation(value string) *float64 {
	match := quantityPattern.FindStringSubmatch(strings.ToLower(strings.TrimSpace(value)))
	if match == nil {
		return nil
	}
	number, unit := match[1], unitPunctuation.Replace(match[2])
	unitM, isKnownUnit := metresPerUnit[unit]
	if !isKnownUnit {
		return nil
	}
	// "2.962" is 2,962 m. "12.345" is out of range when read that way, so it is a decimal.
	if elevationM := parseDecimal(groupedPattern.ReplaceAllString(number, "$1$2"), unitM); elevationM != nil {
		return elevationM
	}
	return parseDecimal(number, unitM)
}

func parseDecimal(number string, unitM float64) *float64 {
	quantity, err := strconv.ParseFloat(strings.Replace(number, ",", ".", 1), 64)
	elevationM := math.Round(quantity*unitM*10) / 10
	if err != nil || elevationM < minElevationM || elevationM > maxElevationM {
		return nil
	}
	return &elevationM
}
