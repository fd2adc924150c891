package story

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/usertext"
	"lullaleaf/server/internal/writer"
)

// The text limits, in code points.
const (
	maxCustomThemeLength = 80
	maxSettingNoteLength = 200
)

// draft is a validated Input with what plot selection needs.
type draft struct {
	input Input
	// request copies the child and the items, so that later edits have no effect on the story.
	request book.Request
	// readPlotIDs lists the plots of the child's stories, most recent first.
	readPlotIDs []string
}

// Preview describes the story that an Input would produce.
type Preview struct {
	writer.Preview
	// SuggestedMoralID is a moral with an unread plot for the theme, or empty.
	SuggestedMoralID book.MoralID
}

// PreviewStory describes the story of input. It stores nothing and charges nothing.
func (s *Service) PreviewStory(ctx context.Context, accountID uuid.UUID, input Input) (Preview, error) {
	draft, err := s.buildDraft(s.db.WithContext(ctx), accountID, input)
	if err != nil {
		return Preview{}, err
	}
	preview, err := s.writer.PreviewStory(draft.request, draft.readPlotIDs)
	if err != nil {
		return Preview{}, fmt.Errorf("preview story with theme %s: %w", input.Theme, err)
	}
	suggestedMoralID, _ := s.writer.SuggestMoral(input.Theme, draft.readPlotIDs)
	return Preview{Preview: preview, SuggestedMoralID: suggestedMoralID}, nil
}

func (s *Service) buildDraft(db *gorm.DB, accountID uuid.UUID, input Input) (draft, error) {
	child, err := profile.Find(db, accountID, input.ProfileID)
	if err != nil {
		return draft{}, err
	}
	if input, err = s.cleanInput(input); err != nil {
		return draft{}, err
	}

	request := book.Request{
		Language:    input.Language,
		Theme:       input.Theme,
		CustomTheme: input.CustomTheme,
		MoralID:     input.MoralID,
		SettingNote: input.SettingNote,
		Child:       child.BuildChild(input.Language),
	}
	for _, itemID := range input.ItemIDs {
		item, err := child.FindItem(itemID)
		if err != nil {
			return draft{}, err
		}
		request.Items = append(request.Items, item.BuildItem(input.Language))
	}

	readPlotIDs, err := listReadPlotIDs(db, child.ID)
	return draft{input: input, request: request, readPlotIDs: readPlotIDs}, err
}

func (s *Service) cleanInput(input Input) (Input, error) {
	if input.Theme != book.ThemeCustom {
		input.CustomTheme = ""
	}
	distinctItemIDs := []uuid.UUID{}
	for _, itemID := range input.ItemIDs {
		if !slices.Contains(distinctItemIDs, itemID) {
			distinctItemIDs = append(distinctItemIDs, itemID)
		}
	}
	input.ItemIDs = distinctItemIDs

	err := usertext.CleanFields(s.checker,
		usertext.Field{
			Path: "customTheme", Noun: "idea", Value: &input.CustomTheme, MaxLength: maxCustomThemeLength,
		},
		usertext.Field{
			Path: "settingNote", Noun: "note", Value: &input.SettingNote, MaxLength: maxSettingNoteLength,
		})
	return input, err
}

func listReadPlotIDs(db *gorm.DB, profileID uuid.UUID) ([]string, error) {
	var plotIDs []string
	err := db.Model(&Story{}).Select("request->>'plotId' AS plot_id").
		Where("profile_id = ? AND status <> ?", profileID, StatusFailed).
		Group("plot_id").Order("max(created_at) DESC").Scan(&plotIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list plots of profile %s: %w", profileID, err)
	}
	return plotIDs, nil
}
