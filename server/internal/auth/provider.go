package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lullaleaf/server/internal/account"
	"lullaleaf/server/internal/apperror"
)

const keySetTimeout = 10 * time.Second

var (
	errUnknownProvider = apperror.NewInvalidField("providerId", "unknown_provider",
		"That way of signing in isn’t available. Please use your email instead.")
	errInvalidIDToken = apperror.NewInvalidField("idToken", "invalid_id_token",
		"We couldn’t confirm that sign-in with its provider. Please try again, or use your email.")
	errUnverifiedEmail = apperror.NewInvalidField("idToken", "unverified_email",
		"That account has no verified email address. Please sign in with an emailed code instead.")
)

// ProviderConfig describes one OIDC provider.
type ProviderConfig struct {
	ID       string `env:"ID,notEmpty"`
	Name     string `env:"NAME,notEmpty"`
	Issuer   string `env:"ISSUER,notEmpty"`
	ClientID string `env:"CLIENT_ID,notEmpty"`
	JWKSURL  string `env:"JWKS_URL,notEmpty"`
	// AuthoritativeDomains lists the email domains whose mailboxes the provider itself operates.
	AuthoritativeDomains []string `env:"AUTHORITATIVE_DOMAINS"`
	// TrustsHostedDomain makes the provider authoritative for any token with an "hd" claim.
	TrustsHostedDomain bool `env:"TRUST_HOSTED_DOMAIN"`
}

type provider struct {
	ProviderConfig
	verifier *oidc.IDTokenVerifier
}

// verifiedClaims holds what a valid ID token states about its user.
type verifiedClaims struct {
	issuer, subject, nonce, email string
	isAuthoritative               bool
}

type providerIdentity struct {
	Issuer    string
	Subject   string
	AccountID uuid.UUID
}

func newProvider(config ProviderConfig) provider {
	ctx := oidc.ClientContext(context.Background(), &http.Client{Timeout: keySetTimeout})
	verifier := oidc.NewVerifier(config.Issuer, oidc.NewRemoteKeySet(ctx, config.JWKSURL), &oidc.Config{
		ClientID:             config.ClientID,
		SupportedSigningAlgs: []string{oidc.RS256, oidc.ES256},
	})
	return provider{ProviderConfig: config, verifier: verifier}
}

// ListProviders returns the configured providers in configuration order.
func (s *Service) ListProviders() []ProviderConfig {
	configs := make([]ProviderConfig, len(s.providers))
	for index, configured := range s.providers {
		configs[index] = configured.ProviderConfig
	}
	return configs
}

// SignInWithProvider verifies idToken, consumes its nonce and returns a session token.
func (s *Service) SignInWithProvider(ctx context.Context, providerID, idToken string) (string, error) {
	index := slices.IndexFunc(s.providers, func(p provider) bool { return p.ID == providerID })
	if index < 0 {
		return "", errUnknownProvider
	}
	claims, err := s.providers[index].verifyToken(ctx, idToken)
	if err != nil {
		return "", err
	}

	var token string
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := consumeNonce(tx, claims.nonce); err != nil {
			return err
		}
		accountID, err := resolveAccountID(tx, claims)
		if err != nil {
			return fmt.Errorf("resolve account for provider %s: %w", providerID, err)
		}
		token, err = s.createSession(tx, accountID)
		return err
	})
	return token, err
}

func (p provider) verifyToken(ctx context.Context, rawToken string) (verifiedClaims, error) {
	token, err := p.verifier.Verify(ctx, rawToken)
	if err != nil {
		return verifiedClaims{}, fmt.Errorf("%w: %w", errInvalidIDToken, err)
	}
	var claims struct {
		Email string `json:"email"`
		// EmailVerified is a boolean or, from some providers, a string.
		EmailVerified any    `json:"email_verified"`
		HostedDomain  string `json:"hd"`
	}
	if err := token.Claims(&claims); err != nil || token.Subject == "" {
		return verifiedClaims{}, errInvalidIDToken
	}
	email, err := normalizeEmail(claims.Email)
	if err != nil || fmt.Sprint(claims.EmailVerified) != "true" {
		return verifiedClaims{}, errUnverifiedEmail
	}

	_, domain, _ := strings.Cut(email, "@")
	isHosted := p.TrustsHostedDomain && claims.HostedDomain != ""
	return verifiedClaims{
		issuer:          p.Issuer,
		subject:         token.Subject,
		nonce:           token.Nonce,
		email:           email,
		isAuthoritative: isHosted || slices.Contains(p.AuthoritativeDomains, domain),
	}, nil
}

// resolveAccountID returns the account of a known identity. A new identity joins the account of its
// email only if the provider is authoritative for it: otherwise the address may have changed owner.
func resolveAccountID(tx *gorm.DB, claims verifiedClaims) (uuid.UUID, error) {
	var identity providerIdentity
	err := tx.Take(&identity, "issuer = ? AND subject = ?", claims.issuer, claims.subject).Error
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return identity.AccountID, err
	}

	authSubject := "oidc:" + claims.issuer + "#" + claims.subject
	if claims.isAuthoritative {
		authSubject = formatEmailSubject(claims.email)
	}
	parent, err := account.FindOrCreate(tx, authSubject, claims.email)
	if err != nil {
		return uuid.Nil, err
	}
	identity = providerIdentity{Issuer: claims.issuer, Subject: claims.subject, AccountID: parent.ID}
	return parent.ID, tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&identity).Error
}
