package profile

import (
	"lullaleaf/server/internal/avatar"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/usertext"
)

// PersonDescription is the input of a familiar person's default avatar.
type PersonDescription struct {
	ChildAvatar *book.Avatar
	Label       string
	Relation    string
}

// PreviewInput holds the unsaved state of the avatar composer.
type PreviewInput struct {
	Avatar     *book.Avatar
	Person     *PersonDescription
	Appearance string
}

// AvatarPreview is what a PreviewInput resolves to.
type AvatarPreview struct {
	Avatar book.Avatar
	// RecognizedTerms holds the English labels of what the appearance note was understood as.
	RecognizedTerms []string
	avatar.PictureOptions
}

// PreviewAvatar applies input.Appearance to input.Avatar or, without one, to the default avatar of
// input.Person or of a child. It stores nothing.
func (s *Service) PreviewAvatar(input PreviewInput) (AvatarPreview, error) {
	if err := usertext.CleanFields(s.checker, newAppearanceField(&input.Appearance)); err != nil {
		return AvatarPreview{}, err
	}
	base, err := s.fitAvatar(input.Avatar, "avatar")
	if input.Avatar == nil && input.Person != nil {
		base, err = s.buildPersonAvatar(*input.Person)
	}
	if err != nil {
		return AvatarPreview{}, err
	}

	described, terms := s.lexicon.ApplyAppearance(base, input.Appearance)
	described = s.kit.FitAvatar(described)
	return AvatarPreview{
		Avatar:          described,
		RecognizedTerms: terms,
		PictureOptions:  avatar.ListPictureOptions(s.kit, described),
	}, nil
}

// CleanItemLabel validates a label that is still being typed, and so can be empty.
func (s *Service) CleanItemLabel(kind book.ItemKind, label string) (string, error) {
	err := usertext.CleanFields(s.checker, newLabelField("label", kind, &label))
	return label, err
}

func (s *Service) buildPersonAvatar(person PersonDescription) (book.Avatar, error) {
	err := usertext.CleanFields(s.checker,
		newLabelField("person.label", book.ItemKindPerson, &person.Label),
		newRelationField("person.relation", &person.Relation))
	if err != nil {
		return book.Avatar{}, err
	}
	childAvatar, err := s.fitAvatar(person.ChildAvatar, "person.childAvatar")
	if err != nil {
		return book.Avatar{}, err
	}
	return s.lexicon.BuildDefaultAvatar(person.Label, person.Relation, childAvatar), nil
}

// fitAvatar returns input fitted to its age group, or the default child when input is nil.
func (s *Service) fitAvatar(input *book.Avatar, path string) (book.Avatar, error) {
	if input == nil {
		return kit.NewDefaultAvatar(), nil
	}
	return avatar.Normalize(s.kit, s.kit.FitAvatar(*input), path)
}
