package httpapi

import (
	"context"

	"lullaleaf/server/internal/avatar"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/profile"
)

// PreviewAvatar resolves an avatar from pickers and free text.
func (h *Handler) PreviewAvatar(
	_ context.Context, request contract.PreviewAvatarRequestObject,
) (contract.PreviewAvatarResponseObject, error) {
	preview, err := h.Profiles.PreviewAvatar(profile.PreviewInput{
		Avatar:     request.Body.Avatar,
		Person:     (*profile.PersonDescription)(request.Body.Person),
		Appearance: request.Body.Appearance,
	})
	return contract.PreviewAvatar200JSONResponse{
		Avatar:          preview.Avatar,
		PortraitURL:     h.Signer.SignURL(avatar.FormatPortraitKey(preview.Avatar)),
		RecognizedTerms: preview.RecognizedTerms,
		HairStyles:      convertAll(preview.HairStyles, h.convertPictureOption),
		Accessories:     convertAll(preview.Accessories, h.convertPictureOption),
		Outfits:         convertAll(preview.Outfits, h.convertPictureOption),
		Animals:         convertAll(preview.Animals, h.convertPictureOption),
	}, err
}

func (h *Handler) convertPictureOption(option avatar.PictureOption) contract.PictureOption {
	return contract.PictureOption{
		ID: option.ID, Label: option.Label, PictureURL: h.Signer.SignURL(option.PictureKey),
	}
}
