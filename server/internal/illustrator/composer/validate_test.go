package composer_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/picturetest"
)

func newValidScene() book.Scene {
	scene := newScene(newChild("stand"), book.Figure{Prop: "egg"}, companion)
	scene.People, scene.Extras = []book.PersonFigure{newPerson(0, "wave")}, []book.Figure{{Creature: "lion", Mood: "calm"}}
	return scene
}

func TestValidateSceneAcceptsAValidScene(t *testing.T) {
	t.Parallel()

	assert.NoError(t, composer.ValidateScene(picturetest.LoadKit(t), newValidScene()))
}

func TestValidateSceneStatesWhatToChange(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		expected    string
		modifyScene func(*book.Scene)
	}{
		{`shot "far" is not valid: use one of close, medium, wide`, func(s *book.Scene) { s.Shot = "far" }},
		{`setting "castle" is not valid`, func(s *book.Scene) { s.Setting = "castle" }},
		{`weather "fog" is not valid`, func(s *book.Scene) { s.Weather = "fog" }},
		{`figures[0]: pose "embrace-partner" is not valid`, func(s *book.Scene) { s.Figures[0].Pose = "embrace-partner" }},
		{`figures[0]: with heldProp "ball": pose "stand" is not valid`, func(s *book.Scene) { s.Figures[0].HeldProp = "ball" }},
		{`figures[1]: prop "unicorn" is not valid`, func(s *book.Scene) { s.Figures[1].Prop = "unicorn" }},
		{`figures[1]: 2 of role, creature and prop are set`, func(s *book.Scene) { s.Figures[1].Creature = "lion" }},
		{`figures[2]: mood "" is not valid`, func(s *book.Scene) { s.Figures[2].Mood = "" }},
		{`figures[2]: heldProp "ball" needs role child`, func(s *book.Scene) { s.Figures[2].HeldProp = "ball" }},
		{`figures has 0 entries with role child`, func(s *book.Scene) { s.Figures = s.Figures[1:] }},
		{`figures has 5 entries: list at most 4`, func(s *book.Scene) { s.Figures = slices.Concat(s.Figures, s.Extras, s.Extras) }},
		{`people has 4 entries: list at most 3`, func(s *book.Scene) { s.People = slices.Repeat(s.People, 4) }},
		{`people[0]: pose "cheer" is not valid`, func(s *book.Scene) { s.People[0].Pose = "cheer" }},
		{`extras[0]: role "companion" is not allowed`, func(s *book.Scene) { s.Extras[0] = companion }},
		{`give both the same pose`, func(s *book.Scene) { s.People[0].Pose = "embrace" }},
		{`"hand-in-hand" has no partner`, func(s *book.Scene) { s.Figures[0].Pose = "hand-in-hand" }},
		{`pose "embrace" is not possible in seat "bus"`, func(s *book.Scene) { s.Seat, s.Figures[0].Pose = "bus", "embrace" }},
		{`puts figures on the track`, func(s *book.Scene) { s.Setting = "railway" }},
		{`on the platform`, func(s *book.Scene) { s.Setting, s.Seat = "station", "steam-train" }},
		{`seat "boat" has no water`, func(s *book.Scene) { s.Seat = "boat" }},
		{`use an outdoor setting`, func(s *book.Scene) { s.Setting, s.Seat = "kitchen", "rocket" }},
		{`seat "bed" is outdoors`, func(s *book.Scene) { s.Seat = "bed" }},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			t.Parallel()
			scene := newValidScene()
			testCase.modifyScene(&scene)

			err := composer.ValidateScene(picturetest.LoadKit(t), scene)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}
