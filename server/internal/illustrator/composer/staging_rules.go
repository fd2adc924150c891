package composer

import (
	"errors"
	"fmt"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/kit"
)

const (
	maxFigureCount = 4
	maxPersonCount = 3
)

var outdoorSeats = []string{seatTrain, seatBalloon, seatRocket, "bus"}

// ValidateScene returns the unknown ids and impossible combinations of scene, and the staging rules
// that it breaks, joined into one error. Each message states what to change.
func ValidateScene(artKit *kit.Kit, scene book.Scene) error {
	errs := []error{validateStructure(artKit, scene), validateSeatSetting(artKit, scene), validateContact(scene)}
	if len(scene.Figures) > maxFigureCount {
		errs = append(errs, fmt.Errorf("figures has %d entries: list at most %d", len(scene.Figures), maxFigureCount))
	}
	if len(scene.People) > maxPersonCount {
		errs = append(errs, fmt.Errorf("people has %d entries: list at most %d", len(scene.People), maxPersonCount))
	}
	return errors.Join(errs...)
}

func validateSeatSetting(artKit *kit.Kit, scene book.Scene) error {
	isIndoor := artKit.Settings[scene.Setting].IsIndoor
	switch {
	case scene.Setting == "railway" && scene.Seat != seatTrain:
		return errors.New(`setting "railway" puts figures on the track: add seat "steam-train", or use setting "station"`)
	case scene.Setting == "station" && scene.Seat == seatTrain:
		return errors.New(`setting "station" puts seat "steam-train" on the platform: use setting "railway"`)
	case scene.Seat == seatBoat && artKit.Settings[scene.Setting].ShoreY == 0:
		return fmt.Errorf(`seat "boat" has no water in setting %q: use setting "pond" or "beach"`, scene.Setting)
	case isIndoor && slices.Contains(outdoorSeats, scene.Seat):
		return fmt.Errorf("seat %q does not fit in setting %q: use an outdoor setting", scene.Seat, scene.Setting)
	case !isIndoor && scene.Seat == "bed":
		return fmt.Errorf(`seat "bed" is outdoors in setting %q: use setting "bedroom"`, scene.Setting)
	default:
		return nil
	}
}

// validateContact requires both sides of a contact pose.
func validateContact(scene book.Scene) error {
	childPose := FindChild(scene).Pose
	hasPartner := childPose == figure.PoseEmbrace &&
		(findRoleIndex(scene.Figures, book.RoleCompanion) >= 0 || findRoleIndex(scene.Figures, book.RoleBaby) >= 0)
	for _, person := range scene.People {
		if isContactPose(person.Pose) && person.Pose != childPose {
			return fmt.Errorf("a person has pose %q but the child has pose %q: give both the same pose", person.Pose, childPose)
		}
		hasPartner = hasPartner || person.Pose == childPose
	}
	if isContactPose(childPose) && !hasPartner {
		return fmt.Errorf("child pose %q has no partner: add a helper with the same pose", childPose)
	}
	return nil
}
