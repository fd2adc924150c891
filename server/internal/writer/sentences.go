package writer

import (
	"fmt"
	"math"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
)

// threadWordCount is the number of pages that introduce a word. Each later page returns to one.
const threadWordCount = book.PageCount / 2

// The costs of putting a sentence on a page.
const (
	// wordPageCost applies to a baby on a page whose scene has no person figure.
	wordPageCost = 1
	// The cost of replacing a word thread is higher on a page that a later thread depends on.
	replacedReturnCost       = 2
	replacedIntroductionCost = 4
	// contradictionCost applies to a sentence about a distant place on a page that is set there.
	contradictionCost = 10
	overflowCost      = 100
)

// costByAgeBand makes the 2-3 text the last resort for an older child.
var costByAgeBand = map[book.AgeBand]int{book.AgeBand6To8: 0, book.AgeBand4To5: 3, book.AgeBand2To3: 9}

// sentence is an optional sentence and the item that it names.
type sentence struct {
	template string
	item     book.Item
	// personIndex is the index in CharacterSheet.People of the person that the sentence adds to the
	// scene, or nil.
	personIndex *int
	isThread    bool
}

// sentenceOption is a page on which an item can be named.
type sentenceOption struct {
	sentence
	pageIndex int
	cost      int
}

// sentenceLayout holds the optional sentences of each page.
type sentenceLayout [book.PageCount][]sentence

// listThreadWords returns the words that the story is about: none outside the familiar-words theme.
func listThreadWords(request book.Request) []book.Item {
	if request.Theme != book.ThemeFamiliarWords {
		return nil
	}
	return filterItems(request.Items, book.ItemKindWord)
}

// buildLayout names every item except the helper. Words get a sentence each unless threadWords has them.
func (n narrator) buildLayout(threadWords []book.Item) (sentenceLayout, error) {
	var layout sentenceLayout
	var optionsByItem [][]sentenceOption
	for personIndex := book.HelperIndex + 1; personIndex < len(n.people); personIndex++ {
		optionsByItem = append(optionsByItem, n.listPersonOptions(personIndex))
	}
	if len(threadWords) == 0 {
		for _, word := range filterItems(n.request.Items, book.ItemKindWord) {
			optionsByItem = append(optionsByItem, n.listOptions(sentence{item: word}, book.ItemKindWord))
		}
	} else {
		for index, page := range n.narration.Pages {
			word := threadWords[index%threadWordCount%len(threadWords)]
			layout[index] = []sentence{{template: page.WordThread, item: word, isThread: true}}
		}
	}
	for _, place := range filterItems(n.request.Items, book.ItemKindPlace) {
		optionsByItem = append(optionsByItem, n.listPlaceOptions(place))
	}
	for index, options := range optionsByItem {
		if !n.addCheapestOption(&layout, options) {
			return sentenceLayout{}, fmt.Errorf("no unused page has a template for optional sentence %d", index+1)
		}
	}
	return layout, nil
}

// listOptions returns base with each of the plot's templates of kind.
func (n narrator) listOptions(base sentence, kind book.ItemKind) []sentenceOption {
	var options []sentenceOption
	for index, page := range n.narration.Pages {
		if base.template = page.GetSentence(kind); base.template != "" {
			options = append(options, sentenceOption{sentence: base, pageIndex: index})
		}
	}
	return options
}

// listPersonOptions gives a baby a sentence without speech. The first baby plays the plot's own, if any.
func (n narrator) listPersonOptions(personIndex int) []sentenceOption {
	base := sentence{item: n.people[personIndex], personIndex: &personIndex}
	options := n.listOptions(base, book.ItemKindPerson)
	if !isBaby(base.item) {
		return options
	}
	templates := n.renderer.GetBabySentences(n.request.Language)
	babyIndex := personIndex - slices.IndexFunc(n.people, isBaby)
	if pageIndex := slices.IndexFunc(n.scenes, showsPlotBaby); pageIndex >= 0 && babyIndex == 0 {
		return []sentenceOption{{sentence: sentence{template: templates.Naming, item: base.item}, pageIndex: pageIndex}}
	}
	for _, option := range n.listOptions(base, book.ItemKindWord) {
		option.cost = wordPageCost
		options = append(options, option)
	}
	for index := range options {
		options[index].template = templates.Babbling[babyIndex%len(templates.Babbling)]
	}
	return options
}

// listPlaceOptions prefers the setting sentence, on the earliest page that shows place.
func (n narrator) listPlaceOptions(place book.Item) []sentenceOption {
	var options []sentenceOption
	settingSentence := sentence{template: n.renderer.GetSettingSentence(n.request.Language), item: place}
	for pageIndex := range n.narration.Pages {
		if n.showsPlace(pageIndex, place) {
			options = append(options, sentenceOption{sentence: settingSentence, pageIndex: pageIndex})
		}
	}
	for _, option := range n.listOptions(sentence{item: place}, book.ItemKindPlace) {
		option.cost = contradictionCost * scoreCondition(n.showsPlace(option.pageIndex, place))
		options = append(options, option)
	}
	return options
}

func showsPlotBaby(scene plot.Scene) bool {
	return slices.ContainsFunc(scene.Figures, func(figure book.Figure) bool { return figure.Role == book.RoleBaby })
}

// addCheapestOption adds one of options to a page that names no other item, before the page's word
// thread or instead of it. It returns false when there is no such page.
func (n narrator) addCheapestOption(layout *sentenceLayout, options []sentenceOption) bool {
	original, lowestCost := *layout, math.MaxInt
	for _, option := range options {
		thread := original[option.pageIndex]
		if len(thread) > 0 && !thread[0].isThread {
			continue
		}
		baseCost := option.cost - n.computePageCost(option.pageIndex, thread)
		keepIfCheaper := func(sentences []sentence, extraCost int) {
			if cost := baseCost + extraCost + n.computePageCost(option.pageIndex, sentences); cost < lowestCost {
				*layout, lowestCost = original, cost
				layout[option.pageIndex] = sentences
			}
		}
		keepIfCheaper(append([]sentence{option.sentence}, thread...), 0)
		if len(thread) > 0 {
			keepIfCheaper([]sentence{option.sentence}, getReplacedThreadCost(option.pageIndex))
		}
	}
	return lowestCost < math.MaxInt
}

func getReplacedThreadCost(pageIndex int) int {
	if pageIndex < threadWordCount {
		return replacedIntroductionCost
	}
	return replacedReturnCost
}

// computePageCost treats an invalid template as an overflow. renderPages reports it.
func (n narrator) computePageCost(pageIndex int, sentences []sentence) int {
	_, ageBand, err := n.renderPageText(n.narration.Pages[pageIndex], sentences)
	if err != nil {
		return overflowCost
	}
	return costByAgeBand[ageBand]
}
