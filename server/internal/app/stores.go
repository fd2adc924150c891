package app

import (
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/billing/appstore"
	"lullaleaf/server/internal/billing/googleplay"
)

// NewStores returns the verifier of each app store that config enables, by store name.
func NewStores(config Config) (map[string]billing.Store, error) {
	storeByName := map[string]billing.Store{}
	if config.AppStore.BundleID != "" {
		verifier, err := appstore.NewVerifier(config.AppStore)
		if err != nil {
			return nil, err
		}
		storeByName[appstore.StoreName] = verifier
	}
	if config.GooglePlay.PackageName != "" {
		verifier, err := googleplay.NewVerifier(config.GooglePlay)
		if err != nil {
			return nil, err
		}
		storeByName[googleplay.StoreName] = verifier
	}
	return storeByName, nil
}
