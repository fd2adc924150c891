// Package stage arranges sprites on a page. It searches for the positions, sizes and directions of
// lowest cost, where covering a face, hiding a figure and shrinking the group each have a cost.
//
// Stage units are the sprites' own units, with y = 0 on the ground line of the main row.
package stage

import (
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/raster"
)

// Layer is the first key of the paint order. The second is the y of the actor's origin.
type Layer int

// The layers, from back to front.
const (
	LayerFlat Layer = iota - 2
	LayerAirborne
	LayerStanding
)

// The directions in which an actor can face.
const (
	Left  = -1.0
	Right = 1.0
)

// Level is a permitted y of an actor's origin, as a multiple of CellSize: a depth on the ground,
// or an altitude.
type Level struct {
	Y    float64
	Cost float64
}

// Actor is one sprite with the choices that the search may make for it.
type Actor struct {
	Sprite    figure.Sprite
	Layer     Layer
	HasShadow bool
	Levels    []Level
	// Scales starts with the preferred scale.
	Scales     []float64
	Directions []float64
	// OcclusionWeight multiplies the cost of other actors covering this one.
	OcclusionWeight float64
	// FeetWeight multiplies the cost of covering the lowest part, which makes a character appear to
	// stand on the figure in front, and an airborne prop appear attached to it.
	FeetWeight float64
	// SideOverflow and TopOverflow are the shares of the sprite's width (on each side) and height
	// that may lie outside the frame.
	SideOverflow, TopOverflow float64
}

// NewLevels returns every level from minY to maxY. Each costs weight times the square of its
// distance in cells from preferredY.
func NewLevels(minY, maxY, preferredY, weight float64) []Level {
	var levels []Level
	for y := minY; y <= maxY; y += CellSize {
		distance := (y - preferredY) / CellSize
		levels = append(levels, Level{Y: y, Cost: weight * distance * distance})
	}
	return levels
}

// variant is an actor at one scale and direction, with its geometry precomputed.
type variant struct {
	actor     *Actor
	sprite    figure.Sprite
	direction float64
	// shrinkRatio is the share of the preferred scale that this variant gives up.
	shrinkRatio float64
	// frame is the part of bounds that must be inside the page's Frame.
	bounds, frame, faceBounds  raster.Rect
	body, faces, details, feet mask
}

func buildVariants(actor *Actor) []*variant {
	var variants []*variant
	for _, scale := range actor.Scales {
		for _, direction := range actor.Directions {
			variants = append(variants, newVariant(actor, scale, direction))
		}
	}
	return variants
}

func newVariant(actor *Actor, scale, direction float64) *variant {
	sprite := actor.Sprite.Transform(raster.Identity.Scale(direction*scale, scale))
	bounds := sprite.Drawing.Bounds()
	frame := bounds
	frame.Left += actor.SideOverflow * bounds.Width()
	frame.Right -= actor.SideOverflow * bounds.Width()
	frame.Top += actor.TopOverflow * bounds.Height()
	faceBounds := raster.EmptyRect
	for _, face := range sprite.Faces {
		faceBounds = faceBounds.Union(face.Bounds())
	}
	body := newDrawingMask(sprite.Drawing)
	return &variant{
		actor: actor, sprite: sprite, direction: direction,
		shrinkRatio: 1 - scale/actor.Scales[0],
		bounds:      bounds, frame: frame, faceBounds: faceBounds,
		body: body, feet: body.extractFeet(), faces: newCircleMask(sprite.Faces), details: newCircleMask(sprite.Details),
	}
}

// placement is the state of one actor during the search. column and row are in cells.
type placement struct {
	*variant
	column, row int
	levelCost   float64
}

func (p placement) getOrigin() raster.Point {
	return raster.Point{X: float64(p.column) * CellSize, Y: float64(p.row) * CellSize}
}

// getFocusX returns the stage x of the first face, or of the center of a sprite without a face.
func (p placement) getFocusX() float64 {
	if len(p.sprite.Faces) > 0 {
		return p.getOrigin().X + p.sprite.Faces[0].X
	}
	return p.getOrigin().X + p.bounds.Center().X
}

func (p *placement) setLevel(level Level) {
	p.row, p.levelCost = toCell(level.Y), level.Cost
}

// compareDepth is negative when first is painted before second, and 0 for equal depths.
func compareDepth(first, second placement) int {
	if first.actor.Layer != second.actor.Layer {
		return int(first.actor.Layer - second.actor.Layer)
	}
	return first.row - second.row
}
