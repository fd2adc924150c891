package kit

import (
	"math"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/raster"
)

// Prop is the metadata of one object.
type Prop struct {
	// GripAnchor is the point at which a hand holds the prop, or nil if it cannot be held.
	GripAnchor *raster.Point `json:"gripAnchor"`
	IsAirborne bool          `json:"isAirborne"`
}

// Moods lists the mood ids, which every companion has.
var Moods = []string{"calm", "happy", "sad", "surprised", "walking", "asleep"}

// Mood is the metadata of one companion in one mood.
type Mood struct {
	Face raster.Circle `json:"face"`
}

// Anchor positions one part within another. Rotation is in degrees, clockwise.
type Anchor struct {
	raster.Point
	Scale    float64 `json:"scale"`
	Rotation float64 `json:"rotation"`
}

// Matrix returns the transform from the anchored part to its parent.
func (a Anchor) Matrix() raster.Matrix {
	return raster.Identity.Translate(a.X, a.Y).Rotate(a.Rotation*math.Pi/180).Scale(a.Scale, a.Scale)
}

// PropAnchor is the center and the size limit of a prop that is carried in both hands.
type PropAnchor struct {
	raster.Point
	MaxSize float64 `json:"maxSize"`
}

// Pose holds the anchors of one body pose. A nil anchor means that the pose has none.
type Pose struct {
	Head Anchor      `json:"head"`
	Prop *PropAnchor `json:"prop"`
	// HandAnchor is the position of a reaching hand.
	HandAnchor *raster.Point `json:"handAnchor"`
	// ContactAnchor coincides with the partner's in a pose for two people.
	ContactAnchor *raster.Point `json:"contactAnchor"`
}

// Seat holds the anchors of the occupants of a vehicle or a piece of furniture.
type Seat struct {
	Child struct {
		Anchor
		IsHeadOnly bool `json:"headOnly"`
	} `json:"child"`
	Companion struct {
		Anchor
		IsAboveFront bool `json:"aboveFront"`
	} `json:"companion"`
	// Prop positions the child's held prop when Child.IsHeadOnly is true.
	Prop PropAnchor `json:"prop"`
	// BackdropBySetting replaces the part of a room that already shows this piece of furniture.
	BackdropBySetting map[string]string `json:"backdropBySetting"`
}

// Ramp is a gradient map: two or more evenly spaced colors, from the one for black to the one for white.
type Ramp []raster.Color

// MapColor returns the color of the ramp at the brightness of color.
func (r Ramp) MapColor(color raster.Color) raster.Color {
	position := color.Luma() / math.MaxUint8 * float64(len(r)-1)
	index := min(int(position), len(r)-2)
	return r[index].Mix(r[index+1], position-float64(index))
}

// Tint is a color transform that relights a drawing.
type Tint struct {
	Multiply      raster.Color `json:"multiply"`
	Overlay       raster.Color `json:"overlay"`
	OverlayAmount float64      `json:"overlayAmount"`
	// Ramp gives shadows and highlights their own hues. A single overlay turns its complement gray.
	Ramp       Ramp    `json:"ramp"`
	RampAmount float64 `json:"rampAmount"`
}

// Apply returns color under the tint.
func (t Tint) Apply(color raster.Color) raster.Color {
	tinted := color.Multiply(t.Multiply).Mix(t.Overlay, t.OverlayAmount)
	if len(t.Ramp) == 0 {
		return tinted
	}
	return tinted.Mix(t.Ramp.MapColor(color), t.RampAmount)
}

// Lighting holds the tints of one sky or room variant. A room variant has Figures only.
type Lighting struct {
	Setting Tint `json:"setting"`
	Figures Tint `json:"figures"`
	Glow    struct {
		Color   raster.Color `json:"color"`
		Opacity float64      `json:"opacity"`
	} `json:"glow"`
}

// Setting is the metadata of one outdoor setting or room.
type Setting struct {
	ShadowColor raster.Color `json:"shadowColor"`
	IsIndoor    bool         `json:"-"`
	// HasOwnSky means that the parts include the sky and its lighting.
	HasOwnSky bool `json:"hasOwnSky"`
	// GroundY is the y of the middle of the walkable ground, or 0 for the default.
	GroundY float64 `json:"groundY"`
	// ShoreY is the y of the near edge of the water, or 0 for a setting without water.
	ShoreY float64 `json:"shoreY"`
}

// Weather is the metadata of one weather layer.
type Weather struct {
	// Layer is "behind-setting" or "above-all".
	Layer string `json:"layer"`
}

// Palette maps a color slot, such as "skin" or "hairShade", to its color.
type Palette map[string]raster.Color

// GetBodyType returns the age group whose poses and outfits ageGroup uses.
func GetBodyType(ageGroup book.AgeGroup) book.AgeGroup {
	if ageGroup == book.AgeGroupElder {
		return book.AgeGroupAdult
	}
	return ageGroup
}
