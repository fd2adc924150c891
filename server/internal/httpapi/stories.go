package httpapi

import (
	"context"

	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/story"
)

// PreviewStory describes the story that an input would produce.
func (h *Handler) PreviewStory(
	ctx context.Context, request contract.PreviewStoryRequestObject,
) (contract.PreviewStoryResponseObject, error) {
	preview, err := h.Stories.PreviewStory(ctx, getAccountID(ctx), convertStoryInput(request.Body))
	return contract.PreviewStory200JSONResponse{
		RecognizedTerms:  preview.RecognizedTerms,
		UnsupportedTerms: preview.UnsupportedTerms,
		SuggestedThemes:  preview.SuggestedThemes,
		MoralID:          preview.MoralID,
		IsRepeat:         preview.IsRepeat,
		SuggestedMoralID: preview.SuggestedMoralID,
	}, err
}

// CreateStory reserves a credit and queues a story.
func (h *Handler) CreateStory(
	ctx context.Context, request contract.CreateStoryRequestObject,
) (contract.CreateStoryResponseObject, error) {
	created, err := h.Stories.CreateStory(
		ctx, getAccountID(ctx), request.Params.IdempotencyKey, convertStoryInput(request.Body))
	return contract.CreateStory201JSONResponse(h.convertStory(created)), err
}

// ListStories lists the account's stories. Request validation has set the default limit.
func (h *Handler) ListStories(
	ctx context.Context, request contract.ListStoriesRequestObject,
) (contract.ListStoriesResponseObject, error) {
	stories, nextCursor, err := h.Stories.ListStories(
		ctx, getAccountID(ctx), request.Params.Cursor, request.Params.Limit)
	return contract.ListStories200JSONResponse{
		Stories: convertAll(stories, h.convertStory), NextCursor: nextCursor,
	}, err
}

// GetStory returns a story with its status and progress.
func (h *Handler) GetStory(
	ctx context.Context, request contract.GetStoryRequestObject,
) (contract.GetStoryResponseObject, error) {
	found, err := h.Stories.GetStory(ctx, getAccountID(ctx), request.StoryID)
	return contract.GetStory200JSONResponse(h.convertStory(found)), err
}

// UpdateStory sets whether a story is a favourite.
func (h *Handler) UpdateStory(
	ctx context.Context, request contract.UpdateStoryRequestObject,
) (contract.UpdateStoryResponseObject, error) {
	updated, err := h.Stories.SetFavourite(ctx, getAccountID(ctx), request.StoryID, request.Body.Favourite)
	return contract.UpdateStory200JSONResponse(h.convertStory(updated)), err
}

// DeleteStory deletes a story and its files.
func (h *Handler) DeleteStory(
	ctx context.Context, request contract.DeleteStoryRequestObject,
) (contract.DeleteStoryResponseObject, error) {
	err := h.Erasure.DeleteStory(ctx, getAccountID(ctx), request.StoryID)
	return contract.DeleteStory204Response{}, err
}

func convertStoryInput(input *contract.StoryInput) story.Input {
	return story.Input{
		ProfileID:   input.ProfileID,
		Theme:       input.Theme,
		CustomTheme: input.CustomTheme,
		MoralID:     input.MoralID,
		Language:    input.Language,
		ItemIDs:     input.ItemIDs,
		SettingNote: input.SettingNote,
	}
}

func (h *Handler) convertStory(source story.Story) contract.Story {
	converted := contract.Story{
		ID:           source.ID,
		ProfileID:    source.ProfileID,
		Title:        source.Title,
		Language:     source.Language,
		Theme:        source.Theme,
		CustomTheme:  source.CustomTheme,
		MoralID:      source.MoralID,
		ItemIDs:      source.ItemIDs,
		SettingNote:  source.SettingNote,
		Status:       contract.StoryStatus(source.Status),
		Progress:     source.Progress,
		Favourite:    source.Favourite,
		CreditSource: contract.CreditSourceFree,
		CreatedAt:    source.CreatedAt.UTC(),
	}
	if source.EntitlementID != nil {
		converted.CreditSource = contract.CreditSourcePlan
	}
	if source.Status == story.StatusFailed {
		converted.FailureReason = story.FailureMessage
	}
	if source.Status == story.StatusReady {
		converted.ClosingQuestion = source.ClosingQuestion
		converted.CoverURL = h.Signer.SignURL(story.FormatCoverKey(source.ID))
		converted.Pages = convertAll(source.Pages, h.convertPage)
	}
	return converted
}

func (h *Handler) convertPage(page story.Page) contract.StoryPage {
	return contract.StoryPage{
		Index:    page.PageIndex,
		Text:     page.Text,
		AltText:  page.AltText,
		ImageURL: h.Signer.SignURL(page.ImageKey),
		ThumbURL: h.Signer.SignURL(page.ThumbKey),
	}
}
