// Package writer selects a plot for a request, casts the family in it, and renders the manuscript.
package writer

import (
	"context"
	"embed"
	"encoding/binary"
	"fmt"
	"math/rand/v2"
	"slices"
	"sync"

	"github.com/google/uuid"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

//go:embed plots/*.yaml
var plotFiles embed.FS

var loadEmbeddedWriter = sync.OnceValues(func() (*Writer, error) {
	plots, err := plot.LoadFiles(plotFiles, "plots/*.yaml")
	if err != nil {
		return nil, err
	}
	return NewWithPlots(plots)
})

// Writer writes stories from a fixed set of plots. It is safe for concurrent use, and its results
// depend on their arguments only.
type Writer struct {
	plots    []*plot.Plot
	renderer *plot.Renderer
	lexicon  *lexicon.Lexicon
	kit      *kit.Kit
	labels   catalogLabels
}

// New returns the process-wide Writer for the embedded plots. Only the first call parses them.
func New() (*Writer, error) {
	return loadEmbeddedWriter()
}

// NewWithPlots returns a Writer for plots, which must have no plotcheck fault.
func NewWithPlots(plots []*plot.Plot) (*Writer, error) {
	writer := Writer{plots: plots}
	var err error
	if writer.renderer, err = plot.NewRenderer(); err != nil {
		return nil, err
	}
	if writer.lexicon, err = lexicon.New(); err != nil {
		return nil, err
	}
	if writer.kit, err = kit.Load(); err != nil {
		return nil, err
	}
	if writer.labels, err = loadCatalogLabels(); err != nil {
		return nil, err
	}
	return &writer, nil
}

// ListPlots returns the writer's plots. The caller must not modify them.
func (w *Writer) ListPlots() []*plot.Plot {
	return w.plots
}

// WriteStory returns the manuscript of request.PlotID.
func (w *Writer) WriteStory(_ context.Context, request book.Request) (book.Manuscript, error) {
	index := slices.IndexFunc(w.plots, func(listed *plot.Plot) bool { return listed.ID == request.PlotID })
	if index < 0 {
		return book.Manuscript{}, fmt.Errorf("write story %s: unknown plot %q", request.StoryID, request.PlotID)
	}
	manuscript, err := w.buildManuscript(w.plots[index], request)
	if err != nil {
		return book.Manuscript{}, fmt.Errorf("write story %s from plot %s: %w", request.StoryID, request.PlotID, err)
	}
	return manuscript, nil
}

// RewritePage returns the page at the 1-based pageIndex with the text of another age band:
// the nearest band when rewriteCount is 1, and the remaining band after that.
func (w *Writer) RewritePage(
	ctx context.Context, request book.Request, pageIndex, rewriteCount int,
) (book.Page, error) {
	if pageIndex < 1 || pageIndex > book.PageCount {
		return book.Page{}, fmt.Errorf("rewrite page: pageIndex %d is outside 1 to %d", pageIndex, book.PageCount)
	}
	request.Child.AgeBand = selectRewriteBand(request.Child.AgeBand, rewriteCount)
	manuscript, err := w.WriteStory(ctx, request)
	if err != nil {
		return book.Page{}, err
	}
	return manuscript.Pages[pageIndex-1], nil
}

func selectRewriteBand(ageBand book.AgeBand, rewriteCount int) book.AgeBand {
	otherBands := slices.DeleteFunc(
		[]book.AgeBand{book.AgeBand4To5, book.AgeBand2To3, book.AgeBand6To8},
		func(band book.AgeBand) bool { return band == ageBand },
	)
	if rewriteCount <= 1 {
		return otherBands[0]
	}
	return otherBands[1]
}

func newRandom(storyID uuid.UUID) *rand.Rand {
	return rand.New(rand.NewPCG(binary.BigEndian.Uint64(storyID[:8]), binary.BigEndian.Uint64(storyID[8:])))
}

func pickRandom[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}
