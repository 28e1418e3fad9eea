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
	cableCar, err := loadCableCar(ctx, h.DB, request.ID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apierror.NewNotFound("cable car %q does not exist", request.ID)
	}
	if err != nil {
		return nil, err
	}
	return openapi.GetCableCar200JSONResponse(cableCar), nil
}

func loadCableCar(ctx context.Context, db *gorm.DB, liftID string) (openapi.CableCar, error) {
	record, err := getLift(ctx, db, liftID)
	if err != nil {
		return openapi.CableCar{}, err
	}
	return buildResponse(record, time.Now())
}
