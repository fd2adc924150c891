package raster_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/raster"
)

func buildDocument(content string) []byte {
	return []byte(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">` + content + `</svg>`)
}

func parseContent(t *testing.T, content string) raster.Drawing {
	t.Helper()
	drawing, err := raster.ParseSVG(buildDocument(content))
	require.NoError(t, err)
	return drawing
}

func TestParseSVGNamesTheUnsupportedFeature(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		`<text/>`:                              "<text>: unsupported element",
		`<circle r="1" filter="url(#blur)"/>`:  `unsupported attribute "filter"`,
		`<circle r="1" fill="red"/>`:           `color "red"`,
		`<circle r="1" fill="url(#missing)"/>`: "gradient url(#missing) is undefined",
		`<circle r="1" transform="skewX(3)"/>`: "unsupported transform skewX(3)",
		`<circle r="1" stroke="#000000"/>`:     "attribute stroke-linecap",
		`<circle r="1em"/>`:                    `"1em"`,
		`<linearGradient id="a"/>`:             "attribute gradientUnits",
		`<stop/>`:                              "stop is outside a gradient",
		`<g>`:                                  "decode XML",
	} {
		t.Run(expected, func(t *testing.T) {
			t.Parallel()

			_, err := raster.ParseSVG(buildDocument(content))

			assert.ErrorContains(t, err, expected)
		})
	}
}

func TestParseSVGAppliesNestedTransformsFromTheInsideOut(t *testing.T) {
	t.Parallel()

	drawing := parseContent(t, `<g transform="translate(10 20)"><rect width="5" height="5" transform="scale(2 4)"/></g>`)

	assert.Equal(t, raster.Rect{Left: 10, Top: 20, Right: 20, Bottom: 40}, drawing.Bounds())
}

func TestEncodeSVGWritesEachPathCommandOnce(t *testing.T) {
	t.Parallel()
	drawing := parseContent(t, `<path d="M1 1c1 0 2 1 2 2l-2 0Z" fill="#102030"/>`)

	actual := raster.EncodeSVG(drawing, viewport)

	assert.Contains(t, string(actual), `d="M 1.00 1.00C 2.00 1.00 3.00 2.00 3.00 3.00L 1.00 3.00Z"`)
}

func FuzzParseSVGDoesNotPanic(f *testing.F) {
	for _, seed := range []string{
		`<g transform="translate(1 2) rotate(3) scale(4)"><circle r="1" fill="#102030"/></g>`,
		`<path d="M0 0 L1 1 Q2 2 3 3 C1 2 3 4 5 6 A1 1 0 0 1 9 9 Z" fill="#000000"/>`,
		`<rect width="2" height="2" rx="9" fill="url(#a)"/>`,
		`<path d="M" fill="#"/>`, `<g transform="scale("/>`, `<stop/>`, "",
	} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, content string) {
		assert.NotPanics(t, func() { _, _ = raster.ParseSVG(buildDocument(content)) })
	})
}
