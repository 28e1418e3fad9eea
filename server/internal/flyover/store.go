package flyover

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/account"
	"toposcope/server/internal/apierror"
	"toposcope/server/internal/openapi"
)

const (
	maxUnfinishedCount = 2
	maxDailyCount      = 30
	retentionPeriod    = 7 * 24 * time.Hour

	unfinishedCondition = "status IN ('queued', 'rendering')"
)

// Key identifies an export. It is also the payload of its task.
type Key struct {
	UserID string `gorm:"primaryKey"`
	ID     string `gorm:"primaryKey"`
}

// GetObjectKey returns where the video is stored.
func (k Key) GetObjectKey() string {
	return account.GetObjectPrefix(k.UserID) + "flyovers/" + k.ID + ".mp4"
}

// Export is a row of flyovers.
type Export struct {
	Key
	Status    openapi.FlyoverStatus
	Progress  float64
	Failure   *openapi.ErrorBody `gorm:"serializer:json"`
	Request   []byte
	CreatedAt time.Time
	ExpiresAt time.Time
}

// TableName implements GORM's Tabler.
func (Export) TableName() string {
	return "flyovers"
}

func (e Export) toResponse() openapi.Flyover {
	return openapi.Flyover{ID: e.ID, Status: e.Status, Progress: e.Progress, Failure: e.Failure, ExpiresAt: e.ExpiresAt.UTC()}
}

func selectExport(db *gorm.DB, key Key) gorm.ChainInterface[Export] {
	return gorm.G[Export](db).Where("user_id = ? AND id = ?", key.UserID, key.ID)
}

// getExport returns an unexpired export without its request. The error has status 404 if there is none.
func getExport(ctx context.Context, db *gorm.DB, key Key) (Export, error) {
	export, err := selectExport(db, key).Where("expires_at > now()").Omit("request").Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Export{}, apierror.NewNotFound("flyover %q does not exist or has expired", key.ID)
	}
	if err != nil {
		return Export{}, fmt.Errorf("get flyover %q: %w", key.ID, err)
	}
	return export, nil
}

// insertExport runs in a transaction. It stores nothing if key exists.
func insertExport(ctx context.Context, tx *gorm.DB, key Key, request *openapi.FlyoverRequest) error {
	// The lock makes concurrent requests of one user count each other.
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", key.UserID).Error; err != nil {
		return fmt.Errorf("lock user %s: %w", key.UserID, err)
	}
	var counts struct{ Same, Unfinished, Daily int }
	err := tx.Raw(`
		SELECT count(*) FILTER (WHERE id = ?) AS same,
			count(*) FILTER (WHERE `+unfinishedCondition+`) AS unfinished,
			count(*) FILTER (WHERE created_at > now() - interval '24 hours') AS daily
		FROM flyovers WHERE user_id = ?`, key.ID, key.UserID).Scan(&counts).Error
	switch {
	case err != nil:
		return fmt.Errorf("count flyovers of user %s: %w", key.UserID, err)
	case counts.Same > 0:
		return nil
	case counts.Daily >= maxDailyCount:
		return apierror.New(http.StatusTooManyRequests, "daily_limit", "a user can export %d videos in 24 hours", maxDailyCount)
	case counts.Unfinished >= maxUnfinishedCount:
		return apierror.New(http.StatusTooManyRequests, "too_many_exports", "a user can have %d unfinished exports", maxUnfinishedCount)
	}
	encoded, err := json.Marshal(request)
	if err != nil {
		return fmt.Errorf("encode flyover %q: %w", key.ID, err)
	}
	export := Export{Key: key, Status: openapi.FlyoverStatusQueued, Request: encoded, ExpiresAt: time.Now().Add(retentionPeriod)}
	if err := gorm.G[Export](tx).Create(ctx, &export); err != nil {
		return fmt.Errorf("insert flyover %q: %w", key.ID, err)
	}
	return nil
}

func saveProgress(ctx context.Context, db *gorm.DB, key Key, progress float64) error {
	changes := Export{Status: openapi.FlyoverStatusRendering, Progress: progress}
	if _, err := selectExport(db, key).Where(unfinishedCondition).Select("status", "progress").Updates(ctx, changes); err != nil {
		return fmt.Errorf("save progress of flyover %q: %w", key.ID, err)
	}
	return nil
}

// finishExports ends the unfinished ones of exports, as ready if failure is nil, and erases their requests.
func finishExports(ctx context.Context, exports gorm.ChainInterface[Export], failure *openapi.ErrorBody) error {
	changes := Export{Status: openapi.FlyoverStatusReady, Progress: 1}
	if failure != nil {
		changes = Export{Status: openapi.FlyoverStatusFailed, Failure: failure}
	}
	if _, err := exports.Where(unfinishedCondition).Select("status", "progress", "failure", "request").Updates(ctx, changes); err != nil {
		return fmt.Errorf("mark flyovers as %s: %w", changes.Status, err)
	}
	return nil
}
