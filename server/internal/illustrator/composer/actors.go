package composer

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/stage"
)

// The depth range of the ground, in stage units.
const (
	backY  = -90
	frontY = 60
)

// The weights of the distance from an actor's preferred level.
const (
	depthWeight    = 0.012
	altitudeWeight = 0.001
)

// feetWeight is the stage.Actor.FeetWeight of characters and airborne props.
const feetWeight = 1.5

const (
	seatBoat    = "boat"
	seatTrain   = "steam-train"
	seatBalloon = "hot-air-balloon"
	seatRocket  = "rocket"
)

const (
	// A prop above minBulkyHeight stands level with the child, and one above minSceneryHeight behind everybody.
	minBulkyHeight   = 290
	minSceneryHeight = 550
	// The larger dimension of an extra on the ground is scaled into this range.
	minExtraSize = 150
	maxExtraSize = 240
)

// flatProps lie in the ground plane.
var flatProps = []string{"puddle", "stepping-stones", "footprints-dinosaur", "footprints-paint", "paint-spilled"}

// shadowlessProps are upright but not solid.
var shadowlessProps = []string{"shadow-giant", "sea-wave"}

var bothDirections = []float64{stage.Right, stage.Left}

func newChildActor(sprite figure.Sprite) *stage.Actor {
	return &stage.Actor{
		Sprite: sprite, HasShadow: true, Levels: []stage.Level{{}}, Scales: []float64{1}, OcclusionWeight: 7, FeetWeight: feetWeight,
	}
}

// newCharacterActor returns an animal or a baby of the main row.
func newCharacterActor(sprite figure.Sprite) *stage.Actor {
	return &stage.Actor{
		Sprite: sprite, HasShadow: true, Levels: stage.NewLevels(backY, frontY, 0, depthWeight),
		Scales: []float64{0.96, 0.86, 0.76}, OcclusionWeight: 4, FeetWeight: feetWeight, SideOverflow: 0.04,
	}
}

// newPersonActor matches the scale of the child, which a seat changes.
func (c *cast) newPersonActor(sprite figure.Sprite) *stage.Actor {
	scale := cmp.Or(c.parts.Seats[c.scene.Seat].Child.Scale, 1)
	return &stage.Actor{
		Sprite: sprite, HasShadow: true, Levels: stage.NewLevels(backY, frontY, -30, depthWeight),
		Scales: []float64{0.97 * scale, 0.9 * scale, 0.83 * scale}, Directions: bothDirections,
		OcclusionWeight: 2, FeetWeight: feetWeight, SideOverflow: 0.04,
	}
}

func (c *cast) newSeatActor(sprite figure.Sprite) *stage.Actor {
	actor := newChildActor(sprite)
	actor.OcclusionWeight, actor.FeetWeight, actor.SideOverflow = 1.5, 0, shotByID[c.scene.Shot].seatOverflow
	switch c.scene.Seat {
	case seatBoat:
		actor.Levels, actor.HasShadow = []stage.Level{{Y: -120}}, false
	case seatBalloon, seatRocket:
		actor.Levels, actor.HasShadow = []stage.Level{{Y: -75}}, false
		actor.TopOverflow = 0.12 + actor.SideOverflow
	}
	return actor
}

func (c *cast) newPropActor(propID string) *stage.Actor {
	sprite := c.builder.BuildProp(propID)
	actor := &stage.Actor{
		Sprite: sprite, HasShadow: !slices.Contains(shadowlessProps, propID), Levels: stage.NewLevels(-45, frontY, 30, depthWeight),
		Scales: []float64{1, 0.9, 0.8}, Directions: []float64{stage.Right}, OcclusionWeight: 5, FeetWeight: 0.3,
	}
	switch bounds := sprite.Drawing.Bounds(); {
	case c.parts.Props[propID].IsAirborne:
		actor.Layer, actor.HasShadow, actor.FeetWeight = stage.LayerAirborne, false, feetWeight
		actor.Levels = stage.NewLevels(-750, -240, -450, altitudeWeight)
	case slices.Contains(flatProps, propID):
		actor.Layer, actor.HasShadow, actor.OcclusionWeight = stage.LayerFlat, false, 3
		actor.Levels = stage.NewLevels(0, frontY, frontY, depthWeight)
	case bounds.Height() > minSceneryHeight:
		actor.Levels, actor.OcclusionWeight, actor.SideOverflow = stage.NewLevels(backY, -45, -60, depthWeight), 1, 0.1
	case bounds.Height() > minBulkyHeight:
		actor.Levels, actor.OcclusionWeight = stage.NewLevels(backY, frontY, 0, depthWeight), 3.5
	}
	return actor
}

// newSecondaryPropActor returns a prop that is not the subject of the page, at a size that is noticeable but
// leaves room for the subject.
func (c *cast) newSecondaryPropActor(propID string) *stage.Actor {
	actor := c.newPropActor(propID)
	bounds := actor.Sprite.Drawing.Bounds()
	size := max(bounds.Width(), bounds.Height())
	scale := min(max(size, minExtraSize), maxExtraSize) / size
	if actor.Layer == stage.LayerAirborne || bounds.Height() > minSceneryHeight {
		scale = max(scale, 0.85)
	}
	actor.Scales = []float64{scale, 0.85 * scale}
	return actor
}

// restrictLevelsBesideSeat keeps every actor on the ground off the track of the train, and out of the
// water around the boat.
func (c *cast) restrictLevelsBesideSeat() {
	var levels []stage.Level
	switch c.scene.Seat {
	case seatBoat:
		levels = stage.NewLevels(45, 75, 45, depthWeight)
	case seatTrain:
		levels = stage.NewLevels(90, 120, 90, depthWeight)
	default:
		return
	}
	for _, actor := range c.actors {
		if actor != c.child && actor.Layer != stage.LayerAirborne {
			actor.Levels = levels
		}
	}
}
