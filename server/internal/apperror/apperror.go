// Package apperror declares the errors that the API reports to the app. Any other error is internal.
package apperror

// Kind is the category of an Error. The HTTP layer maps each Kind to one status code.
type Kind int

// The error kinds.
const (
	KindMalformed Kind = iota + 1
	KindUnauthenticated
	KindNoCredits
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindInvalidField
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that the app can explain to the parent.
type Error struct {
	Kind Kind
	// Code is a stable snake_case identifier.
	Code string
	// Message is a sentence for the parent that names the cause.
	Message string
	// Field is the dotted path of the request field that caused the error, if one did.
	Field string
}

// Error omits Message, which can quote the parent's input, so that the result is safe to log.
func (e *Error) Error() string {
	if e.Field == "" {
		return e.Code
	}
	return e.Code + " in field " + e.Field
}

// New returns an Error that concerns no single request field.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewInvalidField returns an Error of KindInvalidField.
func NewInvalidField(field, code, message string) *Error {
	return &Error{Kind: KindInvalidField, Code: code, Message: message, Field: field}
}
