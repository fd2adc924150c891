package media_test

import (
	"net/url"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/media"
)

const coverKey = "stories/1/cover.jpg"

var signer = media.NewSigner("secret")

func verifyURL(t *testing.T, signedURL string) error {
	t.Helper()
	parsed, err := url.Parse(signedURL)
	require.NoError(t, err)
	return signer.VerifyURL(strings.TrimPrefix(parsed.Path, media.PathPrefix), parsed.Query())
}

func TestSignedURLIsStableWithinItsWindow(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		expected := signer.SignURL(coverKey)

		time.Sleep(media.URLWindow - time.Second)

		assert.Equal(t, expected, signer.SignURL(coverKey))
	})
}

func TestURLSignedAtTheEndOfAWindowIsValidForOneMoreWindow(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		time.Sleep(media.URLWindow - time.Second)
		signedURL := signer.SignURL(coverKey)

		time.Sleep(media.URLWindow)
		errBeforeExpiry := verifyURL(t, signedURL)
		time.Sleep(time.Second)
		errAtExpiry := verifyURL(t, signedURL)

		assert.NoError(t, errBeforeExpiry)
		assert.ErrorIs(t, errAtExpiry, media.ErrInvalidURL)
	})
}

func TestURLSignedWithAnotherSecretIsInvalid(t *testing.T) {
	signedURL := media.NewSigner("another secret").SignURL(coverKey)

	assert.ErrorIs(t, verifyURL(t, signedURL), media.ErrInvalidURL)
}

func FuzzSignatureIsValidForItsOwnKeyOnly(f *testing.F) {
	for _, seed := range []string{coverKey, "", "../a", "a b/മീര?.pdf", "100%s#\n"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, key string) {
		signedURL := signer.SignURL(key)

		assert.NoError(t, verifyURL(t, signedURL))
		assert.Error(t, verifyURL(t, strings.Replace(signedURL, media.PathPrefix, media.PathPrefix+"x", 1)))
	})
}
