package apitest

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"

	"lullaleaf/server/internal/book"
)

// blankIllustrator implements generation.Illustrator at no CPU cost.
type blankIllustrator struct{}

func (blankIllustrator) IllustratePage(
	context.Context, book.CharacterSheet, book.Scene,
) (book.Illustration, error) {
	picture, err := encodeBlankJPEG()
	return book.Illustration{Image: picture, Thumbnail: picture}, err
}

func (blankIllustrator) IllustrateCover(context.Context, book.CharacterSheet, []book.Scene) ([]byte, error) {
	return encodeBlankJPEG()
}

func encodeBlankJPEG() ([]byte, error) {
	var buffer bytes.Buffer
	err := jpeg.Encode(&buffer, image.NewRGBA(image.Rect(0, 0, 16, 32)), nil)
	return buffer.Bytes(), err
}
