package terrain

import (
	"context"
	"image"
	"io"
	"maps"
	"slices"

	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/progress"
)

// updateServedLayer blends the source layers into every served tile that footprints can change.
func updateServedLayer(ctx context.Context, store *store, footprints []Footprint, output io.Writer) error {
	readers, err := openSourceLayers(ctx, store)
	if err != nil {
		return err
	}
	tiles, err := listAffectedTiles(ctx, store, maptile.Tile{}, footprints)
	if err != nil {
		return err
	}
	task := progress.Start(output, "Merging terrain", len(tiles))
	err = processConcurrently(ctx, tiles, task, func(ctx context.Context, tile maptile.Tile) error {
		contentHash, err := buildServedTile(ctx, store, readers, tile)
		if err != nil {
			return err
		}
		return store.indexTile(ctx, servedLayer, tile, contentHash)
	})
	if err != nil {
		return err
	}
	task.Finish()
	return nil
}

// buildServedTile returns the content hash of the blend, which for a single layer is that layer's tile.
func buildServedTile(ctx context.Context, store *store, readers []*layerReader, tile maptile.Tile) (string, error) {
	if len(readers) == 1 {
		hashes, err := store.getContentHashes(ctx, tile)
		return hashes[readers[0].layer], err
	}
	raster, err := blendLayers(ctx, readers, tile)
	if err != nil {
		return "", err
	}
	return writeRaster(ctx, store.objects, raster)
}

// openSourceLayers returns a reader of each source layer, the finest first.
func openSourceLayers(ctx context.Context, store *store) ([]*layerReader, error) {
	rootHashes, err := store.getContentHashes(ctx, maptile.Tile{})
	if err != nil {
		return nil, err
	}
	delete(rootHashes, servedLayer)
	var readers []*layerReader
	for _, layer := range slices.Sorted(maps.Keys(rootHashes)) {
		readers = append(readers, newLayerReader(store, layer))
	}
	return readers, nil
}

// listAffectedTiles returns tile and its descendants that any layer stores near footprints.
func listAffectedTiles(ctx context.Context, store *store, tile maptile.Tile, footprints []Footprint) ([]maptile.Tile, error) {
	footprints = slices.DeleteFunc(slices.Clone(footprints), func(footprint Footprint) bool {
		return !isNearFootprint(tile, footprint)
	})
	if len(footprints) == 0 {
		return nil, nil
	}
	hashes, err := store.getContentHashes(ctx, tile)
	if err != nil || len(hashes) == 0 {
		return nil, err
	}
	tiles := []maptile.Tile{tile}
	for _, child := range tile.Children() {
		descendants, err := listAffectedTiles(ctx, store, child, footprints)
		if err != nil {
			return nil, err
		}
		tiles = append(tiles, descendants...)
	}
	return tiles, nil
}

func isNearFootprint(tile maptile.Tile, footprint Footprint) bool {
	affected := GetPixelRect(footprint.Bounds, tile.Z).Inset(-blendWidthPixels)
	rect, worldWidth := GetTileRect(tile), image.Pt(TileSize<<tile.Z, 0)
	return affected.Overlaps(rect) || affected.Overlaps(rect.Add(worldWidth)) || affected.Overlaps(rect.Sub(worldWidth))
}
