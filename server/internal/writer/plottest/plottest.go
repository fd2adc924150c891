// Package plottest builds plots for tests.
package plottest

import (
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
)

// BuildPlot returns a plot without faults, whose helper is on the last page. Its texts are digits and
// placeholders, which are valid in every language: each age band repeats its own first digit.
func BuildPlot(id string) *plot.Plot {
	built := &plot.Plot{
		ID:              id,
		Moral:           "patience",
		Themes:          []book.Theme{book.ThemeAnimals, book.ThemeDragons, book.ThemeFamily, book.ThemeFamiliarWords},
		Companions:      []string{"dragon", "puppy", "dinosaur"},
		HelperCreatures: []string{"rabbit", "puppy"},
		Settings:        []string{"garden", "forest", "pond", "beach"},
		Languages:       map[book.Language]plot.Narration{},
	}
	for index := range book.PageCount {
		built.Scenes = append(built.Scenes, buildScene(index))
	}
	for _, language := range book.Languages {
		narration := plot.Narration{Title: "{{.Child}}", WordTitle: "“{{.Item}}”", ClosingQuestion: "0"}
		for index := range book.PageCount {
			narration.Pages = append(narration.Pages, buildPage(index))
		}
		built.Languages[language] = narration
	}
	return built
}

func buildScene(index int) plot.Scene {
	scene := plot.Scene{
		Sky:  "morning",
		Shot: []string{"wide", "medium", "close"}[index%3],
		Figures: []book.Figure{
			{Role: book.RoleChild, Pose: []string{"stand", "wave"}[index%2], Expression: "smile"},
			{Role: book.RoleCompanion, Mood: "calm"},
		},
		Person: &book.PersonFigure{Pose: "stand", Expression: "smile", Mood: "calm"},
	}
	if index == book.PageCount-1 {
		scene.Helper, scene.Person = scene.Person, nil
	}
	return scene
}

func buildPage(index int) plot.Page {
	name := "{{.Child}}"
	page := plot.Page{Person: "+ {{.Item}}.", Word: "“{{.Item}}.”", Place: "@ {{.Item}}."}
	if index == book.PageCount-1 {
		name, page = "{{.Child}}, {{.Helper}}", plot.Page{}
	}
	page.AltText, page.WordThread = name, "("+strings.Repeat("0", 40)+" {{.Item}})"
	page.Text2To3 = name + strings.Repeat(" 2", 4)
	page.Text4To5 = name + strings.Repeat(" 444", 10)
	page.Text6To8 = name + strings.Repeat(" 6666", 18)
	return page
}
