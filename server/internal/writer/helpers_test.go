package writer_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/writer"
	"lullaleaf/server/internal/writer/plot"
	"lullaleaf/server/internal/writer/plottest"
)

// loadEmbeddedWriter returns the writer with the real plots.
func loadEmbeddedWriter(t testing.TB) *writer.Writer {
	t.Helper()
	storyWriter, err := writer.New()
	require.NoError(t, err)
	return storyWriter
}

func newWriter(t *testing.T, plots ...*plot.Plot) *writer.Writer {
	t.Helper()
	storyWriter, err := writer.NewWithPlots(plots)
	require.NoError(t, err)
	return storyWriter
}

func buildStoryID(seed int) uuid.UUID {
	return uuid.NewSHA1(uuid.Nil, fmt.Append(nil, seed))
}

// buildRequest returns a request that source satisfies.
func buildRequest(source *plot.Plot, items ...book.Item) book.Request {
	return book.Request{
		StoryID: buildStoryID(0), PlotID: source.ID, Language: book.English,
		Theme: source.Themes[0], MoralID: source.Moral, Items: items,
		Child: book.Child{
			Name: "Noor", AgeBand: book.AgeBand6To8, Pronoun: book.PronounShe, Avatar: kit.NewDefaultAvatar(),
		},
	}
}

func buildPerson(label string) book.Item {
	return book.Item{Kind: book.ItemKindPerson, Label: label, Avatar: &book.Avatar{AgeGroup: book.AgeGroupElder}}
}

func buildWord(label string) book.Item { return book.Item{Kind: book.ItemKindWord, Label: label} }

func buildPlace(label string) book.Item { return book.Item{Kind: book.ItemKindPlace, Label: label} }

func writeStory(t *testing.T, storyWriter *writer.Writer, request book.Request) book.Manuscript {
	t.Helper()
	manuscript, err := storyWriter.WriteStory(t.Context(), request)
	require.NoError(t, err)
	return manuscript
}

// writeSampleStory writes the plottest plot with items.
func writeSampleStory(t *testing.T, items ...book.Item) book.Manuscript {
	t.Helper()
	source := plottest.BuildPlot("sample")
	return writeStory(t, newWriter(t, source), buildRequest(source, items...))
}

// runForEachPlot runs one parallel subtest for each embedded plot.
func runForEachPlot(t *testing.T, checkPlot func(t *testing.T, source *plot.Plot)) {
	t.Helper()
	for _, source := range loadEmbeddedWriter(t).ListPlots() {
		t.Run(source.ID, func(t *testing.T) {
			t.Parallel()
			checkPlot(t, source)
		})
	}
}

func mapPages[Value any](manuscript book.Manuscript, getValue func(book.Page) Value) []Value {
	values := make([]Value, len(manuscript.Pages))
	for index, page := range manuscript.Pages {
		values[index] = getValue(page)
	}
	return values
}

func joinPageTexts(manuscript book.Manuscript) string {
	return strings.Join(mapPages(manuscript, func(page book.Page) string { return page.Text }), "\n")
}

// listDrawnIDs returns the kit ids of everything but the people that the pages show.
func listDrawnIDs(manuscript book.Manuscript) []string {
	var ids []string
	for _, page := range manuscript.Pages {
		scene := page.Scene
		ids = append(ids, scene.Setting, scene.Sky, scene.Weather, scene.Seat)
		for _, figure := range slices.Concat(scene.Figures, scene.Extras) {
			ids = append(ids, figure.Prop, figure.HeldProp, figure.Creature)
			if figure.Role == book.RoleCompanion {
				ids = append(ids, manuscript.CharacterSheet.Companion)
			}
		}
		for _, person := range scene.People {
			ids = append(ids, person.HeldProp)
		}
	}
	return slices.DeleteFunc(ids, func(id string) bool { return id == "" })
}

func listDrawnPersonIndexes(manuscript book.Manuscript) []int {
	var personIndexes []int
	for _, page := range manuscript.Pages {
		for _, person := range page.Scene.People {
			personIndexes = append(personIndexes, person.PersonIndex)
		}
	}
	return personIndexes
}
