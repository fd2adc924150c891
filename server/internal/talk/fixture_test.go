package talk

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/writer"
)

func loadTestCatalog(t *testing.T) *Catalog {
	t.Helper()
	storyWriter, err := writer.New()
	require.NoError(t, err)
	catalog, err := LoadCatalog(storyWriter)
	require.NoError(t, err)
	return catalog
}

func buildProfile(language book.Language, items ...profile.FamiliarItem) profile.Profile {
	return profile.Profile{
		Fields: profile.Fields{
			DisplayName: "Meera", AgeBand: book.AgeBand4To5, Language: language, Pronoun: book.PronounNameOnly,
		},
		Avatar: kit.NewDefaultAvatar(),
		Items:  items,
	}
}

func buildPerson(label string) profile.FamiliarItem {
	return profile.FamiliarItem{
		ItemFields: profile.ItemFields{Kind: book.ItemKindPerson, Label: label, Avatar: new(kit.NewDefaultAvatar())},
	}
}

func buildWord(label string) profile.FamiliarItem {
	return profile.FamiliarItem{ItemFields: profile.ItemFields{Kind: book.ItemKindWord, Label: label}}
}

func buildFamiliarItems() []profile.FamiliarItem {
	return []profile.FamiliarItem{
		buildPerson("Ammamma"), buildPerson("Papa"), buildWord("kite"), buildWord("mango"), buildWord("uh-oh!"),
	}
}

func buildRequest(child profile.Profile, plotID string) book.Request {
	request := book.Request{PlotID: plotID, Language: child.Language, Child: child.BuildChild(child.Language)}
	for _, item := range child.Items {
		request.Items = append(request.Items, item.BuildItem(child.Language))
	}
	return request
}

// writePages returns the pages of a story. The image key of page n is "page-n".
func writePages(t *testing.T, catalog *Catalog, plotID string) []*storyPage {
	t.Helper()
	manuscript, err := catalog.writer.WriteStory(t.Context(), buildRequest(buildProfile(book.English), plotID))
	require.NoError(t, err)
	var pages []*storyPage
	for _, page := range manuscript.Pages {
		pages = append(pages, &storyPage{
			picture:  picture{Sheet: manuscript.CharacterSheet, Scene: page.Scene},
			imageKey: fmt.Sprintf("page-%d", page.Index),
			altText:  page.AltText,
		})
	}
	return pages
}

func renderActivity(t *testing.T, catalog *Catalog, activityID string, child profile.Profile, pages []*storyPage) []Step {
	t.Helper()
	source, err := catalog.findActivity(activityID)
	require.NoError(t, err)
	steps, err := catalog.renderSteps(source, child, pages, uuid.UUID{1})
	require.NoError(t, err)
	return steps
}

func decodePicture(t *testing.T, step Step) picture {
	t.Helper()
	decoded, err := parsePictureName(strings.TrimPrefix(step.PictureKey, pictureKeyPrefix+"/"))
	require.NoError(t, err)
	return decoded
}

// runForStepTemplates calls check with each step of each activity, and a name for failure messages.
func runForStepTemplates(catalog *Catalog, check func(name string, template stepTemplate)) {
	for _, source := range catalog.activities {
		for index, template := range source.Steps {
			check(fmt.Sprintf("%s step %d", source.ID, index+1), template)
		}
	}
}
