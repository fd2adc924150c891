package raster

import (
	"iter"
	"strconv"

	"github.com/srwiley/rasterx"
)

// fixedUnit is 1.0 in the 26.6 fixed-point format of rasterx.Path.
const fixedUnit = 64

// pointCountByCommand is the number of coordinate pairs that follow each command of a rasterx.Path.
var pointCountByCommand = [...]int{
	rasterx.PathMoveTo: 1, rasterx.PathLineTo: 1, rasterx.PathQuadTo: 2, rasterx.PathCubicTo: 3, rasterx.PathClose: 0,
}

// measurePath returns the bounding box of the control points of path.
func measurePath(path rasterx.Path) Rect {
	bounds := EmptyRect
	for index := 0; index < len(path); {
		pointCount := pointCountByCommand[path[index]]
		index++
		for range pointCount {
			bounds = bounds.includePoint(Point{X: float64(path[index]) / fixedUnit, Y: float64(path[index+1]) / fixedUnit})
			index += 2
		}
	}
	return bounds
}

// iterateSubpaths splits path before each move command.
func iterateSubpaths(path rasterx.Path) iter.Seq[rasterx.Path] {
	return func(yield func(rasterx.Path) bool) {
		for start, index := 0, 0; index < len(path); {
			index += 1 + 2*pointCountByCommand[path[index]]
			if index < len(path) && rasterx.PathCommand(path[index]) != rasterx.PathMoveTo {
				continue
			}
			if !yield(path[start:index]) {
				return
			}
			start = index
		}
	}
}

// formatPath returns SVG path data. rasterx.Path.ToSVGPath writes each cubic command letter twice.
func formatPath(path rasterx.Path) []byte {
	var data []byte
	for index := 0; index < len(path); {
		end := index + 1 + 2*pointCountByCommand[path[index]]
		data = append(data, "MLQCZ"[path[index]])
		for _, coordinate := range path[index+1 : end] {
			data = strconv.AppendFloat(append(data, ' '), float64(coordinate)/fixedUnit, 'f', 2, 64)
		}
		index = end
	}
	return data
}

func buildEllipsePath(center Point, radiusX, radiusY float64) rasterx.Path {
	var path rasterx.Path
	rasterx.AddEllipse(center.X, center.Y, radiusX, radiusY, 0, &path)
	return path
}
