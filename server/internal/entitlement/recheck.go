package entitlement

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"toposcope/server/internal/jobs"
)

const recheckTask = "entitlement:recheck"

// A purchase is due when it expires, and daily. Google discards a token 60 days after its expiry.
const dueCondition = `
	NOT is_replaced
	AND (expires_at IS NULL OR expires_at > now() - interval '60 days')
	AND (checked_at < now() - interval '1 day' OR expires_at BETWEEN checked_at AND now())`

// NewRecheckSchedulingJob returns the periodic job that runs EnqueueDueRechecks.
func (h *Handler) NewRecheckSchedulingJob() jobs.Job {
	return jobs.NewPeriodicJob("entitlement:schedule-rechecks", "*/15 * * * *", h.EnqueueDueRechecks)
}

// NewRecheckJob returns the job that asks the store about one purchase.
func (h *Handler) NewRecheckJob() jobs.Job {
	return jobs.NewJob(recheckTask, h.recheckPurchase)
}

// EnqueueDueRechecks adds a task for each purchase that may have been renewed or refunded.
func (h *Handler) EnqueueDueRechecks(ctx context.Context) error {
	var purchaseIDs []int64
	if err := h.DB.WithContext(ctx).Model(&Purchase{}).Where(dueCondition).Pluck("id", &purchaseIDs).Error; err != nil {
		return fmt.Errorf("list purchases to recheck: %w", err)
	}
	for _, purchaseID := range purchaseIDs {
		if err := h.Queue.EnqueueTask(ctx, recheckTask, purchaseID, asynq.Unique(time.Hour)); err != nil {
			return err
		}
	}
	return nil
}

func (h *Handler) recheckPurchase(ctx context.Context, purchaseID int64) error {
	purchase, err := gorm.G[Purchase](h.DB).Where("id = ?", purchaseID).Take(ctx)
	// The account was deleted after the task was added.
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get purchase %d: %w", purchaseID, err)
	}
	verifier, err := h.Verifiers.getVerifier(purchase.Store)
	if err != nil {
		return err
	}
	state, err := verifier.RecheckPurchase(ctx, purchase.PurchaseState)
	switch {
	case errors.Is(err, ErrUnknownPurchase):
		// A store reports a refund in the purchase's state. A wrong API address, environment or
		// package name makes every purchase unknown, so the previous state holds until the next check.
		slog.ErrorContext(ctx, "store does not know a verified purchase", "store", purchase.Store, "purchase_id", purchaseID)
	case err != nil:
		return fmt.Errorf("recheck purchase %d: %w", purchaseID, err)
	default:
		purchase.PurchaseState = state
	}
	purchase.CheckedAt = time.Now()
	return SavePurchase(ctx, h.DB, purchase)
}
