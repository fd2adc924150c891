package pdf

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
)

func newNarration(t *testing.T, text string, language book.Language) paragraph {
	t.Helper()
	narration, err := newParagraph(text, language, getNarrationStyle(language))
	require.NoError(t, err)
	return narration
}

func TestLinesAreBalanced(t *testing.T) {
	t.Parallel()
	narration := newNarration(t, "tap tap tap tap tap tap", book.English)

	actual := narration.breakLines(5.5 * narration.wordWidths[0])

	assert.Equal(t, []string{"tap tap tap", "tap tap tap"}, actual)
}

func TestLineBreakPrefersTheEndOfASentence(t *testing.T) {
	t.Parallel()
	narration := newNarration(t, "Meera found a big, quiet, speckled egg. “Hello in there, friend!”", book.English)

	actual := narration.breakLines(narrationBox.width / narration.style.maxFontSize)

	assert.Equal(t, []string{"Meera found a big, quiet, speckled egg.", "“Hello in there, friend!”"}, actual)
}

func TestNoBreakSpaceDoesNotSeparateWords(t *testing.T) {
	t.Parallel()

	narration := newNarration(t, "«\u00a0Oui\u202f!\u00a0» dit Inès.", book.French)

	assert.Equal(t, []string{"«\u00a0Oui\u202f!\u00a0»", "dit", "Inès."}, narration.words)
}

func TestNarrationOfMaximumLengthIsLegibleAndNotClipped(t *testing.T) {
	t.Parallel()
	for language, phrase := range map[book.Language]string{
		book.English:   "Meera found a big, speckled egg. ",
		book.French:    "«\u00a0Déjà\u00a0?\u00a0» chuchote Éloïse. ",
		book.Hindi:     "श्री कृष्ण की किताब ",
		book.Malayalam: "എൻ്റെ എന്റെ മീരയ്ക്ക് ",
	} {
		t.Run(string(language), func(t *testing.T) {
			t.Parallel()
			text := []rune(strings.Repeat(phrase, 10))[:book.MaxPageTextLength]
			narration := newNarration(t, string(text), language)

			fontSize := narration.fitFontSize(narrationBox)

			assert.GreaterOrEqual(t, fontSize, 14.0)
			assertInsideNarrationBox(t, narration, fontSize)
		})
	}
}

func TestWordWiderThanTheBoxShrinksTheText(t *testing.T) {
	t.Parallel()
	narration := newNarration(t, strings.Repeat("ഞ", 40), book.Malayalam)

	fontSize := narration.fitFontSize(narrationBox)

	assert.Less(t, fontSize, narration.style.maxFontSize)
	assertInsideNarrationBox(t, narration, fontSize)
}

func assertInsideNarrationBox(t *testing.T, narration paragraph, fontSize float64) {
	t.Helper()
	lines := narration.breakLines(narrationBox.width / fontSize)
	require.NotEmpty(t, lines)
	lineHeight := fontSize * narration.style.lineSpacing
	assert.LessOrEqual(t, float64(len(lines))*lineHeight, narrationBox.height)
	for _, lineText := range lines {
		line := narration.shaper.shapeLine(lineText)
		assert.LessOrEqual(t, line.measureWidth(fontSize), narrationBox.width)
		for _, run := range line.runs {
			assert.LessOrEqual(t, convertToPoints(run.GlyphBounds.LineThickness(), fontSize), lineHeight)
		}
	}
}
