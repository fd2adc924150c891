package writer

import (
	"fmt"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

// Selection is the result of plot selection.
type Selection struct {
	PlotID string
	// MoralID differs from the requested moral when only a plot of another moral is about the custom
	// theme.
	MoralID book.MoralID
	// IsRepeat is true when the child already has a story with this plot.
	IsRepeat bool
}

// SelectPlot selects the plot for request. readPlotIDs lists the plots of the child's stories, newest
// first. request.StoryID breaks ties, and never changes MoralID, IsRepeat or the preview.
func (w *Writer) SelectPlot(request book.Request, readPlotIDs []string) (Selection, error) {
	selected, err := w.selectCandidate(request, w.parsePreferences(request), readPlotIDs)
	if err != nil {
		return Selection{}, err
	}
	return Selection{
		PlotID:   selected.plot.ID,
		MoralID:  selected.plot.Moral,
		IsRepeat: slices.Contains(readPlotIDs, selected.plot.ID),
	}, nil
}

func (w *Writer) selectCandidate(request book.Request, parsed preferences, readPlotIDs []string) (candidate, error) {
	var candidates []candidate
	for _, listed := range w.plots {
		hasTopic := slices.ContainsFunc(parsed.topics, func(subject *lexicon.Subject) bool {
			return slices.Contains(listed.Topics, subject.Topic)
		})
		if hasTopic || (listed.Moral == request.MoralID && listed.SupportsTheme(request.Theme)) {
			candidates = append(candidates, w.listBestCandidates(listed, request, parsed)[0])
		}
	}
	if len(candidates) == 0 {
		return candidate{}, fmt.Errorf("select plot: no plot has theme %q and moral %q", request.Theme, request.MoralID)
	}
	best := keepBestCandidates(candidates, func(ranked candidate) []int {
		return []int{
			ranked.topicScore,
			scoreCondition(ranked.plot.Moral == request.MoralID),
			ranked.countSatisfied(parsed.excluded),
			ranked.countSatisfied(parsed.requested),
			ranked.ownSubjectCount,
			countStoriesSince(readPlotIDs, ranked.plot.ID),
			scoreCondition(suitsPeople(ranked.plot, request.Items)),
			ranked.ownPageCount,
			ranked.countSatisfied(parsed.places),
			scoreSpecificity(ranked.plot, request.Theme),
		}
	})
	return pickRandom(newRandom(request.StoryID), best), nil
}

// countStoriesSince returns the number of stories after the newest one with plotID. An unread plot
// has the highest count.
func countStoriesSince(readPlotIDs []string, plotID string) int {
	if index := slices.Index(readPlotIDs, plotID); index >= 0 {
		return index
	}
	return len(readPlotIDs)
}

// scoreSpecificity prefers a plot written for theme, which leaves the plots that suit several themes
// unread for the other themes.
func scoreSpecificity(scored *plot.Plot, theme book.Theme) int {
	if theme == book.ThemeCustom || theme == book.ThemeFamiliarWords {
		return 0
	}
	return -len(scored.Themes)
}

// SuggestMoral returns the moral read longest ago among those that have an unread plot for theme.
// The second result is false when the child has every plot of theme.
func (w *Writer) SuggestMoral(theme book.Theme, readPlotIDs []string) (book.MoralID, bool) {
	var suggestedID book.MoralID
	highestCount := -1
	for _, moralID := range book.MoralIDs {
		storyCount, hasUnreadPlot := len(readPlotIDs), false
		for _, listed := range w.plots {
			if listed.Moral != moralID {
				continue
			}
			storyCount = min(storyCount, countStoriesSince(readPlotIDs, listed.ID))
			if listed.SupportsTheme(theme) && !slices.Contains(readPlotIDs, listed.ID) {
				hasUnreadPlot = true
			}
		}
		if hasUnreadPlot && storyCount > highestCount {
			suggestedID, highestCount = moralID, storyCount
		}
	}
	return suggestedID, suggestedID != ""
}
