package illustrator

import (
	"context"
	"runtime"

	"golang.org/x/sync/semaphore"

	"lullaleaf/server/internal/raster"
)

var (
	// renderLimit bounds the concurrent renders of the whole process, and with them its pixel memory.
	renderLimit = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))
	// backgroundQueue holds the backlog of pages and covers outside the FIFO queue of renderLimit, so
	// that a portrait, which a parent is waiting for, takes the next free slot.
	backgroundQueue = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))
	// idlePageCanvases holds at most one canvas per slot of renderLimit. A sync.Pool would hold about
	// twice as many, since each scheduler slot keeps one private.
	idlePageCanvases = make(chan *raster.Canvas, runtime.GOMAXPROCS(0))
)

// acquireBackgroundSlot acquires renderLimit at low priority.
func acquireBackgroundSlot(ctx context.Context) error {
	if err := backgroundQueue.Acquire(ctx, 1); err != nil {
		return err
	}
	if err := renderLimit.Acquire(ctx, 1); err != nil {
		backgroundQueue.Release(1)
		return err
	}
	return nil
}

func releaseBackgroundSlot() {
	renderLimit.Release(1)
	backgroundQueue.Release(1)
}

// acquirePageCanvas requires a slot of renderLimit, held until releasePageCanvas.
func acquirePageCanvas() *raster.Canvas {
	select {
	case canvas := <-idlePageCanvases:
		return canvas
	default:
		return raster.NewCanvas(PageWidth, PageHeight)
	}
}

func releasePageCanvas(canvas *raster.Canvas) {
	idlePageCanvases <- canvas
}
