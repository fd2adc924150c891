package googleplay_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/billing/googleplay"
)

func TestValidPurchaseTokenGivesTheActiveSubscription(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.purchase["linkedPurchaseToken"] = "previous-token"

	actual, err := store.verifier.VerifyReceipt(t.Context(), purchaseToken)

	require.NoError(t, err)
	assert.Equal(t, billing.Subscription{
		ID:            purchaseToken,
		ReplacedID:    "previous-token",
		AccountID:     accountID,
		TransactionID: "GPA.1234..2",
		Tier:          billing.Tier30,
		PeriodStart:   actual.PeriodStart,
		PeriodEnd:     expiryTime,
		IsActive:      true,
	}, actual)
}

func TestPeriodStartsWhenItsOrderIsSeen(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	requestTime := time.Now()

	actual, err := store.verifier.FetchSubscription(t.Context(), purchaseToken)

	require.NoError(t, err)
	assert.WithinRange(t, actual.PeriodStart, requestTime, time.Now())
}

func TestSubscriptionStateDecidesWhetherThePlanIsActive(t *testing.T) {
	t.Parallel()
	for state, expected := range map[string]bool{
		"ACTIVE": true, "IN_GRACE_PERIOD": true, "CANCELED": true,
		"PENDING": false, "PENDING_PURCHASE_CANCELED": false, "ON_HOLD": false, "PAUSED": false, "EXPIRED": false,
	} {
		t.Run(state, func(t *testing.T) {
			t.Parallel()
			store := startFakeGooglePlay(t)
			store.purchase["subscriptionState"] = "SUBSCRIPTION_STATE_" + state

			actual, err := store.verifier.FetchSubscription(t.Context(), purchaseToken)

			require.NoError(t, err)
			assert.Equal(t, expected, actual.IsActive)
		})
	}
}

func TestCancelledSubscriptionIsInactiveAfterItsExpiryTime(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.purchase["subscriptionState"] = "SUBSCRIPTION_STATE_CANCELED"
	store.purchase["lineItems"] = []object{buildLineItem("lullaleaf.t30.monthly", "GPA.1", time.Now().Add(-time.Hour))}

	actual, err := store.verifier.FetchSubscription(t.Context(), purchaseToken)

	require.NoError(t, err)
	assert.False(t, actual.IsActive)
}

func TestDeferredDowngradeKeepsTheTierUntilItTakesEffect(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.purchase["lineItems"] = []object{
		buildLineItem("lullaleaf.t60.monthly", "GPA.1", expiryTime),
		{"productId": "lullaleaf.t15.monthly"},
	}

	actual, err := store.verifier.FetchSubscription(t.Context(), purchaseToken)

	require.NoError(t, err)
	assert.Equal(t, billing.Tier60, actual.Tier)
}

func TestDeferredDowngradeGivesTheNewTierAfterRenewal(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.purchase["lineItems"] = []object{
		buildLineItem("lullaleaf.t60.monthly", "GPA.1", time.Now().Add(-time.Hour)),
		buildLineItem("lullaleaf.t15.monthly", "GPA.2", expiryTime),
	}

	actual, err := store.verifier.FetchSubscription(t.Context(), purchaseToken)

	require.NoError(t, err)
	assert.Equal(t, billing.Tier15, actual.Tier)
	assert.Equal(t, "GPA.2", actual.TransactionID)
}

func TestNewPurchaseCanBeAcknowledged(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_PENDING"
	subscription, err := store.verifier.VerifyReceipt(t.Context(), purchaseToken)
	require.NoError(t, err)

	err = subscription.Acknowledge(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 1, store.acknowledgementCount)
}

func TestUnpaidPurchaseIsNotAcknowledged(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.purchase["subscriptionState"] = "SUBSCRIPTION_STATE_PENDING"
	store.purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_PENDING"
	store.purchase["lineItems"] = []object{{"productId": "lullaleaf.t30.monthly"}}

	actual, err := store.verifier.VerifyReceipt(t.Context(), purchaseToken)

	require.NoError(t, err)
	assert.Nil(t, actual.Acknowledge)
}

func TestUnknownOrMalformedPurchaseTokenIsRefused(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	for _, receipt := range []string{
		"unknown", "", "..", purchaseToken + "?", purchaseToken + "#2", "x/../" + purchaseToken,
	} {
		_, err := store.verifier.VerifyReceipt(t.Context(), receipt)

		assert.ErrorIs(t, err, billing.ErrInvalidReceipt, "receipt %q", receipt)
	}
}

func TestPurchaseOfAnotherProductIsRefused(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.purchase["lineItems"] = []object{buildLineItem("coins", "GPA.1", expiryTime)}

	_, err := store.verifier.VerifyReceipt(t.Context(), purchaseToken)

	assert.ErrorIs(t, err, billing.ErrInvalidReceipt)
}

func TestAPIFailureIsNotReportedAsAnInvalidReceipt(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.statusCode = http.StatusServiceUnavailable

	_, err := store.verifier.VerifyReceipt(t.Context(), purchaseToken)

	require.ErrorContains(t, err, "503")
	assert.NotErrorIs(t, err, billing.ErrInvalidReceipt)
}

func TestRevokedServiceAccountKeyIsATemporaryErrorWithoutThePurchaseToken(t *testing.T) {
	t.Parallel()
	store := startFakeGooglePlay(t)
	store.isKeyRevoked = true

	_, err := store.verifier.VerifyReceipt(t.Context(), purchaseToken)

	require.Error(t, err)
	assert.NotErrorIs(t, err, billing.ErrInvalidReceipt)
	assert.NotContains(t, err.Error(), purchaseToken)
}

func TestNewVerifierNamesTheVariableOfAnInvalidKeyFile(t *testing.T) {
	t.Parallel()
	for _, keyFile := range []string{"", "{}"} {
		_, err := googleplay.NewVerifier(googleplay.Config{PackageName: "app.lullaleaf", ServiceAccountKey: keyFile})

		assert.ErrorContains(t, err, "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")
	}
}
