package illustrator

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

const (
	coverWidth       = 600
	coverHeight      = 750
	coverQuality     = 86
	coverAspectRatio = float64(coverWidth) / coverHeight
	// narrowAspectRatio is the centered crop in which the app also shows a cover.
	narrowAspectRatio = 2.0 / 3
	coverMargin       = 45
	// headHeightRatio is the height of the tallest hair above a face's center, in face radii.
	headHeightRatio = 2.6
)

var coverMoods = []string{"happy", "calm", "walking", "surprised"}

var coverScoreByExpression = map[string]int{"happy": 10, "laugh": 9, "smile": 8, "wonder": 6, "content": 6, "determined": 2}

// IllustrateCover returns a 600×750 JPEG of the most cheerful of scenes, cropped on the child.
func (i *Illustrator) IllustrateCover(ctx context.Context, sheet book.CharacterSheet, scenes []book.Scene) ([]byte, error) {
	if len(scenes) == 0 {
		return nil, errors.New("illustrate cover: scenes is empty")
	}
	if err := acquireBackgroundSlot(ctx); err != nil {
		return nil, fmt.Errorf("wait to illustrate cover: %w", err)
	}
	defer releaseBackgroundSlot()

	page, err := composer.ComposePage(i.kit, sheet, simplifyScene(selectCoverScene(scenes)))
	if err != nil {
		return nil, fmt.Errorf("compose cover: %w", err)
	}
	canvas := raster.NewCanvas(coverWidth, coverHeight)
	canvas.Render(page.Drawing, computeCoverViewport(page))
	return canvas.EncodeJPEG(i.fineGrain, coverQuality)
}

func selectCoverScene(scenes []book.Scene) book.Scene {
	return slices.MaxFunc(scenes, func(first, second book.Scene) int {
		return cmp.Compare(computeCoverScore(first), computeCoverScore(second))
	})
}

// simplifyScene returns scene as a close shot without extras and further people, so that the child
// is large enough for a thumbnail.
func simplifyScene(scene book.Scene) book.Scene {
	scene.Extras = nil
	scene.People = slices.DeleteFunc(slices.Clone(scene.People), func(person book.PersonFigure) bool {
		return person.PersonIndex != book.HelperIndex
	})
	if scene.Seat == "" {
		scene.Shot = "close"
	}
	return scene
}

// computeCoverScore prefers a happy child with the companion, the helper and the story's object, and no crowd.
func computeCoverScore(scene book.Scene) int {
	const maxUncrowdedCount = 3
	score := coverScoreByExpression[composer.FindChild(scene).Expression]
	if slices.ContainsFunc(scene.Figures, func(entry book.Figure) bool { return slices.Contains(coverMoods, entry.Mood) }) {
		score += 3
	}
	if slices.ContainsFunc(scene.Figures, func(entry book.Figure) bool { return entry.Prop != "" || entry.HeldProp != "" }) {
		score += 2
	}
	helperCount := len(simplifyScene(scene).People)
	return score + 4*helperCount - 3*max(0, len(scene.Figures)+helperCount-maxUncrowdedCount)
}

// computeCoverViewport returns the smallest region of page whose narrow crop holds the child and
// every head and prop, limited to the width of the page.
func computeCoverViewport(page composer.Page) raster.Rect {
	subject := page.Child.Drawing.Bounds()
	for _, placed := range page.Layout.Actors {
		subject.Bottom = max(subject.Bottom, placed.Footprint.Bottom)
		if len(placed.Sprite.Faces) > 0 {
			subject.Top = min(subject.Top, placed.Sprite.Drawing.Bounds().Top)
		}
		for _, region := range slices.Concat(placed.Sprite.Faces, placed.Sprite.Details) {
			subject = subject.Union(region.Bounds().Expand(region.Radius / 4))
		}
	}
	subject = subject.Expand(coverMargin)
	height := min(max(subject.Height(), subject.Width()/narrowAspectRatio), stage.Page.Width()/coverAspectRatio)
	width := height * coverAspectRatio
	left := min(max(subject.Center().X-width/2, 0), stage.Page.Right-width)
	// Most of the spare height goes above the subject, where the setting is. A subject that is too
	// tall loses its feet, and never a head.
	top := subject.Top - 0.7*(height-subject.Height())
	for _, placed := range page.Layout.Actors {
		for _, face := range placed.Sprite.Faces {
			top = min(top, max(subject.Top, face.Y-headHeightRatio*face.Radius))
		}
	}
	return raster.Rect{Left: left, Top: top, Right: left + width, Bottom: top + height}
}
