package osm

import (
	"cmp"
	"fmt"
	"strings"
)

const pointColumns = "id name alternate_names lat lon source_elevation_m "

// table describes how staged rows are merged into a database table.
type table struct {
	name    string
	columns []string
	// key lists the primary key columns. The default is "id".
	key string
	// isInCatalog marks a table that catalog.Refresh reads.
	isInCatalog bool
	// duplicateDistanceM is the distance within which two points of the same name are one feature.
	// Zero disables the comparison.
	duplicateDistanceM float64
	// updateExpressions replaces "excluded.column" for the columns that other importers also write.
	updateExpressions map[string]string
}

var (
	peaksTable = &table{
		name:               "peaks",
		columns:            strings.Fields(pointColumns + "prominence_m wikidata wikipedia"),
		isInCatalog:        true,
		duplicateDistanceM: 30,
		updateExpressions: map[string]string{
			"source_elevation_m": "coalesce(excluded.source_elevation_m, peaks.source_elevation_m)",
			"prominence_m":       "coalesce(excluded.prominence_m, peaks.prominence_m)",
			"alternate_names": `array_remove(
				ARRAY(SELECT DISTINCT unnest(peaks.alternate_names || excluded.alternate_names) ORDER BY 1),
				excluded.name)`,
		},
	}
	hutsTable = &table{
		name:               "huts",
		columns:            strings.Fields(pointColumns + "opening_hours kitchen_hours phone website source_edited_at"),
		isInCatalog:        true,
		duplicateDistanceM: 150,
		updateExpressions: map[string]string{
			"source_edited_at": "coalesce(excluded.source_edited_at, huts.source_edited_at)",
		},
	}
	placesTable = &table{
		name:               "places",
		columns:            strings.Fields(pointColumns + "class importance"),
		isInCatalog:        true,
		duplicateDistanceM: 1000,
	}
	waysTable = &table{name: "ways", columns: strings.Fields(`id
		name road_class trail_class
		sac_grade is_bridge is_tunnel
		highway access foot
		bicycle ski oneway
		oneway_bicycle junction surface
		mtb_scale piste_name piste_difficulty
		piste_types node_ids geom`)}
	skiTourWaysTable = &table{
		name:    "ski_tour_ways",
		columns: strings.Fields("way_id relation_id name"),
		key:     "way_id, relation_id",
	}
	liftStationsTable = &table{name: "lift_stations", columns: strings.Fields("id name lat lon")}
	liftsTable        = &table{name: "lifts", columns: strings.Fields("id name class opening_hours source_edited_at geom"), isInCatalog: true}
	waterwaysTable    = &table{name: "waterways", columns: strings.Fields("id name class geom")}
	waterBodiesTable  = &table{name: "water_bodies", columns: strings.Fields("id class geom")}
	landCoverTable    = &table{name: "land_cover", columns: strings.Fields("id class geom")}
	areasTable        = &table{name: "areas", columns: strings.Fields("id kind name country_code geom"), isInCatalog: true}

	tables = []*table{
		peaksTable, hutsTable, placesTable, liftsTable, liftStationsTable, waysTable, skiTourWaysTable,
		waterwaysTable, waterBodiesTable, landCoverTable, areasTable,
	}
)

func (t *table) getStagingName() string {
	return "staged_" + t.name
}

func (t *table) buildCreateStagingSQL() string {
	return fmt.Sprintf("CREATE TEMPORARY TABLE %s ON COMMIT DROP AS SELECT %s FROM %s WITH NO DATA",
		t.getStagingName(), strings.Join(t.columns, ", "), t.name)
}

// buildMergeSQL returns the statements that move the staged rows into the table.
func (t *table) buildMergeSQL() []string {
	statements := []string{t.buildChangeSQL(t.buildUpsertSQL()), "TRUNCATE " + t.getStagingName()}
	if t.duplicateDistanceM == 0 {
		return statements
	}
	return append([]string{
		fmt.Sprintf("CREATE INDEX ON %[1]s USING gist (ST_Point(lon, lat, 4326)); ANALYZE %[1]s (id)", t.getStagingName()),
		// catalog.Refresh merges a stored GeoNames summit into the staged one.
		t.buildDeleteDuplicatesSQL(t.name, "geom", "id LIKE 'osm-%'"),
		t.buildDeleteDuplicatesSQL(t.getStagingName(), "ST_Point(lon, lat, 4326)", "id < staged.id"),
	}, statements...)
}

// buildDeleteDuplicatesSQL discards the staged points with a new ID that repeat a row of
// originalTable. A stored ID always survives, because climbs and schedules refer to it. OFFSET 0
// keeps the planner from joining by name, which reads the whole table and is quadratic in namesakes.
func (t *table) buildDeleteDuplicatesSQL(originalTable, originalPointSQL, condition string) string {
	return fmt.Sprintf(`
		DELETE FROM %[1]s AS staged
		WHERE NOT EXISTS (SELECT FROM %[2]s WHERE id = staged.id) AND EXISTS (
			SELECT FROM %[3]s
			WHERE %[4]s && ST_Expand(ST_Point(staged.lon, staged.lat, 4326), %[6]f / 111e3 / cos(radians(staged.lat)))
				AND lower(name) = lower(staged.name) AND %[5]s
				AND ST_DistanceSphere(%[4]s, ST_Point(staged.lon, staged.lat, 4326)) < %[6]f
			OFFSET 0
		)`,
		t.getStagingName(), t.name, originalTable, originalPointSQL, condition, t.duplicateDistanceM)
}

// buildUpsertSQL leaves an unchanged row as it is, which most rows of a newer extract are.
func (t *table) buildUpsertSQL() string {
	storedValues, newValues := make([]string, len(t.columns)), make([]string, len(t.columns))
	for index, column := range t.columns {
		storedValues[index], newValues[index] = t.name+"."+column, cmp.Or(t.updateExpressions[column], "excluded."+column)
	}
	return fmt.Sprintf(`
		INSERT INTO %[1]s (%[2]s) SELECT DISTINCT ON (%[3]s) %[2]s FROM %[4]s
		ON CONFLICT (%[3]s) DO UPDATE SET (%[2]s) = (%[5]s) WHERE (%[6]s) IS DISTINCT FROM (%[5]s)`,
		t.name, strings.Join(t.columns, ", "), cmp.Or(t.key, "id"), t.getStagingName(),
		strings.Join(newValues, ", "), strings.Join(storedValues, ", "))
}

// buildChangeSQL extends a statement on a catalogue table to record, in catalog_changes, the previous
// and the new extent of each row that it changes.
func (t *table) buildChangeSQL(statement string) string {
	if !t.isInCatalog {
		return statement
	}
	return fmt.Sprintf(`
		WITH changed AS (%s RETURNING id, geom)
		INSERT INTO catalog_changes
		SELECT ST_Envelope(unnest(ARRAY[changed.geom, previous.geom])) FROM changed LEFT JOIN %s AS previous USING (id)`,
		statement, t.name)
}
