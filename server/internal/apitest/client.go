package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/apiclient"
	"lullaleaf/server/internal/httpapi/contract"
)

// Response is an HTTP response with its whole body.
type Response = apiclient.Response

// Client sends requests as one parent, or with no session.
type Client struct {
	apiclient.Client
	Server    *Server
	Email     string
	AccountID uuid.UUID
}

// NewSignedInClient starts a server and returns the client of a new account on it.
func NewSignedInClient(t *testing.T, options ...Option) Client {
	t.Helper()
	return NewServer(t, options...).SignInNewParent(t)
}

// NewClient returns a client with no session.
func (s *Server) NewClient() Client {
	return Client{Client: apiclient.Client{BaseURL: s.URL}, Server: s}
}

// SignInNewParent returns the client of a new account.
func (s *Server) SignInNewParent(t *testing.T) Client {
	t.Helper()
	return s.SignIn(t, uuid.NewString()+"@example.com")
}

// SignIn returns a client with a new session of email.
func (s *Server) SignIn(t *testing.T, email string) Client {
	t.Helper()
	signedIn, err := s.NewClient().SignIn(t.Context(), email, s.Mailbox.GetCode)
	require.NoError(t, err)
	client := Client{Client: signedIn, Server: s, Email: email}
	client.AccountID = client.GetAccount(t).ID
	return client
}

// WithHeader returns a copy of c that overrides one header.
func (c Client) WithHeader(name, value string) Client {
	c.Header = http.Header{}
	c.Header.Set(name, value)
	return c
}

// Send sends one request, and fails the test unless the response conforms to openapi.yaml. A body of
// type []byte is sent as it is, and any other as JSON. It can be called from any goroutine.
func (c Client) Send(t *testing.T, method, path string, body any) Response {
	t.Helper()
	response, err := c.SendRequest(t.Context(), method, path, body)
	if assert.NoError(t, err) {
		assert.NoError(t, validateResponse(t.Context(), method, path, response), "%s %s", method, path)
	}
	return response
}

// DecodeBody requires expectedStatus and returns the JSON body of response.
func DecodeBody[T any](t *testing.T, response Response, expectedStatus int) T {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// AssertFieldError asserts that response is a 422 that names expectedField and expectedCode.
func AssertFieldError(t *testing.T, response Response, expectedField, expectedCode string) {
	t.Helper()
	actual := DecodeBody[contract.Error](t, response, http.StatusUnprocessableEntity)
	assert.Equal(t, expectedField, actual.Field)
	assert.Equal(t, expectedCode, actual.Code)
	assert.NotEmpty(t, actual.Message)
}

// RequireStatus ends the test unless response has expectedStatus.
func RequireStatus(t *testing.T, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, "body: %.500s", response.Body)
}

// CountStatusesInParallel calls send requestCount times at once, and counts the responses by status.
func CountStatusesInParallel(requestCount int, send func(index int) Response) map[int]int {
	responses := make([]Response, requestCount)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()

	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.StatusCode]++
	}
	return countByStatus
}
