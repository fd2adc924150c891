package generation

import (
	"context"
	"errors"
	"time"

	"lullaleaf/server/internal/story"
)

// ReconcileInterval is the period of ReconcileStories. A killed worker's story resumes after at most
// story.HeartbeatTimeout plus this interval.
const ReconcileInterval = 5 * time.Second

// ReconcileStories makes Redis and the media directory agree with PostgreSQL. Any number of
// processes can run it at once.
func ReconcileStories(ctx context.Context, stories *story.Service) error {
	return errors.Join(
		stories.FailOverdueStories(ctx),
		stories.RequeueStalledStories(ctx),
		stories.DeletePendingFiles(ctx),
	)
}
