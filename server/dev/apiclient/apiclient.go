// Package apiclient calls a Lullaleaf server for the demo seed, the tests and the benchmarks.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"time"

	"github.com/google/uuid"

	"lullaleaf/server/internal/httpapi/contract"
)

var httpClient = &http.Client{
	Timeout:       time.Minute,
	Transport:     &http.Transport{MaxIdleConnsPerHost: 256, IdleConnTimeout: time.Second},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client sends requests to the server at BaseURL.
type Client struct {
	BaseURL string
	// Token, when set, is sent as the bearer token.
	Token string
	// Header overrides the default headers, which include a new Idempotency-Key for each POST.
	Header http.Header
}

// Response is an HTTP response with its whole body.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// SendRequest sends one request. A body of type []byte is sent as it is, and any other as JSON.
func (c Client) SendRequest(ctx context.Context, method, path string, body any) (Response, error) {
	content, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if method == http.MethodPost {
		request.Header.Set("Idempotency-Key", uuid.NewString())
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)

	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	content, err = io.ReadAll(response.Body)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: content}, err
}

// FetchJSON sends one request and decodes its body, if it has one. A status above 299 is an error.
func FetchJSON[T any](ctx context.Context, client Client, method, path string, body any) (T, error) {
	var result T
	response, err := client.SendRequest(ctx, method, path, body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		err = fmt.Errorf("%s %s: status %d: %s", method, path, response.StatusCode, response.Body)
	}
	if err == nil && len(response.Body) > 0 {
		err = json.Unmarshal(response.Body, &result)
	}
	return result, err
}

// SignIn returns a copy of c with a session of email. getCode returns the code that was mailed.
func (c Client) SignIn(ctx context.Context, email string, getCode func(email string) string) (Client, error) {
	_, err := FetchJSON[any](ctx, c, http.MethodPost, "/auth/code", contract.SignInCodeRequest{Email: email})
	if err != nil {
		return Client{}, err
	}
	session, err := FetchJSON[contract.Session](ctx, c, http.MethodPost, "/auth/verify",
		contract.SignInCodeVerification{Email: email, Code: getCode(email)})
	c.Token = session.Token
	return c, err
}
