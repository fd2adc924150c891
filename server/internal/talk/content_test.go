package talk

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/safety"
	"lullaleaf/server/internal/writer/plotcheck"
)

func TestCatalogHasFourActivitiesForEachSkill(t *testing.T) {
	t.Parallel()

	actual := map[string]int{}
	for _, source := range loadTestCatalog(t).activities {
		actual[source.Skill]++
	}

	expected := map[string]int{"first_words": 4, "little_sentences": 4, "turn_taking": 4, "understanding": 4}
	assert.Equal(t, expected, actual)
}

func TestEveryActivityHasFourToSixSteps(t *testing.T) {
	t.Parallel()

	for _, source := range loadTestCatalog(t).activities {
		assert.Contains(t, []int{4, 5, 6}, len(source.Steps), source.ID)
	}
}

func TestEveryActivityHasAStoryStepAndAPersonStep(t *testing.T) {
	t.Parallel()
	takesPage := func(template stepTemplate) bool { return template.StoryPage > 0 }
	takesPerson := func(template stepTemplate) bool { return len(template.Scene.People) > 0 }

	for _, source := range loadTestCatalog(t).activities {
		assert.True(t, slices.ContainsFunc(source.Steps, takesPage), source.ID)
		assert.True(t, slices.ContainsFunc(source.Steps, takesPerson), source.ID)
	}
}

func TestEveryActivityRendersInEveryLanguageForAnEmptyAndAFullProfile(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	checker, err := safety.New()
	require.NoError(t, err)
	for name, testCase := range map[string]struct {
		items []profile.FamiliarItem
		pages []*storyPage
	}{
		"empty": {},
		"full":  {buildFamiliarItems(), writePages(t, catalog, "sleepy-egg")},
	} {
		for _, language := range book.Languages {
			for _, ageBand := range book.AgeBands {
				t.Run(fmt.Sprintf("%s %s %s", name, language, ageBand), func(t *testing.T) {
					child := buildProfile(language, testCase.items...)
					child.AgeBand = ageBand

					var steps []Step
					for _, source := range catalog.activities {
						steps = append(steps, renderActivity(t, catalog, source.ID, child, testCase.pages)...)
					}

					for _, step := range steps {
						assert.NoError(t, checker.CheckPage(buildRequest(child, ""), step.Line), step.Line)
						assert.NotContains(t, []string{step.Tip, step.AltText, step.PictureKey}, "", step.Line)
					}
				})
			}
		}
	}
}

func TestEveryActivitySceneIsValid(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	artKit, err := kit.Load()
	require.NoError(t, err)

	for _, source := range catalog.activities {
		for index, step := range renderActivity(t, catalog, source.ID, buildProfile(book.English), nil) {
			assert.NoError(t, composer.ValidateScene(artKit, decodePicture(t, step).Scene), "%s step %d", source.ID, index+1)
		}
	}
}

func TestEveryPlaceholderHasAValueInItsStep(t *testing.T) {
	t.Parallel()

	runForStepTemplates(loadTestCatalog(t), func(name string, template stepTemplate) {
		prompts := fmt.Sprint(template.PromptByAgeBand)
		for placeholder, hasValue := range map[string]bool{
			".Helper":    len(template.Scene.People) > 0 && template.StoryPage == 0,
			".Companion": template.Subject == subjectCreature,
			".Item":      template.Subject != "",
		} {
			assert.True(t, hasValue || !strings.Contains(prompts, placeholder), "%s uses %s", name, placeholder)
		}
	})
}

func TestEveryActivitySceneShowsTheSubjectOfItsStep(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)

	runForStepTemplates(catalog, func(name string, template stepTemplate) {
		if !slices.Contains([]subject{"", subjectWord, subjectDrawnWord}, template.Subject) {
			assert.NotEmpty(t, catalog.vocabulary.listVisibleTerms(template.Subject, picture{Scene: template.Scene}), name)
		}
	})
}

func TestEveryLineIsShorterAt2To3ThanAt6To8(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	for _, language := range book.Languages {
		younger, older := buildProfile(language, buildWord("kite"), buildWord("cake")), buildProfile(language)
		younger.AgeBand, older.AgeBand = book.AgeBand2To3, book.AgeBand6To8

		for _, source := range catalog.activities {
			olderSteps := renderActivity(t, catalog, source.ID, older, nil)
			for index, step := range renderActivity(t, catalog, source.ID, younger, nil) {
				assert.Less(t, utf8.RuneCountInString(step.Line), utf8.RuneCountInString(olderSteps[index].Line), step.Line)
			}
		}
	}
}

func TestEveryLineFollowsTheGrammarRulesForNames(t *testing.T) {
	t.Parallel()

	runForStepTemplates(loadTestCatalog(t), func(name string, template stepTemplate) {
		for _, language := range book.Languages {
			for _, ageBand := range book.AgeBands {
				line := template.getPrompt(ageBand).LineByLanguage.getText(language)
				if template.Subject == subjectCreature {
					// Unlike a label, a sound is capitalised and can start a sentence.
					line = strings.ReplaceAll(line, "{{.Item}}", "Moo")
				}
				assert.Empty(t, plotcheck.ListGrammarFaults(line, language), "%s: %s", name, line)
			}
		}
	})
}

func TestEveryTermHasKitIDsAndEveryLanguage(t *testing.T) {
	t.Parallel()
	artKit, err := kit.Load()
	require.NoError(t, err)
	idsBySubject := map[subject][]string{
		subjectCreature: kit.ListIDs(artKit.Companions),
		subjectObject:   kit.ListIDs(artKit.Props),
		subjectWord:     kit.ListIDs(artKit.Props),
		subjectAction:   kit.ListIDs(artKit.Poses[book.AgeGroupChild]),
		subjectFeeling:  artKit.Expressions,
	}

	for termSubject, terms := range loadTestCatalog(t).vocabulary {
		for _, listed := range terms {
			assert.Subset(t, idsBySubject[termSubject], listed.IDs)
			for _, language := range book.Languages {
				assert.NotEmpty(t, listed.Text.getText(language), "%v in %s", listed.IDs, language)
			}
		}
	}
}
