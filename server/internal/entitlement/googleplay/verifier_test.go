package googleplay_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/config"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/entitlement/googleplay"
	"toposcope/server/internal/openapi"
)

const (
	purchasesPath    = "/androidpublisher/v3/applications/app.toposcope/purchases/"
	purchaseToken    = "abc.DEF-1_2"
	subscriptionPath = "subscriptionsv2/tokens/" + purchaseToken
	lifetimePath     = "products/toposcope.lifetime/tokens/" + purchaseToken
)

var generateKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// fakePlay is a loopback token endpoint and Play Developer API. Paths are relative to purchasesPath.
type fakePlay struct {
	*httptest.Server
	verifier    *googleplay.Verifier
	responses   map[string]string
	postedPaths []string
}

func (p *fakePlay) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	path := strings.TrimPrefix(request.URL.Path, purchasesPath)
	switch {
	case path == "/token":
		fmt.Fprint(writer, `{"access_token": "granted", "token_type": "Bearer", "expires_in": 3600}`)
	case request.Header.Get("Authorization") != "Bearer granted":
		writer.WriteHeader(http.StatusUnauthorized)
	case request.Method == http.MethodPost:
		p.postedPaths = append(p.postedPaths, path)
	case p.responses[path] == "":
		writer.WriteHeader(http.StatusBadRequest)
	default:
		fmt.Fprint(writer, p.responses[path])
	}
}

func newFakePlay(t *testing.T, responses map[string]string) *fakePlay {
	t.Helper()
	play := &fakePlay{responses: responses}
	play.Server = httptest.NewServer(play)
	t.Cleanup(play.Close)
	key, err := generateKey()
	require.NoError(t, err)
	serviceAccount, err := json.Marshal(map[string]string{
		"client_email": "verifier@example.org",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		"token_uri":    play.URL + "/token",
	})
	require.NoError(t, err)
	play.verifier, err = googleplay.NewVerifier(config.GooglePlay{PackageName: "app.toposcope", ServiceAccount: string(serviceAccount), APIURL: play.URL})
	require.NoError(t, err)
	return play
}

func (p *fakePlay) verifyPlan(t *testing.T, planID openapi.PlanID) entitlement.PurchaseState {
	t.Helper()
	state, err := p.verifier.VerifyReceipt(t.Context(), openapi.Receipt{PlanID: planID, Token: purchaseToken})
	require.NoError(t, err)
	return state
}

func buildSubscription(state, acknowledgementState string) map[string]string {
	return map[string]string{subscriptionPath: fmt.Sprintf(`{
		"subscriptionState": "SUBSCRIPTION_STATE_%s",
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_%s",
		"linkedPurchaseToken": "previous",
		"lineItems": [{"productId": "toposcope.yearly", "expiryTime": "2027-03-01T00:00:00Z", "offerPhase": {"freeTrial": {}}}]
	}`, state, acknowledgementState)}
}

func TestSubscriptionComesFromTheStoreAndNotFromTheClient(t *testing.T) {
	play := newFakePlay(t, buildSubscription("ACTIVE", "ACKNOWLEDGED"))

	assert.Equal(t, entitlement.PurchaseState{
		StoreKey:         purchaseToken,
		PlanID:           "yearly",
		ExpiresAt:        new(time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)),
		IsTrial:          true,
		ReplacedStoreKey: "previous",
	}, play.verifyPlan(t, "monthly"))
}

func TestOnlyPaidSubscriptionStatesGrant(t *testing.T) {
	for state, isRevoked := range map[string]bool{
		"ACTIVE": false, "IN_GRACE_PERIOD": false, "CANCELED": false,
		"PENDING": true, "ON_HOLD": true, "PAUSED": true, "EXPIRED": true,
	} {
		play := newFakePlay(t, buildSubscription(state, "ACKNOWLEDGED"))

		assert.Equal(t, isRevoked, play.verifyPlan(t, "yearly").IsRevoked, state)
	}
}

func TestOnlyAPurchasedProductGrants(t *testing.T) {
	for response, isRevoked := range map[string]bool{
		`{"purchaseState": 0}`: false, `{"purchaseState": 1}`: true, `{"purchaseState": 2}`: true, `{}`: true,
	} {
		play := newFakePlay(t, map[string]string{lifetimePath: response})

		assert.Equal(t, isRevoked, play.verifyPlan(t, "lifetime").IsRevoked, response)
	}
}

func TestPaidPurchasesAreAcknowledgedOnce(t *testing.T) {
	for name, test := range map[string]struct {
		planID        openapi.PlanID
		responses     map[string]string
		expectedPaths []string
	}{
		"new subscription": {"yearly", buildSubscription("ACTIVE", "PENDING"), []string{"subscriptions/toposcope.yearly/tokens/abc.DEF-1_2:acknowledge"}},
		"new product":      {"lifetime", map[string]string{lifetimePath: `{"purchaseState": 0}`}, []string{lifetimePath + ":acknowledge"}},
		"acknowledged":     {"yearly", buildSubscription("ACTIVE", "ACKNOWLEDGED"), nil},
		"unpaid":           {"yearly", buildSubscription("PENDING", "PENDING"), nil},
	} {
		play := newFakePlay(t, test.responses)

		play.verifyPlan(t, test.planID)

		assert.Equal(t, test.expectedPaths, play.postedPaths, name)
	}
}

func TestUnknownTokenIsRefused(t *testing.T) {
	_, err := newFakePlay(t, nil).verifier.VerifyReceipt(t.Context(), openapi.Receipt{Token: purchaseToken})

	assert.ErrorIs(t, err, entitlement.ErrUnknownPurchase)
}

func TestMalformedTokensAreRefused(t *testing.T) {
	play := newFakePlay(t, buildSubscription("ACTIVE", "ACKNOWLEDGED"))

	for _, token := range []string{`{"fakePurchaseId":"a"}`, "..", "x/../" + purchaseToken} {
		_, err := play.verifier.VerifyReceipt(t.Context(), openapi.Receipt{Token: token})

		assert.ErrorContains(t, err, "not a Google Play purchase token", token)
	}
}

func TestConnectionErrorOmitsThePurchaseToken(t *testing.T) {
	play := newFakePlay(t, nil)
	play.Close()

	_, err := play.verifier.VerifyReceipt(t.Context(), openapi.Receipt{Token: purchaseToken})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), purchaseToken)
}
