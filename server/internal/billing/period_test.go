package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/httpapi/contract"
)

func TestAcceptanceCheck6OutOfCreditsReturns402UntilAPlanIsBought(t *testing.T) {
	t.Parallel()
	buyer := newParent(t, newServer(t))
	buyer.createStories(t, billing.FreeStoryCount)

	responseBeforePurchase := buyer.postStory(t)
	buyer.purchasePlan(t, buyer.newSubscription(billing.Tier15))
	responseAfterPurchase := buyer.postStory(t)

	assert.Equal(t, "no_credits", decodeErrorCode(t, responseBeforePurchase, http.StatusPaymentRequired))
	assert.Equal(t, http.StatusCreated, responseAfterPurchase.StatusCode)
}

func TestFreeStoriesAreUsedBeforePlanCredits(t *testing.T) {
	t.Parallel()
	buyer := newParent(t, newServer(t))
	buyer.purchasePlan(t, buyer.newSubscription(billing.Tier15))

	buyer.createStories(t, 2)

	assert.Equal(t, balance{tier: billing.Tier15, freeStories: 1, planStories: 15}, buyer.getBalance(t))
}

func TestRenewalIsFoundAtThePeriodEndAndNothingRollsOver(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier15)

	subscriber.renewPlan(t, billing.Tier15)

	assert.Equal(t, balance{tier: billing.Tier15, planStories: 15}, subscriber.getBalance(t))
}

func TestUpgradeStartsANewPeriodAtOnce(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier15)

	subscriber.purchasePlan(t, subscriber.newSubscription(billing.Tier60))

	assert.Equal(t, balance{tier: billing.Tier60, planStories: 60}, subscriber.getBalance(t))
}

func TestDowngradeChargedEarlyTakesEffectAtThePeriodEnd(t *testing.T) {
	t.Parallel()
	subscriber, current := newSubscriber(t, billing.Tier60)
	downgrade := subscriber.newSubscription(billing.Tier15)
	downgrade.PeriodStart, downgrade.PeriodEnd = current.PeriodEnd, current.PeriodEnd.Add(month)

	subscriber.purchasePlan(t, downgrade)
	balanceBeforePeriodEnd := subscriber.getBalance(t)
	subscriber.advanceTime(t, month)

	assert.Equal(t, balance{tier: billing.Tier60, planStories: 58}, balanceBeforePeriodEnd)
	assert.Equal(t, balance{tier: billing.Tier15, planStories: 15}, subscriber.getBalance(t))
}

func TestPlanChangeWithANewSubscriptionIDEndsTheReplacedSubscription(t *testing.T) {
	t.Parallel()
	subscriber, replaced := newSubscriber(t, billing.Tier60)
	replacement := subscriber.newSubscription(billing.Tier15)
	replacement.ID, replacement.ReplacedID = "new-purchase-token", replaced.ID

	subscriber.purchasePlan(t, replacement)

	assert.Equal(t, balance{tier: billing.Tier15, planStories: 15}, subscriber.getBalance(t))
}

func TestSecondSubscriptionOfALowerTierAddsNoCredits(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier30)
	second := subscriber.newSubscription(billing.Tier15)
	second.ID = "subscription-of-another-phone"

	subscriber.purchasePlan(t, second)

	assert.Equal(t, balance{tier: billing.Tier30, planStories: 28}, subscriber.getBalance(t))
}

func TestLapseRemovesTheTierAndItsUnusedCredits(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier30)

	subscriber.deactivatePlan(t, month)

	assert.Equal(t, balance{tier: billing.TierNone}, subscriber.getBalance(t))
	assert.Equal(t, http.StatusPaymentRequired, subscriber.postStory(t).StatusCode)
}

func TestLapsedParentKeepsEveryBook(t *testing.T) {
	t.Parallel()
	subscriber := newParent(t, apitest.NewServer(t))
	subscriber.purchasePlan(t, subscriber.newSubscription(billing.Tier15))
	for _, created := range subscriber.createStories(t, billing.FreeStoryCount+1) {
		subscriber.WaitUntilFinished(t, created.ID)
	}

	subscriber.deactivatePlan(t, month)

	stories := subscriber.ListStories(t, "").Stories
	assert.Len(t, stories, 4)
	for _, story := range stories {
		assert.Equal(t, http.StatusOK, subscriber.Send(t, http.MethodGet, story.Pages[5].ImageURL, nil).StatusCode)
	}
}

func TestRefundEndsThePlanBeforeThePeriodEnd(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier60)

	subscriber.deactivatePlan(t, 6*time.Hour)

	assert.Equal(t, balance{tier: billing.TierNone}, subscriber.getBalance(t))
}

func TestReversedRefundRestoresThePeriodWithItsCount(t *testing.T) {
	t.Parallel()
	subscriber, subscription := newSubscriber(t, billing.Tier15)
	subscriber.deactivatePlan(t, day)

	subscriber.Server.Store.SetSubscription(subscription)
	subscriber.advanceTime(t, day)

	assert.Equal(t, balance{tier: billing.Tier15, planStories: 13}, subscriber.getBalance(t))
}

func TestGracePeriodKeepsThePlanWithoutNewCredits(t *testing.T) {
	t.Parallel()
	subscriber, subscription := newSubscriber(t, billing.Tier15)
	subscription.PeriodEnd = time.Now().Add(16 * day)
	subscriber.Server.Store.SetSubscription(subscription)

	subscriber.advanceTime(t, month)

	assert.Equal(t, balance{tier: billing.Tier15, planStories: 13}, subscriber.getBalance(t))
}

func TestPaymentRecoveredAfterALapseRenewsThePlanWithoutARestore(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier15)
	subscriber.deactivatePlan(t, month)

	subscriber.renewPlan(t, billing.Tier15)

	assert.Equal(t, balance{tier: billing.Tier15, planStories: 15}, subscriber.getBalance(t))
}

func TestStoreOutageDuringThePeriodKeepsThePlan(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier15)

	subscriber.advanceTimeWithStore(t, day, unreachableStore{})

	assert.Equal(t, balance{tier: billing.Tier15, planStories: 13}, subscriber.getBalance(t))
}

func TestStoreOutageAtThePeriodEndDelaysTheRenewal(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier15)
	subscriber.Server.Store.SetSubscription(subscriber.newSubscription(billing.Tier15))

	subscriber.advanceTimeWithStore(t, month, unreachableStore{})
	balanceDuringOutage := subscriber.getBalance(t)
	subscriber.advanceTime(t, 6*time.Hour)

	assert.Equal(t, balance{tier: billing.TierNone}, balanceDuringOutage)
	assert.Equal(t, balance{tier: billing.Tier15, planStories: 15}, subscriber.getBalance(t))
}

func TestStoryThatFailsAfterItsPeriodEndedAddsNoCreditToTheNextPeriod(t *testing.T) {
	t.Parallel()
	subscriber, _ := newSubscriber(t, billing.Tier15)
	storyID := subscriber.createStories(t, 1)[0].ID
	subscriber.renewPlan(t, billing.Tier15)
	subscriber.createStories(t, 1)

	subscriber.failStory(t, storyID)

	assert.Equal(t, contract.StoryStatusFailed, subscriber.GetStory(t, storyID).Status)
	assert.Equal(t, balance{tier: billing.Tier15, planStories: 14}, subscriber.getBalance(t))
}
