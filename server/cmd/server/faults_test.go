package main

import (
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/process"
	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/generation"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/story"
)

func TestStoryFinishesAfterItsWorkerIsKilledAtEachStage(t *testing.T) {
	t.Parallel()
	for name, pause := range map[string]stage{
		"writing":   {contract.StoryStatusWriting, 0},
		"checking":  {contract.StoryStatusChecking, 0},
		"page 1":    {contract.StoryStatusIllustrating, 0},
		"page 4":    atPage4,
		"finishing": {contract.StoryStatusIllustrating, 6},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := newCluster(t)
			worker, storyID := c.pauseStory(t, pause)

			worker.Kill()
			c.expireHeartbeats(t)
			c.startProcess(t, "worker", productionBinary)

			c.assertReadyAndChargedOnce(t, storyID)
		})
	}
}

func TestResumedStoryKeepsItsStoredPagesAndDropsAPartlyWrittenFile(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	worker, storyID := c.pauseStory(t, atPage4)
	worker.Kill()
	require.NoError(t, os.WriteFile(c.formatFilePath(storyID, "page-1.jpg"), []byte("first attempt"), 0o600))
	require.NoError(t, os.WriteFile(c.formatFilePath(storyID, "page-4.jpg.PARTIAL.tmp"), nil, 0o600))

	c.expireHeartbeats(t)
	c.startProcess(t, "worker", productionBinary)

	c.assertReadyAndChargedOnce(t, storyID)
	actual := c.client.Send(t, http.MethodGet, c.client.GetStory(t, storyID).Pages[0].ImageURL, nil)
	assert.Equal(t, "first attempt", string(actual.Body))
}

func TestKilledWorkersStoryResumesWithinThirtySecondsOnARunningWorker(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	worker, storyID := c.pauseStory(t, atPage4)
	c.startProcess(t, "worker", productionBinary)

	worker.Kill()

	c.assertReadyAndChargedOnce(t, storyID)
	assert.Equal(t, 2, c.FindStoryRow(t, storyID).Attempt)
	assert.Less(t, story.HeartbeatTimeout+generation.ReconcileInterval, 30*time.Second)
}

func TestResumedStoryOvertakesTheBacklog(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	worker, resumedID := c.pauseStory(t, atPage4)
	worker.Kill()
	c.client.CreateStory(t, c.input)
	c.expireHeartbeats(t)
	apitest.WaitUntil(t, "the story is requeued", func() bool { return c.FindStoryRow(t, resumedID).Attempt == 2 })
	c.Environment["WORKER_CONCURRENCY"] = "1"

	worker = c.startProcess(t, "worker", productionBinary)

	apitest.WaitUntil(t, "a story is ready", func() bool { return strings.Contains(worker.Log.String(), "story ready") })
	_, firstReadyRecord, _ := strings.Cut(worker.Log.String(), "story ready")
	assert.Regexp(t, `^[^\n]*`+resumedID.String(), firstReadyRecord)
}

func TestStoryFinishesAfterItsWorkerIsKilledAtPage4AndItsRedisQueueIsLost(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	worker, storyID := c.pauseStory(t, atPage4)

	worker.Kill()
	require.NoError(t, c.DeleteQueue(t.Context()))
	c.expireHeartbeats(t)
	c.startProcess(t, "worker", productionBinary)

	c.assertReadyAndChargedOnce(t, storyID)
}

func TestQueuedStoryFinishesAfterItsRedisQueueIsLost(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	queued := c.client.CreateStory(t, c.input)

	require.NoError(t, c.DeleteQueue(t.Context()))
	c.startProcess(t, "worker", productionBinary)

	c.assertReadyAndChargedOnce(t, queued.ID)
}

func TestSupersededAttemptCannotStorePagesOrFailTheStory(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	worker, storyID := c.pauseStory(t, atPage4)

	c.ExecuteSQL(t, "UPDATE stories SET attempt = attempt + 1, heartbeat_at = now() + interval '1 hour'")
	c.setPause(t, worker, stage{})

	apitest.WaitUntil(t, "the attempt stops", func() bool { return strings.Contains(worker.Log.String(), "attempt cancelled") })
	actual := c.client.GetStory(t, storyID)
	assert.Equal(t, atPage4, stage{actual.Status, actual.Progress})
}

