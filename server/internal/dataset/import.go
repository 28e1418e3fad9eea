// Package dataset tracks the imported data as a whole: its version, its sources, and the cache of
// responses derived from it.
package dataset

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"toposcope/server/internal/database"
)

// An import sorts and joins whole tables.
const configureImportSQL = "SET LOCAL work_mem = '64MB'"

// RunImport runs an import in one transaction and increments the data version. Imports run one at
// a time. Until it commits, and when it fails, the previous data stays served.
func RunImport(ctx context.Context, db *gorm.DB, run func(tx *database.Tx) error) error {
	var changedTables []string
	err := database.RunInTransaction(ctx, db, func(tx *database.Tx) (err error) {
		// The row lock makes other imports wait, and does not block readers.
		if err := incrementVersion(tx); err != nil {
			return err
		}
		if err := tx.Exec(configureImportSQL).Error; err != nil {
			return fmt.Errorf("configure import transaction: %w", err)
		}
		if err := run(tx); err != nil {
			return err
		}
		changedTables, err = listChangedTables(tx)
		return err
	})
	if err != nil {
		return err
	}
	// Until a table is vacuumed, a query cannot read from its indexes alone.
	return execOnTables(db.WithContext(ctx), "VACUUM ANALYZE", changedTables)
}

// RunConditionsImport is RunImport for data that no cached tile or region part holds. It keeps the
// data version unless the attributions change, which the cached /coverage response lists.
func RunConditionsImport(ctx context.Context, db *gorm.DB, run func(tx *database.Tx) error) error {
	return database.RunInTransaction(ctx, db, func(tx *database.Tx) error {
		if err := tx.Exec("SELECT FROM data_version FOR UPDATE").Error; err != nil {
			return fmt.Errorf("lock data version: %w", err)
		}
		previousAttributions, err := ListAttributions(ctx, tx.DB)
		if err != nil {
			return err
		}
		if err := run(tx); err != nil {
			return err
		}
		attributions, err := ListAttributions(ctx, tx.DB)
		if err != nil || slices.Equal(attributions, previousAttributions) {
			return err
		}
		return incrementVersion(tx)
	})
}

func incrementVersion(tx *database.Tx) error {
	if err := tx.Exec("UPDATE data_version SET version = version + 1").Error; err != nil {
		return fmt.Errorf("increment data version: %w", err)
	}
	return nil
}

// GetVersion returns the number of committed imports that invalidated the cached responses.
func GetVersion(ctx context.Context, db *gorm.DB) (int64, error) {
	var version int64
	if err := db.WithContext(ctx).Raw("SELECT version FROM data_version").Scan(&version).Error; err != nil {
		return 0, fmt.Errorf("get data version: %w", err)
	}
	return version, nil
}
