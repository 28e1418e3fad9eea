// Package databasetest gives each test its own migrated database on the server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"io/fs"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
	"toposcope/server/migrations"
)

const defaultServerURL = "postgres://localhost:5432"

// Open returns a connection to a new database, which is dropped when the test passes.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), Create(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// Create returns the URL of a new database, which is dropped when the test passes.
func Create(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       "localhost",
		Port:       strconv.Itoa(int(server.Port)),
		User:       server.User,
		Database:   "postgres",
		// pgtestdb does not escape its fields, so a socket directory or password goes in the query.
		Options: url.Values{"host": {server.Host}, "password": {server.Password}}.Encode(),
		// Creating PostGIS needs a superuser, which pgtestdb's default role is not.
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

type migrator struct{}

// Hash covers the file names, which hold the versions, as well as the contents.
func (migrator) Hash() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	contentHash, err := common.HashDirs(migrations.Files, "*.sql", ".")
	return common.NewRecursiveHash(common.Field("names", fileNames), common.Field("content", contentHash)).String(), err
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := database.Open(ctx, template.URL())
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}
