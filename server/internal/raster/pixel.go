package raster

// fullWeight is 1.0 in the fixed-point weights that scale a pixel.
const fullWeight = 256

// pixel is a premultiplied color with red in the lowest byte and alpha in the highest.
type pixel uint32

// channelLanes holds each channel of a pixel in 16 bits, so that one multiplication scales all four.
type channelLanes uint64

const laneMask = 0x00ff00ff00ff00ff

func newPixel(color Color, opacity float64) pixel {
	premultiplied := Color{}.Mix(color, opacity)
	return pixel(premultiplied.R) | pixel(premultiplied.G)<<8 | pixel(premultiplied.B)<<16 | pixel(255*opacity+0.5)<<24
}

func (p pixel) getRGB() (red, green, blue uint8) { return uint8(p), uint8(p >> 8), uint8(p >> 16) }

func (p pixel) getAlpha() uint32 { return uint32(p >> 24) }

func (p pixel) toLanes() channelLanes { return (channelLanes(p) | channelLanes(p)<<24) & laneMask }

// scaleToPixel multiplies each channel by weight / fullWeight, rounding down.
func (l channelLanes) scaleToPixel(weight uint32) pixel {
	scaled := l * channelLanes(weight) >> 8 & laneMask
	return pixel(scaled | scaled>>24)
}

// blendOver applies the Porter-Duff source-over operator with p as the source.
func (p pixel) blendOver(destination pixel) pixel {
	return p + destination.toLanes().scaleToPixel(fullWeight-p.getAlpha())
}
