package composer_test

import (
	"flag"
	"fmt"
	"hash/crc32"
	"math/rand/v2"
	"slices"
	"strings"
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
	"lullaleaf/server/internal/writer"
	"lullaleaf/server/internal/writer/plot"
)

// standingChildHeight is in stage units, with short hair.
const standingChildHeight = 558

var familyCount = flag.Uint64("families", 1, "number of random families for each plot in the property test")

func TestEveryPlotWithARandomFamilyHasSafeUncoveredFacesAndTheSameAvatarOnSixPages(t *testing.T) {
	t.Parallel()
	storyWriter, err := writer.New()
	require.NoError(t, err)
	for _, source := range storyWriter.ListPlots() {
		for familyIndex := range *familyCount {
			seed := uint64(crc32.ChecksumIEEE([]byte(source.ID))) + familyIndex
			sheet, scenes := generateBook(picturetest.LoadKit(t), source, seed)
			for index, scene := range scenes {
				t.Run(fmt.Sprintf("%s/family-%d/page-%d", source.ID, familyIndex, index+1), func(t *testing.T) {
					t.Parallel()

					page := composePage(t, sheet, scene)

					assertFacesAreSafeAndUncovered(t, page)
					assertShowsAvatar(t, page, scene, sheet.Child)
					if scene.Shot == "medium" && scene.Seat == "" {
						assert.GreaterOrEqual(t, standingChildHeight*page.Layout.Camera.Scale, 620.0, "extras %v", scene.Extras)
					}
					t.Logf("%s shot at scale %.2f", scene.Shot, page.Layout.Camera.Scale)
				})
			}
		}
	}
}

func TestChildCompanionAndThreePeopleOfAnyAgeHaveSafeUncoveredFaces(t *testing.T) {
	t.Parallel()
	artKit := picturetest.LoadKit(t)
	for seed, seatID := range slices.Concat(make([]string, 24), kit.ListIDs(artKit.Seats)) {
		t.Run(fmt.Sprintf("seed-%d", seed), func(t *testing.T) {
			t.Parallel()
			scene := newScene(newChild("cheer"), companion)
			scene.Seat, scene.Extras = seatID, []book.Figure{{Prop: "ball"}}
			for index, pose := range []string{"offer", "wave", "sit"} {
				scene.People = append(scene.People, newPerson(index, pose))
			}

			page := composePage(t, randomfamily.New(artKit, uint64(seed)).GenerateCharacterSheet(), scene)

			assert.Len(t, listFaces(page), 5)
			assertFacesAreSafeAndUncovered(t, page)
		})
	}
}

// generateBook casts a random family in a random variant of source, with every optional person, and
// with a random extra on about half of the pages.
func generateBook(artKit *kit.Kit, source *plot.Plot, seed uint64) (book.CharacterSheet, []book.Scene) {
	random := rand.New(rand.NewPCG(seed, 1))
	variants, propIDs := source.ListVariants(), kit.ListIDs(artKit.Props)
	variant := variants[random.IntN(len(variants))]
	sheet := randomfamily.New(artKit, seed).GenerateCharacterSheet()
	sheet.Companion = variant.Companion
	scenes := source.BuildScenes(variant)
	for index := range scenes {
		scene := &scenes[index]
		scene.Seed = uint32(seed) + uint32(index)
		if source.Scenes[index].Person != nil {
			person := *source.Scenes[index].Person
			person.PersonIndex = 1 + random.IntN(len(sheet.People)-1)
			scene.People = append(scene.People, person)
		}
		if random.IntN(2) == 0 {
			scene.Extras = []book.Figure{{Prop: propIDs[random.IntN(len(propIDs))]}}
		}
	}
	return sheet, scenes
}

// assertFacesAreSafeAndUncovered checks rendered pixels, independently of the masks that staging uses.
func assertFacesAreSafeAndUncovered(t *testing.T, page composer.Page) {
	t.Helper()
	var paintedLater raster.Drawing
	for _, placed := range slices.Backward(page.Layout.Actors) {
		for _, face := range placed.Sprite.Faces {
			assert.True(t, stage.FaceArea.Contains(face.Bounds()), "face %v is outside the safe area", face)
			assert.Less(t, picturetest.MeasureDifference(nil, paintedLater, face), 0.005, "face %v is covered", face)
		}
		if placed.Actor.TopOverflow == 0 {
			assert.GreaterOrEqual(t, placed.Sprite.Drawing.Bounds().Top, stage.Frame.Top-0.01)
		}
		paintedLater = append(paintedLater, placed.Sprite.Drawing...)
	}
}

func assertShowsAvatar(t *testing.T, page composer.Page, scene book.Scene, avatar book.Avatar) {
	t.Helper()
	artKit := picturetest.LoadKit(t)
	var expectedParts []string
	if avatar.HairStyle != "bald" {
		expectedParts = []string{"people/hair/" + avatar.HairStyle + ".back", "people/hair/" + avatar.HairStyle + ".front"}
	}
	for _, accessory := range avatar.Accessories {
		if composer.FindChild(scene).Expression != "asleep" || !strings.HasSuffix(accessory, "glasses") {
			expectedParts = append(expectedParts, "people/accessories/"+accessory)
		}
	}
	expectedColors := []raster.Color{artKit.Palettes.SkinTones[avatar.SkinTone]["skin"]}
	if !artKit.Seats[scene.Seat].Child.IsHeadOnly {
		expectedColors = append(expectedColors, artKit.Palettes.OutfitColors[avatar.OutfitColor]["outfit"])
	}
	if !slices.Contains([]string{"bald", "hijab", "patka"}, avatar.HairStyle) {
		expectedColors = append(expectedColors, artKit.Palettes.HairColors[avatar.HairColor]["hairLight"])
	}
	assert.Empty(t, picturetest.ListMissingParts(t, page.Child.Drawing, expectedParts...))
	assert.Subset(t, picturetest.ListColors(page.Child.Drawing), expectedColors)
}
