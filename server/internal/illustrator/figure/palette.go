package figure

import (
	"maps"
	"math"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

const (
	// minHairDistance is the RGB distance below which hair blends with skin.
	minHairDistance = 48
	// darkHairLuma excludes blond and red hair, which would change hue if darkened.
	darkHairLuma  = 100
	hairShadeStep = 0.06
	// deepSkinLuma is the skin luma below which a closed eye needs a lighter eyelid to be legible.
	deepSkinLuma       = 85
	eyelidHighlightMix = 0.4
)

var (
	hairSlots       = []string{"hair", "hairShade", "brow"}
	eyelidHighlight = raster.Color{R: 0xd8, G: 0x9c, B: 0x74}
)

// buildPalette returns the colors of avatar. It darkens brown hair that would blend with the skin, and
// never changes the skin.
func (b Builder) buildPalette(avatar book.Avatar) kit.Palette {
	palettes := b.parts.Palettes
	palette := maps.Clone(palettes.SkinTones[avatar.SkinTone])
	maps.Copy(palette, palettes.HairColors[avatar.HairColor])
	maps.Copy(palette, palettes.OutfitColors[avatar.OutfitColor])
	for palette["hair"].Luma() < darkHairLuma && measureDistance(palette["hair"], palette["skin"]) < minHairDistance {
		for _, slot := range hairSlots {
			palette[slot] = palette[slot].Mix(raster.Color{}, hairShadeStep)
		}
	}
	return palette
}

// buildExpressionPalette returns palette with the eyelid highlight strengthened for deep skin tones.
func buildExpressionPalette(palette kit.Palette) kit.Palette {
	if palette["skin"].Luma() >= deepSkinLuma {
		return palette
	}
	result := maps.Clone(palette)
	result["skinLight"] = palette["skinLight"].Mix(eyelidHighlight, eyelidHighlightMix)
	return result
}

func measureDistance(first, second raster.Color) float64 {
	red, green, blue := float64(first.R)-float64(second.R), float64(first.G)-float64(second.G), float64(first.B)-float64(second.B)
	return math.Sqrt(red*red + green*green + blue*blue)
}

// readPersonPart returns the part at people/path with each key color replaced from palette.
func (b Builder) readPersonPart(path string, palette kit.Palette) raster.Drawing {
	colorByKey := make(map[raster.Color]raster.Color, len(palette))
	for slot, key := range b.parts.Palettes.Keys {
		colorByKey[key] = palette[slot]
	}
	return b.parts.ReadPart("people/" + path).MapColors(func(color raster.Color) raster.Color {
		if replacement, isKey := colorByKey[color]; isKey {
			return replacement
		}
		return color
	})
}
