package kit

import (
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
)

func loadKit(t *testing.T) *Kit {
	t.Helper()
	artKit, err := Load()
	require.NoError(t, err)
	return artKit
}

func TestEveryPartParses(t *testing.T) {
	t.Parallel()
	parts := loadKit(t).NewPartReader()
	partCount := 0

	err := fs.WalkDir(assets, "assets", func(path string, _ fs.DirEntry, err error) error {
		if partPath, isPart := strings.CutSuffix(strings.TrimPrefix(path, "assets/"), ".svg"); isPart {
			parts.ReadPart(partPath)
			partCount++
		}
		return err
	})

	require.NoError(t, err)
	assert.NoError(t, parts.Err())
	assert.Greater(t, partCount, 500)
}

func TestReadPartReportsAMissingPartThroughErr(t *testing.T) {
	t.Parallel()
	parts := loadKit(t).NewPartReader()

	parts.ReadPart("props/unicorn")
	parts.ReadPart("props/kite")

	assert.ErrorContains(t, parts.Err(), "props/unicorn")
}

func TestEveryOutfitHasEveryPoseOfItsBodyType(t *testing.T) {
	t.Parallel()
	parts := loadKit(t).NewPartReader()

	for bodyType, outfits := range parts.Outfits {
		for _, outfit := range outfits {
			for pose := range parts.Poses[bodyType] {
				path := "people/bodies/" + string(bodyType) + "/" + outfit + "/" + pose
				parts.ReadPart(path)
				parts.ReadPart(path + ".front")
			}
		}
	}

	assert.NoError(t, parts.Err())
}

func TestEveryCompanionHasEveryMood(t *testing.T) {
	t.Parallel()

	for companion, moods := range loadKit(t).Companions {
		assert.ElementsMatch(t, Moods, ListIDs(moods), companion)
	}
}

func TestAvatarOptionsOfferTheWholeKit(t *testing.T) {
	t.Parallel()
	artKit := loadKit(t)

	options := artKit.ListAvatarOptions(book.AgeGroupAdult)

	assert.ElementsMatch(t, ListIDs(artKit.Palettes.SkinTones), ListOptionIDs(options.SkinTones))
	assert.ElementsMatch(t, ListIDs(artKit.Palettes.HairColors), ListOptionIDs(options.HairColors))
	assert.ElementsMatch(t, ListIDs(artKit.Palettes.OutfitColors), ListOptionIDs(options.OutfitColors))
	assert.ElementsMatch(t, ListIDs(artKit.AccessoryLayers), ListOptionIDs(options.Accessories))
	assert.ElementsMatch(t, artKit.HairStyles, append(ListOptionIDs(options.HairStyles), BabyHairStyle))
}

func TestColorOptionHasALabelAndASwatch(t *testing.T) {
	t.Parallel()

	options := loadKit(t).ListAvatarOptions(book.AgeGroupChild)

	assert.Equal(t, Option{ID: "dark-brown", Label: "Dark brown", Swatch: "#43291f"}, options.HairColors[1])
}

func TestValidateAvatarNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	for expectedField, modifyAvatar := range map[string]func(*book.Avatar){
		"animal":      func(avatar *book.Avatar) { avatar.Animal = "unicorn" },
		"ageGroup":    func(avatar *book.Avatar) { avatar.AgeGroup = "" },
		"skinTone":    func(avatar *book.Avatar) { avatar.SkinTone = "tone-11" },
		"hairStyle":   func(avatar *book.Avatar) { avatar.HairStyle = BabyHairStyle },
		"hairColor":   func(avatar *book.Avatar) { avatar.HairColor = "Black" },
		"outfit":      func(avatar *book.Avatar) { avatar.Outfit = "sari" },
		"outfitColor": func(avatar *book.Avatar) { avatar.OutfitColor = "#ffffff" },
		"accessories": func(avatar *book.Avatar) { avatar.Accessories = []string{"beard"} },
	} {
		t.Run(expectedField, func(t *testing.T) {
			t.Parallel()
			avatar := NewDefaultAvatar()
			modifyAvatar(&avatar)

			err := loadKit(t).ValidateAvatar(avatar)

			var invalidID *InvalidIDError
			require.ErrorAs(t, err, &invalidID)
			assert.Equal(t, expectedField, invalidID.Field)
		})
	}
}

func TestFitAvatarMakesAnAvatarValidInEveryAgeGroup(t *testing.T) {
	t.Parallel()
	artKit := loadKit(t)
	for _, ageGroup := range AgeGroups {
		avatar := NewDefaultAvatar()
		avatar.AgeGroup, avatar.Accessories = ageGroup, []string{"beard", "bindi"}

		fitted := artKit.FitAvatar(avatar)

		assert.NoError(t, artKit.ValidateAvatar(fitted), ageGroup)
	}
}

func TestFitAvatarKeepsAValidAvatar(t *testing.T) {
	t.Parallel()
	expected := NewDefaultAvatar()
	expected.Accessories = []string{"round-glasses", "bindi"}

	actual := loadKit(t).FitAvatar(expected)

	assert.Equal(t, expected, actual)
}
