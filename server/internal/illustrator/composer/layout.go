package composer

import (
	"slices"

	"lullaleaf/server/internal/illustrator/stage"
)

// On a crowded page, every figure but the child may shrink and overflow the frame by these further shares.
const (
	crowdedScaleRatio   = 0.88
	crowdedSideOverflow = 0.1
)

// arrangeActors searches again with fewer constraints when the child would be too small.
func (c *cast) arrangeActors() stage.Layout {
	shot := shotByID[c.scene.Shot].Shot
	layout := stage.Arrange(c.actors, slices.Concat(c.rules, c.listClearanceRules()), shot)
	if layout.Camera.Scale >= min(shot.MinScale, shotByID["medium"].MinScale) || c.scene.Seat != "" {
		return layout
	}
	for _, actor := range c.actors {
		if actor != c.child {
			actor.Scales = append(slices.Clone(actor.Scales), crowdedScaleRatio*slices.Min(actor.Scales))
			actor.SideOverflow += crowdedSideOverflow
		}
	}
	return stage.Arrange(c.actors, c.rules, shot)
}

// listClearanceRules prevents an offered prop or a flying seat from appearing to rest on another figure.
func (c *cast) listClearanceRules() []stage.Rule {
	var rules []stage.Rule
	for _, holder := range c.actors {
		for _, other := range c.actors {
			if holder.Sprite.Clearance != nil && other != holder && other.Layer == stage.LayerStanding {
				rules = append(rules, stage.NewClearanceRule(other, holder, c.getClearanceWeight(other)))
			}
		}
	}
	return rules
}

// getClearanceWeight is low for a prop under an offered one, such as flowers under a watering can.
func (c *cast) getClearanceWeight(actor *stage.Actor) float64 {
	if len(actor.Sprite.Faces) == 0 && !isInFlight(c.scene) {
		return 1
	}
	return 3
}
