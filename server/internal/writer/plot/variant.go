package plot

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/book"
)

// Variant is one choice of companion and setting. A field is empty when the plot lists no options.
type Variant struct {
	Companion string
	Setting   string
}

// ListVariants returns every combination of the plot's companions and settings.
func (p *Plot) ListVariants() []Variant {
	var variants []Variant
	for _, companion := range ensureOption(p.Companions) {
		for _, setting := range ensureOption(p.Settings) {
			variants = append(variants, Variant{Companion: companion, Setting: setting})
		}
	}
	return variants
}

func ensureOption(options []string) []string {
	if len(options) == 0 {
		return []string{""}
	}
	return options
}

// BuildScenes returns the scenes of variant, with the helper and without further people or extras.
// The result shares no memory with the plot.
func (p *Plot) BuildScenes(variant Variant) []book.Scene {
	scenes := make([]book.Scene, len(p.Scenes))
	for index, scene := range p.Scenes {
		scenes[index] = book.Scene{
			Setting: cmp.Or(scene.Setting, variant.Setting),
			Sky:     scene.Sky,
			Weather: scene.Weather,
			Shot:    scene.Shot,
			Seat:    scene.Seat,
			Figures: slices.Clone(scene.Figures),
		}
		if scene.Helper != nil {
			helper := *scene.Helper
			helper.PersonIndex = book.HelperIndex
			scenes[index].People = []book.PersonFigure{helper}
		}
	}
	return scenes
}

// ListCreatures returns the companion ids of the front-row figures of scene.
func (v Variant) ListCreatures(scene book.Scene) []string {
	var creatures []string
	for _, figure := range scene.Figures {
		if figure.Role == book.RoleCompanion {
			creatures = append(creatures, v.Companion)
		} else if figure.Creature != "" {
			creatures = append(creatures, figure.Creature)
		}
	}
	return creatures
}
