// Package raster parses a subset of SVG into flat lists of shapes, and renders them to JPEG and PNG.
package raster

import (
	"fmt"
	"strconv"

	"github.com/srwiley/rasterx"
)

// Color is an opaque sRGB color.
type Color struct {
	R, G, B uint8
}

// UnmarshalText parses the form #rrggbb.
func (c *Color) UnmarshalText(text []byte) error {
	if len(text) != len("#rrggbb") || text[0] != '#' {
		return fmt.Errorf("color %q does not have the form #rrggbb", text)
	}
	value, err := strconv.ParseUint(string(text[1:]), 16, 24)
	if err != nil {
		return fmt.Errorf("parse color %q: %w", text, err)
	}
	*c = Color{R: uint8(value >> 16), G: uint8(value >> 8), B: uint8(value)}
	return nil
}

// String returns the form #rrggbb.
func (c Color) String() string { return fmt.Sprintf("#%02x%02x%02x", c.R, c.G, c.B) }

// Luma returns the BT.601 brightness of c, from 0 to 255.
func (c Color) Luma() float64 { return 0.299*float64(c.R) + 0.587*float64(c.G) + 0.114*float64(c.B) }

// Mix interpolates from c at amount 0 to other at amount 1.
func (c Color) Mix(other Color, amount float64) Color {
	mixChannel := func(from, to uint8) uint8 {
		return uint8(float64(from) + (float64(to)-float64(from))*amount + 0.5)
	}
	return Color{R: mixChannel(c.R, other.R), G: mixChannel(c.G, other.G), B: mixChannel(c.B, other.B)}
}

// Multiply returns c darkened by other, as in the multiply blend mode.
func (c Color) Multiply(other Color) Color {
	multiplyChannel := func(first, second uint8) uint8 { return uint8((int(first)*int(second) + 127) / 255) }
	return Color{R: multiplyChannel(c.R, other.R), G: multiplyChannel(c.G, other.G), B: multiplyChannel(c.B, other.B)}
}

type gradientStop struct {
	offset  float64
	color   Color
	opacity float64
}

// gradient is radial around start when radius is positive, and otherwise linear from start to end.
type gradient struct {
	start, end Point
	radius     float64
	stops      []gradientStop
}

// Shape is one immutable filled or stroked path.
type Shape struct {
	path       rasterx.Path
	pathBounds Rect
	matrix     Matrix
	// strokeWidth is 0 for a fill.
	strokeWidth float64
	color       Color
	// gradient replaces color when it is not nil.
	gradient *gradient
	opacity  float64
}

func newShape(path rasterx.Path) Shape {
	return Shape{path: path, pathBounds: measurePath(path), matrix: Identity, opacity: 1}
}

func (s Shape) getBounds() Rect { return s.pathBounds.Expand(s.strokeWidth / 2).Transform(s.matrix) }

// Drawing is a list of shapes in paint order. Its methods never modify the receiver.
type Drawing []Shape

// NewEllipse returns the filled ellipse that is inscribed in bounds.
func NewEllipse(bounds Rect, color Color, opacity float64) Drawing {
	shape := newShape(buildEllipsePath(bounds.Center(), bounds.Width()/2, bounds.Height()/2))
	shape.color, shape.opacity = color, opacity
	return Drawing{shape}
}

// NewGlow returns a disc that fades from opacity at its center to transparent at its edge.
func NewGlow(circle Circle, color Color, opacity float64) Drawing {
	glow := NewEllipse(circle.Bounds(), color, opacity)
	glow[0].gradient = &gradient{
		start:  circle.Point,
		radius: circle.Radius,
		stops:  []gradientStop{{offset: 0, color: color, opacity: 1}, {offset: 1, color: color, opacity: 0}},
	}
	return glow
}

// Bounds returns a box that contains every control point of d.
func (d Drawing) Bounds() Rect {
	bounds := EmptyRect
	for _, shape := range d {
		bounds = bounds.Union(shape.getBounds())
	}
	return bounds
}

// Transform returns d mapped by matrix.
func (d Drawing) Transform(matrix Matrix) Drawing {
	result := make(Drawing, len(d))
	for index, shape := range d {
		shape.matrix = matrix.Mult(shape.matrix)
		result[index] = shape
	}
	return result
}

// MapColors returns d with mapColor applied to every solid color and gradient stop.
func (d Drawing) MapColors(mapColor func(Color) Color) Drawing {
	result := make(Drawing, len(d))
	for index, shape := range d {
		if shape.gradient == nil {
			shape.color = mapColor(shape.color)
		} else {
			shape.gradient = shape.gradient.mapColors(mapColor)
		}
		result[index] = shape
	}
	return result
}

func (g gradient) mapColors(mapColor func(Color) Color) *gradient {
	stops := make([]gradientStop, len(g.stops))
	for index, stop := range g.stops {
		stop.color = mapColor(stop.color)
		stops[index] = stop
	}
	g.stops = stops
	return &g
}

// RemoveSubpaths returns d without the subpaths whose bounding box overlaps region.
func (d Drawing) RemoveSubpaths(region Rect) Drawing {
	result := make(Drawing, len(d))
	for index, shape := range d {
		var remaining rasterx.Path
		for subpath := range iterateSubpaths(shape.path) {
			if !measurePath(subpath).Transform(shape.matrix).Overlaps(region) {
				remaining = append(remaining, subpath...)
			}
		}
		shape.path = remaining
		result[index] = shape
	}
	return result
}
