package demfile

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"github.com/hibiken/asynq"

	"toposcope/server/internal/jobs"
	"toposcope/server/internal/objectstore"
	"toposcope/server/internal/terrain"
)

const (
	tileTaskType = "terrain:build-tile"
	// A checkpoint is an object that holds the result of a task until an import commits.
	checkpointPrefix = "terrain-checkpoints/"
)

// tilePayload is a task for a worker.
type tilePayload struct {
	// ManifestPath names a JSON file with the mosaicReader of each source.
	ManifestPath  string
	CheckpointKey string
	Task          terrain.TileTask
}

func (p tilePayload) getTaskID() string {
	return p.ManifestPath + ":" + p.CheckpointKey
}

// queueScheduler shares tasks with the workers. They start at the end of each batch, and the import
// at its beginning. The import builds whatever has no checkpoint, so it never waits for a worker.
type queueScheduler struct {
	objects      *objectstore.Store
	queue        *jobs.Queue
	sources      []terrain.Source
	manifestPath string
	fingerprint  []byte
}

func (i Importer) newScheduler(directory workDirectory, paths []string, sources []terrain.Source) (*queueScheduler, error) {
	fingerprint, err := computeFingerprint(paths)
	if err != nil {
		return nil, err
	}
	manifest, err := json.Marshal(sources)
	if err != nil {
		return nil, err
	}
	scheduler := &queueScheduler{
		objects: i.Objects, queue: i.Queue, sources: sources, manifestPath: directory.newPath(".json"), fingerprint: fingerprint,
	}
	return scheduler, os.WriteFile(scheduler.manifestPath, manifest, 0o600)
}

// computeFingerprint is equal for two attempts to import the same unchanged files.
func computeFingerprint(paths []string) ([]byte, error) {
	digest := sha256.New()
	for _, path := range paths {
		info, err := os.Stat(path)
		if err != nil {
			return nil, err
		}
		fmt.Fprintln(digest, path, info.Size(), info.ModTime().UnixNano())
	}
	return digest.Sum(nil), nil
}

func (s *queueScheduler) buildPayload(task terrain.TileTask) tilePayload {
	digest := sha256.Sum256(fmt.Append(nil, s.fingerprint, task))
	return tilePayload{ManifestPath: s.manifestPath, CheckpointKey: fmt.Sprintf("%s%x", checkpointPrefix, digest), Task: task}
}

func (s *queueScheduler) OfferTasks(ctx context.Context, tasks []terrain.TileTask) error {
	// A new batch lies in another part of the sources.
	if err := deleteChunks(filepath.Dir(s.manifestPath)); err != nil {
		return err
	}
	for _, task := range slices.Backward(tasks) {
		payload := s.buildPayload(task)
		if err := s.queue.EnqueueTask(ctx, tileTaskType, payload, asynq.TaskID(payload.getTaskID()), asynq.MaxRetry(0)); err != nil {
			return err
		}
	}
	return nil
}

func (s *queueScheduler) RunTask(ctx context.Context, task terrain.TileTask) (string, error) {
	payload := s.buildPayload(task)
	s.queue.WithdrawTask(ctx, payload.getTaskID())
	return buildTileOnce(ctx, s.objects, s.sources, payload)
}

// NewTileJob returns the job with which a worker builds tiles for a running import.
func NewTileJob(objects *objectstore.Store) jobs.Job {
	return jobs.NewJob(tileTaskType, func(ctx context.Context, payload tilePayload) error {
		manifest, err := os.ReadFile(payload.ManifestPath)
		if err != nil {
			slog.InfoContext(ctx, "terrain tile skipped: the import has ended or its TMPDIR is not shared", "error", err)
			return nil
		}
		var sources []*mosaicReader
		if err := json.Unmarshal(manifest, &sources); err != nil {
			return fmt.Errorf("decode %s: %w", payload.ManifestPath, err)
		}
		_, err = buildTileOnce(ctx, objects, sources, payload)
		return err
	})
}

// buildTileOnce returns the content hash in the checkpoint of payload, which it writes if there is none.
func buildTileOnce[Reader terrain.TileReader](ctx context.Context, objects *objectstore.Store, sources []Reader, payload tilePayload) (string, error) {
	checkpoint, err := objects.ReadObject(ctx, payload.CheckpointKey)
	if !errors.Is(err, objectstore.ErrNotFound) {
		return string(checkpoint), err
	}
	contentHash, err := terrain.BuildTile(ctx, objects, sources, payload.Task)
	if err != nil {
		return "", err
	}
	return contentHash, objects.PutObject(ctx, payload.CheckpointKey, "text/plain", strings.NewReader(contentHash))
}
