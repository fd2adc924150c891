package lexicon

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/book"
)

func buildChildAvatar(accessories ...string) book.Avatar {
	return book.Avatar{
		AgeGroup: book.AgeGroupChild, SkinTone: "tone-7", HairStyle: "short", HairColor: "brown",
		Outfit: "overalls", OutfitColor: "red", Accessories: accessories,
	}
}

func TestApplyAppearanceReadsCurlyBlackHairGlassesYellowDressInEveryLanguage(t *testing.T) {
	t.Parallel()
	expected := buildChildAvatar("round-glasses")
	expected.HairStyle, expected.HairColor = "curls", "black"
	expected.Outfit, expected.OutfitColor = "dress", "yellow"

	for _, note := range []string{
		"curly black hair, glasses, yellow dress",
		"Curly black hair glasses yellow dress",
		"cheveux noirs bouclés, lunettes, robe jaune",
		"robe jaune cheveux boucles noirs lunettes",
		"घुंघराले काले बाल, चश्मा, पीले रंग की फ्रॉक",
		"ചുരുണ്ട കറുത്ത മുടിയും കണ്ണടയും മഞ്ഞ ഉടുപ്പും",
		"ghungrale kaale baal, chashma, peeli frock",
		"churunda karutha mudi, kannada, manja uduppu",
	} {
		actual, labels := loadLexicon(t).ApplyAppearance(buildChildAvatar(), note)

		assert.Equal(t, expected, actual, note)
		assert.Equal(t, []string{"curls", "black hair", "yellow dress", "glasses"}, labels, note)
	}
}

func TestApplyAppearanceReadsTheDeepestSkinToneAndEachHairStyleInRed(t *testing.T) {
	t.Parallel()
	lexicon := loadLexicon(t)

	for _, option := range lexicon.kit.ListAvatarOptions(book.AgeGroupChild).HairStyles {
		expected := buildChildAvatar()
		expected.SkinTone, expected.HairStyle, expected.HairColor = "tone-10", option.ID, "red"

		actual, _ := lexicon.ApplyAppearance(buildChildAvatar(), "deepest skin tone, "+option.Label+", red hair")

		assert.Equal(t, expected, actual)
	}
}

func TestApplyAppearanceTakesTheColorOfTheFirstGarment(t *testing.T) {
	t.Parallel()

	actual, _ := loadLexicon(t).ApplyAppearance(buildChildAvatar(), "dark green t-shirt and blue shorts")

	assert.Equal(t, "green", actual.OutfitColor)
}

func TestApplyAppearanceGivesEachAdjectiveToItsOwnNoun(t *testing.T) {
	t.Parallel()
	for note, expected := range map[string][]string{
		"red dress and brown hair":          {"brown hair", "red dress"},
		"brown eyes, dark brown skin":       {"skin tone 8"},
		"her hair is long and black":        {"long hair", "black hair"},
		"long, red, curly hair":             {"long curls", "red hair"},
		"green wellies, dungarees":          {"overalls"},
		"long pink dress, blonde ponytail":  {"ponytail", "blond hair", "pink dress"},
		"always wears purple":               {"purple clothes"},
		"short hair, blue shorts":           {"short hair", "blue t-shirt and shorts"},
		"hair: black, skin: brown":          {"skin tone 7", "black hair"},
		"yeux verts, cheveux longs et roux": {"long hair", "red hair"},
		"बाल काले और रंग साँवला":            {"skin tone 7", "black hair"},
		"red hijab":      {"hijab", "red clothes"},
		"a lovely smile": {},
	} {
		_, actual := loadLexicon(t).ApplyAppearance(buildChildAvatar(), note)

		assert.Equal(t, expected, actual, note)
	}
}

func TestApplyAppearanceRemovesNegatedGlasses(t *testing.T) {
	t.Parallel()
	for _, note := range []string{
		"no glasses", "doesn't wear glasses", "not wearing glasses", "sans lunettes",
		"ne porte pas de lunettes", "चश्मा नहीं पहनती", "കണ്ണടയില്ല", "chashma nahi", "kannada illa",
	} {
		actual, labels := loadLexicon(t).ApplyAppearance(buildChildAvatar("square-glasses", "freckles"), note)

		assert.Equal(t, buildChildAvatar("freckles"), actual, note)
		assert.Equal(t, []string{"no glasses"}, labels, note)
	}
}

func TestApplyAppearanceNeverAddsASecondPairOfGlasses(t *testing.T) {
	t.Parallel()
	for note, expected := range map[string]string{"glasses": "square-glasses", "round glasses": "round-glasses"} {
		actual, _ := loadLexicon(t).ApplyAppearance(buildChildAvatar("square-glasses"), note)

		assert.Equal(t, []string{expected}, actual.Accessories, note)
	}
}

func TestApplyAppearanceIgnoresFeaturesThatTheAgeGroupLacks(t *testing.T) {
	t.Parallel()

	actual, labels := loadLexicon(t).ApplyAppearance(buildChildAvatar(), "a beard and a sari")

	assert.Equal(t, buildChildAvatar(), actual)
	assert.Empty(t, labels)
}

func FuzzApplyAppearanceReturnsAValidAvatar(f *testing.F) {
	lexicon := loadLexicon(f)
	for _, seed := range []string{"", "black", "no red, hair not", "white sari, beard", "കണ്ണടയില്ല\xff"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, note string) {
		avatar, _ := lexicon.ApplyAppearance(buildChildAvatar(), note)

		assert.NoError(t, lexicon.kit.ValidateAvatar(avatar))
	})
}
