package pdf

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"strings"

	"lullaleaf/server/internal/book"
)

const shrinkFactor = 0.98

// A line costs the square of its share of the box's width, which favours lines of equal length. These
// costs are added to it, so that a parent who reads aloud meets a line break at a pause.
const (
	clauseBreakCost    = 0.04
	midClauseBreakCost = 0.12
	// lineCost exceeds every possible saving, so that the line count is minimal.
	lineCost = 100
)

var (
	sentenceEndPattern = regexp.MustCompile(`[.!?…।”»]$`)
	clauseEndPattern   = regexp.MustCompile(`[,;:]$`)
)

// UnsupportedCharacterError reports a character that no embedded font has a glyph for.
type UnsupportedCharacterError struct {
	// Character is one grapheme cluster.
	Character string
}

func (e *UnsupportedCharacterError) Error() string {
	return fmt.Sprintf("no embedded font has a glyph for %+q", e.Character)
}

// paragraph is measured text that has not been broken into lines.
type paragraph struct {
	words []string
	// wordWidths is in ems, and includes the space after each word.
	wordWidths []float64
	style      textStyle
	shaper     *lineShaper
}

func newParagraph(text string, language book.Language, style textStyle) (paragraph, error) {
	if text == "" {
		return paragraph{}, errors.New("text is empty")
	}
	// strings.Fields would also split at the no-break spaces of French punctuation.
	words := strings.FieldsFunc(text, func(character rune) bool { return character == ' ' || character == '\n' })
	resolver, err := newFaceResolver(style.fontPaths)
	if err != nil {
		return paragraph{}, err
	}
	result := paragraph{words: words, style: style, shaper: &lineShaper{language: language, resolver: resolver}}
	for _, word := range words {
		shapedWord := result.shaper.shapeLine(word + " ")
		if character, isFound := shapedWord.findUnsupportedCharacter(); isFound {
			return paragraph{}, &UnsupportedCharacterError{Character: character}
		}
		result.wordWidths = append(result.wordWidths, shapedWord.measureWidth(1))
	}
	return result, nil
}

// fitFontSize returns the largest font size, up to the style's maximum, at which p fits in box.
func (p paragraph) fitFontSize(box rectangle) float64 {
	fontSize := p.style.maxFontSize
	for _, wordWidth := range p.wordWidths {
		fontSize = min(fontSize, box.width/wordWidth)
	}
	for ; ; fontSize *= shrinkFactor {
		lineCount := len(p.breakLines(box.width / fontSize))
		if float64(lineCount)*fontSize*p.style.lineSpacing <= box.height {
			return fontSize
		}
	}
}

// breakLines returns the lines of least total cost. Only a line of one word can exceed maxWidth ems.
func (p paragraph) breakLines(maxWidth float64) []string {
	// costs[i] is the least cost of the words from index i on, and lineEnds[i] ends its first line.
	wordCount := len(p.words)
	costs, lineEnds := make([]float64, wordCount+1), make([]int, wordCount)
	for start := wordCount - 1; start >= 0; start-- {
		costs[start] = math.Inf(1)
		width := 0.0
		for index := start; index < wordCount; index++ {
			width += p.wordWidths[index]
			if width > maxWidth && index > start {
				break
			}
			share := width / maxWidth
			cost := lineCost + share*share + getBreakCost(p.words[index]) + costs[index+1]
			if cost < costs[start] {
				costs[start], lineEnds[start] = cost, index+1
			}
		}
	}

	var lines []string
	for start := 0; start < wordCount; start = lineEnds[start] {
		lines = append(lines, strings.Join(p.words[start:lineEnds[start]], " "))
	}
	return lines
}

func getBreakCost(precedingWord string) float64 {
	switch {
	case sentenceEndPattern.MatchString(precedingWord):
		return 0
	case clauseEndPattern.MatchString(precedingWord):
		return clauseBreakCost
	default:
		return midClauseBreakCost
	}
}
