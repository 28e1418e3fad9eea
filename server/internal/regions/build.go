package regions

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"toposcope/server/internal/jobs"
)

const (
	buildTaskType = "regions:build-part"
	// A request queues only this many parts, so a large region cannot starve the other tasks, and
	// an abandoned one stops building.
	maxQueuedPartCount = 128
	// After this period, the client's next request queues a failed part again.
	buildUniqueness       = 30 * time.Second
	outdatedPartRetention = 7 * 24 * time.Hour
)

// NewBuildJob returns the job that builds the parts that GetRegionPack queues.
func (h *Handler) NewBuildJob() jobs.Job {
	return jobs.NewJob(buildTaskType, h.buildPart)
}

// NewCleanupJob returns the job that runs DeleteOutdatedParts daily.
func (h *Handler) NewCleanupJob() jobs.Job {
	return jobs.NewPeriodicJob("regions:cleanup", "40 3 * * *", h.DeleteOutdatedParts)
}

func (h *Handler) enqueueParts(ctx context.Context, parts []partAddress) error {
	for _, part := range parts[:min(len(parts), maxQueuedPartCount)] {
		if err := h.queue.EnqueueTask(ctx, buildTaskType, part, asynq.Unique(buildUniqueness), asynq.MaxRetry(0)); err != nil {
			return err
		}
	}
	return nil
}

func (h *Handler) buildPart(ctx context.Context, part partAddress) error {
	// The version is read first, so a part that an import overlaps counts as outdated.
	dataVersion, err := h.cache.GetVersion(ctx)
	if err != nil {
		return err
	}
	if built, err := findBuiltParts(ctx, h.db, []partAddress{part}, dataVersion); err != nil || len(built) > 0 {
		return err
	}
	content, err := h.readPart(ctx, part)
	if err != nil {
		return err
	}
	encoded, err := content.encodeZip()
	if err != nil {
		return err
	}
	digest := fmt.Sprintf("%x", sha256.Sum256(encoded))
	if err := h.objects.PutObject(ctx, buildObjectKey(digest), archiveContentType, bytes.NewReader(encoded)); err != nil {
		return err
	}
	return savePart(ctx, h.db, regionPart{
		Sha256: digest, Key: part.formatKey(), DataVersion: dataVersion,
		SizeBytes: int64(len(encoded)), InstalledBytes: content.getInstalledBytes(), BuiltAt: time.Now(),
	})
}

func (h *Handler) readPart(ctx context.Context, part partAddress) (archive, error) {
	paths, err := listPartPaths(ctx, h.db, part)
	if err != nil {
		return archive{}, err
	}
	content, err := readArchive(ctx, h.API, paths)
	if err != nil {
		return archive{}, fmt.Errorf("read part %s: %w", part.formatKey(), err)
	}
	if len(content.Responses) < len(paths) {
		return archive{}, fmt.Errorf("part %s has %d of %d responses", part.formatKey(), len(content.Responses), len(paths))
	}
	return content, nil
}

// DeleteOutdatedParts deletes the parts of earlier data versions that were built over a week ago.
func (h *Handler) DeleteOutdatedParts(ctx context.Context) error {
	digests, err := listOutdatedDigests(ctx, h.db, time.Now().Add(-outdatedPartRetention))
	if err != nil {
		return err
	}
	for _, digest := range digests {
		if err := h.objects.DeleteObject(ctx, buildObjectKey(digest)); err != nil {
			return err
		}
		if err := deletePart(ctx, h.db, digest); err != nil {
			return err
		}
	}
	return nil
}
