package appstore_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/billing/appstore"
)

func TestValidReceiptGivesTheActiveSubscription(t *testing.T) {
	t.Parallel()
	store := startFakeAppStore(t)
	expected := billing.Subscription{
		ID:            "Production/2000",
		AccountID:     accountID,
		TransactionID: "2001",
		Tier:          billing.Tier30,
		PeriodStart:   purchaseDate,
		PeriodEnd:     expiresDate,
		IsActive:      true,
	}

	actual, err := store.newVerifier(t).VerifyReceipt(t.Context(), store.chain.signPayload(t, nil))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestOutdatedReceiptGivesTheLatestTransaction(t *testing.T) {
	t.Parallel()
	store := startFakeAppStore(t)
	receipt := store.chain.signPayload(t, jwt.MapClaims{"transactionId": "2000", "productId": "lullaleaf.t60.monthly"})

	actual, err := store.newVerifier(t).VerifyReceipt(t.Context(), receipt)

	require.NoError(t, err)
	assert.Equal(t, "2001", actual.TransactionID)
	assert.Equal(t, billing.Tier30, actual.Tier)
}

func TestReceiptIsRefused(t *testing.T) {
	t.Parallel()
	store := startFakeAppStore(t)
	chain := store.chain
	chainWithOtherKey := chain
	chainWithOtherKey.leaf.privateKey = generateKey(t)
	chainWithUnusedIntermediate := chain
	chainWithUnusedIntermediate.leaf = issueCertificate(t, &chain.root, leafOID, false)
	alteredParts := strings.Split(chain.signPayload(t, nil), ".")
	alteredParts[1] = strings.Split(chain.signPayload(t, jwt.MapClaims{"transactionId": "7"}), ".")[1]
	unsignedReceipt, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	dateAfterCertificateExpiry := time.Now().AddDate(2, 0, 0).UnixMilli()

	for name, receipt := range map[string]string{
		"empty":                    "",
		"not a JWS":                "t60",
		"unsigned":                 unsignedReceipt,
		"altered payload":          strings.Join(alteredParts, "."),
		"signed by another key":    chainWithOtherKey.signPayload(t, nil),
		"untrusted root":           issueChainWithNewRoot(t).signPayload(t, nil),
		"leaf without OID":         issueChain(t, chain.root, intermediateOID, unrelatedOID).signPayload(t, nil),
		"intermediate without OID": issueChain(t, chain.root, unrelatedOID, leafOID).signPayload(t, nil),
		"unused intermediate":      chainWithUnusedIntermediate.signPayload(t, nil),
		"expired certificate":      chain.signPayload(t, jwt.MapClaims{"signedDate": dateAfterCertificateExpiry}),
		"other bundle":             chain.signPayload(t, jwt.MapClaims{"bundleId": "app.other"}),
		"other product":            chain.signPayload(t, jwt.MapClaims{"productId": "coins"}),
		"sandbox by default":       chain.signPayload(t, jwt.MapClaims{"environment": "Sandbox"}),
		"unknown to the API":       chain.signPayload(t, jwt.MapClaims{"originalTransactionId": "9"}),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			_, err := store.newVerifier(t).VerifyReceipt(t.Context(), receipt)

			assert.ErrorIs(t, err, billing.ErrInvalidReceipt)
		})
	}
}

func TestSandboxReceiptUsesTheSandboxAPIWhenAllowed(t *testing.T) {
	t.Parallel()
	store := startFakeAppStore(t)
	store.config.AllowSandbox = true
	store.config.APIURL += "/production"
	store.signedTransactionInfo = store.chain.signPayload(t, jwt.MapClaims{"environment": "Sandbox"})

	actual, err := store.newVerifier(t).VerifyReceipt(t.Context(), store.signedTransactionInfo)

	require.NoError(t, err)
	assert.Equal(t, "Sandbox/2000", actual.ID)
}

func TestSubscriptionWithAValidReceiptIsInactive(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		status    int
		overrides jwt.MapClaims
	}{
		"expired":              {status: 2},
		"in billing retry":     {status: 3},
		"revoked":              {status: 5},
		"refunded transaction": {status: 1, overrides: jwt.MapClaims{"revocationDate": time.Now().UnixMilli()}},
		"upgraded transaction": {status: 1, overrides: jwt.MapClaims{"isUpgraded": true}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			store := startFakeAppStore(t)
			store.subscriptionStatus = testCase.status
			store.signedTransactionInfo = store.chain.signPayload(t, testCase.overrides)

			actual, err := store.newVerifier(t).VerifyReceipt(t.Context(), store.chain.signPayload(t, nil))

			require.NoError(t, err)
			assert.False(t, actual.IsActive)
		})
	}
}

func TestGracePeriodExtendsThePeriod(t *testing.T) {
	t.Parallel()
	store := startFakeAppStore(t)
	expectedEnd := expiresDate.AddDate(0, 0, 16)
	store.subscriptionStatus = 4
	store.signedRenewalInfo = store.chain.signPayload(t,
		jwt.MapClaims{"gracePeriodExpiresDate": expectedEnd.UnixMilli()})

	actual, err := store.newVerifier(t).FetchSubscription(t.Context(), "Production/2000")

	require.NoError(t, err)
	assert.True(t, actual.IsActive)
	assert.Equal(t, expectedEnd, actual.PeriodEnd)
}

func TestPurchaseWithoutAppAccountTokenNamesNoAccount(t *testing.T) {
	t.Parallel()
	store := startFakeAppStore(t)
	store.signedTransactionInfo = store.chain.signPayload(t, jwt.MapClaims{"appAccountToken": nil})

	actual, err := store.newVerifier(t).FetchSubscription(t.Context(), "Production/2000")

	require.NoError(t, err)
	assert.Equal(t, uuid.Nil, actual.AccountID)
}

func TestAPIResponseWithAnUntrustedSignatureIsAnError(t *testing.T) {
	t.Parallel()
	store := startFakeAppStore(t)
	store.signedTransactionInfo = issueChainWithNewRoot(t).signPayload(t, nil)

	_, err := store.newVerifier(t).FetchSubscription(t.Context(), "Production/2000")

	assert.ErrorContains(t, err, "unknown authority")
}

func TestAPIFailureIsNotReportedAsAnInvalidReceipt(t *testing.T) {
	t.Parallel()
	for _, statusCode := range []int{http.StatusUnauthorized, http.StatusTooManyRequests, http.StatusBadGateway} {
		t.Run(http.StatusText(statusCode), func(t *testing.T) {
			t.Parallel()
			store := startFakeAppStore(t)
			store.statusCode = statusCode

			_, err := store.newVerifier(t).FetchSubscription(t.Context(), "Production/2000")

			require.ErrorContains(t, err, http.StatusText(statusCode))
			assert.NotErrorIs(t, err, billing.ErrInvalidReceipt)
		})
	}
}

func TestNewVerifierNamesTheInvalidVariable(t *testing.T) {
	t.Parallel()
	for variable, clearValue := range map[string]func(*appstore.Config){
		"APP_STORE_KEY_ID":                func(config *appstore.Config) { config.KeyID = "" },
		"APP_STORE_PRIVATE_KEY_FILE":      func(config *appstore.Config) { config.PrivateKey = "" },
		"APP_STORE_ROOT_CERTIFICATE_FILE": func(config *appstore.Config) { config.RootCertificate = "" },
	} {
		t.Run(variable, func(t *testing.T) {
			t.Parallel()
			config := startFakeAppStore(t).config
			clearValue(&config)

			_, err := appstore.NewVerifier(config)

			assert.ErrorContains(t, err, variable)
		})
	}
}
