package lexicon

import "lullaleaf/server/internal/book"

type relation struct{}

// BuildDefaultAvatar returns the initial avatar of a familiar person.
func (l *Lexicon) BuildDefaultAvatar(_, _ string, child book.Avatar) book.Avatar {
	child.AgeGroup = book.AgeGroupAdult
	return l.kit.FitAvatar(child)
}
