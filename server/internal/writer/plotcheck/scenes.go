package plotcheck

import (
	"fmt"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
)

const (
	minViewCount = 3
	// minCompanionPageCount applies to a plot for every theme, in which the companion shows the theme.
	minCompanionPageCount = 4
)

func (c *plotCheck) checkScenes() {
	for index, scene := range c.plot.Scenes {
		location := fmt.Sprintf("scene %d", index+1)
		if _, isDrawn := findRole(scene, book.RoleCompanion); isDrawn && len(c.plot.Companions) == 0 {
			c.addFault(location, "shows the companion; list at least one in companions")
		}
		for _, figure := range scene.Figures {
			if slices.Contains(slices.Concat(c.plot.Companions, c.plot.HelperCreatures), figure.Creature) {
				c.addFault(location, "remove creature %q from companions and helperCreatures", figure.Creature)
			}
		}
		if index > 0 && hasSamePose(c.plot.Scenes[index-1], scene) {
			c.addFault(location, "repeats the child's pose of scene %d; change one", index)
		}
	}
	for _, variant := range c.plot.ListVariants() {
		c.checkVariant(variant)
	}
}

func (c *plotCheck) checkVariant(variant plot.Variant) {
	views := map[[2]string]bool{}
	for index, scene := range c.plot.BuildScenes(variant) {
		views[[2]string{scene.Shot, scene.Setting}] = true
		if person := c.plot.Scenes[index].Person; person != nil {
			scene.People = append(scene.People, *person)
			scene.People[len(scene.People)-1].PersonIndex = book.HelperIndex + 1
		}
		c.addError(fmt.Sprintf("scene %d", index+1), c.illustrator.ValidateScene(scene))
	}
	if len(views) < minViewCount {
		c.addFault("scenes", "have %d different shots or settings; use at least %d", len(views), minViewCount)
	}
}

func (c *plotCheck) checkThemes() {
	for _, theme := range c.plot.Themes {
		showsTheme := func(variant plot.Variant) bool { return c.plot.ShowsTheme(theme, variant) }
		if !slices.ContainsFunc(c.plot.ListVariants(), showsTheme) {
			rule := plot.ThemeRules[theme]
			c.addFault("themes", "%s is not visible; show one of %v on at least %d pages",
				theme, slices.Concat(rule.Creatures, rule.Settings, rule.Seats), plot.MinThemePageCount)
		}
	}
	companionPageCount := 0
	for _, scene := range c.plot.Scenes {
		if _, isDrawn := findRole(scene, book.RoleCompanion); isDrawn {
			companionPageCount++
		}
	}
	lacksTheme := func(theme book.Theme) bool { return !c.plot.SupportsTheme(theme) }
	if !slices.ContainsFunc(book.Themes, lacksTheme) && companionPageCount < minCompanionPageCount {
		c.addFault("scenes", "show the companion on %d pages; a plot for every theme needs %d",
			companionPageCount, minCompanionPageCount)
	}
}

func hasSamePose(first, second plot.Scene) bool {
	firstChild, _ := findRole(first, book.RoleChild)
	secondChild, _ := findRole(second, book.RoleChild)
	return firstChild.Pose == secondChild.Pose && first.Seat == second.Seat
}

func findRole(scene plot.Scene, role book.Role) (book.Figure, bool) {
	index := slices.IndexFunc(scene.Figures, func(figure book.Figure) bool { return figure.Role == role })
	if index < 0 {
		return book.Figure{}, false
	}
	return scene.Figures[index], true
}
