package talk

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/billing"
)

var (
	errNoStartsRemaining = apperror.New(apperror.KindForbidden, "tier_too_low",
		"You’ve used your free talk activities. Plans with 30 or 60 stories have no limit.")
	errStartIDReused = apperror.New(apperror.KindConflict, "idempotency_key_reused",
		"We couldn’t start this activity. Please open it again from the list.")
)

// talkUse is a row of table talk_uses.
type talkUse struct {
	ID         uuid.UUID
	AccountID  uuid.UUID
	ActivityID string
	StartedAt  time.Time `gorm:"autoCreateTime"`
}

// recordUse counts use unless the account has a row with its ID. tx must hold the account's lock.
func recordUse(tx *gorm.DB, use talkUse) error {
	var existing talkUse
	err := tx.Take(&existing, "account_id = ? AND id = ?", use.AccountID, use.ID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return insertUse(tx, use)
	case err != nil:
		return fmt.Errorf("find talk use %s: %w", use.ID, err)
	case existing.ActivityID != use.ActivityID:
		return errStartIDReused
	default:
		return nil
	}
}

func insertUse(tx *gorm.DB, use talkUse) error {
	if err := chargeStart(tx, use.AccountID); err != nil {
		return err
	}
	if err := tx.Create(&use).Error; err != nil {
		return fmt.Errorf("insert talk use %s: %w", use.ID, err)
	}
	return nil
}

// chargeStart uses one free start, unless the account's tier has no limit.
func chargeStart(tx *gorm.DB, accountID uuid.UUID) error {
	allowance, err := billing.FindAllowance(tx, accountID)
	if err != nil || allowance.TalkStartsRemaining == nil {
		return err
	}
	if *allowance.TalkStartsRemaining == 0 {
		return errNoStartsRemaining
	}
	err = tx.Model(&allowance.Account).Update("free_talk_used", allowance.Account.FreeTalkUsed+1).Error
	if err != nil {
		return fmt.Errorf("charge talk start of account %s: %w", accountID, err)
	}
	return nil
}
