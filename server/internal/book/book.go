// Package book declares the value types that the writer, the illustrator and the API share.
package book

const (
	// PageCount is the number of pages in every story. Page indexes are 1-based.
	PageCount = 6
	// MaxPageTextLength is the narration limit of one page, in code points.
	MaxPageTextLength = 160
)

// Language is the BCP 47 tag of a story language.
type Language string

// The story languages.
const (
	English   Language = "en"
	Hindi     Language = "hi"
	Malayalam Language = "ml"
	French    Language = "fr"
)

// Languages lists every story language in display order.
var Languages = []Language{English, Hindi, Malayalam, French}

// AgeBand selects the length and vocabulary of the narration.
type AgeBand string

// The age bands, in years.
const (
	AgeBand2To3 AgeBand = "2-3"
	AgeBand4To5 AgeBand = "4-5"
	AgeBand6To8 AgeBand = "6-8"
)

// AgeBands lists every age band, youngest first.
var AgeBands = []AgeBand{AgeBand2To3, AgeBand4To5, AgeBand6To8}

// Pronoun is the parent's choice of how the narration refers to the child.
type Pronoun string

// The pronoun choices.
const (
	PronounShe      Pronoun = "she"
	PronounHe       Pronoun = "he"
	PronounNameOnly Pronoun = "name_only"
)

// Pronouns lists every pronoun choice.
var Pronouns = []Pronoun{PronounShe, PronounHe, PronounNameOnly}

// Theme is the subject that the parent chooses for a story.
type Theme string

// The themes.
const (
	ThemeAnimals       Theme = "animals"
	ThemeSchool        Theme = "school"
	ThemeFamily        Theme = "family"
	ThemeTrains        Theme = "trains"
	ThemeDragons       Theme = "dragons"
	ThemeFamiliarWords Theme = "familiar_words"
	ThemeCustom        Theme = "custom"
)

// Themes lists every theme in display order.
var Themes = []Theme{
	ThemeAnimals, ThemeSchool, ThemeFamily, ThemeTrains, ThemeDragons, ThemeFamiliarWords, ThemeCustom,
}

// MoralID identifies one of the twelve morals.
type MoralID string

// MoralIDs lists every moral in display order.
var MoralIDs = []MoralID{
	"kindness", "confidence", "patience", "teamwork", "feelings", "sharing",
	"honesty", "courage", "gratitude", "perseverance", "apology", "nature",
}
