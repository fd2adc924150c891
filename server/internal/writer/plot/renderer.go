package plot

import (
	"cmp"
	_ "embed"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"text/template"

	"go.yaml.in/yaml/v4"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/textnorm"
)

//go:embed vocabulary.yaml
var vocabularyYAML []byte

// initialVowelPattern treats y as a vowel before a consonant only: d’Yves, de Yann.
var initialVowelPattern = regexp.MustCompile(`^([aeiou]|y[^aeiou])`)

var frenchSpaceReplacer = strings.NewReplacer(
	" !", "\u00A0!", " ?", "\u00A0?", " :", "\u00A0:", " ;", "\u00A0;", "« ", "«\u00A0", " »", "\u00A0»",
)

// Values holds what the placeholders of a template stand for.
type Values struct {
	Child     Child
	Helper    string
	Companion Creature
	Setting   string
	Item      string
	// ItemKind selects the grammar of a familiar word or place. When it is empty, Item is unchanged.
	ItemKind book.ItemKind
}

// BabySentences holds the templates, in one language, that name a familiar baby as .Item.
type BabySentences struct {
	// Naming introduces the baby that a plot is about.
	Naming   string   `yaml:"naming"`
	Babbling []string `yaml:"babbling"`
}

// Child is the value of .Child.
type Child struct {
	Name    string
	Pronoun book.Pronoun
}

// String returns the child's name.
func (c Child) String() string { return c.Name }

// Creature holds the words for one companion id in one language. It is the value of .Companion.
type Creature struct {
	Noun        string `yaml:"noun"`
	ObliqueNoun string `yaml:"oblique"`
	// Name is the creature's name when it is the helper.
	Name string `yaml:"name"`
}

// String returns the noun.
func (c Creature) String() string { return c.Noun }

// Oblique returns the noun as it is written before a Hindi postposition.
func (c Creature) Oblique() string { return cmp.Or(c.ObliqueNoun, c.Noun) }

// Renderer executes plot templates. It is safe for concurrent use.
type Renderer struct {
	vocabulary struct {
		Creatures        map[string]map[book.Language]Creature `yaml:"creatures"`
		MuteHPrefixes    []string                              `yaml:"muteHPrefixes"`
		BabySentences    map[book.Language]BabySentences       `yaml:"babySentences"`
		SettingSentences map[book.Language]string              `yaml:"settingSentences"`
	}
	places          placeVocabulary
	placeFormsByKey map[placeNounKey]map[book.Language]string
}

// NewRenderer returns a Renderer with the embedded vocabulary.
func NewRenderer() (*Renderer, error) {
	var renderer Renderer
	if err := yaml.Load(vocabularyYAML, &renderer.vocabulary, yaml.WithKnownFields()); err != nil {
		return nil, fmt.Errorf("parse vocabulary.yaml: %w", err)
	}
	if err := yaml.Load(placesYAML, &renderer.places, yaml.WithKnownFields()); err != nil {
		return nil, fmt.Errorf("parse places.yaml: %w", err)
	}
	renderer.placeFormsByKey = renderer.places.indexNouns()
	return &renderer, nil
}

// GetCreature returns the words for creatureID, or the zero value when the id is unknown.
func (r *Renderer) GetCreature(creatureID string, language book.Language) Creature {
	return r.vocabulary.Creatures[creatureID][language]
}

// GetBabySentences returns the templates of language.
func (r *Renderer) GetBabySentences(language book.Language) BabySentences {
	return r.vocabulary.BabySentences[language]
}

// GetSettingSentence returns the template that names the page's setting as .Item.
func (r *Renderer) GetSettingSentence(language book.Language) string {
	return r.vocabulary.SettingSentences[language]
}

// RenderText executes the template source. The strings in values are inserted unchanged, except that
// a familiar word gets its capital and a familiar place its article.
func (r *Renderer) RenderText(source string, language book.Language, values Values) (string, error) {
	source, err := textnorm.CleanInput(source)
	if err != nil {
		return "", err
	}
	if values.ItemKind == book.ItemKindWord {
		source = capitalizeOpeningItems(source)
	}
	if values.ItemKind == book.ItemKindPlace {
		source, values.Item = r.inflectPlace(source, language, values.Item)
	}
	if language == book.French {
		source = frenchSpaceReplacer.Replace(source)
	}
	functions := template.FuncMap{"selectForm": selectForm, "elideWord": r.elideWord, "capitalizeWord": capitalizeWord}
	parsed, err := template.New(string(language)).Funcs(functions).Parse(source)
	if err != nil {
		return "", err
	}
	var output strings.Builder
	if err := parsed.Execute(&output, values); err != nil {
		return "", err
	}
	return mergeFullStops(output.String(), values.Child.Name, values.Helper), nil
}

// mergeFullStops removes the full stop after a name that ends a sentence itself, such as "A.J.".
func mergeFullStops(text string, names ...string) string {
	for _, name := range names {
		if strings.TrimRight(name, ".!?") != name {
			text = strings.ReplaceAll(text, name+".", name)
		}
	}
	return text
}

func selectForm(child Child, sheForm, heForm, nameOnlyForm any) any {
	switch child.Pronoun {
	case book.PronounShe:
		return sheForm
	case book.PronounHe:
		return heForm
	default:
		return nameOnlyForm
	}
}

// elideWord joins a French word that ends in e, such as "de" or "que", to the name after it.
func (r *Renderer) elideWord(word string, name any) string {
	foldedName := textnorm.FoldSpelling(fmt.Sprint(name))
	hasMuteH := slices.ContainsFunc(r.vocabulary.MuteHPrefixes, func(prefix string) bool {
		return strings.HasPrefix(foldedName, prefix)
	})
	if hasMuteH || initialVowelPattern.MatchString(foldedName) {
		return fmt.Sprintf("%s’%s", strings.TrimSuffix(word, "e"), name)
	}
	return fmt.Sprintf("%s %s", word, name)
}
