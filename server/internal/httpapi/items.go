package httpapi

import (
	"context"

	"lullaleaf/server/internal/avatar"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/profile"
)

// CreateFamiliarItem adds a person, word or place to a profile.
func (h *Handler) CreateFamiliarItem(
	ctx context.Context, request contract.CreateFamiliarItemRequestObject,
) (contract.CreateFamiliarItemResponseObject, error) {
	item, err := h.Profiles.CreateItem(
		ctx, getAccountID(ctx), request.ProfileID, convertItemInput(request.Body))
	return contract.CreateFamiliarItem201JSONResponse(h.convertItem(item)), err
}

// UpdateFamiliarItem replaces the fields of a familiar item.
func (h *Handler) UpdateFamiliarItem(
	ctx context.Context, request contract.UpdateFamiliarItemRequestObject,
) (contract.UpdateFamiliarItemResponseObject, error) {
	item, err := h.Profiles.UpdateItem(
		ctx, getAccountID(ctx), request.ProfileID, request.ItemID, convertItemInput(request.Body))
	return contract.UpdateFamiliarItem200JSONResponse(h.convertItem(item)), err
}

// DeleteFamiliarItem deletes a familiar item.
func (h *Handler) DeleteFamiliarItem(
	ctx context.Context, request contract.DeleteFamiliarItemRequestObject,
) (contract.DeleteFamiliarItemResponseObject, error) {
	err := h.Profiles.DeleteItem(ctx, getAccountID(ctx), request.ProfileID, request.ItemID)
	return contract.DeleteFamiliarItem204Response{}, err
}

// PreviewFamiliarItem reports what a word or place would be drawn as.
func (h *Handler) PreviewFamiliarItem(
	_ context.Context, request contract.PreviewFamiliarItemRequestObject,
) (contract.PreviewFamiliarItemResponseObject, error) {
	label, err := h.Profiles.CleanItemLabel(request.Body.Kind, request.Body.Label)
	if err != nil {
		return nil, err
	}
	return contract.PreviewFamiliarItem200JSONResponse{
		DrawnAs: h.Writer.FindDrawnLabel(request.Body.Kind, label),
	}, nil
}

func convertItemInput(input *contract.FamiliarItemInput) profile.ItemFields {
	return profile.ItemFields{
		Kind:            input.Kind,
		Label:           input.Label,
		LabelByLanguage: profile.Spellings(input.LabelByLanguage),
		Relation:        input.Relation,
		Avatar:          input.Avatar,
	}
}

func (h *Handler) convertItem(item profile.FamiliarItem) contract.FamiliarItem {
	converted := contract.FamiliarItem{
		ID:              item.ID,
		Kind:            item.Kind,
		Label:           item.Label,
		LabelByLanguage: contract.SpellingByLanguage(item.LabelByLanguage),
		Relation:        item.Relation,
		Avatar:          item.Avatar,
		DrawnAs:         h.Writer.FindDrawnLabel(item.Kind, item.Label),
	}
	if item.Avatar != nil {
		converted.PortraitURL = h.Signer.SignURL(avatar.FormatPortraitKey(*item.Avatar))
	}
	return converted
}
