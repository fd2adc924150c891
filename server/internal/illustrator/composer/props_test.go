package composer_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/dev/randomfamily"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/picturetest"
	"lullaleaf/server/internal/illustrator/stage"
)

// findOtherActor returns the first actor that is not the child.
func findOtherActor(page composer.Page) stage.PlacedActor {
	return page.Layout.Actors[slices.IndexFunc(page.Layout.Actors, func(placed stage.PlacedActor) bool {
		return !slices.Equal(placed.Sprite.Faces, page.Child.Faces)
	})]
}

func TestAnExtraKiteOrBalloonIsTiedToTheGroundOrLiesOnIt(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ propID, setting, expectedPart string }{
		{"kite", "garden", "props/kite-tied"},
		{"kite", "kitchen", "props/kite-grounded"},
		{"balloon", "kitchen", "props/balloon-tied"},
	} {
		scene := newScene(newChild("stand"))
		scene.Setting, scene.Extras = testCase.setting, []book.Figure{{Prop: testCase.propID}}

		extra := findOtherActor(composePage(t, newSheet(), scene))

		assert.Equal(t, stage.LayerStanding, extra.Actor.Layer)
		assert.Empty(t, picturetest.ListMissingParts(t, extra.Sprite.Drawing, testCase.expectedPart))
	}
}

func TestAnOfferedPropDoesNotRestOnTheCompanionsHead(t *testing.T) {
	t.Parallel()
	child := newChild("offer")
	child.HeldProp = "teddy"
	scene := newScene(child, companion)
	scene.Shot = "close"

	page := composePage(t, newSheet(), scene)

	assert.Greater(t, findOtherActor(page).Sprite.Faces[0].Bounds().Left, page.Child.Clearance.Center().X)
}

func TestAPuddleLiesUnderTheFigureListedBeforeIt(t *testing.T) {
	t.Parallel()

	page := composePage(t, newSheet(), newScene(newChild("stand"), book.Figure{Prop: "puddle"}))

	puddle, child := page.Layout.Actors[0], page.Layout.Actors[1]
	assert.True(t, puddle.Sprite.Drawing.Bounds().Contains(child.Footprint))
}

func TestTheFamiliarBabySitsOnTheLapOfASittingAdultHelper(t *testing.T) {
	t.Parallel()
	artKit := picturetest.LoadKit(t)
	baby := randomfamily.New(artKit, 1).GenerateAvatar(book.AgeGroupBaby)
	baby.SkinTone = "tone-1"
	sheet, scene := newSheet(), newScene(newChild("stand"), book.Figure{Role: book.RoleBaby, Mood: "calm"})
	sheet.People, scene.People = append(sheet.People, baby), []book.PersonFigure{newPerson(0, "sit")}

	helper := findOtherActor(composePage(t, sheet, scene)).Sprite

	assert.Len(t, helper.Faces, 2)
	assert.Contains(t, picturetest.ListColors(helper.Drawing), artKit.Palettes.SkinTones["tone-1"]["skin"])
}

func TestPoseRideNeedsTheTricycle(t *testing.T) {
	t.Parallel()

	err := composer.ValidateScene(picturetest.LoadKit(t), newScene(newChild("ride")))

	assert.ErrorContains(t, err, `pose "ride" needs heldProp "tricycle"`)
}
