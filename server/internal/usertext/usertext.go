// Package usertext cleans and validates the text fields that a parent types.
package usertext

import (
	"errors"
	"fmt"
	"unicode/utf8"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/safety"
	"lullaleaf/server/internal/textnorm"
)

// Field declares the rules of one text field.
type Field struct {
	// Path is the dotted path of the field in the request.
	Path string
	// Noun names the field in a message to the parent.
	Noun string
	// Value is replaced by its cleaned form.
	Value *string
	// MaxLength is in code points, after cleaning.
	MaxLength  int
	IsRequired bool
	// IsPrinted refuses a value with no letter, digit or emoji, such as "-" typed to mean "none".
	IsPrinted bool
	// IsName selects the narrower safety list that real given names pass.
	IsName bool
}

// CleanFields cleans each field in place. It returns an *apperror.Error for the first invalid one.
func CleanFields(checker *safety.Checker, fields ...Field) error {
	for _, field := range fields {
		if err := field.cleanValue(); err != nil {
			return err
		}
		if err := field.checkSafety(checker); err != nil {
			return err
		}
	}
	return nil
}

func (f Field) cleanValue() error {
	cleaned, err := textnorm.CleanInput(*f.Value)
	length := utf8.RuneCountInString(cleaned)
	switch {
	case err != nil:
		return f.newError("invalid_character",
			"This %s contains a hidden character that we can’t print. Please type it again.", f.Noun)
	case length == 0 && f.IsRequired:
		return f.newError("required", "Please enter a %s.", f.Noun)
	case length > 0 && f.IsPrinted && len(textnorm.SplitWords(cleaned)) == 0:
		return f.newError("letter_required", "This %s needs at least one letter.", f.Noun)
	case length > f.MaxLength:
		return f.newError("too_long",
			"This %s has %d characters. Please keep it to %d.", f.Noun, length, f.MaxLength)
	}
	*f.Value = cleaned
	return nil
}

func (f Field) checkSafety(checker *safety.Checker) error {
	checkText := checker.CheckInput
	if f.IsName {
		checkText = checker.CheckName
	}
	err := checkText(*f.Value)
	if unsafeTerm, isUnsafe := errors.AsType[*safety.UnsafeTermError](err); isUnsafe {
		return f.newError("unsafe_text",
			"We keep “%s” out of children’s stories. Please choose another word.", unsafeTerm.Text)
	}
	return err
}

func (f Field) newError(code, format string, values ...any) error {
	return apperror.NewInvalidField(f.Path, code, fmt.Sprintf(format, values...))
}
