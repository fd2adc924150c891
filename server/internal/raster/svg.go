package raster

import (
	"bytes"
	"fmt"
)

const svgNamespace = "http://www.w3.org/2000/svg"

// EncodeSVG returns an SVG document that shows the viewport region of drawing, for comparison with
// other renderers.
func EncodeSVG(drawing Drawing, viewport Rect) []byte {
	var document bytes.Buffer
	fmt.Fprintf(&document, `<svg xmlns="%s" viewBox="%g %g %g %g">`,
		svgNamespace, viewport.Left, viewport.Top, viewport.Width(), viewport.Height())
	for index, shape := range drawing {
		paint := shape.color.String()
		if shape.gradient != nil {
			id := fmt.Sprintf("gradient-%d", index)
			writeGradient(&document, id, shape.gradient)
			paint = "url(#" + id + ")"
		}
		m := shape.matrix
		fmt.Fprintf(&document, `<path d="%s" transform="matrix(%g %g %g %g %g %g)" `,
			formatPath(shape.path), m.A, m.B, m.C, m.D, m.E, m.F)
		if shape.strokeWidth == 0 {
			fmt.Fprintf(&document, `fill="%s" fill-opacity="%g"/>`, paint, shape.opacity)
		} else {
			fmt.Fprintf(&document, `fill="none" stroke="%s" stroke-opacity="%g" stroke-width="%g" `+
				`stroke-linecap="round" stroke-linejoin="round"/>`, paint, shape.opacity, shape.strokeWidth)
		}
	}
	document.WriteString("</svg>")
	return document.Bytes()
}

func writeGradient(document *bytes.Buffer, id string, definition *gradient) {
	start, end := definition.start, definition.end
	name, geometry := "linearGradient", fmt.Sprintf(`x1="%g" y1="%g" x2="%g" y2="%g"`, start.X, start.Y, end.X, end.Y)
	if definition.radius > 0 {
		name, geometry = "radialGradient", fmt.Sprintf(`cx="%g" cy="%g" r="%g"`, start.X, start.Y, definition.radius)
	}
	fmt.Fprintf(document, `<%s id="%s" gradientUnits="userSpaceOnUse" %s>`, name, id, geometry)
	for _, stop := range definition.stops {
		fmt.Fprintf(document, `<stop offset="%g" stop-color="%s" stop-opacity="%g"/>`, stop.offset, stop.color, stop.opacity)
	}
	fmt.Fprintf(document, "</%s>", name)
}
