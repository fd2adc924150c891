package httpapi

import (
	"context"

	"lullaleaf/server/internal/httpapi/contract"
)

// SubmitReceipt verifies a store receipt and returns the account with its new allowances.
func (h *Handler) SubmitReceipt(
	ctx context.Context, request contract.SubmitReceiptRequestObject,
) (contract.SubmitReceiptResponseObject, error) {
	accountID := getAccountID(ctx)
	if err := h.Billing.SubmitReceipt(ctx, accountID, request.Body.Store, request.Body.Receipt); err != nil {
		return nil, err
	}
	allowance, err := h.Billing.GetAllowance(ctx, accountID)
	return contract.SubmitReceipt200JSONResponse(convertAllowance(allowance)), err
}
