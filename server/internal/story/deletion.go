package story

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lullaleaf/server/internal/billing"
)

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
		if err := scheduleFileDeletion(tx, story.ID); err != nil {
			return nil, err
		}
	}
	return storyIDs, nil
}

// DeleteFiles carries out the scheduled file deletions of storyIDs. A failure is logged, and the
// deletion stays scheduled for DeletePendingFiles.
func (s *Service) DeleteFiles(ctx context.Context, storyIDs ...uuid.UUID) {
	for _, storyID := range storyIDs {
		err := s.files.RemoveDirectory(formatDirectoryKey(storyID))
		if err == nil {
			err = s.db.WithContext(ctx).Delete(&pendingDeletion{StoryID: storyID}).Error
		}
		if err != nil {
			s.logger.Error("file deletion failed", "storyId", storyID, "error", err)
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

func scheduleFileDeletion(tx *gorm.DB, storyID uuid.UUID) error {
	err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&pendingDeletion{StoryID: storyID}).Error
	if err != nil {
		return fmt.Errorf("schedule file deletion of story %s: %w", storyID, err)
	}
	return nil
}
