package kit

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
)

// defaultOutfit exists for children and for adults.
const defaultOutfit = "sweater"

// InvalidIDError reports a field whose value is not among the ids that the kit has for it.
type InvalidIDError struct {
	// Field is the JSON name of the field.
	Field    string
	ID       string
	ValidIDs []string
}

func (e *InvalidIDError) Error() string {
	return fmt.Sprintf("%s %q is not valid: use one of %s", e.Field, e.ID, strings.Join(e.ValidIDs, ", "))
}

// ValidateID returns an *InvalidIDError unless validIDs contains id.
func ValidateID[ID ~string](field string, id ID, validIDs []ID) error {
	if slices.Contains(validIDs, id) {
		return nil
	}
	err := &InvalidIDError{Field: field, ID: string(id)}
	for _, validID := range validIDs {
		err.ValidIDs = append(err.ValidIDs, string(validID))
	}
	return err
}

// NewDefaultAvatar returns the avatar that a new child profile starts with.
func NewDefaultAvatar() book.Avatar {
	return book.Avatar{
		AgeGroup: book.AgeGroupChild, SkinTone: "tone-5", HairStyle: "curls", HairColor: "black",
		Outfit: "overalls", OutfitColor: "yellow", Accessories: []string{},
	}
}

// ValidateAvatar returns an *InvalidIDError for the first field of avatar that ListAvatarOptions
// does not offer. For an animal it checks Animal only.
func (k *Kit) ValidateAvatar(avatar book.Avatar) error {
	options := k.ListAvatarOptions(avatar.AgeGroup)
	if avatar.Animal != "" {
		return ValidateID("animal", avatar.Animal, ListOptionIDs(options.Animals))
	}
	errs := []error{
		ValidateID("ageGroup", avatar.AgeGroup, AgeGroups),
		ValidateID("skinTone", avatar.SkinTone, ListOptionIDs(options.SkinTones)),
		ValidateID("hairStyle", avatar.HairStyle, ListOptionIDs(options.HairStyles)),
		ValidateID("hairColor", avatar.HairColor, ListOptionIDs(options.HairColors)),
		ValidateID("outfit", avatar.Outfit, ListOptionIDs(options.Outfits)),
		ValidateID("outfitColor", avatar.OutfitColor, ListOptionIDs(options.OutfitColors)),
	}
	for _, accessory := range avatar.Accessories {
		errs = append(errs, ValidateID("accessories", accessory, ListOptionIDs(options.Accessories)))
	}
	return cmp.Or(errs...)
}

// FitAvatar replaces the hair style and outfit, and removes the accessories, that do not exist for
// avatar.AgeGroup. Accessories in the result are distinct, in display order and never nil.
func (k *Kit) FitAvatar(avatar book.Avatar) book.Avatar {
	options := k.ListAvatarOptions(avatar.AgeGroup)
	avatar.HairStyle = selectOptionID(options.HairStyles, avatar.HairStyle)
	avatar.Outfit = selectOptionID(options.Outfits, avatar.Outfit, defaultOutfit)
	avatar.Accessories = slices.DeleteFunc(ListOptionIDs(options.Accessories), func(id string) bool {
		return !slices.Contains(avatar.Accessories, id)
	})
	return avatar
}

// selectOptionID returns the first of preferredIDs that is among options, or else the first option.
func selectOptionID(options []Option, preferredIDs ...string) string {
	validIDs := ListOptionIDs(options)
	for _, id := range slices.Concat(preferredIDs, validIDs) {
		if slices.Contains(validIDs, id) {
			return id
		}
	}
	return ""
}
