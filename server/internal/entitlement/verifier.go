package entitlement

import (
	"context"
	"net/http"
	"strings"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

// productIDPrefix precedes the plan's ID in the product IDs of both stores.
const productIDPrefix = "toposcope."

// ErrUnknownPurchase reports that the configured API has no purchase with the requested key. It
// refuses a new receipt, and never revokes a verified purchase.
var ErrUnknownPurchase = NewInvalidReceiptError("the store does not know this purchase")

// Verifier asks one store for the current state of purchases. Its errors are logged, so they must
// not contain a token.
type Verifier interface {
	// VerifyReceipt checks a receipt that a client sent.
	VerifyReceipt(ctx context.Context, receipt openapi.Receipt) (PurchaseState, error)
	// RecheckPurchase finds renewals and refunds of a purchase that was verified earlier.
	RecheckPurchase(ctx context.Context, previous PurchaseState) (PurchaseState, error)
}

// Verifiers has an entry for each configured store.
type Verifiers map[openapi.ReceiptStore]Verifier

func (v Verifiers) getVerifier(store openapi.ReceiptStore) (Verifier, error) {
	verifier, isConfigured := v[store]
	if !isConfigured {
		return nil, apierror.New(http.StatusServiceUnavailable, "store_not_configured", "this server cannot verify receipts of store %q", store)
	}
	return verifier, nil
}

// NewInvalidReceiptError returns an error with status 422.
func NewInvalidReceiptError(format string, values ...any) error {
	return apierror.New(http.StatusUnprocessableEntity, "receipt_invalid", format, values...)
}

// GetProductID returns the ID under which the stores sell a plan.
func GetProductID(planID openapi.PlanID) string {
	return productIDPrefix + string(planID)
}

// ParseProductID returns the plan of a store's product.
func ParseProductID(productID string) (openapi.PlanID, error) {
	name, hasPrefix := strings.CutPrefix(productID, productIDPrefix)
	if planID := openapi.PlanID(name); hasPrefix && planID.Valid() {
		return planID, nil
	}
	return "", NewInvalidReceiptError("product %q is not a plan", productID)
}
