package talk

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
)

func TestStoryStepNamesWhatItsPageShows(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	page := &storyPage{imageKey: "page-1", picture: picture{
		Sheet: book.CharacterSheet{Companion: "lion"},
		Scene: book.Scene{Figures: []book.Figure{
			{Role: book.RoleChild, Pose: "wave", Expression: "sad"}, {Prop: "drum"}, {Role: book.RoleCompanion},
		}},
	}}
	for activityID, expectedLine := range map[string]string{
		"where-is-it":        "Can you find the drum? What is it next to?",
		"copy-me":            "First I’ll be the lion. Roar! Now you try.",
		"look-at-you":        "Meera is waving. What else is happening?",
		"faces-and-feelings": "Here you look sad. Can you make that face?",
	} {
		t.Run(activityID, func(t *testing.T) {
			steps := renderActivity(t, catalog, activityID, buildProfile(book.English), []*storyPage{page})

			assert.Equal(t, expectedLine, steps[0].Line)
			assert.Equal(t, "page-1", steps[0].PictureKey)
		})
	}
}

func TestStoryStepSkipsPagesThatLackItsSubject(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)

	steps := renderActivity(t, catalog, "who-says-that", buildProfile(book.English), writePages(t, catalog, "sleepy-egg"))

	assert.Equal(t, "page-5", steps[0].PictureKey, "the companion hatches on page 5")
}

func TestStoryStepDrawsItsOwnSceneWhenNoPageShowsItsSubject(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	pagesWithoutCreature := writePages(t, catalog, "sleepy-egg")[:4]

	steps := renderActivity(t, catalog, "copy-me", buildProfile(book.English), pagesWithoutCreature)

	assert.Contains(t, steps[0].Line, "the monkey")
	assert.Contains(t, listCreatureIDs(decodePicture(t, steps[0])), "monkey")
}

func TestSeatHidesThePoseAndTheHeldProp(t *testing.T) {
	t.Parallel()
	terms := loadTestCatalog(t).vocabulary

	seated := picture{Scene: book.Scene{
		Seat: "rocket", Figures: []book.Figure{{Role: book.RoleChild, Pose: "hug", HeldProp: "teddy"}},
	}}

	assert.Empty(t, terms.listVisibleTerms(subjectAction, seated))
	assert.Empty(t, terms.listVisibleTerms(subjectObject, seated))
}

func TestNoActivityRepeatsAPictureWithAnyPlot(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	for _, listed := range catalog.writer.ListPlots() {
		pages := writePages(t, catalog, listed.ID)

		for _, source := range catalog.activities {
			pictureKeys := map[string]bool{}
			for _, step := range renderActivity(t, catalog, source.ID, buildProfile(book.English), pages) {
				pictureKeys[step.PictureKey] = true
			}
			assert.Len(t, pictureKeys, len(source.Steps), "%s with %s", source.ID, listed.ID)
		}
	}
}

func TestStepsNameAndDrawEachPersonInTurn(t *testing.T) {
	t.Parallel()
	pet := buildPerson("Bruno")
	pet.Avatar = &book.Avatar{Animal: "puppy"}

	steps := renderActivity(t, loadTestCatalog(t), "hello", buildProfile(book.English, buildPerson("Ammamma"), pet), nil)

	assert.Contains(t, steps[0].Line, "Ammamma")
	assert.Contains(t, steps[1].Line, "Bruno")
	assert.Equal(t, []book.Avatar{*pet.Avatar}, decodePicture(t, steps[1]).Sheet.People)
}

func TestCreaturePlaysThePersonOfAProfileWithoutPeople(t *testing.T) {
	t.Parallel()

	steps := renderActivity(t, loadTestCatalog(t), "hello", buildProfile(book.English), nil)

	assert.Contains(t, steps[0].Line, "Bear")
	assert.Equal(t, []book.Avatar{{Animal: "bear"}}, decodePicture(t, steps[0]).Sheet.People)
}

func TestDrawnWordStepTakesAFamiliarWordThatItCanAddToThePicture(t *testing.T) {
	t.Parallel()
	child := buildProfile(book.English, buildWord("uh-oh!"), buildWord("drum"), buildWord("kite"))

	step := renderActivity(t, loadTestCatalog(t), "this-or-that", child, nil)[1]

	assert.Equal(t, "Here’s ‘kite’, and here’s a drum. Which do you choose?", step.Line)
	assert.Contains(t, decodePicture(t, step).Scene.Figures, book.Figure{Prop: "kite"})
}

func TestWordStepTakesAWordThatCannotBeDrawnWithoutDoublingPunctuation(t *testing.T) {
	t.Parallel()

	steps := renderActivity(t, loadTestCatalog(t), "roll-the-ball", buildProfile(book.English, buildWord("uh-oh!")), nil)

	assert.Equal(t, "I’m rolling you a word: ‘uh-oh’. Roll one back!", steps[2].Line)
}

func TestLineUsesTheSpellingOfItsLanguage(t *testing.T) {
	t.Parallel()
	child := buildProfile(book.Hindi, buildPerson("Nani"))
	child.NameByLanguage.Hi, child.Items[0].LabelByLanguage.Hi = "मीरा", "नानी"

	steps := renderActivity(t, loadTestCatalog(t), "knock-knock", child, nil)

	assert.Contains(t, steps[0].Line, "अब मीरा की बारी")
	assert.Contains(t, steps[3].Line, "नानी")
}

func TestFrenchLineElidesBeforeAVowel(t *testing.T) {
	t.Parallel()
	child := buildProfile(book.French)
	child.DisplayName = "Inès"

	steps := renderActivity(t, loadTestCatalog(t), "knock-knock", child, nil)

	assert.Contains(t, steps[0].Line, "Au tour d’Inès\u00A0!")
}

func TestNameWithTemplateSyntaxStaysText(t *testing.T) {
	t.Parallel()
	child := buildProfile(book.English)
	child.DisplayName = "{{.Item}}"

	steps := renderActivity(t, loadTestCatalog(t), "knock-knock", child, nil)

	assert.Contains(t, steps[0].Line, "Now it’s {{.Item}}’s turn!")
}

func TestDifferentStartsUseDifferentPeople(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	child := buildProfile(book.English, buildFamiliarItems()...)

	actual := map[string]bool{}
	for seed := range byte(16) {
		actual[catalog.buildCast(activity{}, child, uuid.UUID{seed}).takePerson().name.getText(book.English)] = true
	}

	assert.Equal(t, map[string]bool{"Ammamma": true, "Papa": true}, actual)
}

func TestEqualStartIDsGiveEqualSteps(t *testing.T) {
	t.Parallel()
	catalog := loadTestCatalog(t)
	child, startID := buildProfile(book.English, buildFamiliarItems()...), uuid.New()
	for _, source := range catalog.activities {
		expected, err := catalog.renderSteps(source, child, nil, startID)
		require.NoError(t, err)

		actual, err := catalog.renderSteps(source, child, nil, startID)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}
