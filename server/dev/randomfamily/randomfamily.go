// Package randomfamily generates seeded random avatars for tests and development tools.
package randomfamily

import (
	"math/rand/v2"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

const (
	personCount          = 3
	petProbability       = 0.15
	accessoryProbability = 0.15
)

var (
	pets = []string{"puppy", "kitten", "rabbit"}
	// personAgeGroups repeats each age group in proportion to its probability.
	personAgeGroups = []book.AgeGroup{
		book.AgeGroupBaby, book.AgeGroupChild, book.AgeGroupChild,
		book.AgeGroupAdult, book.AgeGroupAdult, book.AgeGroupAdult, book.AgeGroupElder, book.AgeGroupElder,
	}
	glasses         = []string{"round-glasses", "square-glasses"}
	elderHairColors = []string{"grey", "white"}
)

// Generator produces the same sequence of avatars for the same seed. It is not safe for concurrent use.
type Generator struct {
	kit    *kit.Kit
	random *rand.Rand
}

// New returns a Generator of avatars that are valid in artKit.
func New(artKit *kit.Kit, seed uint64) *Generator {
	return &Generator{kit: artKit, random: rand.New(rand.NewPCG(seed, 0))}
}

// GenerateAvatar returns a human of ageGroup.
func (g *Generator) GenerateAvatar(ageGroup book.AgeGroup) book.Avatar {
	options := g.kit.ListAvatarOptions(ageGroup)
	hairColors := slices.DeleteFunc(kit.ListOptionIDs(options.HairColors), func(id string) bool {
		return slices.Contains(elderHairColors, id) != (ageGroup == book.AgeGroupElder)
	})
	avatar := book.Avatar{
		AgeGroup:    ageGroup,
		SkinTone:    pickElement(g.random, options.SkinTones).ID,
		HairStyle:   pickElement(g.random, options.HairStyles).ID,
		HairColor:   pickElement(g.random, hairColors),
		Outfit:      pickElement(g.random, options.Outfits).ID,
		OutfitColor: pickElement(g.random, options.OutfitColors).ID,
	}
	excluded := []string{pickElement(g.random, glasses)}
	if avatar.Outfit == "sari" || avatar.Outfit == "skirt" || avatar.HairStyle == "hijab" {
		excluded = append(excluded, "beard", "moustache")
	}
	avatar.Accessories = slices.DeleteFunc(kit.ListOptionIDs(options.Accessories), func(id string) bool {
		return slices.Contains(excluded, id) || g.random.Float64() >= accessoryProbability
	})
	return avatar
}

// GeneratePerson returns a familiar person: a human of any age group, or a pet.
func (g *Generator) GeneratePerson() book.Avatar {
	if g.random.Float64() < petProbability {
		return book.Avatar{Animal: pickElement(g.random, pets)}
	}
	return g.GenerateAvatar(pickElement(g.random, personAgeGroups))
}

// GenerateCharacterSheet returns a child, a companion and three familiar people.
func (g *Generator) GenerateCharacterSheet() book.CharacterSheet {
	sheet := book.CharacterSheet{
		Child:     g.GenerateAvatar(book.AgeGroupChild),
		Companion: pickElement(g.random, kit.ListIDs(g.kit.Companions)),
	}
	for range personCount {
		sheet.People = append(sheet.People, g.GeneratePerson())
	}
	return sheet
}

func pickElement[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}
