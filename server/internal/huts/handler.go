// Package huts serves mountain huts and imports their operators' reports.
package huts

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/paulmach/orb"
	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/cablecars"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/openapi"
)

const defaultListLimit = 200

// Handler implements the hut operations.
type Handler struct {
	DB *gorm.DB
}

// ListHuts implements GET /huts.
func (h *Handler) ListHuts(ctx context.Context, request openapi.ListHutsRequestObject) (openapi.ListHutsResponseObject, error) {
	box, err := geo.ParseBBox(request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	records, err := listHuts(ctx, h.DB, box, *cmp.Or(request.Params.Limit, new(defaultListLimit)))
	if err != nil {
		return nil, err
	}
	response := make(openapi.ListHuts200JSONResponse, len(records))
	for index, record := range records {
		if response[index], err = buildResponse(record, time.Now()); err != nil {
			return nil, err
		}
	}
	return response, nil
}

// GetHut implements GET /huts/{id}.
func (h *Handler) GetHut(ctx context.Context, request openapi.GetHutRequestObject) (openapi.GetHutResponseObject, error) {
	record, err := getHut(ctx, h.DB, request.ID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.NewNotFound("hut %q does not exist", request.ID)
	}
	if err != nil {
		return nil, err
	}
	response, err := buildResponse(record, time.Now())
	if err != nil {
		return nil, err
	}
	nearbyCableCars, err := cablecars.ListNearby(ctx, h.DB, orb.Point{record.Lon, record.Lat})
	if err != nil {
		return nil, err
	}
	response.NearbyCableCars = &nearbyCableCars
	return openapi.GetHut200JSONResponse(response), nil
}
