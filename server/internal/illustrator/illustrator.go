// Package illustrator draws the pages, covers and portraits of stories from the embedded kit.
package illustrator

import (
	"context"
	"errors"
	"fmt"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

// The size of a page image, in pixels.
const (
	PageWidth  = 1440
	PageHeight = 2880
)

const (
	thumbnailFactor = 4
	jpegQuality     = 80
)

// Illustrator is safe for concurrent use. Equal inputs give equal bytes.
type Illustrator struct {
	kit *kit.Kit
	// fineGrain is for the small images, in which pageGrain would look like noise.
	pageGrain, fineGrain *raster.Grain
}

// New returns an Illustrator for the embedded kit.
func New() (*Illustrator, error) {
	artKit, err := kit.Load()
	if err != nil {
		return nil, err
	}
	return &Illustrator{kit: artKit, pageGrain: raster.NewGrain(3), fineGrain: raster.NewGrain(1.2)}, nil
}

// ValidateAvatar returns a *kit.InvalidIDError for the first field of avatar that cannot be drawn.
func (i *Illustrator) ValidateAvatar(avatar book.Avatar) error { return i.kit.ValidateAvatar(avatar) }

// ValidateScene returns every unknown id, impossible combination and broken staging rule of scene.
func (i *Illustrator) ValidateScene(scene book.Scene) error {
	return composer.ValidateScene(i.kit, scene)
}

// IllustratePage returns scene as a 1440×2880 JPEG with paper grain, and as a 360×720 thumbnail.
func (i *Illustrator) IllustratePage(ctx context.Context, sheet book.CharacterSheet, scene book.Scene) (book.Illustration, error) {
	if err := acquireBackgroundSlot(ctx); err != nil {
		return book.Illustration{}, fmt.Errorf("wait to illustrate page: %w", err)
	}
	defer releaseBackgroundSlot()

	page, err := composer.ComposePage(i.kit, sheet, scene)
	if err != nil {
		return book.Illustration{}, fmt.Errorf("compose page: %w", err)
	}
	canvas := acquirePageCanvas()
	defer releasePageCanvas(canvas)
	canvas.Render(page.Drawing, stage.Page)
	image, imageErr := canvas.EncodeJPEG(i.pageGrain, jpegQuality)
	thumbnail, thumbnailErr := canvas.Downsample(thumbnailFactor).EncodeJPEG(i.fineGrain, jpegQuality)
	return book.Illustration{Image: image, Thumbnail: thumbnail}, errors.Join(imageErr, thumbnailErr)
}
