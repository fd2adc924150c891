package phrase

import (
	"regexp"
	"strings"

	"lullaleaf/server/internal/textnorm"
)

// Terms holds one comma-separated term list per language.
//
// A term is one or more words, and matches their noun inflections too. "a(b|c|)" expands to "ab",
// "ac" and "a". A term that ends with * matches any continuation of its last word.
type Terms struct {
	English            string `yaml:"en"`
	French             string `yaml:"fr"`
	Hindi              string `yaml:"hi"`
	Malayalam          string `yaml:"ml"`
	RomanizedHindi     string `yaml:"hi-Latn"`
	RomanizedMalayalam string `yaml:"ml-Latn"`
}

// TermList is the term list of one language.
type TermList struct {
	// Language is a BCP 47 tag.
	Language string
	Source   string
}

// ListByLanguage returns the six term lists, including empty ones.
func (t Terms) ListByLanguage() []TermList {
	return []TermList{
		{"en", t.English}, {"fr", t.French}, {"hi", t.Hindi}, {"ml", t.Malayalam},
		{"hi-Latn", t.RomanizedHindi}, {"ml-Latn", t.RomanizedMalayalam},
	}
}

// pattern is one term without alternatives.
type pattern struct {
	words []string
	// isPrefix is true when the last word matches any continuation.
	isPrefix bool
}

var alternativesPattern = regexp.MustCompile(`^(.*?)\(([^()]*)\)(.*)$`)

// ExpandTerms returns the terms of the list with their alternatives expanded.
func (l TermList) ExpandTerms() []string {
	var terms []string
	for term := range strings.SplitSeq(l.Source, ",") {
		if term = strings.TrimSpace(term); term != "" {
			terms = append(terms, expandAlternatives(term)...)
		}
	}
	return terms
}

func parsePatterns(list TermList) []pattern {
	var patterns []pattern
	for _, term := range list.ExpandTerms() {
		parsed := pattern{isPrefix: strings.HasSuffix(term, wildcard)}
		for _, word := range textnorm.SplitWords(term) {
			parsed.words = append(parsed.words, word.Folded)
		}
		if len(parsed.words) > 0 {
			patterns = append(patterns, parsed)
		}
	}
	return patterns
}

func expandAlternatives(term string) []string {
	groups := alternativesPattern.FindStringSubmatch(term)
	if groups == nil {
		return []string{term}
	}
	var terms []string
	for alternative := range strings.SplitSeq(groups[2], "|") {
		terms = append(terms, expandAlternatives(groups[1]+alternative+groups[3])...)
	}
	return terms
}
