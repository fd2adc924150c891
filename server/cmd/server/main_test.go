package main

import (
	"maps"
	"net/http"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/process"
	"lullaleaf/server/internal/apitest"
)

func TestServerRefusesToStartWithOneLineThatNamesTheVariable(t *testing.T) {
	t.Parallel()
	deployment := apitest.NewDeployment(t)
	emptyDirectory := t.TempDir()
	for name, testCase := range map[string]struct{ variable, value string }{
		"missing session secret":  {"SESSION_SECRET", ""},
		"missing media secret":    {"MEDIA_URL_SECRET", ""},
		"the dev entry's secret":  {"SESSION_SECRET", "dev-session-secret"},
		"repetitive secret":       {"MEDIA_URL_SECRET", strings.Repeat("secret", 8)},
		"one secret used twice":   {"MEDIA_URL_SECRET", deployment.Environment["SESSION_SECRET"]},
		"missing mail server":     {"SMTP_HOST", ""},
		"malformed sender":        {"SMTP_FROM", "Lullaleaf"},
		"unknown role":            {"SERVER_ROLE", "both"},
		"zero pool size":          {"DATABASE_POOL_SIZE", "0"},
		"unreachable PostgreSQL":  {"DATABASE_URL", "postgres://user:hunter2@/lullaleaf?host=" + emptyDirectory},
		"unreachable Redis":       {"REDIS_URL", "unix://:hunter2@" + filepath.Join(emptyDirectory, "socket")},
		"malformed Redis URL":     {"REDIS_URL", "redis://:hunter2@[host"},
		"media directory is file": {"MEDIA_DIRECTORY", productionBinary},
	} {
		t.Run(name, func(t *testing.T) {
			environment := maps.Clone(deployment.Environment)
			environment[testCase.variable] = testCase.value

			output, err := process.NewCommand(environment, productionBinary).CombinedOutput()

			require.Error(t, err)
			assert.Regexp(t, `^[^\n]*`+testCase.variable+`[^\n]*\n$`, string(output))
			assert.NotContains(t, string(output), "hunter2")
		})
	}
}

func TestProductionBinaryLinksNoStandIn(t *testing.T) {
	t.Parallel()

	output, err := exec.Command("go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(output), "lullaleaf/server/internal/illustrator")
	assert.NotRegexp(t, "lullaleaf/server/dev|apitest|mockoidc|go-smtp|gin-contrib/cors", string(output))
}

func TestShutdownFinishesAnOpenRequest(t *testing.T) {
	t.Parallel()
	c := newCluster(t)
	blocker := c.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT id FROM accounts FOR UPDATE").Error)
	responses := make(chan apitest.Response, 1)
	go func() { responses <- c.client.PostStory(t, c.input) }()
	apitest.WaitUntil(t, "the request waits for the account's lock", c.hasBlockedQuery)

	exitErrors := make(chan error, 1)
	go func() { exitErrors <- c.api.Terminate() }()
	apitest.WaitUntil(t, "the API stops accepting connections", func() bool {
		_, err := c.client.SendRequest(t.Context(), http.MethodGet, "/health", nil)
		return err != nil
	})
	require.NoError(t, blocker.Rollback().Error)

	assert.Equal(t, http.StatusCreated, (<-responses).StatusCode)
	assert.NoError(t, <-exitErrors)
}
