package talk

import (
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"slices"

	"go.yaml.in/yaml/v4"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/writer"
	"lullaleaf/server/internal/writer/plot"
)

//go:embed activities/*.yaml vocabulary.yaml
var dataFiles embed.FS

var errActivityNotFound = apperror.New(apperror.KindNotFound, "activity_not_found",
	"We couldn’t find that activity. Please pick another one.")

// Catalog holds the embedded activities, in the order of their file names. It is safe for concurrent
// use, and its results depend on their arguments only.
type Catalog struct {
	activities []activity
	vocabulary vocabulary
	renderer   *plot.Renderer
	writer     *writer.Writer
}

// Card is an activity as the list shows it.
type Card struct {
	ID      string
	Skill   string
	Title   string
	Summary string
	IconKey string
}

// LoadCatalog parses the embedded activities. storyWriter decides how a familiar word is drawn.
func LoadCatalog(storyWriter *writer.Writer) (*Catalog, error) {
	renderer, rendererErr := plot.NewRenderer()
	paths, globErr := fs.Glob(dataFiles, "activities/*.yaml")
	catalog := &Catalog{activities: make([]activity, len(paths)), renderer: renderer, writer: storyWriter}
	errs := []error{rendererErr, globErr, parseDataFile("vocabulary.yaml", &catalog.vocabulary)}
	for index, path := range paths {
		errs = append(errs, parseDataFile(path, &catalog.activities[index]))
	}
	return catalog, errors.Join(errs...)
}

func parseDataFile(path string, target any) error {
	content, err := dataFiles.ReadFile(path)
	if err != nil {
		return err
	}
	if err := yaml.Load(content, target, yaml.WithKnownFields()); err != nil {
		return fmt.Errorf("parse talk file %s: %w", path, err)
	}
	return nil
}

// listCards returns every activity, with the names of child and of its first person filled in.
func (c *Catalog) listCards(child profile.Profile) ([]Card, error) {
	values := plot.Values{Child: plot.Child{Name: child.DisplayName}, Helper: "friends"}
	if people := listFamiliarPeople(child); len(people) > 0 {
		values.Helper = people[0].name.getText(book.English)
	}
	cards := make([]Card, len(c.activities))
	for index, source := range c.activities {
		title, titleErr := c.renderer.RenderText(source.Title, book.English, values)
		summary, summaryErr := c.renderer.RenderText(source.Summary, book.English, values)
		if err := errors.Join(titleErr, summaryErr); err != nil {
			return nil, fmt.Errorf("render card of activity %s: %w", source.ID, err)
		}
		cards[index] = Card{
			ID: source.ID, Skill: source.Skill, Title: title, Summary: summary, IconKey: formatIconKey(source.ID),
		}
	}
	return cards, nil
}

func (c *Catalog) findActivity(activityID string) (activity, error) {
	index := slices.IndexFunc(c.activities, func(listed activity) bool { return listed.ID == activityID })
	if index < 0 {
		return activity{}, errActivityNotFound
	}
	return c.activities[index], nil
}
