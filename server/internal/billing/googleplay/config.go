package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"lullaleaf/server/internal/billing/storeapi"
)

const oauthScope = "https://www.googleapis.com/auth/androidpublisher"

// Config identifies the app and the service account that may read its orders.
type Config struct {
	PackageName string `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	// ServiceAccountKey is the content of the service account's JSON key file.
	ServiceAccountKey string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,file"`
	APIURL            string `env:"GOOGLE_PLAY_API_URL" envDefault:"https://androidpublisher.googleapis.com"`
}

type serviceAccountKey struct {
	ClientEmail  string `json:"client_email"`
	PrivateKeyID string `json:"private_key_id"`
	PrivateKey   string `json:"private_key"`
	TokenURI     string `json:"token_uri"`
}

// NewVerifier returns a Verifier, or an error that names the invalid environment variable.
func NewVerifier(config Config) (*Verifier, error) {
	var key serviceAccountKey
	if err := json.Unmarshal([]byte(config.ServiceAccountKey), &key); err != nil {
		return nil, fmt.Errorf("parse GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE lacks client_email, private_key or token_uri")
	}
	grant := jwt.Config{
		Email:        key.ClientEmail,
		PrivateKeyID: key.PrivateKeyID,
		PrivateKey:   []byte(key.PrivateKey),
		TokenURL:     key.TokenURI,
		Scopes:       []string{oauthScope},
	}
	tokenClient := &http.Client{Timeout: storeapi.RequestTimeout}
	tokenSource := grant.TokenSource(context.WithValue(context.Background(), oauth2.HTTPClient, tokenClient))
	return &Verifier{
		purchasesURL: config.APIURL + "/androidpublisher/v3/applications/" + config.PackageName + "/purchases",
		client:       storeapi.NewClient(tokenSource),
	}, nil
}
