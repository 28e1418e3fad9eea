package flyover

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"toposcope/server/internal/jobs"
	"toposcope/server/internal/openapi"
)

// exportTimeout ends an export whose task was lost, or whose worker was killed on every attempt.
const exportTimeout = time.Hour

// NewExpiryJob returns the periodic job that runs ExpireExports.
func (w *Worker) NewExpiryJob() jobs.Job {
	return jobs.NewPeriodicJob("flyover:expire", "*/10 * * * *", w.ExpireExports)
}

// ExpireExports fails the exports that have timed out, and deletes the expired ones with their videos.
func (w *Worker) ExpireExports(ctx context.Context) error {
	overdue := gorm.G[Export](w.db).Where("created_at < ?", time.Now().Add(-exportTimeout))
	failure := openapi.ErrorBody{Code: "render_timeout", Message: fmt.Sprintf("no worker finished the export within %s", exportTimeout)}
	if err := finishExports(ctx, overdue, &failure); err != nil {
		return err
	}
	expired, err := gorm.G[Export](w.db).Where("expires_at <= now()").Find(ctx)
	if err != nil {
		return fmt.Errorf("list expired flyovers: %w", err)
	}
	for _, export := range expired {
		if err := w.objects.DeleteObject(ctx, export.GetObjectKey()); err != nil {
			return err
		}
		if _, err := selectExport(w.db, export.Key).Delete(ctx); err != nil {
			return fmt.Errorf("delete flyover %q: %w", export.ID, err)
		}
	}
	return nil
}
