// Package picturetest inspects drawings in tests.
package picturetest

import (
	"bytes"
	"image/color"
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

// LoadKit returns the embedded kit.
func LoadKit(t testing.TB) *kit.Kit {
	t.Helper()
	artKit, err := kit.Load()
	require.NoError(t, err)
	return artKit
}

// SamplePixels renders drawing and returns the pixels inside circle.
func SamplePixels(drawing raster.Drawing, circle raster.Circle) []color.RGBA {
	const radius = 32
	canvas := raster.NewCanvas(2*radius, 2*radius)
	canvas.Render(drawing, circle.Bounds())
	rendered := canvas.ToImage()
	var pixels []color.RGBA
	for y := range 2 * radius {
		for x := range 2 * radius {
			if math.Hypot(float64(x-radius)+0.5, float64(y-radius)+0.5) < radius-1 {
				pixels = append(pixels, rendered.RGBAAt(x, y))
			}
		}
	}
	return pixels
}

// MeasureDifference returns the share of the pixels inside circle that differ between two drawings.
// With a nil drawing, that is the share that the other one covers.
func MeasureDifference(first, second raster.Drawing, circle raster.Circle) float64 {
	firstPixels, secondPixels := SamplePixels(first, circle), SamplePixels(second, circle)
	differenceCount := 0
	for index := range firstPixels {
		if firstPixels[index] != secondPixels[index] {
			differenceCount++
		}
	}
	return float64(differenceCount) / float64(len(firstPixels))
}

// ListColors returns the distinct colors of drawing.
func ListColors(drawing raster.Drawing) []raster.Color {
	var colors []raster.Color
	drawing.MapColors(func(current raster.Color) raster.Color {
		if !slices.Contains(colors, current) {
			colors = append(colors, current)
		}
		return current
	})
	return colors
}

// ListMissingParts returns those of partPaths whose outlines are not all in drawing. Position and
// color are ignored.
func ListMissingParts(t testing.TB, drawing raster.Drawing, partPaths ...string) []string {
	t.Helper()
	parts := LoadKit(t).NewPartReader()
	outlines := listOutlines(drawing)
	var missing []string
	for _, path := range partPaths {
		if slices.ContainsFunc(listOutlines(parts.ReadPart(path)), func(outline string) bool { return !slices.Contains(outlines, outline) }) {
			missing = append(missing, path)
		}
	}
	require.NoError(t, parts.Err())
	return missing
}

// listOutlines returns the untransformed path data of each shape.
func listOutlines(drawing raster.Drawing) []string {
	var outlines []string
	for _, element := range bytes.Split(raster.EncodeSVG(drawing, raster.Rect{}), []byte(`<path d="`))[1:] {
		outline, _, _ := bytes.Cut(element, []byte(`"`))
		outlines = append(outlines, string(outline))
	}
	return outlines
}

// SortLumas returns the luma of each pixel, in ascending order.
func SortLumas(pixels []color.RGBA) []float64 {
	lumas := make([]float64, len(pixels))
	for index, pixel := range pixels {
		lumas[index] = raster.Color{R: pixel.R, G: pixel.G, B: pixel.B}.Luma()
	}
	slices.Sort(lumas)
	return lumas
}
