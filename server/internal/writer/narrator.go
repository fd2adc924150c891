package writer

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/textnorm"
	"lullaleaf/server/internal/writer/plot"
)

var errPageTooLong = fmt.Errorf("no age band fits %d code points", book.MaxPageTextLength)

// narrator renders the text of one story.
type narrator struct {
	renderer  *plot.Renderer
	narration plot.Narration
	scenes    []plot.Scene
	request   book.Request
	// showsPlace reports whether the setting at the 0-based pageIndex is place.
	showsPlace func(pageIndex int, place book.Item) bool
	// people is in the order of CharacterSheet.People.
	people []book.Item
	values plot.Values
}

// renderManuscript returns a manuscript without scenes or character sheet, and the sentence layout
// of its pages.
func (n narrator) renderManuscript() (book.Manuscript, sentenceLayout, error) {
	title, titleErr := n.renderTitle()
	question, questionErr := n.renderTemplate(n.narration.ClosingQuestion, book.Item{})
	pages, layout, pagesErr := n.renderPages(listThreadWords(n.request))
	if errors.Is(pagesErr, errPageTooLong) {
		// Without a word thread, every page fits with the longest labels.
		pages, layout, pagesErr = n.renderPages(nil)
	}
	manuscript := book.Manuscript{Title: title, ClosingQuestion: question, Pages: pages}
	return manuscript, layout, errors.Join(titleErr, questionErr, pagesErr)
}

func (n narrator) renderTitle() (string, error) {
	if words := listThreadWords(n.request); len(words) > 0 {
		return n.renderTemplate(n.narration.WordTitle, words[0])
	}
	return n.renderTemplate(n.narration.Title, book.Item{})
}

func (n narrator) renderPages(threadWords []book.Item) ([]book.Page, sentenceLayout, error) {
	layout, err := n.buildLayout(threadWords)
	if err != nil {
		return nil, layout, err
	}
	pages := make([]book.Page, book.PageCount)
	for index, page := range n.narration.Pages {
		text, _, textErr := n.renderPageText(page, layout[index])
		altText, altTextErr := n.renderTemplate(page.AltText, book.Item{})
		if err := errors.Join(textErr, altTextErr); err != nil {
			return nil, layout, fmt.Errorf("page %d: %w", index+1, err)
		}
		pages[index] = book.Page{Index: index + 1, Text: text, AltText: altText}
	}
	return pages, layout, nil
}

// renderPageText appends sentences to the text of the oldest age band, up to the child's, that fits
// the page with them. It also returns that band.
func (n narrator) renderPageText(page plot.Page, sentences []sentence) (string, book.AgeBand, error) {
	var suffix strings.Builder
	for _, current := range sentences {
		text, err := n.renderTemplate(current.template, current.item)
		if err != nil {
			return "", "", err
		}
		suffix.WriteString(" " + text)
	}
	for bandIndex := slices.Index(book.AgeBands, n.request.Child.AgeBand); bandIndex >= 0; bandIndex-- {
		text, err := n.renderTemplate(page.GetText(book.AgeBands[bandIndex]), book.Item{})
		if err != nil {
			return "", "", err
		}
		if text += suffix.String(); utf8.RuneCountInString(text) <= book.MaxPageTextLength {
			return text, book.AgeBands[bandIndex], nil
		}
	}
	return "", "", errPageTooLong
}

func (n narrator) renderTemplate(source string, item book.Item) (string, error) {
	values := n.values
	values.Item, values.ItemKind = textnorm.TrimPunctuation(item.Label), item.Kind
	return n.renderer.RenderText(source, n.request.Language, values)
}
