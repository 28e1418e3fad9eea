package peaks

import (
	"cmp"
	"context"
	"errors"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/geo"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/openapi"
)

const defaultLimit = 200

// Handler implements the peak operations.
type Handler struct {
	Store   *Store
	Objects *objectstore.Store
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
	profiles, err := h.Store.BuildProfiles(ctx, peaks)
	return openapi.ListPeaks200JSONResponse(profiles), err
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
	profiles, err := h.Store.BuildProfiles(ctx, []Peak{peak})
	if err != nil {
		return nil, err
	}
	return openapi.GetPeak200JSONResponse(profiles[0]), nil
}

// GetPhoto returns the image of a photo.
func (h *Handler) GetPhoto(ctx context.Context, request openapi.GetPhotoRequestObject) (openapi.GetPhotoResponseObject, error) {
	object, err := h.Objects.OpenObject(ctx, BuildPhotoKey(request.ID))
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, apierror.NewNotFound("no photo has the id %q", request.ID)
	}
	if err != nil {
		return nil, err
	}
	return openapi.GetPhoto200ImageJpegResponse{
		Body:    object.Body,
		Headers: openapi.GetPhoto200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, nil
}
