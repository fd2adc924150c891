package phrase

import (
	_ "embed"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v4"
)

const wildcard = "*"

//go:embed inflections.yaml
var inflectionsYAML []byte

// inflectionRule maps the ending of a dictionary form to the endings that replace it. Its values
// are written as textnorm.FoldSpelling returns them.
type inflectionRule struct {
	Base      string   `yaml:"base"`
	Inflected []string `yaml:"inflected"`
}

func loadInflectionRules() (map[string][]inflectionRule, error) {
	var rulesByLanguage map[string][]inflectionRule
	if err := yaml.Load(inflectionsYAML, &rulesByLanguage, yaml.WithKnownFields()); err != nil {
		return nil, fmt.Errorf("parse inflections.yaml: %w", err)
	}
	return rulesByLanguage, nil
}

// listDictionaryForms returns word and every dictionary form of which it can be an inflection.
func listDictionaryForms(word string, rules []inflectionRule) []string {
	forms := []string{word}
	for _, rule := range rules {
		for _, ending := range rule.Inflected {
			for _, stem := range listStems(word, ending) {
				forms = append(forms, stem+rule.Base)
			}
		}
	}
	return forms
}

// listStems returns each non-empty prefix of word that is followed by ending.
func listStems(word, ending string) []string {
	ending, allowsSuffixes := strings.CutSuffix(ending, wildcard)
	var stems []string
	for end := strings.LastIndex(word, ending); end > 0; end = strings.LastIndex(word[:end], ending) {
		if allowsSuffixes || end+len(ending) == len(word) {
			stems = append(stems, word[:end])
		}
	}
	return stems
}
