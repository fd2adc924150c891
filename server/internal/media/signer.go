package media

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"net/url"
	"strconv"
	"time"

	"lullaleaf/server/internal/apperror"
)

const (
	// PathPrefix precedes the key in a media URL.
	PathPrefix = "/media/"
	// URLWindow is both the interval within which a key's URL stays the same, so that HTTP caches
	// hit, and the least time for which a new URL is valid.
	URLWindow = 24 * time.Hour
)

// ErrInvalidURL reports a media URL that was altered or has expired.
var ErrInvalidURL = apperror.New(apperror.KindForbidden, "invalid_media_url",
	"This link has expired or is incomplete. Please open it again from the app.")

// Signer creates and verifies expiring media URLs.
type Signer struct {
	secret []byte
}

// NewSigner returns a Signer whose HMAC key is secret.
func NewSigner(secret string) *Signer {
	return &Signer{secret: []byte(secret)}
}

// SignURL returns the URL of key, relative to the API's address.
func (s *Signer) SignURL(key string) string {
	expires := strconv.FormatInt(time.Now().Truncate(URLWindow).Add(2*URLWindow).Unix(), 10)
	signedURL := url.URL{
		Path:     PathPrefix + key,
		RawQuery: "expires=" + expires + "&signature=" + s.computeSignature(key, expires),
	}
	return signedURL.String()
}

// VerifyURL returns ErrInvalidURL unless query holds an unexpired signature of key.
func (s *Signer) VerifyURL(key string, query url.Values) error {
	expires := query.Get("expires")
	expiryTime, err := strconv.ParseInt(expires, 10, 64)
	isAuthentic := hmac.Equal([]byte(query.Get("signature")), []byte(s.computeSignature(key, expires)))
	if err != nil || !isAuthentic || time.Now().Unix() >= expiryTime {
		return ErrInvalidURL
	}
	return nil
}

func (s *Signer) computeSignature(key, expires string) string {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(expires + "\n" + key))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
