// Package storeapi sends authenticated requests to an app store's JSON API.
package storeapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/oauth2"

	"lullaleaf/server/internal/billing"
)

// RequestTimeout is shorter than the app's own timeout, so the app receives the cause of a failure.
const RequestTimeout = 6 * time.Second

// Client sends requests with a bearer token.
type Client struct {
	httpClient *http.Client
}

// NewClient returns a Client that reuses each token from tokenSource until it expires.
func NewClient(tokenSource oauth2.TokenSource) *Client {
	transport := &oauth2.Transport{Source: oauth2.ReuseTokenSource(nil, tokenSource)}
	return &Client{httpClient: &http.Client{Transport: transport, Timeout: RequestTimeout}}
}

// SendRequest sends a request without a body, and decodes the response into result unless that is
// nil. The error wraps billing.ErrInvalidReceipt when the store does not know the purchase in url.
func (c *Client) SendRequest(ctx context.Context, method, url string, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, url, nil)
	if err != nil {
		return fmt.Errorf("build store request: %w", err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		// The outer error quotes url, whose purchase token must stay out of the logs.
		return fmt.Errorf("send request to %s: %w", request.Host, errors.Unwrap(err))
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return fmt.Errorf("%w: %s responded with %s", billing.ErrInvalidReceipt, request.Host, response.Status)
	default:
		return fmt.Errorf("%s responded with %s", request.Host, response.Status)
	}
	if result == nil {
		return nil
	}
	if err := json.NewDecoder(response.Body).Decode(result); err != nil {
		return fmt.Errorf("decode response of %s: %w", request.Host, err)
	}
	return nil
}
