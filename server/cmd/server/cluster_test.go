package main

import (
	"context"
	"errors"
	"log"
	"maps"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/process"
	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/story"
)

// mediaKeysPerStory counts the directory, the cover, and each page's image and thumbnail.
const mediaKeysPerStory = 2 + 2*book.PageCount

// serverConnections selects the connections of this test's server processes, and no others.
const serverConnections = "FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'server'"

var productionBinary, devBinary string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "lullaleaf-binaries-")
	if err != nil {
		log.Panic(err)
	}
	defer os.RemoveAll(outputDirectory)
	var productionErr, devErr error
	productionBinary, productionErr = process.BuildBinary(context.Background(), process.ProductionPackage, outputDirectory)
	devBinary, devErr = process.BuildBinary(context.Background(), process.DevPackage, outputDirectory)
	if err := errors.Join(productionErr, devErr); err != nil {
		log.Panic(err)
	}
	m.Run()
}

// cluster is a deployment with one production API process, a signed-in parent and no worker yet.
type cluster struct {
	*apitest.Deployment
	api    *process.Server
	client apitest.Client
	input  contract.StoryInput
}

func newCluster(t *testing.T) *cluster {
	t.Helper()
	c := &cluster{Deployment: apitest.NewDeployment(t)}
	c.Environment["DATABASE_POOL_SIZE"] = "2"
	c.api = c.startProcess(t, "api", productionBinary)
	c.client = (&apitest.Server{Deployment: c.Deployment, URL: c.api.URL}).SignInNewParent(t)
	c.input = apitest.NewStoryInput(c.client.CreateProfile(t).ID)
	return c
}

func (c *cluster) startProcess(t *testing.T, role string, arguments ...string) *process.Server {
	t.Helper()
	environment := maps.Clone(c.Environment)
	environment["SERVER_ROLE"], environment["PGAPPNAME"] = role, "server"
	server, err := process.StartServer(process.NewCommand(environment, arguments...))
	require.NoError(t, err)
	t.Cleanup(func() {
		server.Kill()
		if t.Failed() {
			t.Logf("log of %s with role %s:\n%s", arguments[0], role, server.Log)
		}
	})
	return server
}

// assertReadyAndChargedOnce waits for the account's only story, which must also leave no orphan file.
func (c *cluster) assertReadyAndChargedOnce(t *testing.T, storyID uuid.UUID) {
	t.Helper()
	assert.Len(t, c.client.WaitUntilFinished(t, storyID).Pages, book.PageCount)
	assert.Equal(t, 2, c.client.GetAccount(t).FreeStoriesRemaining)
	assert.Len(t, c.ListMediaKeys(t), mediaKeysPerStory)
}

// stage is a point of the pipeline at which the dev entry's fakes can hold a story.
type stage struct {
	status   contract.StoryStatus
	progress int
}

var atPage4 = stage{contract.StoryStatusIllustrating, 3}

// pauseStory starts a dev worker, and returns it with a story that it holds at pause.
func (c *cluster) pauseStory(t *testing.T, pause stage) (*process.Server, uuid.UUID) {
	t.Helper()
	worker := c.startProcess(t, "all", devBinary, "-demo=false")
	c.setPause(t, worker, pause)
	paused := c.client.WaitForStory(t, c.client.CreateStory(t, c.input).ID, func(current contract.Story) bool {
		return stage{current.Status, current.Progress} == pause
	})
	return worker, paused.ID
}

func (c *cluster) setPause(t *testing.T, worker *process.Server, pause stage) {
	t.Helper()
	client := c.client
	client.BaseURL = worker.URL
	apitest.RequireStatus(t, client.Send(t, http.MethodPut, "/dev/generation", map[string]any{
		"accountId": client.AccountID, "pauseAtStatus": pause.status, "pauseAtProgress": pause.progress,
	}), http.StatusNoContent)
}

// expireHeartbeats saves a test from waiting for story.HeartbeatTimeout.
func (c *cluster) expireHeartbeats(t *testing.T) {
	t.Helper()
	c.ExecuteSQL(t, "UPDATE stories SET heartbeat_at = heartbeat_at - make_interval(secs => ?)", story.HeartbeatTimeout.Seconds())
}

func (c *cluster) formatFilePath(storyID uuid.UUID, fileName string) string {
	return filepath.Join(c.Environment["MEDIA_DIRECTORY"], story.FormatFileKey(storyID, fileName))
}

// blockMediaDirectory puts a file in the place of the stories' directory. Unlike a permission change,
// this also stops a process that runs as root.
func (c *cluster) blockMediaDirectory(t *testing.T) (unblock func()) {
	t.Helper()
	directory := filepath.Join(c.Environment["MEDIA_DIRECTORY"], "stories")
	require.NoError(t, os.MkdirAll(directory, 0o700))
	require.NoError(t, os.Rename(directory, directory+".moved"))
	require.NoError(t, os.WriteFile(directory, nil, 0o400))
	return func() {
		require.NoError(t, os.Remove(directory))
		require.NoError(t, os.Rename(directory+".moved", directory))
	}
}

func (c *cluster) hasBlockedQuery() bool {
	return c.DB.Exec("SELECT pid "+serverConnections+" AND wait_event_type = 'Lock'").RowsAffected > 0
}
