package talk

import (
	"encoding/binary"
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/textnorm"
)

// helperCreatureIDs play the people of a profile that has none.
var helperCreatureIDs = []string{"bear", "rabbit"}

type person struct {
	name   textByLanguage
	avatar book.Avatar
}

type word struct {
	label textByLanguage
	// figure is the zero value unless isDrawable.
	figure     book.Figure
	isDrawable bool
}

// cast holds the people and words that the steps of one start take in turn.
type cast struct {
	people []person
	words  []word
}

// buildCast shuffles with startID as the seed, so that a repeated request gives the same steps and a
// new start uses other items.
func (c *Catalog) buildCast(source activity, child profile.Profile, startID uuid.UUID) *cast {
	people, familiarWords, defaultWords := listFamiliarPeople(child), c.listFamiliarWords(child), c.listDefaultWords()
	if len(people) == 0 {
		people = c.listHelperCreatures()
	}
	random := rand.New(rand.NewPCG(binary.BigEndian.Uint64(startID[:8]), binary.BigEndian.Uint64(startID[8:])))
	if source.StartsWithFirstPerson {
		shuffleElements(random, people[1:])
	} else {
		shuffleElements(random, people)
	}
	shuffleElements(random, familiarWords)
	shuffleElements(random, defaultWords)
	return &cast{people: people, words: slices.Concat(familiarWords, defaultWords)}
}

// takePerson cycles through the people.
func (c *cast) takePerson() person {
	next := c.people[0]
	c.people = append(c.people[1:], next)
	return next
}

// takeWord removes and returns the first word that isEligible accepts, and removes the other words
// with its figure. The default words guarantee a match.
func (c *cast) takeWord(isEligible func(word) bool) word {
	index := slices.IndexFunc(c.words, isEligible)
	next := c.words[index]
	c.words = slices.DeleteFunc(slices.Delete(c.words, index, index+1), func(other word) bool {
		return other.isDrawable && other.figure == next.figure
	})
	return next
}

func listFamiliarPeople(child profile.Profile) []person {
	var people []person
	for _, item := range child.Items {
		if item.Kind == book.ItemKindPerson {
			people = append(people, person{name: buildLabel(item), avatar: *item.Avatar})
		}
	}
	return people
}

func (c *Catalog) listHelperCreatures() []person {
	var people []person
	for _, creatureID := range helperCreatureIDs {
		name := buildTextByLanguage(func(language book.Language) string {
			return c.renderer.GetCreature(creatureID, language).Name
		})
		people = append(people, person{name: name, avatar: book.Avatar{Animal: creatureID}})
	}
	return people
}

func (c *Catalog) listFamiliarWords(child profile.Profile) []word {
	var words []word
	for _, item := range child.Items {
		if item.Kind == book.ItemKindWord {
			figure, isDrawable := c.writer.FindWordFigure(item.Label)
			words = append(words, word{label: buildLabel(item), figure: figure, isDrawable: isDrawable})
		}
	}
	return words
}

func (c *Catalog) listDefaultWords() []word {
	var words []word
	for _, listed := range c.vocabulary[subjectWord] {
		words = append(words, word{label: listed.Text, figure: book.Figure{Prop: listed.IDs[0]}, isDrawable: true})
	}
	return words
}

func buildLabel(item profile.FamiliarItem) textByLanguage {
	return buildTextByLanguage(func(language book.Language) string {
		return textnorm.TrimPunctuation(item.BuildItem(language).Label)
	})
}

func shuffleElements[Element any](random *rand.Rand, elements []Element) {
	random.Shuffle(len(elements), func(first, second int) {
		elements[first], elements[second] = elements[second], elements[first]
	})
}
