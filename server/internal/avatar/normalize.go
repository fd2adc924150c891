// Package avatar validates avatars, lists their options and serves their portraits.
package avatar

import (
	"errors"

	"lullaleaf/server/internal/apperror"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
)

// Normalize returns the stored form of the avatar in the request field at path. It returns an
// *apperror.Error that names the first value that the kit lacks.
func Normalize(artKit *kit.Kit, avatar book.Avatar, path string) (book.Avatar, error) {
	err := artKit.ValidateAvatar(avatar)
	if invalidID, isInvalid := errors.AsType[*kit.InvalidIDError](err); isInvalid {
		return book.Avatar{}, apperror.NewInvalidField(path+"."+invalidID.Field, "unknown_option",
			"We can’t draw one part of this look. Please pick it again.")
	}

	// An animal keeps its person fields, for switching back, only if they are valid too.
	person := avatar
	person.Animal = ""
	if artKit.ValidateAvatar(person) != nil {
		person = kit.NewDefaultAvatar()
	}
	person.Animal = avatar.Animal
	return artKit.FitAvatar(person), err
}
