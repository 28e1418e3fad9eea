package osm

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/paulmach/orb"
)

// exportConfig is the configuration of `osmium export` whose output parsePolygon reads.
var exportConfig = map[string]any{
	"attributes":  map[string]bool{"type": true, "id": true, "timestamp": true},
	"linear_tags": false,
	"area_tags":   polygonKeys,
}

// parsePolygon reads one line of `osmium export --geometry-types=polygon`, whose geometry is always
// a MultiPolygon.
func parsePolygon(line string) (Feature, error) {
	var record struct {
		Geometry struct {
			Coordinates orb.MultiPolygon `json:"coordinates"`
		} `json:"geometry"`
		Properties map[string]any `json:"properties"`
	}
	if err := json.Unmarshal([]byte(line), &record); err != nil {
		return Feature{}, fmt.Errorf("parse GeoJSON feature: %w", err)
	}

	feature := Feature{Tags: Tags{}, Geometry: record.Geometry.Coordinates}
	for key, value := range record.Properties {
		if text, isText := value.(string); isText {
			feature.Tags[key] = text
		}
	}
	feature.Type = ElementType(feature.Tags["@type"])
	if id, isNumber := record.Properties["@id"].(float64); isNumber {
		feature.ID = int64(id)
	}
	if timestampS, _ := record.Properties["@timestamp"].(float64); timestampS > 0 {
		feature.EditedAt = time.Unix(int64(timestampS), 0).UTC()
	}
	return feature, nil
}
