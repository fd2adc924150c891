package plot_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
)

// renderItem returns the text with ordinary spaces in place of no-break spaces.
func renderItem(t *testing.T, source string, language book.Language, kind book.ItemKind, label string) string {
	t.Helper()
	renderer, err := plot.NewRenderer()
	require.NoError(t, err)
	text, err := renderer.RenderText(source, language, plot.Values{Item: label, ItemKind: kind})
	require.NoError(t, err)
	return strings.ReplaceAll(text, "\u00A0", " ")
}

func assertPlaceLabels(t *testing.T, language book.Language, previousWord string, expectedByLabel map[string]string) {
	t.Helper()
	for label, expected := range expectedByLabel {
		actual := renderItem(t, previousWord+" {{.Item}}", language, book.ItemKindPlace, label)

		assert.Equal(t, previousWord+" "+expected, actual)
	}
}

func TestAnEnglishCommonNounPlaceGetsItsArticle(t *testing.T) {
	t.Parallel()
	assertPlaceLabels(t, book.English, "to", map[string]string{
		"beach": "the beach", "Park": "the park", "ZOO": "the zoo", "temple": "the temple", "playground": "the playground",
		"The Park": "the park", "at the library": "the library", "Duck pond": "the duck pond", "cafe": "the café",
	})
}

func TestAFrenchCommonNounPlaceGetsItsArticle(t *testing.T) {
	t.Parallel()
	assertPlaceLabels(t, book.French, "vers", map[string]string{
		"parc": "le parc", "Plage": "la plage", "école": "l’école", "L'Ecole": "l’école", "zoo": "le zoo", "au parc": "le parc",
		"à la piscine": "la piscine", "Jardin de Papi": "le jardin de Papi", "Parc Monceau": "le Parc Monceau",
	})
}

func TestACommonNounPlaceFollowsTheLanguageOfTheStory(t *testing.T) {
	t.Parallel()
	assertPlaceLabels(t, book.French, "vers", map[string]string{"the beach": "la plage", "home": "la maison"})
	assertPlaceLabels(t, book.English, "to", map[string]string{"parc": "the park"})
}

func TestALeadingCapitalDeterminerIsLowerCased(t *testing.T) {
	t.Parallel()
	assertPlaceLabels(t, book.English, "to", map[string]string{
		"The muddy lane": "the muddy lane", "Our street": "our street", "The Eiffel Tower": "the Eiffel Tower",
	})
	assertPlaceLabels(t, book.French, "vers", map[string]string{"Le grand chêne": "le grand chêne"})
}

func TestAProperNamePlaceStaysAsTyped(t *testing.T) {
	t.Parallel()
	for _, language := range book.Languages {
		for _, label := range []string{"Kochi", "Central Park", "Cherai beach", "Nani’s house", "La Rochelle", "The Hague"} {
			assertPlaceLabels(t, language, "@", map[string]string{label: label})
		}
	}
}

func TestSchoolAndHomeFollowEnglishUsage(t *testing.T) {
	t.Parallel()
	assertPlaceLabels(t, book.English, "at", map[string]string{"School": "school", "Home": "home"})
	assertPlaceLabels(t, book.English, "over", map[string]string{"School": "the school", "Home": "the house"})
}

func TestHomeTakesNoTo(t *testing.T) {
	t.Parallel()

	actual := renderItem(t, "Off they hopped to {{.Item}}.", book.English, book.ItemKindPlace, "home")

	assert.Equal(t, "Off they hopped home.", actual)
}

func TestChezMamieBecomesANounPhraseAfterAVerb(t *testing.T) {
	t.Parallel()
	assertPlaceLabels(t, book.French, "pour", map[string]string{"Chez Mamie": "chez Mamie"})
	assertPlaceLabels(t, book.French, "survole", map[string]string{
		"chez Mamie": "la maison de Mamie", "chez Ammamma": "la maison d’Ammamma", "chez nous": "la maison",
		"chez le docteur": "la maison du docteur", "chez les cousins": "la maison des cousins",
	})
}

func TestAPlaceNeverGrowsBeyondMaxItemLength(t *testing.T) {
	t.Parallel()
	label := "chez " + strings.Repeat("M", plot.MaxItemLength-len("chez "))
	assertPlaceLabels(t, book.French, "survole", map[string]string{label: label})
}

func TestAWordGetsACapitalOnlyWhereItOpensASentenceQuotationOrTitle(t *testing.T) {
	t.Parallel()
	for source, expected := range map[string]string{
		"{{.Item}}, {{.Item}}!":    "Éclair, éclair!",
		"“Shh. {{.Item}}!”":        "“Shh. Éclair!”",
		"The “{{.Item}}” Cookie":   "The “Éclair” Cookie",
		"Il dit : « {{.Item}} ! »": "Il dit : « Éclair ! »",
	} {
		actual := renderItem(t, source, book.French, book.ItemKindWord, "éclair")

		assert.Equal(t, expected, actual)
	}
}

func TestAWordWithItsOwnCapitalStaysAsTyped(t *testing.T) {
	t.Parallel()

	actual := renderItem(t, "“{{.Item}}!”", book.English, book.ItemKindWord, "iPad")

	assert.Equal(t, "“iPad!”", actual)
}
