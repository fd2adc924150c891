package talk

import (
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
)

// vocabulary is the content of vocabulary.yaml.
type vocabulary map[subject][]*term

// term is the value of .Item for the kit ids that it lists.
type term struct {
	IDs  []string       `yaml:"ids"`
	Text textByLanguage `yaml:",inline"`
}

// listVisibleTerms returns the terms of stepSubject that the picture shows.
func (v vocabulary) listVisibleTerms(stepSubject subject, source picture) []*term {
	var terms []*term
	for _, id := range listVisibleIDs(stepSubject, source) {
		index := slices.IndexFunc(v[stepSubject], func(listed *term) bool { return slices.Contains(listed.IDs, id) })
		if index >= 0 {
			terms = append(terms, v[stepSubject][index])
		}
	}
	return terms
}

// listVisibleIDs can return empty ids, which match no term.
func listVisibleIDs(stepSubject subject, source picture) []string {
	switch stepSubject {
	case subjectCreature:
		return listCreatureIDs(source)
	case subjectObject:
		return listPropIDs(source.Scene)
	case subjectAction:
		return []string{getVisiblePose(source.Scene)}
	case subjectFeeling:
		return []string{composer.FindChild(source.Scene).Expression}
	default:
		return nil
	}
}

func listCreatureIDs(source picture) []string {
	var creatureIDs []string
	for _, figure := range slices.Concat(source.Scene.Figures, source.Scene.Extras) {
		if figure.Role == book.RoleCompanion {
			figure.Creature = source.Sheet.Companion
		}
		creatureIDs = append(creatureIDs, figure.Creature)
	}
	return creatureIDs
}

// listPropIDs omits a prop that is held in a seat, which can hide it.
func listPropIDs(scene book.Scene) []string {
	var propIDs []string
	if scene.Seat == "" {
		propIDs = append(propIDs, composer.FindChild(scene).HeldProp)
	}
	for _, figure := range slices.Concat(scene.Figures, scene.Extras) {
		propIDs = append(propIDs, figure.Prop)
	}
	return propIDs
}

// getVisiblePose returns the child's pose as it appears: a seat hides it, and a hand that grips a prop
// does not point.
func getVisiblePose(scene book.Scene) string {
	child := composer.FindChild(scene)
	if scene.Seat != "" || (child.Pose == "point" && child.HeldProp != "") {
		return ""
	}
	return child.Pose
}
