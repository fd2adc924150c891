package writer

import (
	"cmp"
	"slices"
	"strings"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer/plot"
)

const (
	skyMorning   = "morning"
	skyAfternoon = "afternoon"
	skyOvercast  = "overcast"
	skyDusk      = "dusk"
	skyNight     = "night"
	settingMoon  = "moon"
)

// atmosphere is a sky and a weather. Either may be empty.
type atmosphere struct {
	sky     string
	weather string
}

// findAtmosphere returns the first sky and the first weather among subjects.
func findAtmosphere(subjects []*lexicon.Subject) atmosphere {
	var found atmosphere
	for _, subject := range subjects {
		found.weather = cmp.Or(found.weather, subject.Weather)
		if len(subject.Skies) > 0 {
			found.sky = cmp.Or(found.sky, subject.Skies[0])
		}
	}
	return found
}

// selectAtmosphere returns the requested sky and weather, without those that could contradict the
// narration of source in language.
func (w *Writer) selectAtmosphere(
	source *plot.Plot, language book.Language, requested []*lexicon.Subject,
) atmosphere {
	selected := findAtmosphere(requested)
	if source.HasFixedWeather || selected == (atmosphere{}) {
		return atmosphere{}
	}
	for _, page := range source.Languages[language].Pages {
		for _, mention := range w.lexicon.FindMentions(strings.Join(page.ListTemplates(), "\n")) {
			subject := mention.Subject
			if subject == nil {
				continue
			}
			if len(subject.Skies) > 0 {
				selected.sky = ""
			}
			if subject.Weather != "" || slices.Contains(subject.Skies, skyAfternoon) {
				selected.weather = ""
			}
		}
	}
	return selected
}

// applyAtmosphere changes the scenes that have no weather of their own. Snow replaces that too,
// because it covers the ground. Night stays night.
func (s storyboard) applyAtmosphere(selected atmosphere) {
	for index := range s.scenes {
		scene := &s.scenes[index]
		if (scene.Weather != "" && selected.weather != "snow") || scene.Setting == settingMoon {
			continue
		}
		if scene.Sky != skyNight {
			scene.Sky = cmp.Or(selected.sky, scene.Sky)
		}
		if !s.kit.Settings[scene.Setting].IsIndoor {
			applyWeather(scene, selected.weather)
		}
	}
}

func applyWeather(scene *book.Scene, weather string) {
	isDark := scene.Sky == skyDusk || scene.Sky == skyNight
	if (weather == "fireflies" && !isDark) || (weather == "rainbow" && isDark) {
		return
	}
	scene.Weather = weather
	if (weather == "rain" || weather == "snow") && (scene.Sky == skyMorning || scene.Sky == skyAfternoon) {
		scene.Sky = skyOvercast
	}
}
