package httpapi

import (
	"context"

	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/httpapi/contract"
)

// GetAccount returns the account and its allowances.
func (h *Handler) GetAccount(
	ctx context.Context, _ contract.GetAccountRequestObject,
) (contract.GetAccountResponseObject, error) {
	allowance, err := h.Billing.GetAllowance(ctx, getAccountID(ctx))
	return contract.GetAccount200JSONResponse(convertAllowance(allowance)), err
}

// DeleteAccount erases the account.
func (h *Handler) DeleteAccount(
	ctx context.Context, _ contract.DeleteAccountRequestObject,
) (contract.DeleteAccountResponseObject, error) {
	return contract.DeleteAccount204Response{}, h.Erasure.DeleteAccount(ctx, getAccountID(ctx))
}

func convertAllowance(allowance billing.Allowance) contract.Account {
	return contract.Account{
		ID:                   allowance.Account.ID,
		Email:                allowance.Account.Email,
		Tier:                 contract.Tier(allowance.Tier),
		FreeStoriesRemaining: allowance.FreeStoriesRemaining,
		PlanStoriesRemaining: allowance.PlanStoriesRemaining,
		TalkStartsRemaining:  allowance.TalkStartsRemaining,
		PeriodEnd:            allowance.PeriodEnd,
	}
}
