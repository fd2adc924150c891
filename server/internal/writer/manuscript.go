package writer

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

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

	request.Items = sortBabiesLast(request.Items)
	people := filterItems(request.Items, book.ItemKindPerson)
	if len(people) == 0 {
		creatureID := pickHelperCreature(random, board, parsed)
		name := w.renderer.GetCreature(creatureID, request.Language).Name
		people = []book.Item{{Label: name, Avatar: &book.Avatar{Animal: creatureID}}}
	}
	sheet := book.CharacterSheet{Child: request.Child.Avatar, Companion: board.variant.Companion}
	for index, person := range people {
		if person.Avatar == nil {
			return book.Manuscript{}, fmt.Errorf("person item %d has no avatar", index+1)
		}
		sheet.People = append(sheet.People, *person.Avatar)
	}

	storyNarrator := narrator{renderer: w.renderer, narration: narration, request: request, values: plot.Values{
		Child:     plot.Child{Name: request.Child.Name, Pronoun: request.Child.Pronoun},
		Helper:    people[book.HelperIndex].Label,
		Companion: w.renderer.GetCreature(board.variant.Companion, request.Language),
		Setting:   narration.SettingPhrases[board.variant.Setting],
	}}
	manuscript, layout, err := storyNarrator.renderManuscript()
	if err != nil {
		return book.Manuscript{}, err
	}
	manuscript.CharacterSheet = sheet
	for index, sentences := range layout {
		if manuscript.Pages[index].Scene, err = w.buildScene(board, index, sentences); err != nil {
			return book.Manuscript{}, fmt.Errorf("page %d: %w", index+1, err)
		}
		manuscript.Pages[index].Scene.Seed = firstSeed + uint32(index)
	}
	return manuscript, nil
}

// sortBabiesLast makes a baby the helper, who gives advice, only when no other person is chosen.
func sortBabiesLast(items []book.Item) []book.Item {
	isBaby := func(item book.Item) bool { return item.Avatar != nil && item.Avatar.AgeGroup == book.AgeGroupBaby }
	return slices.Concat(slices.DeleteFunc(slices.Clone(items), isBaby), filterElements(items, isBaby))
}

// pickHelperCreature avoids the companion and the creatures that the parent mentioned, so that no
// page shows the same animal twice or an excluded one.
func pickHelperCreature(random *rand.Rand, board storyboard, parsed preferences) string {
	creatureIDs := filterElements(board.plot.HelperCreatures, func(creatureID string) bool {
		return creatureID != board.variant.Companion
	})
	unmentionedIDs := filterElements(creatureIDs, func(creatureID string) bool {
		return !slices.ContainsFunc(slices.Concat(parsed.requested, parsed.excluded), func(subject *lexicon.Subject) bool {
			return subject.Creature == creatureID
		})
	})
	if len(unmentionedIDs) > 0 {
		return pickRandom(random, unmentionedIDs)
	}
	return pickRandom(random, creatureIDs)
}

// buildScene returns the scene at the 0-based index with the people and props that sentences name.
func (w *Writer) buildScene(board storyboard, index int, sentences []sentence) (book.Scene, error) {
	scene := board.scenes[index]
	for _, current := range sentences {
		switch current.item.Kind {
		case book.ItemKindPerson:
			if board.plot.Scenes[index].Person == nil {
				return book.Scene{}, errors.New("the person sentence has no person figure")
			}
			person := *board.plot.Scenes[index].Person
			person.PersonIndex = current.personIndex
			scene.People = append(scene.People, person)
		case book.ItemKindWord:
			if subject := w.findItemSubject(current.item); subject != nil && !board.showsFigure(scene, subject) {
				scene.Extras = append(scene.Extras, buildFigure(subject))
			}
		}
	}
	return scene, nil
}
