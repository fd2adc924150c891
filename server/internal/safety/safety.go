// Package safety checks story text and a parent's input for content that does not suit young
// children.
package safety

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"strings"
	"sync"

	"go.yaml.in/yaml/v4"

	"lullaleaf/server/internal/lexicon/phrase"
	"lullaleaf/server/internal/textnorm"
)

//go:embed data/*.yaml
var dataFiles embed.FS

// severity selects the texts in which a term is refused.
type severity int

const (
	severityAllowed severity = iota
	severityRefusedExceptInNames
	severityRefused
)

// categoryFile is the content of one file in data/. The file name is the category.
type categoryFile struct {
	Refused phrase.Terms `yaml:"refused"`
	// RefusedExceptInNames holds the terms that are also names, nicknames or names of pets.
	RefusedExceptInNames phrase.Terms `yaml:"refusedExceptInNames"`
	// Allowed holds harmless phrases that contain a refused term, or resemble its inflection.
	Allowed phrase.Terms `yaml:"allowed"`
	// AllowedSpellings holds harmless words that differ from a refused term in accents only.
	AllowedSpellings []string `yaml:"allowedSpellings"`
}

type classification struct {
	category string
	severity severity
}

// UnsafeTermError reports a listed term.
type UnsafeTermError struct {
	// Text is the term as typed.
	Text string
	// Category is violence, sexual, drugs, self-harm, insults or hate.
	Category string
}

// Error omits Text, so that a parent's words stay out of the logs.
func (e *UnsafeTermError) Error() string {
	return "text contains a term of category " + e.Category
}

// Checker checks text against the embedded term lists. It is safe for concurrent use.
type Checker struct {
	index            *phrase.Index[classification]
	allowedSpellings map[string]bool
}

var loadEmbeddedChecker = sync.OnceValues(parseTermLists)

// New returns the process-wide Checker. Only the first call parses the embedded term lists.
func New() (*Checker, error) {
	return loadEmbeddedChecker()
}

func parseTermLists() (*Checker, error) {
	index, indexErr := phrase.NewIndex[classification]()
	paths, globErr := fs.Glob(dataFiles, "data/*.yaml")
	if err := errors.Join(indexErr, globErr); err != nil {
		return nil, err
	}
	checker := &Checker{index: index, allowedSpellings: map[string]bool{}}
	for _, filePath := range paths {
		if err := checker.loadCategory(filePath); err != nil {
			return nil, fmt.Errorf("load safety terms %s: %w", filePath, err)
		}
	}
	return checker, nil
}

func (c *Checker) loadCategory(filePath string) error {
	content, err := dataFiles.ReadFile(filePath)
	if err != nil {
		return err
	}
	var file categoryFile
	if err := yaml.Load(content, &file, yaml.WithKnownFields()); err != nil {
		return err
	}
	category := strings.TrimSuffix(path.Base(filePath), ".yaml")
	c.index.AddTerms(file.Allowed, classification{category, severityAllowed})
	c.index.AddTerms(file.RefusedExceptInNames, classification{category, severityRefusedExceptInNames})
	c.index.AddTerms(file.Refused, classification{category, severityRefused})
	for _, spelling := range file.AllowedSpellings {
		c.allowedSpellings[textnorm.FoldKey(spelling)] = true
	}
	return nil
}

// CheckInput returns an *UnsafeTermError for the first listed term, of any language, in text.
func (c *Checker) CheckInput(text string) error {
	return c.checkTerms(text, severityRefusedExceptInNames, nil)
}

// CheckName is CheckInput without the terms that are also names.
func (c *Checker) CheckName(name string) error {
	return c.checkTerms(name, severityRefused, nil)
}

func (c *Checker) checkTerms(text string, minSeverity severity, exemptWords textnorm.WordSet) error {
	for _, token := range c.index.SplitTokens(text) {
		if token.Value.severity >= minSeverity && !exemptWords.ContainsAll(token.Text) &&
			!c.allowedSpellings[textnorm.FoldKey(token.Text)] {
			return &UnsafeTermError{Text: token.Text, Category: token.Value.category}
		}
	}
	return nil
}
