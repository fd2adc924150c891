package auth

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"lullaleaf/server/internal/apperror"
)

// maxEmailByteCount is the limit of RFC 5321.
const maxEmailByteCount = 254

var (
	errInvalidEmail = apperror.NewInvalidField("email", "invalid_email",
		"That doesn’t look like an email address. It should look like name@example.com.")
	errMalformedCode = apperror.NewInvalidField("code", "malformed_code",
		"The code has six digits. Please check the email and try again.")

	dottedDomainPattern = regexp.MustCompile(`@[^@\[\]]+\.[^@\[\]]+$`)
	codePattern         = regexp.MustCompile(`^[0-9]{6}$`)
)

// normalizeEmail returns the lower-case address that identifies an account.
func normalizeEmail(input string) (string, error) {
	email := norm.NFC.String(strings.ToLower(strings.TrimFunc(input, isInvisible)))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailByteCount ||
		!dottedDomainPattern.MatchString(email) || strings.ContainsFunc(email, isInvisible) {
		return "", errInvalidEmail
	}
	return email, nil
}

// normalizeCode returns the six digits of input, which may be pasted with spaces and hyphens.
func normalizeCode(input string) (string, error) {
	isSeparator := func(r rune) bool { return isInvisible(r) || unicode.Is(unicode.Dash, r) }
	code := strings.Join(strings.FieldsFunc(input, isSeparator), "")
	if !codePattern.MatchString(code) {
		return "", errMalformedCode
	}
	return code, nil
}

// isInvisible matches whitespace, and the control and format characters that pasting adds.
func isInvisible(r rune) bool {
	return unicode.IsSpace(r) || unicode.In(r, unicode.Cc, unicode.Cf)
}
