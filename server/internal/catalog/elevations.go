package catalog

import (
	"context"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// Terrain is the elevation model.
type Terrain interface {
	// SampleElevations returns the elevation in metres at each point, or NaN where there is no terrain.
	SampleElevations(ctx context.Context, points []orb.Point) ([]float64, error)
}

// elevationColumn is a column that holds the terrain's elevation at pointSQL.
type elevationColumn struct {
	table, name, pointSQL string
}

var elevationColumns = []elevationColumn{
	{"peaks", "terrain_elevation_m", "geom"},
	{"huts", "terrain_elevation_m", "geom"},
	{"places", "terrain_elevation_m", "geom"},
	{"lifts", "start_elevation_m", "ST_StartPoint(geom)"},
	{"lifts", "end_elevation_m", "ST_EndPoint(geom)"},
}

func refreshElevations(ctx context.Context, tx *database.Tx, terrain Terrain, bounds orb.Bound) error {
	for _, column := range elevationColumns {
		if err := refreshElevationColumn(ctx, tx, terrain, bounds, column); err != nil {
			return fmt.Errorf("%s.%s: %w", column.table, column.name, err)
		}
	}
	return nil
}

func refreshElevationColumn(ctx context.Context, tx *database.Tx, terrain Terrain, bounds orb.Bound, column elevationColumn) error {
	ids, points, err := listSamplePoints(tx, bounds, column)
	if err != nil || len(ids) == 0 {
		return err
	}
	elevationsM, err := terrain.SampleElevations(ctx, points)
	if err != nil {
		return err
	}
	return storeElevations(ctx, tx, column, ids, elevationsM)
}

func listSamplePoints(tx *database.Tx, bounds orb.Bound, column elevationColumn) ([]string, []orb.Point, error) {
	var rows []struct {
		ID       string
		Lon, Lat float64
	}
	query := fmt.Sprintf("SELECT id, ST_X(%[1]s) AS lon, ST_Y(%[1]s) AS lat FROM %[2]s WHERE geom && %[3]s",
		column.pointSQL, column.table, boundsSQL)
	if err := tx.Raw(query, buildBoundsArguments(bounds)).Scan(&rows).Error; err != nil {
		return nil, nil, err
	}
	ids, points := make([]string, len(rows)), make([]orb.Point, len(rows))
	for index, row := range rows {
		ids[index], points[index] = row.ID, orb.Point{row.Lon, row.Lat}
	}
	return ids, points, nil
}

func storeElevations(ctx context.Context, tx *database.Tx, column elevationColumn, ids []string, elevationsM []float64) error {
	if err := tx.Exec("CREATE TEMPORARY TABLE samples (id text, sample_m double precision)").Error; err != nil {
		return err
	}
	rows := pgx.CopyFromSlice(len(ids), func(index int) ([]any, error) {
		return []any{ids[index], math.Round(elevationsM[index])}, nil
	})
	if _, err := tx.CopyFrom(ctx, "samples", []string{"id", "sample_m"}, rows); err != nil {
		return err
	}
	return tx.Exec(fmt.Sprintf(`
		ANALYZE samples;
		UPDATE %[1]s SET %[2]s = nullif(sample_m, 'NaN') FROM samples
		WHERE samples.id = %[1]s.id AND %[2]s IS DISTINCT FROM nullif(sample_m, 'NaN');
		DROP TABLE samples`, column.table, column.name)).Error
}
