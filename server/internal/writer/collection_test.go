package writer_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

var subjectThemes = []book.Theme{
	book.ThemeAnimals, book.ThemeSchool, book.ThemeFamily, book.ThemeTrains, book.ThemeDragons,
}

func countPlots(t *testing.T, isCounted func(*plot.Plot) bool) int {
	t.Helper()
	plotCount := 0
	for _, source := range loadEmbeddedWriter(t).ListPlots() {
		if isCounted(source) {
			plotCount++
		}
	}
	return plotCount
}

func TestCollectionHasAtLeastSixtyPlots(t *testing.T) {
	t.Parallel()

	assert.GreaterOrEqual(t, len(loadEmbeddedWriter(t).ListPlots()), 60)
}

func TestCollectionHasFivePlotsForEachMoral(t *testing.T) {
	t.Parallel()
	for _, moralID := range book.MoralIDs {
		plotCount := countPlots(t, func(source *plot.Plot) bool { return source.Moral == moralID })

		assert.GreaterOrEqual(t, plotCount, 5, moralID)
	}
}

func TestCollectionHasSevenExclusivePlotsForEachTheme(t *testing.T) {
	t.Parallel()
	for _, theme := range subjectThemes {
		plotCount := countPlots(t, func(source *plot.Plot) bool {
			return slices.Equal(source.Themes, []book.Theme{theme})
		})

		assert.GreaterOrEqual(t, plotCount, 7, theme)
	}
}

func TestCollectionHasTwoPlotsForEachThemeAndMoral(t *testing.T) {
	t.Parallel()
	for _, theme := range book.Themes {
		for _, moralID := range book.MoralIDs {
			plotCount := countPlots(t, func(source *plot.Plot) bool {
				return source.Moral == moralID && source.SupportsTheme(theme)
			})

			assert.GreaterOrEqual(t, plotCount, 2, "%s and %s", theme, moralID)
		}
	}
}

func TestAtMostAThirdOfThePlotsEndInBed(t *testing.T) {
	t.Parallel()

	plotCount := countPlots(t, func(source *plot.Plot) bool { return source.Scenes[book.PageCount-1].Seat == "bed" })

	assert.LessOrEqual(t, plotCount, len(loadEmbeddedWriter(t).ListPlots())/3)
}

func TestNoTwoPlotsShareATitle(t *testing.T) {
	t.Parallel()
	plotIDByTitle := map[string]string{}

	for _, source := range loadEmbeddedWriter(t).ListPlots() {
		for _, narration := range source.Languages {
			assert.Empty(t, plotIDByTitle[narration.Title], "title of %s", source.ID)
			plotIDByTitle[narration.Title] = source.ID
		}
	}
}

func TestEveryTopicIsDrawnAsACustomThemeWithEveryMoral(t *testing.T) {
	t.Parallel()
	reader, err := lexicon.New()
	require.NoError(t, err)

	for _, topic := range plot.Topics {
		request := book.Request{Language: book.English, Theme: book.ThemeCustom, CustomTheme: reader.GetTopicLabel(topic)}
		for _, request.MoralID = range book.MoralIDs {
			preview := previewStory(t, loadEmbeddedWriter(t), request)

			assert.Equal(t, []string{request.CustomTheme}, preview.RecognizedTerms, "%s and %s", topic, request.MoralID)
		}
	}
}

func TestFiveStoriesForEachMoralGiveOneChildSixtyDifferentPlots(t *testing.T) {
	t.Parallel()
	var readPlotIDs []string

	for _, moralID := range book.MoralIDs {
		for _, theme := range subjectThemes {
			request := book.Request{StoryID: buildStoryID(len(readPlotIDs)), Theme: theme, MoralID: moralID}
			selection := selectPlot(t, loadEmbeddedWriter(t), request, readPlotIDs...)
			readPlotIDs = slices.Insert(readPlotIDs, 0, selection.PlotID)
		}
	}

	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(readPlotIDs))), 60)
}

func TestDragonsAndPatienceTwiceRunningGiveTwoDifferentPlots(t *testing.T) {
	t.Parallel()
	request := book.Request{Theme: book.ThemeDragons, MoralID: "patience"}
	first := selectPlot(t, loadEmbeddedWriter(t), request)

	second := selectPlot(t, loadEmbeddedWriter(t), request, first.PlotID)

	assert.NotEqual(t, first.PlotID, second.PlotID)
}
