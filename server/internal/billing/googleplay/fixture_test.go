package googleplay_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/billing/googleplay"
)

const (
	purchaseToken       = "abcdef.AO-J1Ox_token"
	serviceAccountEmail = "billing@example.test"
	purchasesPath       = "/androidpublisher/v3/applications/app.lullaleaf/purchases"
)

type object = map[string]any

var (
	accountID  = uuid.New()
	expiryTime = time.Now().UTC().AddDate(0, 1, 0).Truncate(time.Millisecond)

	generateKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
)

// fakeGooglePlay is a local OAuth token endpoint and Developer API that knows purchaseToken.
type fakeGooglePlay struct {
	verifier *googleplay.Verifier

	purchase             object
	statusCode           int
	isKeyRevoked         bool
	acknowledgementCount int
}

func buildLineItem(productID, orderID string, expiryTime time.Time) object {
	return object{"productId": productID, "latestSuccessfulOrderId": orderID, "expiryTime": expiryTime}
}

func startFakeGooglePlay(t *testing.T) *fakeGooglePlay {
	t.Helper()
	privateKey, err := generateKey()
	require.NoError(t, err)
	store := &fakeGooglePlay{statusCode: http.StatusOK, purchase: object{
		"startTime":                  "2020-01-01T00:00:00.000Z",
		"subscriptionState":          "SUBSCRIPTION_STATE_ACTIVE",
		"acknowledgementState":       "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
		"externalAccountIdentifiers": object{"obfuscatedExternalAccountId": accountID},
		"lineItems":                  []object{buildLineItem("lullaleaf.t30.monthly", "GPA.1234..2", expiryTime)},
	}}
	server := httptest.NewServer(store.newHandler(t, &privateKey.PublicKey))
	t.Cleanup(server.Close)

	keyBlock := pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(privateKey)}
	keyFile, err := json.Marshal(object{
		"client_email": serviceAccountEmail,
		"private_key":  string(pem.EncodeToMemory(&keyBlock)),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	store.verifier, err = googleplay.NewVerifier(googleplay.Config{
		PackageName: "app.lullaleaf", ServiceAccountKey: string(keyFile), APIURL: server.URL,
	})
	require.NoError(t, err)
	return store
}

func (s *fakeGooglePlay) newHandler(t *testing.T, publicKey *rsa.PublicKey) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", func(writer http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims,
			func(*jwt.Token) (any, error) { return publicKey, nil }, jwt.WithIssuer(serviceAccountEmail))
		if err != nil || s.isKeyRevoked || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
			writer.WriteHeader(http.StatusBadRequest)
			return
		}
		assert.NoError(t, json.NewEncoder(writer).Encode(object{"access_token": "access-token", "expires_in": 3600}))
	})
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/"+purchaseToken,
		func(writer http.ResponseWriter, request *http.Request) {
			assert.Equal(t, "Bearer access-token", request.Header.Get("Authorization"))
			writer.WriteHeader(s.statusCode)
			assert.NoError(t, json.NewEncoder(writer).Encode(s.purchase))
		})
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/lullaleaf.t30.monthly/tokens/"+purchaseToken+":acknowledge",
		func(writer http.ResponseWriter, request *http.Request) {
			assert.Equal(t, "Bearer access-token", request.Header.Get("Authorization"))
			s.acknowledgementCount++
			writer.WriteHeader(http.StatusNoContent)
		})
	return mux
}
