package database_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/database"
	"toposcope/server/internal/database/databasetest"
)

func TestOpenNamesTheServerAndTheSettingWhenItIsUnreachable(t *testing.T) {
	socketDirectory := t.TempDir()

	_, err := database.Open(t.Context(), "postgres:///toposcope?port=5432&host="+socketDirectory)

	assert.EqualError(t, err, fmt.Sprintf("PostgreSQL is not reachable at %s:5432: start it or set DATABASE_URL", socketDirectory))
}

func TestOpenDoesNotRepeatThePasswordOfAnInvalidURL(t *testing.T) {
	_, err := database.Open(t.Context(), "postgres://user:s3cret@localhost:port/toposcope")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "s3cret")
}

func TestCheckSchemaAcceptsAMigratedDatabase(t *testing.T) {
	assert.NoError(t, database.CheckSchema(t.Context(), databasetest.Open(t)))
}

func TestCheckSchemaReportsAPendingMigration(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec("DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)").Error)

	assert.ErrorContains(t, database.CheckSchema(t.Context(), db), "toposcope migrate")
}
