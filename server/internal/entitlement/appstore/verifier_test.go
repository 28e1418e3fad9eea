package appstore

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/config"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/openapi"
)

const (
	subscriptionPath = "/inApps/v1/subscriptions/1000"
	statusActive     = 1
)

func (s fakeAppStore) verifyToken(t *testing.T, token string) entitlement.PurchaseState {
	t.Helper()
	state, err := s.verifier.VerifyReceipt(t.Context(), openapi.Receipt{Token: token})
	require.NoError(t, err)
	return state
}

func TestTrialIsVerified(t *testing.T) {
	store := newFakeAppStore(t)
	token := store.signTransaction(t, jwt.MapClaims{"offerType": 1, "offerDiscountType": "FREE_TRIAL"})
	store.responses[subscriptionPath] = buildStatusResponse(statusActive, token, "")

	assert.Equal(t, entitlement.PurchaseState{
		StoreKey:  "1000",
		PlanID:    "yearly",
		ExpiresAt: new(time.Date(2021, time.June, 1, 0, 0, 0, 0, time.UTC)),
		IsTrial:   true,
	}, store.verifyToken(t, token))
}

func TestInvalidTransactionsAreRefused(t *testing.T) {
	store := newFakeAppStore(t)
	store.responses[subscriptionPath] = buildStatusResponse(statusActive, store.signTransaction(t, nil), "")
	intermediate := store.root.issueCertificate(t, intermediateExtensionID)

	for name, token := range map[string]string{
		"FakeBilling's receipt":   `{"fakePurchaseId":"a","expiresAt":null,"isTrial":false}`,
		"another root":            signer{}.issueCertificate(t).issueAppStoreChain(t).signTransaction(t, nil),
		"another key":             signer{key: generateKey(t), chain: store.chain}.signTransaction(t, nil),
		"short chain":             intermediate.signTransaction(t, nil),
		"unmarked leaf":           intermediate.issueCertificate(t).signTransaction(t, nil),
		"unmarked intermediate":   store.root.issueCertificate(t).issueCertificate(t, leafExtensionID).signTransaction(t, nil),
		"signed after the expiry": store.signTransaction(t, jwt.MapClaims{"signedDate": signingTime.AddDate(1, 0, 0).UnixMilli()}),
		"another app":             store.signTransaction(t, jwt.MapClaims{"bundleId": "org.example"}),
		"unknown product":         store.signTransaction(t, jwt.MapClaims{"productId": "toposcope.weekly"}),
		"local test environment":  store.signTransaction(t, jwt.MapClaims{"environment": "LocalTesting"}),
	} {
		_, err := store.verifier.VerifyReceipt(t.Context(), openapi.Receipt{Token: token})

		var refusal *apierror.Error
		require.ErrorAs(t, err, &refusal, name)
		assert.Equal(t, "receipt_invalid", refusal.Code, name)
	}
}

func TestOldReceiptGetsTheRenewedExpiry(t *testing.T) {
	store := newFakeAppStore(t)
	renewal := store.signTransaction(t, jwt.MapClaims{"expiresDate": signingTime.AddDate(2, 0, 0).UnixMilli()})
	store.responses[subscriptionPath] = buildStatusResponse(statusActive, renewal, "")

	assert.Equal(t, "2022-06-01", store.verifyToken(t, store.signTransaction(t, nil)).ExpiresAt.Format(time.DateOnly))
}

func TestBillingGracePeriodExtendsTheExpiry(t *testing.T) {
	store := newFakeAppStore(t)
	token := store.signTransaction(t, nil)
	renewal := store.signTransaction(t, jwt.MapClaims{"gracePeriodExpiresDate": signingTime.AddDate(1, 0, 16).UnixMilli()})
	store.responses[subscriptionPath] = buildStatusResponse(statusGracePeriod, token, renewal)

	assert.Equal(t, "2021-06-17", store.verifyToken(t, token).ExpiresAt.Format(time.DateOnly))
}

func TestReceiptFromBeforeARefundIsRevoked(t *testing.T) {
	store := newFakeAppStore(t)
	refunded := store.signTransaction(t, jwt.MapClaims{"productId": "toposcope.lifetime", "revocationDate": signingTime.UnixMilli()})
	store.responses["/inApps/v1/transactions/1000"] = map[string]string{"signedTransactionInfo": refunded}

	state := store.verifyToken(t, store.signTransaction(t, jwt.MapClaims{"productId": "toposcope.lifetime"}))

	assert.Equal(t, entitlement.PurchaseState{StoreKey: "1000", PlanID: "lifetime", IsRevoked: true}, state)
}

func TestSandboxTransactionIsCheckedWithTheSandboxAPI(t *testing.T) {
	store := newFakeAppStore(t)
	token := store.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"})
	store.responses["/sandbox"+subscriptionPath] = buildStatusResponse(statusActive, token, "")

	assert.True(t, store.verifyToken(t, token).IsSandbox)
}

func TestPartialSettingsNameTheMissingOnes(t *testing.T) {
	_, err := NewVerifier(config.AppStore{BundleID: "app.toposcope", KeyID: "key", IssuerID: "issuer"})

	assert.ErrorContains(t, err, "APP_STORE_API_URL, APP_STORE_PRIVATE_KEY_FILE, APP_STORE_ROOT_CERTIFICATE_FILE")
}
