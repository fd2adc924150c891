package book

// Role identifies the character that a Figure shows.
type Role string

// The figure roles. RoleBaby is a baby that the plot introduces, drawn with the child's skin tone.
const (
	RoleChild     Role = "child"
	RoleCompanion Role = "companion"
	RoleBaby      Role = "baby"
)

// Figure is one front-row character or prop. Exactly one of Role, Creature and Prop is set.
type Figure struct {
	Role Role `json:"role,omitempty" yaml:"role"`
	// Creature is the companion id of an animal that the plot itself names.
	Creature string `json:"creature,omitempty" yaml:"creature"`
	Prop     string `json:"prop,omitempty" yaml:"prop"`
	// Pose, Expression and HeldProp apply to RoleChild.
	Pose       string `json:"pose,omitempty" yaml:"pose"`
	Expression string `json:"expression,omitempty" yaml:"expression"`
	HeldProp   string `json:"heldProp,omitempty" yaml:"heldProp"`
	// Mood applies to RoleCompanion, RoleBaby and Creature.
	Mood string `json:"mood,omitempty" yaml:"mood"`
	// Facing is "left", or empty for right.
	Facing string `json:"facing,omitempty" yaml:"facing"`
}

// PersonFigure is the helper or a further familiar person on one page.
type PersonFigure struct {
	// PersonIndex is an index into CharacterSheet.People.
	PersonIndex int    `json:"personIndex" yaml:"-"`
	Pose        string `json:"pose" yaml:"pose"`
	Expression  string `json:"expression" yaml:"expression"`
	// Mood replaces Pose and Expression when the person is an animal.
	Mood     string `json:"mood" yaml:"mood"`
	HeldProp string `json:"heldProp,omitempty" yaml:"heldProp"`
}

// Scene describes the picture of one page. Its string values are illustration kit ids.
type Scene struct {
	Setting string `json:"setting"`
	Sky     string `json:"sky"`
	Weather string `json:"weather,omitempty"`
	Shot    string `json:"shot"`
	Seat    string `json:"seat,omitempty"`
	// Figures are ordered from left to right.
	Figures []Figure       `json:"figures"`
	People  []PersonFigure `json:"people,omitempty"`
	// Extras are the props and creatures that the parent's words and notes add to the page.
	Extras []Figure `json:"extras,omitempty"`
	// Seed varies the pan and mirroring of the setting and the position of the snail.
	Seed uint32 `json:"seed"`
}
