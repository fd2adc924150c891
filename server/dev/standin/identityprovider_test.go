package standin_test

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"testing"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"lullaleaf/server/dev/apiclient"
	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/httpapi/contract"
)

// fetchIDToken runs discovery and the authorization code flow with PKCE and no client secret.
func fetchIDToken(t *testing.T, listed contract.Provider, nonce string) string {
	t.Helper()
	discovered, err := oidc.NewProvider(t.Context(), listed.Issuer)
	require.NoError(t, err)
	config := oauth2.Config{
		ClientID: listed.ClientID, Endpoint: discovered.Endpoint(),
		RedirectURL: "lullaleaf://callback", Scopes: []string{oidc.ScopeOpenID, "email"},
	}
	verifier := oauth2.GenerateVerifier()
	authorizationURL := config.AuthCodeURL("state", oidc.Nonce(nonce), oauth2.S256ChallengeOption(verifier))
	redirect, err := apiclient.Client{}.SendRequest(t.Context(), http.MethodGet, authorizationURL, nil)
	require.NoError(t, err)
	callbackURL, err := url.Parse(redirect.Header.Get("Location"))
	require.NoError(t, err)
	token, err := config.Exchange(t.Context(), callbackURL.Query().Get("code"), oauth2.VerifierOption(verifier))
	require.NoError(t, err)
	return token.Extra("id_token").(string)
}

func TestIdentityProviderSignsInAPublicClientThroughTheHostThatItUsed(t *testing.T) {
	provider, err := standin.StartIdentityProvider()
	require.NoError(t, err)
	defer provider.Close()
	client := apitest.NewServer(t, apitest.WithEnvironment(provider.GetEnvironment())).NewClient()
	apiURL, err := url.Parse(client.BaseURL)
	require.NoError(t, err)
	devServer := httptest.NewServer(provider.WrapAPI(httputil.NewSingleHostReverseProxy(apiURL)))
	defer devServer.Close()
	client.BaseURL = devServer.URL
	listed := apitest.DecodeBody[[]contract.Provider](t, client.Send(t, http.MethodGet, "/auth/providers", nil), http.StatusOK)[0]
	nonce := apitest.DecodeBody[contract.Nonce](t, client.Send(t, http.MethodPost, "/auth/nonce", nil), http.StatusOK).Nonce

	response := client.Send(t, http.MethodPost, "/auth/provider",
		contract.ProviderTokenVerification{ProviderID: listed.ID, IDToken: fetchIDToken(t, listed, nonce)})

	client.Token = apitest.DecodeBody[contract.Session](t, response, http.StatusOK).Token
	assert.Equal(t, devServer.URL+"/oidc", listed.Issuer)
	assert.Equal(t, "jane.doe@example.com", client.GetAccount(t).Email)
}
