package composer

import (
	"image"
	"math"
	"math/rand/v2"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

const (
	snailScale          = 0.44
	snailCandidateCount = 120
	snailClearance      = 10
	// coverageCellSize is the resolution at which free ground is searched, in page units.
	coverageCellSize = 12
)

// drawSnail returns the snail that every page hides, at the seeded position on the ground that
// overlaps figures least.
func drawSnail(parts *kit.PartReader, scene book.Scene, page Page, figures raster.Drawing) raster.Drawing {
	snail := parts.ReadPart("props/snail")
	if isAtAltitude(parts.Settings[scene.Setting], scene) {
		// There is no ground, so it is on the outside of the seat, below the child.
		face := page.Child.Faces[0]
		return snail.Transform(raster.Identity.Translate(face.X, face.Y+3.6*face.Radius).Scale(snailScale, snailScale))
	}
	canvas := raster.NewCanvas(int(stage.Page.Width())/coverageCellSize, int(stage.Page.Height())/coverageCellSize)
	canvas.Render(figures, stage.Page)
	coverage := canvas.ToImage()

	ground := raster.Rect{Left: stage.FaceArea.Left, Top: page.Layout.Camera.Origin.Y - 90, Right: stage.FaceArea.Right, Bottom: stage.Frame.Bottom}
	if scene.Seat == seatBoat || scene.Seat == seatTrain {
		// Only the strip in front of the water or the track is ground.
		ground.Top = ground.Bottom - coverageCellSize
	}
	random := rand.New(rand.NewPCG(uint64(scene.Seed), 0))
	var best raster.Matrix
	lowestCoverage := math.MaxInt
	for range snailCandidateCount {
		x, y := ground.Left+random.Float64()*ground.Width(), ground.Top+random.Float64()*ground.Height()
		candidate := raster.Identity.Translate(x, y).Scale(math.Copysign(snailScale, ground.Center().X-x), snailScale)
		if sum := sumCoverage(coverage, snail.Bounds().Transform(candidate).Expand(snailClearance)); sum < lowestCoverage {
			best, lowestCoverage = candidate, sum
		}
	}
	return snail.Transform(best)
}

func sumCoverage(coverage *image.RGBA, region raster.Rect) int {
	sum := 0
	for y := int(region.Top) / coverageCellSize; y <= int(region.Bottom)/coverageCellSize; y++ {
		for x := int(region.Left) / coverageCellSize; x <= int(region.Right)/coverageCellSize; x++ {
			sum += int(coverage.RGBAAt(x, y).A)
		}
	}
	return sum
}
