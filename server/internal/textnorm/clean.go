// Package textnorm cleans, folds and tokenises Unicode text.
package textnorm

import (
	"errors"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	zeroWidthNonJoiner = '\u200C'
	zeroWidthJoiner    = '\u200D'
)

// ErrControlCharacter reports a control character that is not whitespace.
var ErrControlCharacter = errors.New("text contains a control character")

// CleanInput returns typed text in its stored form: NFC, trimmed, with each run of whitespace
// replaced by one space, and without the invisible formatting characters that pasting adds.
// Joiners inside a word are kept, because they change the shaping of Indic scripts and emoji.
func CleanInput(text string) (string, error) {
	var visibleText strings.Builder
	for _, character := range text {
		if unicode.IsControl(character) && !unicode.IsSpace(character) {
			return "", fmt.Errorf("%w: %U", ErrControlCharacter, character)
		}
		if !isFormatting(character) {
			visibleText.WriteRune(character)
		}
	}
	var words []string
	for word := range strings.FieldsSeq(visibleText.String()) {
		if strings.TrimFunc(word, isJoiner) != "" {
			words = append(words, word)
		}
	}
	return norm.NFC.String(strings.Join(words, " ")), nil
}

// TrimPunctuation removes enclosing quotation marks and final sentence punctuation from label, so
// that a sentence can add its own. A label that consists only of those is returned unchanged.
func TrimPunctuation(label string) string {
	trimmedLabel := strings.TrimRight(label, ".,!?;:…।॥ ")
	if unquotedLabel := strings.TrimLeft(trimmedLabel, `"“« `); unquotedLabel != trimmedLabel {
		trimmedLabel = strings.TrimRight(unquotedLabel, `"”».,!?;:…।॥ `)
	}
	if trimmedLabel == "" {
		return label
	}
	return trimmedLabel
}

func isJoiner(character rune) bool {
	return character == zeroWidthJoiner || character == zeroWidthNonJoiner
}

// isFormatting matches the soft hyphen, zero-width space, word joiner, blank Braille pattern, byte
// order mark, bidirectional controls and blank fillers such as U+3164.
func isFormatting(character rune) bool {
	return strings.ContainsRune("\u00AD\u200B\u2060\u2800\uFEFF", character) ||
		unicode.In(character, unicode.Bidi_Control, unicode.Other_Default_Ignorable_Code_Point)
}
