package raster_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/raster"
)

const (
	redSquare      = `<rect x="10" y="10" width="20" height="20" fill="#ff0000"/>`
	greyBackground = `<rect width="100" height="100" fill="#808080"/>`
	gradientStops  = `<stop offset="0" stop-color="#000000"/><stop offset="1" stop-color="#ff0000"/>`
	gradientSquare = `<rect width="100" height="100" fill="url(#a)"/>`
	linearGradient = `<linearGradient id="a" gradientUnits="userSpaceOnUse" y2="100">` + gradientStops + `</linearGradient>`
	radialGradient = `<radialGradient id="a" gradientUnits="userSpaceOnUse" r="50">` + gradientStops + `</radialGradient>`
)

var (
	viewport = raster.Rect{Right: 100, Bottom: 100}
	red      = color.RGBA{R: 255, A: 255}
)

func renderCanvas(drawing raster.Drawing) *raster.Canvas {
	canvas := raster.NewCanvas(100, 100)
	canvas.Render(drawing, viewport)
	return canvas
}

func renderImage(drawing raster.Drawing) *image.RGBA { return renderCanvas(drawing).ToImage() }

func TestRenderFillsOnlyTheInsideOfAShape(t *testing.T) {
	t.Parallel()

	actual := renderImage(parseContent(t, redSquare))

	assert.Equal(t, red, actual.RGBAAt(10, 29))
	assert.Zero(t, actual.RGBAAt(9, 30))
}

func TestRenderFillsOverlappingSubpathsWithTheNonZeroRule(t *testing.T) {
	t.Parallel()

	actual := renderImage(parseContent(t, `<path d="M0 0L60 0L60 60L0 60ZM40 40L90 40L90 90L40 90Z" fill="#ff0000"/>`))

	assert.Equal(t, red, actual.RGBAAt(50, 50))
}

func TestRenderBlendsATranslucentFill(t *testing.T) {
	t.Parallel()

	actual := renderImage(parseContent(t, redSquare+`<rect width="50" height="50" fill="#0000ff" fill-opacity="0.5"/>`))

	assert.Equal(t, color.RGBA{R: 127, B: 128, A: 255}, actual.RGBAAt(20, 20))
}

func TestRenderScalesTheStrokeWidthWithTheTransform(t *testing.T) {
	t.Parallel()
	line := parseContent(t, `<path d="M2 10L18 10" fill="none" stroke="#ff0000" stroke-width="4"
		stroke-linecap="round" stroke-linejoin="round"/>`)

	actual := renderImage(line.Transform(raster.Identity.Scale(5, 5)))

	assert.Equal(t, red, actual.RGBAAt(50, 41))
	assert.Zero(t, actual.RGBAAt(50, 38))
}

func TestRenderTransformsAGradientWithItsShape(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		gradient    string
		matrix      raster.Matrix
		expectedRed float64
	}{
		"vertical": {linearGradient, raster.Identity.Scale(2, 2), 0.2 * 255},
		"rotated":  {linearGradient, raster.Matrix{B: 1, C: 1}, 0.3 * 255},
		"radial":   {radialGradient, raster.Identity.Scale(2, 2), 0.5 * 255},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			drawing := parseContent(t, testCase.gradient+gradientSquare)

			actual := renderImage(drawing.Transform(testCase.matrix))

			assert.InDelta(t, testCase.expectedRed, actual.RGBAAt(30, 40).R, 3)
		})
	}
}

func TestRenderLeavesNothingOfThePreviousDrawing(t *testing.T) {
	t.Parallel()
	canvas := renderCanvas(parseContent(t, greyBackground))
	drawing := parseContent(t, redSquare)

	canvas.Render(drawing, viewport)

	assert.Equal(t, renderImage(drawing), canvas.ToImage())
}

func TestMapColorsDoesNotModifyTheOriginalGradient(t *testing.T) {
	t.Parallel()
	original := parseContent(t, linearGradient+gradientSquare)
	expected := renderImage(original)

	mapped := original.MapColors(func(raster.Color) raster.Color { return raster.Color{R: 255} })

	assert.Equal(t, red, renderImage(mapped).RGBAAt(50, 5))
	assert.Equal(t, expected, renderImage(original))
}

func TestRemoveSubpathsKeepsTheSubpathsOutsideTheRegion(t *testing.T) {
	t.Parallel()
	drawing := parseContent(t, `<path d="M0 0L20 0L20 20L0 20ZM60 0L80 0L80 20L60 20Z" fill="#ff0000"/>`)

	actual := renderImage(drawing.RemoveSubpaths(raster.Rect{Right: 10, Bottom: 10}))

	assert.Zero(t, actual.RGBAAt(15, 15))
	assert.Equal(t, red, actual.RGBAAt(70, 15))
}

func TestDownsampleAveragesEachBlock(t *testing.T) {
	t.Parallel()
	canvas := renderCanvas(parseContent(t, greyBackground+`<rect width="1" height="100" fill="#008040"/>`))

	actual := canvas.Downsample(4).ToImage()

	assert.Equal(t, color.RGBA{R: 96, G: 128, B: 112, A: 255}, actual.RGBAAt(0, 0))
}

func TestEncodeJPEGAddsGrainWithoutChangingTheMedianLuma(t *testing.T) {
	t.Parallel()
	canvas := renderCanvas(parseContent(t, greyBackground))

	file, err := canvas.EncodeJPEG(raster.NewGrain(3), 100)

	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(file))
	require.NoError(t, err)
	firstRow := slices.Sorted(slices.Values(decoded.(*image.YCbCr).Y[:100]))
	assert.InDelta(t, 128, firstRow[50], 1)
	assert.Greater(t, firstRow[99]-firstRow[0], uint8(6))
}
