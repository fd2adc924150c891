package billing

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/account"
	"lullaleaf/server/internal/apperror"
)

var (
	errNoFreeCredits = apperror.New(apperror.KindNoCredits, "no_credits",
		"You’ve used your three free stories. Choose a plan to make more.")
	errNoPlanCredits = apperror.New(apperror.KindNoCredits, "no_credits",
		"You’ve made all of this month’s stories. More arrive when your plan renews.")
)

// Credit identifies the counter that one story was charged to.
type Credit struct {
	AccountID uuid.UUID
	// EntitlementID is nil for a free credit.
	EntitlementID *uuid.UUID
}

// ReserveCredit charges one story to the free credits or, when none remains, to the current period.
// tx must hold the account's lock.
func ReserveCredit(tx *gorm.DB, accountID uuid.UUID) (Credit, error) {
	allowance, err := FindAllowance(tx, accountID)
	if err != nil {
		return Credit{}, err
	}

	credit := Credit{AccountID: accountID}
	if allowance.FreeStoriesRemaining == 0 {
		if allowance.Tier == TierNone {
			return Credit{}, errNoFreeCredits
		}
		if allowance.PlanStoriesRemaining == 0 {
			return Credit{}, errNoPlanCredits
		}
		credit.EntitlementID = &allowance.entitlementID
	}
	return credit, addUsedStories(tx, credit, 1)
}

// RefundCredit returns credit to the counter that was charged, even if that period has ended.
// tx must hold the account's lock.
func RefundCredit(tx *gorm.DB, credit Credit) error {
	return addUsedStories(tx, credit, -1)
}

func addUsedStories(tx *gorm.DB, credit Credit, delta int) error {
	var err error
	if credit.EntitlementID == nil {
		err = tx.Model(&account.Account{}).Where("id = ?", credit.AccountID).
			Update("free_stories_used", gorm.Expr("free_stories_used + ?", delta)).Error
	} else {
		err = tx.Model(&Entitlement{}).Where("id = ?", *credit.EntitlementID).
			Update("stories_used_in_period", gorm.Expr("stories_used_in_period + ?", delta)).Error
	}
	if err != nil {
		return fmt.Errorf("add %d to used stories of account %s: %w", delta, credit.AccountID, err)
	}
	return nil
}
