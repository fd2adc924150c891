package apitest

import (
	"bytes"
	"context"
	"io"
	"net/http/httptest"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"lullaleaf/server/internal/httpapi/contract"
)

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// validateResponse checks response against its operation's schema, if path is an operation's.
func validateResponse(ctx context.Context, method, path string, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	request := httptest.NewRequestWithContext(ctx, method, path, nil)
	route, _, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	return openapi3filter.ValidateResponse(ctx, &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
