package catalog

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// elevationColumn is a column that holds the terrain's elevation at pointSQL.
type elevationColumn struct {
	table, name, pointSQL string
	// fallbackSQL is the value where no terrain is imported.
	fallbackSQL string
}

var elevationColumns = []elevationColumn{
	{"peaks", "terrain_elevation_m", "geom", "source_terrain_elevation_m"},
	{"huts", "terrain_elevation_m", "geom", "NULL"},
	{"places", "terrain_elevation_m", "geom", "NULL"},
	{"lifts", "start_elevation_m", "ST_StartPoint(geom)", "NULL"},
	{"lifts", "end_elevation_m", "ST_EndPoint(geom)", "NULL"},
}

// RefreshElevations samples the terrain at the summits, huts, places and lift ends within bounds.
func RefreshElevations(ctx context.Context, tx *database.Tx, terrain ElevationSampler, bounds orb.Bound) error {
	for _, column := range elevationColumns {
		if err := refreshElevationColumn(ctx, tx, terrain, bounds, column); err != nil {
			return fmt.Errorf("refresh %s.%s: %w", column.table, column.name, err)
		}
	}
	return nil
}

func refreshElevationColumn(ctx context.Context, tx *database.Tx, terrain ElevationSampler, bounds orb.Bound, column elevationColumn) error {
	var locations []location
	query := fmt.Sprintf("SELECT id, ST_X(%[1]s) AS lon, ST_Y(%[1]s) AS lat FROM %[2]s WHERE geom && %[3]s",
		column.pointSQL, column.table, boundsSQL)
	if err := tx.Raw(query, buildBoundsArguments(bounds)).Scan(&locations).Error; err != nil || len(locations) == 0 {
		return err
	}
	elevationsM, err := terrain.SampleElevations(ctx, listPoints(locations))
	if err != nil {
		return err
	}
	return updateFromValues(ctx, tx, locations, elevationsM, fmt.Sprintf(`
		UPDATE %[1]s SET %[2]s = coalesce(value_m, %[3]s) FROM computed
		WHERE computed.id = %[1]s.id AND %[2]s IS DISTINCT FROM coalesce(value_m, %[3]s)`,
		column.table, column.name, column.fallbackSQL))
}
