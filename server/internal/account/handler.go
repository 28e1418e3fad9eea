package account

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"toposcope/server/internal/jobs"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/openapi"
)

const (
	fileDeletionTask = "account:delete-files"
	// A job that is running when its account is deleted can store a file afterwards, so the files
	// are deleted again after this delay.
	fileDeletionDelay = time.Hour
)

// Handler serves the account operations.
type Handler struct {
	DB      *gorm.DB
	Objects *objectstore.Store
	Queue   *jobs.Queue
}

// GetAccount returns the signed-in user.
func (h *Handler) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	return openapi.GetAccount200JSONResponse(GetCurrentUser(ctx).ToResponse()), nil
}

// UpdateAccount sets the display name.
func (h *Handler) UpdateAccount(ctx context.Context, request openapi.UpdateAccountRequestObject) (openapi.UpdateAccountResponseObject, error) {
	user, err := RenameUser(ctx, h.DB, GetCurrentUser(ctx), request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateAccount200JSONResponse(user.ToResponse()), nil
}

// DeleteAccount deletes the rows last, so that the user can repeat a request that failed.
func (h *Handler) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	user := GetCurrentUser(ctx)
	if err := h.deleteFiles(ctx, user.ID); err != nil {
		return nil, err
	}
	err := h.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("DELETE FROM sign_in_codes WHERE email = ?", user.Email).Error; err != nil {
			return err
		}
		if err := tx.Delete(&user).Error; err != nil {
			return err
		}
		return h.Queue.EnqueueTask(ctx, fileDeletionTask, user.ID, asynq.ProcessIn(fileDeletionDelay))
	})
	if err != nil {
		return nil, fmt.Errorf("delete user %s: %w", user.ID, err)
	}
	return openapi.DeleteAccount204Response{}, nil
}

// NewFileDeletionJob returns the job that deletes the remaining files of a deleted account.
func (h *Handler) NewFileDeletionJob() jobs.Job {
	return jobs.NewJob(fileDeletionTask, h.deleteFiles)
}

func (h *Handler) deleteFiles(ctx context.Context, userID string) error {
	return h.Objects.DeleteObjectsWithPrefix(ctx, GetObjectPrefix(userID))
}
