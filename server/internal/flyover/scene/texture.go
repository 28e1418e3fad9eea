package scene

import (
	"cmp"
	"context"
	"maps"
	"runtime"
	"slices"

	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/errgroup"
)

const (
	tileSizeBits = 8
	tileSize     = 1 << tileSizeBits
	// A tile has a border of one texel, so that interpolation never needs a neighbouring tile.
	tileStride = tileSize + 2
	// maxTileCount limits a texture to 70 MB.
	maxTileCount = 700
	// tileExtent is the width of a tile in the unit of positions.
	tileExtent = tileSize << fractionBits
)

// tileKey addresses a quarter of the terrain tile of the same zoom.
type tileKey struct{ zoom, x, y int }

// getAncestor returns the tile that is shift zooms coarser.
func (k tileKey) getAncestor(shift int) tileKey {
	return tileKey{k.zoom - shift, k.x >> shift, k.y >> shift}
}

// getAddress returns the map tile that contains the tile.
func (k tileKey) getAddress() maptile.Tile {
	return maptile.New(uint32(k.x>>1&(1<<k.zoom-1)), uint32(k.y>>1), maptile.Zoom(k.zoom))
}

// getPaintOrder visits all zooms of an area together, while its terrain is cached.
func (k tileKey) getPaintOrder() uint64 {
	return k.getAddress().Quadkey()<<(64-2*k.zoom) | uint64(k.zoom)
}

// TileSet collects the texture tiles that a video shows.
type TileSet map[tileKey]bool

// AddVisibleTiles adds the tiles that a frame of frameWidth needs. buffer can be smaller than that.
func (s TileSet) AddVisibleTiles(plane Plane, camera *Camera, buffer *DepthBuffer, frameWidth int) {
	shading := newShadingTable(plane, camera, frameWidth)
	var previous tileKey
	for y := range buffer.height {
		ray := newRowRay(plane, camera, y)
		for column, depthM := range buffer.getRow(y) {
			entry := shading.getEntry(depthM)
			if entry.isSky() {
				continue
			}
			if key, _ := ray.locatePixel(int(entry.zoom), column, depthM); key != previous {
				// The parent is blended in, and stands in for slivers that buffer is too coarse to find.
				s[key], s[key.getAncestor(1)], previous = true, true, key
			}
		}
	}
}

// Texture is a sparse mipmap of the lit map.
type Texture struct {
	plane Plane
	tiles map[tileKey]*tileTexels
}

// PaintTexture paints tiles in parallel. Beyond maxTileCount it leaves out the deepest zooms.
func PaintTexture(ctx context.Context, sources Sources, heights *Heights, tiles TileSet) (*Texture, error) {
	keys := slices.SortedFunc(maps.Keys(tiles), func(a, b tileKey) int { return a.zoom - b.zoom })
	if len(keys) > maxTileCount {
		excessZoom := keys[maxTileCount].zoom
		keys = slices.DeleteFunc(keys, func(key tileKey) bool { return key.zoom >= excessZoom })
	}
	slices.SortFunc(keys, func(a, b tileKey) int { return cmp.Compare(a.getPaintOrder(), b.getPaintOrder()) })
	texture := &Texture{plane: heights.plane, tiles: map[tileKey]*tileTexels{}}
	painter := newTilePainter(sources, heights)
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, key := range keys {
		texels := new(tileTexels)
		texture.tiles[key] = texels
		group.Go(func() error { return painter.paintTile(ctx, key, texels) })
	}
	return texture, group.Wait()
}
