// Package httpapi serves openapi.yaml and the signed media URLs with Gin.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"

	"lullaleaf/server/internal/auth"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/erasure"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/media"
	"lullaleaf/server/internal/pdfexport"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/story"
	"lullaleaf/server/internal/talk"
	"lullaleaf/server/internal/writer"
)

// Handler implements contract.StrictServerInterface, with one file per resource.
type Handler struct {
	Auth       *auth.Service
	Billing    *billing.Service
	Profiles   *profile.Service
	Stories    *story.Service
	PDFExports *pdfexport.Service
	Talk       *talk.Service
	Erasure    *erasure.Service
	Writer     *writer.Writer
	Kit        *kit.Kit
	Media      *media.Library
	Signer     *media.Signer
	// CheckHealth returns an error unless PostgreSQL and Redis answer.
	CheckHealth func(context.Context) error
}

// RouterOptions configures the middleware in front of a Handler.
type RouterOptions struct {
	Logger *slog.Logger
	// SignInLimiter limits, by client address, the writes that need no session.
	SignInLimiter limiter.Store
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies []string
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(handler *Handler, options RouterOptions) (http.Handler, error) {
	spec, err := contract.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI document: %w", err)
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger), recoverPanics())
	router.NoRoute(func(c *gin.Context) { writeError(c, errUnknownPath) })
	router.Match([]string{http.MethodGet, http.MethodHead}, media.PathPrefix+"*key", handler.serveMedia)

	guard := newOperationGuard(spec, handler.Auth, options.SignInLimiter)
	server := contract.NewStrictHandlerWithOptions(handler,
		[]contract.StrictMiddlewareFunc{copyContext},
		contract.StrictGinServerOptions{
			RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { writeError(c, errMalformedRequest) },
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	contract.RegisterHandlersWithOptions(router.Group("", guard.checkRequest), server,
		contract.GinServerOptions{
			ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errMalformedRequest) },
		})
	return router, nil
}

// copyContext gives each handler a context that is safe to pass to a service. Gin reuses the original
// for the next request, while database/sql still reads it from another goroutine.
func copyContext(next contract.StrictHandlerFunc, _ string) contract.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

// convertAll returns convert of each value. The result is never nil, so it encodes as a JSON array.
func convertAll[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}
