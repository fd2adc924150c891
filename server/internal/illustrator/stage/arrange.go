package stage

import (
	"math"
	"math/rand/v2"
	"slices"

	"lullaleaf/server/internal/illustrator/figure"
	"lullaleaf/server/internal/raster"
)

// The parameters of the simulated annealing search.
const (
	restartCount     = 8
	stepsPerActor    = 700
	startTemperature = 0.8
	endTemperature   = 0.004
	// maxJumpColumns is the range of a move to another actor's side, and maxShiftColumns of a local one.
	maxJumpColumns  = 36
	maxShiftColumns = 3
)

// Shot is the range of camera scales. The scale is below MinScale only when the actors cannot fit.
type Shot struct {
	MinScale, MaxScale float64
}

// PlacedActor is an actor in page units.
type PlacedActor struct {
	Actor  *Actor
	Sprite figure.Sprite
	// Footprint is the bounding box of the ground shadow.
	Footprint raster.Rect
}

// Layout is the result of Arrange.
type Layout struct {
	Camera Camera
	// Actors are in paint order.
	Actors []PlacedActor
}

type search struct {
	// variants and rulesByPair are indexed by actor. rulesByPair[i][j] holds the rules with subject i and target j.
	variants    [][]*variant
	rulesByPair [][][]Rule
	shot        Shot
	random      *rand.Rand
}

// Arrange returns a deterministic layout in which no actor covers a face. Actors that an order rule
// links must be listed from left to right, and at least one actor must have a face.
func Arrange(actors []*Actor, rules []Rule, shot Shot) Layout {
	s := search{shot: shot, random: rand.New(rand.NewPCG(1, 1))}
	for _, actor := range actors {
		s.variants = append(s.variants, buildVariants(actor))
		s.rulesByPair = append(s.rulesByPair, make([][]Rule, len(actors)))
	}
	for _, rule := range rules {
		pairRules := &s.rulesByPair[slices.Index(actors, rule.subject)][slices.Index(actors, rule.target)]
		*pairRules = append(*pairRules, rule)
	}
	best := s.buildRow()
	for range restartCount {
		if candidate := s.runAnnealing(); s.computeTotalCost(candidate) < s.computeTotalCost(best) {
			best = candidate
		}
	}
	return buildLayout(best, fitCamera(best, shot.MaxScale))
}

// buildRow returns the actors side by side without overlap, which satisfies every hard constraint.
func (s search) buildRow() []placement {
	placements := make([]placement, len(s.variants))
	rightEdge := 0.0
	for index, variants := range s.variants {
		placed := placement{variant: variants[0], column: toCell(rightEdge - variants[0].bounds.Left)}
		placed.setLevel(placed.actor.Levels[0])
		rightEdge += placed.bounds.Width() + preferredGap + 2*minFocusGap
		placements[index] = placed
	}
	return placements
}

func (s search) runAnnealing() []placement {
	placements := s.buildRow()
	stepCount := stepsPerActor * len(placements)
	coolingRate := math.Pow(endTemperature/startTemperature, 1/float64(stepCount))
	temperature := startTemperature
	for step := range stepCount {
		index := step % len(placements)
		previous, previousCost := placements[index], s.computeActorCost(placements, index)
		placements[index] = s.proposeMove(placements, index)
		if s.computeActorCost(placements, index)-previousCost > temperature*s.random.ExpFloat64() {
			placements[index] = previous
		}
		temperature *= coolingRate
	}
	return placements
}

func (s search) proposeMove(placements []placement, index int) placement {
	moved := placements[index]
	pickOffset := func(limit int) int { return s.random.IntN(2*limit+1) - limit }
	isJump := s.random.IntN(4) == 0
	if isJump {
		moved.column = placements[s.random.IntN(len(placements))].column + pickOffset(maxJumpColumns)
	} else {
		moved.column += pickOffset(maxShiftColumns)
	}
	if isJump || s.random.IntN(3) == 0 {
		moved.setLevel(moved.actor.Levels[s.random.IntN(len(moved.actor.Levels))])
	}
	if isJump || s.random.IntN(4) == 0 {
		moved.variant = s.variants[index][s.random.IntN(len(s.variants[index]))]
	}
	return moved
}

// computeActorCost returns the terms of the total cost that depend on the actor at index.
func (s search) computeActorCost(placements []placement, index int) float64 {
	cost := computeCameraCost(fitCamera(placements, s.shot.MaxScale), s.shot) + placements[index].computeOwnCost()
	for otherIndex := range placements {
		if otherIndex != index {
			cost += s.computePairCost(placements, min(index, otherIndex), max(index, otherIndex))
		}
	}
	return cost
}

func (s search) computeTotalCost(placements []placement) float64 {
	cost := computeCameraCost(fitCamera(placements, s.shot.MaxScale), s.shot)
	for index, placed := range placements {
		cost += placed.computeOwnCost()
		for lowerIndex := range index {
			cost += s.computePairCost(placements, lowerIndex, index)
		}
	}
	return cost
}

func (s search) computePairCost(placements []placement, lowerIndex, higherIndex int) float64 {
	first, second := placements[lowerIndex], placements[higherIndex]
	cost := computeOverlapCost(first, second)
	for _, rule := range s.rulesByPair[lowerIndex][higherIndex] {
		cost += rule.computeCost(first, second)
	}
	for _, rule := range s.rulesByPair[higherIndex][lowerIndex] {
		cost += rule.computeCost(second, first)
	}
	return cost
}

func buildLayout(placements []placement, camera Camera) Layout {
	const shadowMargin, shadowTop, shadowBottom = 24, -24, 12
	slices.SortStableFunc(placements, compareDepth)
	layout := Layout{Camera: camera}
	for _, placed := range placements {
		toPage := camera.Matrix().Translate(placed.getOrigin().X, placed.getOrigin().Y)
		footprint := raster.Rect{
			Left: placed.feet.findEdge(0, Left).X - shadowMargin, Top: shadowTop,
			Right: placed.feet.findEdge(0, Right).X + shadowMargin, Bottom: shadowBottom,
		}
		layout.Actors = append(layout.Actors, PlacedActor{
			Actor: placed.actor, Sprite: placed.sprite.Transform(toPage), Footprint: footprint.Transform(toPage),
		})
	}
	return layout
}
