// Package apitest runs the whole server inside a test, on a database, a queue and a media directory
// of that test's own.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/devenv"
	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/app"
)

var loadDependencies = sync.OnceValues(func() (app.Dependencies, error) {
	return app.LoadDependencies(slog.Default())
})

// Server is a running API and worker.
type Server struct {
	*Deployment
	URL       string
	Generator *standin.FakeGenerator
	Store     *standin.FakeStore
	// Log holds everything that the server has logged, at every level.
	Log *devenv.LogBuffer
}

// Setup is what an Option can change before the server starts.
type Setup struct {
	Environment  map[string]string
	Dependencies app.Dependencies

	drawsPictures bool
}

// Option changes the Setup of one server.
type Option func(*Setup)

// WithEnvironment overrides environment variables.
func WithEnvironment(environment map[string]string) Option {
	return func(setup *Setup) { maps.Copy(setup.Environment, environment) }
}

// WithBuiltInIllustrator draws real pictures, at seconds of CPU time per story. Without it every
// picture is a small blank JPEG.
func WithBuiltInIllustrator(setup *Setup) {
	setup.drawsPictures = true
}

// NewServer starts a Server that stops when the test ends.
func NewServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	server := &Server{Deployment: NewDeployment(t), Store: &standin.FakeStore{}, Log: &devenv.LogBuffer{}}
	dependencies, err := loadDependencies()
	require.NoError(t, err)
	dependencies.Logger = slog.New(slog.NewTextHandler(server.Log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	dependencies.StoreByName = server.Store.GetStoreByName()

	setup := Setup{Environment: server.Environment, Dependencies: dependencies}
	for _, applyOption := range options {
		applyOption(&setup)
	}
	if !setup.drawsPictures {
		setup.Dependencies.Pipeline.Illustrator = blankIllustrator{}
	}
	server.Generator = standin.WrapPipeline(&setup.Dependencies.Pipeline, server.DB)
	config, err := app.ParseConfig(setup.Environment)
	require.NoError(t, err)
	application, err := app.New(t.Context(), config, setup.Dependencies)
	require.NoError(t, err)
	server.URL = "http://" + application.Listener.Addr().String()

	runErrors := make(chan error)
	go func(ctx context.Context) { runErrors <- application.Run(ctx) }(t.Context())
	t.Cleanup(func() {
		assert.NoError(t, <-runErrors)
		if t.Failed() {
			t.Logf("server log:\n%s", server.Log)
		}
	})
	return server
}
