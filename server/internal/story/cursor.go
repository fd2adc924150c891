package story

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"lullaleaf/server/internal/apperror"
)

const cursorSeparator = "_"

var errInvalidCursor = apperror.NewInvalidField("cursor", "invalid_cursor",
	"We lost our place in your library. Please refresh it.")

func formatCursor(createdAt time.Time, storyID uuid.UUID) string {
	return createdAt.UTC().Format(time.RFC3339Nano) + cursorSeparator + storyID.String()
}

func parseCursor(cursor string) (createdAt time.Time, storyID uuid.UUID, err error) {
	timeText, idText, _ := strings.Cut(cursor, cursorSeparator)
	createdAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	storyID, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil || formatCursor(createdAt, storyID) != cursor {
		return time.Time{}, uuid.Nil, errInvalidCursor
	}
	return createdAt, storyID, nil
}
