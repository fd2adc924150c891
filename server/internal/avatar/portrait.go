package avatar

import (
	"context"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator"
	"lullaleaf/server/internal/media"
)

const (
	// keyPrefix changes whenever the kit's people are redrawn, since clients cache pictures by key.
	keyPrefix      = "portraits-v1"
	keyExtension   = ".png"
	valueSeparator = "_"
	cacheSize      = 512
)

// view names a framing and a size.
type view string

const (
	viewPortrait   view = "portrait"
	viewHeadOption view = "head"
	viewBodyOption view = "body"
)

var layoutByView = map[view]struct {
	framing    illustrator.Framing
	sizePixels int
}{
	viewPortrait:   {illustrator.FramingHead, 512},
	viewHeadOption: {illustrator.FramingHead, 216},
	viewBodyOption: {illustrator.FramingFullBody, 216},
}

// FormatPortraitKey returns the media key of the portrait of a valid avatar.
func FormatPortraitKey(avatar book.Avatar) string {
	return formatKey(viewPortrait, avatar)
}

// NewPortraitGenerator returns the generator that draws the avatar that a media key encodes.
func NewPortraitGenerator(storyIllustrator *illustrator.Illustrator) media.Generator {
	drawPortrait := func(ctx context.Context, name string) ([]byte, error) {
		pictureView, avatar, err := parseName(name)
		if err != nil {
			return nil, err
		}
		layout := layoutByView[pictureView]
		return storyIllustrator.DrawPortrait(ctx, avatar, layout.framing, layout.sizePixels)
	}
	return media.Generator{Prefix: keyPrefix, CacheSize: cacheSize, Generate: drawPortrait}
}

func formatKey(pictureView view, avatar book.Avatar) string {
	values := []string{string(pictureView), avatar.Animal}
	if avatar.Animal == "" {
		values = slices.Concat([]string{
			string(pictureView), string(avatar.AgeGroup), avatar.SkinTone,
			avatar.HairStyle, avatar.HairColor, avatar.Outfit, avatar.OutfitColor,
		}, avatar.Accessories)
	}
	return keyPrefix + "/" + strings.Join(values, valueSeparator) + keyExtension
}

// parseName is the inverse of formatKey for a key without its prefix.
func parseName(name string) (view, book.Avatar, error) {
	const animalValueCount, personValueCount = 2, 7
	stem, hasExtension := strings.CutSuffix(name, keyExtension)
	values := strings.Split(stem, valueSeparator)
	pictureView := view(values[0])
	_, isView := layoutByView[pictureView]

	if hasExtension && isView && !slices.Contains(values, "") {
		if len(values) == animalValueCount {
			return pictureView, book.Avatar{Animal: values[1]}, nil
		}
		if len(values) >= personValueCount {
			return pictureView, book.Avatar{
				AgeGroup:    book.AgeGroup(values[1]),
				SkinTone:    values[2],
				HairStyle:   values[3],
				HairColor:   values[4],
				Outfit:      values[5],
				OutfitColor: values[6],
				Accessories: values[personValueCount:],
			}, nil
		}
	}
	return "", book.Avatar{}, fmt.Errorf("parse portrait name: %w", fs.ErrNotExist)
}
