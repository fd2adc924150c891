package talk

import (
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

func formatPictureName(t testing.TB, source picture) string {
	t.Helper()
	key, err := formatPictureKey(source)
	require.NoError(t, err)
	return strings.TrimPrefix(key, pictureKeyPrefix+"/")
}

func FuzzParsePictureNameIsTheInverseOfFormatPictureKey(f *testing.F) {
	f.Add(formatPictureName(f, picture{
		Sheet: book.CharacterSheet{Child: kit.NewDefaultAvatar()},
		Scene: book.Scene{Figures: []book.Figure{{Prop: "kite"}}},
	}))
	for _, seed := range []string{"", ".jpg", "e30.jpg", "W10.jpg", "../\xff"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, name string) {
		source, err := parsePictureName(name)
		if err != nil {
			assert.ErrorIs(t, err, fs.ErrNotExist)
			return
		}
		expected := formatPictureName(t, source)

		actual, err := parsePictureName(expected)

		require.NoError(t, err)
		assert.Equal(t, expected, formatPictureName(t, actual))
	})
}
