package appstore_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/billing/appstore"
)

const bundleID = "app.lullaleaf"

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{2, 999, 1}

	accountID    = uuid.New()
	purchaseDate = time.UnixMilli(time.Now().UnixMilli())
	expiresDate  = purchaseDate.AddDate(0, 1, 0)
)

type certifiedKey struct {
	privateKey  *ecdsa.PrivateKey
	certificate *x509.Certificate
}

func generateKey(t *testing.T) *ecdsa.PrivateKey {
	t.Helper()
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return privateKey
}

// issueCertificate returns a key that issuer certifies, or a self-signed one when issuer is nil.
func issueCertificate(t *testing.T, issuer *certifiedKey, oid asn1.ObjectIdentifier, isCA bool) certifiedKey {
	t.Helper()
	privateKey := generateKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             time.Now().AddDate(-1, 0, 0),
		NotAfter:              time.Now().AddDate(1, 0, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &certifiedKey{privateKey: privateKey, certificate: template}
	}
	der, err := x509.CreateCertificate(
		rand.Reader, template, issuer.certificate, privateKey.Public(), issuer.privateKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return certifiedKey{privateKey: privateKey, certificate: certificate}
}

type certificateChain struct{ leaf, intermediate, root certifiedKey }

func issueChain(t *testing.T, root certifiedKey, intermediateOID, leafOID asn1.ObjectIdentifier) certificateChain {
	t.Helper()
	intermediate := issueCertificate(t, &root, intermediateOID, true)
	leaf := issueCertificate(t, &intermediate, leafOID, false)
	return certificateChain{leaf: leaf, intermediate: intermediate, root: root}
}

func issueChainWithNewRoot(t *testing.T) certificateChain {
	t.Helper()
	return issueChain(t, issueCertificate(t, nil, unrelatedOID, true), intermediateOID, leafOID)
}

// signPayload returns the JWS of a valid transaction in which overrides replaces fields.
func (c certificateChain) signPayload(t *testing.T, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"transactionId":         "2001",
		"originalTransactionId": "2000",
		"bundleId":              bundleID,
		"environment":           "Production",
		"productId":             "lullaleaf.t30.monthly",
		"appAccountToken":       accountID,
		"purchaseDate":          purchaseDate.UnixMilli(),
		"expiresDate":           expiresDate.UnixMilli(),
		"signedDate":            time.Now().UnixMilli(),
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = [][]byte{c.leaf.certificate.Raw, c.intermediate.certificate.Raw, c.root.certificate.Raw}
	jws, err := token.SignedString(c.leaf.privateKey)
	require.NoError(t, err)
	return jws
}

// fakeAppStore is a local App Store Server API that knows subscription 2000.
type fakeAppStore struct {
	chain  certificateChain
	config appstore.Config

	statusCode            int
	subscriptionStatus    int
	signedTransactionInfo string
	signedRenewalInfo     string
}

func startFakeAppStore(t *testing.T) *fakeAppStore {
	t.Helper()
	chain, apiKey := issueChainWithNewRoot(t), generateKey(t)
	store := &fakeAppStore{
		chain:                 chain,
		statusCode:            http.StatusOK,
		subscriptionStatus:    1,
		signedTransactionInfo: chain.signPayload(t, nil),
	}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /inApps/v1/subscriptions/2000", func(writer http.ResponseWriter, request *http.Request) {
		if !hasValidBearerToken(request, apiKey) {
			writer.WriteHeader(http.StatusUnauthorized)
			return
		}
		writer.WriteHeader(store.statusCode)
		assert.NoError(t, json.NewEncoder(writer).Encode(store.buildStatusResponse()))
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	apiKeyDER, err := x509.MarshalPKCS8PrivateKey(apiKey)
	require.NoError(t, err)
	store.config = appstore.Config{
		BundleID:        bundleID,
		IssuerID:        "issuer-id",
		KeyID:           "key-id",
		PrivateKey:      string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: apiKeyDER})),
		RootCertificate: string(chain.root.certificate.Raw),
		APIURL:          server.URL,
		SandboxAPIURL:   server.URL,
	}
	return store
}

func hasValidBearerToken(request *http.Request, apiKey *ecdsa.PrivateKey) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(
		strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return apiKey.Public(), nil },
		jwt.WithIssuer("issuer-id"), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == "key-id" && claims["bid"] == bundleID
}

func (s *fakeAppStore) buildStatusResponse() any {
	type object = map[string]any
	return object{"data": []object{{"lastTransactions": []object{
		{"originalTransactionId": "1000", "status": 2},
		{
			"originalTransactionId": "2000",
			"status":                s.subscriptionStatus,
			"signedTransactionInfo": s.signedTransactionInfo,
			"signedRenewalInfo":     s.signedRenewalInfo,
		},
	}}}}
}

func (s *fakeAppStore) newVerifier(t *testing.T) *appstore.Verifier {
	t.Helper()
	verifier, err := appstore.NewVerifier(s.config)
	require.NoError(t, err)
	return verifier
}
