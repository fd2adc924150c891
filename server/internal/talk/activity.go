// Package talk holds the Talk Together activities, renders their steps for one child, and counts
// their starts. docs/stories.md describes the activity format.
package talk

import "lullaleaf/server/internal/book"

// subject selects what .Item stands for in a step.
type subject string

// The subjects. The first four are read from the scene of the step's picture.
const (
	subjectCreature subject = "creature"
	subjectObject   subject = "object"
	subjectAction   subject = "action"
	subjectFeeling  subject = "feeling"
	// subjectWord is any familiar word. The line must not refer to it as visible.
	subjectWord subject = "word"
	// subjectDrawnWord is a familiar word that is drawn in the position of the figure with roleWord.
	subjectDrawnWord subject = "drawnWord"
)

const roleWord book.Role = "word"

// activity is the content of one activity file.
type activity struct {
	ID      string `yaml:"id"`
	Skill   string `yaml:"skill"`
	Title   string `yaml:"title"`
	Summary string `yaml:"summary"`
	// Icon is the prop or creature on the activity's card.
	Icon book.Figure `yaml:"icon"`
	// StartsWithFirstPerson exempts from shuffling the person whom Title names.
	StartsWithFirstPerson bool           `yaml:"startsWithFirstPerson"`
	Steps                 []stepTemplate `yaml:"steps"`
}

// stepTemplate is one step before casting.
type stepTemplate struct {
	// StoryPage is the 1-based index at which the search for a story page that shows Subject starts.
	// A step with 0 always draws Scene.
	StoryPage int     `yaml:"storyPage"`
	Subject   subject `yaml:"subject"`
	// Scene is drawn when the step takes no story page. AltText describes it in English.
	Scene           book.Scene        `yaml:"scene"`
	AltText         string            `yaml:"altText"`
	PromptByAgeBand map[string]prompt `yaml:",inline"`
}

// prompt holds the templates of one step for one age band. Tip is in English.
type prompt struct {
	LineByLanguage textByLanguage `yaml:",inline"`
	Tip            string         `yaml:"tip"`
}

// textByLanguage has string keys, which an inline YAML map requires.
type textByLanguage map[string]string

func (t textByLanguage) getText(language book.Language) string {
	return t[string(language)]
}

func buildTextByLanguage(getText func(book.Language) string) textByLanguage {
	texts := textByLanguage{}
	for _, language := range book.Languages {
		texts[string(language)] = getText(language)
	}
	return texts
}

func (s stepTemplate) getPrompt(ageBand book.AgeBand) prompt {
	return s.PromptByAgeBand[string(ageBand)]
}
