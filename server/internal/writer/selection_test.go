package writer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer"
	"lullaleaf/server/internal/writer/plot"
	"lullaleaf/server/internal/writer/plottest"
)

func selectPlot(t *testing.T, storyWriter *writer.Writer, request book.Request, readPlotIDs ...string) writer.Selection {
	t.Helper()
	selection, err := storyWriter.SelectPlot(request, readPlotIDs)
	require.NoError(t, err)
	return selection
}

// buildTopicPlot returns a plot about topic whose moral is courage and whose id is topic.
func buildTopicPlot(topic string) *plot.Plot {
	built := plottest.BuildPlot(topic)
	built.Moral, built.Topics = "courage", []string{topic}
	return built
}

func buildCustomRequest(source *plot.Plot, customTheme string) book.Request {
	request := buildRequest(source)
	request.Theme, request.CustomTheme = book.ThemeCustom, customTheme
	return request
}

func TestSelectPlotPrefersAnUnreadPlot(t *testing.T) {
	t.Parallel()
	read, unread := plottest.BuildPlot("read"), plottest.BuildPlot("unread")

	actual := selectPlot(t, newWriter(t, read, unread), buildRequest(read), "read")

	assert.Equal(t, writer.Selection{PlotID: "unread", MoralID: "patience"}, actual)
}

func TestSelectPlotRepeatsThePlotReadLongestAgoAndSaysSo(t *testing.T) {
	t.Parallel()
	newer, older := plottest.BuildPlot("newer"), plottest.BuildPlot("older")

	actual := selectPlot(t, newWriter(t, newer, older), buildRequest(newer), "newer", "older", "newer")

	assert.Equal(t, writer.Selection{PlotID: "older", MoralID: "patience", IsRepeat: true}, actual)
}

func TestSelectPlotPrefersAPlotWrittenForTheTheme(t *testing.T) {
	t.Parallel()
	general, exclusive := plottest.BuildPlot("general"), plottest.BuildPlot("exclusive")
	exclusive.Themes = []book.Theme{book.ThemeAnimals}

	actual := selectPlot(t, newWriter(t, general, exclusive), buildRequest(exclusive))

	assert.Equal(t, "exclusive", actual.PlotID)
}

func TestSelectPlotPrefersThePlotThatCanShowTheNote(t *testing.T) {
	t.Parallel()
	outdoor, indoor := plottest.BuildPlot("outdoor"), plottest.BuildPlot("indoor")
	indoor.Settings = []string{"library"}
	request := buildRequest(outdoor)
	request.SettingNote = "at the library"

	actual := selectPlot(t, newWriter(t, outdoor, indoor), request, "indoor")

	assert.Equal(t, "indoor", actual.PlotID)
}

func TestSelectPlotTakesAnotherMoralForTheTopicOfACustomTheme(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")

	actual := selectPlot(t, newWriter(t, source, buildTopicPlot("dentist")), buildCustomRequest(source, "the dentist"))

	assert.Equal(t, writer.Selection{PlotID: "dentist", MoralID: "courage"}, actual)
}

func TestSelectPlotKeepsTheMoralWhenCastingCoversTheTopic(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")

	actual := selectPlot(t, newWriter(t, source, buildTopicPlot("dinosaurs")), buildCustomRequest(source, "dinosaurs"))

	assert.Equal(t, writer.Selection{PlotID: "sample", MoralID: "patience"}, actual)
}

func TestSelectPlotKeepsTheMoralForATopicInTheSettingNote(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildRequest(source)
	request.SettingNote = "the dentist"

	actual := selectPlot(t, newWriter(t, source, buildTopicPlot("dentist")), request)

	assert.Equal(t, "sample", actual.PlotID)
}

func TestSelectPlotReturnsAnErrorWhenNoPlotHasTheTheme(t *testing.T) {
	t.Parallel()
	source := plottest.BuildPlot("sample")
	request := buildRequest(source)
	request.Theme = book.ThemeTrains

	_, err := newWriter(t, source).SelectPlot(request, nil)

	assert.ErrorContains(t, err, `no plot has theme "trains"`)
}

func TestSuggestMoralReturnsTheLeastRecentMoralWithAnUnreadPlot(t *testing.T) {
	t.Parallel()
	storyWriter := newWriter(t, plottest.BuildPlot("read"), plottest.BuildPlot("unread"), buildTopicPlot("dark"))

	actual, _ := storyWriter.SuggestMoral(book.ThemeAnimals, []string{"read"})

	assert.Equal(t, book.MoralID("courage"), actual)
}

func TestSuggestMoralReturnsFalseWhenEveryPlotIsRead(t *testing.T) {
	t.Parallel()

	_, isFound := newWriter(t, plottest.BuildPlot("read")).SuggestMoral(book.ThemeAnimals, []string{"read"})

	assert.False(t, isFound)
}
