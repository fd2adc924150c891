package raster

import (
	"math"

	"github.com/srwiley/rasterx"
)

// Matrix is a 2D affine transform. Chained operations apply right to left, as in SVG.
type Matrix = rasterx.Matrix2D

// Identity is the transform that has no effect.
var Identity = rasterx.Identity

// Point is a position in user units. Y increases downwards.
type Point struct {
	X, Y float64
}

// Transform returns p mapped by matrix.
func (p Point) Transform(matrix Matrix) Point {
	x, y := matrix.Transform(p.X, p.Y)
	return Point{X: x, Y: y}
}

// Rect is an axis-aligned rectangle in user units.
type Rect struct {
	Left, Top, Right, Bottom float64
}

// EmptyRect is the identity element of Rect.Union.
var EmptyRect = Rect{Left: math.Inf(1), Top: math.Inf(1), Right: math.Inf(-1), Bottom: math.Inf(-1)}

// Width returns the horizontal extent of r.
func (r Rect) Width() float64 { return r.Right - r.Left }

// Height returns the vertical extent of r.
func (r Rect) Height() float64 { return r.Bottom - r.Top }

// Center returns the midpoint of r.
func (r Rect) Center() Point { return Point{X: (r.Left + r.Right) / 2, Y: (r.Top + r.Bottom) / 2} }

// Union returns the smallest rectangle that contains r and other.
func (r Rect) Union(other Rect) Rect {
	return Rect{
		Left: min(r.Left, other.Left), Top: min(r.Top, other.Top),
		Right: max(r.Right, other.Right), Bottom: max(r.Bottom, other.Bottom),
	}
}

// Overlaps reports whether r and other have a common interior point.
func (r Rect) Overlaps(other Rect) bool {
	return r.Left < other.Right && other.Left < r.Right && r.Top < other.Bottom && other.Top < r.Bottom
}

// Contains reports whether other lies entirely inside r.
func (r Rect) Contains(other Rect) bool { return r.Union(other) == r }

// Translate returns r moved by offset.
func (r Rect) Translate(offset Point) Rect {
	return Rect{Left: r.Left + offset.X, Top: r.Top + offset.Y, Right: r.Right + offset.X, Bottom: r.Bottom + offset.Y}
}

// Expand returns r with each edge moved outwards by margin.
func (r Rect) Expand(margin float64) Rect {
	return Rect{Left: r.Left - margin, Top: r.Top - margin, Right: r.Right + margin, Bottom: r.Bottom + margin}
}

// Transform returns the bounding box of r mapped by matrix.
func (r Rect) Transform(matrix Matrix) Rect {
	bounds := EmptyRect
	for _, corner := range []Point{{r.Left, r.Top}, {r.Right, r.Top}, {r.Left, r.Bottom}, {r.Right, r.Bottom}} {
		bounds = bounds.includePoint(corner.Transform(matrix))
	}
	return bounds
}

func (r Rect) includePoint(point Point) Rect {
	return r.Union(Rect{Left: point.X, Top: point.Y, Right: point.X, Bottom: point.Y})
}

// Circle is a disc in user units.
type Circle struct {
	Point
	Radius float64
}

// Bounds returns the bounding box of c.
func (c Circle) Bounds() Rect { return EmptyRect.includePoint(c.Point).Expand(c.Radius) }

// Transform returns c mapped by matrix, which must scale both axes equally.
func (c Circle) Transform(matrix Matrix) Circle {
	return Circle{Point: c.Point.Transform(matrix), Radius: c.Radius * GetScale(matrix)}
}

// GetScale returns the factor by which matrix scales lengths, as the geometric mean of both axes.
func GetScale(matrix Matrix) float64 {
	return math.Sqrt(math.Abs(matrix.A*matrix.D - matrix.B*matrix.C))
}
