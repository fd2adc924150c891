package billing_test

import (
	"context"
	"errors"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/app"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/httpapi/contract"
)

var errConnectionRefused = errors.New("connection refused")

type unreachableStore struct{}

func (unreachableStore) VerifyReceipt(context.Context, string) (billing.Subscription, error) {
	return billing.Subscription{}, errConnectionRefused
}

func (unreachableStore) FetchSubscription(context.Context, string) (billing.Subscription, error) {
	return billing.Subscription{}, errConnectionRefused
}

func withStores(storeByName map[string]billing.Store) apitest.Option {
	return func(setup *apitest.Setup) { setup.Dependencies.StoreByName = storeByName }
}

func TestVerifiedReceiptGrantsTheTierWithItsQuotaAndPeriodEnd(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for tier, expectedQuota := range expectedQuotaByTier {
		t.Run(string(tier), func(t *testing.T) {
			buyer := newParent(t, server)
			subscription := buyer.newSubscription(tier)

			response := buyer.submitReceipt(t, server.Store.SetSubscription(subscription))

			account := apitest.DecodeBody[contract.Account](t, response, http.StatusOK)
			assert.EqualValues(t, tier, account.Tier)
			assert.Equal(t, expectedQuota, account.PlanStoriesRemaining)
			assert.WithinDuration(t, subscription.PeriodEnd, *account.PeriodEnd, time.Millisecond)
		})
	}
}

func TestAlteredReceiptIsRefused(t *testing.T) {
	t.Parallel()
	buyer := newParent(t, newServer(t))
	receipt := buyer.Server.Store.SetSubscription(buyer.newSubscription(billing.Tier60))
	receipt.Receipt += "0"

	response := buyer.submitReceipt(t, receipt)

	assert.Equal(t, "invalid_receipt", decodeErrorCode(t, response, http.StatusUnprocessableEntity))
	assert.Equal(t, billing.TierNone, buyer.getBalance(t).tier)
}

func TestProductionRefusesEveryReceiptWhenNoStoreIsConfigured(t *testing.T) {
	t.Parallel()
	storeByName, err := app.NewStores(app.Config{})
	require.NoError(t, err)
	buyer := newParent(t, newServer(t, withStores(storeByName)))
	receipt := buyer.Server.Store.SetSubscription(buyer.newSubscription(billing.Tier60))

	for _, receipt.Store = range []string{"app_store", "google_play", standin.FakeStoreName, ""} {
		response := buyer.submitReceipt(t, receipt)

		assert.Equal(t, "unsupported_store", decodeErrorCode(t, response, http.StatusUnprocessableEntity))
	}
}

func TestUnreachableStoreReturns503(t *testing.T) {
	t.Parallel()
	buyer := newParent(t, newServer(t, withStores(map[string]billing.Store{"app_store": unreachableStore{}})))

	response := buyer.submitReceipt(t, contract.ReceiptInput{Store: "app_store", Receipt: "receipt"})

	assert.Equal(t, "store_unavailable", decodeErrorCode(t, response, http.StatusServiceUnavailable))
}

func TestReceiptThatNamesAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	buyer, other := newParent(t, server), newParent(t, server)
	receipt := server.Store.SetSubscription(buyer.newSubscription(billing.Tier60))

	response := other.submitReceipt(t, receipt)

	assert.Equal(t, "receipt_of_other_account", decodeErrorCode(t, response, http.StatusConflict))
	assert.Equal(t, billing.TierNone, other.getBalance(t).tier)
}

func TestReceiptThatNamesNoAccountStaysWithItsFirstAccountAfterRenewal(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	first, second := newParent(t, server), newParent(t, server)
	first.purchasePlan(t, standin.NewSubscription(uuid.Nil, billing.Tier15))
	renewalReceipt := server.Store.SetSubscription(standin.NewSubscription(uuid.Nil, billing.Tier15))

	response := second.submitReceipt(t, renewalReceipt)

	assert.Equal(t, "receipt_of_other_account", decodeErrorCode(t, response, http.StatusConflict))
}

func TestOneReceiptSubmittedByParallelAccountsGrantsOnePlan(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	parents := []parent{newParent(t, server), newParent(t, server), newParent(t, server), newParent(t, server)}
	receipt := server.Store.SetSubscription(standin.NewSubscription(uuid.Nil, billing.Tier15))

	countByStatus := apitest.CountStatusesInParallel(len(parents), func(index int) apitest.Response {
		return parents[index].submitReceipt(t, receipt)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, countByStatus)
}

func TestRestoreOrReplayNeverResetsTheCount(t *testing.T) {
	t.Parallel()
	subscriber, subscription := newSubscriber(t, billing.Tier15)
	receipt := subscriber.Server.Store.SetSubscription(subscription)

	countByStatus := apitest.CountStatusesInParallel(8, func(int) apitest.Response {
		return subscriber.submitReceipt(t, receipt)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 8}, countByStatus)
	assert.Equal(t, balance{tier: billing.Tier15, planStories: 13}, subscriber.getBalance(t))
}

func TestStaleStoreResponseDoesNotRestoreASupersededPeriod(t *testing.T) {
	t.Parallel()
	subscriber, superseded := newSubscriber(t, billing.Tier60)
	subscriber.purchasePlan(t, subscriber.newSubscription(billing.Tier15))

	subscriber.purchasePlan(t, superseded)

	assert.Equal(t, balance{tier: billing.Tier15, planStories: 15}, subscriber.getBalance(t))
}

func TestReceiptOfARefundedSubscriptionEndsThePlanAndSaysSo(t *testing.T) {
	t.Parallel()
	subscriber, subscription := newSubscriber(t, billing.Tier60)
	subscription.IsActive = false

	response := subscriber.submitReceipt(t, subscriber.Server.Store.SetSubscription(subscription))

	assert.Equal(t, "subscription_inactive", decodeErrorCode(t, response, http.StatusUnprocessableEntity))
	assert.Equal(t, balance{tier: billing.TierNone}, subscriber.getBalance(t))
}

func TestFailedAcknowledgementKeepsThePlanAndIsRetriedWithinADay(t *testing.T) {
	t.Parallel()
	buyer := newParent(t, newServer(t))
	var attemptCount atomic.Int32
	subscription := buyer.newSubscription(billing.Tier15)
	subscription.Acknowledge = func(context.Context) error {
		attemptCount.Add(1)
		return errConnectionRefused
	}

	buyer.purchasePlan(t, subscription)
	buyer.advanceTime(t, day)

	assert.Equal(t, billing.Tier15, buyer.getBalance(t).tier)
	assert.EqualValues(t, 2, attemptCount.Load())
}
