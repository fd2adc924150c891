package lexicon

import (
	"cmp"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

// adjectiveHairStyles lists the hair styles whose kit label needs the noun "hair".
var adjectiveHairStyles = []string{"short", "long", "spiky", "crop"}

// ApplyAppearance returns avatar with the features that note describes, and an English label for
// each, never nil. It ignores a feature that the avatar's age group lacks, and does not change an
// animal.
func (l *Lexicon) ApplyAppearance(avatar book.Avatar, note string) (book.Avatar, []string) {
	labels := []string{}
	if avatar.Animal != "" {
		return avatar, labels
	}
	parsed := l.parseDescription(note)
	options := l.kit.ListAvatarOptions(avatar.AgeGroup)

	if label := applyOption(&avatar.SkinTone, options.SkinTones, parsed.SkinTone); label != "" {
		labels = append(labels, "skin "+label)
	}
	if label := applyOption(&avatar.HairStyle, options.HairStyles, parsed.resolveHairStyle()); label != "" {
		if slices.Contains(adjectiveHairStyles, avatar.HairStyle) {
			label += " hair"
		}
		labels = append(labels, label)
	}
	if label := applyOption(&avatar.HairColor, options.HairColors, parsed.HairColor); label != "" {
		labels = append(labels, label+" hair")
	}
	colorLabel := applyOption(&avatar.OutfitColor, options.OutfitColors, parsed.OutfitColor)
	outfitLabel := applyOption(&avatar.Outfit, options.Outfits, parsed.outfits...)
	if colorLabel+outfitLabel != "" {
		labels = append(labels, strings.TrimSpace(colorLabel+" "+cmp.Or(outfitLabel, "clothes")))
	}
	for _, accessory := range parsed.accessories {
		if !slices.Contains(kit.ListOptionIDs(options.Accessories), accessory.Value.value.Accessories[0]) {
			continue
		}
		if label := applyAccessory(&avatar, accessory); !slices.Contains(labels, label) {
			labels = append(labels, label)
		}
	}
	return avatar, labels
}

// applyOption sets field to the first of ids that is among options, and returns the option's label in
// lower case. It returns "" when there is none.
func applyOption(field *string, options []kit.Option, ids ...string) string {
	for _, id := range ids {
		if index := slices.Index(kit.ListOptionIDs(options), id); index >= 0 {
			*field = id
			return strings.ToLower(options[index].Label)
		}
	}
	return ""
}

// applyAccessory adds or, after a negation, removes an accessory, and returns its label.
func applyAccessory(avatar *book.Avatar, accessory token[feature]) string {
	found := accessory.Value.value
	isAlternative := func(id string) bool { return slices.Contains(found.Accessories, id) }
	ids := slices.Clone(avatar.Accessories)
	if accessory.isNegated {
		avatar.Accessories = slices.DeleteFunc(ids, isAlternative)
		return "no " + found.Label
	}
	if !slices.ContainsFunc(ids, isAlternative) {
		ids = append(ids, found.Accessories[0])
	}
	avatar.Accessories = slices.DeleteFunc(ids, func(id string) bool { return id == found.ReplacedAccessory })
	return found.Label
}
