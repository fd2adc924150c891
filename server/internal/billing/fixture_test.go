package billing_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/media"
	"lullaleaf/server/internal/story"
)

const (
	day = 24 * time.Hour
	// month is longer than any plan period.
	month = 32 * day
)

var (
	expectedQuotaByTier = map[billing.Tier]int{billing.Tier15: 15, billing.Tier30: 30, billing.Tier60: 60}
	discardLogger       = slog.New(slog.DiscardHandler)
)

// balance is the part of an account that billing changes.
type balance struct {
	tier                     billing.Tier
	freeStories, planStories int
}

// parent is an account on a server without a worker, so its stories stay queued.
type parent struct {
	apitest.Client
	profileID uuid.UUID
}

func newServer(t *testing.T, options ...apitest.Option) *apitest.Server {
	t.Helper()
	withoutWorker := apitest.WithEnvironment(map[string]string{"SERVER_ROLE": "api"})
	return apitest.NewServer(t, append(options, withoutWorker)...)
}

func newParent(t *testing.T, server *apitest.Server) parent {
	t.Helper()
	client := server.SignInNewParent(t)
	return parent{Client: client, profileID: client.CreateProfile(t).ID}
}

// newSubscriber returns a parent who has used the free stories and two stories of a plan of tier.
func newSubscriber(t *testing.T, tier billing.Tier) (parent, billing.Subscription) {
	t.Helper()
	subscriber := newParent(t, newServer(t))
	subscription := subscriber.newSubscription(tier)
	subscriber.purchasePlan(t, subscription)
	subscriber.createStories(t, billing.FreeStoryCount+2)
	return subscriber, subscription
}

func (p parent) newSubscription(tier billing.Tier) billing.Subscription {
	return standin.NewSubscription(p.AccountID, tier)
}

func (p parent) submitReceipt(t *testing.T, receipt contract.ReceiptInput) apitest.Response {
	t.Helper()
	return p.Send(t, http.MethodPost, "/billing/receipts", receipt)
}

func (p parent) purchasePlan(t *testing.T, subscription billing.Subscription) {
	t.Helper()
	apitest.RequireStatus(t, p.submitReceipt(t, p.Server.Store.SetSubscription(subscription)), http.StatusOK)
}

func (p parent) getBalance(t *testing.T) balance {
	t.Helper()
	account := p.GetAccount(t)
	return balance{billing.Tier(account.Tier), account.FreeStoriesRemaining, account.PlanStoriesRemaining}
}

func (p parent) postStory(t *testing.T) apitest.Response {
	t.Helper()
	return p.PostStory(t, apitest.NewStoryInput(p.profileID))
}

func (p parent) createStories(t *testing.T, storyCount int) []contract.Story {
	t.Helper()
	stories := make([]contract.Story, storyCount)
	for index := range stories {
		stories[index] = p.CreateStory(t, apitest.NewStoryInput(p.profileID))
	}
	return stories
}

// failStory does what a worker does when generation fails.
func (p parent) failStory(t *testing.T, storyID uuid.UUID) {
	t.Helper()
	files, err := media.OpenStore(p.Server.Environment["MEDIA_DIRECTORY"])
	require.NoError(t, err)
	defer files.Close()
	stories := story.NewService(p.Server.DB, files, nil, nil, nil, discardLogger)
	attempt, err := stories.ClaimStory(t.Context(), storyID)
	require.NoError(t, err)
	require.NoError(t, attempt.FailStory(t.Context(), story.FailureGeneration))
}

// renewPlan passes the end of the period, with a new period of tier in the store.
func (p parent) renewPlan(t *testing.T, tier billing.Tier) billing.Subscription {
	t.Helper()
	renewal := p.newSubscription(tier)
	p.Server.Store.SetSubscription(renewal)
	p.advanceTime(t, month)
	return renewal
}

// deactivatePlan makes the store report the plan as inactive, and then advances time by duration.
func (p parent) deactivatePlan(t *testing.T, duration time.Duration) {
	t.Helper()
	subscription := p.newSubscription(billing.Tier15)
	subscription.IsActive = false
	p.Server.Store.SetSubscription(subscription)
	p.advanceTime(t, duration)
}

// advanceTime ages the parent's entitlements by duration and runs the verifications that become due.
func (p parent) advanceTime(t *testing.T, duration time.Duration) {
	t.Helper()
	p.advanceTimeWithStore(t, duration, p.Server.Store)
}

func (p parent) advanceTimeWithStore(t *testing.T, duration time.Duration, store billing.Store) {
	t.Helper()
	// One transaction hides the due rows from the server's own periodic verification.
	require.NoError(t, p.Server.DB.Transaction(func(tx *gorm.DB) error {
		updates := map[string]any{}
		for _, column := range []string{"period_start", "period_end", "verify_at"} {
			updates[column] = gorm.Expr(column+" - make_interval(secs => ?)", duration.Seconds())
		}
		require.NoError(t, tx.Model(&billing.Entitlement{}).Where("account_id = ?", p.AccountID).Updates(updates).Error)
		service := billing.NewService(tx, map[string]billing.Store{standin.FakeStoreName: store}, discardLogger)
		return service.VerifyDueSubscriptions(t.Context())
	}))
}

func decodeErrorCode(t *testing.T, response apitest.Response, expectedStatus int) string {
	t.Helper()
	return apitest.DecodeBody[contract.Error](t, response, expectedStatus).Code
}
