// Package googleplay verifies purchase tokens with the Google Play Developer API.
package googleplay

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"

	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/billing/storeapi"
)

// StoreName is the value of `store` in a submitted receipt.
const StoreName = "google_play"

// purchaseTokenPattern also ensures that a token is exactly one segment of a URL's path.
var purchaseTokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

// activeStates includes a cancelled subscription, which is paid for until its expiry time.
var activeStates = []string{
	"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED",
}

type subscriptionPurchase struct {
	SubscriptionState          string `json:"subscriptionState"`
	AcknowledgementState       string `json:"acknowledgementState"`
	LinkedPurchaseToken        string `json:"linkedPurchaseToken"`
	ExternalAccountIdentifiers struct {
		AccountID uuid.UUID `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
	LineItems []lineItem `json:"lineItems"`
}

type lineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
	OrderID    string    `json:"latestSuccessfulOrderId"`
}

// findCurrentItem returns the item that expires last. A deferred plan change has two items, and the
// new one has no expiry time until it takes effect.
func (p subscriptionPurchase) findCurrentItem() lineItem {
	var current lineItem
	for _, item := range p.LineItems {
		if !item.ExpiryTime.Before(current.ExpiryTime) {
			current = item
		}
	}
	return current
}

// Verifier is the billing.Store of Google Play.
type Verifier struct {
	purchasesURL string
	client       *storeapi.Client
}

// VerifyReceipt takes a purchase token, which is also the subscription's id.
func (v *Verifier) VerifyReceipt(ctx context.Context, receipt string) (billing.Subscription, error) {
	if !purchaseTokenPattern.MatchString(receipt) {
		return billing.Subscription{}, fmt.Errorf("%w: malformed purchase token", billing.ErrInvalidReceipt)
	}
	return v.FetchSubscription(ctx, receipt)
}

// FetchSubscription calls purchases.subscriptionsv2.get.
func (v *Verifier) FetchSubscription(ctx context.Context, purchaseToken string) (billing.Subscription, error) {
	var purchase subscriptionPurchase
	purchaseURL := v.purchasesURL + "/subscriptionsv2/tokens/" + purchaseToken
	if err := v.client.SendRequest(ctx, http.MethodGet, purchaseURL, &purchase); err != nil {
		return billing.Subscription{}, fmt.Errorf("get subscription purchase: %w", err)
	}
	item := purchase.findCurrentItem()
	tier, isKnown := billing.TierByProductID[item.ProductID]
	if !isKnown {
		return billing.Subscription{}, fmt.Errorf("%w: productId %q is not a plan",
			billing.ErrInvalidReceipt, item.ProductID)
	}

	now := time.Now()
	isPaid := item.OrderID != "" && item.ExpiryTime.After(now)
	subscription := billing.Subscription{
		ID:            purchaseToken,
		ReplacedID:    purchase.LinkedPurchaseToken,
		AccountID:     purchase.ExternalAccountIdentifiers.AccountID,
		TransactionID: item.OrderID,
		Tier:          tier,
		// The API's startTime is that of the first period, so a period starts when its order is seen.
		PeriodStart: now,
		PeriodEnd:   item.ExpiryTime,
		IsActive:    isPaid && slices.Contains(activeStates, purchase.SubscriptionState),
	}
	// Google Play refunds a purchase that is not acknowledged within three days.
	if subscription.IsActive && purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING" {
		acknowledgeURL := fmt.Sprintf("%s/subscriptions/%s/tokens/%s:acknowledge",
			v.purchasesURL, item.ProductID, purchaseToken)
		subscription.Acknowledge = func(ctx context.Context) error {
			return v.client.SendRequest(ctx, http.MethodPost, acknowledgeURL, nil)
		}
	}
	return subscription, nil
}
