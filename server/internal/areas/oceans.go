package areas

import (
	"context"
	"fmt"
	"io"
	"path/filepath"
	"strconv"

	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
)

const (
	deleteOceansSQL = "DELETE FROM water_bodies WHERE starts_with(id, ?)"
	insertOceanSQL  = "INSERT INTO water_bodies (id, class, geom) VALUES (?, 'ocean', ST_GeomFromWKB(?, 4326))"
)

// ImportOceans stores the polygons of the GeoJSON files at paths as water, in one transaction, and
// returns their number. A file replaces an earlier file with the same name.
func ImportOceans(ctx context.Context, db *gorm.DB, paths []string, attribution string, output io.Writer) (int, error) {
	totalCount := 0
	err := catalog.RunImport(ctx, db, dataset.Source{Kind: "oceans", Attribution: attribution}, paths, func(tx *database.Tx) error {
		for _, path := range paths {
			polygonCount, err := replaceOceans(tx, path, output)
			if err != nil {
				return err
			}
			totalCount += polygonCount
		}
		return nil
	})
	return totalCount, err
}

func replaceOceans(tx *database.Tx, path string, output io.Writer) (polygonCount int, err error) {
	idPrefix := "ocean/" + filepath.Base(path) + "/"
	if err := tx.Exec(deleteOceansSQL, idPrefix).Error; err != nil {
		return 0, fmt.Errorf("delete earlier oceans of %s: %w", path, err)
	}
	err = readFile(path, output, func(area Area) error {
		polygonCount++
		return tx.Exec(insertOceanSQL, idPrefix+strconv.Itoa(polygonCount), wkb.Value(area.Geometry)).Error
	})
	if err == nil && polygonCount == 0 {
		return 0, fmt.Errorf("%s: no GeoJSON polygon found: convert a shapefile with ogr2ogr", path)
	}
	return polygonCount, err
}
