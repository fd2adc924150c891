// Package appstore verifies StoreKit 2 transactions with the App Store Server API.
package appstore

import (
	"context"
	"crypto/x509"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"

	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/billing/storeapi"
)

// StoreName is the value of `store` in a submitted receipt.
const StoreName = "app_store"

// The statuses that grant a plan. The others are 2 (expired), 3 (billing retry) and 5 (revoked).
const (
	statusActive      = 1
	statusGracePeriod = 4
)

type transaction struct {
	signedPayload
	TransactionID         string    `json:"transactionId"`
	OriginalTransactionID string    `json:"originalTransactionId"`
	BundleID              string    `json:"bundleId"`
	Environment           string    `json:"environment"`
	ProductID             string    `json:"productId"`
	AppAccountToken       uuid.UUID `json:"appAccountToken"`
	PurchaseDate          int64     `json:"purchaseDate"`
	ExpiresDate           int64     `json:"expiresDate"`
	RevocationDate        int64     `json:"revocationDate"`
	IsUpgraded            bool      `json:"isUpgraded"`
}

// getSubscriptionID includes the environment, which selects the API that knows the subscription.
func (t transaction) getSubscriptionID() string {
	return t.Environment + "/" + t.OriginalTransactionID
}

type renewalInfo struct {
	signedPayload
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

type subscriptionStatus struct {
	OriginalTransactionID string `json:"originalTransactionId"`
	Status                int    `json:"status"`
	SignedTransactionInfo string `json:"signedTransactionInfo"`
	SignedRenewalInfo     string `json:"signedRenewalInfo"`
}

type statusResponse struct {
	Groups []struct {
		LastTransactions []subscriptionStatus `json:"lastTransactions"`
	} `json:"data"`
}

// Verifier is the billing.Store of the App Store.
type Verifier struct {
	bundleID            string
	roots               *x509.CertPool
	apiURLByEnvironment map[string]string
	client              *storeapi.Client
}

// VerifyReceipt takes the JWS of a transaction. A refunded or outdated transaction keeps a valid
// signature, so the receipt only identifies the subscription and the API supplies its state.
func (v *Verifier) VerifyReceipt(ctx context.Context, receipt string) (billing.Subscription, error) {
	purchase, err := v.parseTransaction(receipt)
	if err != nil {
		return billing.Subscription{}, fmt.Errorf("%w: %w", billing.ErrInvalidReceipt, err)
	}
	return v.FetchSubscription(ctx, purchase.getSubscriptionID())
}

// FetchSubscription calls Get All Subscription Statuses.
func (v *Verifier) FetchSubscription(ctx context.Context, subscriptionID string) (billing.Subscription, error) {
	environment, originalTransactionID, _ := strings.Cut(subscriptionID, "/")
	apiURL, isAllowed := v.apiURLByEnvironment[environment]
	if !isAllowed {
		return billing.Subscription{}, fmt.Errorf("%w: environment %q is not allowed",
			billing.ErrInvalidReceipt, environment)
	}
	var response statusResponse
	statusURL := apiURL + "/inApps/v1/subscriptions/" + url.PathEscape(originalTransactionID)
	if err := v.client.SendRequest(ctx, http.MethodGet, statusURL, &response); err != nil {
		return billing.Subscription{}, fmt.Errorf("get status of subscription %s: %w", subscriptionID, err)
	}
	for _, group := range response.Groups {
		for _, status := range group.LastTransactions {
			if status.OriginalTransactionID == originalTransactionID {
				return v.convertStatus(status)
			}
		}
	}
	return billing.Subscription{}, fmt.Errorf("%w: subscription %s has no status",
		billing.ErrInvalidReceipt, subscriptionID)
}

func (v *Verifier) convertStatus(status subscriptionStatus) (billing.Subscription, error) {
	latest, err := v.parseTransaction(status.SignedTransactionInfo)
	if err != nil {
		return billing.Subscription{}, fmt.Errorf("parse signedTransactionInfo: %w", err)
	}
	periodEnd := latest.ExpiresDate
	if status.Status == statusGracePeriod {
		var renewal renewalInfo
		if err := parseJWS(status.SignedRenewalInfo, v.roots, &renewal); err != nil {
			return billing.Subscription{}, fmt.Errorf("parse signedRenewalInfo: %w", err)
		}
		periodEnd = renewal.GracePeriodExpiresDate
	}
	hasActiveStatus := status.Status == statusActive || status.Status == statusGracePeriod
	return billing.Subscription{
		ID:            latest.getSubscriptionID(),
		AccountID:     latest.AppAccountToken,
		TransactionID: latest.TransactionID,
		Tier:          billing.TierByProductID[latest.ProductID],
		PeriodStart:   time.UnixMilli(latest.PurchaseDate),
		PeriodEnd:     time.UnixMilli(periodEnd),
		IsActive:      hasActiveStatus && latest.RevocationDate == 0 && !latest.IsUpgraded,
	}, nil
}

func (v *Verifier) parseTransaction(jws string) (transaction, error) {
	var result transaction
	if err := parseJWS(jws, v.roots, &result); err != nil {
		return transaction{}, err
	}
	if result.BundleID != v.bundleID {
		return transaction{}, fmt.Errorf("bundleId is %q, expected %q", result.BundleID, v.bundleID)
	}
	if _, isKnown := billing.TierByProductID[result.ProductID]; !isKnown {
		return transaction{}, fmt.Errorf("productId %q is not a plan", result.ProductID)
	}
	return result, nil
}
