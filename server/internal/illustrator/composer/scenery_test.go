package composer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/illustrator/picturetest"
	"lullaleaf/server/internal/raster"
)

// backgroundRegion is beside a child who stands alone, and below the horizon.
var backgroundRegion = raster.Circle{Point: raster.Point{X: 230, Y: 1200}, Radius: 100}

func measureMeanChroma(drawing raster.Drawing) float64 {
	pixels := picturetest.SamplePixels(drawing, backgroundRegion)
	chromaSum := 0.0
	for _, pixel := range pixels {
		chromaSum += float64(max(pixel.R, pixel.G, pixel.B) - min(pixel.R, pixel.G, pixel.B))
	}
	return chromaSum / float64(len(pixels))
}

func TestSunsetAndDuskDoNotTurnGrassOrWaterGray(t *testing.T) {
	t.Parallel()
	scene := newScene(newChild("stand"))
	for _, scene.Sky = range []string{"sunset", "dusk"} {
		for _, scene.Setting = range []string{"meadow", "pond", "station"} {
			page := composePage(t, newSheet(), scene)

			assert.Greater(t, measureMeanChroma(page.Drawing), 40.0, "%s at %s", scene.Setting, scene.Sky)
		}
	}
}

func TestSnowCoversTheGrass(t *testing.T) {
	t.Parallel()
	scene := newScene(newChild("stand"))
	scene.Setting, scene.Weather = "meadow", "snow"
	lawn := raster.Circle{Point: raster.Point{X: 540, Y: 1750}, Radius: 20}

	pixels := picturetest.SamplePixels(composePage(t, newSheet(), scene).Drawing, lawn)

	assert.Greater(t, pixels[0].B, pixels[0].G)
}

func TestTheSnowfieldHasNoSnowmanOfItsOwn(t *testing.T) {
	t.Parallel()
	snowfield := picturetest.LoadKit(t).NewPartReader().ReadPart("outdoors/settings/snowfield.back")

	for _, x := range []float64{135, 405, 675, 945} {
		for _, pixel := range picturetest.SamplePixels(snowfield, raster.Circle{Point: raster.Point{X: x, Y: 1230}, Radius: 190}) {
			assert.Less(t, int(pixel.R)-int(pixel.B), 100, "red or orange pixel near x %v", x)
		}
	}
}
