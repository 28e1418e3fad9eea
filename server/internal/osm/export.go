package osm

import (
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/paulmach/orb/encoding/ewkb"
)

// The columns of `osmium export --output-format=pg` with exportConfig.
const (
	geometryColumn = iota
	typeColumn
	idColumn
	timestampColumn
	tagsColumn
	exportColumnCount
)

var exportConfig = map[string]any{
	"attributes":  map[string]bool{"type": true, "id": true, "timestamp": true},
	"linear_tags": false,
	"area_tags":   polygonKeys,
}

// parsePolygon reads one line of `osmium export`, in the text format of PostgreSQL's COPY.
func parsePolygon(line string) (Feature, error) {
	fields := strings.Split(line, "\t")
	if len(fields) != exportColumnCount {
		return Feature{}, fmt.Errorf("osmium export wrote %d columns, expected %d", len(fields), exportColumnCount)
	}
	geometry, _, geometryErr := ewkb.NewDecoder(hex.NewDecoder(strings.NewReader(fields[geometryColumn]))).Decode()
	id, idErr := strconv.ParseInt(fields[idColumn], 10, 64)
	editedAt, timestampErr := parseTimestamp(fields[timestampColumn])
	feature := Feature{Type: ElementType(fields[typeColumn]), ID: id, Geometry: geometry, EditedAt: editedAt}
	tagsErr := json.Unmarshal([]byte(strings.ReplaceAll(fields[tagsColumn], `\\`, `\`)), &feature.Tags)
	if err := errors.Join(geometryErr, idErr, timestampErr, tagsErr); err != nil {
		return Feature{}, fmt.Errorf("parse polygon of %s %d: %w", feature.Type, id, err)
	}
	return feature, nil
}
