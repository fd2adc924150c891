package stage

import "lullaleaf/server/internal/raster"

// The regions of a page, in page units.
var (
	// Page is the whole picture.
	Page = raster.Rect{Right: 1080, Bottom: 2160}
	// Frame is visible on every phone and in the PDF. It contains every figure, apart from the
	// overflow that its Actor permits.
	Frame = raster.Rect{Left: 48, Top: 260, Right: 1032, Bottom: 1570}
	// FaceArea contains every face.
	FaceArea = raster.Rect{Left: 90, Top: 330, Right: 990, Bottom: 1500}
)

const (
	// groundY is the page y of the main row, unless a lower figure requires a smaller one.
	groundY = 1490
	// faceMargin keeps the ears inside FaceArea as well, in page units.
	faceMargin = 12
)

// Camera maps stage units to page units.
type Camera struct {
	Scale float64
	// Origin is the page position of the stage origin.
	Origin raster.Point
}

// Matrix returns the transform from stage units to page units.
func (c Camera) Matrix() raster.Matrix {
	return raster.Identity.Translate(c.Origin.X, c.Origin.Y).Scale(c.Scale, c.Scale)
}

// fitCamera returns the camera of the largest scale, up to maxScale, that puts every frame inside
// Frame and every face inside FaceArea. At least one placement must have a face.
func fitCamera(placements []placement, maxScale float64) Camera {
	frames, faces := raster.EmptyRect, raster.EmptyRect
	for _, placed := range placements {
		frames = frames.Union(placed.frame.Translate(placed.getOrigin()))
		faces = faces.Union(placed.faceBounds.Translate(placed.getOrigin()))
	}
	faceArea := FaceArea.Expand(-faceMargin)
	constraints := [...]struct{ content, limit raster.Rect }{{frames, Frame}, {faces, faceArea}}
	scale := maxScale
	for _, first := range constraints {
		scale = min(scale, (groundY-first.limit.Top)/-first.content.Top)
		for _, second := range constraints {
			scale = min(scale,
				(second.limit.Right-first.limit.Left)/(second.content.Right-first.content.Left),
				(second.limit.Bottom-first.limit.Top)/(second.content.Bottom-first.content.Top))
		}
	}
	origin := raster.Point{X: Page.Center().X - scale*frames.Center().X, Y: groundY}
	origin.X = min(max(origin.X, faceArea.Left-scale*faces.Left), faceArea.Right-scale*faces.Right)
	origin.Y = min(origin.Y, Frame.Bottom-scale*frames.Bottom, faceArea.Bottom-scale*faces.Bottom)
	return Camera{Scale: scale, Origin: origin}
}
