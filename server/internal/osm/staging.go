package osm

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

const copyBatchRowCount = 2000

// staging copies features into temporary tables in batches, so that memory use does not depend on
// the number of features.
type staging struct {
	tx          *database.Tx
	builder     *rowBuilder
	pendingRows map[*table][][]any
	rowCounts   map[*table]int
	// bounds encloses every staged geometry. It is nil until there is one.
	bounds *orb.Bound
}

func createStaging(tx *database.Tx) (*staging, error) {
	if err := tx.Exec("CREATE TEMPORARY TABLE catalog_changes (geom geometry) ON COMMIT DROP").Error; err != nil {
		return nil, fmt.Errorf("create catalog_changes: %w", err)
	}
	for _, table := range tables {
		if err := tx.Exec(table.buildCreateStagingSQL()).Error; err != nil {
			return nil, fmt.Errorf("create %s: %w", table.getStagingName(), err)
		}
	}
	return &staging{tx: tx, builder: newRowBuilder(), pendingRows: map[*table][][]any{}, rowCounts: map[*table]int{}}, nil
}

func (s *staging) addFeature(ctx context.Context, feature Feature) error {
	if err := s.deleteIfInactive(feature); err != nil {
		return err
	}
	for _, row := range s.builder.buildRows(feature) {
		s.extendBounds(feature.Geometry)
		s.rowCounts[row.table]++
		s.pendingRows[row.table] = append(s.pendingRows[row.table], row.values)
		if len(s.pendingRows[row.table]) < copyBatchRowCount {
			continue
		}
		if err := s.flushBatch(ctx, row.table); err != nil {
			return err
		}
	}
	return nil
}

func (s *staging) extendBounds(geometry orb.Geometry) {
	if geometry == nil {
		return
	}
	bounds := geometry.Bound()
	if s.bounds != nil {
		bounds = bounds.Union(*s.bounds)
	}
	s.bounds = &bounds
}

// flushBatch merges while the file is still being read, except where duplicates can lie in different batches.
func (s *staging) flushBatch(ctx context.Context, table *table) error {
	if table.duplicateDistanceM > 0 {
		return s.copyPendingRows(ctx, table)
	}
	return s.mergeTable(ctx, table)
}

func (s *staging) copyPendingRows(ctx context.Context, table *table) error {
	_, err := s.tx.CopyFrom(ctx, table.getStagingName(), table.columns, pgx.CopyFromRows(s.pendingRows[table]))
	delete(s.pendingRows, table)
	return err
}

// mergeRows inserts or updates the staged rows. It keeps the rows that a file lacks, because a PBF file
// that is truncated at a block boundary cannot be told from a complete one.
func (s *staging) mergeRows(ctx context.Context) error {
	for table := range s.rowCounts {
		if err := s.mergeTable(ctx, table); err != nil {
			return err
		}
	}
	return nil
}

func (s *staging) mergeTable(ctx context.Context, table *table) error {
	if err := s.copyPendingRows(ctx, table); err != nil {
		return err
	}
	for _, statement := range table.buildMergeSQL() {
		if err := s.tx.Exec(statement).Error; err != nil {
			return fmt.Errorf("merge into %s: %w", table.name, err)
		}
	}
	return nil
}
