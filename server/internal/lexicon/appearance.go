package lexicon

import (
	"cmp"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

// bodyPart is what a noun of the appearance vocabulary refers to.
type bodyPart string

const (
	bodyPartHair   bodyPart = "hair"
	bodyPartSkin   bodyPart = "skin"
	bodyPartOutfit bodyPart = "outfit"
)

// feature is one record of data/appearance.yaml. With a Noun, all its ids apply. Without one it is
// an adjective, and only the ids for the body part of its noun apply.
type feature struct {
	Noun        bodyPart `yaml:"noun"`
	SkinTone    string   `yaml:"skinTone"`
	HairColor   string   `yaml:"hairColor"`
	HairStyle   string   `yaml:"hairStyle"`
	HairLength  string   `yaml:"hairLength"`
	IsCurly     bool     `yaml:"curly"`
	OutfitColor string   `yaml:"outfitColor"`
	// Outfits lists alternatives. The first that the age group has applies.
	Outfits []string `yaml:"outfits"`
	// Accessories lists mutually exclusive ids. The first is added, and negation removes all.
	Accessories []string `yaml:"accessories"`
}

// description holds everything that one note says.
type description struct {
	feature
	removedAccessories []string
}

// ApplyAppearance returns avatar with the features that note describes, and an English label for
// each. It ignores a feature that the avatar's age group lacks, and leaves an animal unchanged.
func (l *Lexicon) ApplyAppearance(avatar book.Avatar, note string) (book.Avatar, []string) {
	labels := []string{}
	if avatar.Animal != "" {
		return avatar, labels
	}
	described := l.parseDescription(note)
	options := l.kit.ListAvatarOptions(avatar.AgeGroup)
	setField := func(field *string, fieldOptions []kit.Option, labelPrefix string, ids ...string) {
		if option, isFound := findOption(fieldOptions, ids...); isFound {
			*field = option.ID
			labels = append(labels, labelPrefix+strings.ToLower(option.Label))
		}
	}
	setField(&avatar.SkinTone, options.SkinTones, "", described.SkinTone)
	setField(&avatar.HairStyle, options.HairStyles, "", described.resolveHairStyle())
	setField(&avatar.HairColor, options.HairColors, "", described.HairColor)
	setField(&avatar.Outfit, options.Outfits, "", described.Outfits...)
	setField(&avatar.OutfitColor, options.OutfitColors, "", described.OutfitColor)
	return l.kit.FitAvatar(avatar), labels
}

func findOption(options []kit.Option, ids ...string) (kit.Option, bool) {
	for _, id := range ids {
		if index := slices.Index(kit.ListOptionIDs(options), id); index >= 0 {
			return options[index], true
		}
	}
	return kit.Option{}, false
}

func (d description) resolveHairStyle() string { return cmp.Or(d.HairStyle, d.HairLength) }

func (l *Lexicon) parseDescription(string) description { return description{} }
