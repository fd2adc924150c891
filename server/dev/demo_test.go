package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/httpapi/contract"
)

func TestDemoFamilyIsSeededOnceAndAllItsStoriesBecomeReady(t *testing.T) {
	server := apitest.NewServer(t)

	for range 2 {
		require.NoError(t, seedDemoFamily(t.Context(), server.NewClient().Client, server.DB, server.Mailbox))
	}

	client := server.SignIn(t, demoEmail)
	stories := client.ListStories(t, "").Stories
	assert.Len(t, stories, 5)
	for _, seeded := range stories {
		assert.Equal(t, contract.StoryStatusReady, client.WaitUntilFinished(t, seeded.ID).Status)
	}
}
