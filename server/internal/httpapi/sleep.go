package httpapi

import (
	"context"

	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/sleep"
)

// ListSleepSounds lists the sounds, with their audio URLs only when the account has a plan.
func (h *Handler) ListSleepSounds(
	ctx context.Context, _ contract.ListSleepSoundsRequestObject,
) (contract.ListSleepSoundsResponseObject, error) {
	allowance, err := h.Billing.GetAllowance(ctx, getAccountID(ctx))
	if err != nil {
		return nil, err
	}
	sounds := convertAll(sleep.Sounds, func(sound sleep.Sound) contract.SleepSound {
		converted := contract.SleepSound{ID: sound.ID, Title: sound.Title, DurationSec: sound.Loop.DurationSec}
		if allowance.Tier.HasSleepSounds() {
			converted.AudioURL = h.Signer.SignURL(sound.FormatAudioKey())
		}
		return converted
	})
	return contract.ListSleepSounds200JSONResponse(sounds), nil
}
