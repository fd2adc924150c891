package figure

import (
	"cmp"
	"math"
	"slices"

	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

// rimHeight is the height of a seat's front layer above the companion's anchor, in companion units.
const rimHeight = 84

// uprightPoseByPose replaces the poses that would put the face behind the seat or a leg through it.
var uprightPoseByPose = map[string]string{
	"walk": "stand", "run": "stand", "push": "point", "kneel": "stand", "sit": "stand", "sit-slumped": "shy", "hug": "hold",
}

// tallCompanionAnchor replaces the anchor on the bed for a companion that would cover the child's chin.
var tallCompanionAnchor = kit.Anchor{Point: raster.Point{X: -185, Y: -118}, Scale: 0.72}

// BuildSeat returns the seat with child in it, and with companion unless that is nil.
func (b Builder) BuildSeat(seatID string, child Person, companion *Sprite) Sprite {
	seat := b.parts.Seats[seatID]
	var sprite Sprite
	var aboveFront raster.Drawing
	if seat.Child.IsHeadOnly {
		sprite = b.buildHeadLayers(child).buildSprite(Sprite{}).Transform(seat.Child.Matrix())
		if child.HeldProp != "" {
			prop := fitPropToAnchor(b.BuildProp(child.HeldProp), seat.Prop)
			aboveFront, sprite.Details = prop.Drawing, prop.Details
		}
	} else {
		child.Pose = cmp.Or(uprightPoseByPose[child.Pose], child.Pose)
		sprite = b.BuildPerson(child).Transform(seat.Child.Matrix())
		torso := raster.Circle{Point: raster.Point{Y: -250}, Radius: 100}
		sprite.Hand, sprite.Clearance, sprite.Details = nil, nil, append(sprite.Details, torso.Transform(seat.Child.Matrix()))
	}
	if companion != nil {
		occupant := companion.Transform(computeCompanionMatrix(seat, *companion))
		sprite.Faces = append(sprite.Faces, occupant.Faces...)
		if seat.Companion.IsAboveFront {
			aboveFront = slices.Concat(aboveFront, occupant.Drawing)
		} else {
			sprite.Drawing = slices.Concat(sprite.Drawing, occupant.Drawing)
		}
	}
	path := "seats/" + seatID
	sprite.Drawing = slices.Concat(b.parts.ReadPart(path+".back"), sprite.Drawing, b.parts.ReadPart(path+".front"), aboveFront)
	return sprite
}

// computeCompanionMatrix turns the companion towards the child, and keeps its face above the rim,
// inside any window, and clear of the child's face.
func computeCompanionMatrix(seat kit.Seat, companion Sprite) raster.Matrix {
	const maxLyingHeight = 260
	face := companion.Faces[0]
	switch {
	case !seat.Companion.IsAboveFront:
		direction := math.Copysign(1, seat.Child.X-seat.Companion.X)
		return seat.Companion.Matrix().Scale(direction, 1).Translate(-0.6*face.X, min(0, -rimHeight-face.Bounds().Bottom))
	case companion.Drawing.Bounds().Height() > maxLyingHeight:
		return tallCompanionAnchor.Matrix().Translate(-0.6*face.X, 0)
	default:
		return seat.Companion.Matrix()
	}
}
