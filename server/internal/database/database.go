// Package database connects to PostgreSQL, migrates it and runs transactions.
package database

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount = 10
	maxIdleTime        = time.Minute
	connectTimeout     = 10 * time.Second
)

// Open connects to the database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*gorm.DB, error) {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, errors.New("set DATABASE_URL to a PostgreSQL address such as postgres://user:password@host:5432/name")
	}
	connConfig.ConnectTimeout = cmp.Or(connConfig.ConnectTimeout, connectTimeout)
	pool := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(disableJIT))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxIdleTime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(describeConnectError(connConfig, err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing: true,
		TranslateError:       true,
		Logger: logger.NewSlogLogger(slog.Default(), logger.Config{
			LogLevel:                  logger.Error,
			ParameterizedQueries:      true,
			IgnoreRecordNotFoundError: true,
		}),
	})
}

// disableJIT exists because PostGIS declares high costs for its functions, so PostgreSQL would spend
// hundreds of milliseconds compiling statements that run in a few.
func disableJIT(ctx context.Context, conn *pgx.Conn) error {
	_, err := conn.Exec(ctx, "SET jit = off")
	return err
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// describeConnectError replaces pgx's error, which has a line per attempt, with one sentence.
func describeConnectError(connConfig *pgx.ConnConfig, err error) error {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL at %s:%d refused the connection (%s): set DATABASE_URL",
			connConfig.Host, connConfig.Port, serverError.Message)
	}
	return fmt.Errorf("PostgreSQL is not reachable at %s:%d: start it or set DATABASE_URL",
		connConfig.Host, connConfig.Port)
}
