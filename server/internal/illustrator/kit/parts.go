package kit

import (
	"errors"
	"fmt"

	"lullaleaf/server/internal/raster"
)

// PartReader loads the parts of one picture and accumulates their errors, so that composition code
// checks Err once. It is not safe for concurrent use.
type PartReader struct {
	*Kit
	err error
}

// NewPartReader returns a PartReader with no error.
func (k *Kit) NewPartReader() *PartReader { return &PartReader{Kit: k} }

// ReadPart returns the drawing at path, such as "props/kite", or nil after an error.
func (r *PartReader) ReadPart(path string) raster.Drawing {
	drawing, err := r.loadPart(path)
	r.err = errors.Join(r.err, err)
	return drawing
}

// Err returns the errors of all ReadPart calls.
func (r *PartReader) Err() error { return r.err }

// loadPart parses each part on first use.
func (k *Kit) loadPart(path string) (raster.Drawing, error) {
	if drawing, isCached := k.drawingByPath.Load(path); isCached {
		return drawing.(raster.Drawing), nil
	}
	document, err := assets.ReadFile("assets/" + path + ".svg")
	if err != nil {
		return nil, fmt.Errorf("read part %s: %w", path, err)
	}
	drawing, err := raster.ParseSVG(document)
	if err != nil {
		return nil, fmt.Errorf("parse part %s: %w", path, err)
	}
	k.drawingByPath.Store(path, drawing)
	return drawing, nil
}
