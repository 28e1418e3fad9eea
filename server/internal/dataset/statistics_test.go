package dataset_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/dataset"
)

// estimateRowsAfterImport adds rowCount rows to a table of 1,000, and returns the planner's row count.
func estimateRowsAfterImport(t *testing.T, rowCount int) (estimate int) {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec(`
		CREATE TABLE numbers AS SELECT generate_series(1, 1000); ANALYZE numbers; SELECT pg_stat_force_next_flush()`).Error)
	require.NoError(t, dataset.RunImport(t.Context(), db, func(tx *database.Tx) error {
		return tx.Exec("INSERT INTO numbers SELECT generate_series(1, ?)", rowCount).Error
	}))
	require.NoError(t, db.Raw("SELECT reltuples::integer FROM pg_class WHERE relname = 'numbers'").Scan(&estimate).Error)
	return estimate
}

func TestRunImportAnalyzesTableAfterLargeChange(t *testing.T) {
	assert.Equal(t, 1100, estimateRowsAfterImport(t, 100))
}

func TestRunImportDoesNotAnalyzeTableAfterSmallChange(t *testing.T) {
	assert.Equal(t, 1000, estimateRowsAfterImport(t, 10))
}
