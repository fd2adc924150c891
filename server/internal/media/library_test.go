package media_test

import (
	"context"
	"errors"
	"io"
	"io/fs"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/media"
)

func TestWriteFileDoesNotRecreateARemovedDirectory(t *testing.T) {
	directory := t.TempDir()
	store, err := media.OpenStore(directory)
	require.NoError(t, err)
	defer store.Close()
	require.NoError(t, store.PrepareDirectory("stories/1"))
	require.NoError(t, store.RemoveDirectory("stories/1"))

	err = store.WriteFile(coverKey, []byte("cover"))

	assert.ErrorIs(t, err, fs.ErrNotExist)
	assert.NoDirExists(t, directory+"/stories/1")
}

func TestParallelRequestsGenerateContentOnce(t *testing.T) {
	var callCount atomic.Int32
	library := media.NewLibrary(nil, media.Generator{
		Prefix: "echo", CacheSize: 1,
		Generate: func(_ context.Context, name string) ([]byte, error) {
			callCount.Add(1)
			return []byte(name), nil
		},
	})

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() {
			_, err := library.OpenContent(t.Context(), "echo/name")
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, callCount.Load())
}

func TestGeneratorErrorIsNotCached(t *testing.T) {
	generateErr := errors.New("first call fails")
	library := media.NewLibrary(nil, media.Generator{
		Prefix: "echo", CacheSize: 1,
		Generate: func(_ context.Context, name string) ([]byte, error) { return []byte(name), generateErr },
	})
	_, err := library.OpenContent(t.Context(), "echo/name")
	require.ErrorIs(t, err, generateErr)
	generateErr = nil

	content, err := library.OpenContent(t.Context(), "echo/name")

	require.NoError(t, err)
	actual, err := io.ReadAll(content)
	require.NoError(t, err)
	assert.Equal(t, "name", string(actual))
}
