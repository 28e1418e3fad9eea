// Package catalog maintains the derived values of summits, huts, places and lifts, and lists these
// features by tile and by name.
package catalog

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/prominence"
	"toposcope/server/internal/search"
)

// boundsSQL takes the arguments of buildBoundsArguments.
const boundsSQL = "ST_MakeEnvelope(@west, @south, @east, @north, 4326)"

// Terrain is the part of terrain.Sampler that Refresh uses.
type Terrain interface {
	ElevationSampler
	prominence.Terrain
}

// ElevationSampler is the part of terrain.Sampler that RefreshElevations uses.
type ElevationSampler interface {
	// SampleElevations returns the elevation in metres at each point, or NaN where there is no terrain.
	SampleElevations(ctx context.Context, points []orb.Point) ([]float64, error)
}

// Refresh recomputes every derived value that data imported within extents can change, which makes
// the result independent of the order of imports. An importer that changes neither terrain nor the
// position of a summit calls only the steps that it affects.
func Refresh(ctx context.Context, tx *database.Tx, terrain Terrain, extents ...orb.Bound) error {
	if err := dataset.AnalyzeIfChanged(tx, "peaks", "huts", "places", "lifts", "areas"); err != nil {
		return err
	}
	// A summit outside an extent can be the duplicate of one inside.
	extents = padExtents(extents, maxEqualNameDistanceM)
	for _, bounds := range extents {
		if err := refreshBounds(ctx, tx, terrain, bounds); err != nil {
			return err
		}
	}
	return RefreshRanking(ctx, tx, extents...)
}

func refreshBounds(ctx context.Context, tx *database.Tx, terrain Terrain, bounds orb.Bound) error {
	if err := mergeDuplicates(ctx, tx, bounds); err != nil {
		return fmt.Errorf("merge duplicate summits: %w", err)
	}
	if err := ApplyWikidata(tx, bounds); err != nil {
		return err
	}
	if err := RefreshElevations(ctx, tx, terrain, bounds); err != nil {
		return err
	}
	if err := RefreshAreas(tx, bounds); err != nil {
		return err
	}
	// A summit outside bounds can have its key col inside.
	if err := prominence.UpdatePeaks(ctx, tx, terrain, orbgeo.BoundPad(bounds, maxIsolationM)); err != nil {
		return fmt.Errorf("refresh prominence: %w", err)
	}
	return nil
}

// RefreshLifts is Refresh for extents in which only lifts have changed.
func RefreshLifts(ctx context.Context, tx *database.Tx, terrain ElevationSampler, extents []orb.Bound) error {
	extents = geo.MergeBounds(extents, maxExtentGapDeg)
	for _, bounds := range extents {
		if err := RefreshElevations(ctx, tx, terrain, bounds); err != nil {
			return err
		}
		if err := RefreshAreas(tx, bounds); err != nil {
			return err
		}
	}
	return search.RefreshKeys(ctx, tx, extents...)
}

func padExtents(extents []orb.Bound, marginM float64) []orb.Bound {
	padded := make([]orb.Bound, len(extents))
	for index, bounds := range extents {
		padded[index] = orbgeo.BoundPad(bounds, marginM)
	}
	return padded
}

func buildBoundsArguments(bounds orb.Bound) map[string]any {
	return map[string]any{"west": bounds.Left(), "south": bounds.Bottom(), "east": bounds.Right(), "north": bounds.Top()}
}
