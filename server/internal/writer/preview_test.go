package writer_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer"
	"lullaleaf/server/internal/writer/plot"
	"lullaleaf/server/internal/writer/plottest"
)

func previewStory(t *testing.T, storyWriter *writer.Writer, request book.Request) writer.Preview {
	t.Helper()
	preview, err := storyWriter.PreviewStory(request, nil)
	require.NoError(t, err)
	return preview
}

func TestPreviewStorySaysWhatIsDrawnWhatIsNotAndWhatCouldBe(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildCustomRequest(source, "a lion and a Unicorn")
	request.SettingNote, request.Items = "in a cave", []book.Item{buildWord("kite"), buildPlace("our pond")}
	expected := writer.Preview{
		RecognizedTerms:  []string{"a lion", "a pond", "a kite"},
		UnsupportedTerms: []string{"Unicorn", "cave"},
		SuggestedThemes:  []string{"a visit to the dentist"},
		MoralID:          "patience",
	}

	actual := previewStory(t, newWriter(t, source, buildTopicPlot("dentist")), request)

	assert.Equal(t, expected, actual)
}

func TestPreviewStoryReportsAnExclusionThatTheThemeOverrides(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildRequest(source)
	request.Theme, request.SettingNote = book.ThemeDragons, "no dragons, no rain"

	actual := previewStory(t, newWriter(t, source), request)

	assert.Equal(t, []string{"no dragons"}, actual.UnsupportedTerms)
}

func TestPreviewStoryReportsFiguresThatDoNotFit(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")

	actual := previewStory(t, newWriter(t, source), buildCustomRequest(source, "ball, drum, doll, cake"))

	assert.Equal(t, []string{"cake"}, actual.UnsupportedTerms)
}

func TestFindDrawnLabelDependsOnTheItemKind(t *testing.T) {
	t.Parallel()
	expectedByKind := map[book.ItemKind]string{
		book.ItemKindWord: "a lion", book.ItemKindPlace: "the playground", book.ItemKindPerson: "",
	}

	for kind, expected := range expectedByKind {
		assert.Equal(t, expected, newWriter(t).FindDrawnLabel(kind, "Lion Park"), kind)
	}
}

func TestFindWordFigureReturnsTheFigureOfTheLastKnownWord(t *testing.T) {
	t.Parallel()
	for label, expected := range map[string]book.Figure{"mango milk": {Prop: "milk"}, "uh-oh": {}} {
		actual, isFound := newWriter(t).FindWordFigure(label)

		assert.Equal(t, expected, actual, label)
		assert.Equal(t, expected != book.Figure{}, isFound, label)
	}
}

func TestSettingNoteSetsTheSettingSkyAndWeather(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildRequest(source)
	request.Theme, request.SettingNote = book.ThemeFamily, "a rainy evening at the beach"

	scene := writeStory(t, newWriter(t, source), request).Pages[0].Scene

	assert.Equal(t, []string{"beach", "dusk", "rain"}, []string{scene.Setting, scene.Sky, scene.Weather})
}

func TestSettingNoteExcludesANegatedCreature(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildRequest(source)
	request.Theme, request.SettingNote = book.ThemeFamily, "no dogs"

	manuscript := writeStory(t, newWriter(t, source), request)

	assert.NotContains(t, listDrawnIDs(manuscript), "puppy")
	assert.Equal(t, "rabbit", manuscript.CharacterSheet.People[book.HelperIndex].Animal)
}

func TestSettingNoteCannotChangeASkyOrWeatherThatThePlotDependsOn(t *testing.T) {
	t.Parallel()
	fixed, narrated := plottest.BuildPlot("fixed"), plottest.BuildPlot("narrated")
	fixed.HasFixedWeather = true
	narrated.Languages[book.English].Pages[3].Text2To3 = "What a sunny day!"

	for _, source := range []*plot.Plot{fixed, narrated} {
		actual := previewStory(t, newWriter(t, source), buildCustomRequest(source, "rain at night"))

		assert.Equal(t, []string{"rain", "night"}, actual.UnsupportedTerms, source.ID)
	}
}

func TestPreviewStoryPromisesOnlyWhatTheBookShowsForAnyStoryID(t *testing.T) {
	t.Parallel()
	storyWriter := loadEmbeddedWriter(t)
	reader, err := lexicon.New()
	require.NoError(t, err)
	terms := strings.Fields("lion dog train dinosaur kite cake rocket beach school home moon rain snow night sunset")
	termGenerator := rapid.SampledFrom(terms)

	rapid.Check(t, func(t *rapid.T) {
		request := buildRequest(rapid.SampledFrom(storyWriter.ListPlots()).Draw(t, "plot"),
			buildWord(termGenerator.Draw(t, "word")), buildPlace(termGenerator.Draw(t, "place")))
		request.Theme = rapid.SampledFrom(book.Themes).Draw(t, "theme")
		request.CustomTheme = termGenerator.Draw(t, "custom theme")
		request.SettingNote = strings.Join(rapid.SliceOfN(termGenerator, 0, 4).Draw(t, "note"), ", ")
		preview, err := storyWriter.PreviewStory(request, nil)
		require.NoError(t, err)

		request.StoryID = buildStoryID(rapid.Int().Draw(t, "seed"))
		selection, err := storyWriter.SelectPlot(request, nil)
		require.NoError(t, err)
		request.PlotID, request.MoralID = selection.PlotID, selection.MoralID
		manuscript, err := storyWriter.WriteStory(t.Context(), request)
		require.NoError(t, err)

		assert.Equal(t, preview.MoralID, selection.MoralID)
		isDrawn := func(id string) bool { return slices.Contains(listDrawnIDs(manuscript), id) }
		for _, label := range preview.RecognizedTerms {
			subject := reader.FindMentions(label)[0].Subject
			ids := append(slices.Concat(subject.Props, subject.Settings, subject.Skies),
				subject.Creature, subject.Seat, subject.Weather)
			assert.True(t, slices.ContainsFunc(ids, isDrawn), "%s is not drawn in %s", label, selection.PlotID)
		}
	})
}
