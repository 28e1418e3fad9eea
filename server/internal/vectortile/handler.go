// Package vectortile serves the map and peak tiles that SQL functions render.
package vectortile

import (
	"bytes"
	"context"
	"fmt"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/openapi"
)

// Handler implements the vector tile operations.
type Handler struct {
	DB    *gorm.DB
	Cache *dataset.Cache
}

// GetMapTile returns a tile of everything except summits.
func (h *Handler) GetMapTile(ctx context.Context, request openapi.GetMapTileRequestObject) (openapi.GetMapTileResponseObject, error) {
	tile, err := geo.ParseTile(request.Z, request.X, request.Y)
	if err != nil {
		return nil, err
	}
	body, err := h.ReadMapTile(ctx, tile)
	if err != nil {
		return nil, err
	}
	if len(body) == 0 {
		return openapi.GetMapTile204Response{}, nil
	}
	return openapi.GetMapTile200ApplicationVndMapboxVectorTileResponse{
		VectorTileApplicationVndMapboxVectorTileResponse: newTileResponse(body),
	}, nil
}

// GetPeakTile returns a tile of summits and summit clusters.
func (h *Handler) GetPeakTile(ctx context.Context, request openapi.GetPeakTileRequestObject) (openapi.GetPeakTileResponseObject, error) {
	tile, err := geo.ParseTile(request.Z, request.X, request.Y)
	if err != nil {
		return nil, err
	}
	body, err := h.readTile(ctx, "render_peak_tile", tile)
	if err != nil {
		return nil, err
	}
	if len(body) == 0 {
		return openapi.GetPeakTile204Response{}, nil
	}
	return openapi.GetPeakTile200ApplicationVndMapboxVectorTileResponse{
		VectorTileApplicationVndMapboxVectorTileResponse: newTileResponse(body),
	}, nil
}

// ReadMapTile returns the body of a map tile, which is empty when the tile has no features.
func (h *Handler) ReadMapTile(ctx context.Context, tile maptile.Tile) ([]byte, error) {
	return h.readTile(ctx, "render_map_tile", tile)
}

func (h *Handler) readTile(ctx context.Context, sqlFunction string, tile maptile.Tile) ([]byte, error) {
	key := fmt.Sprintf("%s(%d, %d, %d)", sqlFunction, tile.Z, tile.X, tile.Y)
	return h.Cache.GetBody(ctx, key, func(ctx context.Context) ([]byte, error) {
		var body []byte
		row := h.DB.WithContext(ctx).Raw("SELECT "+sqlFunction+"(?, ?, ?)", int(tile.Z), tile.X, tile.Y).Row()
		if err := row.Scan(&body); err != nil {
			return nil, fmt.Errorf("call %s: %w", key, err)
		}
		return body, nil
	})
}

func newTileResponse(body []byte) openapi.VectorTileApplicationVndMapboxVectorTileResponse {
	return openapi.VectorTileApplicationVndMapboxVectorTileResponse{Body: bytes.NewReader(body), ContentLength: int64(len(body))}
}
