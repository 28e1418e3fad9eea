// Package catalog maintains the derived values of summits, huts, places and lifts, and lists these
// features by tile.
package catalog

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"toposcope/server/internal/database"
)

// boundsSQL takes the arguments of buildBoundsArguments.
const boundsSQL = "ST_MakeEnvelope(@west, @south, @east, @north, 4326)"

// Refresh recomputes every derived value that data imported within bounds can change. Each importer
// calls it last, which makes the result independent of the order of imports.
func Refresh(ctx context.Context, tx *database.Tx, terrain Terrain, bounds orb.Bound) error {
	// A summit outside bounds can have its nearest higher neighbour inside.
	rankingBounds := orbgeo.BoundPad(bounds, maxIsolationM)
	steps := []struct {
		name string
		run  func() error
	}{
		{"planner statistics", func() error { return tx.Exec("ANALYZE peaks, huts, places, lifts, areas").Error }},
		{"terrain elevations", func() error { return refreshElevations(ctx, tx, terrain, bounds) }},
		{"areas", func() error { return refreshAreas(tx, bounds) }},
		{"importance", func() error { return refreshImportance(tx, rankingBounds) }},
		{"peak clusters", func() error { return refreshClusters(tx, rankingBounds) }},
	}
	for _, step := range steps {
		if err := step.run(); err != nil {
			return fmt.Errorf("refresh %s: %w", step.name, err)
		}
	}
	return nil
}

func buildBoundsArguments(bounds orb.Bound) map[string]any {
	return map[string]any{"west": bounds.Left(), "south": bounds.Bottom(), "east": bounds.Right(), "north": bounds.Top()}
}
