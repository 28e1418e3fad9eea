// Package areas imports the polygons of mountain ranges, countries and oceans.
package areas

import (
	"context"
	"errors"
	"fmt"
	"io"
	"path/filepath"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"gorm.io/gorm"

	"toposcope/server/internal/catalog"
	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/sourcefile"
)

// Kind is a value of the column areas.kind.
type Kind string

// The kinds that this package imports.
const (
	Range   Kind = "range"
	Country Kind = "country"
)

var sourceKinds = map[Kind]string{Range: "ranges", Country: "countries"}

const (
	listGeometriesSQL = "SELECT geom FROM areas WHERE starts_with(id, ?)"
	deleteAreasSQL    = "DELETE FROM areas WHERE starts_with(id, ?)"
	insertAreaSQL     = `
		INSERT INTO areas (id, kind, name, country_code, geom) VALUES (?, ?, ?, nullif(?, ''), ST_GeomFromWKB(?, 4326))`
)

// Area is a named polygon in WGS 84.
type Area struct {
	Name string
	// CountryCode is the ISO 3166-1 alpha-2 code of a country.
	CountryCode string
	Geometry    orb.MultiPolygon
}

// ImportFiles imports the GeoJSON files at paths in one transaction, and returns the number of areas.
func (kind Kind) ImportFiles(ctx context.Context, db *gorm.DB, paths []string, attribution string, output io.Writer) (int, error) {
	totalCount := 0
	source := dataset.Source{Kind: sourceKinds[kind], Attribution: attribution}
	err := catalog.RunImport(ctx, db, source, paths, func(tx *database.Tx) error {
		for _, path := range paths {
			err := ReplaceAreas(tx, kind, filepath.Base(path), func(addArea func(Area) error) error {
				areaCount, err := readNamedAreas(kind, path, output, addArea)
				totalCount += areaCount
				return err
			})
			if err != nil {
				return err
			}
		}
		return nil
	})
	return totalCount, err
}

func readFile(path string, output io.Writer, addArea func(Area) error) error {
	readCollection := func(_ string, content io.Reader) error { return readAreas(sourcefile.DecodeText(content), addArea) }
	return sourcefile.Scanner{MemberExtensions: []string{".geojson", ".json"}, Output: output, Read: readCollection}.ScanFiles(path)
}

func readNamedAreas(kind Kind, path string, output io.Writer, addArea func(Area) error) (areaCount int, err error) {
	err = readFile(path, output, func(area Area) error {
		if area.Name == "" || (kind == Country && area.CountryCode == "") {
			return nil
		}
		areaCount++
		return addArea(area)
	})
	if err == nil && areaCount == 0 {
		return 0, fmt.Errorf("%s: no GeoJSON polygon has the property name (and iso_a2, for a country)", path)
	}
	return areaCount, err
}

// ReplaceAreas replaces the areas of the source sourceName with those that produceAreas adds, and
// assigns them to the features that they enclose.
func ReplaceAreas(tx *database.Tx, kind Kind, sourceName string, produceAreas func(addArea func(Area) error) error) error {
	idPrefix := fmt.Sprintf("%s/%s/", kind, sourceName)
	previousBounds, err := catalog.QueryBounds(tx, listGeometriesSQL, idPrefix)
	if err != nil {
		return err
	}
	if err := tx.Exec(deleteAreasSQL, idPrefix).Error; err != nil {
		return fmt.Errorf("delete earlier areas of %s: %w", sourceName, err)
	}
	areaCount := 0
	err = produceAreas(func(area Area) error {
		areaCount++
		return tx.Exec(insertAreaSQL, idPrefix+strconv.Itoa(areaCount), kind, area.Name, area.CountryCode, wkb.Value(area.Geometry)).Error
	})
	if err != nil {
		return err
	}
	bounds, err := catalog.QueryBounds(tx, listGeometriesSQL, idPrefix)
	if err != nil {
		return err
	}
	if bounds == nil {
		return errors.New("produceAreas added no area")
	}
	if previousBounds != nil {
		*bounds = bounds.Union(*previousBounds)
	}
	return catalog.RefreshAreas(tx, *bounds)
}
