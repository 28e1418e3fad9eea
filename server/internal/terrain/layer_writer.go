package terrain

import (
	"context"
	"fmt"
	"io"
	"math/rand/v2"
	"slices"

	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/progress"
)

// taskBatchSize bounds the tasks that are offered at once, and so the delay of other queued jobs.
const taskBatchSize = 256

// layerWriter adds sources to the pyramid of their layer.
type layerWriter struct {
	store     *store
	scheduler Scheduler
	layer     layer
	// sourceIndexes lists the sources that intersect each tile, in ascending order.
	sourceIndexes map[maptile.Tile][]int
	tilesByZoom   [maxZoom + 1][]maptile.Tile
}

// newLayerWriter ignores the sources of other layers.
func newLayerWriter(store *store, scheduler Scheduler, layer layer, sources []Source) *layerWriter {
	writer := &layerWriter{store: store, scheduler: scheduler, layer: layer, sourceIndexes: map[maptile.Tile][]int{}}
	for sourceIndex, source := range sources {
		if getSourceLayer(source) != layer {
			continue
		}
		for _, footprint := range source.ListFootprints() {
			writer.addFootprint(sourceIndex, footprint)
		}
	}
	return writer
}

func (w *layerWriter) addFootprint(sourceIndex int, footprint Footprint) {
	for zoom, hasTiles := maptile.Zoom(0), true; hasTiles; zoom++ {
		hasTiles = false
		for _, overlap := range listTileOverlaps(GetPixelRect(footprint.Bounds, zoom), zoom) {
			if w.layer.canStore(overlap.tile) {
				w.addTile(sourceIndex, overlap.tile)
				hasTiles = true
			}
		}
	}
}

func (w *layerWriter) addTile(sourceIndex int, tile maptile.Tile) {
	indexes, isListed := w.sourceIndexes[tile]
	if !isListed {
		w.tilesByZoom[tile.Z] = append(w.tilesByZoom[tile.Z], tile)
	}
	w.sourceIndexes[tile] = slices.Compact(append(indexes, sourceIndex))
}

// writeTiles writes the deepest zoom first, because each other tile is built from its children.
func (w *layerWriter) writeTiles(ctx context.Context, output io.Writer) error {
	tiling := progress.Start(output, fmt.Sprintf("Tiling terrain with %d m cells", w.layer), len(w.sourceIndexes))
	for _, tiles := range slices.Backward(w.tilesByZoom[:]) {
		slices.SortFunc(tiles, compareQuadkeys)
		for batch := range slices.Chunk(tiles, taskBatchSize) {
			// Concurrent tasks for neighbouring tiles would wait for the same read of the source.
			rand.Shuffle(len(batch), func(a, b int) { batch[a], batch[b] = batch[b], batch[a] })
			if err := w.writeBatch(ctx, batch, tiling); err != nil {
				return err
			}
		}
	}
	tiling.Finish()
	return nil
}

func (w *layerWriter) writeBatch(ctx context.Context, tiles []maptile.Tile, tiling progress.Task) (err error) {
	tasks := make([]TileTask, len(tiles))
	for index, tile := range tiles {
		if tasks[index], err = w.planTask(ctx, tile); err != nil {
			return err
		}
	}
	if err := w.scheduler.OfferTasks(ctx, tasks); err != nil {
		return err
	}
	return processConcurrently(ctx, tasks, tiling, func(ctx context.Context, task TileTask) error {
		contentHash, err := w.scheduler.RunTask(ctx, task)
		if err != nil || contentHash == "" {
			return err
		}
		return w.store.indexTile(ctx, w.layer, task.Tile, contentHash)
	})
}

func (w *layerWriter) planTask(ctx context.Context, tile maptile.Tile) (TileTask, error) {
	if w.layer.isLeaf(tile) {
		hashes, err := w.store.getContentHashes(ctx, tile)
		return TileTask{Tile: tile, SourceIndexes: w.sourceIndexes[tile], StoredHash: hashes[w.layer]}, err
	}
	task := TileTask{Tile: tile}
	for index, child := range tile.Children() {
		hashes, err := w.store.getContentHashes(ctx, child)
		if err != nil {
			return TileTask{}, err
		}
		task.ChildHashes[index] = hashes[w.layer]
	}
	return task, nil
}
