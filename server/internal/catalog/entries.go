package catalog

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/openapi"
)

// entry is a row of the view catalog_entries. It converts to openapi.CatalogEntry.
type entry struct {
	AlternateNames         *[]string `gorm:"serializer:json"`
	Area                   *string
	ElevationM             *float64
	ID                     string
	Importance             float64
	IsElevationFromTerrain *bool
	Kind                   openapi.CatalogEntryKind
	Lat                    float64
	Lon                    float64
	Name                   string
}

// NULL omits a field.
const selectEntriesSQL = `
	SELECT id, kind, name, lat, lon, elevation_m, importance, area,
		to_json(nullif(alternate_names, '{}')) AS alternate_names,
		nullif(is_elevation_from_terrain, false) AS is_elevation_from_terrain
	FROM catalog_entries`

// The ranges are half-open, so that an entry on a tile border is in one tile.
const listEntriesSQL = selectEntriesSQL + `
	WHERE geom && ` + boundsSQL + ` AND lon >= @west AND lon < @east AND lat > @south AND lat <= @north
	ORDER BY importance DESC, id`

func listEntries(ctx context.Context, db *gorm.DB, bounds orb.Bound) ([]openapi.CatalogEntry, error) {
	rows, err := gorm.G[entry](db).Raw(listEntriesSQL, buildBoundsArguments(bounds)).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("list catalogue entries in %v: %w", bounds, err)
	}
	return convertEntries(rows), nil
}

// getEntries returns the entries in the order of entryIDs.
func getEntries(ctx context.Context, db *gorm.DB, entryIDs []string) ([]openapi.CatalogEntry, error) {
	// With one parameter for any number of IDs, PostgreSQL reuses one plan.
	rows, err := gorm.G[entry](db).Raw(selectEntriesSQL+" WHERE id = ANY(string_to_array(?, ' '))", strings.Join(entryIDs, " ")).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("get %d catalogue entries: %w", len(entryIDs), err)
	}
	slices.SortFunc(rows, func(a, b entry) int { return slices.Index(entryIDs, a.ID) - slices.Index(entryIDs, b.ID) })
	return convertEntries(rows), nil
}

func convertEntries(rows []entry) []openapi.CatalogEntry {
	entries := make([]openapi.CatalogEntry, len(rows))
	for index, row := range rows {
		entries[index] = openapi.CatalogEntry(row)
	}
	return entries
}
