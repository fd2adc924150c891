package composer_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/randomfamily"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/picturetest"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

var (
	companion = book.Figure{Role: book.RoleCompanion, Mood: "happy", Facing: "left"}
	grandma   = book.Avatar{
		AgeGroup: book.AgeGroupElder, SkinTone: "tone-6", HairStyle: "bun", HairColor: "white", Outfit: "sari", OutfitColor: "teal",
	}
)

func newSheet() book.CharacterSheet {
	return book.CharacterSheet{Child: kit.NewDefaultAvatar(), Companion: "dragon", People: []book.Avatar{grandma}}
}

func newScene(figures ...book.Figure) book.Scene {
	return book.Scene{Setting: "garden", Sky: "morning", Shot: "medium", Figures: figures}
}

func newChild(pose string) book.Figure {
	return book.Figure{Role: book.RoleChild, Pose: pose, Expression: "happy"}
}

func newPerson(personIndex int, pose string) book.PersonFigure {
	return book.PersonFigure{PersonIndex: personIndex, Pose: pose, Expression: "smile", Mood: "calm"}
}

func composePage(t *testing.T, sheet book.CharacterSheet, scene book.Scene) composer.Page {
	t.Helper()
	page, err := composer.ComposePage(picturetest.LoadKit(t), sheet, scene)
	require.NoError(t, err)
	return page
}

func listFaces(page composer.Page) []raster.Circle {
	var faces []raster.Circle
	for _, placed := range page.Layout.Actors {
		faces = append(faces, placed.Sprite.Faces...)
	}
	return faces
}

func TestChildIsAtLeast620UnitsTallInAMediumShotOfThreeFigures(t *testing.T) {
	t.Parallel()
	sheet := newSheet()
	sheet.Child.HairStyle = "crop"
	for sheet.Companion = range picturetest.LoadKit(t).Companions {
		page := composePage(t, sheet, newScene(newChild("cheer"), book.Figure{Prop: "toys-scattered"}, companion))

		assert.GreaterOrEqual(t, page.Child.Drawing.Bounds().Height(), 620.0, sheet.Companion)
	}
}

func TestHelpersFeetAreVisibleBesideTheProp(t *testing.T) {
	t.Parallel()
	scene := newScene(newChild("sit-slumped"), book.Figure{Prop: "egg"})
	scene.People = []book.PersonFigure{newPerson(0, "offer")}

	page := composePage(t, newSheet(), scene)

	actors := page.Layout.Actors
	helperIndex := slices.IndexFunc(actors, func(placed stage.PlacedActor) bool {
		return len(placed.Sprite.Faces) > 0 && placed.Sprite.Faces[0] != page.Child.Faces[0]
	})
	var inFront raster.Drawing
	for _, placed := range actors[helperIndex+1:] {
		inFront = append(inFront, placed.Sprite.Drawing...)
	}
	feet := raster.Circle{Point: actors[helperIndex].Footprint.Center(), Radius: 60}
	assert.Less(t, picturetest.MeasureDifference(nil, inFront, feet), 0.25)
}

func TestRainAndFirefliesDoNotCrossAFace(t *testing.T) {
	t.Parallel()
	scene := newScene(newChild("stand"))
	expected := composePage(t, newSheet(), scene)
	face := expected.Child.Faces[0]
	face.Radius *= 0.9
	for scene.Weather = range picturetest.LoadKit(t).Weathers {
		actual := composePage(t, newSheet(), scene)

		assert.Empty(t, picturetest.ListMissingParts(t, actual.Drawing, "outdoors/weather/"+scene.Weather))
		assert.Zero(t, picturetest.MeasureDifference(expected.Drawing, actual.Drawing, face), scene.Weather)
	}
}

func TestSixConsecutiveSeedsShowSixViewsOfOneSetting(t *testing.T) {
	t.Parallel()
	scene := newScene(newChild("stand"))
	scene.Setting = "kitchen"
	wall := raster.Circle{Point: raster.Point{X: 250, Y: 450}, Radius: 200}
	views := map[string]bool{}

	for scene.Seed = 41; scene.Seed < 47; scene.Seed++ {
		views[fmt.Sprint(picturetest.SamplePixels(composePage(t, newSheet(), scene).Drawing, wall))] = true
	}

	assert.Equal(t, book.PageCount, len(views))
}

