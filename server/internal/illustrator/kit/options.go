package kit

import (
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
)

// BabyHairStyle is the hair style of every baby, and of nobody else.
const BabyHairStyle = "wisp"

// AgeGroups lists every age group, youngest first.
var AgeGroups = []book.AgeGroup{book.AgeGroupBaby, book.AgeGroupChild, book.AgeGroupAdult, book.AgeGroupElder}

// The display orders of the avatar composer.
var (
	skinToneOrder    = strings.Fields("tone-1 tone-2 tone-3 tone-4 tone-5 tone-6 tone-7 tone-8 tone-9 tone-10")
	hairColorOrder   = strings.Fields("black dark-brown brown auburn red blond grey white")
	outfitColorOrder = strings.Fields("yellow orange red pink purple blue teal green")
	hairStyleOrder   = strings.Fields(
		"short side-part spiky crop curls afro bob long long-curly ponytail braids buns puffs bun patka hijab bald")
	childAccessoryOrder = strings.Fields("round-glasses square-glasses freckles hearing-aid bindi earrings")
	adultAccessoryOrder = slices.Concat(childAccessoryOrder, []string{"moustache", "beard"})
)

// labelByID holds the labels that cannot be derived from their id.
var labelByID = map[string]string{
	"side-part": "Side parting", "crop": "Cropped", "long-curly": "Long curls", "buns": "Two buns",
	"shorts": "T-shirt and shorts", "puppy": "Dog", "kitten": "Cat", "calf": "Cow", "duckling": "Duck",
}

// Option is one value of an avatar field.
type Option struct {
	ID string
	// Label is in English.
	Label string
	// Swatch is the #rrggbb color of a skin tone, hair color or outfit color, and otherwise empty.
	Swatch string
}

// AvatarOptions lists the valid values of each avatar field, in display order.
type AvatarOptions struct {
	SkinTones, HairStyles, HairColors, Outfits, OutfitColors, Accessories, Animals []Option
}

// ListAvatarOptions returns the values that an avatar of ageGroup can have.
func (k *Kit) ListAvatarOptions(ageGroup book.AgeGroup) AvatarOptions {
	hairStyles, accessories := hairStyleOrder, adultAccessoryOrder
	switch ageGroup {
	case book.AgeGroupBaby:
		hairStyles, accessories = []string{BabyHairStyle}, nil
	case book.AgeGroupChild:
		accessories = childAccessoryOrder
	}
	return AvatarOptions{
		SkinTones:    buildColorOptions(skinToneOrder, k.Palettes.SkinTones, "skin"),
		HairStyles:   buildOptions(hairStyles),
		HairColors:   buildColorOptions(hairColorOrder, k.Palettes.HairColors, "hair"),
		Outfits:      buildOptions(k.Outfits[GetBodyType(ageGroup)]),
		OutfitColors: buildColorOptions(outfitColorOrder, k.Palettes.OutfitColors, "outfit"),
		Accessories:  buildOptions(accessories),
		Animals:      buildOptions(ListIDs(k.Companions)),
	}
}

// ListOptionIDs returns the id of each option.
func ListOptionIDs(options []Option) []string {
	ids := make([]string, len(options))
	for index, option := range options {
		ids[index] = option.ID
	}
	return ids
}

func buildOptions(ids []string) []Option {
	options := make([]Option, len(ids))
	for index, id := range ids {
		label, hasLabel := labelByID[id]
		if !hasLabel {
			label = strings.ToUpper(id[:1]) + strings.ReplaceAll(id[1:], "-", " ")
		}
		options[index] = Option{ID: id, Label: label}
	}
	return options
}

func buildColorOptions(ids []string, paletteByID map[string]Palette, slot string) []Option {
	options := buildOptions(ids)
	for index, id := range ids {
		options[index].Swatch = paletteByID[id][slot].String()
	}
	return options
}
