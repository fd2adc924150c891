package story

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"lullaleaf/server/internal/account"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/queue"
)

const (
	// TimeLimit is the age at which an unfinished story fails.
	TimeLimit = 10 * time.Minute
	// HeartbeatTimeout is the heartbeat age at which an attempt counts as dead.
	HeartbeatTimeout = 15 * time.Second
)

// FailOverdueStories fails and refunds each unfinished story that is older than TimeLimit.
func (s *Service) FailOverdueStories(ctx context.Context) error {
	var stories []Story
	err := s.db.WithContext(ctx).Select("id", "account_id", "entitlement_id").Scopes(whereUnfinished).
		Find(&stories, "created_at < now() - make_interval(secs => ?)", TimeLimit.Seconds()).Error
	if err != nil {
		return fmt.Errorf("list overdue stories: %w", err)
	}
	for _, story := range stories {
		err := s.failStory(ctx, story, whereUnfinished, FailureTimeout)
		if err != nil && !errors.Is(err, ErrNotClaimed) {
			return fmt.Errorf("fail overdue story %s: %w", story.ID, err)
		}
	}
	return nil
}

// RequeueStalledStories starts a new attempt of each unfinished story that has neither a live
// heartbeat nor a pending task.
func (s *Service) RequeueStalledStories(ctx context.Context) error {
	var stories []Story
	err := s.db.WithContext(ctx).Select("id", "status", "attempt").Scopes(whereNotRunning).
		Order("created_at").Find(&stories).Error
	if err != nil {
		return fmt.Errorf("list stories without a heartbeat: %w", err)
	}
	for _, story := range stories {
		if err := s.requeueIfStalled(ctx, story); err != nil {
			return fmt.Errorf("requeue story %s: %w", story.ID, err)
		}
	}
	return nil
}

func (s *Service) requeueIfStalled(ctx context.Context, story Story) error {
	isPending, err := s.queue.IsPending(story.buildTask())
	if err != nil || isPending {
		return err
	}
	// The condition on attempt lets exactly one of several reconcilers enqueue the task.
	update := s.db.WithContext(ctx).Model(&Story{}).Scopes(whereNotRunning).
		Where("id = ? AND attempt = ?", story.ID, story.Attempt).
		Updates(map[string]any{"attempt": story.Attempt + 1, "heartbeat_at": nil})
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}
	story.Attempt++
	s.logger.Warn("story requeued", "storyId", story.ID, "attempt", story.Attempt)
	return s.queue.EnqueueTask(ctx, story.buildTask())
}

// failStory refunds in the transaction that sets StatusFailed, so a story is refunded at most once.
// It returns ErrNotClaimed if the story no longer matches condition.
func (s *Service) failStory(
	ctx context.Context, story Story, condition func(*gorm.DB) *gorm.DB, reason FailureReason,
) error {
	err := account.RunLocked(s.db.WithContext(ctx), story.AccountID, func(tx *gorm.DB) error {
		update := tx.Model(&Story{}).Scopes(condition).Where("id = ?", story.ID).
			Updates(map[string]any{"status": StatusFailed, "failure_reason": reason, "progress": 0})
		if err := checkClaim(update, "set status to failed"); err != nil {
			return err
		}
		return errors.Join(
			billing.RefundCredit(tx, story.getCredit()),
			tx.Delete(&Page{}, "story_id = ?", story.ID).Error,
			scheduleFileDeletions(tx, story.ID),
		)
	})
	if errors.Is(err, account.ErrDeleted) {
		return ErrNotClaimed
	}
	if err != nil {
		return err
	}
	s.logger.Warn("story failed", "storyId", story.ID, "reason", reason)
	s.DeleteFiles(ctx, story.ID)
	return nil
}

func (s Story) buildTask() queue.Task {
	return queue.Task{StoryID: s.ID, Attempt: s.Attempt, IsResume: s.Status != StatusQueued}
}

func whereNotRunning(db *gorm.DB) *gorm.DB {
	return whereUnfinished(db).Where(
		"heartbeat_at IS NULL OR heartbeat_at < now() - make_interval(secs => ?)",
		HeartbeatTimeout.Seconds())
}
