package profile

import (
	"cmp"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/avatar"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/usertext"
)

var errNotChildAvatar = apperror.NewInvalidField("avatar", "not_a_child",
	"The star of the story is always drawn as a child. Please pick a child’s look.")

// Input is a profile as the parent submits it.
type Input struct {
	Fields
	// Avatar, when nil, is derived from Fields.Appearance.
	Avatar *book.Avatar
	// IsActive makes the profile the account's active one. False changes nothing.
	IsActive bool
}

// applyInput validates input and sets the fields and avatar of profile from it.
func (s *Service) applyInput(profile *Profile, input Input) error {
	name := usertext.Field{
		Path: "displayName", Noun: "name", Value: &input.DisplayName,
		MaxLength: maxNameLength, IsRequired: true, IsName: true,
	}
	fields := listPrintedFields(name, "nameByLanguage", &input.NameByLanguage)
	fields = append(fields, newAppearanceField(&input.Appearance))
	if err := usertext.CleanFields(s.checker, fields...); err != nil {
		return err
	}
	input.Pronoun = cmp.Or(input.Pronoun, book.PronounNameOnly)
	profile.Fields = input.Fields

	if input.Avatar == nil {
		described, _ := s.lexicon.ApplyAppearance(kit.NewDefaultAvatar(), input.Appearance)
		input.Avatar = new(s.kit.FitAvatar(described))
	}
	if input.Avatar.Animal != "" || input.Avatar.AgeGroup != book.AgeGroupChild {
		return errNotChildAvatar
	}
	var err error
	profile.Avatar, err = avatar.Normalize(s.kit, *input.Avatar, "avatar")
	return err
}

// cleanItemFields validates input. A person without an avatar gets the default for the relation.
func (s *Service) cleanItemFields(input ItemFields, childAvatar book.Avatar) (ItemFields, error) {
	label := newLabelField("label", input.Kind, &input.Label)
	label.IsRequired = true
	fields := listPrintedFields(label, "labelByLanguage", &input.LabelByLanguage)
	fields = append(fields, newRelationField("relation", &input.Relation))
	if err := usertext.CleanFields(s.checker, fields...); err != nil {
		return ItemFields{}, err
	}

	if input.Kind != book.ItemKindPerson {
		input.Relation, input.Avatar = "", nil
		return input, nil
	}
	if input.Avatar == nil {
		input.Avatar = new(s.lexicon.BuildDefaultAvatar(input.Label, input.Relation, childAvatar))
	}
	normalized, err := avatar.Normalize(s.kit, *input.Avatar, "avatar")
	input.Avatar = &normalized
	return input, err
}

// listPrintedFields returns field, followed by its optional spellings under the same rules.
func listPrintedFields(field usertext.Field, path string, spellings *Spellings) []usertext.Field {
	field.IsPrinted = true
	hindi, malayalam := field, field
	hindi.Path, hindi.Value, hindi.IsRequired = path+".hi", &spellings.Hi, false
	malayalam.Path, malayalam.Value, malayalam.IsRequired = path+".ml", &spellings.Ml, false
	return []usertext.Field{field, hindi, malayalam}
}

func newLabelField(path string, kind book.ItemKind, value *string) usertext.Field {
	field := usertext.Field{Path: path, Noun: string(kind), Value: value, MaxLength: maxLabelLength}
	if kind == book.ItemKindPerson {
		field.Noun, field.IsName = "name", true
	}
	return field
}

func newRelationField(path string, value *string) usertext.Field {
	return usertext.Field{Path: path, Noun: "relation", Value: value, MaxLength: maxRelationLength}
}

func newAppearanceField(value *string) usertext.Field {
	return usertext.Field{Path: "appearance", Noun: "note", Value: value, MaxLength: maxAppearanceLength}
}
