package lexicon

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/book"
)

func TestBuildDefaultAvatarFollowsLabelAndRelation(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		label, relation   string
		ageGroup          book.AgeGroup
		hairStyle, outfit string
	}{
		{"Amma", "", book.AgeGroupAdult, "long", "sari"},
		{"माँ", "", book.AgeGroupAdult, "long", "sari"},
		{"Papa", "", book.AgeGroupAdult, "side-part", "sweater"},
		{"Nani", "grandmother", book.AgeGroupElder, "bun", "sari"},
		{"Appooppan", "", book.AgeGroupElder, "short", "kurta"},
		{"അമ്മൂമ്മ", "", book.AgeGroupElder, "bun", "sari"},
		{"Mamie", "", book.AgeGroupElder, "bun", "skirt"},
		{"Mama", "uncle", book.AgeGroupAdult, "short", "sweater"},
		{"Nana", "mum's dad", book.AgeGroupElder, "short", "sweater"},
		{"Leo", "big brother", book.AgeGroupChild, "spiky", "shorts"},
		{"Chechi", "cousin", book.AgeGroupChild, "ponytail", "dress"},
		{"Kitty", "friend", book.AgeGroupChild, "curls", "overalls"},
		{"Mia", "baby sister", book.AgeGroupBaby, "wisp", "romper"},
		{"Asha", "teacher", book.AgeGroupAdult, "bun", "skirt"},
		{"Mr Das", "teacher", book.AgeGroupAdult, "side-part", "sweater"},
		{"Sam", "", book.AgeGroupAdult, "short", "sweater"},
	} {
		t.Run(testCase.label+" "+testCase.relation, func(t *testing.T) {
			actual := loadLexicon(t).BuildDefaultAvatar(testCase.label, testCase.relation, buildChildAvatar())

			assert.Empty(t, actual.Animal)
			assert.Equal(t, testCase.ageGroup, actual.AgeGroup)
			assert.Equal(t, testCase.hairStyle, actual.HairStyle)
			assert.Equal(t, testCase.outfit, actual.Outfit)
		})
	}
}

func TestBuildDefaultAvatarDrawsAPetAsItsAnimal(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ label, relation, expected string }{
		{"Bruno", "our dog", "puppy"},
		{"Grandma’s cat", "", "kitten"},
		{"Minou", "pet", "kitten"},
	} {
		actual := loadLexicon(t).BuildDefaultAvatar(testCase.label, testCase.relation, buildChildAvatar())

		assert.Equal(t, testCase.expected, actual.Animal, testCase.label)
	}
}

func TestBuildDefaultAvatarResemblesTheChildInOtherClothes(t *testing.T) {
	t.Parallel()
	child := buildChildAvatar()
	child.HairStyle = "puffs"

	actual := loadLexicon(t).BuildDefaultAvatar("Mum", "", child)

	assert.Equal(t, child.SkinTone, actual.SkinTone)
	assert.Equal(t, child.HairColor, actual.HairColor)
	assert.Equal(t, "afro", actual.HairStyle)
	assert.NotEqual(t, child.OutfitColor, actual.OutfitColor)
}

func FuzzBuildDefaultAvatarReturnsAValidAvatar(f *testing.F) {
	lexicon := loadLexicon(f)
	f.Add("", "")
	f.Add("Nani", "baby dog")
	f.Add("വാവ", "\xff")

	f.Fuzz(func(t *testing.T, label, relation string) {
		avatar := lexicon.BuildDefaultAvatar(label, relation, buildChildAvatar())

		assert.NoError(t, lexicon.kit.ValidateAvatar(avatar))
	})
}
