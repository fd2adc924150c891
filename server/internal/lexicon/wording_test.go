package lexicon

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFindMentionsNegatesAcrossAPreposition(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"not at night":                    {"not the night"},
		"please don't put it in the rain": {"not a rainy day"},
		"anything but dogs":               {"not a puppy"},
		"nothing with dogs":               {"not a puppy"},
		"pas dans la forêt":               {"not the forest"},
		"रात में नहीं":                    {"not the night"},
		"raat mein nahi":                  {"not the night"},
	})
}

func TestFindMentionsEndsANegationAtAPrepositionAfterOtherWords(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"not too scary in the forest": {"the forest"},
		"not at all scared of dogs":   {"a puppy"},
	})
}

func TestFindMentionsDistinguishesAHindiExclusionFromAChildsRefusal(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"कुत्ता नहीं चाहिए":    {"not a puppy"},
		"kutta nahi chahiye":   {"not a puppy"},
		"kutta mat dikhana":    {"not a puppy"},
		"नहाना नहीं चाहती":     {"bath time"},
		"स्कूल में नहीं जाती":  {"school"},
		"अंधेरे में नहीं सोती": {"fear of the dark"},
		"neend nahi aati":      {"bedtime"},
	})
}

func TestFindMentionsReadsInformalWording(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"she is gonna be a big sis": {"a new baby"},
		"bientôt grande soeur":      {"a new baby"},
		"chhota bhai aane wala hai": {"a new baby"},
		"she wont brush her teeth":  {"a visit to the dentist"},
		"1st day of school":         {"the first day at school"},
		"her flu shot":              {"a visit to the doctor"},
	})
}

func TestFindMentionsDoesNotDrawAHomographOfASubject(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"she cannot bear the rain": {"a rainy day"},
		"à la maison car il pleut": {"home", "a rainy day"},
		"a chat with the robot":    {"a robot"},
		"water gun":                {"? water gun"},
	})
}

func TestApplyAppearanceReadsTwoPonytailsAsBraids(t *testing.T) {
	t.Parallel()

	actual, _ := loadLexicon(t).ApplyAppearance(buildChildAvatar(), "she has two ponytails")

	assert.Equal(t, "braids", actual.HairStyle)
}

func TestBuildDefaultAvatarReadsADescribedRelationLikeItsName(t *testing.T) {
	t.Parallel()
	lexicon := loadLexicon(t)
	for description, name := range map[string]string{
		"la mère de papa":      "mamie",
		"le frère de sa maman": "tonton",
		"माँ की माँ":           "नानी",
		"पापा की बहन":          "बुआ",
		"mummy ke papa":        "nanaji",
		"അമ്മയുടെ അച്ഛൻ":       "അപ്പൂപ്പൻ",
		"അച്ഛന്റെ ചേച്ചി":      "അമ്മായി",
		"ammayude chettan":     "ammavan",
		"golden retriever":     "dog",
		"our goldfish":         "pet",
	} {
		expected := lexicon.BuildDefaultAvatar("Sam", name, buildChildAvatar())

		actual := lexicon.BuildDefaultAvatar("Sam", description, buildChildAvatar())

		assert.Equal(t, expected, actual, description)
	}
}
