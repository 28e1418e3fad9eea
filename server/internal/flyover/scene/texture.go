package scene

import (
	"cmp"
	"context"
	"image"
	"maps"
	"runtime"
	"slices"

	"golang.org/x/sync/errgroup"

	"toposcope/server/internal/flyover/canvas"
)

const (
	tileSizeBits = 8
	tileSize     = 1 << tileSizeBits
	// Texels lie on the corners of the terrain's pixel grid, so adjacent tiles share a row of them.
	tileStride = tileSize + 1
	// maxTileCount limits a texture to 130 MB.
	maxTileCount = 500
	// Positions in the texture are integer pixels of positionZoom.
	positionZoom = 26
	fractionBits = 8
)

// tileKey addresses a quarter of the terrain tile of the same zoom.
type tileKey struct{ zoom, x, y int }

func getTileKey(zoom int, position image.Point) tileKey {
	shift := uint(positionZoom-zoom+tileSizeBits) % 64
	return tileKey{zoom, position.X >> shift, position.Y >> shift}
}

func (k tileKey) getParent() tileKey {
	return tileKey{k.zoom - 1, k.x >> 1, k.y >> 1}
}

// TileSet collects the texture tiles that a video shows.
type TileSet map[tileKey]bool

// AddVisibleTiles adds the tiles that a frame of frameWidth needs. buffer can be smaller than that.
func (s TileSet) AddVisibleTiles(plane Plane, camera *Camera, buffer *DepthBuffer, frameWidth int) {
	shading := newShadingTable(plane, camera, frameWidth)
	var previous tileKey
	for y := range buffer.height {
		ray := newRowRay(plane, camera, y)
		for column, depthM := range buffer.depthsM[y*buffer.width:][:buffer.width] {
			entry := shading.getEntry(depthM)
			if entry.haze == canvas.FullWeight {
				continue
			}
			if key := getTileKey(int(entry.zoom), ray.getPosition(column, depthM)); key != previous {
				// The parent is blended in, and stands in for slivers that buffer is too coarse to find.
				s[key], s[key.getParent()], previous = true, true, key
			}
		}
	}
}

// Texture is a sparse mipmap of the lit map.
type Texture struct {
	plane Plane
	tiles map[tileKey]*canvas.Canvas
}

// PaintTexture paints tiles in parallel. Beyond maxTileCount it leaves out the deepest zooms.
func PaintTexture(ctx context.Context, sources Sources, heights *Heights, tiles TileSet) (*Texture, error) {
	keys := slices.SortedFunc(maps.Keys(tiles), func(a, b tileKey) int {
		return cmp.Or(a.zoom-b.zoom, a.y>>1-b.y>>1, a.x>>1-b.x>>1)
	})
	if len(keys) > maxTileCount {
		excessZoom := keys[maxTileCount].zoom
		keys = slices.DeleteFunc(keys, func(key tileKey) bool { return key.zoom >= excessZoom })
	}
	texture := &Texture{plane: heights.plane, tiles: map[tileKey]*canvas.Canvas{}}
	painter := newTilePainter(sources, heights)
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for _, key := range keys {
		tile := canvas.New(tileStride, tileStride)
		texture.tiles[key] = tile
		group.Go(func() error { return painter.paintTile(ctx, key, tile) })
	}
	return texture, group.Wait()
}

type tileTexels = [tileStride * tileStride]canvas.Color

var hazeTile = (*tileTexels)(slices.Repeat([]canvas.Color{hazeColor}, tileStride*tileStride))

// textureReader remembers its last tile, which the next pixel nearly always shares.
type textureReader struct {
	texture *Texture
	key     tileKey
	// texels belongs to the tile of key or to its nearest ancestor, or else to hazeTile.
	texels *tileTexels
	shift  uint
}

func newTextureReader(texture *Texture) textureReader {
	reader := textureReader{texture: texture}
	reader.selectTile(tileKey{})
	return reader
}

func (r *textureReader) selectTile(key tileKey) {
	r.key, r.texels = key, hazeTile
	for ; key.zoom >= 0; key = key.getParent() {
		if tile := r.texture.tiles[key]; tile != nil {
			r.texels = (*tileTexels)(tile.Pixels)
			r.shift = uint(positionZoom - key.zoom - fractionBits)
			return
		}
	}
}

// sampleRun fills colors from evenly spaced positions.
func (r *textureReader) sampleRun(colors []canvas.Color, zoom int, start, step image.Point) {
	end := start.Add(step.Mul(len(colors) - 1))
	key := getTileKey(zoom, start)
	if key != getTileKey(zoom, end) {
		for index := range colors {
			r.sampleRun(colors[index:index+1], zoom, start.Add(step.Mul(index)), step)
		}
		return
	}
	if key != r.key {
		r.selectTile(key)
	}
	texels, shift := r.texels, r.shift%64
	for offset := range colors {
		x, y := uint64(start.X>>shift), uint64(start.Y>>shift)
		index := y>>fractionBits%tileSize*tileStride + x>>fractionBits%tileSize
		colors[offset] = canvas.PackChannels(canvas.MixCorners(
			canvas.SpreadChannels(texels[index]), canvas.SpreadChannels(texels[index+1]),
			canvas.SpreadChannels(texels[index+tileStride]), canvas.SpreadChannels(texels[index+tileStride+1]),
			x%canvas.FullWeight, y%canvas.FullWeight))
		start = start.Add(step)
	}
}
