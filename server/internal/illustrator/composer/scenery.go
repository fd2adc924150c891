package composer

import (
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

const (
	defaultSettingGroundY = 1490
	glowRadius            = 620
	// roomGlowOpacity fades the furniture behind the figures.
	roomGlowOpacity = 0.3
)

var (
	// groundYBySetting holds the y of the middle of the walkable ground, where it is not the default.
	groundYBySetting = map[string]float64{"station": 1440, "railway": 1480, "pond": 1505}
	// shoreYBySetting holds the y of the water's near edge in each setting that has water.
	shoreYBySetting = map[string]float64{"pond": 1375, "beach": 1150}
	// settingPans are the offsets that Scene.Seed cycles through, as shares of the available range.
	settingPans = []float64{-0.95, 0.95, 0.15}

	roomGlowColorByVariant = map[string]raster.Color{"day": {R: 0xff, G: 0xf8, B: 0xe4}, "night": {R: 0xff, G: 0xc8, B: 0x88}}
)

// IsDark reports whether sky is one of the skies after sunset.
func IsDark(sky string) bool { return sky == "dusk" || sky == "night" }

// drawScenery returns everything that is painted behind the figures, and the lighting for them.
// Weather is part of it, so that rain and fireflies never cross a face.
func drawScenery(parts *kit.PartReader, scene book.Scene, page Page) (raster.Drawing, kit.Lighting) {
	mirror := computeMirrorMatrix(scene.Seed)
	toPage := mirror.Mult(computeSettingMatrix(scene, page.Layout.Camera))
	face := page.Child.Faces[0]
	glow := raster.Circle{Point: raster.Point{X: (face.X + stage.Page.Center().X) / 2, Y: face.Y + face.Radius/2}, Radius: glowRadius}

	if parts.Settings[scene.Setting].IsIndoor {
		variant := "day"
		if IsDark(scene.Sky) {
			variant = "night"
		}
		room := parts.ReadPart("indoors/" + scene.Setting + "." + variant).Transform(toPage)
		return slices.Concat(room, raster.NewGlow(glow, roomGlowColorByVariant[variant], roomGlowOpacity)), parts.RoomLighting[variant]
	}

	lighting := parts.Skies[scene.Sky]
	path := "outdoors/settings/" + scene.Setting
	// The front layer frames the narration band, so it is not zoomed.
	setting := slices.Concat(parts.ReadPart(path+".back").Transform(toPage), parts.ReadPart(path+".front").Transform(mirror))
	layers := []raster.Drawing{
		parts.ReadPart("outdoors/skies/" + scene.Sky).Transform(mirror),
		slices.Concat(setting.MapColors(lighting.Setting.Apply), raster.NewGlow(glow, lighting.Glow.Color, lighting.Glow.Opacity)),
		drawWeather(parts, scene.Weather, page.Layout),
	}
	if parts.Weathers[scene.Weather].Layer == "behind-setting" {
		slices.Reverse(layers[1:])
	}
	return slices.Concat(layers...), lighting
}

// drawWeather omits the raindrops under each held umbrella.
func drawWeather(parts *kit.PartReader, weather string, layout stage.Layout) raster.Drawing {
	if weather == "" {
		return nil
	}
	drawing := parts.ReadPart("outdoors/weather/" + weather)
	for _, placed := range layout.Actors {
		if weather == "rain" && placed.Sprite.Shelter != nil {
			drawing = drawing.RemoveSubpaths(*placed.Sprite.Shelter)
		}
	}
	return drawing
}

// computeMirrorMatrix alternates after each cycle of settingPans, so six consecutive seeds all differ.
func computeMirrorMatrix(seed uint32) raster.Matrix {
	if int(seed)/len(settingPans)%2 == 0 {
		return raster.Identity
	}
	return raster.Identity.Translate(stage.Page.Right, 0).Scale(-1, 1)
}

// computeSettingMatrix zooms and pans the setting so that it covers the page with its ground under the figures.
func computeSettingMatrix(scene book.Scene, camera stage.Camera) raster.Matrix {
	settingY, hasOverride := groundYBySetting[scene.Setting]
	if !hasOverride {
		settingY = defaultSettingGroundY
	}
	if shoreY, hasWater := shoreYBySetting[scene.Setting]; hasWater && scene.Seat == seatBoat {
		settingY = shoreY
	}
	pageY, height, centerX := camera.Origin.Y, stage.Page.Height(), stage.Page.Center().X
	zoom := max(shotByID[scene.Shot].settingZoom, pageY/settingY, (height-pageY)/(height-settingY))
	pan := settingPans[int(scene.Seed)%len(settingPans)] * centerX * (zoom - 1)
	return raster.Identity.Translate(centerX+pan, pageY).Scale(zoom, zoom).Translate(-centerX, -settingY)
}
