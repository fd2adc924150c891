package apitest

import (
	"io/fs"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/devenv"
	"lullaleaf/server/internal/story"
)

const (
	waitTimeout  = 90 * time.Second
	pollInterval = 25 * time.Millisecond
)

// These limits keep parallel tests within PostgreSQL's default max_connections on any core count.
const (
	maxDeploymentCount = 4
	databasePoolSize   = "4"
)

var deploymentSlots = make(chan struct{}, maxDeploymentCount)

// Deployment inspects and changes the storage behind the servers of one test.
type Deployment struct {
	*devenv.Deployment
}

// NewDeployment creates a Deployment that is deleted when the test ends.
func NewDeployment(t *testing.T) *Deployment {
	t.Helper()
	deploymentSlots <- struct{}{}
	t.Cleanup(func() { <-deploymentSlots })
	deployment, err := devenv.NewDeployment(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, deployment.Close()) })
	deployment.Environment["DATABASE_POOL_SIZE"] = databasePoolSize
	return &Deployment{deployment}
}

// ExecuteSQL runs one statement, with ? for each value.
func (d *Deployment) ExecuteSQL(t *testing.T, statement string, values ...any) {
	t.Helper()
	require.NoError(t, d.DB.Exec(statement, values...).Error)
}

// FindStoryRow returns the stored story with its request and manuscript, and without its pages.
func (d *Deployment) FindStoryRow(t *testing.T, storyID uuid.UUID) story.Story {
	t.Helper()
	var row story.Story
	require.NoError(t, d.DB.Take(&row, "id = ?", storyID).Error)
	return row
}

// CountRows returns the row count of each application table that is not empty.
func (d *Deployment) CountRows(t *testing.T) map[string]int64 {
	t.Helper()
	tables, err := d.DB.Migrator().GetTables()
	require.NoError(t, err)
	rowCountByTable := map[string]int64{}
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, d.DB.Table(table).Count(&rowCount).Error)
		if rowCount > 0 && table != "goose_db_version" {
			rowCountByTable[table] = rowCount
		}
	}
	return rowCountByTable
}

// ListMediaKeys returns the key of every story directory and of every file in one.
func (d *Deployment) ListMediaKeys(t *testing.T) []string {
	t.Helper()
	mediaDirectory := os.DirFS(d.Environment["MEDIA_DIRECTORY"])
	directoryKeys, err := fs.Glob(mediaDirectory, "*/*")
	require.NoError(t, err)
	fileKeys, err := fs.Glob(mediaDirectory, "*/*/*")
	require.NoError(t, err)
	return append(directoryKeys, fileKeys...)
}

// WaitUntil polls isSatisfied on the test's own goroutine, and fails the test after waitTimeout.
func WaitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			t.Fatalf("timeout of %s while waiting until %s", waitTimeout, description)
		}
	}
}
