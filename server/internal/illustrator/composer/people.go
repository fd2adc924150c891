package composer

import (
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/stage"
)

var (
	babyExpressionByMood = map[string]string{"calm": "smile", "happy": "laugh", "sad": "sad", "surprised": "wonder", "asleep": "asleep"}
	// soloPoseByContactPose is for a person who is not the child's contact partner.
	soloPoseByContactPose = map[string]string{figure.PoseEmbrace: "offer", figure.PoseHandInHand: "walk"}
)

// addPerson adds a familiar person who looks at the child or walks with the child. A prop that the
// person cannot hold is put on the ground in front of them.
func (c *cast) addPerson(person book.PersonFigure) {
	avatar := c.sheet.People[person.PersonIndex]
	groundProp := ""
	if person.HeldProp != "" && (avatar.Animal != "" || !c.builder.CanHold(c.buildHuman(person))) {
		groundProp, person.HeldProp = person.HeldProp, ""
	}
	actor := c.newPersonActor(c.buildPersonSprite(person))
	if c.lapBaby != nil && person.PersonIndex == book.HelperIndex {
		actor.Sprite = c.builder.BuildLap(c.buildHuman(person), *c.lapBaby)
	}
	if avatar.Animal != "" {
		actor.Scales = petScales
	} else if avatar.AgeGroup == book.AgeGroupBaby {
		actor.Scales = babyScales
	}
	c.actors = append(c.actors, actor)
	if person.Pose == figure.PoseHandInHand && avatar.Animal != "" {
		actor.Directions = c.child.Directions
	} else {
		c.rules = append(c.rules, stage.NewGazeRule(actor, c.child, 3), stage.NewGazeRule(c.child, actor, getAttentionWeight(person)))
	}
	if groundProp != "" {
		const distanceFromFace = 130
		prop := c.newUnattendedPropActor(groundProp)
		c.actors = append(c.actors, prop)
		c.rules = append(c.rules, stage.NewOffsetRule(prop, actor, distanceFromFace, 0.5))
	}
}

// extractLapBaby removes the plot's baby from the scene when the helper is a sitting adult.
func (c *cast) extractLapBaby() *figure.Sprite {
	for _, person := range c.scene.People {
		avatar := c.sheet.People[person.PersonIndex]
		isAdult := avatar.Animal == "" && kit.GetBodyType(avatar.AgeGroup) == book.AgeGroupAdult
		if isAdult && person.PersonIndex == book.HelperIndex && person.Pose == "sit" {
			return c.extractFigure(book.RoleBaby)
		}
	}
	return nil
}

// getAttentionWeight returns the cost of the child facing away from person.
func getAttentionWeight(person book.PersonFigure) float64 {
	if person.PersonIndex == book.HelperIndex {
		return 0.5
	}
	return 0.15
}

func (c *cast) buildPersonSprite(person book.PersonFigure) figure.Sprite {
	animal := c.sheet.People[person.PersonIndex].Animal
	switch {
	case animal == "":
		return c.builder.BuildPerson(c.buildHuman(person))
	case person.Pose == figure.PoseHandInHand:
		return c.builder.BuildAnimal(animal, "walking")
	default:
		return c.builder.BuildAnimal(animal, person.Mood)
	}
}

// buildHuman returns person in the nearest solo pose that their body type has.
func (c *cast) buildHuman(person book.PersonFigure) figure.Person {
	human := figure.Person{
		Avatar: c.sheet.People[person.PersonIndex], Pose: person.Pose, Expression: person.Expression, HeldProp: person.HeldProp,
	}
	if human.Avatar.AgeGroup == book.AgeGroupBaby && human.Pose != "wave" {
		human.Pose = "sit"
	} else if isContactPose(human.Pose) {
		human.Pose = soloPoseByContactPose[human.Pose]
	}
	return human
}

// selectBabyAvatar returns the first familiar baby, or else one with the child's skin tone and hair
// color, in an outfit of another color.
func (c *cast) selectBabyAvatar() book.Avatar {
	for _, person := range c.sheet.People {
		if person.Animal == "" && person.AgeGroup == book.AgeGroupBaby {
			return person
		}
	}
	avatar := c.sheet.Child
	avatar.AgeGroup, avatar.OutfitColor = book.AgeGroupBaby, "yellow"
	if c.sheet.Child.OutfitColor == avatar.OutfitColor {
		avatar.OutfitColor = "teal"
	}
	return c.parts.FitAvatar(avatar)
}

func (c *cast) buildPlotBaby(mood string) figure.Person {
	baby := figure.Person{Avatar: c.selectBabyAvatar(), Pose: "sit", Expression: babyExpressionByMood[mood]}
	if mood == "happy" {
		baby.Pose = "wave"
	}
	return baby
}
