package catalog

import (
	"context"
	"math"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// location identifies a row and its position.
type location struct {
	ID       string
	Lon, Lat float64
}

func listPoints(locations []location) []orb.Point {
	points := make([]orb.Point, len(locations))
	for index, location := range locations {
		points[index] = orb.Point{location.Lon, location.Lat}
	}
	return points
}

// updateFromValues runs updateSQL with the temporary table computed (id, value_m), which has a row
// per location. Values are rounded to metres, and NaN becomes NULL.
func updateFromValues(ctx context.Context, tx *database.Tx, locations []location, valuesM []float64, updateSQL string) error {
	if err := tx.Exec("CREATE TEMPORARY TABLE computed (id text, value_m double precision)").Error; err != nil {
		return err
	}
	rows := pgx.CopyFromSlice(len(locations), func(index int) ([]any, error) {
		if math.IsNaN(valuesM[index]) {
			return []any{locations[index].ID, nil}, nil
		}
		return []any{locations[index].ID, math.Round(valuesM[index])}, nil
	})
	if _, err := tx.CopyFrom(ctx, "computed", []string{"id", "value_m"}, rows); err != nil {
		return err
	}
	return tx.Exec("ANALYZE computed; " + updateSQL + "; DROP TABLE computed").Error
}
