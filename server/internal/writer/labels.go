package writer

import (
	_ "embed"
	"fmt"

	"go.yaml.in/yaml/v4"

	"lullaleaf/server/internal/book"
)

//go:embed labels.yaml
var labelsYAML []byte

type catalogLabels struct {
	Languages map[book.Language]string                  `yaml:"languages"`
	Themes    map[book.Theme]map[book.Language]string   `yaml:"themes"`
	Morals    map[book.MoralID]map[book.Language]string `yaml:"morals"`
}

func loadCatalogLabels() (catalogLabels, error) {
	var labels catalogLabels
	if err := yaml.Load(labelsYAML, &labels, yaml.WithKnownFields()); err != nil {
		return catalogLabels{}, fmt.Errorf("parse labels.yaml: %w", err)
	}
	return labels, nil
}

// GetThemeLabel returns the name of theme in language.
func (w *Writer) GetThemeLabel(theme book.Theme, language book.Language) string {
	return w.labels.Themes[theme][language]
}

// GetMoralLabel returns the name of the moral in language.
func (w *Writer) GetMoralLabel(moralID book.MoralID, language book.Language) string {
	return w.labels.Morals[moralID][language]
}

// GetLanguageLabel returns the name of language in that language.
func (w *Writer) GetLanguageLabel(language book.Language) string {
	return w.labels.Languages[language]
}
