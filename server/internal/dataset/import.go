// Package dataset tracks the imported data as a whole: its version, its sources, and the cache of
// responses derived from it.
package dataset

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"toposcope/server/internal/database"
)

// An import sorts and joins whole tables.
const configureImportSQL = "SET LOCAL work_mem = '64MB'"

// RunImport runs an import in one transaction and increments the data version. Imports run one at
// a time. Until it commits, and when it fails, the previous data stays served.
func RunImport(ctx context.Context, db *gorm.DB, run func(tx *database.Tx) error) error {
	return database.RunInTransaction(ctx, db, func(tx *database.Tx) error {
		// The row lock makes other imports wait, and does not block readers.
		if err := tx.Exec("UPDATE data_version SET version = version + 1").Error; err != nil {
			return fmt.Errorf("increment data version: %w", err)
		}
		if err := tx.Exec(configureImportSQL).Error; err != nil {
			return fmt.Errorf("configure import transaction: %w", err)
		}
		return run(tx)
	})
}

// GetVersion returns the number of committed imports.
func GetVersion(ctx context.Context, db *gorm.DB) (int64, error) {
	var version int64
	if err := db.WithContext(ctx).Raw("SELECT version FROM data_version").Scan(&version).Error; err != nil {
		return 0, fmt.Errorf("get data version: %w", err)
	}
	return version, nil
}
