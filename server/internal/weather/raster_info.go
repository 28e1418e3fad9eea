package weather

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb/geojson"
)

var (
	metresPerUnit = map[string]float64{
		"m": 1, "meter": 1, "metre": 1,
		"cm": 0.01, "centimeter": 0.01, "centimetre": 0.01,
		"mm": 0.001, "millimeter": 0.001, "millimetre": 0.001,
	}
	// The CF conventions' unit of a time coordinate, such as "hours since 2019-10-01 15:00:00".
	timeUnitsPattern  = regexp.MustCompile(`^(day|hour|minute|second)s? since (\d{4}-\d\d?-\d\d?)(?:[ T](\d\d?:\d\d))?`)
	timeUnitDurations = map[string]time.Duration{
		"day": 24 * time.Hour, "hour": time.Hour, "minute": time.Minute, "second": time.Second,
	}
)

// rasterInfo is the output of gdalinfo -json. Metadata is keyed by domain, then by name.
type rasterInfo struct {
	Extent   *geojson.Geometry `json:"wgs84Extent"`
	Metadata map[string]map[string]string
	Bands    []struct {
		Unit     string
		Scale    float64
		Offset   float64
		Metadata map[string]map[string]string
	}
}

// getMetresPerUnit uses the band's unit when unit is empty.
func (r rasterInfo) getMetresPerUnit(unit string) (float64, error) {
	unit = cmp.Or(unit, r.Bands[0].Unit)
	factor, ok := metresPerUnit[strings.TrimSuffix(strings.ToLower(unit), "s")]
	if !ok {
		return 0, fmt.Errorf("unknown depth unit %q: set --unit to m, cm or mm", unit)
	}
	return factor, nil
}

// getDate uses the band's NetCDF time coordinate when dateText is empty.
func (r rasterInfo) getDate(dateText string) (time.Time, error) {
	if dateText != "" {
		date, err := time.Parse(time.DateOnly, dateText)
		if err != nil {
			return time.Time{}, fmt.Errorf("invalid --date %q: expected YYYY-MM-DD", dateText)
		}
		return date, nil
	}
	match := timeUnitsPattern.FindStringSubmatch(r.Metadata[""]["time#units"])
	value, err := strconv.ParseFloat(r.Bands[0].Metadata[""]["NETCDF_DIM_time"], 64)
	if match == nil || err != nil {
		return time.Time{}, errors.New("raster has no time coordinate: set --date")
	}
	epoch, err := time.Parse("2006-1-2 15:04", match[2]+" "+cmp.Or(match[3], "00:00"))
	if err != nil {
		return time.Time{}, fmt.Errorf("parse time coordinate: %w", err)
	}
	elapsed := time.Duration(value * float64(timeUnitDurations[match[1]]))
	return epoch.Add(elapsed).Truncate(24 * time.Hour), nil
}
