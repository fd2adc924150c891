package writer

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
)

// preferences is what the lexicon reads in a request. No list holds a subject twice.
type preferences struct {
	// mentions holds the parts of the custom theme and the setting note.
	mentions []lexicon.Mention
	// requested and excluded hold the subjects of the plain and the negated mentions.
	requested []*lexicon.Subject
	excluded  []*lexicon.Subject
	// topics holds the subjects of the custom theme that belong to a plot topic.
	topics []*lexicon.Subject
	// places holds the subjects of the familiar places that name a setting.
	places []*lexicon.Subject
}

func (w *Writer) parsePreferences(request book.Request) preferences {
	names := []string{request.Child.Name, request.Child.BaseName}
	for _, person := range filterItems(request.Items, book.ItemKindPerson) {
		names = append(names, person.Label, person.BaseLabel)
	}

	var parsed preferences
	if request.Theme == book.ThemeCustom {
		parsed.mentions = w.lexicon.FindMentions(request.CustomTheme, names...)
		for index, mention := range parsed.mentions {
			// A negated activity, as in "doesn't sleep", is what the story should be about.
			if mention.Subject != nil && !mention.Subject.HasKitIDs() {
				parsed.mentions[index].IsNegated = false
			}
		}
		parsed.topics = collectSubjects(parsed.mentions, func(mention lexicon.Mention) bool {
			return !mention.IsNegated && mention.Subject.Topic != ""
		})
	}
	parsed.mentions = append(parsed.mentions, w.lexicon.FindMentions(request.SettingNote, names...)...)
	parsed.requested = collectSubjects(parsed.mentions, func(mention lexicon.Mention) bool {
		return !mention.IsNegated
	})
	parsed.excluded = collectSubjects(parsed.mentions, func(mention lexicon.Mention) bool {
		return mention.IsNegated
	})

	for _, place := range filterItems(request.Items, book.ItemKindPlace) {
		if subject := w.findItemSubject(place); subject != nil {
			parsed.places = appendDistinct(parsed.places, subject)
		}
	}
	return parsed
}

// findItemSubject returns the subject that has a figure for a word or a setting for a place, or nil.
func (w *Writer) findItemSubject(item book.Item) *lexicon.Subject {
	return cmp.Or(w.findLabelSubject(item.Kind, item.BaseLabel), w.findLabelSubject(item.Kind, item.Label))
}

// findLabelSubject takes the last subject of label, which is usually its head noun: "mango milk" is milk.
func (w *Writer) findLabelSubject(kind book.ItemKind, label string) *lexicon.Subject {
	subjects := collectSubjects(w.lexicon.FindMentions(label), func(mention lexicon.Mention) bool {
		return !mention.IsNegated && ((kind == book.ItemKindWord && hasFigure(mention.Subject)) ||
			(kind == book.ItemKindPlace && len(mention.Subject.Settings) > 0))
	})
	if len(subjects) == 0 {
		return nil
	}
	return subjects[len(subjects)-1]
}

// collectSubjects returns the distinct subjects of the known mentions that satisfy isIncluded.
func collectSubjects(mentions []lexicon.Mention, isIncluded func(lexicon.Mention) bool) []*lexicon.Subject {
	var subjects []*lexicon.Subject
	for _, mention := range mentions {
		if mention.Subject != nil && isIncluded(mention) {
			subjects = appendDistinct(subjects, mention.Subject)
		}
	}
	return subjects
}

func filterItems(items []book.Item, kind book.ItemKind) []book.Item {
	return filterElements(items, func(item book.Item) bool { return item.Kind == kind })
}

func filterElements[Element any](elements []Element, isKept func(Element) bool) []Element {
	return slices.DeleteFunc(slices.Clone(elements), func(element Element) bool { return !isKept(element) })
}

func appendDistinct[Element comparable](elements []Element, element Element) []Element {
	if slices.Contains(elements, element) {
		return elements
	}
	return append(elements, element)
}
