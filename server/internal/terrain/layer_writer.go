package terrain

import (
	"context"
	"fmt"
	"image"
	"io"
	"slices"

	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/progress"
)

// layerWriter adds sources to the pyramid of their layer.
type layerWriter struct {
	store   *store
	layer   layer
	sources []Source
	// sourceIndexes lists the sources that intersect each tile, in ascending order.
	sourceIndexes map[maptile.Tile][]int
	tilesByZoom   [maxZoom + 1][]maptile.Tile
}

func newLayerWriter(store *store, layer layer, sources []Source) *layerWriter {
	writer := &layerWriter{store: store, layer: layer, sources: sources, sourceIndexes: map[maptile.Tile][]int{}}
	for sourceIndex, source := range sources {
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
	task := progress.Start(output, fmt.Sprintf("Tiling terrain with %d m cells", w.layer), len(w.sourceIndexes))
	for _, tiles := range slices.Backward(w.tilesByZoom[:]) {
		if err := processTiles(ctx, tiles, task, w.writeTile); err != nil {
			return err
		}
	}
	task.Finish()
	return nil
}

func (w *layerWriter) writeTile(ctx context.Context, tile maptile.Tile) error {
	buildRaster := w.averageChildren
	if w.layer.isLeaf(tile) {
		buildRaster = w.overlaySources
	}
	raster, err := buildRaster(ctx, tile)
	if err != nil || !raster.hasData(raster.Rect) {
		return err
	}
	return w.store.writeTile(ctx, w.layer, tile, raster)
}

func (w *layerWriter) overlaySources(ctx context.Context, tile maptile.Tile) (*Raster, error) {
	raster := NewRaster(GetTileRect(tile))
	if err := w.overlayStoredTile(ctx, raster, tile); err != nil {
		return nil, err
	}
	for _, sourceIndex := range w.sourceIndexes[tile] {
		resampled, err := w.sources[sourceIndex].ReadTile(ctx, tile)
		if err != nil {
			return nil, err
		}
		raster.overlayRaster(resampled)
	}
	return raster, nil
}

func (w *layerWriter) averageChildren(ctx context.Context, tile maptile.Tile) (*Raster, error) {
	rect := GetTileRect(tile)
	children := NewRaster(image.Rectangle{Min: rect.Min.Mul(2), Max: rect.Max.Mul(2)})
	for _, child := range tile.Children() {
		if err := w.overlayStoredTile(ctx, children, child); err != nil {
			return nil, err
		}
	}
	return ComputeRaster(rect, func(x, y int) float32 {
		upper := children.ElevationsM[children.GetIndex(2*x, 2*y):]
		lower := children.ElevationsM[children.GetIndex(2*x, 2*y+1):]
		return averageElevations(upper[0], upper[1], lower[0], lower[1])
	}), nil
}

func (w *layerWriter) overlayStoredTile(ctx context.Context, target *Raster, tile maptile.Tile) error {
	stored, err := w.store.readTile(ctx, w.layer, tile)
	if stored != nil {
		target.overlayRaster(stored)
	}
	return err
}

// averageElevations ignores missing values, and returns Missing when all are.
func averageElevations(elevationsM ...float32) float32 {
	var sumM, count float32
	for _, elevationM := range elevationsM {
		if !IsMissing(elevationM) {
			sumM += elevationM
			count++
		}
	}
	if count == 0 {
		return Missing
	}
	return sumM / count
}
