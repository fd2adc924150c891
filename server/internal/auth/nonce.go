package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"gorm.io/gorm"

	"lullaleaf/server/internal/apperror"
)

const nonceLifetime = 10 * time.Minute

var errInvalidNonce = apperror.NewInvalidField("idToken", "invalid_nonce",
	"That sign-in took too long or was already used. Please try again.")

type nonce struct {
	Value     string
	ExpiresAt time.Time
}

// CreateNonce returns a value that one provider sign-in can use within nonceLifetime.
func (s *Service) CreateNonce(ctx context.Context) (string, error) {
	issued := nonce{Value: rand.Text(), ExpiresAt: time.Now().Add(nonceLifetime)}
	if err := s.db.WithContext(ctx).Create(&issued).Error; err != nil {
		return "", fmt.Errorf("create nonce: %w", err)
	}
	return issued.Value, nil
}

func consumeNonce(tx *gorm.DB, value string) error {
	deletion := tx.Delete(&nonce{}, "value = ? AND expires_at > now()", value)
	if deletion.Error != nil {
		return fmt.Errorf("consume nonce: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return errInvalidNonce
	}
	return nil
}
