package lexicon

import (
	"regexp"

	"lullaleaf/server/internal/lexicon/phrase"
)

// function is the grammatical function of a term. data/grammar.yaml describes each.
type function string

const (
	functionNegatesNext     function = "negates-next"
	functionNegatesPrevious function = "negates-previous"
	functionAlternative     function = "alternative"
	functionBoundary        function = "boundary"
	functionUnknown         function = "unknown"
)

// negativeSuffixPattern matches ഇല്ല or അല്ല joined to a Malayalam noun, as in കണ്ണടയില്ല.
var negativeSuffixPattern = regexp.MustCompile(`(ല്ല|ല്ലാത.+)$`)

// entry is one record of a data file: a value and the terms that name it.
type entry[Value any] struct {
	Value Value        `yaml:",inline"`
	Terms phrase.Terms `yaml:",inline"`
}

type grammarRule struct {
	Function function `yaml:"function"`
}

// meaning has either a value or a function. Both are empty for an unlisted word.
type meaning[Value any] struct {
	value    *Value
	function function
}

// token is a phrase.Token with its grammatical context. The offsets of a negated value include the
// negating word.
type token[Value any] struct {
	phrase.Token[meaning[Value]]
	isNegated bool
	// segmentIndex increases at each new clause and at each boundary term.
	segmentIndex int
}

// parser splits text into tokens of one vocabulary and resolves negation.
type parser[Value any] struct {
	entries []entry[Value]
	index   *phrase.Index[meaning[Value]]
}

func newParser[Value any](fileNames ...string) (*parser[Value], error) {
	index, err := phrase.NewIndex[meaning[Value]]()
	if err != nil {
		return nil, err
	}
	var entries []entry[Value]
	for _, fileName := range fileNames {
		fileEntries, err := loadDataFile[entry[Value]](fileName)
		if err != nil {
			return nil, err
		}
		entries = append(entries, fileEntries...)
	}
	for entryIndex := range entries {
		index.AddTerms(entries[entryIndex].Terms, meaning[Value]{value: &entries[entryIndex].Value})
	}
	rules, err := loadDataFile[entry[grammarRule]]("grammar")
	if err != nil {
		return nil, err
	}
	for _, rule := range rules {
		index.AddTerms(rule.Terms, meaning[Value]{function: rule.Value.Function})
	}
	return &parser[Value]{entries: entries, index: index}, nil
}

func (p *parser[Value]) parseText(text string) []token[Value] {
	var tokens []token[Value]
	boundaryCount := 0
	for _, matched := range p.index.SplitTokens(text) {
		if matched.Value.function == functionBoundary {
			boundaryCount++
		}
		tokens = append(tokens, token[Value]{
			Token:        matched,
			isNegated:    negativeSuffixPattern.MatchString(matched.Text) && matched.Value.value != nil,
			segmentIndex: matched.ClauseIndex + boundaryCount,
		})
	}
	for tokenIndex, current := range tokens {
		switch current.Value.function {
		case functionNegatesNext:
			applyNegation(tokens, tokenIndex, 1)
		case functionNegatesPrevious:
			applyNegation(tokens, tokenIndex, -1)
		}
	}
	return tokens
}

// applyNegation negates the nearest value in the direction of step (1 or -1) within the segment,
// the words before it, and each further value that an alternative joins to it.
func applyNegation[Value any](tokens []token[Value], negatorIndex, step int) {
	negator := tokens[negatorIndex]
	isInScope := true
	for index := negatorIndex + step; index >= 0 && index < len(tokens); index += step {
		current := &tokens[index]
		switch {
		case current.segmentIndex != negator.segmentIndex:
			return
		case current.Value.function == functionAlternative:
			isInScope = true
		case current.Value.value != nil && isInScope:
			current.isNegated, isInScope = true, false
			current.Start, current.End = min(current.Start, negator.Start), max(current.End, negator.End)
		case isInScope:
			current.isNegated = true
		}
	}
}
