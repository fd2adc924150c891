package story

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func FuzzParseCursorIsTheInverseOfFormatCursor(f *testing.F) {
	for _, seed := range []string{formatCursor(time.UnixMicro(1_700_000_000_123_456), uuid.Max), "", "_", "\x00"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		createdAt, storyID, err := parseCursor(cursor)

		if err != nil {
			assert.ErrorIs(t, err, errInvalidCursor)
		} else {
			assert.Equal(t, cursor, formatCursor(createdAt, storyID))
		}
	})
}
