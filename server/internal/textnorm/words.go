package textnorm

import (
	"regexp"
	"strings"
)

const clauseSeparators = ".,;!?…।॥()\n"

// wordPattern matches a run of letters, marks and digits, or one symbol such as an emoji.
var wordPattern = regexp.MustCompile(`[\pL\pN][\pL\pM\pN\p{Cf}]*|\p{So}`)

// Word is one word of a text.
type Word struct {
	// Folded is the result of FoldSpelling.
	Folded string
	// Start and End are byte offsets in the text.
	Start, End int
	// ClauseIndex increases after each comma, bracket or sentence end.
	ClauseIndex int
}

// SplitWords returns the words of text in order. Apostrophes and hyphens separate words.
func SplitWords(text string) []Word {
	var words []Word
	previousEnd, clauseIndex := 0, 0
	for _, offsets := range wordPattern.FindAllStringIndex(text, -1) {
		start, end := offsets[0], offsets[1]
		if strings.ContainsAny(text[previousEnd:start], clauseSeparators) {
			clauseIndex++
		}
		words = append(words, Word{FoldSpelling(text[start:end]), start, end, clauseIndex})
		previousEnd = end
	}
	return words
}
