package flyover_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/flyover"
	"toposcope/server/internal/flyover/video"
	"toposcope/server/internal/openapi"
)

func failHalfway(_ context.Context, _ openapi.FlyoverRequest, reportProgress video.ProgressFunc) ([]byte, error) {
	return []byte("01234"), errors.Join(reportProgress(0.5), errors.New("interrupted"))
}

func (f fixture) runExpiry() {
	require.NoError(f.t, flyover.NewWorker(f.DB, f.Objects, renderDigits).ExpireExports(f.t.Context()))
}

func TestRenderExportSavesItsProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.Error(t, f.runAttempt(failHalfway, false))

	assert.Equal(t, openapi.FlyoverStatusRendering, f.getExport().Status)
	assert.InDelta(t, 0.5, f.getExport().Progress, 0)
}

func TestInterruptedExportStoresNothingUntilItsRetry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.Error(t, f.runAttempt(failHalfway, false))
	assert.False(t, f.hasStoredVideo())

	f.finishExport()

	assert.Equal(t, "0123456789", f.getVideoRange("bytes=0-").Body.String())
}

func TestRenderExportFailsTheExportOnTheLastAttempt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	require.Error(t, f.runAttempt(failHalfway, true))

	assert.Equal(t, "render_failed", f.getExport().Failure.Code)
}

func TestRenderExportNamesAMissingFFmpeg(t *testing.T) {
	f := newFixture(t)
	t.Setenv("PATH", t.TempDir())

	require.Error(t, f.runAttempt(flyover.NewRenderFunc(f.DB, f.Objects, nil), false))

	assert.Equal(t, "ffmpeg is not installed: it is not in the worker's PATH", f.getExport().Failure.Message)
}

func TestRenderExportErasesTheTrack(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.finishExport()

	var export flyover.Export
	require.NoError(t, f.DB.Take(&export).Error)
	assert.Empty(t, export.Request)
}

func TestExpireExportsDeletesAnExpiredVideo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.finishExport()
	require.NoError(t, f.DB.Exec("UPDATE flyovers SET expires_at = now()").Error)

	f.runExpiry()

	assert.False(t, f.hasStoredVideo())
	assert.Equal(t, http.StatusNotFound, f.getVideoRange("bytes=0-").Code)
}

func TestExpireExportsKeepsAnUnexpiredVideo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.finishExport()
	require.NoError(t, f.DB.Exec("UPDATE flyovers SET created_at = now() - interval '6 days'").Error)

	f.runExpiry()

	assert.Equal(t, http.StatusPartialContent, f.getVideoRange("bytes=0-").Code)
}

func TestExpireExportsFailsAnExportThatIsUnfinishedAfterAnHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.DB.Exec("UPDATE flyovers SET created_at = now() - interval '61 minutes'").Error)

	f.runExpiry()

	assert.Equal(t, "render_timeout", f.getExport().Failure.Code)
}

func TestAccountDeletedDuringRenderingLeavesNoVideo(t *testing.T) {
	f := newFixture(t)
	deleteAccount := func(context.Context, openapi.FlyoverRequest, video.ProgressFunc) ([]byte, error) {
		return []byte("video"), f.DB.Exec("DELETE FROM users WHERE id = ?", f.user.ID).Error
	}

	require.NoError(t, f.runAttempt(deleteAccount, false))

	assert.False(t, f.hasStoredVideo())
}
