package catalog

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/dataset"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/openapi"
	"toposcope/server/internal/search"
)

// TileZoom is the zoom of catalogue tiles.
const TileZoom = 9

const defaultSearchLimit = 20

// Handler implements the catalogue operations.
type Handler struct {
	DB    *gorm.DB
	Cache *dataset.Cache
}

// SearchCatalog finds summits, huts, cable cars and places by name.
func (h *Handler) SearchCatalog(ctx context.Context, request openapi.SearchCatalogRequestObject) (openapi.SearchCatalogResponseObject, error) {
	params := request.Params
	if (params.Lat == nil) != (params.Lon == nil) {
		return nil, apierror.NewInvalidRequest("lat and lon must be given together")
	}
	query := search.Query{Text: params.Q, Limit: *cmp.Or(params.Limit, new(defaultSearchLimit))}
	if params.Lat != nil {
		query.Origin = &orb.Point{*params.Lon, *params.Lat}
	}
	entryIDs, err := search.FindEntryIDs(ctx, h.DB, query)
	if err != nil {
		return nil, err
	}
	entries, err := getEntries(ctx, h.DB, entryIDs)
	return openapi.SearchCatalog200JSONResponse(entries), err
}

// GetCatalogTile lists the summits, huts, cable cars and places in a tile.
func (h *Handler) GetCatalogTile(ctx context.Context, request openapi.GetCatalogTileRequestObject) (openapi.GetCatalogTileResponseObject, error) {
	tile, err := geo.ParseTile(TileZoom, request.X, request.Y)
	if err != nil {
		return nil, err
	}
	body, err := h.Cache.GetBody(ctx, fmt.Sprintf("catalog/%d/%d", tile.X, tile.Y), func(ctx context.Context) ([]byte, error) {
		entries, err := listEntries(ctx, h.DB, tile.Bound())
		if err != nil {
			return nil, err
		}
		return json.Marshal(entries)
	})
	return encodedTileResponse(body), err
}

// encodedTileResponse is an openapi.GetCatalogTile200JSONResponse that is already encoded.
type encodedTileResponse []byte

func (body encodedTileResponse) VisitGetCatalogTileResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	_, err := writer.Write(body)
	return err
}
