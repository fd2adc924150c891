package figure

import (
	"math"
	"slices"

	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

const (
	// These ratios enlarge a prop beyond the pose's maxSize, to be legible on a phone.
	anchorWidthRatio  = 1.35
	anchorHeightRatio = 1.15
	offeredSizeRatio  = 1.7
	// heldSizeRatio is the share of its size on the ground that a held prop keeps, up to maxCarriedSize.
	heldSizeRatio  = 0.9
	maxCarriedSize = 290
	// maxGrippedSize limits a prop in one hand, unless it is in tiltByFullSizeProp or at arm's length.
	maxGrippedSize = 150
	// overheadUmbrellaTilt puts the canopy over the holder's own head, in degrees.
	overheadUmbrellaTilt = -13
)

// tiltByFullSizeProp lists the props that are held at full size, with their clockwise rotation
// around the grip in degrees.
var tiltByFullSizeProp = map[string]float64{
	"kite": 0, "balloon": 2, "flag": 12, "umbrella": 16, "lantern": -12, "lantern-lit": -12,
}

// propsWithFace are lifted to the cheek in a hug, so that the near hand is not on their face.
var propsWithFace = []string{"teddy", "doll", "rubber-duck", "star", "star-dim"}

// hangingProps hang from an offering hand by their grip anchor.
var hangingProps = []string{
	"scarf", "blanket", "basket-empty", "basket-full", "bucket", "backpack", "suitcase", "watering-can", "spade",
}

// headwear describes a worn prop: its scale, and how far it overlaps the hair.
type headwear struct{ scale, overlap float64 }

var headwearByProp = map[string]headwear{"crown": {scale: 0.85, overlap: 34}, "hat": {scale: 1.3, overlap: 84}}

// CanHold reports whether person.HeldProp can be carried, gripped, worn or ridden in person.Pose.
func (b Builder) CanHold(person Person) bool {
	if person.Pose == PoseRide {
		return person.HeldProp == RiddenProp
	}
	pose := b.getPose(person)
	_, isHeadwear := headwearByProp[person.HeldProp]
	return pose.Prop != nil || isHeadwear || (pose.HandAnchor != nil && b.parts.Props[person.HeldProp].GripAnchor != nil)
}

// selectHoldingPose extends the arms for a full-size prop, which would cover the face at the chest.
func selectHoldingPose(person Person) string {
	_, isFullSize := tiltByFullSizeProp[person.HeldProp]
	switch {
	case !isFullSize || (person.Pose != "hold" && person.Pose != "hug"):
		return person.Pose
	case person.HeldProp == "umbrella":
		return "reach-up"
	default:
		return "offer"
	}
}

// buildHeldProp returns person.HeldProp in the coordinates of the body.
func (b Builder) buildHeldProp(person Person) Sprite {
	pose := b.getPose(person)
	_, isFullSize := tiltByFullSizeProp[person.HeldProp]
	_, isHeadwear := headwearByProp[person.HeldProp]
	switch {
	case pose.Prop != nil && isFullSize:
		return b.buildGrippedProp(person, getOfferingHand(*pose.Prop))
	case person.Pose == "hug" && slices.Contains(propsWithFace, person.HeldProp):
		return fitPropToAnchor(b.BuildProp(person.HeldProp), *pose.Prop).Transform(raster.Identity.Translate(46, -52))
	case person.Pose == "offer":
		return b.buildOfferedProp(person.HeldProp, *pose.Prop)
	case person.Pose == "hold":
		return b.buildCarriedProp(person.HeldProp, *pose.Prop)
	case pose.Prop != nil:
		return fitPropToAnchor(b.BuildProp(person.HeldProp), *pose.Prop)
	case isHeadwear:
		return b.buildHeadwear(person).Transform(pose.Head.Matrix())
	default:
		return b.buildGrippedProp(person, *pose.HandAnchor)
	}
}

// fitPropToAnchor centers prop on anchor. The height limit is the tighter one, to keep the chin clear.
func fitPropToAnchor(prop Sprite, anchor kit.PropAnchor) Sprite {
	bounds := prop.Drawing.Bounds()
	scale := min(1.1, anchorWidthRatio*anchor.MaxSize/bounds.Width(), anchorHeightRatio*anchor.MaxSize/bounds.Height())
	center := bounds.Center()
	return prop.Transform(raster.Identity.Translate(anchor.X, anchor.Y).Scale(scale, scale).Translate(-center.X, -center.Y))
}

// computeHeldScale keeps a prop near its size on the ground. One below maxGrippedSize is not shrunk.
func computeHeldScale(propID string, bounds raster.Rect) float64 {
	size, groundScale := max(bounds.Width(), bounds.Height()), getGroundScale(propID)
	return min(groundScale, max(heldSizeRatio*groundScale, maxGrippedSize/size), maxCarriedSize/size)
}

// buildCarriedProp centers the prop on anchor. A tall one extends downwards, to keep the chin clear.
func (b Builder) buildCarriedProp(propID string, anchor kit.PropAnchor) Sprite {
	prop := b.BuildProp(propID)
	bounds := prop.Drawing.Bounds()
	scale := computeHeldScale(propID, bounds)
	top := anchor.Y - min(scale*bounds.Height(), anchorHeightRatio*anchor.MaxSize)/2
	return prop.Transform(raster.Identity.Translate(anchor.X, top).Scale(scale, scale).Translate(-bounds.Center().X, -bounds.Top))
}

// buildOfferedProp puts the prop on the extended hand or hangs it there. It extends away from the face.
func (b Builder) buildOfferedProp(propID string, anchor kit.PropAnchor) Sprite {
	prop := b.BuildProp(propID)
	bounds := prop.Drawing.Bounds()
	scale := computeHeldScale(propID, bounds)
	if slices.Contains(hangingProps, propID) {
		hand, grip := getOfferingHand(anchor), b.parts.Props[propID].GripAnchor
		return prop.Transform(raster.Identity.Translate(hand.X, hand.Y).Scale(scale, scale).Translate(-grip.X, -grip.Y))
	}
	scale = min(scale, offeredSizeRatio*anchor.MaxSize/max(bounds.Width(), bounds.Height()))
	centerX := anchor.X + max(0, scale*bounds.Width()-anchor.MaxSize)/3
	return prop.Transform(raster.Identity.Translate(centerX, anchor.Y+anchor.MaxSize/2).Scale(scale, scale).Translate(-bounds.Center().X, 0))
}

func getOfferingHand(anchor kit.PropAnchor) raster.Point {
	return raster.Point{X: anchor.X, Y: anchor.Y + 0.36*anchor.MaxSize}
}

// buildGrippedProp puts the grip anchor of person.HeldProp at hand.
func (b Builder) buildGrippedProp(person Person, hand raster.Point) Sprite {
	prop := b.BuildProp(person.HeldProp)
	tilt, isFullSize := tiltByFullSizeProp[person.HeldProp]
	anchor := kit.Anchor{Point: hand, Scale: 1, Rotation: tilt}
	if bounds := prop.Drawing.Bounds(); !isFullSize && person.Pose == "point" {
		anchor.Scale = computeHeldScale(person.HeldProp, bounds)
	} else if !isFullSize {
		anchor.Scale = min(1, maxGrippedSize/max(bounds.Width(), bounds.Height()))
	}
	isUmbrella := person.HeldProp == "umbrella"
	if isUmbrella && person.Pose == "reach-up" {
		anchor.Rotation = overheadUmbrellaTilt
	}
	grip := b.parts.Props[person.HeldProp].GripAnchor
	prop = prop.Transform(anchor.Matrix().Translate(-grip.X, -grip.Y))
	if isUmbrella {
		canopy := prop.Drawing.Bounds()
		prop.Shelter = &raster.Rect{Left: canopy.Left + 20, Top: canopy.Top + 150, Right: canopy.Right - 20, Bottom: 60}
	}
	return prop
}

// buildHeadwear returns person.HeldProp on top of the hair, in the coordinates of a head part.
func (b Builder) buildHeadwear(person Person) Sprite {
	layers := b.buildHeadLayers(person)
	worn := headwearByProp[person.HeldProp]
	y := measureHairTop(slices.Concat(layers.hairBack, layers.head)) + worn.overlap
	return b.BuildProp(person.HeldProp).Transform(raster.Identity.Translate(0, y).Scale(worn.scale, worn.scale))
}

// measureHairTop returns the y of the highest opaque point on the vertical axis of head.
// The bounding box is unsuitable, because buns rise above the parting.
func measureHairTop(head raster.Drawing) float64 {
	const scanHeight = 256
	canvas := raster.NewCanvas(1, scanHeight)
	canvas.Render(head, raster.Rect{Left: -40, Top: -scanHeight, Right: 40, Bottom: 0})
	column := canvas.ToImage()
	y := 0
	for y < scanHeight && column.RGBAAt(0, y).A < math.MaxUint8*3/4 {
		y++
	}
	return float64(y - scanHeight)
}
