// Package appstore verifies Apple's signed transactions.
package appstore

import (
	"context"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/entitlement/storeapi"
	"toposcope/server/internal/openapi"
)

const (
	productionEnvironment = "Production"
	sandboxEnvironment    = "Sandbox"

	statusGracePeriod = 4
	statusRevoked     = 5

	introductoryOfferType = 1
)

// Verifier implements entitlement.Verifier.
type Verifier struct {
	bundleID string
	roots    *x509.CertPool
	// baseURLs has an entry for each accepted environment.
	baseURLs map[string]*url.URL
	client   storeapi.Client
}

type transaction struct {
	signedPayload
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	ExpiresAtMs           int64  `json:"expiresDate"`
	RevokedAtMs           int64  `json:"revocationDate"`
	OfferType             int    `json:"offerType"`
	OfferDiscountType     string `json:"offerDiscountType"`
}

type renewalInfo struct {
	signedPayload
	GracePeriodEndMs int64 `json:"gracePeriodExpiresDate"`
}

type subscriptionStatus struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

// VerifyReceipt also asks Apple for the current state, because a signature stays valid after a refund.
func (v *Verifier) VerifyReceipt(ctx context.Context, receipt openapi.Receipt) (entitlement.PurchaseState, error) {
	state, err := v.decodeTransaction(receipt.Token)
	if err != nil {
		return entitlement.PurchaseState{}, err
	}
	return v.RecheckPurchase(ctx, state)
}

// RecheckPurchase reads the latest transaction from the App Store Server API.
func (v *Verifier) RecheckPurchase(ctx context.Context, previous entitlement.PurchaseState) (entitlement.PurchaseState, error) {
	if previous.PlanID != openapi.PlanIDLifetime {
		return v.fetchSubscription(ctx, previous)
	}
	var response struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	}
	if err := v.fetchResource(ctx, "transactions", previous, &response); err != nil {
		return entitlement.PurchaseState{}, err
	}
	return v.decodeTransaction(response.SignedTransactionInfo)
}

func (v *Verifier) fetchSubscription(ctx context.Context, previous entitlement.PurchaseState) (entitlement.PurchaseState, error) {
	var response struct {
		Groups []struct {
			LastTransactions []subscriptionStatus `json:"lastTransactions"`
		} `json:"data"`
	}
	if err := v.fetchResource(ctx, "subscriptions", previous, &response); err != nil {
		return entitlement.PurchaseState{}, err
	}
	for _, group := range response.Groups {
		for _, subscription := range group.LastTransactions {
			if subscription.OriginalTransactionID == previous.StoreKey {
				return v.decodeSubscription(subscription)
			}
		}
	}
	return entitlement.PurchaseState{}, entitlement.ErrUnknownPurchase
}

func (v *Verifier) fetchResource(ctx context.Context, collection string, purchase entitlement.PurchaseState, result any) error {
	baseURL := v.baseURLs[productionEnvironment]
	if purchase.IsSandbox {
		baseURL = v.baseURLs[sandboxEnvironment]
	}
	if baseURL == nil {
		return errors.New("cannot check a sandbox purchase without APP_STORE_SANDBOX_API_URL")
	}
	return v.client.SendRequest(ctx, http.MethodGet, baseURL.JoinPath("inApps/v1", collection, purchase.StoreKey), result)
}

func (v *Verifier) decodeSubscription(subscription subscriptionStatus) (entitlement.PurchaseState, error) {
	state, err := v.decodeTransaction(subscription.SignedTransactionInfo)
	if err != nil {
		return entitlement.PurchaseState{}, err
	}
	switch subscription.Status {
	case statusRevoked:
		state.IsRevoked = true
	case statusGracePeriod:
		var renewal renewalInfo
		if err := decodeSignedPayload(subscription.SignedRenewalInfo, v.roots, &renewal); err != nil {
			return entitlement.PurchaseState{}, fmt.Errorf("verify renewal info: %w", err)
		}
		state.ExpiresAt = new(time.UnixMilli(renewal.GracePeriodEndMs).UTC())
	}
	return state, nil
}

func (v *Verifier) decodeTransaction(jws string) (entitlement.PurchaseState, error) {
	var payload transaction
	if err := decodeSignedPayload(jws, v.roots, &payload); err != nil {
		return entitlement.PurchaseState{}, entitlement.NewInvalidReceiptError("the transaction is not signed by Apple: %v", err)
	}
	if payload.BundleID != v.bundleID {
		return entitlement.PurchaseState{}, entitlement.NewInvalidReceiptError("the transaction belongs to app %q", payload.BundleID)
	}
	if v.baseURLs[payload.Environment] == nil {
		return entitlement.PurchaseState{}, entitlement.NewInvalidReceiptError("environment %q is not accepted", payload.Environment)
	}
	planID, err := entitlement.ParseProductID(payload.ProductID)
	if err != nil {
		return entitlement.PurchaseState{}, err
	}
	state := entitlement.PurchaseState{
		StoreKey:  payload.OriginalTransactionID,
		PlanID:    planID,
		IsTrial:   payload.OfferType == introductoryOfferType && payload.OfferDiscountType == "FREE_TRIAL",
		IsRevoked: payload.RevokedAtMs != 0,
		IsSandbox: payload.Environment == sandboxEnvironment,
	}
	if planID != openapi.PlanIDLifetime {
		state.ExpiresAt = new(time.UnixMilli(payload.ExpiresAtMs).UTC())
	}
	return state, nil
}
