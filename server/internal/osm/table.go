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
		duplicateDistanceM: 150,
		updateExpressions: map[string]string{
			"source_edited_at": "coalesce(excluded.source_edited_at, huts.source_edited_at)",
		},
	}
	placesTable = &table{
		name:               "places",
		columns:            strings.Fields(pointColumns + "class importance"),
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
	liftsTable        = &table{name: "lifts", columns: strings.Fields("id name class opening_hours source_edited_at geom")}
	waterwaysTable    = &table{name: "waterways", columns: strings.Fields("id name class geom")}
	waterBodiesTable  = &table{name: "water_bodies", columns: strings.Fields("id class geom")}
	landCoverTable    = &table{name: "land_cover", columns: strings.Fields("id class geom")}
	areasTable        = &table{name: "areas", columns: strings.Fields("id kind name country_code geom")}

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
	if t.duplicateDistanceM == 0 {
		return []string{t.buildUpsertSQL()}
	}
	return []string{
		"ANALYZE " + t.getStagingName(),
		// catalog.Refresh merges a stored GeoNames summit into the staged one.
		t.buildDeleteDuplicatesSQL(t.name, "original.id LIKE 'osm-%'"),
		t.buildDeleteDuplicatesSQL(t.getStagingName(), "original.id < staged.id"),
		t.buildUpsertSQL(),
	}
}

// buildDeleteDuplicatesSQL discards the staged points with a new ID that repeat a row of
// originalTable. A stored ID always survives, because climbs and schedules refer to it.
func (t *table) buildDeleteDuplicatesSQL(originalTable, condition string) string {
	return fmt.Sprintf(`
		DELETE FROM %s AS staged USING %s AS original
		WHERE lower(original.name) = lower(staged.name) AND original.id <> staged.id AND %s
			AND abs(original.lat - staged.lat) < 0.01
			AND ST_DistanceSphere(ST_Point(original.lon, original.lat), ST_Point(staged.lon, staged.lat)) < %f
			AND NOT EXISTS (SELECT FROM %s AS stored WHERE stored.id = staged.id)`,
		t.getStagingName(), originalTable, condition, t.duplicateDistanceM, t.name)
}

func (t *table) buildUpsertSQL() string {
	assignments := make([]string, len(t.columns))
	for index, column := range t.columns {
		assignments[index] = column + " = " + cmp.Or(t.updateExpressions[column], "excluded."+column)
	}
	return fmt.Sprintf(`
		INSERT INTO %[1]s (%[2]s) SELECT DISTINCT ON (%[3]s) %[2]s FROM %[4]s
		ON CONFLICT (%[3]s) DO UPDATE SET %[5]s`,
		t.name, strings.Join(t.columns, ", "), cmp.Or(t.key, "id"), t.getStagingName(), strings.Join(assignments, ", "))
}
