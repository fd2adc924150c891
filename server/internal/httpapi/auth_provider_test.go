package httpapi_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/httpapi/contract"
)

// providerFixture is a server with one OIDC provider, which is authoritative for mail.example.
type providerFixture struct {
	client apitest.Client
	issuer string
	key    *ecdsa.PrivateKey
}

func generateProviderKey(t *testing.T) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

func newProviderFixture(t *testing.T) providerFixture {
	t.Helper()
	key := generateProviderKey(t)
	provider := httptest.NewServer(&oidctest.Server{
		PublicKeys: []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: "key", Algorithm: oidc.ES256}},
	})
	t.Cleanup(provider.Close)
	server := apitest.NewServer(t, apitest.WithEnvironment(map[string]string{
		"OIDC_0_ID":                    "test",
		"OIDC_0_NAME":                  "Test ID",
		"OIDC_0_ISSUER":                provider.URL,
		"OIDC_0_CLIENT_ID":             "lullaleaf",
		"OIDC_0_JWKS_URL":              provider.URL + "/keys",
		"OIDC_0_AUTHORITATIVE_DOMAINS": "mail.example",
		"OIDC_0_TRUST_HOSTED_DOMAIN":   "true",
	}))
	return providerFixture{client: server.NewClient(), issuer: provider.URL, key: key}
}

func createNonce(t *testing.T, client apitest.Client) string {
	t.Helper()
	response := client.Send(t, http.MethodPost, "/auth/nonce", nil)
	return apitest.DecodeBody[contract.Nonce](t, response, http.StatusOK).Nonce
}

// postIDToken sends a valid ID token with overrides applied to its claims.
func (f providerFixture) postIDToken(t *testing.T, overrides jwt.MapClaims) apitest.Response {
	t.Helper()
	claims := jwt.MapClaims{
		"iss": f.issuer, "aud": "lullaleaf", "sub": "subject", "exp": time.Now().Add(time.Hour).Unix(),
		"nonce": createNonce(t, f.client), "email": "parent@mail.example", "email_verified": true,
	}
	maps.Copy(claims, overrides)
	return f.client.Send(t, http.MethodPost, "/auth/provider", contract.ProviderTokenVerification{
		ProviderID: "test", IDToken: signClaims(t, jwt.SigningMethodES256, claims, f.key),
	})
}

func (f providerFixture) signIn(t *testing.T, overrides jwt.MapClaims) contract.Account {
	t.Helper()
	f.client.Token = apitest.DecodeBody[contract.Session](t, f.postIDToken(t, overrides), http.StatusOK).Token
	return f.client.GetAccount(t)
}

func TestProviderListIsEmptyWithoutConfiguration(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	response := client.Send(t, http.MethodGet, "/auth/providers", nil)

	assert.JSONEq(t, "[]", string(response.Body))
}

func TestProviderListHoldsTheConfiguredProvider(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)

	response := fixture.client.Send(t, http.MethodGet, "/auth/providers", nil)

	expected := []contract.Provider{{ID: "test", Name: "Test ID", Issuer: fixture.issuer, ClientID: "lullaleaf"}}
	assert.Equal(t, expected, apitest.DecodeBody[[]contract.Provider](t, response, http.StatusOK))
}

func TestProviderSignInRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	for name, testCase := range map[string]struct {
		claims       jwt.MapClaims
		expectedCode string
	}{
		"wrong audience":               {jwt.MapClaims{"aud": "another-app"}, "invalid_id_token"},
		"wrong issuer":                 {jwt.MapClaims{"iss": "https://other.example"}, "invalid_id_token"},
		"expired":                      {jwt.MapClaims{"exp": 1}, "invalid_id_token"},
		"no subject":                   {jwt.MapClaims{"sub": ""}, "invalid_id_token"},
		"no nonce":                     {jwt.MapClaims{"nonce": ""}, "invalid_nonce"},
		"nonce of the client's own":    {jwt.MapClaims{"nonce": "invented"}, "invalid_nonce"},
		"unverified email":             {jwt.MapClaims{"email_verified": false}, "unverified_email"},
		"unverified email as a string": {jwt.MapClaims{"email_verified": "false"}, "unverified_email"},
		"no email":                     {jwt.MapClaims{"email": ""}, "unverified_email"},
	} {
		t.Run(name, func(t *testing.T) {
			response := fixture.postIDToken(t, testCase.claims)

			apitest.AssertFieldError(t, response, "idToken", testCase.expectedCode)
			assert.NotContains(t, fixture.client.Server.CountRows(t), "accounts")
		})
	}
}

func TestProviderSignInRefusesATokenSignedWithAnotherKey(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	fixture.key = generateProviderKey(t)

	response := fixture.postIDToken(t, nil)

	apitest.AssertFieldError(t, response, "idToken", "invalid_id_token")
}

func TestProviderSignInRefusesAReusedNonce(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	claims := jwt.MapClaims{"nonce": createNonce(t, fixture.client)}
	fixture.signIn(t, claims)

	response := fixture.postIDToken(t, claims)

	apitest.AssertFieldError(t, response, "idToken", "invalid_nonce")
}

func TestProviderSignInRefusesANonceAfterTenMinutes(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	claims := jwt.MapClaims{"nonce": createNonce(t, fixture.client)}
	fixture.client.Server.ExecuteSQL(t, "UPDATE nonces SET expires_at = expires_at - interval '10 minutes'")

	response := fixture.postIDToken(t, claims)

	apitest.AssertFieldError(t, response, "idToken", "invalid_nonce")
}

func TestProviderSignInRefusesAnUnconfiguredProvider(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient()

	response := client.Send(t, http.MethodPost, "/auth/provider", contract.ProviderTokenVerification{ProviderID: "test"})

	apitest.AssertFieldError(t, response, "providerId", "unknown_provider")
}

func TestProviderSignInAcceptsEmailVerifiedAsAString(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)

	actual := fixture.signIn(t, jwt.MapClaims{"email_verified": "true"})

	assert.Equal(t, "parent@mail.example", actual.Email)
}

func TestProviderIdentityKeepsItsAccountWhenItsEmailChanges(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	expected := fixture.signIn(t, nil)

	actual := fixture.signIn(t, jwt.MapClaims{"email": "renamed@mail.example"})

	assert.Equal(t, expected.ID, actual.ID)
}

func TestProviderIdentityJoinsAnEmailAccountOnlyWhenAuthoritative(t *testing.T) {
	t.Parallel()
	fixture := newProviderFixture(t)
	for name, testCase := range map[string]struct {
		email, hostedDomain string
		expectedIsLinked    bool
	}{
		"the provider's own domain": {"parent@mail.example", "", true},
		"a hosted domain":           {"parent@school.example", "school.example", true},
		"another domain":            {"parent@other.example", "", false},
	} {
		t.Run(name, func(t *testing.T) {
			emailClient := fixture.client.Server.SignIn(t, testCase.email)

			actual := fixture.signIn(t, jwt.MapClaims{"sub": name, "email": testCase.email, "hd": testCase.hostedDomain})

			assert.Equal(t, testCase.expectedIsLinked, actual.ID == emailClient.AccountID)
		})
	}
}
