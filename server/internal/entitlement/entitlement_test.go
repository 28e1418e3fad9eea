package entitlement

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"toposcope/server/internal/openapi"
)

func getMarchDay(day int) time.Time {
	return time.Date(2027, time.March, day, 0, 0, 0, 0, time.UTC)
}

func buildSubscription(expiryDay, checkDay int) Purchase {
	state := PurchaseState{PlanID: openapi.PlanIDMonthly, ExpiresAt: new(getMarchDay(expiryDay))}
	return Purchase{PurchaseState: state, CheckedAt: getMarchDay(checkDay)}
}

func TestTierOnTheTwentieth(t *testing.T) {
	lifetime := Purchase{PurchaseState: PurchaseState{PlanID: openapi.PlanIDLifetime}}

	for name, test := range map[string]struct {
		purchases    []Purchase
		expectedTier openapi.EntitlementTier
	}{
		"no purchase":                     {nil, "free"},
		"lifetime":                        {[]Purchase{lifetime}, "lifetime"},
		"subscription on lifetime":        {[]Purchase{buildSubscription(25, 1), lifetime}, "premium"},
		"confirmed expiry":                {[]Purchase{buildSubscription(18, 19)}, "free"},
		"confirmed expiry on lifetime":    {[]Purchase{buildSubscription(18, 19), lifetime}, "lifetime"},
		"renewal unconfirmed for 13 days": {[]Purchase{buildSubscription(7, 1)}, "premium"},
		"renewal unconfirmed for 14 days": {[]Purchase{buildSubscription(6, 1)}, "free"},
	} {
		assert.Equal(t, test.expectedTier, combinePurchases(test.purchases, getMarchDay(20)).Tier, name)
	}
}

func TestLatestSubscriptionSetsTheExpiry(t *testing.T) {
	purchases := []Purchase{buildSubscription(22, 1), buildSubscription(30, 1), buildSubscription(25, 1)}

	assert.Equal(t, getMarchDay(30), *combinePurchases(purchases, getMarchDay(20)).ExpiresAt)
}
