package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// VerificationPollInterval is how often each process calls VerifyDueSubscriptions.
const VerificationPollInterval = 5 * time.Second

const (
	minVerificationInterval = time.Minute
	// maxVerificationInterval bounds the time for which a refunded plan stays usable.
	maxVerificationInterval = 6 * time.Hour
	// billingRetryDuration is the longest time for which a store retries a failed renewal.
	billingRetryDuration = 60 * 24 * time.Hour
)

// scheduleVerification returns when to query the store again about a period that ends at periodEnd:
// at intervals during the period, at its end, and then with exponential backoff. It returns nil once
// the store has stopped retrying the payment.
func scheduleVerification(periodEnd, now time.Time) *time.Time {
	timeSinceEnd := now.Sub(periodEnd)
	switch {
	case timeSinceEnd < 0:
		return new(now.Add(min(-timeSinceEnd, maxVerificationInterval)))
	case timeSinceEnd < billingRetryDuration:
		return new(now.Add(min(max(timeSinceEnd, minVerificationInterval), maxVerificationInterval)))
	default:
		return nil
	}
}

// VerifyDueSubscriptions applies the store's current state to each subscription whose verification
// is due, which is how renewals, lapses and refunds arrive. Several processes may call it at once.
// A store's failure is logged, changes no entitlement, and is retried on the same schedule.
func (s *Service) VerifyDueSubscriptions(ctx context.Context) error {
	for {
		entitlement, err := claimDueEntitlement(s.db.WithContext(ctx))
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim an entitlement for verification: %w", err)
		}
		if err := s.verifyEntitlement(ctx, entitlement); err != nil {
			s.logger.WarnContext(ctx, "verify subscription", "entitlementId", entitlement.ID, "error", err)
		}
	}
}

// claimDueEntitlement schedules the next verification of one due entitlement and returns it.
func claimDueEntitlement(db *gorm.DB) (Entitlement, error) {
	var entitlement Entitlement
	err := db.Transaction(func(tx *gorm.DB) error {
		now := time.Now()
		err := tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).
			Order("verify_at").Take(&entitlement, "verify_at <= ?", now).Error
		if err != nil {
			return err
		}
		return tx.Model(&entitlement).Update("verify_at", scheduleVerification(entitlement.PeriodEnd, now)).Error
	})
	return entitlement, err
}

func (s *Service) verifyEntitlement(ctx context.Context, entitlement Entitlement) error {
	store, isConfigured := s.storeByName[entitlement.Store]
	if !isConfigured {
		return fmt.Errorf("store %q is not configured", entitlement.Store)
	}
	subscription, err := store.FetchSubscription(ctx, entitlement.SubscriptionID)
	if err != nil {
		return err
	}
	return s.applySubscription(ctx, entitlement.AccountID, entitlement.Store, subscription)
}
