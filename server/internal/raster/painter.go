package raster

import (
	"math"

	freetype "github.com/golang/freetype/raster"
)

const gradientTableSize = 256

// getCoverage converts the 16-bit alpha of span to a weight from 0 to fullWeight.
func getCoverage(span freetype.Span) uint32 { return (span.Alpha + 0x80) >> 8 }

func (c *Canvas) fillSpan(span freetype.Span, source pixel) {
	source = source.toLanes().scaleToPixel(getCoverage(span))
	row := c.getRow(span.Y)[span.X0:span.X1]
	switch source.getAlpha() {
	case 0:
	case math.MaxUint8:
		for index := range row {
			row[index] = source
		}
	default:
		for index, destination := range row {
			row[index] = source.blendOver(destination)
		}
	}
}

type solidPainter struct {
	canvas *Canvas
	source pixel
}

func (p solidPainter) Paint(spans []freetype.Span, _ bool) {
	for _, span := range spans {
		p.canvas.fillSpan(span, p.source)
	}
}

type gradientPainter struct {
	canvas   *Canvas
	isRadial bool
	// toTable maps pixel coordinates to a space in which the table index is the distance from the
	// origin for a radial gradient, and x for a linear one.
	toTable Matrix
	table   [gradientTableSize]pixel
}

func newGradientPainter(canvas *Canvas, shape Shape, matrix Matrix) *gradientPainter {
	definition := shape.gradient
	painter := &gradientPainter{canvas: canvas, isRadial: definition.radius > 0}
	axis := Point{X: definition.end.X - definition.start.X, Y: definition.end.Y - definition.start.Y}
	if painter.isRadial {
		axis = Point{X: definition.radius}
	}
	fromUnitAxis := Matrix{A: axis.X, B: axis.Y, C: -axis.Y, D: axis.X, E: definition.start.X, F: definition.start.Y}
	painter.toTable = Identity.Scale(gradientTableSize, gradientTableSize).Mult(matrix.Mult(fromUnitAxis).Invert())
	for index := range painter.table {
		color, opacity := definition.interpolateStops(float64(index) / (gradientTableSize - 1))
		painter.table[index] = newPixel(color, opacity*shape.opacity)
	}
	return painter
}

func (g gradient) interpolateStops(offset float64) (color Color, opacity float64) {
	previous := g.stops[0]
	for _, next := range g.stops {
		if offset > previous.offset && offset < next.offset {
			amount := (offset - previous.offset) / (next.offset - previous.offset)
			return previous.color.Mix(next.color, amount), previous.opacity + (next.opacity-previous.opacity)*amount
		}
		if offset >= next.offset {
			previous = next
		}
	}
	return previous.color, previous.opacity
}

func (p *gradientPainter) getSource(position float64) pixel {
	return p.table[min(max(int(position), 0), gradientTableSize-1)]
}

func (p *gradientPainter) Paint(spans []freetype.Span, _ bool) {
	stepX, stepY := p.toTable.A, p.toTable.B
	for _, span := range spans {
		x, y := p.toTable.Transform(float64(span.X0)+0.5, float64(span.Y)+0.5)
		if !p.isRadial && stepX == 0 {
			// A vertical gradient is constant along a span.
			p.canvas.fillSpan(span, p.getSource(x))
			continue
		}
		coverage := getCoverage(span)
		row := p.canvas.getRow(span.Y)[span.X0:span.X1]
		for index, destination := range row {
			position := x
			if p.isRadial {
				position = math.Sqrt(x*x + y*y)
			}
			source := p.getSource(position)
			if coverage != fullWeight {
				source = source.toLanes().scaleToPixel(coverage)
			}
			row[index] = source.blendOver(destination)
			x, y = x+stepX, y+stepY
		}
	}
}
