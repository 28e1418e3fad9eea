package terrain

import (
	"context"
	"io"
	"runtime"
	"slices"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"

	"toposcope/server/internal/database"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/progress"
)

// SourceKind is the dataset.Source kind of terrain.
const SourceKind = "terrain"

// Import merges sources with the stored terrain and returns the areas that they cover. Where sources
// overlap the finest wins, and of equal ones the last. The caller then runs catalog.Refresh.
func Import(
	ctx context.Context, tx *database.Tx, objects *objectstore.Store, sources []Source, attribution string, output io.Writer,
) ([]orb.Bound, error) {
	return ImportWithScheduler(ctx, tx, objects, localScheduler{objects, sources}, sources, attribution, output)
}

// ImportWithScheduler is Import with the tiles of the source layers built through scheduler.
func ImportWithScheduler(
	ctx context.Context, tx *database.Tx, objects *objectstore.Store, scheduler Scheduler,
	sources []Source, attribution string, output io.Writer,
) ([]orb.Bound, error) {
	store := newStore(tx.DB, objects)
	var layers []layer
	var footprints []Footprint
	for _, source := range sources {
		layers = append(layers, getSourceLayer(source))
		footprints = append(footprints, source.ListFootprints()...)
	}
	slices.Sort(layers)
	for _, layer := range slices.Compact(layers) {
		if err := newLayerWriter(store, scheduler, layer, sources).writeTiles(ctx, output); err != nil {
			return nil, err
		}
	}
	if err := updateServedLayer(ctx, store, footprints, output); err != nil {
		return nil, err
	}
	return recordFootprints(ctx, tx, footprints, attribution)
}

func recordFootprints(ctx context.Context, tx *database.Tx, footprints []Footprint, attribution string) ([]orb.Bound, error) {
	var bounds []orb.Bound
	for _, footprint := range footprints {
		box := geo.NewBBox(footprint.Bounds)
		source := dataset.Source{Kind: SourceKind, Name: footprint.Name, Attribution: attribution, Bounds: &box}
		if err := dataset.RecordSource(ctx, tx, source); err != nil {
			return nil, err
		}
		bounds = append(bounds, box.SplitAtAntimeridian()...)
	}
	return geo.MergeBounds(bounds, 0), nil
}

// processConcurrently calls process for each item on every processor, and stops at the first error.
func processConcurrently[Item any](ctx context.Context, items []Item, task progress.Task, process func(context.Context, Item) error) error {
	// Calls in progress keep ctx, because cancelling a statement closes the transaction's connection.
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, item := range items {
		group.Go(func() error {
			if err := groupCtx.Err(); err != nil {
				return err
			}
			defer task.Add(1)
			return process(ctx, item)
		})
	}
	return group.Wait()
}
