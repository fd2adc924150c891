package media

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"io/fs"
	"strings"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/sync/singleflight"
)

// Generator produces, on request, the content of every key "Prefix/name". Nothing is stored.
type Generator struct {
	Prefix string
	// CacheSize is the number of recent results that are kept in memory. It must be positive.
	CacheSize int
	// Generate must be deterministic. It wraps fs.ErrNotExist when name identifies no content.
	Generate func(ctx context.Context, name string) ([]byte, error)
}

type cachedGenerator struct {
	Generator
	contentByName *expirable.LRU[string, []byte]
	calls         singleflight.Group
}

// Library resolves a key to generated content or to a stored file.
type Library struct {
	store             *Store
	generatorByPrefix map[string]*cachedGenerator
}

// NewLibrary returns a Library that reads from store every key that no generator claims.
func NewLibrary(store *Store, generators ...Generator) *Library {
	library := &Library{store: store, generatorByPrefix: map[string]*cachedGenerator{}}
	for _, generator := range generators {
		library.generatorByPrefix[generator.Prefix] = &cachedGenerator{
			Generator:     generator,
			contentByName: expirable.NewLRU[string, []byte](generator.CacheSize, nil, 0),
		}
	}
	return library
}

// OpenContent returns the content of key. The error wraps fs.ErrNotExist when there is none.
func (l *Library) OpenContent(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	if !fs.ValidPath(key) {
		return nil, fs.ErrNotExist
	}
	prefix, name, _ := strings.Cut(key, "/")
	generator, isGenerated := l.generatorByPrefix[prefix]
	if !isGenerated {
		return l.store.OpenFile(key)
	}
	content, err := generator.getContent(ctx, name)
	if err != nil {
		return nil, fmt.Errorf("generate media with prefix %s: %w", prefix, err)
	}
	return memoryFile{bytes.NewReader(content)}, nil
}

func (g *cachedGenerator) getContent(ctx context.Context, name string) ([]byte, error) {
	content, err, _ := g.calls.Do(name, func() (any, error) {
		if content, isCached := g.contentByName.Get(name); isCached {
			return content, nil
		}
		// Concurrent requests share this call, so the first one's cancellation must not end it.
		content, err := g.Generate(context.WithoutCancel(ctx), name)
		if err == nil {
			g.contentByName.Add(name, content)
		}
		return content, err
	})
	return content.([]byte), err
}

type memoryFile struct {
	*bytes.Reader
}

func (memoryFile) Close() error {
	return nil
}
