package writer_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/safety"
	"lullaleaf/server/internal/textnorm"
	"lullaleaf/server/internal/writer/plot"
	"lullaleaf/server/internal/writer/plotcheck"
)

func newSafetyChecker(t testing.TB) *safety.Checker {
	t.Helper()
	checker, err := safety.New()
	require.NoError(t, err)
	return checker
}

func assertPassesSafetyCheck(t *testing.T, checker *safety.Checker, request book.Request, manuscript book.Manuscript) {
	t.Helper()
	assert.NoError(t, checker.CheckTitle(request, manuscript.Title), manuscript.Title)
	for _, page := range manuscript.Pages {
		assert.NoError(t, checker.CheckPage(request, page.Text), page.Text)
	}
}

func TestEveryPlotRendersWithoutFaultsInEveryLanguageBandAndPronoun(t *testing.T) {
	t.Parallel()
	checker, err := plotcheck.New()
	require.NoError(t, err)

	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		assert.Empty(t, strings.Join(checker.ListFaults(source), "\n"))
	})
}

func TestNoPageContradictsNoorsPronounInAnyLanguage(t *testing.T) {
	t.Parallel()
	feminine := `(?i:\b(she|her)\b)|അവ[ൾള]|Noor (\S+ )?(गई|आई|बोली|लगी|पड़ी)[ ।,]|contre elle`
	masculine := `(?i:\b(he|him|his)\b)|അവ[ൻന]|Noor (\S+ )?(गया|आया|बोला|लगा|पड़ा)[ ।,]|contre lui`
	// After a postposition, a Hindi verb agrees with another noun.
	postpositionPattern := regexp.MustCompile(`Noor (ने|को|की|का|के|से|पर) `)
	contradictionByPronoun := map[book.Pronoun]*regexp.Regexp{
		book.PronounShe:      regexp.MustCompile(masculine),
		book.PronounHe:       regexp.MustCompile(feminine),
		book.PronounNameOnly: regexp.MustCompile(feminine + "|" + masculine),
	}

	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		request := buildRequest(source)
		for _, request.Language = range book.Languages {
			for _, request.Child.AgeBand = range book.AgeBands {
				for _, request.Child.Pronoun = range book.Pronouns {
					text := joinPageTexts(writeStory(t, loadEmbeddedWriter(t), request))

					text = postpositionPattern.ReplaceAllString(text, "")
					assert.Empty(t, contradictionByPronoun[request.Child.Pronoun].FindString(text), request.Child)
				}
			}
		}
	})
}

func TestAGirlNamedMeeraTakesFeminineVerbsInHindi(t *testing.T) {
	t.Parallel()
	request := book.Request{PlotID: "sleepy-egg", Language: book.Hindi, Theme: book.ThemeDragons}
	request.Child = book.Child{Name: "मीरा", AgeBand: book.AgeBand4To5, Pronoun: book.PronounShe}

	manuscript := writeStory(t, loadEmbeddedWriter(t), request)

	assert.Contains(t, joinPageTexts(manuscript), "मीरा हँस पड़ी")
}

func TestFrenchElidesBeforeInes(t *testing.T) {
	t.Parallel()
	request := book.Request{PlotID: "sleepy-egg", Language: book.French, Theme: book.ThemeDragons}
	request.Child = book.Child{Name: "Inès", AgeBand: book.AgeBand4To5, Pronoun: book.PronounShe}

	manuscript := writeStory(t, loadEmbeddedWriter(t), request)

	assert.Equal(t, "L’œuf endormi d’Inès", manuscript.Title)
}

func TestGrandmaAndKiteAreInTheTextAndInThePictures(t *testing.T) {
	t.Parallel()
	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		grandma := buildPerson("Grandma")

		manuscript := writeStory(t, loadEmbeddedWriter(t), buildRequest(source, grandma, buildWord("kite")))

		assert.Contains(t, joinPageTexts(manuscript), "Grandma")
		assert.Regexp(t, "[Kk]ite", joinPageTexts(manuscript))
		assert.Equal(t, []book.Avatar{*grandma.Avatar}, manuscript.CharacterSheet.People)
		assert.Contains(t, listDrawnPersonIndexes(manuscript), book.HelperIndex)
		assert.Contains(t, listDrawnIDs(manuscript), "kite")
	})
}

func TestTheWordLegoPassesTheSafetyCheckInAHindiStory(t *testing.T) {
	t.Parallel()
	checker := newSafetyChecker(t)

	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		request := buildRequest(source, buildWord("Lego"))
		request.Language = book.Hindi

		manuscript := writeStory(t, loadEmbeddedWriter(t), request)

		assert.Contains(t, joinPageTexts(manuscript), "Lego")
		assertPassesSafetyCheck(t, checker, request, manuscript)
	})
}

