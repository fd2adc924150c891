package writer

import (
	"cmp"
	"fmt"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
)

// defaultPersonFigure is for a baby on a page whose scene has no person figure.
var defaultPersonFigure = book.PersonFigure{Pose: "sit", Expression: "wonder", Mood: "calm"}

func (w *Writer) buildManuscript(source *plot.Plot, request book.Request) (book.Manuscript, error) {
	narration, hasLanguage := source.Languages[request.Language]
	if !hasLanguage {
		return book.Manuscript{}, fmt.Errorf("no narration in language %q", request.Language)
	}
	random := newRandom(request.StoryID)
	// The illustrator cycles pan and mirroring with consecutive seeds.
	firstSeed := uint32(random.Int32())
	parsed := w.parsePreferences(request)
	board := pickRandom(random, w.listBestCandidates(source, request, parsed)).storyboard

	people := w.castPeople(random, board, parsed, request)
	sheet := book.CharacterSheet{Child: request.Child.Avatar, Companion: board.variant.Companion}
	for index, person := range people {
		if person.Avatar == nil {
			return book.Manuscript{}, fmt.Errorf("person item %d has no avatar", index+1)
		}
		sheet.People = append(sheet.People, *person.Avatar)
	}

	storyNarrator := narrator{
		renderer: w.renderer, narration: narration, scenes: source.Scenes, request: request, people: people,
		showsPlace: func(pageIndex int, place book.Item) bool {
			return w.findSettingPlace(request.Items, board.scenes[pageIndex].Setting) == place
		},
	}
	storyNarrator.values = plot.Values{
		Child:     plot.Child{Name: request.Child.Name, Pronoun: request.Child.Pronoun},
		Helper:    people[book.HelperIndex].Label,
		Companion: w.renderer.GetCreature(board.variant.Companion, request.Language),
		Setting:   narration.SettingPhrases[board.variant.Setting],
	}
	manuscript, layout, err := storyNarrator.renderManuscript()
	if err != nil {
		return book.Manuscript{}, err
	}
	manuscript.CharacterSheet = sheet
	for index, sentences := range layout {
		manuscript.Pages[index].Scene = w.buildScene(board, index, sentences)
		manuscript.Pages[index].Scene.Seed = firstSeed + uint32(index)
	}
	if slices.Contains(request.Items, people[book.HelperIndex]) {
		addHelperAppearances(source, manuscript.Pages)
	}
	return manuscript, nil
}

// findSettingPlace returns the first place of items that setting depicts, or the zero Item.
func (w *Writer) findSettingPlace(items []book.Item, setting string) book.Item {
	for _, place := range filterItems(items, book.ItemKindPlace) {
		if subject := w.findItemSubject(place); subject != nil && slices.Contains(subject.Settings, setting) {
			return place
		}
	}
	return book.Item{}
}

// buildScene returns the scene at the 0-based index with the people and props that sentences name.
func (w *Writer) buildScene(board storyboard, index int, sentences []sentence) book.Scene {
	scene := board.scenes[index]
	for _, current := range sentences {
		switch {
		case current.personIndex != nil:
			person := *cmp.Or(board.plot.Scenes[index].Person, &defaultPersonFigure)
			person.PersonIndex = *current.personIndex
			scene.People = append(scene.People, person)
		case current.item.Kind == book.ItemKindWord:
			if subject := w.findItemSubject(current.item); subject != nil && board.needsExtra(scene, subject) {
				scene.Extras = append(scene.Extras, buildFigure(subject))
			}
		}
	}
	return scene
}
