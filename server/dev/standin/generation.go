package standin

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/generation"
	"lullaleaf/server/internal/story"
)

const (
	// UnsafeText is the narration that the fake writer returns for an unsafe page.
	UnsafeText = "The hunter took his gun to kill the deer."

	pausePollInterval = 20 * time.Millisecond
)

// Behavior describes how the fakes treat the stories of one account. The zero value changes nothing.
type Behavior struct {
	// UnsafePageCount is the number of consecutive unsafe versions of page 1. 3 fails the story.
	UnsafePageCount int `json:"unsafePageCount"`
	// PageDelayMs delays page n by n times this value, so that progress rises one page at a time.
	PageDelayMs int `json:"pageDelayMs"`
	// FailingPageIndex is the 1-based index of a page whose illustration fails.
	FailingPageIndex int `json:"failingPageIndex"`
	// PauseAtStatus holds a story at writing, checking or illustrating until the Behavior is replaced.
	PauseAtStatus story.Status `json:"pauseAtStatus"`
	// PauseAtProgress is the number of pages that are stored before a pause at illustrating.
	PauseAtProgress int `json:"pauseAtProgress"`
}

// FakeGenerator is a writer and an illustrator that apply each account's Behavior to the real ones.
type FakeGenerator struct {
	wrapped             generation.Pipeline
	db                  *gorm.DB
	behaviorByAccountID sync.Map
}

// WrapPipeline replaces the writer and the illustrator of pipeline with a FakeGenerator around them.
func WrapPipeline(pipeline *generation.Pipeline, db *gorm.DB) *FakeGenerator {
	fake := &FakeGenerator{wrapped: *pipeline, db: db}
	pipeline.Writer, pipeline.Illustrator = fake, fake
	return fake
}

// SetBehavior replaces the Behavior of the account.
func (f *FakeGenerator) SetBehavior(accountID uuid.UUID, behavior Behavior) {
	f.behaviorByAccountID.Store(accountID, behavior)
}

// WriteStory implements generation.Writer.
func (f *FakeGenerator) WriteStory(ctx context.Context, request book.Request) (book.Manuscript, error) {
	current, err := f.findCurrentStory(ctx)
	if err != nil {
		return book.Manuscript{}, err
	}
	behavior, err := f.waitWhilePaused(ctx, current, 0)
	if err != nil {
		return book.Manuscript{}, err
	}
	manuscript, err := f.wrapped.Writer.WriteStory(ctx, request)
	// The checking stage calls a fake only to rewrite a page, so a pause there needs an unsafe one.
	if err == nil && (behavior.UnsafePageCount > 0 || behavior.PauseAtStatus == story.StatusChecking) {
		manuscript.Pages[0].Text = UnsafeText
	}
	return manuscript, err
}

// RewritePage implements generation.Writer.
func (f *FakeGenerator) RewritePage(
	ctx context.Context, request book.Request, pageIndex, rewriteCount int,
) (book.Page, error) {
	current, err := f.findCurrentStory(ctx)
	if err != nil {
		return book.Page{}, err
	}
	behavior, err := f.waitWhilePaused(ctx, current, 0)
	if err != nil {
		return book.Page{}, err
	}
	page, err := f.wrapped.Writer.RewritePage(ctx, request, pageIndex, rewriteCount)
	if pageIndex == 1 && rewriteCount < behavior.UnsafePageCount {
		page.Text = UnsafeText
	}
	return page, err
}

// IllustratePage implements generation.Illustrator.
func (f *FakeGenerator) IllustratePage(
	ctx context.Context, sheet book.CharacterSheet, scene book.Scene,
) (book.Illustration, error) {
	current, err := f.findCurrentStory(ctx)
	if err != nil {
		return book.Illustration{}, err
	}
	pageIndex := 1 + slices.IndexFunc(current.Manuscript.Pages, func(page book.Page) bool {
		return page.Scene.Seed == scene.Seed
	})
	behavior, err := f.waitWhilePaused(ctx, current, pageIndex)
	if err == nil {
		err = waitForDuration(ctx, time.Duration(pageIndex*behavior.PageDelayMs)*time.Millisecond)
	}
	if err != nil {
		return book.Illustration{}, err
	}
	if pageIndex == behavior.FailingPageIndex {
		return book.Illustration{}, fmt.Errorf("failingPageIndex is %d", pageIndex)
	}
	return f.wrapped.Illustrator.IllustratePage(ctx, sheet, scene)
}

// IllustrateCover implements generation.Illustrator.
func (f *FakeGenerator) IllustrateCover(
	ctx context.Context, sheet book.CharacterSheet, scenes []book.Scene,
) ([]byte, error) {
	current, err := f.findCurrentStory(ctx)
	if err != nil {
		return nil, err
	}
	if _, err := f.waitWhilePaused(ctx, current, book.PageCount+1); err != nil {
		return nil, err
	}
	return f.wrapped.Illustrator.IllustrateCover(ctx, sheet, scenes)
}

// findCurrentStory identifies the story by the id of the Asynq task that ctx belongs to. It retries
// after a lost connection, so that a fake adds no failure of its own to a fault test.
func (f *FakeGenerator) findCurrentStory(ctx context.Context) (story.Story, error) {
	taskID, _ := asynq.GetTaskID(ctx)
	storyID, _, _ := strings.Cut(taskID, ":")
	for {
		var current story.Story
		err := f.db.WithContext(ctx).Take(&current, "id = ?", storyID).Error
		if err == nil || errors.Is(err, gorm.ErrRecordNotFound) {
			return current, err
		}
		if err := waitForDuration(ctx, pausePollInterval); err != nil {
			return story.Story{}, err
		}
	}
}

// waitWhilePaused returns the account's Behavior once it does not pause the story's current status.
// pageIndex applies to story.StatusIllustrating only.
func (f *FakeGenerator) waitWhilePaused(
	ctx context.Context, current story.Story, pageIndex int,
) (Behavior, error) {
	for {
		stored, _ := f.behaviorByAccountID.Load(current.AccountID)
		behavior, _ := stored.(Behavior)
		isExempt := current.Status == story.StatusIllustrating && pageIndex <= behavior.PauseAtProgress
		if behavior.PauseAtStatus != current.Status || isExempt {
			return behavior, nil
		}
		if err := waitForDuration(ctx, pausePollInterval); err != nil {
			return Behavior{}, err
		}
	}
}

func waitForDuration(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-time.After(duration):
		return nil
	}
}
