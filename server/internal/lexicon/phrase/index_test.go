package phrase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/lexicon/phrase"
)

func TestSplitTokens(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		terms    phrase.Terms
		text     string
		expected []string
	}{
		"matches whole words only":       {phrase.Terms{English: "cat"}, "scatter the Cat", []string{"Cat"}},
		"matches English plurals":        {phrase.Terms{English: "puppy, leaf"}, "puppies leaves", []string{"puppies", "leaves"}},
		"inflects each French word":      {phrase.Terms{French: "cerf volant"}, "cerfs-volants", []string{"cerfs-volants"}},
		"matches Hindi oblique forms":    {phrase.Terms{Hindi: "कुत्ता, तितली"}, "कुत्तों तितलियाँ", []string{"कुत्तों", "तितलियाँ"}},
		"matches Malayalam case endings": {phrase.Terms{Malayalam: "കാട്, മരം"}, "കാട്ടിലെ മരങ്ങളും", []string{"കാട്ടിലെ", "മരങ്ങളും"}},
		"inflects within one language":   {phrase.Terms{RomanizedHindi: "ped"}, "peds", nil},
		"expands alternatives":           {phrase.Terms{English: "bak(e|ing)"}, "bak baking", []string{"baking"}},
		"continues a prefix term":        {phrase.Terms{English: "vaccin*"}, "vaccination", []string{"vaccination"}},
		"prefers the longest term":       {phrase.Terms{English: "teddy, bear, teddy bear"}, "teddy bear", []string{"teddy bear"}},
		"stops at a clause end":          {phrase.Terms{English: "ice cream"}, "ice, cream", nil},
	} {
		t.Run(name, func(t *testing.T) {
			index, err := phrase.NewIndex[bool]()
			require.NoError(t, err)
			index.AddTerms(testCase.terms, true)

			var actual []string
			for _, token := range index.SplitTokens(testCase.text) {
				if token.IsListed {
					actual = append(actual, token.Text)
				}
			}

			assert.Equal(t, testCase.expected, actual)
		})
	}
}
