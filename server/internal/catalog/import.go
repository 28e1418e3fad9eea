package catalog

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
)

const (
	stagingBatchRowCount = 5000
	// maxExtentGapDeg joins the extents whose refreshes would rewrite the same rows.
	maxExtentGapDeg = 2
)

// RunImport runs an import in one transaction and records source under each of names.
func RunImport(ctx context.Context, db *gorm.DB, source dataset.Source, names []string, run func(tx *database.Tx) error) error {
	return dataset.RunImport(ctx, db, func(tx *database.Tx) error {
		for _, name := range names {
			source.Name = name
			if err := dataset.RecordSource(ctx, tx, source); err != nil {
				return err
			}
		}
		return run(tx)
	})
}

// QueryBounds returns the bounds of the column geom of query, or nil when it has no rows.
func QueryBounds(tx *database.Tx, query string, arguments ...any) (*orb.Bound, error) {
	extents, err := queryExtents(tx, "SELECT ST_Extent(geom) AS box FROM ("+query+") AS features", arguments...)
	if err != nil || len(extents) == 0 {
		return nil, err
	}
	return &extents[0], nil
}

// QuerySeparateBounds returns the bounds of each group of nearby geometries in the column geom of
// query. One box around France and Réunion would include every summit between them.
func QuerySeparateBounds(tx *database.Tx, query string, arguments ...any) ([]orb.Bound, error) {
	extents, err := queryExtents(tx,
		"SELECT ST_Extent(geom) AS box FROM ("+query+") AS features GROUP BY floor(ST_XMin(geom)), floor(ST_YMin(geom))", arguments...)
	return geo.MergeBounds(extents, maxExtentGapDeg), err
}

// queryExtents returns the values of the column box of query that are not null.
func queryExtents(tx *database.Tx, query string, arguments ...any) ([]orb.Bound, error) {
	var rows []struct{ West, South, East, North float64 }
	err := tx.Raw(`
		SELECT ST_XMin(box) AS west, ST_YMin(box) AS south, ST_XMax(box) AS east, ST_YMax(box) AS north
		FROM (`+query+`) AS extents WHERE box IS NOT NULL`, arguments...).Scan(&rows).Error
	extents := make([]orb.Bound, len(rows))
	for index, row := range rows {
		extents[index] = orb.Bound{Min: orb.Point{row.West, row.South}, Max: orb.Point{row.East, row.North}}
	}
	return extents, err
}

// StageRows creates the temporary table "staged" with the given columns of table, and copies into
// it the rows that produceRows adds, a batch at a time. It returns the row count.
func StageRows(
	ctx context.Context, tx *database.Tx, table string, columns []string, produceRows func(addRow func(values ...any) error) error,
) (rowCount int, err error) {
	createSQL := "CREATE TEMPORARY TABLE staged ON COMMIT DROP AS SELECT %s FROM %s WITH NO DATA"
	if err := tx.Exec(fmt.Sprintf(createSQL, strings.Join(columns, ", "), table)).Error; err != nil {
		return 0, fmt.Errorf("create staging table for %s: %w", table, err)
	}
	var batch [][]any
	copyBatch := func() error {
		_, err := tx.CopyFrom(ctx, "staged", columns, pgx.CopyFromRows(batch))
		batch = nil
		return err
	}
	err = produceRows(func(values ...any) error {
		rowCount++
		if batch = append(batch, values); len(batch) < stagingBatchRowCount {
			return nil
		}
		return copyBatch()
	})
	if err != nil {
		return 0, err
	}
	return rowCount, copyBatch()
}
