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

var keyColumns = []string{"key", "entry_id", "weight", "importance", "lat", "lon", "cell_x", "cell_y"}

const deleteKeysSQL = `DELETE FROM search_keys WHERE cell_x >= ? AND cell_x < ? AND cell_y >= ? AND cell_y < ?`

const listEntriesSQL = `
	SELECT id, name, to_json(nullif(alternate_names, '{}')) AS alternate_names, importance, lat, lon
	FROM catalog_entries
	WHERE geom && ST_MakeEnvelope(@west, @south, @east, @north, 4326)
		AND lon >= @west AND lon < @east AND lat >= @south AND lat < @north`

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

// RefreshKeys rebuilds the keys of the catalogue entries in the cells that intersect bounds.
func RefreshKeys(ctx context.Context, tx *database.Tx, bounds orb.Bound) error {
	minCell, maxCell := locateCell(bounds.Min), locateCell(bounds.Max)
	for minX := minCell.X; minX <= maxCell.X; minX += stripColumnCount {
		cells := image.Rect(minX, minCell.Y, min(minX+stripColumnCount, maxCell.X+1), maxCell.Y+1)
		if err := refreshCells(ctx, tx, cells); err != nil {
			return fmt.Errorf("refresh search keys from cell column %d: %w", minX, err)
		}
	}
	return nil
}

func refreshCells(ctx context.Context, tx *database.Tx, cells image.Rectangle) error {
	if err := tx.Exec(deleteKeysSQL, cells.Min.X, cells.Max.X, cells.Min.Y, cells.Max.Y).Error; err != nil {
		return err
	}
	entries, err := gorm.G[entry](tx.DB).Raw(listEntriesSQL, map[string]any{
		"west": cellSizeDeg * float64(cells.Min.X), "south": cellSizeDeg * float64(cells.Min.Y),
		"east": cellSizeDeg * float64(cells.Max.X), "north": cellSizeDeg * float64(cells.Max.Y),
	}).Find(ctx)
	if err != nil || len(entries) == 0 {
		return err
	}
	// COPY pulls the rows, so PostgreSQL indexes the first keys while later ones are built.
	var pendingRows [][]any
	_, err = tx.CopyFrom(ctx, "search_keys", keyColumns, pgx.CopyFromFunc(func() (row []any, err error) {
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
	for key, weight := range buildKeys(entry.Name, entry.AlternateNames) {
		rows = append(rows, []any{key, entry.ID, weight, entry.Importance, entry.Lat, entry.Lon, cell.X, cell.Y})
	}
	return rows
}
