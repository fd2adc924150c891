package plot

import (
	"regexp"
	"unicode"
	"unicode/utf8"
)

// openingItemPattern matches .Item at the start of a text, a sentence or a quotation.
var openingItemPattern = regexp.MustCompile(`(^|[“‘]|« |[.!?](?:”| »)? )\{\{\.Item\}\}`)

// capitalizeOpeningItems returns the template source with a capital for each opening .Item.
func capitalizeOpeningItems(source string) string {
	return openingItemPattern.ReplaceAllString(source, "${1}{{capitalizeWord .Item}}")
}

// capitalizeWord returns a word whose second letter is a capital, such as "iPad", unchanged.
func capitalizeWord(word string) string {
	initial, size := utf8.DecodeRuneInString(word)
	if !unicode.IsLower(initial) || startsWithCapital(word[size:]) {
		return word
	}
	return string(unicode.ToTitle(initial)) + word[size:]
}

func startsWithCapital(text string) bool {
	initial, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(initial)
}
