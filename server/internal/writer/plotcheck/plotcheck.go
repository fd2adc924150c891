// Package plotcheck lists the faults of a plot: every rule in docs/stories.md that a program can
// check.
package plotcheck

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/safety"
	"lullaleaf/server/internal/writer/plot"
)

// Checker checks plots. It is safe for concurrent use.
type Checker struct {
	kit         *kit.Kit
	illustrator *illustrator.Illustrator
	renderer    *plot.Renderer
	safety      *safety.Checker
}

// New returns a Checker.
func New() (*Checker, error) {
	artKit, kitErr := kit.Load()
	pageIllustrator, illustratorErr := illustrator.New()
	renderer, rendererErr := plot.NewRenderer()
	safetyChecker, safetyErr := safety.New()
	if err := errors.Join(kitErr, illustratorErr, rendererErr, safetyErr); err != nil {
		return nil, err
	}
	return &Checker{kit: artKit, illustrator: pageIllustrator, renderer: renderer, safety: safetyChecker}, nil
}

// ListFaults returns one message per fault of checked. Each starts with the fault's location.
func (c *Checker) ListFaults(checked *plot.Plot) []string {
	check := &plotCheck{Checker: c, plot: checked}
	check.checkHeader()
	if !check.checkPageCount("scenes", len(checked.Scenes)) {
		return check.faults
	}
	check.checkScenes()
	check.checkThemes()
	for _, language := range book.Languages {
		narration := checked.Languages[language]
		if check.checkPageCount(string(language)+" pages", len(narration.Pages)) {
			narrationCheck{plotCheck: check, language: language, narration: narration}.checkNarration()
		}
	}
	return check.faults
}

// plotCheck collects the distinct faults of one plot.
type plotCheck struct {
	*Checker
	plot   *plot.Plot
	faults []string
}

func (c *plotCheck) addFault(location, format string, arguments ...any) {
	fault := location + ": " + fmt.Sprintf(format, arguments...)
	if !slices.Contains(c.faults, fault) {
		c.faults = append(c.faults, fault)
	}
}

// addError adds one fault per line of err.
func (c *plotCheck) addError(location string, err error) {
	if err == nil {
		return
	}
	for line := range strings.SplitSeq(err.Error(), "\n") {
		c.addFault(location, "%s", line)
	}
}

func (c *plotCheck) checkPageCount(location string, count int) bool {
	if count != book.PageCount {
		c.addFault(location, "has %d entries; write %d", count, book.PageCount)
	}
	return count == book.PageCount
}

func (c *plotCheck) checkHeader() {
	listableThemes := slices.DeleteFunc(slices.Clone(book.Themes), func(theme book.Theme) bool {
		return theme == book.ThemeCustom
	})
	checkIDs(c, "moral", []book.MoralID{c.plot.Moral}, book.MoralIDs)
	checkIDs(c, "themes", c.plot.Themes, listableThemes)
	checkIDs(c, "topics", c.plot.Topics, plot.Topics)
	checkIDs(c, "companions", c.plot.Companions, kit.ListIDs(c.kit.Companions))
	checkIDs(c, "helperCreatures", c.plot.HelperCreatures, kit.ListIDs(c.kit.Companions))
	checkIDs(c, "settings", c.plot.Settings, kit.ListIDs(c.kit.Settings))
	if len(c.plot.Themes) == 0 {
		c.addFault("themes", "is empty; list at least one")
	}
	helpers := c.plot.HelperCreatures
	if len(helpers) == 0 || (len(helpers) == 1 && slices.Contains(c.plot.Companions, helpers[0])) {
		c.addFault("helperCreatures", "list two creatures, or one that is not in companions")
	}
}

func checkIDs[ID ~string](check *plotCheck, key string, ids, validIDs []ID) {
	for index, id := range ids {
		check.addError(key, kit.ValidateID("id", id, validIDs))
		if slices.Contains(ids[:index], id) {
			check.addFault(key, "lists %q twice; remove one", id)
		}
	}
}
