package writer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plottest"
)

func TestWriteStoryReturnsTheSameManuscriptForTheSameRequest(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	storyWriter, request := newWriter(t, source), buildRequest(source, buildWord("kite"))
	request.SettingNote = "a ball in the rain"
	expected := writeStory(t, storyWriter, request)

	actual := writeStory(t, storyWriter, request)

	assert.Equal(t, expected, actual)
}

func TestWriteStoryReturnsAnErrorForAnUnknownPlot(t *testing.T) {
	t.Parallel()

	_, err := newWriter(t).WriteStory(t.Context(), buildRequest(plottest.BuildPlot("absent")))

	assert.ErrorContains(t, err, `unknown plot "absent"`)
}

func TestWriteStoryVariesCompanionAndSettingWithinTheTheme(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	storyWriter, request := newWriter(t, source), buildRequest(source)
	expected := map[string]bool{"puppy": true, "dinosaur": true, "forest": true, "pond": true}

	actual := map[string]bool{}
	for seed := range 20 {
		request.StoryID = buildStoryID(seed)
		manuscript := writeStory(t, storyWriter, request)
		actual[manuscript.CharacterSheet.Companion], actual[manuscript.Pages[0].Scene.Setting] = true, true
	}

	assert.Equal(t, expected, actual)
}

func TestWriteStoryCastsAnotherCreatureAsHelperWhenNoPersonIsChosen(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	source.Companions = []string{"puppy"}

	manuscript := writeStory(t, newWriter(t, source), buildRequest(source))

	assert.Equal(t, []book.Avatar{{Animal: "rabbit"}}, manuscript.CharacterSheet.People)
	assert.Contains(t, manuscript.Pages[5].Text, "Rabbit")
}

func TestWriteStoryAvoidsACompanionThatLooksLikeThePet(t *testing.T) {
	t.Parallel()
	pet := buildPet("Bruno")

	manuscript := writeSampleStory(t, pet)

	assert.Equal(t, "dinosaur", manuscript.CharacterSheet.Companion)
}

func TestWriteStoryGivesEachItemItsOwnPageWithPeopleFirst(t *testing.T) {
	t.Parallel()

	pages := writeSampleStory(t, buildPlace("Kochi"), buildPerson("Amma"), buildPerson("Leo")).Pages

	assert.Contains(t, pages[0].Text, "+ Leo.")
	assert.Contains(t, pages[1].Text, "@ Kochi.")
	assert.Contains(t, pages[5].Text, "Amma")
}

func TestWriteStoryPrefersAnyOtherPersonToABabyAsHelper(t *testing.T) {
	t.Parallel()
	baby := buildBaby("Mia")

	manuscript := writeSampleStory(t, baby, buildPerson("Nani"))

	assert.Contains(t, manuscript.Pages[5].Text, "Nani")
	assert.Equal(t, book.AgeGroupElder, manuscript.CharacterSheet.People[book.HelperIndex].AgeGroup)
}

func TestWriteStoryDrawsAKnownWordOnThePageThatNamesIt(t *testing.T) {
	t.Parallel()

	page := writeSampleStory(t, buildWord("yay"), buildWord("पतंग")).Pages[1]

	assert.Contains(t, page.Text, "पतंग")
	assert.Equal(t, []book.Figure{{Prop: "kite"}}, page.Scene.Extras)
}

func TestWriteStorySetsTheStoryInAKnownFamiliarPlace(t *testing.T) {
	t.Parallel()

	manuscript := writeSampleStory(t, buildPlace("Cherai beach"))

	assert.Equal(t, "beach", manuscript.Pages[0].Scene.Setting)
}

func TestWriteStoryUsesAYoungerBandAndKeepsTheSentenceWhenAPageIsTooLong(t *testing.T) {
	t.Parallel()
	source, name, word := plottest.BuildPlot("sample"), strings.Repeat("N", 30), strings.Repeat("W", 40)
	request := buildRequest(source, buildWord(word))
	request.Child.Name = name

	pages := writeStory(t, newWriter(t, source), request).Pages

	assert.Equal(t, name+strings.Repeat(" 444", 10)+" “"+word+".”", pages[0].Text)
	assert.Contains(t, pages[1].Text, "6666")
}

func TestFamiliarWordsThemeIntroducesEachWordAndReturnsToIt(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildRequest(source, buildWord("more"), buildWord("up"))
	request.Theme = book.ThemeFamiliarWords

	manuscript := writeStory(t, newWriter(t, source), request)

	assert.Equal(t, "“More”", manuscript.Title)
	for index, word := range []string{"more", "up", "more", "more", "up", "more"} {
		assert.Contains(t, manuscript.Pages[index].Text, word+")")
	}
}

func TestFamiliarWordsThemeUsesWordSentencesWhenTheThreadCannotFit(t *testing.T) {
	t.Parallel()
	source, word := plottest.BuildPlot("sample"), strings.Repeat("W", 40)
	request := buildRequest(source, buildPerson(strings.Repeat("P", 40)), buildWord(word))
	request.Theme, request.Child.Name = book.ThemeFamiliarWords, strings.Repeat("N", 30)

	manuscript := writeStory(t, newWriter(t, source), request)

	assert.Contains(t, manuscript.Pages[0].Text, "“"+word+".”")
}

func TestRewritePageUsesAnotherAgeBandEachTimeAndKeepsTheScene(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	storyWriter, request := newWriter(t, source), buildRequest(source, buildWord("kite"))
	original := writeStory(t, storyWriter, request).Pages[0]

	for rewriteCount, expected := range map[int]string{1: "444 “Kite.”", 2: "2 “Kite.”"} {
		page, err := storyWriter.RewritePage(t.Context(), request, 1, rewriteCount)

		require.NoError(t, err)
		assert.Contains(t, page.Text, expected)
		assert.Equal(t, original.Scene, page.Scene)
	}
}

func TestEveryThemeMoralAndLanguageHasALabelInEveryLanguage(t *testing.T) {
	t.Parallel()
	storyWriter := newWriter(t)

	for _, language := range book.Languages {
		assert.NotEmpty(t, storyWriter.GetLanguageLabel(language), language)
		for _, theme := range book.Themes {
			assert.NotEmpty(t, storyWriter.GetThemeLabel(theme, language), "%s in %s", theme, language)
		}
		for _, moralID := range book.MoralIDs {
			assert.NotEmpty(t, storyWriter.GetMoralLabel(moralID, language), "%s in %s", moralID, language)
		}
	}
}

func TestRequestedSnowAlsoCoversAWindyPage(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	source.Scenes[2].Weather = "wind"
	request := buildRequest(source)
	request.SettingNote = "in the snow"

	manuscript := writeStory(t, newWriter(t, source), request)

	assert.Equal(t, "snow", manuscript.Pages[2].Scene.Weather)
}
