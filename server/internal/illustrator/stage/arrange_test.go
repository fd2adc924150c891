package stage_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/illustrator/picturetest"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

var shot = stage.Shot{MinScale: 1.15, MaxScale: 1.5}

// newActor returns an ellipse with a face near its top, slightly off-center towards +x.
func newActor(width, height float64) *stage.Actor {
	return &stage.Actor{
		Sprite: figure.Sprite{
			Drawing: raster.NewEllipse(raster.Rect{Left: -width / 2, Top: -height, Right: width / 2}, raster.Color{}, 1),
			Faces:   []raster.Circle{{Point: raster.Point{X: 10, Y: 90 - height}, Radius: 60}},
		},
		Levels: stage.NewLevels(-60, 60, 0, 0.01), Scales: []float64{1}, Directions: []float64{stage.Right}, OcclusionWeight: 4,
	}
}

func findSprite(layout stage.Layout, actor *stage.Actor) figure.Sprite {
	return layout.Actors[slices.IndexFunc(layout.Actors, func(placed stage.PlacedActor) bool { return placed.Actor == actor })].Sprite
}

func TestArrangeCentersOneActorAtTheMaximumScale(t *testing.T) {
	t.Parallel()

	layout := stage.Arrange([]*stage.Actor{newActor(250, 550)}, nil, shot)

	assert.InDelta(t, shot.MaxScale, layout.Camera.Scale, 0.001)
	assert.InDelta(t, stage.Page.Center().X, layout.Actors[0].Sprite.Drawing.Bounds().Center().X, 1)
}

func TestArrangeShrinksATallActorIntoTheFrame(t *testing.T) {
	t.Parallel()

	layout := stage.Arrange([]*stage.Actor{newActor(250, 1400)}, nil, shot)

	assert.True(t, stage.Frame.Contains(layout.Actors[0].Sprite.Drawing.Bounds()))
}

func TestArrangeOverlapsThreeWideActorsToKeepTheMinimumScale(t *testing.T) {
	t.Parallel()
	actors := []*stage.Actor{newActor(350, 550), newActor(350, 200), newActor(350, 400)}

	layout := stage.Arrange(actors, nil, shot)

	assert.GreaterOrEqual(t, layout.Camera.Scale, shot.MinScale)
}

func TestGazeRuleTurnsTheSubjectTowardsATargetOnItsLeft(t *testing.T) {
	t.Parallel()
	target, subject := newActor(250, 550), newActor(250, 800)
	subject.Directions = []float64{stage.Right, stage.Left}
	rules := []stage.Rule{stage.NewOrderRule(target, subject), stage.NewGazeRule(subject, target, 1)}

	layout := stage.Arrange([]*stage.Actor{target, subject}, rules, shot)

	actual := findSprite(layout, subject)
	assert.Less(t, actual.Faces[0].X, actual.Drawing.Bounds().Center().X)
}

func TestTouchRulePutsTheHandOnTheTarget(t *testing.T) {
	t.Parallel()
	subject, target := newActor(200, 550), newActor(200, 400)
	subject.Sprite.Hand = &raster.Point{X: 260, Y: -150}

	layout := stage.Arrange([]*stage.Actor{subject, target}, []stage.Rule{stage.NewTouchRule(subject, target, 2)}, shot)

	hand := raster.Circle{Point: *findSprite(layout, subject).Hand, Radius: 5}
	assert.Positive(t, picturetest.MeasureDifference(nil, findSprite(layout, target).Drawing, hand))
}

func TestHoverRulePutsTheSubjectDirectlyAboveTheTarget(t *testing.T) {
	t.Parallel()
	target, subject := newActor(250, 350), newActor(300, 200)
	subject.Layer, subject.Levels = stage.LayerAirborne, stage.NewLevels(-750, -240, -600, 0.001)

	layout := stage.Arrange([]*stage.Actor{target, subject}, []stage.Rule{stage.NewHoverRule(subject, target)}, shot)

	below, above := findSprite(layout, target).Drawing.Bounds(), findSprite(layout, subject).Drawing.Bounds()
	assert.InDelta(t, below.Center().X, above.Center().X, 30)
	assert.InDelta(t, below.Top-30, above.Bottom, 30)
}
