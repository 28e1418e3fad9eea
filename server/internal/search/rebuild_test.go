package search

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
)

func listIndexDefinitions(t *testing.T, db *gorm.DB) (definitions []string) {
	require.NoError(t, db.Raw("SELECT indexdef FROM pg_indexes WHERE tablename = 'search_keys'").Scan(&definitions).Error)
	require.NotEmpty(t, definitions)
	return definitions
}

func findIDs(t *testing.T, db *gorm.DB, text string) []string {
	entryIDs, err := FindEntryIDs(t.Context(), db, Query{Text: text, Limit: 10})
	require.NoError(t, err)
	return entryIDs
}

func TestRebuildTable(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec(`
		INSERT INTO peaks (id, name, lat, lon) VALUES ('east', 'Mount East', 80, 180), ('west', 'Mount West', -89, -180);
		INSERT INTO search_keys VALUES ('outdated', 'east', 1, 0, 0, 0, 0, 0)`).Error)
	require.Equal(t, []string{"east"}, findIDs(t, db, "outdated"))
	expectedDefinitions := listIndexDefinitions(t, db)

	require.NoError(t, database.RunInTransaction(t.Context(), db, func(tx *database.Tx) error { return rebuildTable(t.Context(), tx) }))

	t.Run("indexes the entries at the edges of the world", func(t *testing.T) {
		assert.Equal(t, []string{"east", "west"}, findIDs(t, db, "mount"))
	})
	t.Run("drops the previous keys", func(t *testing.T) {
		assert.Empty(t, findIDs(t, db, "outdated"))
	})
	t.Run("keeps the names and definitions of the indexes", func(t *testing.T) {
		assert.ElementsMatch(t, expectedDefinitions, listIndexDefinitions(t, db))
	})
}

func TestSearchAnswersWhileARebuildWaitsForABackup(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec("INSERT INTO search_keys VALUES ('served', 'peak', 1, 0, 0, 0, 0, 0)").Error)
	backup := db.Begin()
	defer backup.Rollback()
	require.NoError(t, backup.Exec("LOCK search_keys IN ACCESS SHARE MODE").Error)
	rebuildErrors := make(chan error, 1)
	go func() {
		rebuildErrors <- database.RunInTransaction(t.Context(), db, func(tx *database.Tx) error { return rebuildTable(t.Context(), tx) })
	}()
	require.Eventually(t, func() bool {
		return db.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'").RowsAffected > 0
	}, time.Minute, 20*time.Millisecond)

	assert.Equal(t, []string{"peak"}, findIDs(t, db, "served"))

	require.NoError(t, backup.Commit().Error)
	require.NoError(t, <-rebuildErrors)
}
