package pdf

import (
	"github.com/go-text/typesetting/font"

	"lullaleaf/server/internal/book"
)

// Lengths are in points, with the origin at the top left corner of the page.
const (
	millimetre = 72 / 25.4
	pageWidth  = 595.0
	pageHeight = 842.0
)

type rectangle struct{ x, y, width, height float64 }

// newCenteredRectangle returns a horizontally centred rectangle. Its parameters are in millimetres.
func newCenteredRectangle(top, width, height float64) rectangle {
	return rectangle{
		x:      (pageWidth - width*millimetre) / 2,
		y:      top * millimetre,
		width:  width * millimetre,
		height: height * millimetre,
	}
}

// Nothing is drawn outside cardBox, which leaves the 10 mm margin that a home printer needs.
var (
	cardBox         = newCenteredRectangle(10, 190, 277)
	titleBox        = newCenteredRectangle(12.5, 170, 23)
	coverPictureBox = newCenteredRectangle(39, 164, 202)
	narrationBox    = newCenteredRectangle(246, 170, 34)
	pageNumberBox   = newCenteredRectangle(280.5, 20, 5)
)

type rgbColor struct{ red, green, blue int }

var (
	cardColor       = rgbColor{0xF8, 0xEF, 0xDF}
	borderColor     = rgbColor{0xFF, 0xFF, 0xFF}
	titleColor      = rgbColor{0xC9, 0x40, 0x5F}
	narrationColor  = rgbColor{0x3E, 0x30, 0x2C}
	pageNumberColor = rgbColor{0x80, 0x64, 0x5A}
)

type textStyle struct {
	// fontPaths is in order of preference. fallbackFontPaths follows it.
	fontPaths []string
	weight    font.Weight
	// maxFontSize applies unless the text has to shrink to fit its box.
	maxFontSize float64
	// lineSpacing is the line height as a multiple of the font size.
	lineSpacing float64
	color       rgbColor
}

var pageNumberStyle = textStyle{
	fontPaths:   []string{balooMediumPath},
	weight:      font.WeightMedium,
	maxFontSize: 9,
	lineSpacing: 1,
	color:       pageNumberColor,
}

func getTitleStyle(language book.Language) textStyle {
	style := textStyle{
		fontPaths:   []string{balooBoldPath, malayalamBoldPath, maliMediumPath},
		weight:      font.WeightBold,
		maxFontSize: 36,
		lineSpacing: 1.3,
		color:       titleColor,
	}
	if language == book.Malayalam {
		style.fontPaths = []string{malayalamBoldPath, balooBoldPath, maliMediumPath}
		style.maxFontSize, style.lineSpacing = 30, 1.45
	}
	return style
}

func getNarrationStyle(language book.Language) textStyle {
	style := textStyle{weight: font.WeightMedium, color: narrationColor}
	switch language {
	case book.Hindi:
		style.fontPaths = []string{balooMediumPath, maliMediumPath, malayalamMediumPath}
		style.maxFontSize, style.lineSpacing = 20, 1.6
	case book.Malayalam:
		style.fontPaths = []string{malayalamMediumPath, maliMediumPath, balooMediumPath}
		style.maxFontSize, style.lineSpacing = 17, 1.65
	default:
		style.fontPaths = []string{maliMediumPath, balooMediumPath, malayalamMediumPath}
		style.maxFontSize, style.lineSpacing = 18, 1.5
	}
	return style
}
