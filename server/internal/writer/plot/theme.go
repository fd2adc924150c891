package plot

import (
	"slices"

	"lullaleaf/server/internal/book"
)

// MinThemePageCount is the number of pages that must show a theme for it to count as visible.
const MinThemePageCount = 2

// ThemeRule lists the kit ids that show a theme, and those that suit it best.
type ThemeRule struct {
	// A page shows the theme when it has one of Creatures, Settings or Seats. A rule without any of
	// them holds for every page.
	Creatures []string
	Settings  []string
	Seats     []string

	PreferredCompanions []string
	PreferredSettings   []string
}

var animals = []string{
	"elephant", "puppy", "kitten", "rabbit", "bear", "monkey", "lion", "calf", "dinosaur", "duckling",
}

var neutralRule = ThemeRule{
	PreferredCompanions: animals,
	PreferredSettings:   []string{"garden", "meadow", "forest", "pond", "beach", "farm", "playground"},
}

// ThemeRules holds the rule of every theme.
var ThemeRules = map[book.Theme]ThemeRule{
	book.ThemeAnimals: {
		Creatures:           animals,
		PreferredCompanions: animals,
		PreferredSettings:   []string{"farm", "forest", "meadow", "pond"},
	},
	book.ThemeSchool: {
		Settings:            []string{"classroom", "schoolyard", "library"},
		PreferredCompanions: slices.Concat(animals, []string{"robot"}),
		PreferredSettings:   []string{"classroom", "schoolyard", "library"},
	},
	book.ThemeFamily: {
		Settings:            []string{"garden", "living-room", "kitchen", "bedroom", "bathroom"},
		PreferredCompanions: []string{"puppy", "kitten"},
		PreferredSettings:   []string{"garden", "living-room", "kitchen", "bedroom", "bathroom"},
	},
	book.ThemeTrains: {
		Creatures:           []string{"engine"},
		Settings:            []string{"station", "railway", "train-carriage"},
		Seats:               []string{"steam-train"},
		PreferredCompanions: []string{"engine"},
		PreferredSettings:   []string{"station", "train-carriage"},
	},
	book.ThemeDragons: {
		Creatures:           []string{"dragon"},
		PreferredCompanions: []string{"dragon"},
		PreferredSettings:   []string{"cave", "mountain", "meadow", "forest", "garden", "pond", "beach"},
	},
	book.ThemeFamiliarWords: neutralRule,
	book.ThemeCustom:        neutralRule,
}

// ShowsTheme reports whether at least MinThemePageCount pages of variant show theme.
func (p *Plot) ShowsTheme(theme book.Theme, variant Variant) bool {
	rule := ThemeRules[theme]
	if len(rule.Creatures)+len(rule.Settings)+len(rule.Seats) == 0 {
		return true
	}
	pageCount := 0
	for _, scene := range p.BuildScenes(variant) {
		hasCreature := slices.ContainsFunc(variant.ListCreatures(scene), func(creature string) bool {
			return slices.Contains(rule.Creatures, creature)
		})
		if hasCreature || slices.Contains(rule.Settings, scene.Setting) ||
			slices.Contains(rule.Seats, scene.Seat) {
			pageCount++
		}
	}
	return pageCount >= MinThemePageCount
}
