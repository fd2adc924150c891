package plotcheck

import (
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
)

// labelLengths holds the lengths, in code points, of the parent's texts.
type labelLengths struct{ child, helper, item int }

var (
	// With typicalLabels, a page keeps the text of the child's own age band.
	typicalLabels = labelLengths{child: 6, helper: 8, item: 8}
	// With longestLabels, which are the API's limits, the youngest band still fits.
	longestLabels = labelLengths{child: 30, helper: 40, item: plot.MaxItemLength}
)

var englishWordCountRanges = map[book.AgeBand]struct{ minimum, maximum int }{
	book.AgeBand2To3: {4, 10},
	book.AgeBand4To5: {10, 18},
	book.AgeBand6To8: {16, 24},
}

var englishWordPattern = regexp.MustCompile(`[\pL\pN]\S*`)

func (l labelLengths) String() string {
	return fmt.Sprintf("child %d, helper %d, item %d", l.child, l.helper, l.item)
}

// checkLength checks the page that consists of sources, separated by spaces.
func (c narrationCheck) checkLength(location string, labels labelLengths, sources ...string) {
	length := c.measureLength(strings.Join(sources, " "), labels)
	if length > book.MaxPageTextLength {
		c.addFault(location, "is %d code points with %s; cut %d", length, labels, length-book.MaxPageTextLength)
	}
}

// measureLength returns the length of the longest rendering of source. It returns 0 for an invalid
// template, which checkTemplate reports.
func (c narrationCheck) measureLength(source string, labels labelLengths) int {
	texts, _ := c.renderVariants(source, labels)
	maxLength := 0
	for _, text := range texts {
		maxLength = max(maxLength, utf8.RuneCountInString(text))
	}
	return maxLength
}

func (c narrationCheck) checkWordCount(location, source string, ageBand book.AgeBand) {
	limits := englishWordCountRanges[ageBand]
	texts, _ := c.renderVariants(source, typicalLabels)
	for _, text := range texts {
		wordCount := len(englishWordPattern.FindAllString(text, -1))
		if wordCount < limits.minimum || wordCount > limits.maximum {
			c.addFault(location, "has %d words; write %d to %d: %s", wordCount, limits.minimum, limits.maximum, text)
			return
		}
	}
}

// renderVariants renders source with every pronoun, companion and setting that it depends on.
func (c narrationCheck) renderVariants(source string, labels labelLengths) ([]string, error) {
	var texts []string
	for _, pronoun := range selectOptions(source, "selectForm", book.Pronouns) {
		for _, companion := range selectOptions(source, ".Companion", c.plot.Companions) {
			for _, setting := range selectOptions(source, ".Setting", c.plot.Settings) {
				text, err := c.renderer.RenderText(source, c.language, plot.Values{
					Child:     plot.Child{Name: buildLabel(labels.child), Pronoun: pronoun},
					Helper:    buildLabel(labels.helper),
					Companion: c.renderer.GetCreature(companion, c.language),
					Setting:   c.narration.SettingPhrases[setting],
					Item:      buildLabel(labels.item),
				})
				if err != nil {
					return nil, err
				}
				texts = append(texts, text)
			}
		}
	}
	return texts, nil
}

// selectOptions returns options when source uses identifier, and otherwise only the zero value.
func selectOptions[Option any](source, identifier string, options []Option) []Option {
	if strings.Contains(source, identifier) && len(options) > 0 {
		return options
	}
	return make([]Option, 1)
}

// buildLabel uses a digit, which is valid in every script.
func buildLabel(length int) string {
	return strings.Repeat("0", length)
}
