package writer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
	"lullaleaf/server/internal/writer/plottest"
)

func buildHuman(label string, ageGroup book.AgeGroup) book.Item {
	return book.Item{Kind: book.ItemKindPerson, Label: label, Avatar: &book.Avatar{AgeGroup: ageGroup}}
}

func buildBaby(label string) book.Item { return buildHuman(label, book.AgeGroupBaby) }

func buildPet(label string) book.Item {
	return book.Item{Kind: book.ItemKindPerson, Label: label, Avatar: &book.Avatar{Animal: "puppy"}}
}

func buildAdultHelperPlot() *plot.Plot {
	built := plottest.BuildPlot("adult-helper")
	built.HasAdultHelper = true
	return built
}

func TestABabyChosenAloneIsNamedAndDrawnWhileACreatureIsTheHelper(t *testing.T) {
	t.Parallel()

	manuscript := writeSampleStory(t, buildBaby("Mia"))

	assert.NotEmpty(t, manuscript.CharacterSheet.People[book.HelperIndex].Animal)
	assert.Contains(t, manuscript.Pages[0].Text, "“Goo!” said Mia.")
	assert.Equal(t, []int{1, book.HelperIndex}, listDrawnPersonIndexes(manuscript))
}

func TestAFamiliarHelperIsAlsoOnPage1AndAfterTheirOwnPage(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	source.Scenes[3], source.Scenes[5] = source.Scenes[5], source.Scenes[3]

	manuscript := writeStory(t, newWriter(t, source), buildRequest(source, buildPerson("Nani")))

	actual := mapPages(manuscript, func(page book.Page) int { return len(page.Scene.People) })
	assert.Equal(t, []int{1, 0, 0, 1, 1, 0}, actual)
}

func TestAFamiliarBabyPlaysTheBabyOfThePlot(t *testing.T) {
	t.Parallel()
	request := book.Request{PlotID: "lap-for-two", Language: book.English, Theme: book.ThemeFamily}
	request.Child = book.Child{Name: "Noor", AgeBand: book.AgeBand4To5}
	request.Items = []book.Item{buildBaby("Theo"), buildPerson("Mama")}

	manuscript := writeStory(t, loadEmbeddedWriter(t), request)

	assert.Contains(t, manuscript.Pages[1].Text, "Baby’s name was Theo.")
	assert.NotContains(t, listDrawnPersonIndexes(manuscript), 1)
}

func TestEveryPlotNamesThreeBabiesOrPetsWithTheLongestLabels(t *testing.T) {
	t.Parallel()
	first, second, third := fmt.Sprintf("%040d", 1), fmt.Sprintf("%040d", 2), fmt.Sprintf("%040d", 3)
	mixes := [][]book.Item{
		{buildBaby(first), buildBaby(second), buildBaby(third)},
		{buildBaby(first), buildPet(second), buildPet(third)},
		{buildPet(first), buildPet(second), buildPet(third)},
	}

	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		request := buildRequest(source)
		request.Child.Name = strings.Repeat("N", 30)
		for _, request.Language = range book.Languages {
			for _, request.Items = range mixes {
				manuscript := writeStory(t, loadEmbeddedWriter(t), request)

				for _, item := range request.Items {
					assert.Contains(t, joinPageTexts(manuscript), item.Label)
				}
			}
		}
	})
}

func TestBabySentencesPassTheSafetyCheckInEveryLanguage(t *testing.T) {
	t.Parallel()
	request := book.Request{Child: book.Child{Name: "Noor", AgeBand: book.AgeBand4To5}}
	request.Items = []book.Item{buildBaby("Mia"), buildBaby("Leo"), buildBaby("Zoe")}
	for _, request.PlotID = range []string{"lap-for-two", "sleepy-egg"} {
		for _, request.Language = range book.Languages {
			manuscript := writeStory(t, loadEmbeddedWriter(t), request)

			assertPassesSafetyCheck(t, newSafetyChecker(t), request, manuscript)
		}
	}
}

func TestAnAdultHelperIsAnAdultThenAChildThenACreature(t *testing.T) {
	t.Parallel()
	source := buildAdultHelperPlot()
	people := []book.Item{buildPet("Bruno"), buildHuman("Leo", book.AgeGroupChild), buildHuman("Amma", book.AgeGroupAdult)}

	for personCount, expected := range map[int]string{3: "Amma", 2: "Leo", 1: "Rabbit"} {
		pages := writeStory(t, newWriter(t, source), buildRequest(source, people[:personCount]...)).Pages

		assert.Contains(t, pages[5].Text, expected)
		assert.Contains(t, pages[0].Text, "+ Bruno.")
	}
}

func TestSelectPlotAvoidsAnAdultHelperWhenTheOnlyPersonIsAPet(t *testing.T) {
	t.Parallel()
	exclusive := buildAdultHelperPlot()
	exclusive.Themes = exclusive.Themes[:1]

	actual := selectPlot(t, newWriter(t, exclusive, plottest.BuildPlot("other")), buildRequest(exclusive, buildPet("Bruno")))

	assert.Equal(t, "other", actual.PlotID)
}

func TestSelectPlotPrefersAnAdultHelperToARepeat(t *testing.T) {
	t.Parallel()
	unread := buildAdultHelperPlot()

	actual := selectPlot(t, newWriter(t, unread, plottest.BuildPlot("read")), buildRequest(unread, buildPet("Bruno")), "read")

	assert.Equal(t, unread.ID, actual.PlotID)
}
