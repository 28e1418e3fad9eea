package jobs

import (
	"context"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"toposcope/server/internal/redisdb"
)

var (
	taskDurations = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "toposcope_task_duration_seconds",
		Help:    "Duration of background tasks by type and result.",
		Buckets: []float64{0.01, 0.1, 1, 10, 60, 300, 900},
	}, []string{"type", "result"})
	queuedTasks = prometheus.NewDesc("toposcope_queue_tasks", "Tasks in the shared queues by state.", []string{"state"}, nil)
)

func measureTasks(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		startedAt := time.Now()
		err := next.ProcessTask(ctx, task)
		result := "success"
		if err != nil {
			result = "failure"
		}
		taskDurations.WithLabelValues(task.Type(), result).Observe(time.Since(startedAt).Seconds())
		return err
	})
}

type queueCollector struct {
	inspector *asynq.Inspector
	queueName string
}

// NewQueueCollector reports the task counts of the client's queues.
func NewQueueCollector(redis *redisdb.Client) prometheus.Collector {
	return queueCollector{inspector: asynq.NewInspectorFromRedisClient(redis.Client), queueName: redis.Namespace}
}

func (queueCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- queuedTasks
}

// Collect reports nothing before the first task creates a queue, and while Redis is unreachable.
func (c queueCollector) Collect(metrics chan<- prometheus.Metric) {
	taskCounts := map[string]int{}
	for _, queueName := range []string{c.queueName, c.queueName + serialQueueSuffix} {
		queue, err := c.inspector.GetQueueInfo(queueName)
		if err != nil {
			continue
		}
		taskCounts["pending"] += queue.Pending
		taskCounts["active"] += queue.Active
		taskCounts["scheduled"] += queue.Scheduled
		taskCounts["retry"] += queue.Retry
		taskCounts["archived"] += queue.Archived
	}
	for state, taskCount := range taskCounts {
		metrics <- prometheus.MustNewConstMetric(queuedTasks, prometheus.GaugeValue, float64(taskCount), state)
	}
}
