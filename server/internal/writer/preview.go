package writer

import (
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
)

const suggestedThemeCount = 4

// Preview describes the story that a request would produce. Its slices are never nil.
type Preview struct {
	// RecognizedTerms holds English labels of what the custom theme, note and items put in the book.
	RecognizedTerms []string
	// UnsupportedTerms holds the parts of the custom theme and note, as typed, that have no effect.
	UnsupportedTerms []string
	// SuggestedThemes holds custom themes that have a plot. It is empty when the text needs no change.
	SuggestedThemes []string
	MoralID         book.MoralID
	IsRepeat        bool
}

// PreviewStory returns what SelectPlot and WriteStory make of request, for any request.StoryID.
func (w *Writer) PreviewStory(request book.Request, readPlotIDs []string) (Preview, error) {
	parsed := w.parsePreferences(request)
	selected, err := w.selectCandidate(request, parsed, readPlotIDs)
	if err != nil {
		return Preview{}, err
	}
	preview := Preview{
		RecognizedTerms:  []string{},
		UnsupportedTerms: []string{},
		SuggestedThemes:  []string{},
		MoralID:          selected.plot.Moral,
		IsRepeat:         slices.Contains(readPlotIDs, selected.plot.ID),
	}
	for _, subject := range filterElements(slices.Concat(parsed.requested, parsed.places), selected.showsSubject) {
		preview.RecognizedTerms = appendDistinct(preview.RecognizedTerms, subject.Label)
	}
	for _, word := range filterItems(request.Items, book.ItemKindWord) {
		if subject := w.findItemSubject(word); subject != nil {
			preview.RecognizedTerms = appendDistinct(preview.RecognizedTerms, subject.Label)
		}
	}
	for _, mention := range parsed.mentions {
		if mention.Subject == nil || selected.showsSubject(mention.Subject) == mention.IsNegated {
			preview.UnsupportedTerms = appendDistinct(preview.UnsupportedTerms, mention.Text)
		}
	}
	if len(preview.UnsupportedTerms) > 0 || (request.Theme == book.ThemeCustom && len(parsed.requested) == 0) {
		preview.SuggestedThemes = w.suggestThemes(request.MoralID, readPlotIDs)
	}
	return preview, nil
}

// FindDrawnLabel returns the English label of the figure for a familiar word, or of the setting for a
// familiar place. It returns "" when the lexicon has none.
func (w *Writer) FindDrawnLabel(kind book.ItemKind, label string) string {
	if subject := w.findLabelSubject(kind, label); subject != nil {
		return subject.Label
	}
	return ""
}

// FindWordFigure returns the prop or creature that is drawn for a familiar word. The second result
// is false when the lexicon has none.
func (w *Writer) FindWordFigure(label string) (book.Figure, bool) {
	subject := w.findLabelSubject(book.ItemKindWord, label)
	if subject == nil {
		return book.Figure{}, false
	}
	return buildFigure(subject), true
}

// suggestThemes returns topic labels, first of unread plots and then of plots with moralID.
func (w *Writer) suggestThemes(moralID book.MoralID, readPlotIDs []string) []string {
	computeRank := func(ranked *plot.Plot) []int {
		return []int{countStoriesSince(readPlotIDs, ranked.ID), scoreCondition(ranked.Moral == moralID)}
	}
	plots := slices.SortedStableFunc(slices.Values(w.plots), func(first, second *plot.Plot) int {
		return slices.Compare(computeRank(second), computeRank(first))
	})
	labels := []string{}
	for _, listed := range plots {
		for _, topic := range listed.Topics {
			labels = appendDistinct(labels, w.lexicon.GetTopicLabel(topic))
		}
	}
	return labels[:min(len(labels), suggestedThemeCount)]
}
