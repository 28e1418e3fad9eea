package jobs_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/jobs"
	"toposcope/server/internal/redisdb"
	"toposcope/server/internal/redisdb/redistest"
)

// receiveFirstPayload runs a worker until it has handled one task of type "test".
func receiveFirstPayload(t *testing.T, redis *redisdb.Client) string {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	payloads := make(chan string, 2)
	job := jobs.NewJob("test", func(_ context.Context, payload string) error {
		payloads <- payload
		cancel()
		return nil
	})
	require.NoError(t, jobs.RunWorker(ctx, redis, 1, []jobs.Job{job}))
	return <-payloads
}

func TestRunWorkerPassesThePayloadToTheJob(t *testing.T) {
	t.Parallel()
	redis := redistest.Open(t)

	require.NoError(t, jobs.NewQueue(redis).EnqueueTask(t.Context(), "test", "payload"))

	assert.Equal(t, "payload", receiveFirstPayload(t, redis))
}

func TestRunWorkerIgnoresTheTasksOfAnotherNamespace(t *testing.T) {
	t.Parallel()
	redis := redistest.Open(t)

	require.NoError(t, jobs.NewQueue(redistest.Open(t)).EnqueueTask(t.Context(), "test", "other"))
	require.NoError(t, jobs.NewQueue(redis).EnqueueTask(t.Context(), "test", "own"))

	assert.Equal(t, "own", receiveFirstPayload(t, redis))
}

func TestRunWorkerRunsAPeriodicJob(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancelCause(t.Context())
	defer cancel(nil)
	job := jobs.NewPeriodicJob("test", "@every 1s", func(context.Context) error {
		cancel(assert.AnError)
		return nil
	})

	require.NoError(t, jobs.RunWorker(ctx, redistest.Open(t), 1, []jobs.Job{job}))

	assert.ErrorIs(t, context.Cause(ctx), assert.AnError)
}
