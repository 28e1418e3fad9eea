package demfile

import (
	"context"
	"io"
	"os"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"toposcope/server/internal/database/databasetest"
	"toposcope/server/internal/jobs"
	"toposcope/server/internal/objectstore/objectstoretest"
	"toposcope/server/internal/redisdb"
	"toposcope/server/internal/redisdb/redistest"
	"toposcope/server/internal/terrain"
)

var westTask = terrain.TileTask{Tile: maptile.At(westCentre, testZoom), SourceIndexes: []int{0}}

type schedulerFixture struct {
	Importer
	t     *testing.T
	redis *redisdb.Client
}

func newSchedulerFixture(t *testing.T) schedulerFixture {
	t.Parallel()
	redis := redistest.Open(t)
	return schedulerFixture{Importer{Objects: objectstoretest.Open(t), Queue: jobs.NewQueue(redis), Output: io.Discard}, t, redis}
}

func (f schedulerFixture) startAttempt(path string) *queueScheduler {
	sources, err := openTestSources(f.t, path)
	require.NoError(f.t, err)
	scheduler, err := f.newScheduler(workDirectory(f.t.TempDir()), []string{path}, sources)
	require.NoError(f.t, err)
	return scheduler
}

func (f schedulerFixture) runWestTask(scheduler *queueScheduler) string {
	contentHash, err := scheduler.RunTask(f.t.Context(), westTask)
	require.NoError(f.t, err)
	return contentHash
}

func (f schedulerFixture) runWorkerUntilCheckpoint(checkpointKey string) {
	ctx, stopWorker := context.WithCancel(f.t.Context())
	var worker errgroup.Group
	worker.Go(func() error { return jobs.RunWorker(ctx, f.redis, 1, []jobs.Job{NewTileJob(f.Objects)}) })
	assert.Eventually(f.t, func() bool {
		isStored, err := f.Objects.HasObject(ctx, checkpointKey)
		return err == nil && isStored
	}, time.Minute, 20*time.Millisecond)
	stopWorker()
	require.NoError(f.t, worker.Wait())
}

func TestRunTaskTakesTheTileThatAWorkerBuilt(t *testing.T) {
	f := newSchedulerFixture(t)
	path := writeGeoTIFF(t, westGeoreference, getPlaneCell)
	scheduler := f.startAttempt(path)
	expectedHash, err := terrain.BuildTile(t.Context(), f.Objects, scheduler.sources, westTask)
	require.NoError(t, err)

	require.NoError(t, scheduler.OfferTasks(t.Context(), []terrain.TileTask{westTask}))
	f.runWorkerUntilCheckpoint(scheduler.buildPayload(westTask).CheckpointKey)
	require.NoError(t, os.Remove(path))

	assert.Equal(t, expectedHash, f.runWestTask(scheduler))
}

func TestRunTaskResumesWithoutReadingTheFileAgain(t *testing.T) {
	f := newSchedulerFixture(t)
	path := writeGeoTIFF(t, westGeoreference, getPlaneCell)
	expectedHash := f.runWestTask(f.startAttempt(path))

	secondAttempt := f.startAttempt(path)
	require.NoError(t, os.Remove(path))

	assert.Equal(t, expectedHash, f.runWestTask(secondAttempt))
}

func TestRunTaskIgnoresTheCheckpointOfAReplacedFile(t *testing.T) {
	f := newSchedulerFixture(t)
	path := writeGeoTIFF(t, westGeoreference, newConstantCells(500))
	outdatedHash := f.runWestTask(f.startAttempt(path))

	require.NoError(t, os.Rename(writeGeoTIFF(t, westGeoreference, newConstantCells(600)), path))

	assert.NotEqual(t, outdatedHash, f.runWestTask(f.startAttempt(path)))
}

func TestImportFilesWithoutAWorker(t *testing.T) {
	f := newSchedulerFixture(t)
	f.DB = databasetest.Open(t)
	path := writeGeoTIFF(t, "-a_srs EPSG:4326 -a_ullr 10 30 30 10", newConstantCells(500))

	require.NoError(t, f.ImportFiles(t.Context(), []string{path}, ""))

	t.Run("stores the terrain", func(t *testing.T) {
		elevationsM, err := terrain.NewSampler(f.DB, f.Objects).SampleElevations(t.Context(), []orb.Point{{20, 20}})
		require.NoError(t, err)
		assert.InDelta(t, 500, elevationsM[0], 0.01)
	})
	t.Run("leaves no task in the queue", func(t *testing.T) {
		tasks, err := asynq.NewInspectorFromRedisClient(f.redis.Client).ListPendingTasks(f.redis.Namespace)
		require.NoError(t, err)
		assert.Empty(t, tasks)
	})
}
