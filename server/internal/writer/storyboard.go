package writer

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

// extraPageCount is the number of pages that show a requested figure which the plot lacks.
const extraPageCount = 2

// storyboard holds the scenes of one variant of a plot.
type storyboard struct {
	kit     *kit.Kit
	plot    *plot.Plot
	variant plot.Variant
	scenes  []book.Scene
}

// showsSubject reports whether a page shows subject or, for a subject without kit ids, whether the
// plot is about it.
func (s storyboard) showsSubject(subject *lexicon.Subject) bool {
	if !subject.HasKitIDs() {
		return slices.Contains(s.plot.Topics, subject.Topic)
	}
	return s.countPages(subject) > 0
}

// countPages returns the sum, over subjects, of the pages that show each.
func (s storyboard) countPages(subjects ...*lexicon.Subject) int {
	pageCount := 0
	for _, subject := range subjects {
		for _, scene := range s.scenes {
			if s.showsFigure(scene, subject) || s.showsBackground(scene, subject) {
				pageCount++
			}
		}
	}
	return pageCount
}

func (s storyboard) showsFigure(scene book.Scene, subject *lexicon.Subject) bool {
	matchesFigure := func(figure book.Figure) bool {
		return (figure.Creature != "" && figure.Creature == subject.Creature) ||
			(figure.Role == book.RoleCompanion && s.variant.Companion == subject.Creature) ||
			slices.Contains(subject.Props, cmp.Or(figure.Prop, figure.HeldProp))
	}
	holdsProp := func(person book.PersonFigure) bool { return slices.Contains(subject.Props, person.HeldProp) }
	return slices.ContainsFunc(slices.Concat(scene.Figures, scene.Extras), matchesFigure) ||
		slices.ContainsFunc(scene.People, holdsProp) ||
		(scene.Seat != "" && scene.Seat == subject.Seat)
}

// needsExtra is false when scene shows subject, and when the plot is about it: a second kite would
// contradict the torn one, and a dragon would precede its egg.
func (s storyboard) needsExtra(scene book.Scene, subject *lexicon.Subject) bool {
	ownScenes := filterElements(s.plot.BuildScenes(s.variant), func(own book.Scene) bool { return s.showsFigure(own, subject) })
	return !s.showsFigure(scene, subject) && len(ownScenes) < extraPageCount
}

// showsBackground ignores the weather of a room, and its sky except at night.
func (s storyboard) showsBackground(scene book.Scene, subject *lexicon.Subject) bool {
	isOutdoor := !s.kit.Settings[scene.Setting].IsIndoor
	return slices.Contains(subject.Settings, scene.Setting) ||
		(isOutdoor && scene.Weather != "" && scene.Weather == subject.Weather) ||
		((isOutdoor || scene.Sky == skyNight) && slices.Contains(subject.Skies, scene.Sky))
}

// addRequestedFigures adds each subject that no page shows to the least crowded pages. A page takes
// one of them at most, which leaves room for the prop of a familiar word.
func (s storyboard) addRequestedFigures(subjects []*lexicon.Subject) {
	freeScenes := make([]*book.Scene, len(s.scenes))
	for index := range s.scenes {
		freeScenes[index] = &s.scenes[index]
	}
	slices.SortStableFunc(freeScenes, func(first, second *book.Scene) int {
		return cmp.Compare(measureCrowding(first), measureCrowding(second))
	})
	for _, subject := range subjects {
		if !hasFigure(subject) || s.showsSubject(subject) || len(freeScenes) < extraPageCount {
			continue
		}
		for _, scene := range freeScenes[:extraPageCount] {
			scene.Extras = append(scene.Extras, buildFigure(subject))
		}
		freeScenes = freeScenes[extraPageCount:]
	}
}

// measureCrowding returns the width that scene occupies, in figures.
func measureCrowding(scene *book.Scene) int {
	const seatWidth = 4
	if scene.Seat != "" {
		return seatWidth + len(scene.People)
	}
	return len(scene.Figures) + len(scene.People)
}

func hasFigure(subject *lexicon.Subject) bool {
	return subject.Creature != "" || len(subject.Props) > 0
}

func buildFigure(subject *lexicon.Subject) book.Figure {
	if subject.Creature != "" {
		return book.Figure{Creature: subject.Creature, Mood: "calm"}
	}
	return book.Figure{Prop: subject.Props[0]}
}
