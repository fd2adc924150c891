package figure

import (
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/raster"
)

// A child in PoseRide sits on the held prop, which must be RiddenProp.
const (
	PoseRide   = "ride"
	RiddenProp = "tricycle"
)

// headFace covers the brows, eyes, cheeks and mouth, in the coordinates of a head part.
var headFace = raster.Circle{Point: raster.Point{X: 12, Y: 14}, Radius: 96}

// Person is a human in one pose. Pose must exist for the body type of Avatar.
type Person struct {
	Avatar     book.Avatar
	Pose       string
	Expression string
	// HeldProp is empty, or a prop for which CanHold is true.
	HeldProp string
}

// personLayers holds the layers of one person in paint order, so that a pair can interleave them.
type personLayers struct {
	hairBack, body, head, bodyFront raster.Drawing
	face                            raster.Circle
}

func (l personLayers) applyTransform(matrix raster.Matrix) personLayers {
	return personLayers{
		hairBack:  l.hairBack.Transform(matrix),
		body:      l.body.Transform(matrix),
		head:      l.head.Transform(matrix),
		bodyFront: l.bodyFront.Transform(matrix),
		face:      l.face.Transform(matrix),
	}
}

// buildSprite paints held between the head and the near arm.
func (l personLayers) buildSprite(held Sprite) Sprite {
	held.Drawing = slices.Concat(l.hairBack, l.body, l.head, held.Drawing, l.bodyFront)
	held.Faces = slices.Concat([]raster.Circle{l.face}, held.Faces)
	return held
}

// BuildPerson returns person with their held prop.
func (b Builder) BuildPerson(person Person) Sprite {
	if person.HeldProp == "" {
		return b.buildLayers(person).buildSprite(Sprite{Hand: b.getPose(person).HandAnchor})
	}
	if person.Pose == PoseRide {
		const pedalHeight = 80
		vehicle := b.BuildProp(person.HeldProp)
		rider := b.buildLayers(person).buildSprite(Sprite{}).Transform(raster.Identity.Translate(0, -pedalHeight))
		return Sprite{Drawing: slices.Concat(vehicle.Drawing, rider.Drawing), Faces: rider.Faces, Details: vehicle.Details}
	}
	person.Pose = selectHoldingPose(person)
	held := b.buildHeldProp(person)
	if person.Pose == "offer" && held.Shelter == nil {
		const clearanceHeight = 60
		clearance := held.Drawing.Bounds()
		clearance.Top, clearance.Bottom = clearance.Bottom-2*clearanceHeight, clearance.Bottom+clearanceHeight
		held.Clearance = &clearance
	}
	return b.buildLayers(person).buildSprite(held)
}

func (b Builder) getPose(person Person) kit.Pose {
	return b.parts.Poses[kit.GetBodyType(person.Avatar.AgeGroup)][person.Pose]
}

func (b Builder) buildLayers(person Person) personLayers {
	avatar := person.Avatar
	palette := b.buildPalette(avatar)
	bodyPath := "bodies/" + string(kit.GetBodyType(avatar.AgeGroup)) + "/" + avatar.Outfit + "/" + person.Pose
	layers := b.buildHeadLayers(person).applyTransform(b.getPose(person).Head.Matrix())
	layers.body = b.readPersonPart(bodyPath, palette)
	layers.bodyFront = b.readPersonPart(bodyPath+".front", palette)
	return layers
}

// buildHeadLayers returns the layers other than the body, in the coordinates of a head part.
func (b Builder) buildHeadLayers(person Person) personLayers {
	avatar := person.Avatar
	palette := b.buildPalette(avatar)
	drawAccessories := func(layer string) raster.Drawing {
		var drawing raster.Drawing
		for _, id := range avatar.Accessories {
			isRemovedForSleep := person.Expression == "asleep" && strings.HasSuffix(id, "glasses")
			if b.parts.AccessoryLayers[id] == layer && !isRemovedForSleep {
				drawing = append(drawing, b.readPersonPart("accessories/"+id, palette)...)
			}
		}
		return drawing
	}
	drawHair := func(layer string) raster.Drawing {
		if avatar.HairStyle == "bald" && avatar.AgeGroup == book.AgeGroupChild {
			// The parts of this style show an adult's receding hair.
			return nil
		}
		return b.readPersonPart("hair/"+avatar.HairStyle+"."+layer, palette)
	}
	return personLayers{
		hairBack: drawHair("back"),
		head: slices.Concat(
			b.readPersonPart("heads/"+string(avatar.AgeGroup), palette),
			drawAccessories("beneath-expression"),
			b.readPersonPart("expressions/"+person.Expression, buildExpressionPalette(palette)),
			drawAccessories("beneath-hair"),
			drawHair("front"),
			drawAccessories("above-hair"),
		),
		face: headFace,
	}
}
