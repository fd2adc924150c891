package plotcheck

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/safety"
)

// grammarRule is a pattern that a template must not contain. An empty language means all.
type grammarRule struct {
	language book.Language
	pattern  *regexp.Regexp
	advice   string
}

var grammarRules = []grammarRule{
	{"", regexp.MustCompile(`'`), "type apostrophes as ’"},
	{"", regexp.MustCompile(`(^|\}\})[^{]*"`), "use typographic quotation marks"},
	{book.English, regexp.MustCompile(`(?i)\ban? \{\{\.Companion`), "put an adjective between the article and .Companion"},
	{book.English, sentenceStartPattern, "rephrase: this value may be in lower case and cannot start a sentence"},
	{book.English, regexp.MustCompile(`(?i)\blearn(ed|t) that\b`), "show the moral without stating it"},
	{book.English, regexp.MustCompile(`(?i)\b(s?he|hers?|his|him|herself|himself)\b`), genderedPronounAdvice},
	{book.Hindi, regexp.MustCompile(`\.Companion\}\} (ने|को|से|का|की|के|में|पर|तक)([^\pL\pM]|$)`), "use .Companion.Oblique"},
	{book.Malayalam, regexp.MustCompile(`\.(Child|Helper|Item|Companion)\}\}\p{Malayalam}`), "keep the name in the nominative, without a suffix"},
	{book.Malayalam, regexp.MustCompile("[ണനരലള]്\u200D"), "write an atomic chillu"},
	{book.Malayalam, regexp.MustCompile(`(^|\P{Malayalam})അവ[ൻൾനള]`), genderedPronounAdvice},
	{book.French, sentenceStartPattern, "rephrase: this value may be in lower case and cannot start a sentence"},
	{book.French, regexp.MustCompile(`(?i)(^|\PL)(de|que|lorsque|puisque) \{\{\.Child`), "use elideWord"},
	{book.French, regexp.MustCompile(`(?i)(^|\PL)(à|au|de|du|le|la|que) \{\{\.(Helper|Item)`), "remove the article or preposition before the label"},
	{book.French, regexp.MustCompile(`[^ \x{A0}!?][!?:;»]|«[^ \x{A0}]`), "type a space before ! ? : ; and inside « »"},
}

const genderedPronounAdvice = "use selectForm for the child, and no gendered pronoun for anyone else"

var (
	sentenceStartPattern = regexp.MustCompile(`(^|[.!?] |\.” |\. » )\{\{\.(Helper|Item|Companion)`)
	// genderedFormsPattern matches the first two forms of a selectForm call.
	genderedFormsPattern = regexp.MustCompile(`selectForm \.Child "[^"]*" "[^"]*"`)
	// missingElisionPattern matches an unelided word before a companion noun that starts with a vowel.
	missingElisionPattern = regexp.MustCompile(`(?i)(^|\PL)(le|de|du|au|ce) (éléphant|ourson)`)
)

// ListGrammarFaults returns one message for each rule of language that the template source breaks.
func ListGrammarFaults(source string, language book.Language) []string {
	var faults []string
	neutralSource := genderedFormsPattern.ReplaceAllString(source, "")
	for _, rule := range grammarRules {
		if rule.language != "" && rule.language != language {
			continue
		}
		if match := rule.pattern.FindString(neutralSource); match != "" {
			faults = append(faults, fmt.Sprintf("at <%s>, %s", strings.TrimSpace(match), rule.advice))
		}
	}
	return faults
}

// checkTemplate checks the syntax, grammar and safety of one required template.
func (c narrationCheck) checkTemplate(location, source string, hasItem bool) {
	if source == "" {
		c.addFault(location, "is missing")
		return
	}
	c.checkPlaceholders(location, source, hasItem)
	for _, fault := range ListGrammarFaults(source, c.language) {
		c.addFault(location, "%s", fault)
	}
	texts, err := c.renderVariants(source, typicalLabels)
	c.addError(location, err)
	for _, text := range texts {
		c.checkRenderedText(location, text)
	}
}

func (c narrationCheck) checkPlaceholders(location, source string, hasItem bool) {
	switch usesItem := strings.Contains(source, ".Item"); {
	case hasItem && !usesItem:
		c.addFault(location, "add {{.Item}}")
	case !hasItem && usesItem:
		c.addFault(location, "remove .Item, which has no value here")
	}
	if strings.Contains(source, ".Companion") && len(c.plot.Companions) == 0 {
		c.addFault(location, "uses .Companion; list at least one in companions")
	}
	if !strings.Contains(source, ".Setting") {
		return
	}
	for _, variant := range c.plot.ListVariants() {
		if c.narration.SettingPhrases[variant.Setting] == "" {
			c.addFault(string(c.language)+" settingPhrases", "add a phrase for setting %q", variant.Setting)
		}
	}
}

// checkRenderedText leaves the length to checkLength, whose message says how much to cut.
func (c narrationCheck) checkRenderedText(location, text string) {
	err := c.safety.CheckPage(book.Request{Language: c.language}, text)
	if termErr, isTermErr := errors.AsType[*safety.UnsafeTermError](err); isTermErr {
		c.addFault(location, "replace <%s>, which the safety checker lists under %s", termErr.Text, termErr.Category)
	} else if !errors.Is(err, safety.ErrInvalidLength) {
		c.addError(location, err)
	}
	if match := missingElisionPattern.FindString(text); match != "" {
		c.addFault(location, "renders <%s>; put an adjective before .Companion", strings.TrimSpace(match))
	}
}
