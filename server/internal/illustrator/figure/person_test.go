package figure

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/picturetest"
	"lullaleaf/server/internal/raster"
)

func newTestBuilder(t *testing.T) Builder {
	t.Helper()
	parts := picturetest.LoadKit(t).NewPartReader()
	t.Cleanup(func() { assert.NoError(t, parts.Err()) })
	return NewBuilder(parts)
}

func newChild(pose string) Person {
	return Person{Avatar: kit.NewDefaultAvatar(), Pose: pose, Expression: "happy"}
}

// getFeatures returns the part of face that holds the eyes and the mouth.
func getFeatures(face raster.Circle) raster.Circle {
	face.Radius *= 0.78
	return face
}

func TestEachHairStyleInRedHasOnlyRedHair(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	palettes := builder.parts.Palettes
	for _, style := range builder.parts.ListAvatarOptions(book.AgeGroupChild).HairStyles {
		child := newChild("stand")
		child.Avatar.HairStyle, child.Avatar.HairColor = style.ID, "red"

		colors := picturetest.ListColors(builder.BuildPerson(child).Drawing)

		for slot := range palettes.HairColors["red"] {
			assert.NotContains(t, colors, palettes.Keys[slot], "%s keeps the key color of %s", style.ID, slot)
		}
		if !slices.Contains([]string{"bald", "hijab", "patka"}, style.ID) {
			assert.Contains(t, colors, palettes.HairColors["red"]["hair"], style.ID)
		}
	}
}

func TestBrownHairIsClearlyDarkerThanSkinTones8And9(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	for _, skinTone := range []string{"tone-8", "tone-9"} {
		avatar := kit.NewDefaultAvatar()
		avatar.SkinTone, avatar.HairColor = skinTone, "brown"

		palette := builder.buildPalette(avatar)

		assert.Less(t, palette["hair"].Luma(), 0.75*builder.parts.Palettes.SkinTones[skinTone]["skin"].Luma(), skinTone)
	}
}

func TestClosedEyesOnTheDeepestSkinToneHaveALightEyelid(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	child := newChild("stand")
	child.Avatar.SkinTone, child.Expression = "tone-10", "asleep"
	eye := raster.Circle{Point: raster.Point{X: -28, Y: 17}, Radius: 14}

	pixels := picturetest.SamplePixels(builder.buildHeadLayers(child).head, eye)

	lumas := picturetest.SortLumas(pixels)
	assert.Greater(t, lumas[len(lumas)*9/10]-lumas[len(lumas)/10], 90.0)
}

func TestSpriteBoundsIncludeTheHair(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	measureBounds := func(hairStyle string) raster.Rect {
		child := newChild("stand")
		child.Avatar.HairStyle = hairStyle
		return builder.BuildPerson(child).Drawing.Bounds()
	}

	crop, afro, ponytail := measureBounds("crop"), measureBounds("afro"), measureBounds("ponytail")

	assert.Less(t, afro.Top, crop.Top-40)
	assert.Less(t, ponytail.Left, crop.Left-40)
}

func TestASleepingChildWearsNoGlasses(t *testing.T) {
	t.Parallel()
	child := newChild("stand")
	child.Avatar.Accessories, child.Expression = []string{"round-glasses", "freckles"}, "asleep"

	sprite := newTestBuilder(t).BuildPerson(child)

	actual := picturetest.ListMissingParts(t, sprite.Drawing, "people/accessories/round-glasses", "people/accessories/freckles")
	assert.Equal(t, []string{"people/accessories/round-glasses"}, actual)
}

func TestKiteBalloonUmbrellaAndLanternAreInTheHandAtFullSize(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	for _, propID := range []string{"kite", "balloon", "umbrella", "lantern"} {
		child := newChild("reach-up")
		child.HeldProp = propID

		held := builder.buildHeldProp(child)

		hand := raster.Circle{Point: *builder.getPose(child).HandAnchor, Radius: 10}
		assert.Positive(t, picturetest.MeasureDifference(nil, held.Drawing, hand), propID)
		assert.InDelta(t, builder.BuildProp(propID).Details[0].Radius, held.Details[0].Radius, 0.01, propID)
	}
}

func TestNoHeldPropCoversTheEyesOrMouth(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	for _, pose := range []string{"hold", "offer", "hug", "point", "reach-up", "kneel", "push", "cheer"} {
		for propID := range builder.parts.Props {
			child := newChild(pose)
			child.HeldProp = propID
			if !builder.CanHold(child) {
				continue
			}
			child.Pose = selectHoldingPose(child)

			held := builder.buildHeldProp(child)

			actual := picturetest.MeasureDifference(nil, held.Drawing, getFeatures(builder.buildLayers(child).face))
			assert.Less(t, actual, 0.02, "%s in pose %s", propID, pose)
		}
	}
}

func TestAHeldPropIsNearlyAsLargeAsOnTheGround(t *testing.T) {
	t.Parallel()
	builder := newTestBuilder(t)
	for _, pose := range []string{"hold", "offer", "point"} {
		for _, propID := range []string{"basket-full", "bucket", "watering-can", "scarf", "spade", "cookie"} {
			child := newChild(pose)
			child.HeldProp = propID

			held := builder.buildHeldProp(child)

			widthRatio := held.Drawing.Bounds().Width() / builder.BuildUnheldProp(propID).Drawing.Bounds().Width()
			assert.InDelta(t, 0.9, widthRatio, 0.13, "%s in pose %s", propID, pose)
		}
	}
}

func TestTheCookieThatAnimalsShareHasNoChocolateChips(t *testing.T) {
	t.Parallel()
	middle := raster.Circle{Point: raster.Point{Y: -58}, Radius: 48}

	pixels := picturetest.SamplePixels(newTestBuilder(t).BuildProp("cookie").Drawing, middle)

	assert.Greater(t, picturetest.SortLumas(pixels)[0], 120.0)
}
