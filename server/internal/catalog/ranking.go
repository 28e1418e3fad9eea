package catalog

import (
	"context"
	"fmt"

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

// A summit without an elevation has no isolation.
const updateImportanceSQL = `
	WITH ranked AS MATERIALIZED (
		SELECT id, new.isolation_m, compute_importance(
			estimate_prominence(prominence_m, computed_prominence_m, new.isolation_m, elevation_m),
			new.isolation_m, elevation_m
		) AS importance
		FROM computed JOIN peaks USING (id),
			LATERAL (SELECT CASE WHEN elevation_m IS NOT NULL THEN value_m END AS isolation_m) AS new
	)
	UPDATE peaks SET isolation_m = ranked.isolation_m, importance = ranked.importance
	FROM ranked
	WHERE peaks.id = ranked.id
		AND (peaks.isolation_m, peaks.importance) IS DISTINCT FROM (ranked.isolation_m, ranked.importance)`

// RefreshRanking recomputes isolation, importance, clusters and search keys after the name,
// elevation or prominence of features within bounds has changed.
func RefreshRanking(ctx context.Context, tx *database.Tx, bounds orb.Bound) error {
	// A summit outside bounds can have its nearest higher neighbour inside.
	affectedBounds := orbgeo.BoundPad(bounds, maxIsolationM)
	if err := refreshImportance(ctx, tx, affectedBounds); err != nil {
		return fmt.Errorf("refresh importance: %w", err)
	}
	if err := refreshClusters(tx, affectedBounds); err != nil {
		return fmt.Errorf("refresh peak clusters: %w", err)
	}
	return search.RefreshKeys(ctx, tx, affectedBounds)
}

func refreshImportance(ctx context.Context, tx *database.Tx, bounds orb.Bound) error {
	var highestFirst []location
	query := "SELECT id, lon, lat FROM peaks WHERE geom && " + boundsSQL + " ORDER BY elevation_m DESC NULLS LAST, id"
	if err := tx.Raw(query, buildBoundsArguments(orbgeo.BoundPad(bounds, maxIsolationM))).Scan(&highestFirst).Error; err != nil {
		return err
	}
	allIsolationsM, err := computeIsolations(listPoints(highestFirst))
	if err != nil {
		return err
	}
	var peaks []location
	var isolationsM []float64
	for index, peak := range highestFirst {
		if bounds.Contains(orb.Point{peak.Lon, peak.Lat}) {
			peaks, isolationsM = append(peaks, peak), append(isolationsM, allIsolationsM[index])
		}
	}
	return updateFromValues(ctx, tx, peaks, isolationsM, updateImportanceSQL)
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
