package jobs

import (
	"context"

	"toposcope/server/internal/redisdb"
)

const serialQueueSuffix = "-serial"

// NewSerialQueue returns the queue for long tasks. A worker process runs one of them at a time,
// beside its other tasks, so that a backlog of them delays nothing else.
func NewSerialQueue(redis *redisdb.Client) *Queue {
	queue := NewQueue(redis)
	queue.name += serialQueueSuffix
	return queue
}

// NewSerialJob is NewJob for the tasks of the serial queue.
func NewSerialJob[Payload any](taskType string, handle func(context.Context, Payload) error) Job {
	job := NewJob(taskType, handle)
	job.isSerial = true
	return job
}
