package raster

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"math"
	"math/rand/v2"
)

const grainTileSize = 256

// Grain is a repeating tile of luma offsets, one for each block of 2 × 2 pixels.
type Grain [grainTileSize][grainTileSize]int8

// NewGrain returns Gaussian noise with standard deviation sigma. The result is deterministic.
func NewGrain(sigma float64) *Grain {
	random := rand.New(rand.NewPCG(1, 1))
	var grain Grain
	for y := range grain {
		for x := range grain[y] {
			grain[y][x] = int8(math.Round(random.NormFloat64() * sigma))
		}
	}
	return &grain
}

// EncodePNG returns the canvas as a PNG file with transparency.
func (c *Canvas) EncodePNG() ([]byte, error) {
	var file bytes.Buffer
	if err := png.Encode(&file, c.ToImage()); err != nil {
		return nil, fmt.Errorf("encode %d×%d PNG: %w", c.width, c.height, err)
	}
	return file.Bytes(), nil
}

// EncodeJPEG returns the canvas as a 4:2:0 JPEG file, with grain added to its luma.
// The width and height of the canvas must be even.
func (c *Canvas) EncodeJPEG(grain *Grain, quality int) ([]byte, error) {
	if c.planes == nil {
		c.planes = image.NewYCbCr(image.Rect(0, 0, c.width, c.height), image.YCbCrSubsampleRatio420)
	}
	for blockY := range c.height / 2 {
		c.convertBlockRow(blockY, &grain[blockY%grainTileSize])
	}
	var file bytes.Buffer
	if err := jpeg.Encode(&file, c.planes, &jpeg.Options{Quality: quality}); err != nil {
		return nil, fmt.Errorf("encode %d×%d JPEG: %w", c.width, c.height, err)
	}
	return file.Bytes(), nil
}

// convertBlockRow writes pixel rows 2*blockY and 2*blockY+1 to c.planes.
func (c *Canvas) convertBlockRow(blockY int, grainRow *[grainTileSize]int8) {
	upper, lower := c.getRow(2*blockY), c.getRow(2*blockY+1)
	upperLuma, lowerLuma := c.planes.Y[2*blockY*c.planes.YStride:], c.planes.Y[(2*blockY+1)*c.planes.YStride:]
	blueChroma, redChroma := c.planes.Cb[blockY*c.planes.CStride:], c.planes.Cr[blockY*c.planes.CStride:]
	for blockX := range c.width / 2 {
		left, right := 2*blockX, 2*blockX+1
		offset := int32(grainRow[blockX%grainTileSize])
		upperLuma[left], upperLuma[right] = computeLuma(upper[left], offset), computeLuma(upper[right], offset)
		lowerLuma[left], lowerLuma[right] = computeLuma(lower[left], offset), computeLuma(lower[right], offset)
		sum := upper[left].toLanes() + upper[right].toLanes() + lower[left].toLanes() + lower[right].toLanes()
		_, blueChroma[blockX], redChroma[blockX] = color.RGBToYCbCr(sum.scaleToPixel(fullWeight / 4).getRGB())
	}
}

// computeLuma uses the JFIF coefficients in 16.16 fixed point.
func computeLuma(source pixel, offset int32) uint8 {
	red, green, blue := source.getRGB()
	luma := (19595*int32(red) + 38470*int32(green) + 7471*int32(blue) + 1<<15) >> 16
	return uint8(min(max(luma+offset, 0), math.MaxUint8))
}
