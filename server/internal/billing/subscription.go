package billing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lullaleaf/server/internal/apperror"
)

var errOtherAccount = apperror.New(apperror.KindConflict, "receipt_of_other_account",
	"This plan belongs to another Lullaleaf account. Sign in with the email you used when you bought it.")

// checkOwner returns errOtherAccount unless subscription names the account or, when it names none,
// no other account has submitted it.
func checkOwner(tx *gorm.DB, accountID uuid.UUID, storeName string, subscription Subscription) error {
	if subscription.AccountID == accountID {
		return nil
	}
	if subscription.AccountID != uuid.Nil {
		return errOtherAccount
	}
	var rowCount int64
	err := selectEntitlements(tx, storeName, subscription).Where("account_id <> ?", accountID).Count(&rowCount).Error
	if err != nil {
		return fmt.Errorf("count entitlements of other accounts than %s: %w", accountID, err)
	}
	if rowCount > 0 {
		return errOtherAccount
	}
	return nil
}

// grantEntitlement makes the period of subscription current. A transaction that was granted before
// keeps its count of used stories.
func grantEntitlement(tx *gorm.DB, accountID uuid.UUID, storeName string, subscription Subscription) error {
	entitlement, err := findOrCreateEntitlement(tx, accountID, storeName, subscription)
	if err != nil {
		return err
	}
	if entitlement.AccountID != accountID {
		return errOtherAccount
	}
	if entitlement.IsSuperseded {
		return nil
	}

	err = tx.Model(&entitlement).Updates(map[string]any{
		"subscription_id": subscription.ID,
		"tier":            subscription.Tier,
		"period_end":      subscription.PeriodEnd,
		"verify_at":       scheduleVerification(subscription.PeriodEnd, time.Now()),
	}).Error
	if err != nil {
		return fmt.Errorf("update entitlement %s: %w", entitlement.ID, err)
	}
	// The App Store charges a renewal up to a day early. The previous period then runs to its end.
	err = selectEntitlements(tx, storeName, subscription).
		Where("id <> ? AND NOT is_superseded", entitlement.ID).
		Updates(map[string]any{
			"is_superseded": true,
			"period_end":    gorm.Expr("LEAST(period_end, GREATEST(now(), ?))", subscription.PeriodStart),
			"verify_at":     nil,
		}).Error
	if err != nil {
		return fmt.Errorf("supersede the entitlements before %s: %w", entitlement.ID, err)
	}
	return nil
}

func findOrCreateEntitlement(
	tx *gorm.DB, accountID uuid.UUID, storeName string, subscription Subscription,
) (Entitlement, error) {
	entitlement := Entitlement{
		ID:            uuid.New(),
		AccountID:     accountID,
		Store:         storeName,
		TransactionID: subscription.TransactionID,
		Tier:          subscription.Tier,
		PeriodStart:   subscription.PeriodStart,
		PeriodEnd:     subscription.PeriodEnd,
	}
	// The assignment changes nothing. It makes the statement lock and return an existing row.
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "store"}, {Name: "transaction_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"transaction_id"}),
	}
	if err := tx.Clauses(upsert, clause.Returning{}).Create(&entitlement).Error; err != nil {
		return Entitlement{}, fmt.Errorf("upsert entitlement of account %s: %w", accountID, err)
	}
	return entitlement, nil
}

// endEntitlements ends every running period of subscription now.
func endEntitlements(tx *gorm.DB, storeName string, subscription Subscription) error {
	err := tx.Model(&Entitlement{}).
		Where("store = ? AND subscription_id = ? AND period_end > now()", storeName, subscription.ID).
		Update("period_end", gorm.Expr("now()")).Error
	if err != nil {
		return fmt.Errorf("end entitlements of transaction %s: %w", subscription.TransactionID, err)
	}
	return nil
}

// selectEntitlements limits a query to the periods of subscription and of the one that it replaced.
func selectEntitlements(tx *gorm.DB, storeName string, subscription Subscription) *gorm.DB {
	return tx.Model(&Entitlement{}).
		Where("store = ? AND subscription_id IN ?", storeName, subscription.listLinkedIDs())
}
