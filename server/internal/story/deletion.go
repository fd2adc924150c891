package story

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lullaleaf/server/internal/billing"
)

const deletionBatchSize = 500

// pendingDeletion is committed with the deletion or failure of a story, and deleted after the
// story's directory, so that a crash between the two leaves no orphan file.
type pendingDeletion struct {
	StoryID uuid.UUID `gorm:"primaryKey"`
}

// DeleteRows deletes the account's stories whose column equals id, refunds the unfinished ones, and
// schedules the deletion of their files. tx must hold the account's lock.
func DeleteRows(tx *gorm.DB, accountID uuid.UUID, column string, id uuid.UUID) ([]uuid.UUID, error) {
	var stories []Story
	returning := clause.Returning{Columns: []clause.Column{
		{Name: "id"}, {Name: "account_id"}, {Name: "entitlement_id"}, {Name: "status"},
	}}
	err := tx.Clauses(returning).Where("account_id = ?", accountID).
		Where(clause.Eq{Column: column, Value: id}).Delete(&stories).Error
	if err != nil {
		return nil, fmt.Errorf("delete stories with %s %s: %w", column, id, err)
	}

	storyIDs := make([]uuid.UUID, len(stories))
	for index, story := range stories {
		storyIDs[index] = story.ID
		if story.Status != StatusReady && story.Status != StatusFailed {
			if err := billing.RefundCredit(tx, story.getCredit()); err != nil {
				return nil, err
			}
		}
	}
	return storyIDs, scheduleFileDeletions(tx, storyIDs...)
}

// DeleteFiles carries out the scheduled file deletions of storyIDs. A failure is logged, and the
// deletion stays scheduled for DeletePendingFiles.
func (s *Service) DeleteFiles(ctx context.Context, storyIDs ...uuid.UUID) {
	for batch := range slices.Chunk(storyIDs, deletionBatchSize) {
		var removedIDs []uuid.UUID
		var batchErr error
		for _, storyID := range batch {
			if err := s.files.RemoveDirectory(formatDirectoryKey(storyID)); err != nil {
				batchErr = errors.Join(batchErr, err)
			} else {
				removedIDs = append(removedIDs, storyID)
			}
		}
		err := s.db.WithContext(ctx).Delete(&pendingDeletion{}, "story_id IN ?", removedIDs).Error
		if err := errors.Join(batchErr, err); err != nil {
			s.logger.Error("file deletion failed", "error", err)
		}
	}
}

// DeletePendingFiles carries out every scheduled file deletion.
func (s *Service) DeletePendingFiles(ctx context.Context) error {
	var storyIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&pendingDeletion{}).Pluck("story_id", &storyIDs).Error
	if err != nil {
		return fmt.Errorf("list pending file deletions: %w", err)
	}
	s.DeleteFiles(ctx, storyIDs...)
	return nil
}

func scheduleFileDeletions(tx *gorm.DB, storyIDs ...uuid.UUID) error {
	rows := make([]pendingDeletion, len(storyIDs))
	for index, storyID := range storyIDs {
		rows[index].StoryID = storyID
	}
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(rows, deletionBatchSize).Error
	if err != nil {
		return fmt.Errorf("schedule file deletions of %d stories: %w", len(rows), err)
	}
	return nil
}
