package standin

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/billing"
)

// GrantPlan gives the account one month of tier, with no receipt. A FakeStore purchase replaces it.
func GrantPlan(db *gorm.DB, accountID uuid.UUID, tier billing.Tier) error {
	subscription := NewSubscription(accountID, tier)
	return db.Create(&billing.Entitlement{
		ID:             uuid.New(),
		AccountID:      accountID,
		Store:          FakeStoreName,
		SubscriptionID: subscription.ID,
		TransactionID:  subscription.TransactionID,
		Tier:           tier,
		PeriodStart:    subscription.PeriodStart,
		PeriodEnd:      subscription.PeriodEnd,
	}).Error
}
