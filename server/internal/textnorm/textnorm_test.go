package textnorm_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/textnorm"
)

var fuzzSeeds = []string{"", " Zoe\u0308\n", "അവന്\u200D", "\u095Bरा, d’Inès!", "\u200D \u202A", "\xff🦄"}

func TestCleanInput(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ input, expected string }{
		"trims whitespace":                     {" \u00A0Noor\t", "Noor"},
		"replaces a line break with one space": {"Anne \r\n Lise", "Anne Lise"},
		"composes to NFC":                      {"Zoe\u0308", "Zoë"},
		"keeps joiners":                        {"അവന്\u200D र्\u200Cय", "അവന്\u200D र्\u200Cय"},
		"removes pasted direction marks":       {"\u202AMia\u202C\uFEFF", "Mia"},
		"reduces invisible text to nothing":    {"\u200B \u200D \u3164\u2800", ""},
		"keeps markup as text":                 {"<b>{{.Child}}</b> 100%s", "<b>{{.Child}}</b> 100%s"},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := textnorm.CleanInput(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestCleanInputRefusesControlCharacters(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"Mi\x00a", "\x1b[0m", "Mia\u009F"} {
		_, err := textnorm.CleanInput(input)

		assert.ErrorIs(t, err, textnorm.ErrControlCharacter, "%q", input)
	}
}

func TestFoldKeyIsEqualForTheSameLabelTypedDifferently(t *testing.T) {
	t.Parallel()
	for first, second := range map[string]string{
		"Ball":   " ball ",
		"D’Arcy": "d'arcy",
		"അവൻ":    "അവന്\u200D",
		"എൻ്റെ":  "എന്റെ",
		"\u095B": "ज\u093C",
	} {
		assert.Equal(t, textnorm.FoldKey(first), textnorm.FoldKey(second))
	}
}

func TestFoldKeyDistinguishesAccentsAndVowelSigns(t *testing.T) {
	t.Parallel()
	for first, second := range map[string]string{"pâte": "pâté", "नाना": "नानी", "ആന": "ആനി"} {
		assert.NotEqual(t, textnorm.FoldKey(first), textnorm.FoldKey(second))
	}
}

func TestFoldSpellingRemovesAccentsLigaturesAndNukta(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{"Élève": "eleve", "Œuf": "oeuf", "ज़रा": "जरा", "माँ": "मां"} {
		assert.Equal(t, expected, textnorm.FoldSpelling(input))
	}
}

func TestTrimPunctuationRemovesOnlyFinalPunctuationAndEnclosingQuotes(t *testing.T) {
	t.Parallel()
	for input, expected := range map[string]string{
		"uh-oh!": "uh-oh", "“more?”": "more", "पानी।": "पानी", "St. Ives": "St. Ives", "!!!": "!!!",
	} {
		assert.Equal(t, expected, textnorm.TrimPunctuation(input))
	}
}

func TestSplitWordsReturnsFoldedWordsWithOffsetsAndClauses(t *testing.T) {
	t.Parallel()
	expected := []textnorm.Word{
		{Folded: "l", Start: 0, End: 1},
		{Folded: "ete", Start: 2, End: 7},
		{Folded: "🦄", Start: 9, End: 13, ClauseIndex: 1},
	}

	actual := textnorm.SplitWords("L'été, 🦄")

	assert.Equal(t, expected, actual)
}

func FuzzCleanInputIsIdempotent(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, input string) {
		expected, _ := textnorm.CleanInput(input)

		actual, err := textnorm.CleanInput(expected)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func FuzzSplitWordsReturnsOrderedOffsets(f *testing.F) {
	for _, seed := range fuzzSeeds {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, text string) {
		offsets := []int{0}

		for _, word := range textnorm.SplitWords(text) {
			offsets = append(offsets, word.Start, word.End)
		}

		assert.IsNonDecreasing(t, append(offsets, len(text)))
	})
}
