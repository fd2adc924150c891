package talk

import (
	"context"
	"fmt"
	"io/fs"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/media"
	"lullaleaf/server/internal/raster"
)

const (
	// iconKeyPrefix changes whenever an activity's icon does, since clients cache pictures by key.
	iconKeyPrefix  = "talk-icons-v1"
	iconExtension  = ".png"
	iconSizePixels = 288
)

// NewIconGenerator returns the generator that draws the icon of each activity in catalog.
func NewIconGenerator(catalog *Catalog, artKit *kit.Kit) media.Generator {
	generateIcon := func(_ context.Context, name string) ([]byte, error) {
		source, err := catalog.findActivity(strings.TrimSuffix(name, iconExtension))
		if err != nil {
			return nil, fmt.Errorf("find talk icon %q: %w", name, fs.ErrNotExist)
		}
		return drawIcon(artKit, source.Icon)
	}
	return media.Generator{Prefix: iconKeyPrefix, CacheSize: len(catalog.activities), Generate: generateIcon}
}

func formatIconKey(activityID string) string {
	return iconKeyPrefix + "/" + activityID + iconExtension
}

// drawIcon returns icon as a square transparent PNG.
func drawIcon(artKit *kit.Kit, icon book.Figure) ([]byte, error) {
	parts := artKit.NewPartReader()
	var sprite figure.Sprite
	if icon.Creature != "" {
		sprite = figure.NewBuilder(parts).BuildAnimal(icon.Creature, icon.Mood)
	} else {
		sprite = figure.NewBuilder(parts).BuildProp(icon.Prop)
	}
	if err := parts.Err(); err != nil {
		return nil, fmt.Errorf("draw talk icon: %w", err)
	}
	bounds := sprite.Drawing.Bounds()
	viewport := raster.Circle{Point: bounds.Center(), Radius: max(bounds.Width(), bounds.Height()) / 2}.Bounds()
	canvas := raster.NewCanvas(iconSizePixels, iconSizePixels)
	canvas.Render(sprite.Drawing, viewport)
	return canvas.EncodePNG()
}
