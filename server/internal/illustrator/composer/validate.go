package composer

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/kit"
)

// sharedPoses exist for adults and for children.
var sharedPoses = []string{"stand", "wave", "walk", "offer", "sit", figure.PoseEmbrace, figure.PoseHandInHand}

// validateStructure returns every fault that makes scene impossible to draw.
func validateStructure(artKit *kit.Kit, scene book.Scene) error {
	errs := []error{
		kit.ValidateID("setting", scene.Setting, kit.ListIDs(artKit.Settings)),
		kit.ValidateID("sky", scene.Sky, kit.ListIDs(artKit.Skies)),
		kit.ValidateID("shot", scene.Shot, kit.ListIDs(shotByID)),
		validateOptionalID("weather", scene.Weather, kit.ListIDs(artKit.Weathers)),
		validateOptionalID("seat", scene.Seat, kit.ListIDs(artKit.Seats)),
	}
	childCount := 0
	for index, entry := range scene.Figures {
		errs = append(errs, prefixError(validateFigure(artKit, entry), "figures[%d]", index))
		if entry.Role == book.RoleChild {
			childCount++
		}
	}
	if childCount != 1 {
		errs = append(errs, fmt.Errorf("figures has %d entries with role child: it needs exactly 1", childCount))
	}
	if pose := FindChild(scene).Pose; scene.Seat != "" && (isContactPose(pose) || pose == figure.PoseRide) {
		errs = append(errs, fmt.Errorf("pose %q is not possible in seat %q: remove the seat or change the pose", pose, scene.Seat))
	}
	for index, person := range scene.People {
		errs = append(errs, prefixError(validatePerson(artKit, person), "people[%d]", index))
	}
	for index, extra := range scene.Extras {
		err := validateFigure(artKit, extra)
		if extra.Role != "" {
			err = fmt.Errorf("role %q is not allowed: set prop or creature", extra.Role)
		}
		errs = append(errs, prefixError(err, "extras[%d]", index))
	}
	return errors.Join(errs...)
}

func validateFigure(artKit *kit.Kit, entry book.Figure) error {
	kinds := slices.DeleteFunc([]string{string(entry.Role), entry.Creature, entry.Prop}, func(id string) bool { return id == "" })
	if len(kinds) != 1 {
		return fmt.Errorf("%d of role, creature and prop are set: set exactly 1", len(kinds))
	}
	var err error
	switch {
	case entry.Role == book.RoleChild:
		err = validateChild(artKit, entry)
	case entry.HeldProp != "":
		err = fmt.Errorf("heldProp %q needs role child: list the prop as its own figure", entry.HeldProp)
	case entry.Prop != "":
		err = kit.ValidateID("prop", entry.Prop, kit.ListIDs(artKit.Props))
	case entry.Role == book.RoleBaby:
		err = kit.ValidateID("mood", entry.Mood, kit.ListIDs(babyExpressionByMood))
	default:
		err = errors.Join(
			validateOptionalID("role", entry.Role, []book.Role{book.RoleChild, book.RoleCompanion, book.RoleBaby}),
			validateOptionalID("creature", entry.Creature, kit.ListIDs(artKit.Companions)),
			kit.ValidateID("mood", entry.Mood, kit.Moods),
		)
	}
	return errors.Join(err, validateOptionalID("facing", entry.Facing, []string{facingLeft}))
}

func validateChild(artKit *kit.Kit, entry book.Figure) error {
	poses := slices.DeleteFunc(kit.ListIDs(artKit.Poses[book.AgeGroupChild]), func(pose string) bool {
		return strings.HasSuffix(pose, figure.PartnerPoseSuffix)
	})
	err := errors.Join(
		kit.ValidateID("pose", entry.Pose, poses),
		kit.ValidateID("expression", entry.Expression, artKit.Expressions),
		validateOptionalID("heldProp", entry.HeldProp, kit.ListIDs(artKit.Props)),
	)
	if entry.Pose == figure.PoseRide && entry.HeldProp != figure.RiddenProp {
		return fmt.Errorf("pose %q needs heldProp %q", entry.Pose, figure.RiddenProp)
	}
	if err != nil || entry.HeldProp == "" {
		return err
	}
	builder := figure.NewBuilder(artKit.NewPartReader())
	holdingPoses := slices.DeleteFunc(poses, func(pose string) bool {
		return isContactPose(pose) || !builder.CanHold(figure.Person{Avatar: kit.NewDefaultAvatar(), Pose: pose, HeldProp: entry.HeldProp})
	})
	return prefixError(kit.ValidateID("pose", entry.Pose, holdingPoses), "with heldProp %q", entry.HeldProp)
}

func validatePerson(artKit *kit.Kit, person book.PersonFigure) error {
	if isContactPose(person.Pose) && person.HeldProp != "" {
		return fmt.Errorf("pose %q has no free hand for heldProp %q: list the prop in figures", person.Pose, person.HeldProp)
	}
	return errors.Join(
		kit.ValidateID("pose", person.Pose, sharedPoses),
		kit.ValidateID("expression", person.Expression, artKit.Expressions),
		kit.ValidateID("mood", person.Mood, kit.Moods),
		validateOptionalID("heldProp", person.HeldProp, kit.ListIDs(artKit.Props)),
	)
}

// validateCharacters checks the entries of sheet that scene shows.
func validateCharacters(artKit *kit.Kit, sheet book.CharacterSheet, scene book.Scene) error {
	errs := []error{prefixError(artKit.ValidateAvatar(sheet.Child), "child")}
	if sheet.Child.AgeGroup != book.AgeGroupChild || sheet.Child.Animal != "" {
		errs = append(errs, fmt.Errorf("child: ageGroup %q with animal %q is not a human child", sheet.Child.AgeGroup, sheet.Child.Animal))
	}
	if findRoleIndex(scene.Figures, book.RoleCompanion) >= 0 {
		errs = append(errs, kit.ValidateID("companion", sheet.Companion, kit.ListIDs(artKit.Companions)))
	}
	for _, person := range scene.People {
		if index := person.PersonIndex; index < 0 || index >= len(sheet.People) {
			errs = append(errs, fmt.Errorf("personIndex %d is out of range: the character sheet has %d people", index, len(sheet.People)))
		} else {
			errs = append(errs, prefixError(artKit.ValidateAvatar(sheet.People[index]), "person %d", index))
		}
	}
	return errors.Join(errs...)
}

func validateOptionalID[ID ~string](field string, id ID, validIDs []ID) error {
	if id == "" {
		return nil
	}
	return kit.ValidateID(field, id, validIDs)
}

// prefixError returns nil when err is nil.
func prefixError(err error, format string, arguments ...any) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", fmt.Sprintf(format, arguments...), err)
}
