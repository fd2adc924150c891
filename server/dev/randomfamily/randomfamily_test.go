package randomfamily_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/dev/randomfamily"
	"lullaleaf/server/internal/illustrator/picturetest"
)

func TestEqualSeedsGenerateEqualFamilies(t *testing.T) {
	t.Parallel()
	artKit := picturetest.LoadKit(t)
	expected := randomfamily.New(artKit, 7).GenerateCharacterSheet()

	actual := randomfamily.New(artKit, 7).GenerateCharacterSheet()

	assert.Equal(t, expected, actual)
}

func TestGeneratedPeopleAreValid(t *testing.T) {
	t.Parallel()
	artKit := picturetest.LoadKit(t)
	generator := randomfamily.New(artKit, 1)

	for range 200 {
		assert.NoError(t, artKit.ValidateAvatar(generator.GeneratePerson()))
	}
}
