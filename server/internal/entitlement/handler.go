package entitlement

import (
	"context"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/openapi"
)

// Handler serves the entitlement operations.
type Handler struct {
	DB        *gorm.DB
	Queue     *jobs.Queue
	Verifiers Verifiers
}

// GetEntitlement returns what the current user's purchases grant.
func (h *Handler) GetEntitlement(ctx context.Context, _ openapi.GetEntitlementRequestObject) (openapi.GetEntitlementResponseObject, error) {
	entitlement, err := getEntitlement(ctx, h.DB, account.GetCurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetEntitlement200JSONResponse(entitlement), nil
}

// SyncEntitlement verifies a receipt and adds its purchase to the current user's account.
func (h *Handler) SyncEntitlement(ctx context.Context, request openapi.SyncEntitlementRequestObject) (openapi.SyncEntitlementResponseObject, error) {
	verifier, err := h.Verifiers.getVerifier(request.Body.Store)
	if err != nil {
		return nil, err
	}
	state, err := verifier.VerifyReceipt(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	userID := account.GetCurrentUser(ctx).ID
	purchase := Purchase{UserID: userID, Store: request.Body.Store, PurchaseState: state, CheckedAt: time.Now()}
	if err := SavePurchase(ctx, h.DB, purchase); err != nil {
		return nil, err
	}
	entitlement, err := getEntitlement(ctx, h.DB, userID)
	if err != nil {
		return nil, err
	}
	return openapi.SyncEntitlement200JSONResponse(entitlement), nil
}
