// Package routingtile serves the trail network that the app's router searches. docs/routes.md
// describes the tile format.
package routingtile

import (
	"bytes"
	"context"
	"fmt"
	"sync"

	"github.com/paulmach/orb/maptile"
	"gorm.io/gorm"

	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/terrain"
)

// Zoom is the zoom of routing tiles.
const Zoom = 12

// Handler implements the routing tile operation.
type Handler struct {
	DB      *gorm.DB
	Objects *objectstore.Store
	Cache   *dataset.Cache

	mutex          sync.Mutex
	sampler        *terrain.Sampler
	samplerVersion int64
}

// GetRoutingTile returns the edges of the trail network that touch a tile.
func (h *Handler) GetRoutingTile(ctx context.Context, request openapi.GetRoutingTileRequestObject) (openapi.GetRoutingTileResponseObject, error) {
	tile, err := geo.ParseTile(Zoom, request.X, request.Y)
	if err != nil {
		return nil, err
	}
	body, err := h.readTile(ctx, tile)
	if err != nil {
		return nil, err
	}
	if len(body) == 0 {
		return openapi.GetRoutingTile204Response{}, nil
	}
	return openapi.GetRoutingTile200ApplicationVndToposcopeRoutingTileResponse{
		Body: bytes.NewReader(body), ContentLength: int64(len(body)),
	}, nil
}

// readTile returns the body of a tile of Zoom, which is empty when it has no usable way.
func (h *Handler) readTile(ctx context.Context, tile maptile.Tile) ([]byte, error) {
	return h.Cache.GetBody(ctx, fmt.Sprintf("routing/%d/%d", tile.X, tile.Y), func(ctx context.Context) ([]byte, error) {
		body, err := h.renderTile(ctx, tile)
		if err != nil {
			return nil, fmt.Errorf("render routing tile %d/%d: %w", tile.X, tile.Y, err)
		}
		return body, nil
	})
}

func (h *Handler) renderTile(ctx context.Context, tile maptile.Tile) ([]byte, error) {
	ways, err := listUsableWays(ctx, h.DB, tile.Bound())
	if err != nil {
		return nil, err
	}
	edges := splitWays(ways, tile)
	if len(edges) == 0 {
		return nil, nil
	}
	sampler, err := h.getSampler(ctx)
	if err != nil {
		return nil, err
	}
	for index := range edges {
		if edges[index].vertices, err = sampleVertices(ctx, sampler, edges[index]); err != nil {
			return nil, err
		}
	}
	return encodeTile(tile, edges), nil
}

// getSampler shares one sampler per data version, because adjacent tiles read the same terrain.
func (h *Handler) getSampler(ctx context.Context) (*terrain.Sampler, error) {
	version, err := h.Cache.GetVersion(ctx)
	if err != nil {
		return nil, err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.sampler == nil || h.samplerVersion != version {
		h.sampler, h.samplerVersion = terrain.NewSampler(h.DB, h.Objects), version
	}
	return h.sampler, nil
}
