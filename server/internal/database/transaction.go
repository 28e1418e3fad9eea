package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// InsertBatchRowCount keeps an INSERT below PostgreSQL's limit of 65,535 parameters.
const InsertBatchRowCount = 500

// Tx is a transaction that GORM statements and COPY share. It runs one statement at a time.
type Tx struct {
	*gorm.DB
	conn *sql.Conn
}

// RunInTransaction commits when run returns nil, and rolls back otherwise.
func RunInTransaction(ctx context.Context, db *gorm.DB, run func(tx *Tx) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		conn := session.Statement.ConnPool.(*sql.Conn)
		return session.Transaction(func(tx *gorm.DB) error {
			return run(&Tx{DB: tx.Session(&gorm.Session{NewDB: true}), conn: conn})
		})
	})
}

// CopyFrom loads rows into table with COPY and returns the row count. The connection is busy until
// it returns, so rows must not use the transaction.
func (tx *Tx) CopyFrom(ctx context.Context, table string, columns []string, rows pgx.CopyFromSource) (int64, error) {
	var rowCount int64
	err := tx.conn.Raw(func(driverConn any) (err error) {
		rowCount, err = driverConn.(*stdlib.Conn).Conn().CopyFrom(ctx, pgx.Identifier{table}, columns, rows)
		return err
	})
	if err != nil {
		return 0, fmt.Errorf("copy into %s: %w", table, err)
	}
	return rowCount, nil
}
