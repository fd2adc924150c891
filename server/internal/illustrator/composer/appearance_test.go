package composer_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/picturetest"
	"lullaleaf/server/internal/raster"
	"lullaleaf/server/internal/writer"
)

func writeStory(t *testing.T, storyID uuid.UUID, avatar book.Avatar, items ...book.Item) book.Manuscript {
	t.Helper()
	storyWriter, err := writer.New()
	require.NoError(t, err)
	manuscript, err := storyWriter.WriteStory(t.Context(), book.Request{
		StoryID: storyID, PlotID: "sleepy-egg", Language: book.English, Theme: book.ThemeDragons, MoralID: "patience",
		Child: book.Child{Name: "Meera", AgeBand: book.AgeBand4To5, Pronoun: book.PronounShe, Avatar: avatar},
		Items: items,
	})
	require.NoError(t, err)
	return manuscript
}

func TestCurlyBlackHairGlassesAndYellowDressAreOnSixPagesAndInTheNextStory(t *testing.T) {
	t.Parallel()
	avatar := kit.NewDefaultAvatar()
	avatar.HairStyle, avatar.HairColor, avatar.Accessories = "curls", "black", []string{"round-glasses"}
	avatar.Outfit, avatar.OutfitColor = "dress", "yellow"
	for _, storyID := range []uuid.UUID{{1}, {2}} {
		manuscript := writeStory(t, storyID, avatar)
		require.Len(t, manuscript.Pages, book.PageCount)
		for _, written := range manuscript.Pages {
			page := composePage(t, manuscript.CharacterSheet, written.Scene)

			assertShowsAvatar(t, page, written.Scene, avatar)
			if isUnderQuilt := written.Scene.Seat == "bed"; !isUnderQuilt {
				dress := "people/bodies/child/dress/" + composer.FindChild(written.Scene).Pose
				assert.Empty(t, picturetest.ListMissingParts(t, page.Child.Drawing, dress))
			}
		}
	}
}

func TestDeepestSkinToneInANightSceneIsLegibleAndNotLightened(t *testing.T) {
	t.Parallel()
	sheet, scene := newSheet(), newScene(newChild("stand"))
	sheet.Child.SkinTone = "tone-10"
	measureFaceLumas := func(sky string) []float64 {
		scene.Sky = sky
		page := composePage(t, sheet, scene)
		features := page.Child.Faces[0]
		features.Radius *= 0.8
		return picturetest.SortLumas(picturetest.SamplePixels(page.Drawing, features))
	}
	for _, scene.Setting = range []string{"forest", "bedroom"} {
		day, night := measureFaceLumas("afternoon"), measureFaceLumas("night")

		daySkin, nightSkin := day[len(day)/2], night[len(night)/2]
		assert.LessOrEqual(t, nightSkin, daySkin)
		assert.Greater(t, nightSkin, 0.9*daySkin)
		assert.Greater(t, slices.Max(night), 3*nightSkin, "the whites of the eyes")
		assert.Less(t, slices.Min(night), nightSkin/2, "the pupils")
	}
}

func TestPersonGrandmaAndWordKiteAreBothInThePictures(t *testing.T) {
	t.Parallel()
	manuscript := writeStory(t, uuid.UUID{1}, kit.NewDefaultAvatar(),
		book.Item{Kind: book.ItemKindPerson, Label: "Grandma", Avatar: &grandma}, book.Item{Kind: book.ItemKindWord, Label: "kite"})

	var pictures raster.Drawing
	for _, written := range manuscript.Pages {
		pictures = append(pictures, composePage(t, manuscript.CharacterSheet, written.Scene).Drawing...)
	}

	assert.Empty(t, picturetest.ListMissingParts(t, pictures, "people/heads/elder", "people/hair/bun.front", "props/kite-tied"))
}
