package entitlement_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/account"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/app"
	"toposcope/server/internal/app/apptest"
	"toposcope/server/internal/config"
	"toposcope/server/internal/entitlement"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/openapi"
)

// fakeStore holds the state of each purchase by its token.
type fakeStore map[string]entitlement.PurchaseState

func (s fakeStore) VerifyReceipt(_ context.Context, receipt openapi.Receipt) (entitlement.PurchaseState, error) {
	return s[receipt.Token], nil
}

func (s fakeStore) RecheckPurchase(_ context.Context, previous entitlement.PurchaseState) (entitlement.PurchaseState, error) {
	state, isKnown := s[previous.StoreKey]
	if !isKnown {
		return state, entitlement.ErrUnknownPurchase
	}
	return state, nil
}

func newServer(t *testing.T, store fakeStore) *apptest.Server {
	t.Helper()
	return apptest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.ReceiptVerifiers = entitlement.Verifiers{openapi.ReceiptStoreGoogle: store}
	})
}

func buildState(token string, remainingDays int) entitlement.PurchaseState {
	return entitlement.PurchaseState{StoreKey: token, PlanID: openapi.PlanIDMonthly, ExpiresAt: new(time.Now().AddDate(0, 0, remainingDays))}
}

func syncReceipt(user apptest.User, token string) int {
	return user.Send(http.MethodPost, "/entitlement/sync", openapi.Receipt{Store: "google", PlanID: "monthly", Token: token}).Code
}

func getTier(t *testing.T, user apptest.User) string {
	t.Helper()
	return string(apptest.DecodeJSON[openapi.Entitlement](t, user.Send(http.MethodGet, "/entitlement", nil), http.StatusOK).Tier)
}

func runRechecks(t *testing.T, server *apptest.Server) {
	t.Helper()
	handler := entitlement.Handler{DB: server.DB, Queue: jobs.NewQueue(server.Redis)}
	require.NoError(t, handler.EnqueueDueRechecks(t.Context()))
	var worker sync.WaitGroup
	worker.Go(func() { assert.NoError(t, server.RunWorker(t.Context())) })
	t.Cleanup(worker.Wait)
}

func waitForTier(t *testing.T, user apptest.User, expectedTier string) {
	t.Helper()
	assert.Eventually(t, func() bool { return getTier(t, user) == expectedTier }, time.Minute, 20*time.Millisecond)
}

func TestSyncIsRepeatable(t *testing.T) {
	anna := newServer(t, fakeStore{"a": buildState("a", 30)}).CreateUser("Anna")

	assert.Equal(t, http.StatusOK, syncReceipt(anna, "a"))
	assert.Equal(t, http.StatusOK, syncReceipt(anna, "a"))
	assert.Equal(t, "premium", getTier(t, anna))
}

func TestPurchaseBelongsToOneAccount(t *testing.T) {
	server := newServer(t, fakeStore{"a": buildState("a", 30)})
	anna, ben := server.CreateUser("Anna"), server.CreateUser("Ben")
	syncReceipt(anna, "a")

	assert.Equal(t, http.StatusConflict, syncReceipt(ben, "a"))
	assert.Equal(t, "free", getTier(t, ben))
}

func TestReplacedSubscriptionGrantsNothing(t *testing.T) {
	upgrade := buildState("new", 365)
	upgrade.ReplacedStoreKey = "old"
	server := newServer(t, fakeStore{"old": buildState("old", 30), "new": upgrade})
	anna, ben := server.CreateUser("Anna"), server.CreateUser("Ben")
	syncReceipt(anna, "old")

	syncReceipt(ben, "new")
	syncReceipt(anna, "old")

	assert.Equal(t, "free", getTier(t, anna))
	assert.Equal(t, "premium", getTier(t, ben))
}

func TestUnconfiguredStoreRefuses(t *testing.T) {
	anna := apptest.NewServer(t).CreateUser("Anna")

	assert.Equal(t, http.StatusServiceUnavailable, syncReceipt(anna, "a"))
	assert.Equal(t, "free", getTier(t, anna))
}

func TestRequirePremiumRefusesLifetime(t *testing.T) {
	server := apptest.NewServer(t)
	ctx := &gin.Context{}
	account.SetCurrentUser(ctx, server.CreateUser("Anna", openapi.PlanIDLifetime).User)

	var refusal *apierror.Error
	require.ErrorAs(t, entitlement.RequirePremium(ctx, server.DB), &refusal)
	assert.Equal(t, http.StatusForbidden, refusal.Status)
}

func TestRecheckFindsARenewal(t *testing.T) {
	server := newServer(t, fakeStore{"a": buildState("a", 30)})
	anna := server.CreateUser("Anna")
	syncReceipt(anna, "a")
	require.NoError(t, server.DB.Exec("UPDATE purchases SET expires_at = now() - interval '20 days', checked_at = now() - interval '21 days'").Error)
	require.Equal(t, "free", getTier(t, anna))

	runRechecks(t, server)

	waitForTier(t, anna, "premium")
}

func TestRecheckFindsARefund(t *testing.T) {
	store := fakeStore{"a": {StoreKey: "a", PlanID: openapi.PlanIDLifetime}}
	server := newServer(t, store)
	anna := server.CreateUser("Anna")
	require.Equal(t, http.StatusOK, syncReceipt(anna, "a"))
	require.NoError(t, server.DB.Exec("UPDATE purchases SET checked_at = now() - interval '25 hours'").Error)
	store["a"] = entitlement.PurchaseState{StoreKey: "a", PlanID: openapi.PlanIDLifetime, IsRevoked: true}

	runRechecks(t, server)

	waitForTier(t, anna, "free")
}

func TestRecheckKeepsAPurchaseThatTheStoreDoesNotKnow(t *testing.T) {
	store := fakeStore{"a": buildState("a", 30)}
	server := newServer(t, store)
	anna := server.CreateUser("Anna")
	require.Equal(t, http.StatusOK, syncReceipt(anna, "a"))
	require.NoError(t, server.DB.Exec("UPDATE purchases SET checked_at = now() - interval '25 hours'").Error)
	delete(store, "a")

	runRechecks(t, server)

	require.Eventually(t, func() bool {
		var purchase entitlement.Purchase
		return server.DB.Take(&purchase).Error == nil && time.Since(purchase.CheckedAt) < time.Hour
	}, 30*time.Second, 20*time.Millisecond)
	assert.Equal(t, "premium", getTier(t, anna))
}
