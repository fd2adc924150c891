package avatar

import (
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

// PictureOption is one choice of the avatar composer.
type PictureOption struct {
	kit.Option
	// PictureKey is the media key of the composer's avatar with this option applied.
	PictureKey string
}

// PictureOptions holds the choices that the composer shows as pictures.
type PictureOptions struct {
	HairStyles, Accessories, Outfits, Animals []PictureOption
}

// ListPictureOptions returns the choices for the age group of avatar, each pictured on avatar.
func ListPictureOptions(artKit *kit.Kit, avatar book.Avatar) PictureOptions {
	avatar.Animal = ""
	addPictures := func(
		options []kit.Option, pictureView view, applyOption func(*book.Avatar, string),
	) []PictureOption {
		pictureOptions := make([]PictureOption, len(options))
		for index, option := range options {
			variant := avatar
			applyOption(&variant, option.ID)
			pictureOptions[index] = PictureOption{Option: option, PictureKey: formatKey(pictureView, variant)}
		}
		return pictureOptions
	}

	options := artKit.ListAvatarOptions(avatar.AgeGroup)
	return PictureOptions{
		HairStyles: addPictures(options.HairStyles, viewHeadOption,
			func(variant *book.Avatar, id string) { variant.HairStyle = id }),
		Accessories: addPictures(options.Accessories, viewHeadOption,
			func(variant *book.Avatar, id string) { variant.Accessories = []string{id} }),
		Outfits: addPictures(options.Outfits, viewBodyOption,
			func(variant *book.Avatar, id string) { variant.Outfit = id }),
		Animals: addPictures(options.Animals, viewBodyOption,
			func(variant *book.Avatar, id string) { variant.Animal = id }),
	}
}
