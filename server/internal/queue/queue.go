// Package queue passes story ids to the workers through Asynq. PostgreSQL is the source of truth:
// a task may be lost or delivered twice.
package queue

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskType = "story:generate"
	// taskCheckInterval bounds the time that an idle worker takes to notice a task.
	taskCheckInterval = 100 * time.Millisecond
	enqueueTimeout    = 2 * time.Second
)

// Task asks a worker to run one attempt of a story.
type Task struct {
	StoryID uuid.UUID
	Attempt int
	// IsResume gives the task priority over the stories that have not started.
	IsResume bool
}

// Queue is a pair of Asynq queues: one for new stories, and one for resumed stories.
type Queue struct {
	redis      *redis.Client
	client     *asynq.Client
	inspector  *asynq.Inspector
	name       string
	resumeName string
	logger     *slog.Logger
}

// New returns the Queue called name. Deployments that share a Redis need different names.
func New(redisClient *redis.Client, name string, logger *slog.Logger) *Queue {
	return &Queue{
		redis:      redisClient,
		client:     asynq.NewClientFromRedisClient(redisClient),
		inspector:  asynq.NewInspectorFromRedisClient(redisClient),
		name:       name,
		resumeName: name + "-resume",
		logger:     logger,
	}
}

// EnqueueTask adds task. Asynq never retries it: the reconciler starts each further attempt.
func (q *Queue) EnqueueTask(ctx context.Context, task Task) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskType, []byte(task.StoryID.String())),
		asynq.Queue(q.selectQueueName(task)), asynq.TaskID(formatTaskID(task)), asynq.MaxRetry(0))
	if err != nil {
		return fmt.Errorf("enqueue task %s: %w", formatTaskID(task), err)
	}
	return nil
}

// IsPending reports whether task is waiting for a worker.
func (q *Queue) IsPending(task Task) (bool, error) {
	info, err := q.inspector.GetTaskInfo(q.selectQueueName(task), formatTaskID(task))
	if errors.Is(err, asynq.ErrQueueNotFound) || errors.Is(err, asynq.ErrTaskNotFound) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("inspect task %s: %w", formatTaskID(task), err)
	}
	return info.State == asynq.TaskStatePending, nil
}

// ConsumeTasks calls handleStory for each task, at most concurrency at a time, until ctx ends. It
// then cancels the running calls and waits for them.
func (q *Queue) ConsumeTasks(
	ctx context.Context, concurrency int, handleStory func(context.Context, uuid.UUID),
) error {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{q.resumeName: 2, q.name: 1},
		StrictPriority:    true,
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{q.logger},
		LogLevel:          asynq.WarnLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(taskCtx context.Context, task *asynq.Task) error {
		storyID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return fmt.Errorf("parse task payload as story id: %w", err)
		}
		// Asynq stops waiting for a handler whose own context ends, so ctx is not its BaseContext.
		taskCtx, cancel := context.WithCancel(taskCtx)
		defer cancel()
		defer context.AfterFunc(ctx, cancel)()
		handleStory(taskCtx, storyID)
		return nil
	}))
	if err != nil {
		return fmt.Errorf("start consumer of queue %s: %w", q.name, err)
	}
	<-ctx.Done()
	server.Stop()
	server.Shutdown()
	return nil
}

func (q *Queue) selectQueueName(task Task) string {
	if task.IsResume {
		return q.resumeName
	}
	return q.name
}

func formatTaskID(task Task) string {
	return fmt.Sprintf("%s:%d", task.StoryID, task.Attempt)
}
