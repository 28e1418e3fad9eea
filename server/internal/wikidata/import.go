// Package wikidata imports the prominence, range and names of mountains from Wikidata's JSON.
package wikidata

import (
	"context"
	"fmt"
	"io"
	"strings"

	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/progress"
	"toposcope/server/internal/sourcefile"
)

var (
	source      = dataset.Source{Kind: "wikidata", Attribution: "Wikidata (CC0)"}
	itemColumns = strings.Fields("id label names prominence_m range_id geonames_id articles")
)

const replaceItemsSQL = `
	ANALYZE staged;
	DELETE FROM wikidata_items USING staged WHERE wikidata_items.id = staged.id;
	INSERT INTO wikidata_items (id, label, names, prominence_m, range_id, geonames_id, articles)
	SELECT DISTINCT ON (id) * FROM staged;
	ANALYZE wikidata_items`

// A summit is affected by its own item and by the item of its range.
const listAffectedPeaksSQL = `
	WITH items AS (
		SELECT id, coalesce(peak_id, geonames_id) AS peak_id
		FROM wikidata_items LEFT JOIN peak_aliases ON alias_id = geonames_id
		WHERE id IN (
			SELECT id FROM staged
			UNION ALL SELECT item.id FROM wikidata_items AS item JOIN staged ON staged.id = item.range_id
		)
	)
	SELECT geom FROM peaks
	WHERE id IN (SELECT peak_id FROM items UNION ALL SELECT peaks.id FROM peaks JOIN items ON items.id = wikidata)`

// Result counts the mountains and ranges that an import stored, and the summits that they describe.
type Result struct {
	ItemCount, PeakCount int
}

// ImportFiles imports the dumps or single entities at paths in one transaction.
func ImportFiles(ctx context.Context, db *gorm.DB, paths []string, output io.Writer) (Result, error) {
	var result Result
	err := catalog.RunImport(ctx, db, source, paths, func(tx *database.Tx) (err error) {
		if result.ItemCount, err = stageItems(ctx, tx, paths, output); err != nil {
			return err
		}
		if result.ItemCount == 0 {
			return fmt.Errorf("%s: no mountains or ranges found", strings.Join(paths, ", "))
		}
		task := progress.Start(output, "Updating summits", progress.UnknownTotal)
		if err := storeItems(ctx, tx); err != nil {
			return fmt.Errorf("store Wikidata items: %w", err)
		}
		task.Finish()
		return tx.Raw("SELECT count(*) FROM (" + listAffectedPeaksSQL + ") AS affected").Scan(&result.PeakCount).Error
	})
	return result, err
}

func stageItems(ctx context.Context, tx *database.Tx, paths []string, output io.Writer) (int, error) {
	return catalog.StageRows(ctx, tx, "wikidata_items", itemColumns, func(addRow func(...any) error) error {
		readDump := func(_ string, content io.Reader) error {
			return sourcefile.ScanLines(ctx, content, func(line []byte) error { return stageLine(line, addRow) })
		}
		return sourcefile.Scanner{MemberExtensions: []string{".json", ".ndjson"}, Output: output, Read: readDump}.ScanFiles(paths...)
	})
}

func stageLine(line []byte, addRow func(...any) error) error {
	entities, err := parseEntities(line)
	if err != nil {
		return err
	}
	for _, e := range entities {
		err := addRow(e.ID, e.getLabel(), e.listNames(), e.getProminenceM(), e.getRangeID(), e.getGeoNamesPeakID(), e.listArticles())
		if err != nil {
			return err
		}
	}
	return nil
}

func storeItems(ctx context.Context, tx *database.Tx) error {
	if err := tx.Exec(replaceItemsSQL).Error; err != nil {
		return err
	}
	extents, err := catalog.QuerySeparateBounds(tx, listAffectedPeaksSQL)
	if err != nil {
		return err
	}
	for _, bounds := range extents {
		if err := catalog.ApplyWikidata(tx, bounds); err != nil {
			return err
		}
		if err := catalog.RefreshAreas(tx, bounds); err != nil {
			return err
		}
	}
	return catalog.RefreshRanking(ctx, tx, extents...)
}
