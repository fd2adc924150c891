package stage

import (
	"math"
	"math/bits"

	"lullaleaf/server/internal/raster"
)

// CellSize is the resolution of masks and of positions, in stage units.
const CellSize = 15

// MaxSpriteWidth is the widest sprite that a mask represents completely.
const MaxSpriteWidth = (maskWidth - 1) * CellSize

const (
	maskWidth = 64
	// minCellAlpha is the coverage, out of 255, from which a cell counts as occupied.
	minCellAlpha = 20
	// feetRowCount is the height of the feet mask above and below the ground contact.
	feetRowCount = 3
)

// mask is a silhouette at CellSize resolution. Bit x of rows[y] is the cell (left + x, top + y).
type mask struct {
	left, top int
	rows      []uint64
	cellCount int
}

func toCell(coordinate float64) int { return int(math.Floor(coordinate / CellSize)) }

func newDrawingMask(drawing raster.Drawing) mask {
	if len(drawing) == 0 {
		return mask{}
	}
	bounds := drawing.Bounds()
	result := mask{left: toCell(bounds.Left), top: toCell(bounds.Top)}
	rowCount := toCell(bounds.Bottom) - result.top + 1
	canvas := raster.NewCanvas(maskWidth, rowCount)
	viewport := raster.Rect{Right: maskWidth * CellSize, Bottom: float64(rowCount) * CellSize}
	canvas.Render(drawing, viewport.Translate(raster.Point{X: float64(result.left) * CellSize, Y: float64(result.top) * CellSize}))
	coverage := canvas.ToImage()
	for y := range rowCount {
		var row uint64
		for x := range maskWidth {
			if coverage.RGBAAt(x, y).A >= minCellAlpha {
				row |= 1 << x
			}
		}
		result.appendRow(row)
	}
	return result
}

// newCircleMask adds a margin of half a cell, so that a thin outline cannot enter a circle undetected.
func newCircleMask(circles []raster.Circle) mask {
	var drawing raster.Drawing
	for _, circle := range circles {
		drawing = append(drawing, raster.NewEllipse(circle.Bounds().Expand(CellSize/2.0), raster.Color{}, 1)...)
	}
	return newDrawingMask(drawing)
}

func (m *mask) appendRow(row uint64) {
	m.rows = append(m.rows, row)
	m.cellCount += bits.OnesCount64(row)
}

// extractFeet returns the lowest rows of m, extended over the ground directly in front of them.
func (m *mask) extractFeet() mask {
	firstRowIndex := max(0, len(m.rows)-1-feetRowCount)
	var footprint uint64
	for _, row := range m.rows[firstRowIndex:] {
		footprint |= row
	}
	// The ground between two feet counts as well.
	footprint = 1<<bits.Len64(footprint) - 1<<bits.TrailingZeros64(footprint)
	feet := mask{left: m.left, top: m.top + firstRowIndex}
	for range 2 * feetRowCount {
		feet.appendRow(footprint)
	}
	return feet
}

// measureCoverage returns the share of m that is under cover when cover is moved by the given cell offsets.
func (m *mask) measureCoverage(cover *mask, columnOffset, rowOffset int) float64 {
	shift, coverTop := cover.left+columnOffset-m.left, cover.top+rowOffset
	if m.cellCount == 0 || shift >= maskWidth || shift <= -maskWidth {
		return 0
	}
	leftShift, rightShift := uint(max(shift, 0)), uint(max(-shift, 0))
	coveredCount := 0
	for y := max(m.top, coverTop); y < min(m.top+len(m.rows), coverTop+len(cover.rows)); y++ {
		coveredCount += bits.OnesCount64(m.rows[y-m.top] & (cover.rows[y-coverTop] << leftShift >> rightShift))
	}
	return float64(coveredCount) / float64(m.cellCount)
}

// findEdge returns the left or right edge of m in the occupied row that is nearest to y.
func (m *mask) findEdge(y, side float64) raster.Point {
	var nearestRow uint64
	var edgeY float64
	nearestDistance := math.MaxInt
	for index, row := range m.rows {
		offset := m.top + index - toCell(y)
		if distance := max(offset, -offset); row != 0 && distance < nearestDistance {
			nearestRow, nearestDistance, edgeY = row, distance, float64(m.top+index)*CellSize
		}
	}
	if side == Left {
		return raster.Point{X: float64(m.left+bits.TrailingZeros64(nearestRow)) * CellSize, Y: edgeY}
	}
	return raster.Point{X: float64(m.left+bits.Len64(nearestRow)) * CellSize, Y: edgeY}
}
