package database_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
)

func TestRunInTransactionCommitsStatementsAndCopy(t *testing.T) {
	db := openWithNumbersTable(t)

	err := database.RunInTransaction(t.Context(), db, func(tx *database.Tx) error {
		insertNumbers(t, tx)
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []int{1, 2}, listNumbers(t, db))
}

func TestRunInTransactionRollsBackStatementsAndCopyOnError(t *testing.T) {
	db := openWithNumbersTable(t)

	err := database.RunInTransaction(t.Context(), db, func(tx *database.Tx) error {
		insertNumbers(t, tx)
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, listNumbers(t, db))
}

func openWithNumbersTable(t *testing.T) *gorm.DB {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec("CREATE TABLE numbers (value integer)").Error)
	return db
}

func insertNumbers(t *testing.T, tx *database.Tx) {
	require.NoError(t, tx.Exec("INSERT INTO numbers VALUES (1)").Error)
	_, err := tx.CopyFrom(t.Context(), "numbers", []string{"value"}, pgx.CopyFromRows([][]any{{2}}))
	require.NoError(t, err)
}

func listNumbers(t *testing.T, db *gorm.DB) []int {
	var values []int
	require.NoError(t, db.Table("numbers").Order("value").Pluck("value", &values).Error)
	return values
}
