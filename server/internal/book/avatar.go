package book

// AgeGroup selects the head and body that a person is drawn with.
type AgeGroup string

// The age groups.
const (
	AgeGroupBaby  AgeGroup = "baby"
	AgeGroupChild AgeGroup = "child"
	AgeGroupAdult AgeGroup = "adult"
	AgeGroupElder AgeGroup = "elder"
)

// Avatar is the appearance of one character. Its string values are illustration kit ids.
type Avatar struct {
	// Animal is a companion id. When it is set, the character is drawn as that animal and the other
	// fields have no effect.
	Animal      string   `json:"animal,omitempty"`
	AgeGroup    AgeGroup `json:"ageGroup"`
	SkinTone    string   `json:"skinTone"`
	HairStyle   string   `json:"hairStyle"`
	HairColor   string   `json:"hairColor"`
	Outfit      string   `json:"outfit"`
	OutfitColor string   `json:"outfitColor"`
	Accessories []string `json:"accessories"`
}

// CharacterSheet holds the appearance of every character of one story. It is stored with the story,
// so that later profile edits have no effect on it.
type CharacterSheet struct {
	Child     Avatar `json:"child"`
	Companion string `json:"companion"`
	// People holds the helper at HelperIndex, followed by the further chosen people.
	People []Avatar `json:"people"`
}

// HelperIndex is the index of the helper in CharacterSheet.People.
const HelperIndex = 0
