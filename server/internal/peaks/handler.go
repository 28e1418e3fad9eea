package peaks

import (
	"cmp"
	"context"
	"errors"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/openapi"
)

const defaultLimit = 200

// Handler implements the peak operations.
type Handler struct {
	Store *Store
}

// ListPeaks lists the most important summits in a bounding box.
func (h *Handler) ListPeaks(ctx context.Context, request openapi.ListPeaksRequestObject) (openapi.ListPeaksResponseObject, error) {
	box, err := geo.ParseBBox(request.Params.Bbox)
	if err != nil {
		return nil, err
	}
	peaks, err := h.Store.ListPeaks(ctx, box, *cmp.Or(request.Params.Limit, new(defaultLimit)))
	if err != nil {
		return nil, err
	}
	response := make(openapi.ListPeaks200JSONResponse, len(peaks))
	for index, peak := range peaks {
		response[index] = convertPeak(peak)
	}
	return response, nil
}

// GetPeak returns one summit.
func (h *Handler) GetPeak(ctx context.Context, request openapi.GetPeakRequestObject) (openapi.GetPeakResponseObject, error) {
	peak, err := h.Store.GetPeak(ctx, request.ID)
	if errors.Is(err, ErrNotFound) {
		return nil, apierror.NewNotFound("no peak has the id %q", request.ID)
	}
	if err != nil {
		return nil, err
	}
	return openapi.GetPeak200JSONResponse(convertPeak(peak)), nil
}

func convertPeak(peak Peak) openapi.Peak {
	return openapi.Peak{
		ID:            peak.ID,
		Name:          peak.Name,
		Lat:           peak.Lat,
		Lon:           peak.Lon,
		ElevationM:    peak.ElevationM,
		ProminenceM:   cmp.Or(peak.ProminenceM, peak.ComputedProminenceM),
		Range:         peak.RangeName,
		ProtectedArea: peak.ProtectedArea,
		CountryCode:   peak.CountryCode,
		PhotoUrls:     []string{},
	}
}
