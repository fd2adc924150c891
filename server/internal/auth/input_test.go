package auth

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailCleansATypedAddress(t *testing.T) {
	for input, expected := range map[string]string{
		"\tParent@Example.COM\n":         "parent@example.com",
		"\u200bparent@example.com\u00a0": "parent@example.com",
		"d'arcy+books@example.co.in":     "d'arcy+books@example.co.in",
		"Zoe\u0308@example.fr":           "zoë@example.fr",
	} {
		actual, err := normalizeEmail(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesAnythingButOnePlainAddress(t *testing.T) {
	for _, input := range []string{
		"", "parent", "parent@example", "par ent@example.com", "Parent <parent@example.com>",
		"a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com",
		"parent@[192.0.2.1]", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := normalizeEmail(input)

		assert.ErrorIs(t, err, errInvalidEmail, input)
	}
}

func TestNormalizeCodeIgnoresSeparatorsAndKeepsLeadingZeros(t *testing.T) {
	for _, input := range []string{"012345", "012 345", "012-345", " 0 1 2–3 4 5\n", "\u202a012345\u202c"} {
		actual, err := normalizeCode(input)

		require.NoError(t, err, input)
		assert.Equal(t, "012345", actual)
	}
}

func TestNormalizeCodeRefusesAnythingButSixDigits(t *testing.T) {
	for _, input := range []string{"", "12345", "1234567", "12345a"} {
		_, err := normalizeCode(input)

		assert.ErrorIs(t, err, errMalformedCode, input)
	}
}

func FuzzNormalizeEmailIsIdempotentAndSafeInAHeader(f *testing.F) {
	for _, seed := range []string{" Parent@Example.COM ", "zoë@example.fr", "a@b.c\r\nBcc: d@e.f", `"a b"@example.com`, "a\u0085\u0090@example.com"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		expected, err := normalizeEmail(input)
		if err != nil {
			return
		}

		actual, err := normalizeEmail(expected)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
		assert.False(t, strings.ContainsFunc(actual, unicode.IsControl))
	})
}
