// Package fakebilling accepts the unsigned receipts of the development app's FakeBilling.
package fakebilling

import (
	"context"
	"encoding/json"
	"time"

	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/openapi"
)

// receiptToken is the JSON that FakeBilling sends as a receipt's token.
type receiptToken struct {
	ID        string     `json:"fakePurchaseId"`
	ExpiresAt *time.Time `json:"expiresAt"`
	IsTrial   bool       `json:"isTrial"`
}

type verifier struct{}

// NewVerifiers returns a stand-in for each store.
func NewVerifiers() entitlement.Verifiers {
	return entitlement.Verifiers{openapi.ReceiptStoreApple: verifier{}, openapi.ReceiptStoreGoogle: verifier{}}
}

func (verifier) VerifyReceipt(_ context.Context, receipt openapi.Receipt) (entitlement.PurchaseState, error) {
	var token receiptToken
	if err := json.Unmarshal([]byte(receipt.Token), &token); err != nil || token.ID == "" {
		return entitlement.PurchaseState{}, entitlement.NewInvalidReceiptError("token is not from FakeBilling")
	}
	if isLifetime := receipt.PlanID == openapi.PlanIDLifetime; isLifetime != (token.ExpiresAt == nil) {
		return entitlement.PurchaseState{}, entitlement.NewInvalidReceiptError("expiresAt does not fit plan %q", receipt.PlanID)
	}
	return entitlement.PurchaseState{StoreKey: token.ID, PlanID: receipt.PlanID, ExpiresAt: token.ExpiresAt, IsTrial: token.IsTrial}, nil
}

func (verifier) RecheckPurchase(_ context.Context, previous entitlement.PurchaseState) (entitlement.PurchaseState, error) {
	return previous, nil
}
