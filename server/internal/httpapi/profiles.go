package httpapi

import (
	"context"

	"lullaleaf/server/internal/avatar"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/profile"
)

// ListProfiles lists the child profiles.
func (h *Handler) ListProfiles(
	ctx context.Context, _ contract.ListProfilesRequestObject,
) (contract.ListProfilesResponseObject, error) {
	profiles, err := h.Profiles.ListProfiles(ctx, getAccountID(ctx))
	return contract.ListProfiles200JSONResponse(convertAll(profiles, h.convertProfile)), err
}

// CreateProfile creates a child profile.
func (h *Handler) CreateProfile(
	ctx context.Context, request contract.CreateProfileRequestObject,
) (contract.CreateProfileResponseObject, error) {
	created, err := h.Profiles.CreateProfile(
		ctx, getAccountID(ctx), request.Body.ID, convertProfileInput(request.Body))
	return contract.CreateProfile201JSONResponse(h.convertProfile(created)), err
}

// UpdateProfile replaces the fields of a child profile.
func (h *Handler) UpdateProfile(
	ctx context.Context, request contract.UpdateProfileRequestObject,
) (contract.UpdateProfileResponseObject, error) {
	updated, err := h.Profiles.UpdateProfile(
		ctx, getAccountID(ctx), request.ProfileID, convertProfileInput(request.Body))
	return contract.UpdateProfile200JSONResponse(h.convertProfile(updated)), err
}

// DeleteProfile deletes a child profile with its items and stories.
func (h *Handler) DeleteProfile(
	ctx context.Context, request contract.DeleteProfileRequestObject,
) (contract.DeleteProfileResponseObject, error) {
	err := h.Erasure.DeleteProfile(ctx, getAccountID(ctx), request.ProfileID)
	return contract.DeleteProfile204Response{}, err
}

func convertProfileInput(input *contract.ProfileInput) profile.Input {
	return profile.Input{
		Fields: profile.Fields{
			DisplayName:     input.DisplayName,
			NameByLanguage:  profile.Spellings(input.NameByLanguage),
			AgeBand:         input.AgeBand,
			Language:        input.Language,
			Pronoun:         input.Pronoun,
			Appearance:      input.Appearance,
			DefaultMoralID:  input.Defaults.MoralID,
			DefaultLanguage: input.Defaults.Language,
		},
		Avatar:   input.Avatar,
		IsActive: input.IsActive,
	}
}

func (h *Handler) convertProfile(child profile.Profile) contract.Profile {
	return contract.Profile{
		ID:             child.ID,
		DisplayName:    child.DisplayName,
		NameByLanguage: contract.SpellingByLanguage(child.NameByLanguage),
		AgeBand:        child.AgeBand,
		Language:       child.Language,
		Pronoun:        child.Pronoun,
		Appearance:     child.Appearance,
		Avatar:         child.Avatar,
		PortraitURL:    h.Signer.SignURL(avatar.FormatPortraitKey(child.Avatar)),
		Defaults:       contract.StoryDefaults{MoralID: child.DefaultMoralID, Language: child.DefaultLanguage},
		IsActive:       child.IsActive,
		Items:          convertAll(child.Items, h.convertItem),
	}
}
