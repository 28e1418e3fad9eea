package osm

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseElevationConvertsToMetres(t *testing.T) {
	for value, expectedM := range map[string]float64{
		"2962": 2962, " 2962 m ": 2962, "2962M": 2962, "2962 m ü. M.": 2962, "0": 0, "-12": -12,
		"2962.5": 2962.5, "2962,5": 2962.5, "2962.060": 2962.1, "962.125": 962.1, "12.345": 12.3, "0.962": 1,
		"2.962 m": 2962, "2,962": 2962, "2'962": 2962, "2 962": 2962, "2.962,5": 2962.5, "2,962.5": 2962.5,
		"9718 ft": 2962, "9718'": 2962, "14,505 feet": 4421.1,
	} {
		assert.Equal(t, &expectedM, parseElevation(value), value)
	}
}

func TestParseElevationReturnsNilForUnusableValues(t *testing.T) {
	for _, value := range []string{
		"", "high", "NaN", "1e3", "2962;2963", "2900-3000", "~2962", "2.9 km", "29 62", "1.2.3", "9718", "-9999",
	} {
		assert.Nil(t, parseElevation(value), value)
	}
}
