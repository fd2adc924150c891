package raster

import (
	"image"

	freetype "github.com/golang/freetype/raster"
	"github.com/srwiley/rasterx"
	"golang.org/x/image/math/fixed"
)

// Canvas is a reusable pixel buffer. It is not safe for concurrent use.
type Canvas struct {
	width, height int
	pixels        []pixel
	rasterizer    *freetype.Rasterizer
	filler        *rasterx.Filler
	stroker       *rasterx.Stroker
	// planes is the input buffer of the JPEG encoder, allocated on first use.
	planes *image.YCbCr
}

// NewCanvas returns a transparent canvas of width × height pixels.
func NewCanvas(width, height int) *Canvas {
	rasterizer := &freetype.Rasterizer{UseNonZeroWinding: true}
	scanner := spanScanner{rasterizer: rasterizer}
	return &Canvas{
		width:      width,
		height:     height,
		pixels:     make([]pixel, width*height),
		rasterizer: rasterizer,
		filler:     rasterx.NewFiller(width, height, scanner),
		stroker:    rasterx.NewStroker(width, height, scanner),
	}
}

// Render replaces the content of the canvas with the viewport region of drawing.
func (c *Canvas) Render(drawing Drawing, viewport Rect) {
	clear(c.pixels)
	toPixels := Identity.
		Scale(float64(c.width)/viewport.Width(), float64(c.height)/viewport.Height()).
		Translate(-viewport.Left, -viewport.Top)
	for _, shape := range drawing {
		if shape.getBounds().Overlaps(viewport) {
			c.renderShape(shape, toPixels.Mult(shape.matrix))
		}
	}
}

func (c *Canvas) renderShape(shape Shape, matrix Matrix) {
	// Clear also resets the current point, which would otherwise add an edge from the previous shape.
	if shape.strokeWidth == 0 {
		c.filler.Clear()
		shape.path.AddTo(&rasterx.MatrixAdder{Adder: c.filler, M: matrix})
	} else {
		c.stroker.Clear()
		width := fixed.Int26_6(shape.strokeWidth * GetScale(matrix) * fixedUnit)
		c.stroker.SetStroke(width, 0, rasterx.RoundCap, rasterx.RoundCap, rasterx.RoundGap, rasterx.Round)
		shape.path.AddTo(&rasterx.MatrixAdder{Adder: c.stroker, M: matrix})
	}
	if shape.gradient == nil {
		c.rasterizer.Rasterize(solidPainter{canvas: c, source: newPixel(shape.color, shape.opacity)})
	} else {
		c.rasterizer.Rasterize(newGradientPainter(c, shape, matrix))
	}
}

func (c *Canvas) getRow(y int) []pixel { return c.pixels[y*c.width : (y+1)*c.width] }

// Downsample returns a copy of the canvas that is smaller by factor, which must be 2, 4, 8 or 16.
// Each pixel is the mean of a factor × factor block.
func (c *Canvas) Downsample(factor int) *Canvas {
	result := NewCanvas(c.width/factor, c.height/factor)
	sums := make([]channelLanes, result.width)
	for y := range result.height {
		clear(sums)
		for rowOffset := range factor {
			row := c.getRow(y*factor + rowOffset)
			for x := range sums {
				for _, source := range row[x*factor : (x+1)*factor] {
					sums[x] += source.toLanes()
				}
			}
		}
		for x, sum := range sums {
			result.pixels[y*result.width+x] = sum.scaleToPixel(uint32(fullWeight / (factor * factor)))
		}
	}
	return result
}

// ToImage returns a copy of the pixels.
func (c *Canvas) ToImage() *image.RGBA {
	result := image.NewRGBA(image.Rect(0, 0, c.width, c.height))
	for index, source := range c.pixels {
		channels := result.Pix[4*index : 4*index+4]
		channels[0], channels[1], channels[2] = source.getRGB()
		channels[3] = uint8(source.getAlpha())
	}
	return result
}

// spanScanner passes the line segments from a rasterx Filler or Stroker to the FreeType rasterizer.
// They never call the painting methods, so the embedded interface stays nil.
type spanScanner struct {
	rasterx.Scanner
	rasterizer *freetype.Rasterizer
}

func (s spanScanner) Start(point fixed.Point26_6) { s.rasterizer.Start(point) }
func (s spanScanner) Line(point fixed.Point26_6)  { s.rasterizer.Add1(point) }
func (s spanScanner) SetBounds(width, height int) { s.rasterizer.SetBounds(width, height) }
func (s spanScanner) SetWinding(isNonZero bool)   { s.rasterizer.UseNonZeroWinding = isNonZero }
func (s spanScanner) Clear()                      { s.rasterizer.Clear() }
