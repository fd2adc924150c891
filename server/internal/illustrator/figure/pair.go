package figure

import (
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

// The poses in which the child touches a partner.
const (
	PoseEmbrace    = "embrace"
	PoseHandInHand = "hand-in-hand"
)

// PartnerPoseSuffix marks the variant of a contact pose for a partner who is also a child.
const PartnerPoseSuffix = "-partner"

const (
	// maxCuddledFaceHeight and cuddledFaceX put a cuddled partner's face beside the child's cheek.
	maxCuddledFaceHeight = 232
	cuddledFaceX         = 198
	maxCuddledScale      = 0.95
)

var lapAnchor = kit.Anchor{Point: raster.Point{X: 56, Y: -62}, Scale: 0.74}

// BuildPair returns child and partner in the contact pose child.Pose. The partner is a child, an
// adult or an elder.
func (b Builder) BuildPair(child, partner Person) Sprite {
	partner.Pose = child.Pose
	if partner.Avatar.AgeGroup == book.AgeGroupChild {
		partner.Pose += PartnerPoseSuffix
	}
	direction := 1.0
	if child.Pose == PoseEmbrace {
		direction = -1
	}
	partnerX := b.getPose(child).ContactAnchor.X - direction*b.getPose(partner).ContactAnchor.X
	back := b.buildLayers(partner).applyTransform(raster.Identity.Translate(partnerX, 0).Scale(direction, 1))
	front := b.buildLayers(child)
	return Sprite{
		Drawing: slices.Concat(
			back.hairBack, front.hairBack, back.body, front.body, back.head, front.head, back.bodyFront, front.bodyFront),
		Faces: []raster.Circle{front.face, back.face},
	}
}

// BuildCuddle returns child kneeling with both arms around partner, an animal or a baby.
func (b Builder) BuildCuddle(child Person, partner Sprite) Sprite {
	child.Pose = "hug"
	face := partner.Faces[0]
	scale := min(maxCuddledScale, maxCuddledFaceHeight/-face.Y)
	toArms := raster.Identity.Translate(cuddledFaceX, 0).Scale(-scale, scale).Translate(-face.X, 0)
	partner = partner.Transform(toArms)
	layers := b.buildLayers(child)
	return Sprite{
		Drawing: slices.Concat(layers.hairBack, layers.body, partner.Drawing, layers.head, layers.bodyFront),
		Faces:   []raster.Circle{layers.face, partner.Faces[0]},
	}
}

// BuildLap returns adult, whose pose is sit, with baby on their lap.
func (b Builder) BuildLap(adult Person, baby Sprite) Sprite {
	sprite := b.BuildPerson(adult)
	baby = baby.Transform(lapAnchor.Matrix())
	sprite.Drawing, sprite.Faces = slices.Concat(sprite.Drawing, baby.Drawing), append(sprite.Faces, baby.Faces...)
	return sprite
}
