package talk

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"io/fs"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator"
	"lullaleaf/server/internal/media"
)

const (
	// pictureKeyPrefix changes whenever the kit is redrawn, since clients cache pictures by key.
	pictureKeyPrefix = "talk-pictures-v1"
	pictureExtension = ".jpg"
	pictureCacheSize = 64
)

// picture is the illustrator's complete input for one page. It holds kit ids and no names.
type picture struct {
	Sheet book.CharacterSheet `json:"sheet"`
	Scene book.Scene          `json:"scene"`
}

// NewPictureGenerator returns the generator that draws the picture that a media key encodes. No file
// is stored for a start.
func NewPictureGenerator(storyIllustrator *illustrator.Illustrator) media.Generator {
	drawPicture := func(ctx context.Context, name string) ([]byte, error) {
		source, err := parsePictureName(name)
		if err != nil {
			return nil, err
		}
		illustration, err := storyIllustrator.IllustratePage(ctx, source.Sheet, source.Scene)
		return illustration.Image, err
	}
	return media.Generator{Prefix: pictureKeyPrefix, CacheSize: pictureCacheSize, Generate: drawPicture}
}

func formatPictureKey(source picture) (string, error) {
	encoded, err := json.Marshal(source)
	return pictureKeyPrefix + "/" + base64.RawURLEncoding.EncodeToString(encoded) + pictureExtension, err
}

// parsePictureName is the inverse of formatPictureKey for a key without its prefix.
func parsePictureName(name string) (picture, error) {
	var parsed picture
	encoded, err := base64.RawURLEncoding.DecodeString(strings.TrimSuffix(name, pictureExtension))
	if err != nil || json.Unmarshal(encoded, &parsed) != nil {
		return picture{}, fmt.Errorf("parse talk picture name: %w", fs.ErrNotExist)
	}
	return parsed, nil
}
