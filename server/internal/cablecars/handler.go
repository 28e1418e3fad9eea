// Package cablecars serves lifts and imports their timetables.
package cablecars

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

// Handler implements the cable car operations.
type Handler struct {
	DB *gorm.DB
}

// GetCableCar implements GET /cable-cars/{id}.
func (h *Handler) GetCableCar(
	ctx context.Context, request openapi.GetCableCarRequestObject,
) (openapi.GetCableCarResponseObject, error) {
	record, err := getLift(ctx, h.DB, request.ID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.NewNotFound("cable car %q does not exist", request.ID)
	}
	if err != nil {
		return nil, err
	}
	cableCar, err := buildResponse(record, time.Now())
	return openapi.GetCableCar200JSONResponse(cableCar), err
}
