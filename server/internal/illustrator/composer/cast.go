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

const facingLeft = "left"

// cast holds the actors of one scene and the rules between them.
type cast struct {
	parts   *kit.PartReader
	builder figure.Builder
	sheet   book.CharacterSheet
	// scene loses each figure and person that becomes part of another sprite.
	scene  book.Scene
	actors []*stage.Actor
	rules  []stage.Rule
	child  *stage.Actor
	// lapBaby is the plot's baby when it sits on the helper's lap, or nil.
	lapBaby *figure.Sprite
}

func buildCast(parts *kit.PartReader, sheet book.CharacterSheet, scene book.Scene) *cast {
	scene.Figures, scene.People = slices.Clone(scene.Figures), slices.Clone(scene.People)
	c := &cast{parts: parts, builder: figure.NewBuilder(parts), sheet: sheet, scene: scene}
	c.child = c.buildChildActor()
	c.lapBaby = c.extractLapBaby()
	c.addFigures()
	for _, person := range c.scene.People {
		c.addPerson(person)
	}
	for _, extra := range c.scene.Extras {
		c.addExtra(extra)
	}
	c.restrictLevels()
	return c
}

func findRoleIndex(figures []book.Figure, role book.Role) int {
	return slices.IndexFunc(figures, func(entry book.Figure) bool { return entry.Role == role })
}

// FindChild returns the child's entry of scene.Figures, or the zero Figure if there is none.
func FindChild(scene book.Scene) book.Figure {
	if index := findRoleIndex(scene.Figures, book.RoleChild); index >= 0 {
		return scene.Figures[index]
	}
	return book.Figure{}
}

// addFigures adds the main row, in the order and the directions that the scene specifies.
func (c *cast) addFigures() {
	for _, entry := range c.scene.Figures {
		actor := c.buildFigureActor(entry)
		actor.Directions = []float64{stage.Right}
		if entry.Facing == facingLeft {
			actor.Directions = []float64{stage.Left}
		}
		c.actors = append(c.actors, actor)
	}
	var row []*stage.Actor
	for index, actor := range c.actors {
		if targetIndex := findHoverTargetIndex(c.scene.Figures, index); targetIndex >= 0 {
			actor.Directions = c.actors[targetIndex].Directions
			c.rules = append(c.rules, stage.NewHoverRule(actor, c.actors[targetIndex]))
			continue
		}
		if c.scene.Figures[index].Prop == puddleProp && len(row) > 0 && c.scene.Seat == "" {
			actor.Sprite.Details, actor.OcclusionWeight, actor.FeetWeight = nil, 0, 0
			c.rules = append(c.rules, stage.NewUnderfootRule(actor, row[len(row)-1]))
			continue
		}
		if len(row) > 0 {
			c.rules = append(c.rules, stage.NewOrderRule(row[len(row)-1], actor))
		}
		row = append(row, actor)
	}
	if neighborIndex := slices.Index(row, c.child) + int(c.child.Directions[0]); neighborIndex >= 0 && neighborIndex < len(row) {
		c.addReachRule(row[neighborIndex])
	}
}

// findHoverTargetIndex returns the index of the animal that the figure at index floats above, or -1.
func findHoverTargetIndex(figures []book.Figure, index int) int {
	if !slices.Contains(hoveringProps, figures[index].Prop) {
		return -1
	}
	for _, neighborIndex := range []int{index - 1, index + 1} {
		if neighborIndex >= 0 && neighborIndex < len(figures) && figures[neighborIndex].Mood != "" {
			return neighborIndex
		}
	}
	return -1
}

// addReachRule puts neighbor, the figure that the child faces, at the reaching hand, beyond the
// pointing finger, under an umbrella that is held out, or outside one that is held overhead.
func (c *cast) addReachRule(neighbor *stage.Actor) {
	sprite := c.child.Sprite
	switch {
	case sprite.Shelter != nil && sprite.Shelter.Left > sprite.Faces[0].X:
		c.rules = append(c.rules, stage.NewOffsetRule(neighbor, c.child, sprite.Shelter.Center().X-sprite.Faces[0].X, 1))
	case sprite.Shelter != nil:
		const rainMargin = 110
		c.rules = append(c.rules, stage.NewOffsetRule(neighbor, c.child, sprite.Shelter.Right-sprite.Faces[0].X+rainMargin, 1))
	case sprite.Hand != nil && FindChild(c.scene).Pose == "point":
		const pointingDistance = 100
		c.rules = append(c.rules, stage.NewOffsetRule(neighbor, c.child, sprite.Hand.X+pointingDistance, 0.5))
	case sprite.Hand != nil && neighbor.Layer != stage.LayerAirborne:
		c.rules = append(c.rules, stage.NewTouchRule(c.child, neighbor, 2))
	}
}

func (c *cast) buildFigureActor(entry book.Figure) *stage.Actor {
	switch {
	case entry.Role == book.RoleChild:
		return c.child
	case entry.Prop != "":
		return c.newPropActor(entry.Prop)
	}
	actor := newCharacterActor(c.buildCharacterSprite(entry))
	if entry.Role == book.RoleBaby {
		actor.Scales = babyScales
	} else if scale, hasScale := scaleBySpecies[cmp.Or(entry.Creature, c.sheet.Companion)]; hasScale {
		actor.Sprite = actor.Sprite.Transform(raster.Identity.Scale(scale, scale))
	}
	return actor
}

// buildCharacterSprite returns the companion, the plot's baby or a creature.
func (c *cast) buildCharacterSprite(entry book.Figure) figure.Sprite {
	switch entry.Role {
	case book.RoleCompanion:
		return c.builder.BuildAnimal(c.sheet.Companion, entry.Mood)
	case book.RoleBaby:
		return c.builder.BuildPerson(c.buildPlotBaby(entry.Mood))
	default:
		return c.builder.BuildAnimal(entry.Creature, entry.Mood)
	}
}

func (c *cast) addExtra(extra book.Figure) {
	if extra.Prop != "" {
		c.actors = append(c.actors, c.newUnattendedPropActor(extra.Prop))
		return
	}
	actor := newCharacterActor(c.buildCharacterSprite(extra))
	actor.Scales, actor.Directions = extraCreatureScales, bothDirections
	c.actors = append(c.actors, actor)
	c.rules = append(c.rules, stage.NewGazeRule(actor, c.child, 1))
}
