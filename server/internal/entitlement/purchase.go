package entitlement

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

var (
	errPurchaseOwned = apierror.New(http.StatusConflict, "purchase_owned", "another account has this purchase")

	purchaseKeyColumns = []clause.Column{{Name: "store"}, {Name: "store_key"}}
)

// Purchase is a row of purchases.
type Purchase struct {
	ID     int64
	UserID string
	Store  openapi.ReceiptStore
	PurchaseState
	// IsReplaced is permanent, whatever the store later reports for this StoreKey.
	IsReplaced bool
	CheckedAt  time.Time
}

// PurchaseState is what a store reports about a purchase.
type PurchaseState struct {
	// StoreKey is Apple's original transaction ID or Google's purchase token. Renewals keep it.
	StoreKey string
	PlanID   openapi.PlanID
	// ExpiresAt is nil for the lifetime plan only.
	ExpiresAt *time.Time
	IsTrial   bool
	// IsRevoked is true while the store denies access, as after a refund or a failed payment.
	IsRevoked bool
	IsSandbox bool
	// ReplacedStoreKey identifies the subscription that this one supersedes, if there is one.
	ReplacedStoreKey string `gorm:"-"`
}

// SavePurchase inserts or updates purchase. It fails with status 409 when another user has it.
func SavePurchase(ctx context.Context, db *gorm.DB, purchase Purchase) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		upsert := tx.Omit("id").Clauses(clause.OnConflict{
			Columns:   purchaseKeyColumns,
			DoUpdates: clause.AssignmentColumns([]string{"plan_id", "expires_at", "is_trial", "is_revoked", "checked_at"}),
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("purchases.user_id = excluded.user_id")}},
		}).Create(&purchase)
		if upsert.Error != nil {
			return fmt.Errorf("save purchase of user %s: %w", purchase.UserID, upsert.Error)
		}
		if upsert.RowsAffected == 0 {
			return errPurchaseOwned
		}
		if purchase.ReplacedStoreKey == "" {
			return nil
		}
		return markPredecessorReplaced(tx, purchase)
	})
}

// markPredecessorReplaced also inserts an unknown predecessor, so that no account can claim it later.
func markPredecessorReplaced(tx *gorm.DB, successor Purchase) error {
	predecessor := successor
	predecessor.StoreKey = successor.ReplacedStoreKey
	predecessor.IsReplaced = true
	err := tx.Omit("id").Clauses(clause.OnConflict{
		Columns:   purchaseKeyColumns,
		DoUpdates: clause.AssignmentColumns([]string{"is_replaced"}),
	}).Create(&predecessor).Error
	if err != nil {
		return fmt.Errorf("mark the predecessor of purchase %d as replaced: %w", successor.ID, err)
	}
	return nil
}
