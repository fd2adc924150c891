package standin

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lullaleaf/server/internal/billing"
)

// GrantPlan gives the account one month of tier, with no receipt.
func GrantPlan(db *gorm.DB, accountID uuid.UUID, tier billing.Tier) error {
	return db.Create(&billing.Entitlement{
		ID:            uuid.New(),
		AccountID:     accountID,
		Store:         "grant",
		TransactionID: uuid.NewString(),
		Tier:          tier,
		PeriodStart:   time.Now(),
		PeriodEnd:     time.Now().AddDate(0, 1, 0),
	}).Error
}
