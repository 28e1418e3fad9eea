package dataset

import (
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"toposcope/server/internal/database"
)

// ANALYZE and VACUUM take time in proportion to a table, so a change of up to 5% is left to autovacuum.
const listChangedTablesSQL = `
	SELECT relid::regclass::text FROM pg_stat_xact_user_tables JOIN pg_class ON oid = relid
	WHERE relpersistence = 'p' AND n_tup_ins + n_tup_upd + n_tup_del > 0.05 * greatest(reltuples, 0)`

// AnalyzeIfChanged updates the planner's statistics of those of tables that tx has changed substantially.
func AnalyzeIfChanged(tx *database.Tx, tables ...string) error {
	changedTables, err := listChangedTables(tx)
	if err != nil {
		return err
	}
	return execOnTables(tx.DB, "ANALYZE", slices.DeleteFunc(changedTables, func(table string) bool { return !slices.Contains(tables, table) }))
}

func listChangedTables(tx *database.Tx) (tables []string, err error) {
	if err := tx.Raw(listChangedTablesSQL).Scan(&tables).Error; err != nil {
		return nil, fmt.Errorf("list changed tables: %w", err)
	}
	return tables, nil
}

func execOnTables(db *gorm.DB, command string, tables []string) error {
	if len(tables) == 0 {
		return nil
	}
	statement := command + " " + strings.Join(tables, ", ")
	if err := db.Exec(statement).Error; err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
