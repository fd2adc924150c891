package figure

import (
	"cmp"
	"math"
	"slices"

	"lullaleaf/server/internal/raster"
)

// lyingRatio is the foreshortening of a prop that cannot stand upright.
const lyingRatio = 0.45

var (
	// scaleByProp corrects the props whose size in the kit looks wrong beside a child.
	scaleByProp = map[string]float64{
		"apple": 0.8, "carrot": 0.7, "crayon": 0.7, "crayons": 0.8, "ice-cream": 0.7, "letter": 0.7, "milk": 0.75, "spoon": 0.7,
		"stethoscope": 0.85, "ticket": 0.7, "toothbrush": 0.7, "whistle": 0.7, "kite-grounded": 0.85, "snow-pile": 1.4,
	}
	lyingProps = []string{"scarf", "stethoscope"}
)

func getGroundScale(propID string) float64 { return cmp.Or(scaleByProp[propID], 1) }

// BuildUnheldProp returns the prop as it looks when nobody holds it.
func (b Builder) BuildUnheldProp(propID string) Sprite {
	sprite := b.BuildProp(propID)
	switch {
	case propID == "umbrella":
		// It rests on its handle and the rim of its canopy.
		tilted := sprite.Transform(raster.Identity.Rotate(-58*math.Pi/180).Scale(0.7, 0.7))
		return tilted.Transform(raster.Identity.Translate(-tilted.Drawing.Bounds().Center().X, -15))
	case slices.Contains(lyingProps, propID):
		return Sprite{Drawing: sprite.Drawing.Transform(raster.Identity.Scale(1, lyingRatio))}
	default:
		return sprite.Transform(raster.Identity.Scale(getGroundScale(propID), getGroundScale(propID)))
	}
}
