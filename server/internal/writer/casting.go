package writer

import (
	"math/rand/v2"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

// familiarHelperPageCount is the number of pages that show a familiar helper, where the plot has room.
const familiarHelperPageCount = 3

// castPeople returns the people of the story in the order of CharacterSheet.People: the helper first,
// and babies last. The helper is a creature when no chosen person suits the role.
func (w *Writer) castPeople(random *rand.Rand, board storyboard, parsed preferences, request book.Request) []book.Item {
	people := filterItems(request.Items, book.ItemKindPerson)
	babies := filterElements(people, isBaby)
	speakers := slices.DeleteFunc(people, isBaby)
	if index := findHelperIndex(board.plot, speakers); index >= 0 {
		return slices.Concat(speakers[index:index+1], speakers[:index], speakers[index+1:], babies)
	}
	creatureID := pickHelperCreature(random, board, parsed, speakers)
	creature := book.Item{
		Kind:   book.ItemKindPerson,
		Label:  w.renderer.GetCreature(creatureID, request.Language).Name,
		Avatar: &book.Avatar{Animal: creatureID},
	}
	return slices.Concat([]book.Item{creature}, speakers, babies)
}

// findHelperIndex returns the index of the speaker who plays the helper of source, or -1.
func findHelperIndex(source *plot.Plot, speakers []book.Item) int {
	if len(speakers) == 0 {
		return -1
	}
	if !source.HasAdultHelper {
		return 0
	}
	for _, isSuitable := range []func(book.Item) bool{isAdult, isHuman} {
		if index := slices.IndexFunc(speakers, isSuitable); index >= 0 {
			return index
		}
	}
	if len(speakers) > plot.MinPersonSentenceCount {
		// The plot can name this many pets only if one is the helper.
		return 0
	}
	return -1
}

// addHelperAppearances gives the helper the unused person figures of page 1 and of the pages after
// the helper's last. On the pages between, the plot may need the helper to be absent.
func addHelperAppearances(source *plot.Plot, pages []book.Page) {
	hasHelper := func(scene plot.Scene) bool { return scene.Helper != nil }
	pageCount := len(filterElements(source.Scenes, hasHelper))
	for index, scene := range source.Scenes {
		isPresent := index == 0 || !slices.ContainsFunc(source.Scenes[index:], hasHelper)
		if isPresent && scene.Person != nil && len(pages[index].Scene.People) == 0 && pageCount < familiarHelperPageCount {
			helper := *scene.Person
			helper.PersonIndex = book.HelperIndex
			pages[index].Scene.People = []book.PersonFigure{helper}
			pageCount++
		}
	}
}

// suitsPeople is false when the helper of source is an adult, and items has people but no adult.
func suitsPeople(source *plot.Plot, items []book.Item) bool {
	people := filterItems(items, book.ItemKindPerson)
	return !source.HasAdultHelper || len(people) == 0 || slices.ContainsFunc(people, isAdult)
}

// pickHelperCreature avoids the companion, the pets and the creatures that the parent mentioned, so
// that no page shows the same animal twice or an excluded one.
func pickHelperCreature(random *rand.Rand, board storyboard, parsed preferences, people []book.Item) string {
	creatureIDs := filterElements(board.plot.HelperCreatures, func(creatureID string) bool {
		return creatureID != board.variant.Companion
	})
	unusedIDs := filterElements(creatureIDs, func(creatureID string) bool {
		isMentioned := slices.ContainsFunc(slices.Concat(parsed.requested, parsed.excluded), func(subject *lexicon.Subject) bool {
			return subject.Creature == creatureID
		})
		return !isMentioned && !includesAnimal(people, creatureID)
	})
	if len(unusedIDs) > 0 {
		return pickRandom(random, unusedIDs)
	}
	return pickRandom(random, creatureIDs)
}

func isHuman(item book.Item) bool { return item.Avatar != nil && item.Avatar.Animal == "" }

func isBaby(item book.Item) bool { return isHuman(item) && item.Avatar.AgeGroup == book.AgeGroupBaby }

func isAdult(item book.Item) bool {
	return isHuman(item) && kit.GetBodyType(item.Avatar.AgeGroup) == book.AgeGroupAdult
}
