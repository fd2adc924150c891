package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/sethvargo/go-limiter"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/auth"
)

const (
	sessionKey = "session"
	// ipv6ClientPrefixLength groups the addresses that one IPv6 subscriber can choose from.
	ipv6ClientPrefixLength = 64
)

var errRateLimited = apperror.New(apperror.KindRateLimited, "rate_limited",
	"There have been too many sign-in attempts from this network. Please wait a minute.")

// operationGuard enforces what openapi.yaml declares for each operation, which the generated server
// does not: the session, and the schemas of the parameters and the body.
type operationGuard struct {
	// routeByPattern is keyed by method and Gin path, such as "GET /stories/:storyId".
	routeByPattern map[string]*routers.Route
	auth           *auth.Service
	signInLimiter  limiter.Store
}

func newOperationGuard(spec *openapi3.T, sessions *auth.Service, signInLimiter limiter.Store) operationGuard {
	routeByPattern := map[string]*routers.Route{}
	ginSyntax := strings.NewReplacer("{", ":", "}", "")
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routeByPattern[method+" "+ginSyntax.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return operationGuard{routeByPattern: routeByPattern, auth: sessions, signInLimiter: signInLimiter}
}

func (g operationGuard) checkRequest(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	route := g.routeByPattern[c.Request.Method+" "+c.FullPath()]
	admitRequest := g.authenticateRequest
	if security := route.Operation.Security; security != nil && len(*security) == 0 {
		admitRequest = g.limitRequestRate
	}
	if err := admitRequest(c); err != nil {
		writeError(c, err)
	} else if err := validateRequest(c, route); err != nil {
		writeError(c, err)
	}
}

func (g operationGuard) authenticateRequest(c *gin.Context) error {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.ErrInvalidSession
	}
	session, err := g.auth.AuthenticateToken(c.Request.Context(), token)
	c.Set(sessionKey, session)
	return err
}

func (g operationGuard) limitRequestRate(c *gin.Context) error {
	if c.Request.Method == http.MethodGet {
		return nil
	}
	clientKey := c.ClientIP()
	if address, err := netip.ParseAddr(clientKey); err == nil && address.Unmap().Is6() {
		clientKey = netip.PrefixFrom(address, ipv6ClientPrefixLength).Masked().String()
	}
	_, _, _, isAllowed, err := g.signInLimiter.Take(c.Request.Context(), clientKey)
	if err != nil {
		return fmt.Errorf("take rate limit token: %w", err)
	}
	if !isAllowed {
		return errRateLimited
	}
	return nil
}

// getSession returns the session of an operation that requires one.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey).(auth.Session)
}

func getAccountID(ctx context.Context) uuid.UUID {
	return getSession(ctx).AccountID
}
