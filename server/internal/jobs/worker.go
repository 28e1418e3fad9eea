package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"

	"toposcope/server/internal/redisdb"
)

const (
	taskCheckInterval = 200 * time.Millisecond
	// Every worker process schedules the periodic jobs; a task that is still queued or running
	// within this period suppresses the others' copies.
	periodicUniqueness = time.Minute
)

// Job handles the tasks of one type. A task can run more than once, so handlers are idempotent.
type Job struct {
	taskType string
	cronSpec string
	isSerial bool
	handle   asynq.HandlerFunc
}

// NewJob returns a job for the tasks that Queue.EnqueueTask adds with taskType.
func NewJob[Payload any](taskType string, handle func(context.Context, Payload) error) Job {
	return Job{taskType: taskType, handle: func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	}}
}

// NewPeriodicJob returns a job that runs on cronSpec, such as "0 * * * *", in UTC.
func NewPeriodicJob(taskType, cronSpec string, run func(context.Context) error) Job {
	return Job{taskType: taskType, cronSpec: cronSpec, handle: func(ctx context.Context, _ *asynq.Task) error {
		return run(ctx)
	}}
}

// RunWorker runs jobs until ctx ends. Tasks that do not finish during shutdown return to the queue.
func RunWorker(ctx context.Context, redis *redisdb.Client, concurrency int, jobs []Job) error {
	mux := asynq.NewServeMux()
	mux.Use(measureTasks)
	concurrencyByQueue := map[string]int{redis.Namespace: concurrency}
	for _, job := range jobs {
		mux.Handle(job.taskType, job.handle)
		if job.isSerial {
			concurrencyByQueue[redis.Namespace+serialQueueSuffix] = 1
		}
	}
	ctx, cancel := context.WithCancel(ctx)
	var shutdowns sync.WaitGroup
	defer shutdowns.Wait()
	defer cancel()
	for queueName, queueConcurrency := range concurrencyByQueue {
		server := newServer(redis, queueName, queueConcurrency)
		if err := server.Start(mux); err != nil {
			return fmt.Errorf("start worker: %w", err)
		}
		shutdowns.Go(func() {
			<-ctx.Done()
			server.Shutdown()
		})
	}
	return runScheduler(ctx, redis, jobs)
}

func newServer(redis *redisdb.Client, queueName string, concurrency int) *asynq.Server {
	return asynq.NewServer(getConnectionOptions(redis), asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            slogAdapter{},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			slog.ErrorContext(ctx, "task failed", "type", task.Type(), "error", err)
		}),
	})
}

func runScheduler(ctx context.Context, redis *redisdb.Client, jobs []Job) error {
	scheduler := asynq.NewScheduler(getConnectionOptions(redis), &asynq.SchedulerOpts{Logger: slogAdapter{}, LogLevel: asynq.WarnLevel})
	for _, job := range jobs {
		if job.cronSpec == "" {
			continue
		}
		_, err := scheduler.Register(job.cronSpec, asynq.NewTask(job.taskType, nil),
			asynq.Queue(redis.Namespace), asynq.MaxRetry(defaultMaxRetryCount), asynq.Unique(periodicUniqueness))
		if err != nil {
			return fmt.Errorf("schedule job %q on %q: %w", job.taskType, job.cronSpec, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// getConnectionOptions gives asynq's server and scheduler pools of their own, which they close on
// shutdown.
func getConnectionOptions(redis *redisdb.Client) asynq.RedisClientOpt {
	options := redis.Options()
	return asynq.RedisClientOpt{
		Network:   options.Network,
		Addr:      options.Addr,
		Username:  options.Username,
		Password:  options.Password,
		DB:        options.DB,
		TLSConfig: options.TLSConfig,
	}
}
