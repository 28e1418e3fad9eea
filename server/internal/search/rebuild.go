package search

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// minRebuildEntryCount exempts the refreshes that take a few seconds either way.
const minRebuildEntryCount = 50_000

const countEntriesSQL = "SELECT count(*) FROM catalog_entries WHERE " + inCellsSQL

const listIndexesSQL = `
	SELECT indexrelid::regclass::text AS name, substring(pg_get_indexdef(indexrelid) FROM 'USING .*') AS definition
	FROM pg_index WHERE indrelid = 'search_keys'::regclass`

// lockTableSQL requests the lock briefly and repeatedly. Searches queue behind a waiting request, and
// a backup can hold the table for hours.
const lockTableSQL = `
	SET LOCAL lock_timeout = '100ms';
	DO $$ BEGIN LOOP
		BEGIN
			LOCK search_keys;
			RETURN;
		EXCEPTION WHEN lock_not_available THEN
			PERFORM pg_sleep(1);
		END;
	END LOOP; END $$;
	SET LOCAL lock_timeout = DEFAULT;`

var worldBounds = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

// isRebuildFaster reports whether extents hold over half of a large catalogue. Building the indexes
// takes a third of the time of inserting the same keys into them.
func isRebuildFaster(tx *database.Tx, extents []orb.Bound) (bool, error) {
	affectedCount, err := countEntries(tx, extents...)
	if err != nil || affectedCount < minRebuildEntryCount {
		return false, err
	}
	totalCount, err := countEntries(tx, worldBounds)
	return 2*affectedCount > totalCount, err
}

func countEntries(tx *database.Tx, extents ...orb.Bound) (totalCount int, err error) {
	for _, bounds := range extents {
		var entryCount int
		if err := tx.Raw(countEntriesSQL, buildCellArguments(locateCells(bounds))).Scan(&entryCount).Error; err != nil {
			return 0, fmt.Errorf("count catalogue entries in %v: %w", bounds, err)
		}
		totalCount += entryCount
	}
	return totalCount, nil
}

// rebuildTable replaces search_keys with a new table. Searches read the previous one meanwhile, and
// wait only from the replacement until the commit.
func rebuildTable(ctx context.Context, tx *database.Tx) error {
	if err := tx.Exec("CREATE TABLE new_search_keys (LIKE search_keys)").Error; err != nil {
		return fmt.Errorf("create new_search_keys: %w", err)
	}
	if err := insertKeys(ctx, tx, "new_search_keys", locateCells(worldBounds)); err != nil {
		return err
	}
	var indexes []struct{ Name, Definition string }
	if err := tx.Raw(listIndexesSQL).Scan(&indexes).Error; err != nil {
		return fmt.Errorf("list indexes of search_keys: %w", err)
	}
	var createIndexesSQL, renameIndexesSQL string
	for _, index := range indexes {
		createIndexesSQL += fmt.Sprintf("CREATE INDEX new_%s ON new_search_keys %s;", index.Name, index.Definition)
		renameIndexesSQL += fmt.Sprintf("ALTER INDEX new_%[1]s RENAME TO %[1]s;", index.Name)
	}
	const replaceTableSQL = "DROP TABLE search_keys; ALTER TABLE new_search_keys RENAME TO search_keys;"
	if err := tx.Exec(createIndexesSQL + lockTableSQL + replaceTableSQL + renameIndexesSQL).Error; err != nil {
		return fmt.Errorf("replace search_keys: %w", err)
	}
	return nil
}
