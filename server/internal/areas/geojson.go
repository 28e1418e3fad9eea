package areas

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

// The properties of GMBA, Natural Earth and OSM exports, in order of preference and in lower case.
var (
	nameProperties        = []string{"mapname", "name_en", "name", "admin"}
	countryCodeProperties = []string{"iso_a2_eh", "iso_a2", "iso3166-1-alpha-2", "iso3166-1:alpha2", "iso3166-1"}
)

var (
	namePattern = regexp.MustCompile(`\S`)
	// Natural Earth writes -99 where a territory has no code.
	countryCodePattern = regexp.MustCompile(`^[A-Za-z]{2}$`)
	// Natural Earth's coordinates exceed 180° by a rounding error.
	worldBounds = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}.Pad(0.001)
)

// readAreas calls addArea for each polygon of a FeatureCollection. One feature is in memory at a time.
func readAreas(content io.Reader, addArea func(Area) error) error {
	decoder := json.NewDecoder(content)
	if err := seekFeatures(decoder); err != nil {
		return fmt.Errorf("not a GeoJSON FeatureCollection: %w", err)
	}
	for featureNumber := 1; decoder.More(); featureNumber++ {
		if err := readFeature(decoder, addArea); err != nil {
			return fmt.Errorf("feature %d: %w", featureNumber, err)
		}
	}
	return expectDelimiter(decoder, ']')
}

// seekFeatures advances decoder into the array "features".
func seekFeatures(decoder *json.Decoder) error {
	if err := expectDelimiter(decoder, '{'); err != nil {
		return err
	}
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return err
		}
		if key == "features" {
			return expectDelimiter(decoder, '[')
		}
		if err := decoder.Decode(new(json.RawMessage)); err != nil {
			return err
		}
	}
	return errors.New(`member "features" is missing`)
}

func expectDelimiter(decoder *json.Decoder, delimiter json.Delim) error {
	token, err := decoder.Token()
	if err != nil {
		return fmt.Errorf("expected %q: %w", delimiter, err)
	}
	if token != delimiter {
		return fmt.Errorf("expected %q, found %v", delimiter, token)
	}
	return nil
}

// feature leaves the coordinates encoded until their type is known. geojson.Feature takes twice as long.
type feature struct {
	Properties geojson.Properties
	Geometry   struct {
		Type        string
		Coordinates json.RawMessage
	}
}

func readFeature(decoder *json.Decoder, addArea func(Area) error) (err error) {
	var feature feature
	if err := decoder.Decode(&feature); err != nil {
		return err
	}
	area := Area{
		Name:        findProperty(feature.Properties, nameProperties, namePattern),
		CountryCode: strings.ToUpper(findProperty(feature.Properties, countryCodeProperties, countryCodePattern)),
	}
	switch feature.Geometry.Type {
	case geojson.TypePolygon:
		area.Geometry = make(orb.MultiPolygon, 1)
		err = json.Unmarshal(feature.Geometry.Coordinates, &area.Geometry[0])
	case geojson.TypeMultiPolygon:
		err = json.Unmarshal(feature.Geometry.Coordinates, &area.Geometry)
	}
	if err != nil || len(area.Geometry) == 0 || isOtherLandform(feature.Properties) {
		return err
	}
	if err := validateGeometry(area.Geometry); err != nil {
		return fmt.Errorf("%s: %w", cmp.Or(area.Name, "polygon"), err)
	}
	return addArea(area)
}

// isOtherLandform detects the deserts, islands and plains that Natural Earth lists with its ranges.
func isOtherLandform(properties geojson.Properties) bool {
	class := findProperty(properties, []string{"featurecla"}, namePattern)
	return class != "" && class != "Range/mtn" && class != "Ocean" && !strings.HasPrefix(class, "Admin-0")
}

// findProperty returns the first value of names, in any letter case, that matches pattern.
func findProperty(properties geojson.Properties, names []string, pattern *regexp.Regexp) string {
	for _, name := range names {
		for key, value := range properties {
			if text, ok := value.(string); ok && strings.EqualFold(key, name) && pattern.MatchString(text) {
				return strings.TrimSpace(text)
			}
		}
	}
	return ""
}

func validateGeometry(geometry orb.MultiPolygon) error {
	for _, polygon := range geometry {
		if len(polygon) == 0 || slices.ContainsFunc(polygon, func(ring orb.Ring) bool { return !ring.Closed() }) {
			return errors.New("a ring is not closed or has fewer than 4 positions")
		}
	}
	if bounds := geometry.Bound(); !worldBounds.Contains(bounds.Min) || !worldBounds.Contains(bounds.Max) {
		return errors.New("coordinates are not WGS 84 longitudes and latitudes")
	}
	return nil
}
