package catalog

import (
	"fmt"

	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// locateSQL defines "located": the enclosing areas of each row of table %[1]s within the bounds.
// The smallest range and the largest protected area win, so that a summit is in "Wetterstein" rather
// than "Alps", and in a national park rather than one of its zones. An OSM country boundary wins
// over an imported polygon. A country extends about 50 m beyond its polygon, because the node of a
// border summit is often just outside. Subdividing keeps each point-in-polygon test short,
// and OFFSET 0 makes it run once.
const locateSQL = `
	WITH parts AS MATERIALIZED (
		SELECT id, kind, name, country_code, ST_Area(geom) AS size, ST_Subdivide(ST_MakeValid(geom), 128) AS geom,
			CASE kind WHEN 'country' THEN 0.0005 ELSE 0 END::double precision AS tolerance_deg
		FROM areas
		WHERE geom && ` + boundsSQL + ` AND EXISTS (SELECT FROM %[1]s WHERE geom && ST_Expand(areas.geom, 0.001))
	), enclosed AS (
		SELECT feature.id,
			(array_agg(parts.country_code ORDER BY parts.id LIKE 'osm-%%' DESC, distance_deg, size)
				FILTER (WHERE kind = 'country'))[1] AS country_code,
			bool_or(kind = 'country' AND parts.id LIKE 'osm-%%') AS is_country_from_osm,
			(array_agg(parts.name ORDER BY size) FILTER (WHERE kind = 'range'))[1] AS range_name,
			(array_agg(parts.name ORDER BY size DESC) FILTER (WHERE kind = 'protected_area'))[1] AS protected_area
		FROM parts JOIN %[1]s AS feature ON feature.geom && ST_Expand(parts.geom, tolerance_deg), LATERAL (
			SELECT CASE WHEN ST_Intersects(parts.geom, feature.geom) THEN 0
				WHEN tolerance_deg > 0 THEN ST_Distance(parts.geom, feature.geom) END AS distance_deg
			OFFSET 0
		) AS measured
		WHERE distance_deg <= tolerance_deg AND feature.geom && ` + boundsSQL + `
		GROUP BY feature.id
	), located AS (
		SELECT feature.*, is_country_from_osm, enclosed.country_code AS enclosing_country_code,
			enclosed.range_name AS enclosing_range, enclosed.protected_area AS enclosing_protected_area
		FROM %[1]s AS feature LEFT JOIN enclosed USING (id)
		WHERE geom && ` + boundsSQL + `
	)`

const updatePeakAreasSQL = `
	, changed AS MATERIALIZED (
		SELECT id, resolved.*
		FROM located, LATERAL (
			SELECT enclosing_protected_area AS protected_area,
				coalesce(source_range_name, enclosing_range) AS range_name,
				CASE WHEN is_country_from_osm THEN enclosing_country_code
					ELSE coalesce(source_country_code, enclosing_country_code) END AS country_code
		) AS resolved
		WHERE (located.country_code, located.range_name, located.protected_area)
			IS DISTINCT FROM (resolved.country_code, resolved.range_name, resolved.protected_area)
	)
	UPDATE peaks
	SET country_code = changed.country_code, range_name = changed.range_name, protected_area = changed.protected_area
	FROM changed
	WHERE peaks.id = changed.id`

const updateAreaNameSQL = `
	UPDATE %[1]s SET area_name = coalesce(enclosing_range, enclosing_protected_area)
	FROM located
	WHERE %[1]s.id = located.id AND located.area_name IS DISTINCT FROM coalesce(enclosing_range, enclosing_protected_area)`

// RefreshAreas assigns countries, ranges and protected areas to the features within bounds.
func RefreshAreas(tx *database.Tx, bounds orb.Bound) error {
	updates := map[string]string{
		"peaks": updatePeakAreasSQL, "huts": updateAreaNameSQL, "places": updateAreaNameSQL, "lifts": updateAreaNameSQL,
	}
	for table, updateSQL := range updates {
		if err := tx.Exec(fmt.Sprintf(locateSQL+updateSQL, table), buildBoundsArguments(bounds)).Error; err != nil {
			return fmt.Errorf("refresh areas of %s: %w", table, err)
		}
	}
	return nil
}
