package writer_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
	"lullaleaf/server/internal/writer/plottest"
)

func TestA4To5ChildKeepsThe4To5TextWithAWordThreadAndOtherItems(t *testing.T) {
	t.Parallel()
	renderer, err := plot.NewRenderer()
	require.NoError(t, err)
	threadPlots := slices.DeleteFunc(slices.Clone(loadEmbeddedWriter(t).ListPlots()), func(source *plot.Plot) bool {
		return !source.SupportsTheme(book.ThemeFamiliarWords)
	})

	for _, source := range threadPlots {
		request := buildRequest(source, buildPerson("Papi"), buildWord("ballon"), buildPlace("playground"))
		request.Theme, request.Child.AgeBand = book.ThemeFamiliarWords, book.AgeBand4To5
		for _, request.Language = range book.Languages {
			manuscript := writeStory(t, loadEmbeddedWriter(t), request)

			narration := source.Languages[request.Language]
			settingIndex := slices.IndexFunc(source.Scenes, func(scene plot.Scene) bool { return scene.Setting == "" })
			for index, page := range manuscript.Pages {
				expected, err := renderer.RenderText(narration.Pages[index].Text4To5, request.Language, plot.Values{
					Child: plot.Child{Name: "Noor", Pronoun: book.PronounShe}, Helper: "Papi",
					Companion: renderer.GetCreature(manuscript.CharacterSheet.Companion, request.Language),
					Setting:   narration.SettingPhrases[manuscript.Pages[settingIndex].Scene.Setting],
				})
				require.NoError(t, err)
				assert.Contains(t, page.Text, expected, source.ID)
			}
		}
	}
}

func TestAPlaceReplacesAReturningThreadRatherThanAnIntroduction(t *testing.T) {
	t.Parallel()
	source, label := plottest.BuildPlot("sample"), strings.Repeat("P", 40)
	request := buildRequest(source, buildWord("more"), buildPlace(label))
	request.Theme, request.Child.AgeBand, request.Child.Name = book.ThemeFamiliarWords, book.AgeBand4To5, strings.Repeat("N", 30)

	pages := writeStory(t, newWriter(t, source), request).Pages

	assert.Equal(t, request.Child.Name+strings.Repeat(" 444", 10)+" @ "+label+".", pages[3].Text)
}

func TestAWordThatThePlotIsAboutIsNotAddedAsAnExtra(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	for _, index := range []int{4, 5} {
		source.Scenes[index].Figures = append(source.Scenes[index].Figures, book.Figure{Prop: "snowman"})
	}

	manuscript := writeStory(t, newWriter(t, source), buildRequest(source, buildWord("snowman")))

	assert.Empty(t, manuscript.Pages[0].Scene.Extras)
}

func TestACapitalizedWordWithTemplateSyntaxPassesTheSafetyCheck(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildRequest(source, buildWord("a{{b}}"), buildPlace("At the {{.Child}}"))

	manuscript := writeStory(t, newWriter(t, source), request)

	assertPassesSafetyCheck(t, newSafetyChecker(t), request, manuscript)
}

func TestAPageSetInTheFamiliarPlaceDoesNotDescribeItAsElsewhere(t *testing.T) {
	t.Parallel()

	page := writeSampleStory(t, buildPlace("Beach")).Pages[0]

	assert.Contains(t, page.Text, "Look, it’s the beach!")
}
