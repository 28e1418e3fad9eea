package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"toposcope/server/migrations"
)

// Migrate applies the pending migrations. Concurrent calls wait for each other.
func Migrate(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(ctx, db)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate database: %w", err)
	}
	return nil
}

// CheckSchema returns an error when a migration is pending.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(ctx, db)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database schema is out of date: run `toposcope migrate`")
	}
	return nil
}

func newMigrationProvider(ctx context.Context, db *gorm.DB) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	if err := checkPostGIS(ctx, pool); err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}

func checkPostGIS(ctx context.Context, pool *sql.DB) error {
	var isUsable bool
	err := pool.QueryRowContext(ctx, `
		SELECT installed_version IS NOT NULL OR current_setting('is_superuser')::boolean
		FROM pg_available_extensions WHERE name = 'postgis'`).Scan(&isUsable)
	if errors.Is(err, sql.ErrNoRows) {
		return errors.New("PostGIS is not installed on the PostgreSQL server: install it or set DATABASE_URL to a server that has it")
	}
	if err != nil {
		return fmt.Errorf("check PostGIS: %w", err)
	}
	if !isUsable {
		return errors.New("PostGIS is not enabled in the database: run CREATE EXTENSION postgis as a superuser or set DATABASE_URL to connect as one")
	}
	return nil
}
