package illustrator

import (
	"cmp"
	"context"
	"fmt"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

// Framing selects the part of a character that a portrait shows.
type Framing string

// The framings. FramingHead shows the head and shoulders, and fits a round frame.
const (
	FramingHead     Framing = "head"
	FramingFullBody Framing = "full_body"
)

// MaxPortraitSize is the largest size that DrawPortrait accepts, in pixels.
const MaxPortraitSize = 1024

// DrawPortrait returns avatar as a transparent PNG of size × size pixels.
func (i *Illustrator) DrawPortrait(ctx context.Context, avatar book.Avatar, framing Framing, size int) ([]byte, error) {
	if size < 1 || size > MaxPortraitSize {
		return nil, fmt.Errorf("draw portrait: size %d is outside 1 to %d", size, MaxPortraitSize)
	}
	if err := cmp.Or(kit.ValidateID("framing", framing, []Framing{FramingHead, FramingFullBody}), i.ValidateAvatar(avatar)); err != nil {
		return nil, fmt.Errorf("draw portrait: %w", err)
	}
	if err := renderLimit.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait to draw portrait: %w", err)
	}
	defer renderLimit.Release(1)

	parts := i.kit.NewPartReader()
	sprite := buildPortraitSprite(figure.NewBuilder(parts), avatar)
	if err := parts.Err(); err != nil {
		return nil, fmt.Errorf("draw portrait: %w", err)
	}
	canvas := raster.NewCanvas(size, size)
	canvas.Render(sprite.Drawing, computePortraitViewport(sprite, avatar, framing))
	return canvas.EncodePNG()
}

func buildPortraitSprite(builder figure.Builder, avatar book.Avatar) figure.Sprite {
	if avatar.Animal != "" {
		return builder.BuildAnimal(avatar.Animal, "calm")
	}
	person := figure.Person{Avatar: avatar, Pose: "stand", Expression: "happy"}
	if avatar.AgeGroup == book.AgeGroupBaby {
		person.Pose = "sit"
	}
	return builder.BuildPerson(person)
}

// computePortraitViewport does not depend on the hair style for FramingHead, so that the face stays
// in the same position while a parent tries hair styles.
func computePortraitViewport(sprite figure.Sprite, avatar book.Avatar, framing Framing) raster.Rect {
	region := sprite.Faces[0]
	switch bounds := sprite.Drawing.Bounds(); {
	case framing == FramingFullBody:
		region = raster.Circle{Point: bounds.Center(), Radius: 0.53 * max(bounds.Width(), bounds.Height())}
	case avatar.Animal != "":
		region.Radius *= 2.2
	default:
		// The face is off-center in a head that is turned three-quarters, and the hair needs room above it.
		region.X -= 0.12 * region.Radius
		region.Y -= 0.2 * region.Radius
		region.Radius *= 2.35
	}
	return region.Bounds()
}
