// Package sleep holds the catalogue of sleep sounds.
package sleep

import (
	"context"
	"fmt"
	"io/fs"

	"lullaleaf/server/internal/media"
	"lullaleaf/server/internal/sleep/synth"
)

const (
	mediaPrefix = "sleep-sounds"
	// audioVersion must be incremented when a sound changes, because phones cache audio by its key.
	audioVersion = 1
)

// Sound is one entry of the catalogue.
type Sound struct {
	ID    string
	Title string
	Loop  synth.Loop
}

// Sounds lists every sound in display order.
var Sounds = []Sound{
	{ID: "soft-rain", Title: "Soft rain", Loop: synth.Rain},
	{ID: "slow-waves", Title: "Slow waves", Loop: synth.Waves},
	{ID: "night-garden", Title: "Night garden", Loop: synth.Garden},
	{ID: "sleepy-train", Title: "Sleepy train", Loop: synth.Train},
	{ID: "heartbeat", Title: "Heartbeat", Loop: synth.Heartbeat},
	{ID: "music-box", Title: "Music box", Loop: synth.MusicBox},
}

// FormatAudioKey returns the media key of the sound's WAV file.
func (s Sound) FormatAudioKey() string {
	return mediaPrefix + "/" + s.formatFileName()
}

func (s Sound) formatFileName() string {
	return fmt.Sprintf("%s-v%d.wav", s.ID, audioVersion)
}

// NewAudioGenerator returns the generator that synthesises each sound on its first request and then
// keeps it in memory.
func NewAudioGenerator() media.Generator {
	return media.Generator{Prefix: mediaPrefix, CacheSize: len(Sounds), Generate: generateAudio}
}

func generateAudio(_ context.Context, fileName string) ([]byte, error) {
	for _, sound := range Sounds {
		if sound.formatFileName() == fileName {
			return sound.Loop.RenderWAV(), nil
		}
	}
	return nil, fmt.Errorf("sleep sound %q: %w", fileName, fs.ErrNotExist)
}
