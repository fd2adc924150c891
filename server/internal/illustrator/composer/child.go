package composer

import (
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/stage"
)

func isContactPose(pose string) bool {
	return pose == figure.PoseEmbrace || pose == figure.PoseHandInHand
}

// canWalkUpright reports whether the kit has contact poses for avatar.
func canWalkUpright(avatar book.Avatar) bool {
	return avatar.Animal == "" && avatar.AgeGroup != book.AgeGroupBaby
}

// buildChildActor returns the child together with any seat, fellow occupant or contact partner.
func (c *cast) buildChildActor() *stage.Actor {
	entry := FindChild(c.scene)
	child := figure.Person{Avatar: c.sheet.Child, Pose: entry.Pose, Expression: entry.Expression, HeldProp: entry.HeldProp}
	switch {
	case c.scene.Seat != "":
		return c.newSeatActor(c.builder.BuildSeat(c.scene.Seat, child, c.extractFigure(book.RoleCompanion)))
	case isContactPose(child.Pose):
		return newChildActor(c.buildContactSprite(child))
	default:
		return newChildActor(c.builder.BuildPerson(child))
	}
}

// buildContactSprite pairs child with the person who has the same pose. The child cuddles an animal
// or a baby instead of embracing it, and walks beside it instead of taking its hand. With no such
// person, an embrace cuddles the plot's baby or the companion.
func (c *cast) buildContactSprite(child figure.Person) figure.Sprite {
	index := slices.IndexFunc(c.scene.People, func(person book.PersonFigure) bool { return person.Pose == child.Pose })
	switch {
	case index >= 0 && canWalkUpright(c.sheet.People[c.scene.People[index].PersonIndex]):
		return c.builder.BuildPair(child, c.buildHuman(c.extractPerson(index)))
	case child.Pose == figure.PoseHandInHand:
		child.Pose = "walk"
		return c.builder.BuildPerson(child)
	case index >= 0:
		return c.builder.BuildCuddle(child, c.buildPersonSprite(c.extractPerson(index)))
	}
	for _, role := range []book.Role{book.RoleBaby, book.RoleCompanion} {
		if partner := c.extractFigure(role); partner != nil {
			return c.builder.BuildCuddle(child, *partner)
		}
	}
	child.Pose = "stand"
	return c.builder.BuildPerson(child)
}

// extractFigure removes the figure with role from the scene and returns its sprite, or nil if there is none.
func (c *cast) extractFigure(role book.Role) *figure.Sprite {
	index := findRoleIndex(c.scene.Figures, role)
	if index < 0 {
		return nil
	}
	sprite := c.buildCharacterSprite(c.scene.Figures[index])
	c.scene.Figures = slices.Delete(c.scene.Figures, index, index+1)
	return &sprite
}

// extractPerson removes the entry at index from the scene's people and returns it.
func (c *cast) extractPerson(index int) book.PersonFigure {
	person := c.scene.People[index]
	c.scene.People = slices.Delete(c.scene.People, index, index+1)
	return person
}
