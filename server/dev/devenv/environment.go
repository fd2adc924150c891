// Package devenv provides the settings and scratch resources of the dev entry, the tests and the
// benchmarks.
package devenv

import (
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"
	"github.com/joho/godotenv"
)

// defaults holds secrets that are too short for cmd/server, which therefore refuses them.
var defaults = map[string]string{
	"DATABASE_URL":                "postgres://postgres:postgres@localhost:5432/lullaleaf_dev",
	"REDIS_URL":                   "redis://localhost:6379",
	"LOG_LEVEL":                   "warn",
	"SESSION_SECRET":              "dev-session-secret",
	"MEDIA_URL_SECRET":            "dev-media-url-secret",
	"SIGN_IN_REQUESTS_PER_MINUTE": "100000",
	"DATABASE_POOL_SIZE":          "5",
	// A story that a fake delays occupies a worker slot, and must not block other accounts.
	"WORKER_CONCURRENCY": "32",
}

// LoadEnvironment returns the development defaults, overridden by the .env file in the repository's
// root, overridden by the process environment.
func LoadEnvironment() (map[string]string, error) {
	environment := maps.Clone(defaults)
	if root, isFound := findRepositoryRoot(); isFound {
		fileValues, err := godotenv.Read(filepath.Join(root, ".env"))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return nil, fmt.Errorf("read .env in %s: %w", root, err)
		}
		maps.Copy(environment, fileValues)
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	return environment, nil
}

// findRepositoryRoot searches the working directory and its ancestors.
func findRepositoryRoot() (string, bool) {
	directory, err := os.Getwd()
	for ; err == nil && directory != filepath.Dir(directory); directory = filepath.Dir(directory) {
		if _, err := os.Stat(filepath.Join(directory, "server", "go.mod")); err == nil {
			return directory, true
		}
	}
	return "", false
}
