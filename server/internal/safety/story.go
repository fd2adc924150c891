package safety

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/textnorm"
)

// MaxTitleLength is the limit of a title in code points. It allows the longest name and word.
const MaxTitleLength = 120

// The reasons, other than *UnsafeTermError, for which a page or title fails.
var (
	ErrInvalidLength  = errors.New("text is empty or too long")
	ErrTemplateSyntax = errors.New("text contains template syntax")
	ErrWrongScript    = errors.New("text is not in the script of its language")
)

var scriptByLanguage = map[book.Language]*unicode.RangeTable{
	book.English:   unicode.Latin,
	book.French:    unicode.Latin,
	book.Hindi:     unicode.Devanagari,
	book.Malayalam: unicode.Malayalam,
}

var templateSyntaxPattern = regexp.MustCompile(`(?i)\{\{|\}\}|<no value>|<nil>`)

// CheckPage returns nil when text is fit to be a page of the story of request. The child's name and
// the item labels are exempt, because they were checked on entry and may be in any script.
func (c *Checker) CheckPage(request book.Request, text string) error {
	return c.checkStoryText(request, text, book.MaxPageTextLength)
}

// CheckTitle is CheckPage with the limit MaxTitleLength.
func (c *Checker) CheckTitle(request book.Request, title string) error {
	return c.checkStoryText(request, title, MaxTitleLength)
}

func (c *Checker) checkStoryText(request book.Request, text string, maxLength int) error {
	if length := utf8.RuneCountInString(text); length > maxLength || strings.TrimSpace(text) == "" {
		return fmt.Errorf("%w: %d code points, limit %d", ErrInvalidLength, length, maxLength)
	}
	labels := listLabels(request)
	if syntax := findTemplateSyntax(text, labels); syntax != "" {
		return fmt.Errorf("%w: %s", ErrTemplateSyntax, syntax)
	}
	labelWords := textnorm.NewWordSet(labels...)
	if err := checkScript(text, request.Language, labelWords); err != nil {
		return err
	}
	return c.checkTerms(text, severityRefusedExceptInNames, labelWords)
}

// findTemplateSyntax ignores the syntax in labels. It compares their space-separated parts without
// case, because the writer may change a label's capital and article.
func findTemplateSyntax(text string, labels []string) string {
	labelParts := strings.Fields(strings.ToUpper(strings.Join(labels, " ")))
	slices.SortFunc(labelParts, func(first, second string) int { return len(second) - len(first) })
	ownText := strings.ToUpper(text)
	for _, part := range labelParts {
		if strings.ContainsAny(part, "{}<") {
			ownText = strings.ReplaceAll(ownText, part, " ")
		}
	}
	return templateSyntaxPattern.FindString(ownText)
}

// listLabels returns the parent's texts, without the punctuation that a story omits.
func listLabels(request book.Request) []string {
	labels := []string{request.Child.Name}
	for _, item := range request.Items {
		labels = append(labels, textnorm.TrimPunctuation(item.Label))
	}
	return labels
}

func checkScript(text string, language book.Language, exemptWords textnorm.WordSet) error {
	script, isKnown := scriptByLanguage[language]
	if !isKnown {
		return fmt.Errorf("%w: unknown language %q", ErrWrongScript, language)
	}
	for _, word := range textnorm.SplitWords(text) {
		for _, character := range word.Folded {
			if unicode.IsLetter(character) && !unicode.Is(script, character) && !exemptWords[word.Folded] {
				return fmt.Errorf("%w: %#U in language %s", ErrWrongScript, character, language)
			}
		}
	}
	return nil
}
