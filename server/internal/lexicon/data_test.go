package lexicon

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

func loadLexicon(t testing.TB) *Lexicon {
	t.Helper()
	lexicon, err := New()
	require.NoError(t, err)
	return lexicon
}

func TestSubjectsCoverEveryPartOfTheKit(t *testing.T) {
	t.Parallel()
	lexicon := loadLexicon(t)
	var props, creatures, settings, seats, weathers, skies []string
	listDistinct := func(ids []string) []string {
		return slices.DeleteFunc(slices.Compact(slices.Sorted(slices.Values(ids))), func(id string) bool { return id == "" })
	}

	for _, listed := range lexicon.subjects.entries {
		subject := listed.Value
		props, settings = append(props, subject.Props...), append(settings, subject.Settings...)
		creatures, seats = append(creatures, subject.Creature), append(seats, subject.Seat)
		weathers, skies = append(weathers, subject.Weather), append(skies, subject.Skies...)
	}

	assert.Equal(t, kit.ListIDs(lexicon.kit.Props), listDistinct(props))
	assert.Equal(t, kit.ListIDs(lexicon.kit.Companions), listDistinct(creatures))
	assert.Equal(t, kit.ListIDs(lexicon.kit.Settings), listDistinct(settings))
	assert.Equal(t, kit.ListIDs(lexicon.kit.Seats), listDistinct(seats))
	assert.Equal(t, kit.ListIDs(lexicon.kit.Weathers), listDistinct(weathers))
	assert.Equal(t, kit.ListIDs(lexicon.kit.Skies), listDistinct(skies))
}

func TestAppearanceTermsCoverEveryAvatarOption(t *testing.T) {
	t.Parallel()
	lexicon := loadLexicon(t)
	// These two styles result from the traits IsCurly and HairLength.
	hairStyles := []string{"curls", "long-curly"}
	var skinTones, hairColors, outfits, outfitColors, accessories []string

	for _, listed := range lexicon.features.entries {
		found := listed.Value.Traits
		skinTones, hairColors = append(skinTones, found.SkinTone), append(hairColors, found.HairColor)
		hairStyles, outfitColors = append(hairStyles, found.resolveHairStyle()), append(outfitColors, found.OutfitColor)
		outfits, accessories = append(outfits, listed.Value.Outfits...), append(accessories, listed.Value.Accessories...)
	}

	for _, ageGroup := range []book.AgeGroup{book.AgeGroupChild, book.AgeGroupAdult} {
		options := lexicon.kit.ListAvatarOptions(ageGroup)
		assert.Subset(t, skinTones, kit.ListOptionIDs(options.SkinTones))
		assert.Subset(t, hairStyles, kit.ListOptionIDs(options.HairStyles))
		assert.Subset(t, hairColors, kit.ListOptionIDs(options.HairColors))
		assert.Subset(t, outfits, kit.ListOptionIDs(options.Outfits))
		assert.Subset(t, outfitColors, kit.ListOptionIDs(options.OutfitColors))
		assert.Subset(t, accessories, kit.ListOptionIDs(options.Accessories))
	}
}

func TestEveryEntryHasTermsInEveryLanguageThatNoOtherEntryShadows(t *testing.T) {
	t.Parallel()
	lexicon := loadLexicon(t)

	assert.Empty(t, listTermFaults(lexicon.subjects))
	assert.Empty(t, listTermFaults(lexicon.features))
	assert.Empty(t, listTermFaults(lexicon.relations))
}

func listTermFaults[Value any](vocabulary *parser[Value]) []string {
	var faults []string
	for index := range vocabulary.entries {
		listed := &vocabulary.entries[index]
		for _, list := range listed.Terms.ListByLanguage() {
			if list.Source == "" {
				faults = append(faults, "no "+list.Language+" terms for "+listed.Terms.English)
			}
			for _, term := range list.ExpandTerms() {
				tokens := vocabulary.parseText(term)
				if len(tokens) != 1 || tokens[0].Value.value != &listed.Value || strings.ContainsAny(term, "(|)") {
					faults = append(faults, "unreachable term "+term)
				}
			}
		}
	}
	return faults
}
