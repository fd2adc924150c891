package plotcheck

import (
	"fmt"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/safety"
	"lullaleaf/server/internal/writer/plot"
)

// sentenceRequirements covers any mix of three items, of which the first person is the helper.
var sentenceRequirements = []struct {
	kind     book.ItemKind
	minCount int
}{{book.ItemKindPerson, plot.MinPersonSentenceCount}, {book.ItemKindWord, 3}, {book.ItemKindPlace, 3}}

// narrationCheck checks one language of a plot that has six scenes and six pages.
type narrationCheck struct {
	*plotCheck
	language  book.Language
	narration plot.Narration
}

func (c narrationCheck) checkNarration() {
	c.checkTitle("title", c.narration.Title, false)
	if c.plot.SupportsTheme(book.ThemeFamiliarWords) {
		c.checkTitle("wordTitle", c.narration.WordTitle, true)
	}
	c.checkTemplate(string(c.language)+" closingQuestion", c.narration.ClosingQuestion, false)
	for index, page := range c.narration.Pages {
		location := fmt.Sprintf("%s page %d", c.language, index+1)
		c.checkAltText(location+" altText", page.AltText, c.plot.Scenes[index])
		c.checkBandTexts(location, page)
		c.checkSentences(location, page, c.plot.Scenes[index])
	}
	c.checkSentenceCounts()
	c.checkHelper()
}

func (c narrationCheck) checkTitle(key, source string, hasItem bool) {
	location := fmt.Sprintf("%s %s", c.language, key)
	c.checkTemplate(location, source, hasItem)
	if length := c.measureLength(source, longestLabels); length > safety.MaxTitleLength {
		c.addFault(location, "is %d code points with %s; cut %d", length, longestLabels, length-safety.MaxTitleLength)
	}
}

func (c narrationCheck) checkAltText(location, source string, scene plot.Scene) {
	c.checkTemplate(location, source, false)
	if strings.Contains(source, ".Helper") && scene.Helper == nil {
		c.addFault(location, "names .Helper; add helper to the scene or remove the name")
	}
	if _, isDrawn := findRole(scene, book.RoleCompanion); strings.Contains(source, ".Companion") && !isDrawn {
		c.addFault(location, "names .Companion; add the companion to the scene or remove the name")
	}
}

func (c narrationCheck) checkBandTexts(location string, page plot.Page) {
	kinds := []book.ItemKind{book.ItemKindPerson, book.ItemKindWord, book.ItemKindPlace}
	longestKind := slices.MaxFunc(kinds, func(first, second book.ItemKind) int {
		return c.measureLength(page.GetSentence(first), typicalLabels) -
			c.measureLength(page.GetSentence(second), typicalLabels)
	})
	for _, ageBand := range book.AgeBands {
		bandLocation := fmt.Sprintf("%s %s", location, ageBand)
		c.checkTemplate(bandLocation, page.GetText(ageBand), false)
		if sentence := page.GetSentence(longestKind); sentence != "" {
			c.checkLength(fmt.Sprintf("%s + %s", bandLocation, longestKind), typicalLabels, page.GetText(ageBand), sentence)
		} else {
			c.checkLength(bandLocation, typicalLabels, page.GetText(ageBand))
		}
		if c.language == book.English {
			c.checkWordCount(bandLocation, page.GetText(ageBand), ageBand)
		}
	}
	c.checkLength(location+" 2-3", longestLabels, page.Text2To3)
}

func (c narrationCheck) checkSentences(location string, page plot.Page, scene plot.Scene) {
	for _, requirement := range sentenceRequirements {
		kind, source := requirement.kind, page.GetSentence(requirement.kind)
		if source == "" {
			continue
		}
		c.checkTemplate(fmt.Sprintf("%s %s", location, kind), source, true)
		c.checkLength(fmt.Sprintf("%s 2-3 + %s", location, kind), longestLabels, page.Text2To3, source)
		if countHelperBands(page) > 0 {
			c.addFault(location, "names .Helper; move its %s sentence to another page", kind)
		}
	}
	if (page.Person != "") != (scene.Person != nil) {
		c.addFault(location, "needs both a person sentence and person in its scene, or neither")
	}
	if c.plot.SupportsTheme(book.ThemeFamiliarWords) {
		c.checkTemplate(location+" wordThread", page.WordThread, true)
		c.checkLength(location+" 4-5 + wordThread", typicalLabels, page.Text4To5, page.WordThread)
	} else if page.WordThread != "" {
		c.addFault("themes", "add familiar_words, or remove wordThread")
	}
}

func (c narrationCheck) checkSentenceCounts() {
	for _, requirement := range sentenceRequirements {
		location := fmt.Sprintf("%s %s sentences", c.language, requirement.kind)
		pageIndexes := listSentencePages(c.narration, requirement.kind)
		englishIndexes := listSentencePages(c.plot.Languages[book.English], requirement.kind)
		if len(pageIndexes) < requirement.minCount {
			c.addFault(location, "are on %d pages; write %d", len(pageIndexes), requirement.minCount)
		} else if !slices.Equal(pageIndexes, englishIndexes) {
			c.addFault(location, "are on pages %v; use pages %v, as en does", pageIndexes, englishIndexes)
		}
	}
}

// checkHelper requires all bands on one page, because each page falls back to a band on its own.
func (c narrationCheck) checkHelper() {
	isNamed := slices.ContainsFunc(c.narration.Pages, func(page plot.Page) bool {
		return countHelperBands(page) == len(book.AgeBands)
	})
	if !isNamed {
		c.addFault(string(c.language), "name .Helper in all three age bands of one page")
	}
	if !slices.ContainsFunc(c.plot.Scenes, func(scene plot.Scene) bool { return scene.Helper != nil }) {
		c.addFault("scenes", "add helper to at least one scene")
	}
}

func countHelperBands(page plot.Page) int {
	bandCount := 0
	for _, ageBand := range book.AgeBands {
		if strings.Contains(page.GetText(ageBand), ".Helper") {
			bandCount++
		}
	}
	return bandCount
}

func listSentencePages(narration plot.Narration, kind book.ItemKind) []int {
	var pageIndexes []int
	for index, page := range narration.Pages {
		if page.GetSentence(kind) != "" {
			pageIndexes = append(pageIndexes, index+1)
		}
	}
	return pageIndexes
}
