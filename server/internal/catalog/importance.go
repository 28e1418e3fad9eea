package catalog

import (
	"github.com/paulmach/orb"

	"toposcope/server/internal/database"
)

// maxIsolationM bounds the search for a higher summit, and so the reach of an import.
const maxIsolationM = 50_000.0

// Isolation is the distance to the nearest higher summit of the catalogue; the ID breaks a tie in
// elevation. Mercator is conformal, so its nearest neighbour is the nearest on the ground.
const updateImportanceSQL = `
	WITH isolated AS MATERIALIZED (
		SELECT peak.id, peak.prominence_m, peak.computed_prominence_m, peak.elevation_m,
			CASE WHEN peak.elevation_m IS NOT NULL
				THEN least(round(nearest.distance * scale.metres_per_unit), @maxIsolationM) END AS isolation_m
		FROM peaks AS peak
		CROSS JOIN LATERAL (SELECT 40030174 * cos(radians(peak.lat)) AS metres_per_unit) AS scale
		LEFT JOIN LATERAL (
			SELECT higher.mercator <-> peak.mercator AS distance
			FROM peaks AS higher
			WHERE higher.mercator <@ box(circle(peak.mercator, @maxIsolationM / scale.metres_per_unit))
				AND (higher.elevation_m, peak.id) > (peak.elevation_m, higher.id)
			ORDER BY distance LIMIT 1
		) AS nearest ON true
		WHERE peak.geom && ` + boundsSQL + `
	), ranked AS MATERIALIZED (
		SELECT id, isolation_m, compute_importance(
			estimate_prominence(prominence_m, computed_prominence_m, isolation_m, elevation_m), isolation_m, elevation_m
		) AS importance
		FROM isolated
	)
	UPDATE peaks SET isolation_m = ranked.isolation_m, importance = ranked.importance
	FROM ranked
	WHERE peaks.id = ranked.id
		AND (peaks.isolation_m, peaks.importance) IS DISTINCT FROM (ranked.isolation_m, ranked.importance)`

func refreshImportance(tx *database.Tx, bounds orb.Bound) error {
	arguments := buildBoundsArguments(bounds)
	arguments["maxIsolationM"] = maxIsolationM
	return tx.Exec(updateImportanceSQL, arguments).Error
}
