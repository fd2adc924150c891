package httpapi

import (
	"context"

	"lullaleaf/server/internal/auth"
	"lullaleaf/server/internal/httpapi/contract"
)

// RequestSignInCode emails a sign-in code.
func (h *Handler) RequestSignInCode(
	ctx context.Context, request contract.RequestSignInCodeRequestObject,
) (contract.RequestSignInCodeResponseObject, error) {
	return contract.RequestSignInCode204Response{}, h.Auth.SendCode(ctx, request.Body.Email)
}

// VerifySignInCode exchanges an emailed code for a session.
func (h *Handler) VerifySignInCode(
	ctx context.Context, request contract.VerifySignInCodeRequestObject,
) (contract.VerifySignInCodeResponseObject, error) {
	token, err := h.Auth.SignInWithCode(ctx, request.Body.Email, request.Body.Code)
	return contract.VerifySignInCode200JSONResponse{Token: token}, err
}

// RefreshSession extends the session.
func (h *Handler) RefreshSession(
	ctx context.Context, _ contract.RefreshSessionRequestObject,
) (contract.RefreshSessionResponseObject, error) {
	token, err := h.Auth.RefreshSession(ctx, getSession(ctx))
	return contract.RefreshSession200JSONResponse{Token: token}, err
}

// DeleteSession revokes the session.
func (h *Handler) DeleteSession(
	ctx context.Context, _ contract.DeleteSessionRequestObject,
) (contract.DeleteSessionResponseObject, error) {
	return contract.DeleteSession204Response{}, h.Auth.RevokeSession(ctx, getSession(ctx))
}

// ListProviders lists the configured OIDC providers.
func (h *Handler) ListProviders(
	_ context.Context, _ contract.ListProvidersRequestObject,
) (contract.ListProvidersResponseObject, error) {
	return contract.ListProviders200JSONResponse(convertAll(h.Auth.ListProviders(), convertProvider)), nil
}

// CreateNonce issues a nonce for one provider sign-in.
func (h *Handler) CreateNonce(
	ctx context.Context, _ contract.CreateNonceRequestObject,
) (contract.CreateNonceResponseObject, error) {
	nonce, err := h.Auth.CreateNonce(ctx)
	return contract.CreateNonce200JSONResponse{Nonce: nonce}, err
}

// VerifyProviderToken exchanges a provider's ID token for a session.
func (h *Handler) VerifyProviderToken(
	ctx context.Context, request contract.VerifyProviderTokenRequestObject,
) (contract.VerifyProviderTokenResponseObject, error) {
	token, err := h.Auth.SignInWithProvider(ctx, request.Body.ProviderID, request.Body.IDToken)
	return contract.VerifyProviderToken200JSONResponse{Token: token}, err
}

func convertProvider(provider auth.ProviderConfig) contract.Provider {
	return contract.Provider{
		ID: provider.ID, Name: provider.Name, Issuer: provider.Issuer, ClientID: provider.ClientID,
	}
}
