package terrain

import (
	"context"
	"image"

	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/memorycache"
)

const (
	maxDecodedCacheBytes = 64 << 20
	decodedTileBytes     = TileSize * TileSize * 4
	emptyTileBytes       = 1 << 10
)

// layerReader reads a layer at any zoom, through a cache of decoded tiles.
type layerReader struct {
	store *store
	layer layer
	tiles *memorycache.Cache[maptile.Tile, *Raster]
}

func newLayerReader(store *store, layer layer) *layerReader {
	return &layerReader{store: store, layer: layer, tiles: memorycache.New[maptile.Tile](maxDecodedCacheBytes, getCachedTileBytes)}
}

func getCachedTileBytes(raster *Raster) int {
	if raster == nil {
		return emptyTileBytes
	}
	return decodedTileBytes
}

func (r *layerReader) readWindow(ctx context.Context, zoom maptile.Zoom, rect image.Rectangle) (*Raster, error) {
	window := NewRaster(rect)
	for _, overlap := range listTileOverlaps(rect, zoom) {
		raster, err := r.getTile(ctx, overlap.tile)
		if err != nil {
			return nil, err
		}
		if raster != nil {
			window.overlayRaster(&Raster{Rect: overlap.rect, ElevationsM: raster.ElevationsM})
		}
	}
	return window, nil
}

// getTile returns nil where the layer has no data. The caller must not modify the result.
func (r *layerReader) getTile(ctx context.Context, tile maptile.Tile) (*Raster, error) {
	return r.tiles.GetOrLoad(ctx, tile, r.loadTile)
}

func (r *layerReader) loadTile(ctx context.Context, tile maptile.Tile) (*Raster, error) {
	raster, err := r.store.readTile(ctx, r.layer, tile)
	if err != nil || raster != nil || tile.Z == 0 {
		return raster, err
	}
	return r.deriveFromParent(ctx, tile)
}

func (r *layerReader) deriveFromParent(ctx context.Context, tile maptile.Tile) (*Raster, error) {
	rect := GetTileRect(tile)
	quadrant := image.Rectangle{Min: rect.Min.Div(2), Max: rect.Max.Div(2)}
	parent, err := r.getTile(ctx, tile.Parent())
	if err != nil || parent == nil || !parent.hasData(quadrant) {
		return nil, err
	}
	window, err := r.readWindow(ctx, tile.Z-1, quadrant.Inset(-CubicMarginCells))
	if err != nil {
		return nil, err
	}
	return window.doubleResolution(rect), nil
}
