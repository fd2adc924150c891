package appstore

import (
	"crypto/ecdsa"
	"crypto/x509"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"lullaleaf/server/internal/billing/storeapi"
)

const apiTokenLifetime = 20 * time.Minute

// Config identifies the app and its In-App Purchase key in App Store Connect.
type Config struct {
	BundleID string `env:"APP_STORE_BUNDLE_ID"`
	IssuerID string `env:"APP_STORE_ISSUER_ID"`
	KeyID    string `env:"APP_STORE_KEY_ID"`
	// PrivateKey is the PEM content of the key's .p8 file.
	PrivateKey string `env:"APP_STORE_PRIVATE_KEY_FILE,file"`
	// RootCertificate is the DER content of Apple Root CA - G3.
	RootCertificate string `env:"APP_STORE_ROOT_CERTIFICATE_FILE,file"`
	// AllowSandbox accepts the unpaid purchases of TestFlight and App Review.
	AllowSandbox  bool   `env:"APP_STORE_ALLOW_SANDBOX"`
	APIURL        string `env:"APP_STORE_API_URL" envDefault:"https://api.storekit.itunes.apple.com"`
	SandboxAPIURL string `env:"APP_STORE_SANDBOX_API_URL" envDefault:"https://api.storekit-sandbox.itunes.apple.com"`
}

// NewVerifier returns a Verifier, or an error that names the invalid environment variable.
func NewVerifier(config Config) (*Verifier, error) {
	if config.IssuerID == "" || config.KeyID == "" {
		return nil, errors.New("APP_STORE_ISSUER_ID and APP_STORE_KEY_ID are required")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	root, err := x509.ParseCertificate([]byte(config.RootCertificate))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_ROOT_CERTIFICATE_FILE as DER: %w", err)
	}

	verifier := &Verifier{
		bundleID:            config.BundleID,
		roots:               x509.NewCertPool(),
		apiURLByEnvironment: map[string]string{"Production": config.APIURL},
		client:              storeapi.NewClient(apiTokenSource{config: config, privateKey: privateKey}),
	}
	verifier.roots.AddCert(root)
	if config.AllowSandbox {
		verifier.apiURLByEnvironment["Sandbox"] = config.SandboxAPIURL
	}
	return verifier, nil
}

// apiTokenSource signs the bearer tokens of the App Store Server API.
type apiTokenSource struct {
	config     Config
	privateKey *ecdsa.PrivateKey
}

func (s apiTokenSource) Token() (*oauth2.Token, error) {
	now := time.Now()
	expiry := now.Add(apiTokenLifetime)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": s.config.IssuerID,
		"aud": "appstoreconnect-v1",
		"bid": s.config.BundleID,
		"iat": now.Unix(),
		"exp": expiry.Unix(),
	})
	token.Header["kid"] = s.config.KeyID
	signedToken, err := token.SignedString(s.privateKey)
	if err != nil {
		return nil, fmt.Errorf("sign API token with key %s: %w", s.config.KeyID, err)
	}
	return &oauth2.Token{AccessToken: signedToken, Expiry: expiry}, nil
}
