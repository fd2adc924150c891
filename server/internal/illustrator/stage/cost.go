package stage

import "math"

// The weights of the layout cost. Shrinking the whole group by 10% costs about 0.4.
const (
	zoomWeight = 4
	// undersizeCost applies once, and undersizeWeight adds to zoomWeight, below Shot.MinScale.
	undersizeCost   = 1.5
	undersizeWeight = 14
	shrinkWeight    = 1.4
	// forbiddenCost exceeds the cost of any layout in which the actors stand apart in one row.
	forbiddenCost = 1000
	detailWeight  = 5
	// collisionCost applies when two standing actors overlap at a depth difference under minRowGap.
	collisionCost = 0.8
	minRowGap     = 2
	// crowdingCost applies in full when the gap between two bounding boxes is 0, and not at all
	// from preferredGap.
	crowdingCost = 0.06
	preferredGap = 45
	// perspectiveWeight applies when the nearer of two actors is shrunk more than the farther one.
	perspectiveWeight = 0.3
	// distanceWeight is the cost per stage unit between two actors, which keeps a group together.
	distanceWeight = 0.0002
)

func (p placement) computeOwnCost() float64 { return shrinkWeight*p.shrinkRatio + p.levelCost }

func computeCameraCost(camera Camera, shot Shot) float64 {
	cost := zoomWeight * math.Log(shot.MaxScale/camera.Scale)
	if camera.Scale < shot.MinScale {
		cost += undersizeCost + undersizeWeight*math.Log(shot.MinScale/camera.Scale)
	}
	return cost
}

// computeOverlapCost returns the cost of two actors' relative position. At equal depths first is
// painted before second.
func computeOverlapCost(first, second placement) float64 {
	back, front := first, second
	if compareDepth(first, second) > 0 {
		back, front = second, first
	}
	cost := distanceWeight * math.Abs(front.getFocusX()-back.getFocusX())
	backBounds, frontBounds := back.bounds.Translate(back.getOrigin()), front.bounds.Translate(front.getOrigin())
	gap := max(frontBounds.Left-backBounds.Right, backBounds.Left-frontBounds.Right,
		frontBounds.Top-backBounds.Bottom, backBounds.Top-frontBounds.Bottom)
	if gap >= preferredGap {
		return cost
	}
	cost += crowdingCost * min(1, 1-gap/preferredGap)

	measureHidden := func(region *mask) float64 {
		return region.measureCoverage(&front.body, front.column-back.column, front.row-back.row)
	}
	if hiddenFaces := measureHidden(&back.faces); hiddenFaces > 0 {
		return forbiddenCost * (1 + hiddenFaces)
	}
	hiddenBody := measureHidden(&back.body)
	cost += back.actor.OcclusionWeight*hiddenBody*(1+3*hiddenBody) + detailWeight*measureHidden(&back.details)
	if back.actor.Layer == LayerStanding && hiddenBody > 0 && front.row-back.row < minRowGap {
		cost += collisionCost
	}
	if back.actor.Layer == LayerStanding && len(back.actor.Scales) > 1 {
		cost += perspectiveWeight * float64(front.row-back.row) * max(0, front.shrinkRatio-back.shrinkRatio)
	}
	hiddenFeet := measureHidden(&back.feet)
	return cost + back.actor.FeetWeight*hiddenFeet*(0.6+hiddenFeet)
}
