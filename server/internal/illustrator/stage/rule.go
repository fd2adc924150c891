package stage

import "math"

const (
	// minFocusGap is the horizontal distance from which one actor reads as beside another.
	minFocusGap = 110
	// touchDepth is how far a touching hand extends past the edge of its target.
	touchDepth = 22
	// neighborGapWeight is the cost per stage unit between neighbors of the main row.
	neighborGapWeight = 0.0008
)

// Rule is a cost on the relative position of two actors.
type Rule struct {
	subject, target *Actor
	computeCost     func(subject, target placement) float64
}

// NewOrderRule requires subject to be on the left of target, and prefers the two close together.
func NewOrderRule(subject, target *Actor) Rule {
	return Rule{subject, target, func(subject, target placement) float64 {
		gap := target.getFocusX() - subject.getFocusX()
		if gap < minFocusGap {
			return forbiddenCost
		}
		return neighborGapWeight * gap
	}}
}

// NewGazeRule costs weight unless subject faces target.
func NewGazeRule(subject, target *Actor, weight float64) Rule {
	return Rule{subject, target, func(subject, target placement) float64 {
		if subject.direction*(target.getFocusX()-subject.getFocusX()) < minFocusGap {
			return weight
		}
		return 0
	}}
}

// NewOffsetRule costs weight per 100 units that subject is away from offsetX, which is measured from
// the face of target in the direction that target faces.
func NewOffsetRule(subject, target *Actor, offsetX, weight float64) Rule {
	return Rule{subject, target, func(subject, target placement) float64 {
		return weight * math.Abs(subject.getFocusX()-target.getFocusX()-target.direction*offsetX) / 100
	}}
}

// NewHoverRule keeps the airborne subject directly above the head of target.
func NewHoverRule(subject, target *Actor) Rule {
	return Rule{subject, target, func(subject, target placement) float64 {
		gap := target.getOrigin().Y + target.bounds.Top - subject.getOrigin().Y
		return (math.Abs(subject.getFocusX()-target.getFocusX()) + math.Abs(gap-CellSize)) / 100
	}}
}

// NewTouchRule costs about weight unless the hand of subject lies on the near edge of target.
// The sprite of subject must have a Hand.
func NewTouchRule(subject, target *Actor, weight float64) Rule {
	return Rule{subject, target, func(subject, target placement) float64 {
		handX := subject.getOrigin().X + subject.sprite.Hand.X - target.getOrigin().X
		handY := subject.getOrigin().Y + subject.sprite.Hand.Y - target.getOrigin().Y
		edge := target.body.findEdge(handY, -subject.direction)
		cost := weight * min(1, math.Hypot(edge.X+subject.direction*touchDepth-handX, edge.Y-handY)/150)
		if compareDepth(subject, target) < 0 {
			cost += weight / 2
		}
		return cost
	}}
}

// NewClearanceRule costs weight when subject spans the whole Clearance of target's sprite.
func NewClearanceRule(subject, target *Actor, weight float64) Rule {
	return Rule{subject, target, func(subject, target placement) float64 {
		bounds, clearance := subject.bounds.Translate(subject.getOrigin()), target.sprite.Clearance.Translate(target.getOrigin())
		if bounds.Top > clearance.Bottom {
			return 0
		}
		return weight * max(0, min(bounds.Right, clearance.Right)-max(bounds.Left, clearance.Left)) / clearance.Width()
	}}
}

// NewUnderfootRule keeps the flat subject centered under the feet of target.
func NewUnderfootRule(subject, target *Actor) Rule {
	const depthOffset = 3 * CellSize
	return Rule{subject, target, func(subject, target placement) float64 {
		return math.Hypot(subject.getOrigin().X-target.getOrigin().X, subject.getOrigin().Y-target.getOrigin().Y-depthOffset) / 70
	}}
}
