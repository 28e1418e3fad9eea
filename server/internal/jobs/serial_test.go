package jobs_test

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"toposcope/server/internal/jobs"
	"toposcope/server/internal/redisdb/redistest"
)

func TestRunningSerialTaskBlocksOnlyItsOwnQueue(t *testing.T) {
	t.Parallel()
	redis := redistest.Open(t)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	var startedCount atomic.Int32
	longJob := jobs.NewSerialJob("long", func(context.Context, int) error {
		startedCount.Add(1)
		err := jobs.NewQueue(redis).EnqueueTask(ctx, "short", 0)
		<-ctx.Done()
		return err
	})
	shortJob := jobs.NewJob("short", func(context.Context, int) error {
		assert.EqualValues(t, 1, startedCount.Load())
		cancel()
		return nil
	})
	for payload := range 2 {
		require.NoError(t, jobs.NewSerialQueue(redis).EnqueueTask(ctx, "long", payload))
	}

	require.NoError(t, jobs.RunWorker(ctx, redis, 1, []jobs.Job{longJob, shortJob}))
}
