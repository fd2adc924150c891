package figure

import (
	"math"
	"slices"

	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

const (
	// These ratios enlarge a prop beyond the pose's maxSize, to be legible on a phone.
	carriedSizeRatio = 1.35
	offeredSizeRatio = 1.7
	// maxGrippedSize limits a prop in one hand, unless it is in tiltByFullSizeProp.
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

// drapedProps hang over an offering hand.
var drapedProps = []string{"scarf", "blanket"}

// headwear describes a worn prop: its scale, and how far it overlaps the hair.
type headwear struct{ scale, overlap float64 }

var headwearByProp = map[string]headwear{"crown": {scale: 0.85, overlap: 34}, "hat": {scale: 1.3, overlap: 84}}

// CanHold reports whether person.HeldProp can be carried, gripped or worn in person.Pose.
func (b Builder) CanHold(person Person) bool {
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
		return b.buildGrippedProp(person, raster.Point{X: pose.Prop.X, Y: pose.Prop.Y + 0.3*pose.Prop.MaxSize})
	case person.Pose == "hug" && slices.Contains(propsWithFace, person.HeldProp):
		return fitCarriedProp(b.BuildProp(person.HeldProp), *pose.Prop).Transform(raster.Identity.Translate(46, -52))
	case person.Pose == "offer":
		return fitOfferedProp(b.BuildProp(person.HeldProp), *pose.Prop, slices.Contains(drapedProps, person.HeldProp))
	case pose.Prop != nil:
		return fitCarriedProp(b.BuildProp(person.HeldProp), *pose.Prop)
	case isHeadwear:
		return b.buildHeadwear(person).Transform(pose.Head.Matrix())
	default:
		return b.buildGrippedProp(person, *pose.HandAnchor)
	}
}

// fitCarriedProp centers prop on anchor. The height limit is the tighter one, to keep the chin clear.
func fitCarriedProp(prop Sprite, anchor kit.PropAnchor) Sprite {
	bounds := prop.Drawing.Bounds()
	scale := min(1.1, carriedSizeRatio*anchor.MaxSize/bounds.Width(), 1.15*anchor.MaxSize/bounds.Height())
	center := bounds.Center()
	return prop.Transform(raster.Identity.Translate(anchor.X, anchor.Y).Scale(scale, scale).Translate(-center.X, -center.Y))
}

// fitOfferedProp puts prop on the extended hand. It grows away from the face, so it can be larger
// than a carried prop.
func fitOfferedProp(prop Sprite, anchor kit.PropAnchor, isDraped bool) Sprite {
	bounds := prop.Drawing.Bounds()
	scale := min(0.8, offeredSizeRatio*anchor.MaxSize/max(bounds.Width(), bounds.Height()))
	centerX := anchor.X + max(0, scale*bounds.Width()-anchor.MaxSize)/2
	bottom := anchor.Y + anchor.MaxSize/2
	if isDraped {
		bottom += 0.55 * scale * bounds.Height()
	}
	return prop.Transform(raster.Identity.Translate(centerX, bottom).Scale(scale, scale).Translate(-bounds.Center().X, 0))
}

// buildGrippedProp puts the grip anchor of person.HeldProp at hand.
func (b Builder) buildGrippedProp(person Person, hand raster.Point) Sprite {
	prop := b.BuildProp(person.HeldProp)
	tilt, isFullSize := tiltByFullSizeProp[person.HeldProp]
	anchor := kit.Anchor{Point: hand, Scale: 1, Rotation: tilt}
	if bounds := prop.Drawing.Bounds(); !isFullSize {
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
