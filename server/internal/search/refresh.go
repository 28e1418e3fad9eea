package search

import (
	"context"
	"fmt"
	"image"
	"math"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/database"
)

const (
	// cellSizeDeg is the side of the grid cells by which keys are rebuilt and nearby ones are found.
	cellSizeDeg = 0.75
	// stripColumnCount is the number of grid columns whose entries are in memory at once.
	stripColumnCount = 4
)

var keyColumns = []string{"key", "weight", "entry_id", "importance", "lat", "lon", "cell_x", "cell_y"}

const deleteKeysSQL = `DELETE FROM search_keys WHERE cell_x >= ? AND cell_x < ? AND cell_y >= ? AND cell_y < ?`

// inCellsSQL takes the arguments of buildCellArguments.
const inCellsSQL = `geom && ST_MakeEnvelope(@west, @south, @east, @north, 4326)
	AND lon >= @west AND lon < @east AND lat >= @south AND lat < @north`

const listEntriesSQL = `
	SELECT id, name, to_json(nullif(alternate_names, '{}')) AS alternate_names, importance, lat, lon
	FROM catalog_entries WHERE ` + inCellsSQL

type entry struct {
	ID             string
	Name           string
	AlternateNames []string `gorm:"serializer:json"`
	Importance     float64
	Lat, Lon       float64
}

func locateCell(point orb.Point) image.Point {
	return image.Pt(int(math.Floor(point.Lon()/cellSizeDeg)), int(math.Floor(point.Lat()/cellSizeDeg)))
}

func locateCells(bounds orb.Bound) image.Rectangle {
	return image.Rectangle{Min: locateCell(bounds.Min), Max: locateCell(bounds.Max).Add(image.Pt(1, 1))}
}

func buildCellArguments(cells image.Rectangle) map[string]any {
	return map[string]any{
		"west": cellSizeDeg * float64(cells.Min.X), "south": cellSizeDeg * float64(cells.Min.Y),
		"east": cellSizeDeg * float64(cells.Max.X), "north": cellSizeDeg * float64(cells.Max.Y),
	}
}

// RefreshKeys rebuilds the keys of the catalogue entries in the cells that intersect extents. It can
// block searches until tx commits, so it is the last slow step of an import.
func RefreshKeys(ctx context.Context, tx *database.Tx, extents ...orb.Bound) error {
	if isFaster, err := isRebuildFaster(tx, extents); err != nil {
		return err
	} else if isFaster {
		return rebuildTable(ctx, tx)
	}
	for _, bounds := range extents {
		cells := locateCells(bounds)
		if err := tx.Exec(deleteKeysSQL, cells.Min.X, cells.Max.X, cells.Min.Y, cells.Max.Y).Error; err != nil {
			return fmt.Errorf("delete search keys of cells %v: %w", cells, err)
		}
		if err := insertKeys(ctx, tx, "search_keys", cells); err != nil {
			return err
		}
	}
	return nil
}

func insertKeys(ctx context.Context, tx *database.Tx, table string, cells image.Rectangle) error {
	for minX := cells.Min.X; minX < cells.Max.X; minX += stripColumnCount {
		strip := image.Rect(minX, cells.Min.Y, min(minX+stripColumnCount, cells.Max.X), cells.Max.Y)
		if err := insertStripKeys(ctx, tx, table, strip); err != nil {
			return fmt.Errorf("insert search keys of cells %v: %w", strip, err)
		}
	}
	return nil
}

func insertStripKeys(ctx context.Context, tx *database.Tx, table string, strip image.Rectangle) error {
	entries, err := gorm.G[entry](tx.DB).Raw(listEntriesSQL, buildCellArguments(strip)).Find(ctx)
	if err != nil || len(entries) == 0 {
		return err
	}
	// COPY pulls the rows, so PostgreSQL stores the first keys while later ones are built.
	var pendingRows [][]any
	_, err = tx.CopyFrom(ctx, table, keyColumns, pgx.CopyFromFunc(func() (row []any, err error) {
		for len(pendingRows) == 0 && len(entries) > 0 {
			pendingRows, entries = buildKeyRows(entries[0]), entries[1:]
		}
		if len(pendingRows) > 0 {
			row, pendingRows = pendingRows[0], pendingRows[1:]
		}
		return row, nil
	}))
	return err
}

func buildKeyRows(entry entry) [][]any {
	var rows [][]any
	cell := locateCell(orb.Point{entry.Lon, entry.Lat})
	// pgx encodes a value fastest in the type of its column.
	entryValues := []any{entry.ID, float32(entry.Importance), float32(entry.Lat), float32(entry.Lon), int32(cell.X), int32(cell.Y)}
	for key, weight := range buildKeys(entry.Name, entry.AlternateNames) {
		rows = append(rows, append([]any{key, float32(weight)}, entryValues...))
	}
	return rows
}
