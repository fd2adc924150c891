package standin

import (
	"context"
	"crypto/rand"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/httpapi/contract"
)

// FakeStoreName is the value of `store` in a FakeStore's receipts.
const FakeStoreName = "fake_store"

// FakeStore is a billing.Store that holds its subscriptions in memory and never renews them.
type FakeStore struct {
	subscriptionByID        sync.Map
	subscriptionIDByReceipt sync.Map
}

// NewSubscription returns a paid month of tier that starts now. An account has one subscription id, so
// each new month replaces the previous one.
func NewSubscription(accountID uuid.UUID, tier billing.Tier) billing.Subscription {
	now := time.Now()
	return billing.Subscription{
		ID:            accountID.String(),
		AccountID:     accountID,
		TransactionID: uuid.NewString(),
		Tier:          tier,
		PeriodStart:   now,
		PeriodEnd:     now.AddDate(0, 1, 0),
		IsActive:      true,
	}
}

// GetStoreByName returns the value of app.Dependencies.StoreByName that holds only s.
func (s *FakeStore) GetStoreByName() map[string]billing.Store {
	return map[string]billing.Store{FakeStoreName: s}
}

// SetSubscription replaces the state of subscription.ID, and returns a new receipt for it.
func (s *FakeStore) SetSubscription(subscription billing.Subscription) contract.ReceiptInput {
	receipt := rand.Text()
	s.subscriptionByID.Store(subscription.ID, subscription)
	s.subscriptionIDByReceipt.Store(receipt, subscription.ID)
	return contract.ReceiptInput{Store: FakeStoreName, Receipt: receipt}
}

// VerifyReceipt implements billing.Store.
func (s *FakeStore) VerifyReceipt(ctx context.Context, receipt string) (billing.Subscription, error) {
	subscriptionID, isKnown := s.subscriptionIDByReceipt.Load(receipt)
	if !isKnown {
		return billing.Subscription{}, billing.ErrInvalidReceipt
	}
	return s.FetchSubscription(ctx, subscriptionID.(string))
}

// FetchSubscription implements billing.Store.
func (s *FakeStore) FetchSubscription(_ context.Context, subscriptionID string) (billing.Subscription, error) {
	subscription, isKnown := s.subscriptionByID.Load(subscriptionID)
	if !isKnown {
		return billing.Subscription{}, fmt.Errorf("fake subscription %s predates this process", subscriptionID)
	}
	return subscription.(billing.Subscription), nil
}
