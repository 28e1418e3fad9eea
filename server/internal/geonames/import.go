// Package geonames imports the summits of GeoNames dumps.
package geonames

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

// The source has no bounds, so the first view stays where terrain and trails are imported.
var source = dataset.Source{Kind: "geonames", Attribution: "GeoNames (CC BY 4.0)"}

// A summit that an earlier import merged is stored again, and catalog.Refresh decides anew. Geometry
// sorts along a Hilbert curve, so neighbouring summits share a page.
const prepareSummitsSQL = `
	CREATE TEMPORARY TABLE summits ON COMMIT DROP AS
	SELECT *, ST_Point(lon, lat, 4326) AS geom, NULL::double precision AS isolation_m,
		select_elevation(source_elevation_m, source_terrain_elevation_m) AS elevation_m
	FROM (SELECT DISTINCT ON (id COLLATE "C") * FROM staged) AS distinct_summits
	LEFT JOIN (SELECT id AS stored_id FROM peaks) AS stored ON stored_id = id
	ORDER BY geom;
	CREATE INDEX ON summits USING gist (geom);
	ANALYZE summits (id, geom, elevation_m);

	DELETE FROM peak_aliases USING summits WHERE alias_id = summits.id`

// A new row has the derived values that follow from the dump alone. catalog.Refresh then rewrites
// only the rows that other data changes. ON CONFLICT would slow the insertion by a third.
const upsertPeaksSQL = `
	UPDATE peaks SET
		name = summits.name, alternate_names = summits.alternate_names, lat = summits.lat, lon = summits.lon,
		source_elevation_m = summits.source_elevation_m, source_terrain_elevation_m = summits.source_terrain_elevation_m,
		source_country_code = nullif(summits.source_country_code, '')
	FROM summits WHERE peaks.id = stored_id;

	INSERT INTO peaks (
		id, name, alternate_names, lat, lon, source_elevation_m, source_terrain_elevation_m, source_country_code,
		terrain_elevation_m, country_code, isolation_m, importance
	)
	SELECT id, name, alternate_names, lat, lon, source_elevation_m, source_terrain_elevation_m, nullif(source_country_code, ''),
		source_terrain_elevation_m, nullif(source_country_code, ''), value_m,
		compute_importance(estimate_prominence(NULL, NULL, value_m, elevation_m), value_m, elevation_m)
	FROM summits LEFT JOIN computed USING (id)
	WHERE stored_id IS NULL
	ORDER BY geom`

const countMergedSQL = "SELECT count(*) FROM summits JOIN peak_aliases ON alias_id = id"

// Result counts the summits that an import read, and those of them that OSM also has.
type Result struct {
	SummitCount, MergedCount int
}

// ImportFiles imports the dumps at paths in one transaction.
func ImportFiles(ctx context.Context, db *gorm.DB, terrain catalog.Terrain, paths []string, output io.Writer) (Result, error) {
	var result Result
	err := catalog.RunImport(ctx, db, source, paths, func(tx *database.Tx) (err error) {
		if result.SummitCount, err = stageSummits(ctx, tx, paths, output); err != nil {
			return err
		}
		if result.SummitCount == 0 {
			return fmt.Errorf("%s: no summits found", strings.Join(paths, ", "))
		}
		task := progress.Start(output, "Merging and ranking summits", progress.UnknownTotal)
		if err := storeSummits(ctx, tx, terrain); err != nil {
			return fmt.Errorf("store summits: %w", err)
		}
		task.Finish()
		return tx.Raw(countMergedSQL).Scan(&result.MergedCount).Error
	})
	return result, err
}

func stageSummits(ctx context.Context, tx *database.Tx, paths []string, output io.Writer) (int, error) {
	return catalog.StageRows(ctx, tx, "peaks", peakColumns, func(addRow func(...any) error) error {
		readDump := func(_ string, content io.Reader) error {
			return sourcefile.ScanLines(ctx, content, func(line []byte) error {
				values, err := parseSummit(string(line))
				if err != nil || values == nil {
					return err
				}
				return addRow(values...)
			})
		}
		return sourcefile.Scanner{MemberExtensions: []string{".txt"}, Output: output, Read: readDump}.ScanFiles(paths...)
	})
}

func storeSummits(ctx context.Context, tx *database.Tx, terrain catalog.Terrain) error {
	if err := tx.Exec(prepareSummitsSQL).Error; err != nil {
		return err
	}
	bounds, err := catalog.QueryBounds(tx, "SELECT geom FROM summits")
	if err != nil {
		return err
	}
	if err := catalog.ExecWithIsolations(ctx, tx, "summits", *bounds, upsertPeaksSQL); err != nil {
		return err
	}
	extents, err := catalog.QuerySeparateBounds(tx, "SELECT geom FROM summits")
	if err != nil {
		return err
	}
	return catalog.Refresh(ctx, tx, terrain, extents...)
}
