// Package entitlement keeps the purchases that a store has confirmed and derives what they grant.
package entitlement

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

// renewalGracePeriod is how long a subscription outlasts its expiry while the store cannot be reached.
const renewalGracePeriod = 14 * 24 * time.Hour

// RequirePremium returns an error with status 403 unless the current user has a subscription.
func RequirePremium(ctx context.Context, db *gorm.DB) error {
	entitlement, err := getEntitlement(ctx, db, account.GetCurrentUser(ctx).ID)
	if err != nil {
		return err
	}
	if entitlement.Tier != openapi.EntitlementTierPremium {
		return apierror.New(http.StatusForbidden, "premium_required", "this needs the premium tier, and the account has %s", entitlement.Tier)
	}
	return nil
}

func getEntitlement(ctx context.Context, db *gorm.DB, userID string) (openapi.Entitlement, error) {
	purchases, err := gorm.G[Purchase](db).Where("user_id = ? AND NOT is_revoked AND NOT is_replaced", userID).Find(ctx)
	if err != nil {
		return openapi.Entitlement{}, fmt.Errorf("list purchases of user %s: %w", userID, err)
	}
	return combinePurchases(purchases, time.Now()), nil
}

func combinePurchases(purchases []Purchase, now time.Time) openapi.Entitlement {
	entitlement := openapi.Entitlement{Tier: openapi.EntitlementTierFree}
	for _, purchase := range purchases {
		if purchase.PlanID == openapi.PlanIDLifetime {
			entitlement.OwnsLifetime = true
			continue
		}
		isLatest := entitlement.ExpiresAt == nil || purchase.ExpiresAt.After(*entitlement.ExpiresAt)
		if isLatest && now.Before(getAccessEnd(purchase)) {
			entitlement.ExpiresAt = purchase.ExpiresAt
			entitlement.Trial = purchase.IsTrial
			entitlement.IsRenewalUnconfirmed = !now.Before(*purchase.ExpiresAt)
		}
	}
	switch {
	case entitlement.ExpiresAt != nil:
		entitlement.Tier = openapi.EntitlementTierPremium
	case entitlement.OwnsLifetime:
		entitlement.Tier = openapi.EntitlementTierLifetime
	}
	return entitlement
}

func getAccessEnd(subscription Purchase) time.Time {
	if subscription.CheckedAt.Before(*subscription.ExpiresAt) {
		return subscription.ExpiresAt.Add(renewalGracePeriod)
	}
	return *subscription.ExpiresAt
}
