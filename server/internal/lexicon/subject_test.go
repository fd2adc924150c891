package lexicon

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// formatMentions returns the label of each subject, after "not " when it is negated, and the text of
// each unknown phrase after "? ".
func formatMentions(mentions []Mention) []string {
	var lines []string
	for _, mention := range mentions {
		switch {
		case mention.Subject == nil:
			lines = append(lines, "? "+mention.Text)
		case mention.IsNegated:
			lines = append(lines, "not "+mention.Subject.Label)
		default:
			lines = append(lines, mention.Subject.Label)
		}
	}
	return lines
}

func assertMentions(t *testing.T, expectedByText map[string][]string) {
	t.Helper()
	for text, expected := range expectedByText {
		assert.Equal(t, expected, formatMentions(loadLexicon(t).FindMentions(text)), text)
	}
}

func TestFindMentionsReadsEveryLanguageAndRomanization(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"Elephants flying kites in the woods":          {"an elephant", "a kite", "the forest"},
		"des elephants et des cerfs-volants en forêt":  {"an elephant", "a kite", "the forest"},
		"जंगल में हाथियों के साथ पतंगें उड़ाना":        {"the forest", "an elephant", "a kite"},
		"കാട്ടിൽ ആനകളുടെ കൂടെ പട്ടം പറത്തുന്നു":        {"the forest", "an elephant", "a kite"},
		"jangal mein haathi ke saath patang":           {"the forest", "an elephant", "a kite"},
		"kaattil aanayude koode pattam":                {"the forest", "an elephant", "a kite"},
		"a rainy evening at the समुद्र with a പൂച്ച 🦖": {"a rainy day", "the evening", "the beach", "a kitten", "a dinosaur"},
	})
}

func TestFindMentionsReadsWhatParentsAskFor(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"her first day at nursery": {"the first day at school"},
		"getting a baby brother":   {"a new baby"},
		"scared of the dark":       {"fear of the dark"},
		"we're moving house":       {"moving house"},
		"la rentrée des classes":   {"the first day at school"},
		"il a peur du noir":        {"fear of the dark"},
		"chez le dentiste":         {"a visit to the dentist"},
		"अंधेरे से डर":             {"fear of the dark"},
		"दाँतों के डॉक्टर के पास जाना": {"a visit to the dentist"},
		"ഡോക്ടറെ കാണാൻ പോകുന്നു":       {"a visit to the doctor"},
		"ഇരുട്ടിനെ പേടി":               {"fear of the dark"},
		"ചന്ദ്രനിലേക്ക് ഒരു യാത്ര":     {"the moon"},
		"mera janamdin": {"a birthday"},
	})
}

func TestFindMentionsHonorsNegation(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"no dogs or cats, a rabbit":      {"not a puppy", "not a kitten", "a rabbit"},
		"no scary dragons in the forest": {"not a dragon", "the forest"},
		"pas de pluie":                   {"not a rainy day"},
		"बगीचे में कुत्ता नहीं":        {"the garden", "not a puppy"},
		"बारिश के बिना पिकनिक":         {"not a rainy day", "a basket"},
		"പട്ടി വേണ്ട":                  {"not a puppy"},
		"മഴയില്ലാത്ത ദിവസം":            {"not a rainy day"},
		"no scary monsters or witches": nil,
	})
}

func TestFindMentionsNegatesAWholeListOfCreatures(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"no dogs, cats or lions": {"not a puppy", "not a kitten", "not a lion"},
		"no dogs/cats":           {"not a puppy", "not a kitten"},
		"no dogs, cats please":   {"not a puppy", "a kitten"},
	})
}

func TestFindMentionsDoesNotReadADislikeAsANegation(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"she doesn't like baths": {"bath time"},
		"won’t go to sleep":      {"bedtime"},
		"il n'aime pas le bain":  {"bath time"},
		"स्कूल नहीं जाना":        {"school"},
	})
}

func TestFindMentionsJoinsAdjacentUnknownWords(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"a Fire Truck and a unicorn at the beach": {"? Fire Truck", "? unicorn", "the beach"},
		"pirates, mermaids":                       {"? pirates", "? mermaids"},
	})
}

func TestFindMentionsDoesNotReadPartOfAnUndrawableCompound(t *testing.T) {
	t.Parallel()
	assertMentions(t, map[string][]string{
		"a fire engine at the police station": {"? fire engine", "? police station"},
		"des pommes de terre":                 {"? pommes de terre"},
	})
}

func TestFindMentionsSkipsTheGivenNames(t *testing.T) {
	t.Parallel()

	mentions := loadLexicon(t).FindMentions("Tara and Ammamma at the pond", "Tara", "Ammamma")

	assert.Equal(t, []string{"a pond"}, formatMentions(mentions))
}

func FuzzFindMentionsReturnsPartsOfItsInput(f *testing.F) {
	lexicon := loadLexicon(f)
	for _, seed := range []string{"", "no dogs or", "नहीं कुत्ता नहीं", "മഴയില്ല, 🦄", "sans\xff pluie"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, text string) {
		for _, mention := range lexicon.FindMentions(text) {
			assert.NotEmpty(t, mention.Text)
			assert.Contains(t, text, mention.Text)
		}
	})
}
