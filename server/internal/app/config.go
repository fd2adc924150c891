package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"slices"

	"github.com/caarlos0/env/v11"

	"lullaleaf/server/internal/auth"
	"lullaleaf/server/internal/billing/appstore"
	"lullaleaf/server/internal/billing/googleplay"
)

const (
	minSecretLength            = 32
	minSecretDistinctByteCount = 10
)

// Role selects what one process runs.
type Role string

// The roles.
const (
	RoleAll    Role = "all"
	RoleAPI    Role = "api"
	RoleWorker Role = "worker"
)

// Config holds the server's settings. docs/deployment.md describes each variable.
type Config struct {
	Role     Role       `env:"SERVER_ROLE" envDefault:"all"`
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	DatabaseURL       string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize  int    `env:"DATABASE_POOL_SIZE" envDefault:"10"`
	RedisURL          string `env:"REDIS_URL,notEmpty"`
	QueueName         string `env:"QUEUE_NAME" envDefault:"stories"`
	MediaDirectory    string `env:"MEDIA_DIRECTORY,notEmpty"`
	WorkerConcurrency int    `env:"WORKER_CONCURRENCY" envDefault:"2"`

	HTTPAddress             string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	TrustedProxies          []string `env:"TRUSTED_PROXIES"`
	SignInRequestsPerMinute int      `env:"SIGN_IN_REQUESTS_PER_MINUTE" envDefault:"20"`

	SessionSecret  string                `env:"SESSION_SECRET,notEmpty"`
	MediaURLSecret string                `env:"MEDIA_URL_SECRET,notEmpty"`
	SMTP           auth.SMTPConfig       `envPrefix:"SMTP_"`
	OIDCProviders  []auth.ProviderConfig `envPrefix:"OIDC_"`

	AppStore   appstore.Config
	GooglePlay googleplay.Config
}

// ParseConfig reads a Config from environment variables.
func ParseConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if !slices.Contains([]Role{RoleAll, RoleAPI, RoleWorker}, config.Role) {
		return Config{}, fmt.Errorf("SERVER_ROLE is %q: expected all, api or worker", config.Role)
	}
	if min(config.DatabasePoolSize, config.WorkerConcurrency, config.SignInRequestsPerMinute) < 1 {
		return Config{}, errors.New(
			"DATABASE_POOL_SIZE, WORKER_CONCURRENCY and SIGN_IN_REQUESTS_PER_MINUTE must be at least 1")
	}
	if _, err := mail.ParseAddress(config.SMTP.From); err != nil {
		return Config{}, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return config, nil
}

// ValidateSecrets returns an error if a secret is too weak for production.
func (c Config) ValidateSecrets() error {
	err := errors.Join(
		validateSecret("SESSION_SECRET", c.SessionSecret),
		validateSecret("MEDIA_URL_SECRET", c.MediaURLSecret),
	)
	if err == nil && c.SessionSecret == c.MediaURLSecret {
		return errors.New("SESSION_SECRET and MEDIA_URL_SECRET must differ")
	}
	return err
}

func validateSecret(variableName, secret string) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	if len(secret) < minSecretLength || len(distinctBytes) < minSecretDistinctByteCount {
		return fmt.Errorf("%s must be at least %d random characters: use `openssl rand -hex 32`",
			variableName, minSecretLength)
	}
	return nil
}
