package story

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/account"
	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/book"
)

var (
	errMissingCustomTheme = apperror.NewInvalidField("customTheme", "required",
		"Please tell us what the story should be about.")
	errMissingWord = apperror.NewInvalidField("itemIds", "word_required",
		"Please pick at least one familiar word for this theme.")
)

// CreateStory reserves a credit and queues a story. A repeated idempotencyKey returns the story of
// its first use, and charges nothing.
func (s *Service) CreateStory(
	ctx context.Context, accountID, idempotencyKey uuid.UUID, input Input,
) (story Story, err error) {
	isNew := false
	err = account.RunLocked(s.db.WithContext(ctx), accountID, func(tx *gorm.DB) error {
		story, err = findStory(tx, accountID, "idempotency_key = ?", idempotencyKey)
		if errors.Is(err, ErrNotFound) {
			isNew = true
			story, err = s.insertStory(tx, accountID, idempotencyKey, input)
		}
		return err
	})
	if err != nil || !isNew {
		return story, err
	}

	// The story is committed, so the request succeeds: the reconciler replaces a missing task.
	if err := s.queue.EnqueueTask(context.WithoutCancel(ctx), story.buildTask()); err != nil {
		s.logger.Error("enqueue failed", "storyId", story.ID, "error", err)
	}
	return story, nil
}

func (s *Service) insertStory(
	tx *gorm.DB, accountID, idempotencyKey uuid.UUID, input Input,
) (Story, error) {
	draft, err := s.buildDraft(tx, accountID, input)
	if err != nil {
		return Story{}, err
	}
	if err := checkCompleteness(draft.request); err != nil {
		return Story{}, err
	}

	draft.request.StoryID = uuid.New()
	selection, err := s.writer.SelectPlot(draft.request, draft.readPlotIDs)
	if err != nil {
		return Story{}, fmt.Errorf("select plot for theme %s: %w", input.Theme, err)
	}
	draft.request.PlotID = selection.PlotID
	draft.request.MoralID, draft.input.MoralID = selection.MoralID, selection.MoralID

	credit, err := billing.ReserveCredit(tx, accountID)
	if err != nil {
		return Story{}, err
	}
	story := Story{
		ID:             draft.request.StoryID,
		AccountID:      accountID,
		IdempotencyKey: idempotencyKey,
		Input:          draft.input,
		EntitlementID:  credit.EntitlementID,
		Status:         StatusQueued,
		Request:        draft.request,
		Attempt:        1,
	}
	if err := tx.Create(&story).Error; err != nil {
		return Story{}, fmt.Errorf("insert story %s: %w", story.ID, err)
	}
	return story, nil
}

// checkCompleteness applies the rules that a preview of a partly filled form is exempt from.
func checkCompleteness(request book.Request) error {
	isWord := func(item book.Item) bool { return item.Kind == book.ItemKindWord }
	switch {
	case request.Theme == book.ThemeCustom && request.CustomTheme == "":
		return errMissingCustomTheme
	case request.Theme == book.ThemeFamiliarWords && !slices.ContainsFunc(request.Items, isWord):
		return errMissingWord
	}
	return nil
}
