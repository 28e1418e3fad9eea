package weather

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"toposcope/server/internal/openapi"
	"toposcope/server/internal/timezone"
)

const (
	snowZoom     = 10
	tileIDFormat = "%d/%d/%d"

	// A model cell is a tile of this zoom: about 830 m at 47° latitude, finer than weather models.
	modelCellZoom  = 15
	modelGridSize  = 1 << (modelCellZoom - snowZoom)
	rasterGridSize = 256

	// An imported raster takes precedence over the model up to this age.
	maxRasterAge = 7 * 24 * time.Hour
	// Larger values are undeclared fill values or glacier ice.
	maxDepthM = 30
)

// snowTile is a tile of an imported raster.
type snowTile struct {
	X       uint32 `gorm:"primaryKey;autoIncrement:false"`
	Y       uint32 `gorm:"primaryKey;autoIncrement:false"`
	Date    time.Time
	DepthCm []*int `gorm:"serializer:json"`
}

// findSnowTile returns nil when no imported raster covers the tile.
func findSnowTile(ctx context.Context, db *gorm.DB, x, y uint32) (*snowTile, error) {
	tiles, err := gorm.G[snowTile](db).Where("x = ? AND y = ?", x, y).Find(ctx)
	if err != nil {
		return nil, fmt.Errorf("find snow tile %d/%d: %w", x, y, err)
	}
	if len(tiles) == 0 {
		return nil, nil
	}
	return &tiles[0], nil
}

// selectSnow returns a recent raster, else the model's values, else an older raster.
func (h *Handler) selectSnow(ctx context.Context, tile maptile.Tile) (openapi.SnowDepth, error) {
	raster, err := findSnowTile(ctx, h.db, tile.X, tile.Y)
	if err != nil {
		return openapi.SnowDepth{}, err
	}
	if raster == nil {
		return h.getModelSnow(ctx, tile)
	}
	if time.Since(raster.Date) > maxRasterAge {
		if model, err := h.getModelSnow(ctx, tile); err == nil && hasDepths(model.DepthCm) {
			return model, nil
		}
	}
	return newSnowDepth(tile, raster.Date, rasterGridSize, raster.DepthCm), nil
}

func (h *Handler) getModelSnow(ctx context.Context, tile maptile.Tile) (openapi.SnowDepth, error) {
	if h.modelSnow == nil {
		return openapi.SnowDepth{}, errSourceNotConfigured
	}
	return h.modelSnow.getValue(ctx, tile)
}

func fetchModelSnow(ctx context.Context, source Source, tile maptile.Tile) (openapi.SnowDepth, error) {
	var positions []orb.Point
	northWest, southEast := tile.Range(modelCellZoom)
	for y := northWest.Y; y <= southEast.Y; y++ {
		for x := northWest.X; x <= southEast.X; x++ {
			positions = append(positions, maptile.New(x, y, modelCellZoom).Center())
		}
	}
	depthsM, err := source.FetchSnowDepthsM(ctx, positions)
	if err != nil {
		return openapi.SnowDepth{}, err
	}
	depthsCm := make([]*int, len(depthsM))
	for index, depthM := range depthsM {
		depthsCm[index] = toDepthCm(depthM)
	}
	location, err := timezone.FindLocation(tile.Center().Lat(), tile.Center().Lon())
	if err != nil {
		return openapi.SnowDepth{}, err
	}
	return newSnowDepth(tile, time.Now().In(location), modelGridSize, depthsCm), nil
}

func newSnowDepth(tile maptile.Tile, date time.Time, size int, depthsCm []*int) openapi.SnowDepth {
	return openapi.SnowDepth{
		Tile:    fmt.Sprintf(tileIDFormat, tile.Z, tile.X, tile.Y),
		Date:    date.Format(time.DateOnly),
		Size:    size,
		DepthCm: depthsCm,
	}
}

// toDepthCm returns nil for a missing or implausible depth.
func toDepthCm(depthM float64) *int {
	if math.IsNaN(depthM) || depthM < 0 || depthM > maxDepthM {
		return nil
	}
	return new(int(math.Round(depthM * 100)))
}

func hasDepths(depthsCm []*int) bool {
	return slices.ContainsFunc(depthsCm, func(depthCm *int) bool { return depthCm != nil })
}
