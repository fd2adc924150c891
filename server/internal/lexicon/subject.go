package lexicon

import (
	"slices"
	"strings"

	"lullaleaf/server/internal/textnorm"
)

// Subject is something that a parent can ask for, with the kit ids that show it.
type Subject struct {
	// Label is in English, and completes "We’ll draw …".
	Label string `yaml:"label"`
	// Topic is the id of the plot topic that the subject belongs to.
	Topic    string `yaml:"topic"`
	Creature string `yaml:"creature"`
	// Props lists the states of one object, with the neutral state first.
	Props    []string `yaml:"props"`
	Settings []string `yaml:"settings"`
	Seat     string   `yaml:"seat"`
	Weather  string   `yaml:"weather"`
	// Skies has the best match first.
	Skies []string `yaml:"skies"`
}

// HasKitIDs reports whether the subject is visible in a picture, as opposed to being a topic only.
func (s *Subject) HasKitIDs() bool {
	return s.Creature+s.Seat+s.Weather != "" || len(s.Props)+len(s.Settings)+len(s.Skies) > 0
}

// Mention is one meaningful part of a text.
type Mention struct {
	// Text is the part as typed.
	Text string
	// Subject is nil when the lexicon does not know Text.
	Subject   *Subject
	IsNegated bool
}

// FindMentions returns the subjects and the unknown phrases of text, in order. It omits function
// words, unknown words after a negation, and the words of names, so that a child called Tara is not
// read as a star.
func (l *Lexicon) FindMentions(text string, names ...string) []Mention {
	nameWords := textnorm.NewWordSet(names...)
	tokens := l.subjects.parseText(text)
	negateCreatureLists(text, tokens)
	isUnknown := func(candidate token[Subject]) bool {
		return (!candidate.IsListed || candidate.Value.function == functionUnknown) &&
			!candidate.isNegated && !nameWords.ContainsAll(candidate.Text)
	}

	var mentions []Mention
	for index := 0; index < len(tokens); index++ {
		first := tokens[index]
		if first.Value.value != nil && !nameWords.ContainsAll(first.Text) {
			mentions = append(mentions, Mention{text[first.Start:first.End], first.Value.value, first.isNegated})
		} else if isUnknown(first) {
			for index+1 < len(tokens) && isUnknown(tokens[index+1]) &&
				tokens[index+1].ClauseIndex == first.ClauseIndex {
				index++
			}
			mentions = append(mentions, Mention{Text: text[first.Start:tokens[index].End]})
		}
	}
	return mentions
}

// negateCreatureLists extends a negation over "no dogs, cats or lions" and "no dogs/cats". Other
// subjects are ambiguous: "no rain, beach or forest" asks for a setting.
func negateCreatureLists(text string, tokens []token[Subject]) {
	isCreature := func(index int) bool {
		return index < len(tokens) && tokens[index].Value.value != nil && tokens[index].Value.value.Creature != ""
	}
	isAlternativeCreature := func(index int) bool {
		return isCreature(index) && tokens[index-1].Value.function == functionAlternative
	}
	for index := range tokens {
		if !tokens[index].isNegated || !isCreature(index) || !isCreature(index+1) || tokens[index+1].isNegated {
			continue
		}
		endIndex := index + 1
		for isCreature(endIndex) {
			endIndex++
		}
		if isAlternativeCreature(endIndex + 1) {
			tokens[index+1].isNegated, tokens[endIndex+1].isNegated = true, true
		} else if strings.HasPrefix(strings.TrimSpace(text[tokens[index].End:]), "/") {
			tokens[index+1].isNegated = true
		}
	}
}

// GetTopicLabel returns the label of the first subject of topic, or "" for an unknown topic.
func (l *Lexicon) GetTopicLabel(topic string) string {
	index := slices.IndexFunc(l.subjects.entries, func(candidate entry[Subject]) bool {
		return candidate.Value.Topic == topic
	})
	if index < 0 {
		return ""
	}
	return l.subjects.entries[index].Value.Label
}
