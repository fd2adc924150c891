package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lullaleaf/server/internal/apperror"
)

// MaxBodyByteCount is the size limit of a request body.
const MaxBodyByteCount = 64 << 10

var errBodyTooLarge = apperror.New(apperror.KindTooLarge, "body_too_large",
	"That is more text than we can take. Please shorten it and try again.")

var validationOptions = &openapi3filter.Options{
	// operationGuard authenticates before validation, so that a 401 precedes a 422.
	AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	// Without this the handler decodes the body again, matching field names in any case.
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	},
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	if c.Request.ContentLength > MaxBodyByteCount {
		return errBodyTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, MaxBodyByteCount)
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParams, Route: route, Options: validationOptions,
	})
	if err != nil {
		return convertValidationError(err)
	}
	return nil
}

// convertValidationError never wraps err, whose text quotes the rejected value.
func convertValidationError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if isRequestError && requestError.Parameter != nil {
		if requestError.Parameter.In == openapi3.ParameterInPath {
			return errUnknownPath
		}
		return apperror.NewInvalidField(
			requestError.Parameter.Name, "invalid_parameter", errMalformedRequest.Message)
	}

	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError || len(schemaError.JSONPointer()) == 0 {
		return errMalformedRequest
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	switch schemaError.SchemaField {
	case "required":
		return apperror.NewInvalidField(field, "required", "Please fill this in.")
	case "maxItems":
		return apperror.NewInvalidField(field, "too_many",
			fmt.Sprintf("Please choose no more than %d.", *schemaError.Schema.MaxItems))
	default:
		return apperror.NewInvalidField(field, "invalid_value",
			"That isn’t a choice we know. Please pick again.")
	}
}
