package story

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lullaleaf/server/internal/book"
)

var (
	// ErrNotClaimed reports that the caller's attempt does not hold the story: it is finished,
	// deleted, or held by another attempt.
	ErrNotClaimed = errors.New("story is not claimed by this attempt")
	// ErrStorage reports that the media directory refused a write.
	ErrStorage = errors.New("media storage failed")
)

// Attempt is one worker's claim on an unfinished story. Each write is conditional on the claim, and
// returns ErrNotClaimed once the claim is lost.
type Attempt struct {
	// Story is the story at the time of the claim.
	Story Story
	// StoredPageIndexes lists the pages that earlier attempts stored.
	StoredPageIndexes []int

	service *Service
}

// ClaimStory starts the heartbeat of an unfinished story that has none, or returns ErrNotClaimed.
func (s *Service) ClaimStory(ctx context.Context, storyID uuid.UUID) (*Attempt, error) {
	attempt := &Attempt{service: s}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&attempt.Story).Clauses(clause.Returning{}).Scopes(whereUnfinished).
			Where("id = ? AND heartbeat_at IS NULL", storyID).Update("heartbeat_at", gorm.Expr("now()"))
		if err := checkClaim(update, "claim story"); err != nil {
			return err
		}
		return tx.Model(&Page{}).Where("story_id = ?", storyID).
			Pluck("page_index", &attempt.StoredPageIndexes).Error
	})
	return attempt, err
}

// RenewHeartbeat records that the attempt is still running.
func (a *Attempt) RenewHeartbeat(ctx context.Context) error {
	return a.updateColumn(a.service.db.WithContext(ctx), "heartbeat_at", gorm.Expr("now()"))
}

// ReleaseClaim lets another attempt start without waiting for HeartbeatTimeout.
func (a *Attempt) ReleaseClaim(ctx context.Context) error {
	return a.updateColumn(a.service.db.WithContext(ctx), "heartbeat_at", nil)
}

// SetStatus moves the story to StatusWriting, StatusChecking or, with all its pages, StatusReady.
func (a *Attempt) SetStatus(ctx context.Context, status Status) error {
	return a.updateColumn(a.service.db.WithContext(ctx), "status", status)
}

// StartIllustrating stores the checked manuscript and prepares the story's directory. The directory
// is created under the story's row lock, so it can never appear after the story's deletion.
func (a *Attempt) StartIllustrating(ctx context.Context, manuscript book.Manuscript) error {
	return a.service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		update := tx.Scopes(a.whereClaimed).Updates(&Story{
			Status:          StatusIllustrating,
			Title:           manuscript.Title,
			ClosingQuestion: manuscript.ClosingQuestion,
			Manuscript:      &manuscript,
		})
		if err := checkClaim(update, "store manuscript"); err != nil {
			return err
		}
		return wrapStorageError(a.service.files.PrepareDirectory(formatDirectoryKey(a.Story.ID)))
	})
}

// StorePage writes the files of page, and then its row and the story's progress.
func (a *Attempt) StorePage(ctx context.Context, page book.Page, illustration book.Illustration) error {
	row := Page{
		StoryID:   a.Story.ID,
		PageIndex: page.Index,
		Text:      page.Text,
		AltText:   page.AltText,
		ImageKey:  FormatFileKey(a.Story.ID, fmt.Sprintf("page-%d.jpg", page.Index)),
		ThumbKey:  FormatFileKey(a.Story.ID, fmt.Sprintf("thumb-%d.jpg", page.Index)),
	}
	err := errors.Join(
		a.service.files.WriteFile(row.ImageKey, illustration.Image),
		a.service.files.WriteFile(row.ThumbKey, illustration.Thumbnail),
	)
	if err != nil {
		return wrapStorageError(err)
	}
	return a.service.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := a.updateColumn(tx, "progress", gorm.Expr("progress + 1")); err != nil {
			return err
		}
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("insert page %d: %w", page.Index, err)
		}
		return nil
	})
}

// StoreCover writes the story's cover file.
func (a *Attempt) StoreCover(image []byte) error {
	return wrapStorageError(a.service.files.WriteFile(FormatCoverKey(a.Story.ID), image))
}

// FailStory sets the story's status to failed, refunds its credit and removes its pages.
func (a *Attempt) FailStory(ctx context.Context, reason FailureReason) error {
	return a.service.failStory(ctx, a.Story, a.whereClaimed, reason)
}

func (a *Attempt) whereClaimed(db *gorm.DB) *gorm.DB {
	return whereUnfinished(db).Where("id = ? AND attempt = ?", a.Story.ID, a.Story.Attempt)
}

func (a *Attempt) updateColumn(db *gorm.DB, column string, value any) error {
	return checkClaim(db.Model(&Story{}).Scopes(a.whereClaimed).Update(column, value), "update "+column)
}

// checkClaim returns the error of a conditional update, or ErrNotClaimed if it matched no row.
func checkClaim(update *gorm.DB, operation string) error {
	if update.Error != nil {
		return fmt.Errorf("%s: %w", operation, update.Error)
	}
	if update.RowsAffected == 0 {
		return ErrNotClaimed
	}
	return nil
}

func wrapStorageError(err error) error {
	if err != nil {
		return fmt.Errorf("%w: %w", ErrStorage, err)
	}
	return nil
}
