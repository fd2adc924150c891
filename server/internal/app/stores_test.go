package app_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/app"
	"lullaleaf/server/internal/billing/appstore"
)

func TestNewStoresEnablesOnlyTheConfiguredStore(t *testing.T) {
	t.Parallel()
	keyPath := filepath.Join(t.TempDir(), "key.json")
	keyFile := `{"client_email": "a@example.test", "private_key": "unused", "token_uri": "unused"}`
	require.NoError(t, os.WriteFile(keyPath, []byte(keyFile), 0o600))
	var config app.Config
	require.NoError(t, env.ParseWithOptions(&config.GooglePlay, env.Options{Environment: map[string]string{
		"GOOGLE_PLAY_PACKAGE_NAME":         "app.lullaleaf",
		"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": keyPath,
	}}))

	storeByName, err := app.NewStores(config)

	require.NoError(t, err)
	assert.Len(t, storeByName, 1)
	assert.Contains(t, storeByName, "google_play")
}

func TestNewStoresRefusesAPartlyConfiguredStore(t *testing.T) {
	t.Parallel()
	config := app.Config{AppStore: appstore.Config{BundleID: "app.lullaleaf"}}

	_, err := app.NewStores(config)

	assert.ErrorContains(t, err, "APP_STORE_ISSUER_ID")
}
