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
	listChanges := func(block orb.Bound) ([]location, error) {
		return listChangedElevations(ctx, tx, terrain, block, column)
	}
	updateSQL := fmt.Sprintf("UPDATE %[1]s SET %[2]s = value_m FROM computed WHERE computed.id = %[1]s.id", column.table, column.name)
	return execWithValues(ctx, tx, column.table, bounds, listChanges, updateSQL)
}

func listChangedElevations(
	ctx context.Context, tx *database.Tx, terrain ElevationSampler, block orb.Bound, column elevationColumn,
) ([]location, error) {
	locations, err := queryLocations(tx, fmt.Sprintf("SELECT id, ST_X(%[1]s), ST_Y(%[1]s), %s, %s FROM %s WHERE geom && %s",
		column.pointSQL, column.name, column.fallbackSQL, column.table, boundsSQL), block)
	if err != nil {
		return nil, err
	}
	elevationsM, err := terrain.SampleElevations(ctx, listPoints(locations))
	if err != nil {
		return nil, err
	}
	return selectChanges(locations, elevationsM), nil
}
