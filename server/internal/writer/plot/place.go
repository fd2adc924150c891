package plot

import (
	_ "embed"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/textnorm"
)

// MaxItemLength is the longest .Item, in code points, that every optional sentence has room for.
const MaxItemLength = 40

const englishHome = "home"

//go:embed places.yaml
var placesYAML []byte

var (
	definiteArticlePattern = regexp.MustCompile(`(?i)^((the|le|la|les|au|aux) |l['’])`)
	prepositionPattern     = regexp.MustCompile(`(?i)^(at|in|à|dans) `)
	determinerPattern      = regexp.MustCompile(`^((The|An?|My|Our|Le|La|Les|Une?|Mon|Ma|Mes|Notre|Nos|Chez) |L['’])`)
	// articleInNamePattern matches a proper name that includes its article, such as La Rochelle.
	articleInNamePattern = regexp.MustCompile(`^(The Hague|(Le |La |Les |L['’])\p{Lu})`)
	chezPattern          = regexp.MustCompile(`(?i)^chez (les? )?(.+)`)
	previousWordPattern  = regexp.MustCompile(`([\pL’]*),? ?\{\{\.Item\}\}`)
)

// placeVocabulary is the content of places.yaml.
type placeVocabulary struct {
	Nouns               []map[book.Language]string `yaml:"nouns"`
	EnglishModifiers    []string                   `yaml:"englishModifiers"`
	EnglishInstitutions []string                   `yaml:"englishInstitutions"`
	InstitutionContexts []string                   `yaml:"institutionContexts"`
	HomeContexts        []string                   `yaml:"homeContexts"`
	ChezContexts        []string                   `yaml:"chezContexts"`
}

// placeNounKey identifies a folded noun of one language, without its article.
type placeNounKey struct {
	language book.Language
	noun     string
}

func newPlaceNounKey(label string, language book.Language) placeNounKey {
	return placeNounKey{language, textnorm.FoldSpelling(definiteArticlePattern.ReplaceAllString(label, ""))}
}

func (v placeVocabulary) indexNouns() map[placeNounKey]map[book.Language]string {
	formsByKey := map[placeNounKey]map[book.Language]string{}
	for _, forms := range slices.Backward(v.Nouns) {
		for language, noun := range forms {
			formsByKey[newPlaceNounKey(noun, language)] = forms
		}
	}
	return formsByKey
}

// inflectPlace returns the template and the value of .Item with which the place label is grammatical
// in source.
func (r *Renderer) inflectPlace(source string, language book.Language, label string) (string, string) {
	previousWord := ""
	if groups := previousWordPattern.FindStringSubmatch(source); groups != nil {
		previousWord = strings.ToLower(groups[1])
	}
	phrase := prepositionPattern.ReplaceAllString(label, "")
	switch language {
	case book.English:
		phrase = r.formatEnglishPlace(phrase, previousWord)
	case book.French:
		phrase = r.formatFrenchPlace(phrase, previousWord)
	default:
		return source, label
	}
	if utf8.RuneCountInString(phrase) > MaxItemLength {
		return source, lowerDeterminer(label)
	}
	if phrase == englishHome {
		source = strings.ReplaceAll(source, " to {{.Item}}", " {{.Item}}")
	}
	return source, phrase
}

func (r *Renderer) formatEnglishPlace(label, previousWord string) string {
	lowerLabel := strings.ToLower(label)
	modifier, headNoun, _ := strings.Cut(lowerLabel, " ")
	switch noun := r.findPlaceNoun(label, book.English, book.French); {
	case lowerLabel == englishHome && !slices.Contains(r.places.HomeContexts, previousWord):
		return "the house"
	case slices.Contains(r.places.EnglishInstitutions, lowerLabel) &&
		slices.Contains(r.places.InstitutionContexts, previousWord):
		return lowerLabel
	case noun != "":
		return noun
	case slices.Contains(r.places.EnglishModifiers, modifier) && r.findPlaceNoun(headNoun, book.English) != "":
		return "the " + lowerLabel
	default:
		return lowerDeterminer(label)
	}
}

func (r *Renderer) formatFrenchPlace(label, previousWord string) string {
	if groups := chezPattern.FindStringSubmatch(label); groups != nil && !slices.Contains(r.places.ChezContexts, previousWord) {
		return r.formatFrenchHouse(strings.ToLower(groups[1]), groups[2])
	}
	if noun := r.findPlaceNoun(label, book.French, book.English); noun != "" {
		return noun
	}
	headNoun, complement, _ := strings.Cut(definiteArticlePattern.ReplaceAllString(label, ""), " ")
	switch noun := r.findPlaceNoun(headNoun, book.French); {
	case noun == "":
		return lowerDeterminer(label)
	case startsWithCapital(complement):
		// The noun is part of a proper name: le Parc Astérix.
		return definiteArticlePattern.FindString(noun) + headNoun + " " + complement
	default:
		return noun + " " + complement
	}
}

// formatFrenchHouse returns the noun phrase for "chez", followed by article and owner.
func (r *Renderer) formatFrenchHouse(article, owner string) string {
	const house = "la maison"
	switch {
	case strings.EqualFold(owner, "nous") || strings.EqualFold(owner, "moi"):
		return house
	case article == "le ":
		return house + " du " + owner
	case article == "les ":
		return house + " des " + owner
	default:
		return house + " " + r.elideWord("de", owner)
	}
}

// findPlaceNoun returns the common noun label in language, with its article, or "" when it is not
// listed in language or in fallbackLanguages.
func (r *Renderer) findPlaceNoun(label string, language book.Language, fallbackLanguages ...book.Language) string {
	for _, labelLanguage := range slices.Insert(fallbackLanguages, 0, language) {
		if forms, isListed := r.placeFormsByKey[newPlaceNounKey(label, labelLanguage)]; isListed {
			return forms[language]
		}
	}
	return ""
}

func lowerDeterminer(label string) string {
	if articleInNamePattern.MatchString(label) {
		return label
	}
	return determinerPattern.ReplaceAllStringFunc(label, strings.ToLower)
}
