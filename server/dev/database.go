package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"toposcope/server/internal/database"
)

// createDatabaseIfMissing creates the database that databaseURL names, and returns its name.
func createDatabaseIfMissing(ctx context.Context, databaseURL string) (string, error) {
	address, err := url.Parse(databaseURL)
	if err != nil || strings.Trim(address.Path, "/") == "" {
		return "", errors.New("set DATABASE_URL to a PostgreSQL address with a database name, such as postgres://localhost:5432/toposcope_dev")
	}
	name := strings.Trim(address.Path, "/")
	address.Path = "/postgres"
	db, err := database.Open(ctx, address.String())
	if err != nil {
		return "", err
	}
	defer database.Close(db)

	var matchCount int64
	if err := db.WithContext(ctx).Table("pg_database").Where("datname = ?", name).Count(&matchCount).Error; err != nil {
		return "", fmt.Errorf("find database %q: %w", name, err)
	}
	if matchCount > 0 {
		return name, nil
	}
	if err := db.WithContext(ctx).Exec("CREATE DATABASE " + pgx.Identifier{name}.Sanitize()).Error; err != nil {
		return "", fmt.Errorf("PostgreSQL did not create database %q (%w): create it or set DATABASE_URL", name, err)
	}
	return name, nil
}