func TestEverySettingCoversThePageAndHidesTheSnail(t *testing.T) {
	t.Parallel()
	artKit := picturetest.LoadKit(t)
	skies := kit.ListIDs(artKit.Skies)
	for index, setting := range kit.ListIDs(artKit.Settings) {
		t.Run(setting, func(t *testing.T) {
			t.Parallel()
			scene := newScene(newChild("stand"), book.Figure{Prop: "puddle"})
			scene.Setting, scene.Sky, scene.Shot, scene.Seed = setting, skies[index%len(skies)], "wide", uint32(index)
			canvas := raster.NewCanvas(54, 108)

			page := composePage(t, newSheet(), scene)

			canvas.Render(page.Drawing, stage.Page)
			assert.True(t, canvas.ToImage().Opaque())
			assert.Empty(t, picturetest.ListMissingParts(t, page.Drawing, "props/snail"))
		})
	}
}

func TestContactPosesAdaptToAHelperOfAnyAgeOrSpecies(t *testing.T) {
	t.Parallel()
	family := randomfamily.New(picturetest.LoadKit(t), 1)
	helpers := []book.Avatar{{Animal: "puppy"}}
	for _, ageGroup := range kit.AgeGroups {
		helpers = append(helpers, family.GenerateAvatar(ageGroup))
	}
	for _, pose := range []string{"embrace", "hand-in-hand"} {
		for _, helper := range helpers {
			sheet, scene := newSheet(), newScene(newChild(pose), companion)
			sheet.People, scene.People = []book.Avatar{helper}, []book.PersonFigure{newPerson(0, pose)}

			page := composePage(t, sheet, scene)

			assert.Len(t, listFaces(page), 3)
			assertFacesAreSafeAndUncovered(t, page)
		}
	}
}

func TestAnAnimalHelpersHeldPropIsDrawnOnTheGround(t *testing.T) {
	t.Parallel()
	sheet, scene := newSheet(), newScene(newChild("stand"))
	sheet.People, scene.People = []book.Avatar{{Animal: "rabbit"}}, []book.PersonFigure{newPerson(0, "offer")}
	scene.People[0].HeldProp = "scarf"

	page := composePage(t, sheet, scene)

	assert.Len(t, page.Layout.Actors, 3)
	assert.Empty(t, picturetest.ListMissingParts(t, page.Drawing, "props/scarf", "companions/rabbit/calm"))
}

func TestABalloonFliesInAWideShotAndRestsOnTheGroundInAMediumShot(t *testing.T) {
	t.Parallel()
	for shot, expectedAltitude := range map[string]float64{"wide": 130, "medium": 0} {
		scene := newScene(newChild("wave"), companion)
		scene.Seat, scene.Shot = "hot-air-balloon", shot

		page := composePage(t, newSheet(), scene)

		assert.InDelta(t, expectedAltitude, page.Layout.Camera.Origin.Y-page.Child.Drawing.Bounds().Bottom, 20, shot)
	}
}

func TestComposePageDoesNotModifyTheScene(t *testing.T) {
	t.Parallel()
	scene := newScene(companion, newChild("stand"))
	scene.Seat = "bus"
	expected := slices.Clone(scene.Figures)

	composePage(t, newSheet(), scene)

	assert.Equal(t, expected, scene.Figures)
}

func TestComposePageRejectsAPersonIndexOutsideTheCharacterSheet(t *testing.T) {
	t.Parallel()
	scene := newScene(newChild("stand"))
	scene.People = []book.PersonFigure{newPerson(2, "wave")}

	_, err := composer.ComposePage(picturetest.LoadKit(t), newSheet(), scene)

	assert.ErrorContains(t, err, "personIndex 2 is out of range")
}

func TestEverySeatFitsInAMask(t *testing.T) {
	t.Parallel()
	scene := newScene(newChild("cheer"), companion)
	for scene.Seat = range picturetest.LoadKit(t).Seats {
		page := composePage(t, newSheet(), scene)

		assert.LessOrEqual(t, page.Child.Drawing.Bounds().Width()/page.Layout.Camera.Scale, float64(stage.MaxSpriteWidth), scene.Seat)
	}
}
