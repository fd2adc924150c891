package plot_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/writer/plot"
)

func renderText(t *testing.T, source string, language book.Language, child plot.Child) string {
	t.Helper()
	renderer, err := plot.NewRenderer()
	require.NoError(t, err)
	text, err := renderer.RenderText(source, language, plot.Values{Child: child})
	require.NoError(t, err)
	return text
}

func TestParseRefusesAnUnknownKey(t *testing.T) {
	t.Parallel()

	_, err := plot.Parse("sample.yaml", []byte("id: sample\nmorale: patience\n"))

	assert.ErrorContains(t, err, "morale")
}

func TestParseRefusesAnIDThatDiffersFromTheFileName(t *testing.T) {
	t.Parallel()

	_, err := plot.Parse("copy.yaml", []byte("id: sample\n"))

	assert.ErrorContains(t, err, `id "sample" differs from the file name`)
}

func TestSelectFormFollowsThePronoun(t *testing.T) {
	t.Parallel()
	expectedByPronoun := map[book.Pronoun]string{book.PronounShe: "she", book.PronounHe: "he", book.PronounNameOnly: "Noor"}

	for pronoun, expected := range expectedByPronoun {
		actual := renderText(t, `{{selectForm .Child "she" "he" .Child}}`, book.English,
			plot.Child{Name: "Noor", Pronoun: pronoun})

		assert.Equal(t, expected, actual)
	}
}

func TestElideWordElidesBeforeAVowelSoundOnly(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{
		"Inès": "d’Inès", "Éloïse": "d’Éloïse", "Hugo": "d’Hugo", "Yves": "d’Yves",
		"Noor": "de Noor", "Yann": "de Yann", "Harshita": "de Harshita", "അമ്മു": "de അമ്മു",
	} {
		actual := renderText(t, `{{elideWord "de" .Child}}`, book.French, plot.Child{Name: name})

		assert.Equal(t, expected, actual)
	}
}

func TestRenderTextPutsNoBreakSpacesInAFrenchTemplateButNotInAName(t *testing.T) {
	t.Parallel()

	actual := renderText(t, "« {{.Child}} ? »", book.French, plot.Child{Name: "Jo : Li"})

	assert.Equal(t, "«\u00A0Jo : Li\u00A0?\u00A0»", actual)
}

func TestRenderTextDoesNotDoubleTheFullStopOfAName(t *testing.T) {
	t.Parallel()

	actual := renderText(t, "Hello, {{.Child}}.", book.English, plot.Child{Name: "A.J."})

	assert.Equal(t, "Hello, A.J.", actual)
}

func TestEveryCompanionHasANounAndANameInEveryLanguage(t *testing.T) {
	t.Parallel()
	artKit, err := kit.Load()
	require.NoError(t, err)
	renderer, err := plot.NewRenderer()
	require.NoError(t, err)

	for creatureID := range artKit.Companions {
		for _, language := range book.Languages {
			creature := renderer.GetCreature(creatureID, language)

			assert.NotContains(t, []string{creature.Noun, creature.Name}, "", "%s in %s", creatureID, language)
		}
	}
}
