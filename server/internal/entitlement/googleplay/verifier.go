// Package googleplay verifies and acknowledges purchases through the Play Developer API.
package googleplay

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"time"

	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/entitlement/storeapi"
	"toposcope/server/internal/openapi"
)

const (
	productPurchased    = 0
	productAcknowledged = 1
)

var (
	// A token becomes a segment of a URL path, so it must not be able to change that path.
	tokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

	// A cancelled subscription lasts until its expiry.
	grantingStates = []string{"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}
)

// Verifier implements entitlement.Verifier.
type Verifier struct {
	purchasesURL *url.URL
	client       storeapi.Client
}

type productPurchase struct {
	// PurchaseState is a pointer because 0 means purchased, which a missing field must not.
	PurchaseState        *int `json:"purchaseState"`
	AcknowledgementState int  `json:"acknowledgementState"`
}

type subscriptionPurchase struct {
	SubscriptionState    string     `json:"subscriptionState"`
	AcknowledgementState string     `json:"acknowledgementState"`
	LinkedPurchaseToken  string     `json:"linkedPurchaseToken"`
	LineItems            []lineItem `json:"lineItems"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
	OfferPhase struct {
		FreeTrial *struct{} `json:"freeTrial"`
	} `json:"offerPhase"`
}

// VerifyReceipt uses the receipt's plan only to choose between the product and subscription APIs.
func (v *Verifier) VerifyReceipt(ctx context.Context, receipt openapi.Receipt) (entitlement.PurchaseState, error) {
	if !tokenPattern.MatchString(receipt.Token) {
		return entitlement.PurchaseState{}, entitlement.NewInvalidReceiptError("token is not a Google Play purchase token")
	}
	return v.RecheckPurchase(ctx, entitlement.PurchaseState{StoreKey: receipt.Token, PlanID: receipt.PlanID})
}

// RecheckPurchase reads the current state, and acknowledges a paid purchase that still needs it.
func (v *Verifier) RecheckPurchase(ctx context.Context, previous entitlement.PurchaseState) (entitlement.PurchaseState, error) {
	if previous.PlanID == openapi.PlanIDLifetime {
		return v.checkLifetimeProduct(ctx, previous.StoreKey)
	}
	return v.checkSubscription(ctx, previous.StoreKey)
}

func (v *Verifier) checkLifetimeProduct(ctx context.Context, token string) (entitlement.PurchaseState, error) {
	var purchase productPurchase
	purchaseURL := v.purchasesURL.JoinPath("products", entitlement.GetProductID(openapi.PlanIDLifetime), "tokens", token)
	if err := v.client.SendRequest(ctx, http.MethodGet, purchaseURL, &purchase); err != nil {
		return entitlement.PurchaseState{}, err
	}
	isPurchased := purchase.PurchaseState != nil && *purchase.PurchaseState == productPurchased
	state := entitlement.PurchaseState{StoreKey: token, PlanID: openapi.PlanIDLifetime, IsRevoked: !isPurchased}
	if state.IsRevoked || purchase.AcknowledgementState == productAcknowledged {
		return state, nil
	}
	return state, v.acknowledgePurchase(ctx, "products", state)
}

func (v *Verifier) checkSubscription(ctx context.Context, token string) (entitlement.PurchaseState, error) {
	var purchase subscriptionPurchase
	if err := v.client.SendRequest(ctx, http.MethodGet, v.purchasesURL.JoinPath("subscriptionsv2/tokens", token), &purchase); err != nil {
		return entitlement.PurchaseState{}, err
	}
	if len(purchase.LineItems) == 0 {
		return entitlement.PurchaseState{}, entitlement.NewInvalidReceiptError("the subscription has no product")
	}
	item := slices.MaxFunc(purchase.LineItems, func(first, second lineItem) int { return first.ExpiryTime.Compare(second.ExpiryTime) })
	planID, err := entitlement.ParseProductID(item.ProductID)
	if err != nil {
		return entitlement.PurchaseState{}, err
	}
	state := entitlement.PurchaseState{
		StoreKey:  token,
		PlanID:    planID,
		ExpiresAt: &item.ExpiryTime,
		IsTrial:   item.OfferPhase.FreeTrial != nil,
		IsRevoked: !slices.Contains(grantingStates, purchase.SubscriptionState),
	}
	if state.IsRevoked {
		return state, nil
	}
	// Only a paid change of plan ends the previous subscription.
	state.ReplacedStoreKey = purchase.LinkedPurchaseToken
	if purchase.AcknowledgementState != "ACKNOWLEDGEMENT_STATE_PENDING" {
		return state, nil
	}
	return state, v.acknowledgePurchase(ctx, "subscriptions", state)
}

// acknowledgePurchase prevents the refund that Google makes after three days without it.
func (v *Verifier) acknowledgePurchase(ctx context.Context, collection string, purchase entitlement.PurchaseState) error {
	requestURL := v.purchasesURL.JoinPath(collection, entitlement.GetProductID(purchase.PlanID), "tokens", purchase.StoreKey+":acknowledge")
	if err := v.client.SendRequest(ctx, http.MethodPost, requestURL, nil); err != nil {
		return fmt.Errorf("acknowledge purchase: %w", err)
	}
	return nil
}
