package httpapi

import (
	"context"

	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/talk"
)

// ListTalkActivities lists the talk activities.
func (h *Handler) ListTalkActivities(
	ctx context.Context, request contract.ListTalkActivitiesRequestObject,
) (contract.ListTalkActivitiesResponseObject, error) {
	cards, err := h.Talk.ListActivities(ctx, getAccountID(ctx), request.Params.ProfileID)
	return contract.ListTalkActivities200JSONResponse(convertAll(cards, h.convertTalkCard)), err
}

// StartTalkActivity counts one start per Idempotency-Key and returns the steps.
func (h *Handler) StartTalkActivity(
	ctx context.Context, request contract.StartTalkActivityRequestObject,
) (contract.StartTalkActivityResponseObject, error) {
	steps, err := h.Talk.StartActivity(
		ctx, getAccountID(ctx), request.Params.IdempotencyKey, talk.StartInput(*request.Body))
	return contract.StartTalkActivity200JSONResponse{Steps: convertAll(steps, h.convertTalkStep)}, err
}

func (h *Handler) convertTalkCard(card talk.Card) contract.TalkActivity {
	return contract.TalkActivity{
		ID:         card.ID,
		Skill:      contract.TalkSkill(card.Skill),
		Title:      card.Title,
		Summary:    card.Summary,
		PictureURL: h.Signer.SignURL(card.IconKey),
	}
}

func (h *Handler) convertTalkStep(step talk.Step) contract.TalkStep {
	return contract.TalkStep{
		Line:        step.Line,
		Tip:         step.Tip,
		PictureURL:  h.Signer.SignURL(step.PictureKey),
		AltText:     step.AltText,
		CanUseStory: step.CanUseStory,
	}
}
