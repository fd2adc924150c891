package composer

import (
	"slices"

	"lullaleaf/server/internal/illustrator/stage"
)

const (
	// A prop above minBulkyHeight stands level with the child, and one above minSceneryHeight behind everybody.
	minBulkyHeight   = 290
	minSceneryHeight = 550
	// maxSecondarySize limits the larger dimension of a secondary prop on the ground.
	maxSecondarySize = 260
	secondaryScale   = 0.85
	// waveProp brings the figures to the water's edge.
	waveProp = "sea-wave"
	// puddleProp lies under the figure that is listed before it.
	puddleProp = "puddle"
	splashProp = "water-splash"
)

var (
	// flatProps lie in the ground plane.
	flatProps = []string{"puddle", "stepping-stones", "footprints-dinosaur", "footprints-paint"}
	// shadowlessProps are too low or not solid enough to cast a shadow.
	shadowlessProps = []string{"shadow-giant", "paint-spilled", "scarf", waveProp}
	// hoveringProps float above an animal that is listed next to them.
	hoveringProps = []string{"rain-cloud", "bubbles", "smoke-puff", splashProp}
	// heapProps stay recognizable when the page's edge or a figure hides a part of them.
	heapProps = []string{"bush", "snow-pile"}
)

func (c *cast) newPropActor(propID string) *stage.Actor {
	sprite := c.builder.BuildUnheldProp(propID)
	actor := &stage.Actor{
		Sprite: sprite, HasShadow: !slices.Contains(shadowlessProps, propID), Levels: stage.NewLevels(-45, frontY, 30, depthWeight),
		Scales: []float64{1, 0.92, 0.84}, Directions: []float64{stage.Right}, OcclusionWeight: 5, FeetWeight: 0.3,
	}
	switch height := sprite.Drawing.Bounds().Height(); {
	case propID == splashProp && c.scene.Seat != "":
		// It rises from behind the seat's rim.
		actor.Layer, actor.HasShadow, actor.FeetWeight, actor.OcclusionWeight = stage.LayerAirborne, false, 0, 1
		actor.Levels = stage.NewLevels(-405, -330, -330, altitudeWeight)
	case c.parts.Props[propID].IsAirborne:
		actor.Layer, actor.HasShadow, actor.FeetWeight = stage.LayerAirborne, false, feetWeight
		actor.Levels = stage.NewLevels(-750, -240, -450, altitudeWeight)
		if propID == "star-falling" {
			actor.Levels = stage.NewLevels(-840, -750, -840, altitudeWeight)
		}
	case slices.Contains(flatProps, propID):
		actor.Layer, actor.HasShadow, actor.OcclusionWeight = stage.LayerFlat, false, 3
		actor.Levels = stage.NewLevels(0, frontY, frontY, depthWeight)
	case height > minSceneryHeight || propID == waveProp:
		actor.Levels, actor.OcclusionWeight, actor.SideOverflow = stage.NewLevels(backY, -45, -60, depthWeight), 1, 0.1
	case slices.Contains(heapProps, propID):
		actor.SideOverflow, actor.OcclusionWeight = 0.35, 2
	case height > minBulkyHeight:
		actor.Levels, actor.OcclusionWeight = stage.NewLevels(backY, frontY, 0, depthWeight), 3.5
	}
	return actor
}

// newUnattendedPropActor returns an extra, or a prop that its owner cannot hold. A kite or a balloon
// is tied to the ground.
func (c *cast) newUnattendedPropActor(propID string) *stage.Actor {
	switch {
	case propID == "kite" && c.parts.Settings[c.scene.Setting].IsIndoor:
		return c.newSecondaryPropActor("kite-grounded")
	case propID == "kite" || propID == "balloon":
		actor := c.newPropActor(propID + "-tied")
		actor.Levels, actor.Directions = stage.NewLevels(-45, -30, -30, depthWeight), bothDirections
		actor.OcclusionWeight, actor.FeetWeight, actor.SideOverflow = 5, feetWeight, 0
		return actor
	default:
		return c.newSecondaryPropActor(propID)
	}
}

// newSecondaryPropActor returns a prop that is not the subject of the page, at a size that is
// noticeable but leaves room for the subject. Indoors, a tree becomes a toy.
func (c *cast) newSecondaryPropActor(propID string) *stage.Actor {
	actor := c.newPropActor(propID)
	bounds := actor.Sprite.Drawing.Bounds()
	isScenery := bounds.Height() > minSceneryHeight
	scale := secondaryScale
	if actor.Layer != stage.LayerAirborne && (!isScenery || c.parts.Settings[c.scene.Setting].IsIndoor) {
		scale = min(scale, maxSecondarySize/max(bounds.Width(), bounds.Height()))
		actor.OcclusionWeight = 5
	}
	actor.Scales = []float64{scale, 0.85 * scale}
	if isScenery && scale == secondaryScale {
		actor.Scales, actor.SideOverflow = append(actor.Scales, 0.7*scale), 0.3
	}
	return actor
}
