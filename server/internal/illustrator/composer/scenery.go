package composer

import (
	"cmp"
	"slices"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

const (
	defaultSettingGroundY = 1490
	horizonY              = 880
	// skylineY is above the hills and roofs of a setting.
	skylineY = 700
	// roomGlowOpacity fades the furniture behind the figures.
	roomGlowOpacity = 0.3
)

var (
	// settingPans are the offsets that Scene.Seed cycles through, as shares of the available range.
	settingPans = []float64{-0.95, 0.95, 0.15}
	// skyParallaxBySky is the share of the horizon's movement that a sky with low features follows.
	skyParallaxBySky = map[string]float64{"sunset": 1, "morning": 0.8, "dusk": 0.6, "night": 0.2}

	snowRamp = kit.Ramp{{R: 0x30, G: 0x50, B: 0x88}, {R: 0x88, G: 0xa8, B: 0xd4}, {R: 0xe4, G: 0xee, B: 0xfc}, {R: 0xff, G: 0xff, B: 0xff}}

	roomGlowColorByVariant = map[string]raster.Color{"day": {R: 0xff, G: 0xf8, B: 0xe4}, "night": {R: 0xff, G: 0xc4, B: 0xc0}}
)

// drawScenery returns everything that is painted behind the figures, and the lighting for them.
// Weather is part of it, so that rain and fireflies never cross a face.
func drawScenery(parts *kit.PartReader, scene book.Scene, page Page) (raster.Drawing, kit.Lighting) {
	toPage := computeSettingMatrix(parts.Settings[scene.Setting], scene, page.Layout.Camera)
	if !parts.Settings[scene.Setting].IsIndoor {
		return drawOutdoors(parts, scene, page, toPage), parts.Skies[scene.Sky]
	}
	variant := "day"
	if scene.Sky == "dusk" || scene.Sky == "night" {
		variant = "night"
	}
	backdrop := cmp.Or(parts.Seats[scene.Seat].BackdropBySetting[scene.Setting], scene.Setting)
	room := parts.ReadPart("indoors/" + backdrop + "." + variant).Transform(toPage)
	return slices.Concat(room, drawGlow(page, roomGlowColorByVariant[variant], roomGlowOpacity)), parts.RoomLighting[variant]
}

func drawOutdoors(parts *kit.PartReader, scene book.Scene, page Page, toPage raster.Matrix) raster.Drawing {
	lighting, mirror := parts.Skies[scene.Sky], computeMirrorMatrix(scene.Seed)
	path := "outdoors/settings/" + scene.Setting
	// The front layer frames the narration band, so it is not zoomed.
	setting := slices.Concat(parts.ReadPart(path+".back").Transform(toPage), parts.ReadPart(path+".front").Transform(mirror))
	var sky raster.Drawing
	if !parts.Settings[scene.Setting].HasOwnSky {
		pageHorizonY := raster.Point{Y: horizonY}.Transform(toPage).Y
		// The sky moves up with a raised horizon, and a lowered one enlarges it.
		offsetY, zoom := min(0, pageHorizonY-horizonY)*skyParallaxBySky[scene.Sky], max(1, pageHorizonY/horizonY)
		sky = parts.ReadPart("outdoors/skies/" + scene.Sky).Transform(mirror.Translate(stage.Page.Center().X*(1-zoom), offsetY).Scale(zoom, zoom))
		if scene.Weather == "snow" {
			setting = setting.MapColors(applySnowCover)
		}
		setting = setting.MapColors(lighting.Setting.Apply)
	}
	glow, weather := drawGlow(page, lighting.Glow.Color, lighting.Glow.Opacity), drawWeather(parts, scene.Weather, page.Layout)
	if parts.Weathers[scene.Weather].Layer == "behind-setting" {
		return slices.Concat(sky, weather, setting, glow)
	}
	return slices.Concat(sky, setting, glow, weather)
}

// applySnowCover whitens the yellowish greens of grass and leaves. The bluish green of a pine stays.
func applySnowCover(color raster.Color) raster.Color {
	red, green, blue := float64(color.R), float64(color.G), float64(color.B)
	amount := min(max(0, min((green-red+6)/14, (green-blue-4)/16)), 0.92)
	return color.Mix(snowRamp.MapColor(color), amount)
}

// drawGlow returns a halo that separates the child's hair from the background, and light on the ground.
func drawGlow(page Page, color raster.Color, opacity float64) raster.Drawing {
	halo := page.Child.Faces[0]
	halo.Radius *= 3.2
	toGround := raster.Identity.Translate(stage.Page.Center().X, page.Layout.Camera.Origin.Y-20).Scale(1, 0.3)
	return slices.Concat(
		raster.NewGlow(halo, color, 0.7*opacity),
		raster.NewGlow(raster.Circle{Radius: 580}, color, opacity).Transform(toGround),
	)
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

// computeSettingMatrix zooms, pans and mirrors the setting. It covers the page, with its ground under the figures.
func computeSettingMatrix(setting kit.Setting, scene book.Scene, camera stage.Camera) raster.Matrix {
	settingY := cmp.Or(setting.GroundY, defaultSettingGroundY)
	if scene.Seat == seatBoat || hasWave(scene) {
		settingY = cmp.Or(setting.ShoreY, settingY)
	}
	pageY, height, centerX := camera.Origin.Y, stage.Page.Height(), stage.Page.Center().X
	zoom := max(shotByID[scene.Shot].settingZoom, pageY/settingY, (height-pageY)/(height-settingY))
	if isAtAltitude(setting, scene) {
		zoom, settingY = shotByID[scene.Shot].settingZoom, skylineY
	}
	pan := settingPans[int(scene.Seed)%len(settingPans)] * centerX * (zoom - 1)
	return computeMirrorMatrix(scene.Seed).Translate(centerX+pan, pageY).Scale(zoom, zoom).Translate(-centerX, -settingY)
}
