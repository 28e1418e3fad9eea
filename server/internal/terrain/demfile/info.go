package demfile

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"regexp"
	"strings"

	"github.com/paulmach/orb"
)

const (
	maxElevationM       = 9000
	metresPerFoot       = 0.3048
	metresPerSurveyFoot = 1200.0 / 3937
	setUnitAdvice       = "set it with `gdal_edit.py -units m` or `-units ft`"
)

var (
	metresPerUnit = map[string]float64{
		"": 1, "m": 1, "metre": 1, "metres": 1, "meter": 1, "meters": 1,
		"ft": metresPerFoot, "foot": metresPerFoot, "feet": metresPerFoot,
		"us survey foot": metresPerSurveyFoot, "ftus": metresPerSurveyFoot, "foot_us": metresPerSurveyFoot,
	}
	footAxisPattern = regexp.MustCompile(`(?i)LENGTHUNIT\["[^"]*foot`)
)

// rasterInfo is the output of `gdalinfo -json`.
type rasterInfo struct {
	Size             [2]int
	CoordinateSystem struct{ WKT string }
	// GeoTransform is origin x, cell width, row rotation, origin y, column rotation, cell height.
	GeoTransform *[6]float64
	Bands        []struct {
		Type   string
		Unit   string
		Scale  float64
		Offset float64
		// ComputedMax is before scale and offset, and present with the option -mm.
		ComputedMax float64
	}
}

func (i rasterInfo) checkElevationModel() error {
	switch {
	case len(i.Bands) != 1:
		return fmt.Errorf("it has %d bands, expected one band of elevations", len(i.Bands))
	case i.GeoTransform == nil || i.CoordinateSystem.WKT == "":
		return errors.New("it has no georeference")
	case i.Bands[0].Type == "Byte" && cmp.Or(i.Bands[0].Scale, 1) == 1:
		return errors.New("it is an 8-bit picture, not an elevation model")
	}
	return nil
}

func (i rasterInfo) getMetresPerUnit() (float64, error) {
	band := i.Bands[0]
	if band.Unit == "" && footAxisPattern.MatchString(i.CoordinateSystem.WKT) {
		return 0, fmt.Errorf("its coordinates are in feet and its elevations have no unit: %s", setUnitAdvice)
	}
	factor, isKnown := metresPerUnit[strings.ToLower(band.Unit)]
	if !isKnown {
		return 0, fmt.Errorf("elevation unit %q is unknown: %s", band.Unit, setUnitAdvice)
	}
	if highestM := (band.ComputedMax*cmp.Or(band.Scale, 1) + band.Offset) * factor; highestM > maxElevationM {
		return 0, fmt.Errorf("its highest elevation is %g m: declare its unit, scale or NoData value with gdal_edit.py", highestM)
	}
	return factor, nil
}

func (i rasterInfo) isNorthUp() bool {
	return i.GeoTransform[2] == 0 && i.GeoTransform[4] == 0 && i.GeoTransform[5] < 0
}

// getLonLatBounds returns the outer edges of a north-up raster in WGS 84, and nil for other coordinates.
func (i rasterInfo) getLonLatBounds() *orb.Bound {
	if !strings.HasSuffix(i.CoordinateSystem.WKT, `ID["EPSG",4326]]`) {
		return nil
	}
	west, north := i.GeoTransform[0], i.GeoTransform[3]
	east, south := west+float64(i.Size[0])*i.GeoTransform[1], north+float64(i.Size[1])*i.GeoTransform[5]
	return &orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}
}

// getGridKey is equal for rasters whose cells lie on one grid.
func (i rasterInfo) getGridKey() string {
	getPhasePercent := func(origin, cellSize float64) int {
		return int(math.Round(100*(origin/cellSize-math.Floor(origin/cellSize)))) % 100
	}
	transform := i.GeoTransform
	return fmt.Sprintf("%.9g %.9g %d %d %s", transform[1], transform[5],
		getPhasePercent(transform[0], transform[1]), getPhasePercent(transform[3], transform[5]), i.CoordinateSystem.WKT)
}
