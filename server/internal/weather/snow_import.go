package weather

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/progress"
)

// SnowImportOptions supplies or overrides a raster's metadata.
type SnowImportOptions struct {
	Date        string // YYYY-MM-DD
	Unit        string // m, cm or mm
	Attribution string
}

// ImportSnow stores the snow depth rasters at paths and writes its progress to output.
func ImportSnow(ctx context.Context, db *gorm.DB, paths []string, options SnowImportOptions, output io.Writer) error {
	return dataset.RunConditionsImport(ctx, db, func(tx *database.Tx) error {
		for _, path := range paths {
			if err := importSnowRaster(ctx, tx, path, options, output); err != nil {
				return fmt.Errorf("%s: %w", path, err)
			}
		}
		return nil
	})
}

func importSnowRaster(ctx context.Context, tx *database.Tx, path string, options SnowImportOptions, output io.Writer) error {
	raster, err := openSnowRaster(ctx, path, options)
	if err != nil {
		return err
	}
	tileCount := 0
	task := progress.Start(output, "Importing snow depth of "+raster.date.Format(time.DateOnly), raster.getRowCount())
	for y := raster.northWest.Y; y <= raster.southEast.Y; y++ {
		tiles, err := raster.readTileRow(ctx, y)
		if err != nil {
			return err
		}
		for _, tile := range tiles {
			if err := saveSnowTile(ctx, tx, tile); err != nil {
				return err
			}
		}
		tileCount += len(tiles)
		task.Add(1)
	}
	if tileCount == 0 {
		return fmt.Errorf("raster has no depth between 0 and %d m", maxDepthM)
	}
	task.Finish()
	return dataset.RecordSource(ctx, tx, dataset.Source{Kind: "snow", Name: path, Attribution: options.Attribution})
}

// saveSnowTile replaces the stored tile. Stored cells of the same date fill the gaps, so that
// adjacent rasters form a mosaic.
func saveSnowTile(ctx context.Context, tx *database.Tx, tile snowTile) error {
	stored, err := findSnowTile(ctx, tx.DB, tile.X, tile.Y)
	if err != nil {
		return err
	}
	if stored != nil && stored.Date.Equal(tile.Date) {
		for index, storedDepthCm := range stored.DepthCm {
			tile.DepthCm[index] = cmp.Or(tile.DepthCm[index], storedDepthCm)
		}
	}
	if err := gorm.G[snowTile](tx.DB, clause.OnConflict{UpdateAll: true}).Create(ctx, &tile); err != nil {
		return fmt.Errorf("save snow tile %d/%d: %w", tile.X, tile.Y, err)
	}
	return nil
}
