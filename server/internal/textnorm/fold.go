package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

const devanagariNukta = '\u093C'

// encodingReplacer unifies sequences that look the same. An atomic chillu becomes its consonant and
// virama, which equals the older encoding without its joiner.
var encodingReplacer = strings.NewReplacer(
	"ൻ്", "ന്", "ൺ", "ണ്", "ൻ", "ന്", "ർ", "ര്", "ൽ", "ല്", "ൾ", "ള്", "ൿ", "ക്",
	"\u0D46\u0D57", "\u0D57", "’", "'", "‘", "'", "ʼ", "'",
)

// spellingReplacer unifies interchangeable spellings: ligatures, and chandrabindu with anusvara.
var spellingReplacer = strings.NewReplacer("œ", "oe", "æ", "ae", "\u0901", "\u0902")

// FoldKey returns a key that is equal for two labels that differ only in case, whitespace, joiners,
// apostrophe style or encoding. Accents and nukta remain significant: "pâte" is not "pâté".
func FoldKey(text string) string {
	visibleText := removeCharacters(text, func(character rune) bool {
		return isJoiner(character) || isFormatting(character) ||
			unicode.Is(unicode.Variation_Selector, character)
	})
	foldedText := encodingReplacer.Replace(cases.Fold().String(norm.NFKD.String(visibleText)))
	return norm.NFC.String(strings.Join(strings.Fields(foldedText), " "))
}

// FoldSpelling extends FoldKey by removing Latin accents, ligatures and the Devanagari nukta, which
// people often omit when they type.
func FoldSpelling(text string) string {
	unaccentedText := removeCharacters(norm.NFD.String(FoldKey(text)), func(character rune) bool {
		return character == devanagariNukta || (character >= '\u0300' && character <= '\u036F')
	})
	return norm.NFC.String(spellingReplacer.Replace(unaccentedText))
}

func removeCharacters(text string, isRemoved func(rune) bool) string {
	return strings.Map(func(character rune) rune {
		if isRemoved(character) {
			return -1
		}
		return character
	}, text)
}
