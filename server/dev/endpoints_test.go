package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lullaleaf/server/dev/standin"
)

func TestDevEndpointsAnswerLoopbackClientsOnly(t *testing.T) {
	handler := devEndpoints{generator: &standin.FakeGenerator{}}.wrapAPI(http.NotFoundHandler())
	for remoteAddress, expectedStatus := range map[string]int{
		"127.0.0.1:1234": http.StatusNoContent,
		"[::1]:1234":     http.StatusNoContent,
		"192.0.2.1:1234": http.StatusNotFound,
	} {
		t.Run(remoteAddress, func(t *testing.T) {
			body := strings.NewReader(`{"accountId": "` + uuid.NewString() + `"}`)
			request := httptest.NewRequest(http.MethodPut, "/dev/generation", body)
			request.RemoteAddr = remoteAddress
			request.Header.Set("X-Forwarded-For", "127.0.0.1")
			recorder := httptest.NewRecorder()

			handler.ServeHTTP(recorder, request)

			assert.Equal(t, expectedStatus, recorder.Code)
		})
	}
}
