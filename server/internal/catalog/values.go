package catalog

import (
	"context"
	"database/sql"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// blockSizeDeg is the side of the blocks whose rows are in memory at once.
const blockSizeDeg = 10

// location identifies a row, with its position and one derived value.
type location struct {
	id     string
	point  orb.Point
	valueM sql.NullFloat64
	// fallbackM is the value where none can be computed.
	fallbackM sql.NullFloat64
}

// listBlocks returns the extent of the rows of relation within bounds, for each block that has any.
func listBlocks(tx *database.Tx, relation string, bounds orb.Bound) ([]orb.Bound, error) {
	return queryExtents(tx, fmt.Sprintf(`
		SELECT ST_Extent(geom) AS box FROM %s WHERE geom && %s
		GROUP BY floor(ST_XMin(geom) / %[3]d), floor(ST_YMin(geom) / %[3]d)`, relation, boundsSQL, blockSizeDeg),
		buildBoundsArguments(bounds))
}

// queryLocations runs query, which selects id, lon, lat, value and fallback within boundsSQL.
func queryLocations(tx *database.Tx, query string, bounds orb.Bound) ([]location, error) {
	rows, err := tx.Raw(query, buildBoundsArguments(bounds)).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var locations []location
	var row location
	for rows.Next() {
		if err := rows.Scan(&row.id, &row.point[0], &row.point[1], &row.valueM, &row.fallbackM); err != nil {
			return nil, err
		}
		locations = append(locations, row)
	}
	return locations, rows.Err()
}

func listPoints(locations []location) []orb.Point {
	points := make([]orb.Point, len(locations))
	for index, location := range locations {
		points[index] = location.point
	}
	return points
}

// selectChanges returns the locations whose value differs from valuesM, with the new value. Values
// are rounded to metres, and NaN selects the fallback.
func selectChanges(locations []location, valuesM []float64) []location {
	var changes []location
	for index, row := range locations {
		valueM := sql.NullFloat64{Float64: math.Round(valuesM[index]), Valid: true}
		if math.IsNaN(valueM.Float64) {
			valueM = row.fallbackM
		}
		if valueM != row.valueM {
			row.valueM = valueM
			changes = append(changes, row)
		}
	}
	return changes
}

// execWithValues runs statement with the temporary table computed (id, value_m), which holds what
// listChanges returns for each block of relation within bounds.
func execWithValues(
	ctx context.Context, tx *database.Tx, relation string, bounds orb.Bound,
	listChanges func(block orb.Bound) ([]location, error), statement string, arguments ...any,
) error {
	blocks, err := listBlocks(tx, relation, bounds)
	if err != nil || len(blocks) == 0 {
		return err
	}
	if err := tx.Exec("CREATE TEMPORARY TABLE computed (id text, value_m double precision)").Error; err != nil {
		return err
	}
	for _, block := range blocks {
		changes, err := listChanges(block)
		if err != nil {
			return err
		}
		rows := pgx.CopyFromSlice(len(changes), func(index int) ([]any, error) {
			return []any{changes[index].id, changes[index].valueM}, nil
		})
		if _, err := tx.CopyFrom(ctx, "computed", []string{"id", "value_m"}, rows); err != nil {
			return err
		}
	}
	if err := tx.Exec("ANALYZE computed").Error; err != nil {
		return err
	}
	if err := tx.Exec(statement, arguments...).Error; err != nil {
		return err
	}
	return tx.Exec("DROP TABLE computed").Error
}
