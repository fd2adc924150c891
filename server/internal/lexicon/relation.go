package lexicon

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

const elderHairColor = "grey"

// relation is one record of data/relations.yaml. Its strings are kit ids.
type relation struct {
	Animal    string        `yaml:"animal"`
	AgeGroup  book.AgeGroup `yaml:"ageGroup"`
	HairStyle string        `yaml:"hairStyle"`
	// InheritedHairStyles maps the child's hair style to the one that replaces HairStyle.
	InheritedHairStyles map[string]string `yaml:"inheritedHairStyles"`
	Outfit              string            `yaml:"outfit"`
	// IndianOutfit replaces Outfit when a Hindi or Malayalam term names the person.
	IndianOutfit string   `yaml:"indianOutfit"`
	OutfitColor  string   `yaml:"outfitColor"`
	Accessories  []string `yaml:"accessories"`
	// IsGeneric marks a relation, such as "cousin", that says less than a label such as "Chechi".
	IsGeneric bool `yaml:"generic"`
}

// BuildDefaultAvatar returns a valid initial avatar for the person whom the child calls label.
// relationText takes precedence, because "Mama" and "Nana" differ between languages. The person has
// the child's skin tone and hair color, and is an adult when neither text names a relation.
func (l *Lexicon) BuildDefaultAvatar(label, relationText string, child book.Avatar) book.Avatar {
	found := l.findRelation(relationText)
	if labeled := l.findRelation(label); found == nil ||
		(labeled != nil && found.IsGeneric && (labeled.Animal == "") == (found.Animal == "")) {
		found = cmp.Or(labeled, &relation{})
	}
	avatar := book.Avatar{
		Animal:      found.Animal,
		AgeGroup:    cmp.Or(found.AgeGroup, book.AgeGroupAdult),
		SkinTone:    child.SkinTone,
		HairStyle:   cmp.Or(found.InheritedHairStyles[child.HairStyle], found.HairStyle),
		HairColor:   child.HairColor,
		Outfit:      found.Outfit,
		OutfitColor: l.selectOutfitColor(found.OutfitColor, child.OutfitColor),
		Accessories: found.Accessories,
	}
	if avatar.AgeGroup == book.AgeGroupElder {
		avatar.HairColor = elderHairColor
	}
	if l.hasIndianRelation(label) || l.hasIndianRelation(relationText) {
		avatar.Outfit = cmp.Or(found.IndianOutfit, found.Outfit)
	}
	return l.kit.FitAvatar(avatar)
}

// findRelation returns the earliest entry that text names, or nil.
func (l *Lexicon) findRelation(text string) *relation {
	tokens := l.relations.parseText(text)
	for index := range l.relations.entries {
		listed := &l.relations.entries[index].Value
		if slices.ContainsFunc(tokens, func(current token[relation]) bool { return current.Value.value == listed }) {
			return listed
		}
	}
	return nil
}

func (l *Lexicon) hasIndianRelation(text string) bool {
	return slices.ContainsFunc(l.relations.parseText(text), func(current token[relation]) bool {
		language := book.Language(current.Language)
		return current.Value.value != nil && language != book.English && language != book.French
	})
}

// selectOutfitColor returns preferredColor or, when it is empty or the child's, the color opposite
// the child's in the palette.
func (l *Lexicon) selectOutfitColor(preferredColor, childColor string) string {
	if preferredColor != "" && preferredColor != childColor {
		return preferredColor
	}
	colors := kit.ListOptionIDs(l.kit.ListAvatarOptions(book.AgeGroupAdult).OutfitColors)
	return colors[(slices.Index(colors, childColor)+len(colors)/2)%len(colors)]
}
