package scene

import (
	"context"
	"fmt"

	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/maptile"

	"toposcope/server/internal/flyover/canvas"
	"toposcope/server/internal/memorycache"
)

const (
	maxCachedMapTileCount = 16
	// The edge of the terrain fades over cells of at least this many texels.
	texelsPerCoverageCell = 3
)

// MapTileSource is implemented by vectortile.Handler.
type MapTileSource interface {
	ReadMapTile(ctx context.Context, tile maptile.Tile) ([]byte, error)
}

// Sources provides the same tiles that the app's map shows.
type Sources struct {
	Elevations ElevationSource
	MapTiles   MapTileSource
}

// tilePainter is safe for concurrent use.
type tilePainter struct {
	sources  Sources
	heights  *Heights
	mapTiles *memorycache.Cache[maptile.Tile, mvt.Layers]
}

func newTilePainter(sources Sources, heights *Heights) *tilePainter {
	mapTiles := memorycache.New[maptile.Tile](maxCachedMapTileCount, func(mvt.Layers) int { return 1 })
	return &tilePainter{sources: sources, heights: heights, mapTiles: mapTiles}
}

// paintTile draws the layers in the order of the app's map.
func (p *tilePainter) paintTile(ctx context.Context, key tileKey, texels *tileTexels) error {
	surface, err := loadRelief(ctx, p.sources.Elevations, p.heights.plane, key)
	if err != nil {
		return err
	}
	layers, err := p.mapTiles.GetOrLoad(ctx, key.getAddress(), p.loadMapTile)
	if err != nil {
		return err
	}
	tile := canvas.New(tileStride, tileStride)
	features := newFeaturePainter(tile, key, layers, surface.texelSizeM)
	surface.paintGround(tile)
	features.paintAreas(landCoverStyles)
	surface.paintLight(tile)
	surface.paintContours(tile)
	features.paintAreas(waterStyles)
	features.paintLines(lineStyles)
	p.fadeMissingTerrain(tile, key)
	texels.copyCanvas(tile)
	return nil
}

func (p *tilePainter) loadMapTile(ctx context.Context, address maptile.Tile) (mvt.Layers, error) {
	if !address.Valid() {
		return mvt.Layers{}, nil
	}
	body, err := p.sources.MapTiles.ReadMapTile(ctx, address)
	if err != nil {
		return nil, err
	}
	layers, err := mvt.Unmarshal(body)
	if err != nil {
		return nil, fmt.Errorf("decode map tile %v: %w", address, err)
	}
	return layers, nil
}

func (p *tilePainter) fadeMissingTerrain(tile *canvas.Canvas, key tileKey) {
	grid := p.heights.plane.getPixelGrid(maptile.Zoom(key.zoom))
	texelSizeM := 1 / grid.pixelsPerM
	level, _, _ := p.heights.selectLevels(max(minCoverageCellM, texelsPerCoverageCell*texelSizeM))
	if level.coverage == nil {
		return
	}
	left, top := float64(key.x*tileSize)-0.5-grid.originX, float64(key.y*tileSize)-0.5-grid.originY
	var offsetsM [tileStride]float32
	for x := range offsetsM {
		offsetsM[x] = float32(float64(x) * texelSizeM)
	}
	for y := range tileStride {
		var coverages [tileStride]float32
		line := transect{x: left * texelSizeM, y: (top + float64(y)) * texelSizeM, directionX: 1}
		level.coverage.addSamples(coverages[:], line, offsetsM[:], 1)
		row := tile.GetRow(y)
		for x, color := range row {
			// The coverage is one half at the edge itself.
			if coverages[x] < 1 {
				row[x] = canvas.Mix(color, hazeColor, canvas.Smoothstep(1, 0.6, float64(coverages[x])))
			}
		}
	}
}
