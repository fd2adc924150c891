package lexicon

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/book"
)

// nounKind is what a noun of the appearance vocabulary refers to.
type nounKind string

const (
	nounHair   nounKind = "hair"
	nounSkin   nounKind = "skin"
	nounOutfit nounKind = "outfit"
)

// traits holds the single-valued properties of an appearance. Its strings are kit ids.
type traits struct {
	SkinTone    string `yaml:"skinTone"`
	HairColor   string `yaml:"hairColor"`
	HairStyle   string `yaml:"hairStyle"`
	HairLength  string `yaml:"hairLength"`
	IsCurly     bool   `yaml:"curly"`
	OutfitColor string `yaml:"outfitColor"`
}

// feature is one record of data/appearance.yaml. It is an adjective when Noun is empty.
type feature struct {
	Noun   nounKind `yaml:"noun"`
	Traits traits   `yaml:",inline"`
	// Outfits lists alternatives. The first that the age group has applies.
	Outfits []string `yaml:"outfits"`
	// Accessories lists alternatives that Label names. The first is added unless the avatar has one.
	Accessories []string `yaml:"accessories"`
	Label       string   `yaml:"label"`
	// ReplacedAccessory cannot be worn together with Accessories.
	ReplacedAccessory string `yaml:"replaces"`
}

// description holds everything that one appearance note says.
type description struct {
	traits
	outfits     []string
	accessories []token[feature]
}

func (l *Lexicon) parseDescription(note string) description {
	var parsed description
	tokens := l.features.parseText(note)
	for index, current := range tokens {
		switch found := current.Value.value; {
		case found == nil:
		case len(found.Accessories) > 0:
			parsed.accessories = append(parsed.accessories, current)
		case current.isNegated:
		case found.Noun == "":
			parsed.mergeTraits(found.Traits.selectForNoun(findDescribedNoun(tokens, index)))
		default:
			parsed.mergeTraits(found.Traits)
			parsed.outfits = append(parsed.outfits, found.Outfits...)
		}
	}
	return parsed
}

// findDescribedNoun returns the noun of the adjective at adjectiveIndex. Within its segment, an
// adjective follows a French noun and precedes any other. An adjective alone in its segment, as in
// "long, black and curly hair", takes the nearest noun that it can describe.
func findDescribedNoun(tokens []token[feature], adjectiveIndex int) nounKind {
	adjective := tokens[adjectiveIndex]
	previous, next := findNoun(tokens, adjectiveIndex, -1), findNoun(tokens, adjectiveIndex, 1)
	isInSegment := func(noun *token[feature]) bool {
		return noun != nil && noun.segmentIndex == adjective.segmentIndex
	}
	switch {
	case isInSegment(previous) && (previous.Language == string(book.French) || !isInSegment(next)):
		return previous.Value.value.Noun
	case isInSegment(next):
		return next.Value.value.Noun
	}
	// An unlisted word in the segment is a noun that the kit lacks, as in "green wellies".
	if slices.ContainsFunc(tokens, func(other token[feature]) bool { return isInSegment(&other) && !other.IsListed }) {
		return ""
	}
	if previous != nil && previous.ClauseIndex != adjective.ClauseIndex && previous.Language != string(book.French) {
		previous, next = next, previous
	}
	for _, noun := range []*token[feature]{previous, next} {
		if noun != nil && adjective.Value.value.Traits.selectForNoun(noun.Value.value.Noun) != (traits{}) {
			return noun.Value.value.Noun
		}
	}
	return ""
}

// findNoun returns the nearest noun from startIndex in the direction of step (1 or -1), or nil.
func findNoun(tokens []token[feature], startIndex, step int) *token[feature] {
	for index := startIndex; index >= 0 && index < len(tokens); index += step {
		if found := tokens[index].Value.value; found != nil && found.Noun != "" {
			return &tokens[index]
		}
	}
	return nil
}

func (t traits) selectForNoun(noun nounKind) traits {
	switch noun {
	case nounHair:
		return traits{HairColor: t.HairColor, HairLength: t.HairLength}
	case nounSkin:
		return traits{SkinTone: t.SkinTone}
	case nounOutfit:
		return traits{OutfitColor: t.OutfitColor}
	default:
		return traits{}
	}
}

// mergeTraits lets the later word win, so that "dark red hair" is red. The first outfit color
// wins, because it colors the top, which a note names before the trousers.
func (t *traits) mergeTraits(later traits) {
	t.SkinTone = cmp.Or(later.SkinTone, t.SkinTone)
	t.HairColor = cmp.Or(later.HairColor, t.HairColor)
	t.HairStyle = cmp.Or(later.HairStyle, t.HairStyle)
	t.HairLength = cmp.Or(later.HairLength, t.HairLength)
	t.IsCurly = t.IsCurly || later.IsCurly
	t.OutfitColor = cmp.Or(t.OutfitColor, later.OutfitColor)
}

// resolveHairStyle prefers a named style, then texture, then length.
func (t traits) resolveHairStyle() string {
	switch {
	case t.HairStyle != "":
		return t.HairStyle
	case t.IsCurly && t.HairLength == "long":
		return "long-curly"
	case t.IsCurly:
		return "curls"
	default:
		return t.HairLength
	}
}
