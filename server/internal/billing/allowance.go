package billing

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/account"
)

// Allowance is what an account can use now.
type Allowance struct {
	Account              account.Account
	Tier                 Tier
	FreeStoriesRemaining int
	PlanStoriesRemaining int
	// TalkStartsRemaining is nil when the tier has no limit.
	TalkStartsRemaining *int
	// PeriodEnd is nil for TierNone.
	PeriodEnd *time.Time

	entitlementID uuid.UUID
}

// FindAllowance returns the current allowance of the account. The result stays valid for as long as
// db holds the account's lock.
func FindAllowance(db *gorm.DB, accountID uuid.UUID) (Allowance, error) {
	parent, err := account.Find(db, accountID)
	if err != nil {
		return Allowance{}, err
	}
	entitlement, err := findCurrentEntitlement(db, accountID)
	if err != nil {
		return Allowance{}, err
	}

	allowance := Allowance{
		Account:              parent,
		Tier:                 entitlement.Tier,
		FreeStoriesRemaining: FreeStoryCount - parent.FreeStoriesUsed,
		PlanStoriesRemaining: max(0, storyQuotaByTier[entitlement.Tier]-entitlement.StoriesUsedInPeriod),
		entitlementID:        entitlement.ID,
	}
	if entitlement.Tier != TierNone {
		allowance.PeriodEnd = new(entitlement.PeriodEnd.UTC())
	}
	if !entitlement.Tier.HasUnlimitedTalk() {
		allowance.TalkStartsRemaining = new(FreeTalkStartCount - parent.FreeTalkUsed)
	}
	return allowance, nil
}
