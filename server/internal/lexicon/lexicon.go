// Package lexicon maps a parent's free text to illustration kit ids. It reads English, French, Hindi
// and Malayalam, and romanised Hindi and Malayalam, in any mix.
package lexicon

import (
	"embed"
	"fmt"
	"sync"

	"go.yaml.in/yaml/v4"

	"lullaleaf/server/internal/illustrator/kit"
)

//go:embed data/*.yaml
var dataFiles embed.FS

// Lexicon reads free text. It is safe for concurrent use.
type Lexicon struct {
	kit       *kit.Kit
	subjects  *parser[Subject]
	features  *parser[feature]
	relations *parser[relation]
}

var loadEmbeddedLexicon = sync.OnceValues(parseLexicon)

// New returns the process-wide Lexicon. Only the first call parses the embedded term lists.
func New() (*Lexicon, error) {
	return loadEmbeddedLexicon()
}

func parseLexicon() (*Lexicon, error) {
	var lexicon Lexicon
	var err error
	if lexicon.kit, err = kit.Load(); err != nil {
		return nil, err
	}
	if lexicon.subjects, err = newParser[Subject]("topics", "creatures", "places", "props"); err != nil {
		return nil, err
	}
	if lexicon.features, err = newParser[feature]("appearance"); err != nil {
		return nil, err
	}
	if lexicon.relations, err = newParser[relation]("relations"); err != nil {
		return nil, err
	}
	return &lexicon, nil
}

func loadDataFile[Entry any](name string) ([]Entry, error) {
	content, err := dataFiles.ReadFile("data/" + name + ".yaml")
	if err != nil {
		return nil, err
	}
	var entries []Entry
	if err := yaml.Load(content, &entries, yaml.WithKnownFields()); err != nil {
		return nil, fmt.Errorf("parse lexicon file %s.yaml: %w", name, err)
	}
	return entries, nil
}
