package terrain

import (
	"bytes"
	"context"

	"gorm.io/gorm"

	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/openapi"
)

// Handler implements the terrain operations.
type Handler struct {
	DB      *gorm.DB
	Objects *objectstore.Store
	Cache   *dataset.Cache
}

// GetTerrainTile returns a stored elevation tile.
func (h *Handler) GetTerrainTile(
	ctx context.Context, request openapi.GetTerrainTileRequestObject,
) (openapi.GetTerrainTileResponseObject, error) {
	tile, err := geo.ParseTile(request.Z, request.X, request.Y)
	if err != nil {
		return nil, err
	}
	body, err := h.Cache.GetBody(ctx, "terrain/"+formatTile(tile), func(ctx context.Context) ([]byte, error) {
		return newStore(h.DB, h.Objects).readEncodedTile(ctx, servedLayer, tile)
	})
	if err != nil {
		return nil, err
	}
	if body == nil {
		return openapi.GetTerrainTile204Response{}, nil
	}
	return openapi.GetTerrainTile200ImageWebpResponse{Body: bytes.NewReader(body), ContentLength: int64(len(body))}, nil
}
