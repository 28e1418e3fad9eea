package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"
	"github.com/paulmach/orb/quadtree"

	"toposcope/server/internal/database"
	"toposcope/server/internal/search"
)

// maxIsolationM bounds the search for a higher summit, and so the reach of an import.
const maxIsolationM = 50_000

const updateImportanceSQL = `
	WITH ranked AS MATERIALIZED (
		SELECT id, new_isolation_m, new_importance
		FROM peaks LEFT JOIN computed USING (id),
			LATERAL (SELECT CASE WHEN elevation_m IS NOT NULL THEN coalesce(value_m, isolation_m) END AS new_isolation_m) AS isolated,
			LATERAL (SELECT compute_importance(
				estimate_prominence(prominence_m, computed_prominence_m, new_isolation_m, elevation_m),
				new_isolation_m, elevation_m
			) AS new_importance) AS scored
		WHERE geom && ` + boundsSQL + ` AND (isolation_m, importance) IS DISTINCT FROM (new_isolation_m, new_importance)
	)
	UPDATE peaks SET isolation_m = new_isolation_m, importance = new_importance FROM ranked WHERE peaks.id = ranked.id`

// A summit without an elevation has no isolation.
const listHighestFirstSQL = `
	SELECT id, lon, lat, isolation_m, NULL FROM %s
	WHERE geom && ` + boundsSQL + ` AND elevation_m IS NOT NULL
	ORDER BY elevation_m DESC, id COLLATE "C"`

// RefreshRanking recomputes isolation, importance, clusters and search keys after the name,
// elevation or prominence of features within extents has changed.
func RefreshRanking(ctx context.Context, tx *database.Tx, extents ...orb.Bound) error {
	// A summit outside an extent can have its nearest higher neighbour inside.
	extents = padExtents(extents, maxIsolationM)
	for _, bounds := range extents {
		if err := ExecWithIsolations(ctx, tx, "peaks", bounds, updateImportanceSQL, buildBoundsArguments(bounds)); err != nil {
			return fmt.Errorf("refresh importance: %w", err)
		}
		if err := refreshClusters(tx, bounds); err != nil {
			return fmt.Errorf("refresh peak clusters: %w", err)
		}
	}
	return search.RefreshKeys(ctx, tx, extents...)
}

// ExecWithIsolations runs statement with the temporary table computed (id, value_m), which holds the
// isolation of each summit of relation within bounds whose isolation_m is outdated. relation has the
// columns id, lon, lat, geom, elevation_m and isolation_m.
func ExecWithIsolations(ctx context.Context, tx *database.Tx, relation string, bounds orb.Bound, statement string, arguments ...any) error {
	listChanges := func(block orb.Bound) ([]location, error) { return listChangedIsolations(tx, relation, block) }
	return execWithValues(ctx, tx, relation, bounds, listChanges, statement, arguments...)
}

func listChangedIsolations(tx *database.Tx, relation string, block orb.Bound) ([]location, error) {
	highestFirst, err := queryLocations(tx, fmt.Sprintf(listHighestFirstSQL, relation), orbgeo.BoundPad(block, maxIsolationM))
	if err != nil {
		return nil, err
	}
	isolationsM, err := computeIsolations(listPoints(highestFirst))
	if err != nil {
		return nil, err
	}
	isInMargin := func(peak location) bool { return !block.Contains(peak.point) }
	return slices.DeleteFunc(selectChanges(highestFirst, isolationsM), isInMargin), nil
}

// computeIsolations returns the distance in metres from each point to the nearest one before it.
// Mercator is conformal, so its nearest neighbour is the nearest on the ground.
func computeIsolations(highestFirst orb.MultiPoint) ([]float64, error) {
	projected := project.MultiPoint(highestFirst.Clone(), project.WGS84.ToMercator)
	higherPoints := quadtree.New(projected.Bound())
	isolationsM := make([]float64, len(projected))
	for index, point := range projected {
		isolationsM[index] = maxIsolationM
		if nearest := higherPoints.Find(point); nearest != nil {
			distanceM := planar.Distance(point, nearest.Point()) / project.MercatorScaleFactor(highestFirst[index])
			isolationsM[index] = min(distanceM, maxIsolationM)
		}
		if err := higherPoints.Add(point); err != nil {
			return nil, err
		}
	}
	return isolationsM, nil
}
