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
	db      *gorm.DB
	objects *objectstore.Store
	cache   *dataset.Cache
}

// NewHandler returns a handler that keeps tiles in cache.
func NewHandler(db *gorm.DB, objects *objectstore.Store, cache *dataset.Cache) *Handler {
	return &Handler{db: db, objects: objects, cache: cache}
}

// GetTerrainTile returns a stored elevation tile.
func (h *Handler) GetTerrainTile(
	ctx context.Context, request openapi.GetTerrainTileRequestObject,
) (openapi.GetTerrainTileResponseObject, error) {
	tile, err := geo.ParseTile(request.Z, request.X, request.Y)
	if err != nil {
		return nil, err
	}
	body, err := h.cache.GetBody(ctx, "terrain/"+formatTile(tile), func(ctx context.Context) ([]byte, error) {
		return newStore(h.db, h.objects).readEncodedTile(ctx, servedLayer, tile)
	})
	if err != nil {
		return nil, err
	}
	if body == nil {
		return openapi.GetTerrainTile204Response{}, nil
	}
	return openapi.GetTerrainTile200ImageWebpResponse{Body: bytes.NewReader(body), ContentLength: int64(len(body))}, nil
}
