package billing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lullaleaf/server/internal/apperror"
)

// ErrInvalidReceipt reports a receipt that is forged, unknown to the store, or for another product.
var ErrInvalidReceipt = apperror.NewInvalidField("receipt", "invalid_receipt",
	"The store didn’t recognise this purchase. If you were charged, choose Restore.")

// TierByProductID holds the subscription products, which have the same ids in both stores.
var TierByProductID = map[string]Tier{
	"lullaleaf.t15.monthly": Tier15,
	"lullaleaf.t30.monthly": Tier30,
	"lullaleaf.t60.monthly": Tier60,
}

// Store is an app store's server API. Both methods return the subscription's current state, however
// old their argument is. An error that does not wrap ErrInvalidReceipt is treated as temporary.
type Store interface {
	VerifyReceipt(ctx context.Context, receipt string) (Subscription, error)
	FetchSubscription(ctx context.Context, subscriptionID string) (Subscription, error)
}

// Subscription is the latest period of a subscription, as its store reports it.
type Subscription struct {
	// ID stays the same across renewals.
	ID string
	// ReplacedID is the ID of the subscription that this one replaced in a plan change, if any.
	ReplacedID string
	// AccountID is the account that the app attached to the purchase. It is uuid.Nil for a purchase
	// made outside the app, such as a redeemed offer code.
	AccountID uuid.UUID
	// TransactionID identifies the payment for this period.
	TransactionID string
	Tier          Tier
	PeriodStart   time.Time
	// PeriodEnd includes a billing grace period.
	PeriodEnd time.Time
	// IsActive is false when the subscription is unpaid, paused, expired or refunded.
	IsActive bool
	// Acknowledge tells the store that the plan was granted. It is nil when the store needs no notice.
	Acknowledge func(ctx context.Context) error
}

// listLinkedIDs returns ID, and ReplacedID when it is set.
func (s Subscription) listLinkedIDs() []string {
	if s.ReplacedID == "" {
		return []string{s.ID}
	}
	return []string{s.ID, s.ReplacedID}
}
