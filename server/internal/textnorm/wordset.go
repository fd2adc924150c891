package textnorm

// WordSet is a set of folded words.
type WordSet map[string]bool

// NewWordSet returns the set of the words in texts.
func NewWordSet(texts ...string) WordSet {
	set := WordSet{}
	for _, text := range texts {
		for _, word := range SplitWords(text) {
			set[word.Folded] = true
		}
	}
	return set
}

// ContainsAll reports whether every word of text is in the set.
func (set WordSet) ContainsAll(text string) bool {
	for _, word := range SplitWords(text) {
		if !set[word.Folded] {
			return false
		}
	}
	return true
}
