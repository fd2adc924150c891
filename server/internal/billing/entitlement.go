package billing

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Entitlement is one paid period of a plan, identified by Store and TransactionID.
type Entitlement struct {
	ID                  uuid.UUID
	AccountID           uuid.UUID
	Store               string
	TransactionID       string
	Tier                Tier
	PeriodStart         time.Time
	PeriodEnd           time.Time
	StoriesUsedInPeriod int
	SubscriptionID      string
	// IsSuperseded is true once a later transaction has replaced this one.
	IsSuperseded bool
	// VerifyAt is when to query the store again, or nil for never.
	VerifyAt *time.Time
}

// findCurrentEntitlement returns the entitlement with the highest tier among those whose period has
// not ended. Without one it returns an entitlement of TierNone, which has no credits.
func findCurrentEntitlement(db *gorm.DB, accountID uuid.UUID) (Entitlement, error) {
	var entitlement Entitlement
	err := db.Order("tier DESC, period_start").
		Take(&entitlement, "account_id = ? AND period_end > now()", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Entitlement{Tier: TierNone}, nil
	}
	if err != nil {
		return Entitlement{}, fmt.Errorf("find entitlement of account %s: %w", accountID, err)
	}
	return entitlement, nil
}
