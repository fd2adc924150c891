package standin

import (
	"crypto/rand"
	"crypto/rsa"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"

	"github.com/oauth2-proxy/mockoidc"
)

const signingKeyBitCount = 2048

// IdentityProvider is an OIDC provider on a free loopback port. It signs every visitor in as
// mockoidc's default user, jane.doe@example.com.
type IdentityProvider struct {
	server *mockoidc.MockOIDC
	// mutex serialises requests, since mockoidc's session store has no lock.
	mutex sync.Mutex
}

// StartIdentityProvider starts an IdentityProvider with a new signing key.
func StartIdentityProvider() (*IdentityProvider, error) {
	key, err := rsa.GenerateKey(rand.Reader, signingKeyBitCount)
	if err != nil {
		return nil, err
	}
	server, err := mockoidc.NewServer(key)
	if err != nil {
		return nil, err
	}
	server.ClientID = "lullaleaf-dev"
	provider := &IdentityProvider{server: server}
	if err := server.AddMiddleware(provider.allowPublicClient); err != nil {
		return nil, err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	return provider, server.Start(listener, nil)
}

// GetEnvironment returns the variables that configure the provider on a server.
func (p *IdentityProvider) GetEnvironment() map[string]string {
	return map[string]string{
		"OIDC_0_ID":                    "demo",
		"OIDC_0_NAME":                  "Demo ID",
		"OIDC_0_ISSUER":                p.server.Issuer(),
		"OIDC_0_CLIENT_ID":             p.server.ClientID,
		"OIDC_0_JWKS_URL":              p.server.JWKSEndpoint(),
		"OIDC_0_AUTHORITATIVE_DOMAINS": "example.com",
	}
}

// WrapAPI serves the provider on the API's own port, and advertises it under the host that each client
// used. A browser and a phone therefore both reach it with no configuration.
func (p *IdentityProvider) WrapAPI(api http.Handler) http.Handler {
	return http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		switch {
		case strings.HasPrefix(request.URL.Path, mockoidc.IssuerBase+"/"):
			p.serveWithClientHost(p.server.Server.Handler, response, request)
		case request.URL.Path == "/auth/providers":
			p.serveWithClientHost(api, response, request)
		default:
			api.ServeHTTP(response, request)
		}
	})
}

// Close stops the provider.
func (p *IdentityProvider) Close() error {
	return p.server.Shutdown()
}

// serveWithClientHost replaces the provider's loopback origin in the body that handler writes.
func (p *IdentityProvider) serveWithClientHost(
	handler http.Handler, response http.ResponseWriter, request *http.Request,
) {
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, request)
	maps.Copy(response.Header(), recorder.Header())
	response.Header().Del("Content-Length")
	response.WriteHeader(recorder.Code)
	body := strings.ReplaceAll(recorder.Body.String(), p.server.Addr(), "http://"+request.Host)
	_, _ = response.Write([]byte(body))
}

// allowPublicClient supplies the client secret that mockoidc requires and a phone app cannot hold.
func (p *IdentityProvider) allowPublicClient(next http.Handler) http.Handler {
	return http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		if err := request.ParseForm(); err != nil {
			http.Error(response, err.Error(), http.StatusBadRequest)
			return
		}
		request.Form.Set("client_secret", p.server.ClientSecret)
		p.mutex.Lock()
		defer p.mutex.Unlock()
		next.ServeHTTP(response, request)
	})
}
