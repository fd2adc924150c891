package composer

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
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

var (
	// scaleBySpecies separates the smallest and largest animals, which the kit draws at one size.
	scaleBySpecies      = map[string]float64{"duckling": 0.82, "elephant": 1.12}
	bothDirections      = []float64{stage.Right, stage.Left}
	babyScales          = []float64{0.82, 0.75, 0.68}
	petScales           = []float64{0.9, 0.8, 0.7}
	extraCreatureScales = []float64{0.78, 0.68, 0.6}
)

func newChildActor(sprite figure.Sprite) *stage.Actor {
	return &stage.Actor{
		Sprite: sprite, HasShadow: true, Levels: []stage.Level{{}}, Scales: []float64{1}, OcclusionWeight: 8, FeetWeight: 1.5 * feetWeight,
	}
}

// newCharacterActor returns an animal or a baby of the main row.
func newCharacterActor(sprite figure.Sprite) *stage.Actor {
	return &stage.Actor{
		Sprite: sprite, HasShadow: true, Levels: stage.NewLevels(backY, frontY, 0, depthWeight),
		Scales: []float64{0.96, 0.88, 0.8}, OcclusionWeight: 4, FeetWeight: feetWeight, SideOverflow: 0.04,
	}
}

// newPersonActor matches the scale of the child, which a seat changes.
func (c *cast) newPersonActor(sprite figure.Sprite) *stage.Actor {
	scale := cmp.Or(c.parts.Seats[c.scene.Seat].Child.Scale, 1)
	return &stage.Actor{
		Sprite: sprite, HasShadow: true, Levels: stage.NewLevels(backY, frontY, -30, depthWeight),
		Scales: []float64{0.98 * scale, 0.92 * scale, 0.86 * scale}, Directions: bothDirections,
		OcclusionWeight: 2, FeetWeight: 1.6 * feetWeight, SideOverflow: 0.04,
	}
}

func (c *cast) newSeatActor(sprite figure.Sprite) *stage.Actor {
	actor := newChildActor(sprite)
	actor.OcclusionWeight, actor.FeetWeight, actor.SideOverflow = 1.5, 0, shotByID[c.scene.Shot].seatOverflow
	switch c.scene.Seat {
	case seatBoat:
		actor.Levels, actor.HasShadow = []stage.Level{{Y: -120}}, false
	case seatBalloon, seatRocket:
		actor.TopOverflow = 0.12
		if isInFlight(c.scene) {
			actor.Levels, actor.HasShadow = []stage.Level{{Y: -135}}, false
			actor.Sprite.Clearance = &raster.Rect{Left: -220, Right: 220, Bottom: 200}
		}
	}
	return actor
}

func isInFlight(scene book.Scene) bool {
	return (scene.Seat == seatBalloon || scene.Seat == seatRocket) && scene.Shot == "wide"
}

// isAtAltitude reports whether the setting is far below the seat. People and extras need the ground,
// so with them a seat in flight is only just above it.
func isAtAltitude(setting kit.Setting, scene book.Scene) bool {
	return isInFlight(scene) && len(scene.People)+len(scene.Extras) == 0 && !setting.IsIndoor && !setting.HasOwnSky
}

func hasWave(scene book.Scene) bool {
	return slices.ContainsFunc(scene.Figures, func(entry book.Figure) bool { return entry.Prop == waveProp })
}

// restrictLevels keeps every actor on the ground off the track of the train, and out of the water
// around the boat. It also keeps characters in front of a wave.
func (c *cast) restrictLevels() {
	for _, actor := range c.actors {
		if actor == c.child || actor.Layer == stage.LayerAirborne {
			continue
		}
		switch {
		case c.scene.Seat == seatBoat:
			actor.Levels = stage.NewLevels(45, 75, 45, depthWeight)
		case c.scene.Seat == seatTrain:
			actor.Levels = stage.NewLevels(90, 120, 90, depthWeight)
		case hasWave(c.scene) && len(actor.Sprite.Faces) > 0:
			actor.Levels = stage.NewLevels(-30, frontY, 30, depthWeight)
		}
	}
}