func TestRunningAttemptRenewsItsHeartbeat(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	_, storyID := c.pauseStory(t, stage{contract.StoryStatusWriting, 0})
	claimed := c.FindStoryRow(t, storyID)

	apitest.WaitUntil(t, "the heartbeat advances", func() bool {
		return c.FindStoryRow(t, storyID).HeartbeatAt.After(*claimed.HeartbeatAt)
	})

	assert.Equal(t, claimed.Attempt, c.FindStoryRow(t, storyID).Attempt)
}

func TestStoryFinishesAfterDatabaseConnectionsAreDroppedMidTransaction(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	worker, storyID := c.pauseStory(t, atPage4)
	blocker := c.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("LOCK TABLE story_pages IN SHARE MODE").Error)
	c.setPause(t, worker, stage{})
	apitest.WaitUntil(t, "the worker is inserting a page", c.hasBlockedQuery)

	require.NoError(t, blocker.Exec("SELECT pg_terminate_backend(pid) "+serverConnections).Error)
	require.NoError(t, blocker.Rollback().Error)

	apitest.WaitUntil(t, "the API reports the story as ready", func() bool {
		response := c.client.Send(t, http.MethodGet, "/stories/"+storyID.String(), nil)
		return strings.Contains(string(response.Body), `"status":"ready"`)
	})
	c.assertReadyAndChargedOnce(t, storyID)
	assert.Contains(t, worker.Log.String(), "attempt failed")
}

func TestUnwritableMediaDirectoryFailsTheStoryWithOneRefundAndNoOrphanFile(t *testing.T) {
	t.Parallel()
	for name, pause := range map[string]stage{"from the start": {contract.StoryStatusWriting, 0}, "at page 4": atPage4} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := newCluster(t)
			c.ExecuteSQL(t, "UPDATE accounts SET free_stories_used = 1")
			worker, storyID := c.pauseStory(t, pause)

			unblock := c.blockMediaDirectory(t)
			c.setPause(t, worker, stage{})
			finished := c.client.WaitUntilFinished(t, storyID)
			apitest.WaitUntil(t, "the first file deletion fails", func() bool {
				return strings.Contains(worker.Log.String(), "file deletion failed")
			})
			unblock()

			apitest.WaitUntil(t, "no deletion is pending", func() bool { return c.CountRows(t)["pending_deletions"] == 0 })
			assert.Equal(t, contract.StoryStatusFailed, finished.Status)
			assert.Equal(t, 2, c.client.GetAccount(t).FreeStoriesRemaining)
			assert.Empty(t, c.ListMediaKeys(t))
		})
	}
}

func TestTwoAPIAndTwoWorkerProcessesShareTheWorkWithNoDuplicate(t *testing.T) {
	t.Parallel()
	const creditCount = 4
	c := newCluster(t)
	c.client.GrantPlan(t, billing.Tier15)
	c.ExecuteSQL(t, "UPDATE entitlements SET stories_used_in_period = 14")
	c.Environment["WORKER_CONCURRENCY"] = "1"
	workers := []*process.Server{c.startProcess(t, "worker", productionBinary), c.startProcess(t, "worker", productionBinary)}
	clients := []apitest.Client{c.client, c.client}
	clients[1].BaseURL = c.startProcess(t, "api", productionBinary).URL

	countByStatus := apitest.CountStatusesInParallel(10, func(index int) apitest.Response {
		return clients[index%2].PostStory(t, c.input)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: creditCount, http.StatusPaymentRequired: 6}, countByStatus)
	for _, created := range c.client.ListStories(t, "").Stories {
		assert.Equal(t, contract.StoryStatusReady, clients[1].WaitUntilFinished(t, created.ID).Status)
	}
	var combinedLog string
	for _, worker := range workers {
		require.NoError(t, worker.Terminate())
		assert.Contains(t, worker.Log.String(), "story ready")
		combinedLog += worker.Log.String()
	}
	assert.Equal(t, creditCount, strings.Count(combinedLog, "story ready"))
	assert.NotRegexp(t, "attempt (cancelled|failed)", combinedLog)
	assert.Len(t, c.ListMediaKeys(t), creditCount*mediaKeysPerStory)
}

func TestShutdownReleasesTheRunningStoryToTheNextWorker(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	worker, storyID := c.pauseStory(t, atPage4)

	require.NoError(t, worker.Terminate())

	released := c.FindStoryRow(t, storyID)
	assert.Nil(t, released.HeartbeatAt)
	assert.Equal(t, atPage4.progress, released.Progress)
	c.startProcess(t, "worker", productionBinary)
	c.assertReadyAndChargedOnce(t, storyID)
}
