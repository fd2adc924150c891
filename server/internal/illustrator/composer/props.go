package composer

import (
	"cmp"
	"math"
	"slices"

	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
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
)

var (
	// flatProps lie in the ground plane.
	flatProps = []string{"puddle", "stepping-stones", "footprints-dinosaur", "footprints-paint"}
	// shadowlessProps are too low or not solid enough to cast a shadow.
	shadowlessProps = []string{"shadow-giant", "paint-spilled", "scarf", waveProp}
	// hoveringProps float above an animal that is listed next to them.
	hoveringProps = []string{"rain-cloud", "bubbles", "smoke-puff"}
	// scaleByProp corrects the props whose size in the kit looks wrong on the ground beside a child.
	scaleByProp = map[string]float64{
		"carrot": 0.7, "crayon": 0.7, "ice-cream": 0.7, "letter": 0.7, "milk": 0.75, "spoon": 0.7, "ticket": 0.7,
		"toothbrush": 0.7, "whistle": 0.7, "kite-grounded": 0.85, "snow-pile": 1.4,
	}
)

// buildUnheldProp returns the prop as it looks when nobody holds it.
func (c *cast) buildUnheldProp(propID string) figure.Sprite {
	sprite := c.builder.BuildProp(propID)
	if propID == "umbrella" {
		// It rests on its handle and the rim of its canopy.
		tilted := sprite.Transform(raster.Identity.Rotate(-58*math.Pi/180).Scale(0.7, 0.7))
		bounds := tilted.Drawing.Bounds()
		return tilted.Transform(raster.Identity.Translate(-bounds.Center().X, -15))
	}
	if propID == "scarf" {
		// Foreshortening lays it on the ground.
		return figure.Sprite{Drawing: sprite.Drawing.Transform(raster.Identity.Scale(1, 0.42))}
	}
	scale := cmp.Or(scaleByProp[propID], 1)
	return sprite.Transform(raster.Identity.Scale(scale, scale))
}

func (c *cast) newPropActor(propID string) *stage.Actor {
	sprite := c.buildUnheldProp(propID)
	actor := &stage.Actor{
		Sprite: sprite, HasShadow: !slices.Contains(shadowlessProps, propID), Levels: stage.NewLevels(-45, frontY, 30, depthWeight),
		Scales: []float64{1, 0.92, 0.84}, Directions: []float64{stage.Right}, OcclusionWeight: 5, FeetWeight: 0.3,
	}
	switch height := sprite.Drawing.Bounds().Height(); {
	case c.parts.Props[propID].IsAirborne:
		actor.Layer, actor.HasShadow, actor.FeetWeight = stage.LayerAirborne, false, feetWeight
		actor.Levels = stage.NewLevels(-750, -240, -450, altitudeWeight)
	case slices.Contains(flatProps, propID):
		actor.Layer, actor.HasShadow, actor.OcclusionWeight = stage.LayerFlat, false, 3
		actor.Levels = stage.NewLevels(0, frontY, frontY, depthWeight)
	case height > minSceneryHeight || propID == waveProp:
		actor.Levels, actor.OcclusionWeight, actor.SideOverflow = stage.NewLevels(backY, -45, -60, depthWeight), 1, 0.1
	case propID == "bush":
		actor.SideOverflow, actor.OcclusionWeight = 0.35, 2
	case height > minBulkyHeight:
		actor.Levels, actor.OcclusionWeight = stage.NewLevels(backY, frontY, 0, depthWeight), 3.5
	}
	return actor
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
	return actor
}