func TestTheWordUhOhGetsNoDoubledPunctuation(t *testing.T) {
	t.Parallel()
	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		request := buildRequest(source, buildWord("uh-oh!"))
		for _, request.Language = range book.Languages {
			text := joinPageTexts(writeStory(t, loadEmbeddedWriter(t), request))

			assert.Regexp(t, "[Uu]h-oh", text)
			assert.NotRegexp(t, `[Uu]h-oh![”\x{A0}»]*[!?.,…।]`, text)
		}
	})
}

// listItemMixes returns every combination of three item kinds, with distinct 40-character labels.
func listItemMixes() [][]book.Item {
	builders := []func(label string) book.Item{buildPerson, buildWord, buildPlace}
	buildLabel := func(number int) string { return fmt.Sprintf("%040d", number) }
	var mixes [][]book.Item
	for first := range builders {
		for second := range first + 1 {
			for third := range second + 1 {
				mixes = append(mixes, []book.Item{
					builders[first](buildLabel(1)), builders[second](buildLabel(2)), builders[third](buildLabel(3)),
				})
			}
		}
	}
	return mixes
}

func TestA30CharacterNameWithThree40CharacterItemsGivesSixWholePages(t *testing.T) {
	t.Parallel()
	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		request := buildRequest(source)
		request.Child.Name = strings.Repeat("N", 30)
		if source.SupportsTheme(book.ThemeFamiliarWords) {
			request.Theme = book.ThemeFamiliarWords
		}
		for _, request.Language = range book.Languages {
			for _, request.Items = range listItemMixes() {
				manuscript := writeStory(t, loadEmbeddedWriter(t), request)

				require.Len(t, manuscript.Pages, book.PageCount)
				for _, page := range manuscript.Pages {
					assert.LessOrEqual(t, utf8.RuneCountInString(page.Text), book.MaxPageTextLength)
				}
				for _, item := range request.Items {
					assert.Contains(t, joinPageTexts(manuscript), item.Label)
				}
				for personIndex := range manuscript.CharacterSheet.People {
					assert.Contains(t, listDrawnPersonIndexes(manuscript), personIndex)
				}
			}
		}
	})
}

func TestAStoryIsClearlyShorterAt2To3ThanAt6To8(t *testing.T) {
	t.Parallel()
	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		request := buildRequest(source)
		measureLength := func(ageBand book.AgeBand) float64 {
			request.Child.AgeBand = ageBand
			return float64(utf8.RuneCountInString(joinPageTexts(writeStory(t, loadEmbeddedWriter(t), request))))
		}
		for _, request.Language = range book.Languages {
			lengthRatio := measureLength(book.AgeBand2To3) / measureLength(book.AgeBand6To8)

			assert.Less(t, lengthRatio, 2.0/3, request.Language)
		}
	})
}

func TestCurlyBlackHairGlassesAndYellowDressAreInEveryStoryOfTheChild(t *testing.T) {
	t.Parallel()
	reader, err := lexicon.New()
	require.NoError(t, err)
	expected, _ := reader.ApplyAppearance(
		book.Avatar{AgeGroup: book.AgeGroupChild}, "curly black hair, glasses, yellow dress")

	runForEachPlot(t, func(t *testing.T, source *plot.Plot) {
		request := buildRequest(source)
		request.Child.Avatar = expected

		actual := writeStory(t, loadEmbeddedWriter(t), request).CharacterSheet.Child

		assert.Equal(t, expected, actual)
	})
}

func FuzzAnAcceptedNameIsPrintedAsTypedAndPassesTheSafetyCheck(f *testing.F) {
	storyWriter, checker := loadEmbeddedWriter(f), newSafetyChecker(f)
	for index, name := range []string{
		"Harshita", "Zoë", "D’Arcy", "Anne-Lise", "मीरा", "അമ്മു", "{{.Child}}", "<b>Al</b>", "100%s", "A.J.", "Mia 🦄",
	} {
		f.Add(name, uint(index))
	}

	f.Fuzz(func(t *testing.T, input string, seed uint) {
		name, _ := textnorm.CleanInput(input)
		if name == "" || utf8.RuneCountInString(name) > 30 || checker.CheckName(name) != nil {
			return
		}
		plots, languageCount := storyWriter.ListPlots(), uint(len(book.Languages))
		request := buildRequest(plots[seed/languageCount%uint(len(plots))], buildPerson(name))
		request.Child.Name, request.Language = name, book.Languages[seed%languageCount]

		manuscript := writeStory(t, storyWriter, request)

		assert.Contains(t, joinPageTexts(manuscript), name)
		assertPassesSafetyCheck(t, checker, request, manuscript)
	})
}
