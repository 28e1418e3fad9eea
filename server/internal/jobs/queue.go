// Package jobs queues background tasks in Redis and runs them with asynq.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"

	"toposcope/server/internal/redisdb"
)

const defaultMaxRetryCount = 3

// Queue adds tasks for the workers.
type Queue struct {
	client    *asynq.Client
	inspector *asynq.Inspector
	name      string
}

// NewQueue returns the queue of the client's namespace.
func NewQueue(redis *redisdb.Client) *Queue {
	return &Queue{
		client:    asynq.NewClientFromRedisClient(redis.Client),
		inspector: asynq.NewInspectorFromRedisClient(redis.Client),
		name:      redis.Namespace,
	}
}

// EnqueueTask adds a task with payload as JSON. A duplicate under asynq.Unique is not an error.
func (q *Queue) EnqueueTask(ctx context.Context, taskType string, payload any, options ...asynq.Option) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of task %q: %w", taskType, err)
	}
	task := asynq.NewTask(taskType, encoded, asynq.Queue(q.name), asynq.MaxRetry(defaultMaxRetryCount))
	_, err = q.client.EnqueueContext(ctx, task, options...)
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("enqueue task %q: %w: %w", taskType, redisdb.ErrUnavailable, err)
	}
	return nil
}

// WithdrawTask removes the task with the given asynq.TaskID unless a worker has taken it.
func (q *Queue) WithdrawTask(ctx context.Context, taskID string) {
	if err := q.inspector.DeleteTask(q.name, taskID); err != nil {
		slog.DebugContext(ctx, "task not withdrawn", "id", taskID, "error", err)
	}
}
