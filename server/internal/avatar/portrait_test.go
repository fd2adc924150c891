package avatar

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzParseNameIsTheInverseOfFormatKey(f *testing.F) {
	for _, seed := range []string{
		"portrait_child_tone-5_curls_black_dress_yellow_round-glasses_bindi.png",
		"head_elder_tone-1_bun_white_sari_teal.png", "body_puppy.png", "body_.png", "portrait.png", "",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, name string) {
		pictureView, avatar, err := parseName(name)

		if err != nil {
			assert.ErrorIs(t, err, fs.ErrNotExist)
		} else {
			assert.Equal(t, keyPrefix+"/"+name, formatKey(pictureView, avatar))
		}
	})
}
