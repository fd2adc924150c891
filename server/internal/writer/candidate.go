package writer

import (
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

// minTopicPageCount is the number of pages on which a plot must show a subject, such as a dinosaur
// companion, to be about it without listing its topic.
const minTopicPageCount = 4

// candidate is a storyboard with the preferences applied, and how well it satisfies them.
type candidate struct {
	storyboard
	// satisfied holds the requested subjects and the places that are shown, and the excluded
	// subjects that are not.
	satisfied []*lexicon.Subject
	// topicScore is 1 for each topic that the story is about, and 1 more when its subject is shown.
	topicScore int
	// ownSubjectCount and ownPageCount measure the requested subjects that the variant shows before
	// any figure, sky or weather is added.
	ownSubjectCount int
	ownPageCount    int
}

// listBestCandidates returns the variants of source that suit request best. They all satisfy the
// same preferences, so the choice among them cannot contradict a preview.
func (w *Writer) listBestCandidates(source *plot.Plot, request book.Request, parsed preferences) []candidate {
	selected := w.selectAtmosphere(source, request.Language, parsed.requested)
	var candidates []candidate
	for _, variant := range source.ListVariants() {
		board := storyboard{kit: w.kit, plot: source, variant: variant, scenes: source.BuildScenes(variant)}
		candidates = append(candidates, buildCandidate(board, parsed, selected))
	}
	rule := plot.ThemeRules[request.Theme]
	return keepBestCandidates(candidates, func(ranked candidate) []int {
		showsTheme := source.ShowsTheme(request.Theme, ranked.variant)
		return []int{
			// A family story may leave home when the parent asks for another setting.
			scoreCondition(showsTheme || request.Theme == book.ThemeFamily),
			ranked.topicScore,
			ranked.countSatisfied(parsed.excluded),
			ranked.countSatisfied(parsed.requested),
			ranked.ownPageCount,
			ranked.countPages(parsed.places...),
			scoreCondition(showsTheme),
			scoreCondition(slices.Contains(rule.PreferredCompanions, ranked.variant.Companion)),
			scoreCondition(!includesAnimal(request.Items, ranked.variant.Companion)),
			scoreCondition(slices.Contains(rule.PreferredSettings, ranked.variant.Setting)),
		}
	})
}

func buildCandidate(board storyboard, parsed preferences, selected atmosphere) candidate {
	built := candidate{
		storyboard:      board,
		ownSubjectCount: len(filterElements(parsed.requested, board.showsSubject)),
		ownPageCount:    board.countPages(parsed.requested...),
	}
	for _, subject := range parsed.topics {
		if slices.Contains(board.plot.Topics, subject.Topic) || board.countPages(subject) >= minTopicPageCount {
			built.topicScore += 1 + scoreCondition(board.showsSubject(subject))
		}
	}
	board.applyAtmosphere(selected)
	board.addRequestedFigures(parsed.requested)
	built.satisfied = slices.Concat(
		filterElements(slices.Concat(parsed.requested, parsed.places), board.showsSubject),
		slices.DeleteFunc(slices.Clone(parsed.excluded), board.showsSubject),
	)
	return built
}

func (c candidate) isSatisfied(subject *lexicon.Subject) bool {
	return slices.Contains(c.satisfied, subject)
}

func (c candidate) countSatisfied(subjects []*lexicon.Subject) int {
	return len(filterElements(subjects, c.isSatisfied))
}

// keepBestCandidates returns the first candidate with the lexicographically highest rank, and those
// that equal it in rank, moral and satisfied preferences.
func keepBestCandidates(candidates []candidate, computeRank func(candidate) []int) []candidate {
	var best []candidate
	var bestRank []int
	for _, current := range candidates {
		rank := computeRank(current)
		switch order := slices.Compare(rank, bestRank); {
		case order > 0:
			best, bestRank = []candidate{current}, rank
		case order == 0 && current.plot.Moral == best[0].plot.Moral &&
			slices.Equal(current.satisfied, best[0].satisfied):
			best = append(best, current)
		}
	}
	return best
}

func scoreCondition(condition bool) int {
	if condition {
		return 1
	}
	return 0
}

func includesAnimal(items []book.Item, animal string) bool {
	return slices.ContainsFunc(items, func(item book.Item) bool {
		return item.Avatar != nil && item.Avatar.Animal == animal
	})
}
