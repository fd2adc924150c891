// Package figure assembles kit parts into people, animals, props, pairs and occupied seats.
package figure

import (
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

// animalFaceRatio is the share of an animal's head radius that holds its eyes and mouth.
const animalFaceRatio = 0.9

// Sprite is a drawing with the landmarks that staging needs. It faces +x, and its origin is on the ground.
type Sprite struct {
	Drawing raster.Drawing
	// Faces starts with the child's face when the sprite includes the child.
	Faces []raster.Circle
	// Details are the regions other than faces that should stay visible, such as a held prop.
	Details []raster.Circle
	// Hand is the position of an empty reaching hand, or nil.
	Hand *raster.Point
	// Shelter is the region between a held umbrella's canopy and the ground, or nil.
	Shelter *raster.Rect
	// Clearance is the region in which another figure would appear to support a part of this one, or nil.
	Clearance *raster.Rect
}

// Transform returns s mapped by matrix, which must scale both axes equally.
func (s Sprite) Transform(matrix raster.Matrix) Sprite {
	result := Sprite{
		Drawing: s.Drawing.Transform(matrix),
		Faces:   transformCircles(s.Faces, matrix),
		Details: transformCircles(s.Details, matrix),
	}
	if s.Hand != nil {
		result.Hand = new(s.Hand.Transform(matrix))
	}
	if s.Shelter != nil {
		result.Shelter = new(s.Shelter.Transform(matrix))
	}
	if s.Clearance != nil {
		result.Clearance = new(s.Clearance.Transform(matrix))
	}
	return result
}

func transformCircles(circles []raster.Circle, matrix raster.Matrix) []raster.Circle {
	result := make([]raster.Circle, len(circles))
	for index, circle := range circles {
		result[index] = circle.Transform(matrix)
	}
	return result
}

// Builder assembles sprites from ids that the caller has validated.
type Builder struct {
	parts *kit.PartReader
}

// NewBuilder returns a Builder that reports missing parts through parts.Err.
func NewBuilder(parts *kit.PartReader) Builder { return Builder{parts: parts} }

// BuildAnimal returns the companion animalID in mood.
func (b Builder) BuildAnimal(animalID, mood string) Sprite {
	face := b.parts.Companions[animalID][mood].Face
	face.Radius *= animalFaceRatio
	return Sprite{Drawing: b.parts.ReadPart("companions/" + animalID + "/" + mood), Faces: []raster.Circle{face}}
}

// BuildProp returns the prop at its natural size.
func (b Builder) BuildProp(propID string) Sprite {
	drawing := b.parts.ReadPart("props/" + propID)
	bounds := drawing.Bounds()
	// The upper part identifies a tall prop, such as a signal or a kite.
	size := min(bounds.Width(), bounds.Height())
	detail := raster.Circle{Point: raster.Point{X: bounds.Center().X, Y: bounds.Top + size/2}, Radius: 0.4 * size}
	return Sprite{Drawing: drawing, Details: []raster.Circle{detail}}
}
