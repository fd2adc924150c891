// Package synth synthesises the sleep sounds as seamless loops of equal loudness.
package synth

import (
	"encoding/binary"
	"math"
	"math/rand/v2"
)

// SampleRate is in hertz. It is half the rate of phone audio hardware.
const SampleRate = 24000

const (
	targetLoudnessLUFS = -23
	// Sound below lowCutoff only distorts a phone's speaker, and sound above highCutoff is harsh.
	lowCutoff  = 50
	highCutoff = 5000
)

// Loop is one sound.
type Loop struct {
	DurationSec int
	synthesize  func(random *rand.Rand, duration float64) signal
}

// The sounds.
var (
	Rain      = Loop{DurationSec: 45, synthesize: synthesizeRain}
	Waves     = Loop{DurationSec: 60, synthesize: synthesizeWaves}
	Garden    = Loop{DurationSec: 60, synthesize: synthesizeGarden}
	Train     = Loop{DurationSec: 48, synthesize: synthesizeTrain}
	Heartbeat = Loop{DurationSec: 30, synthesize: synthesizeHeartbeat}
	MusicBox  = Loop{DurationSec: 60, synthesize: synthesizeMusicBox}
)

// RenderWAV returns the loop as a 16-bit mono WAV file. Every call returns the same bytes.
// The format is uncompressed because MP3 and AAC pad their ends, which is audible in a loop.
func (l Loop) RenderWAV() []byte {
	random := rand.New(rand.NewPCG(1, 1))
	samples := l.synthesize(random, float64(l.DurationSec)).
		applyFilters(newHighPass(lowCutoff), newLowPass(highCutoff))
	gainDB := targetLoudnessLUFS - samples.measureLoudness()
	return encodeWAV(samples.applyGain(math.Pow(10, gainDB/20)))
}

// measureLoudness approximates the ungated loudness of ITU-R BS.1770, in LUFS. Its weighting adds
// 4 dB above 1.7 kHz, which is 1.5 times the power of that band.
func (s signal) measureLoudness() float64 {
	level := s.applyFilters(newHighPass(60)).measureRMS()
	trebleLevel := s.applyFilters(newHighPass(1700)).measureRMS()
	return 10*math.Log10(level*level+1.5*trebleLevel*trebleLevel) - 0.691
}

func encodeWAV(samples signal) []byte {
	const (
		headerSize      = 44
		formatChunkSize = 16
		pcmFormat       = 1
		channelCount    = 1
		bytesPerSample  = 2
	)
	dataSize := uint32(len(samples) * bytesPerSample)
	order := binary.LittleEndian

	file := append(make([]byte, 0, headerSize+dataSize), "RIFF"...)
	file = order.AppendUint32(file, headerSize-8+dataSize)
	file = append(file, "WAVEfmt "...)
	file = order.AppendUint32(file, formatChunkSize)
	file = order.AppendUint16(file, pcmFormat)
	file = order.AppendUint16(file, channelCount)
	file = order.AppendUint32(file, SampleRate)
	file = order.AppendUint32(file, SampleRate*bytesPerSample)
	file = order.AppendUint16(file, bytesPerSample)
	file = order.AppendUint16(file, 8*bytesPerSample)
	file = append(file, "data"...)
	file = order.AppendUint32(file, dataSize)
	for _, sample := range samples {
		file = order.AppendUint16(file, uint16(int16(math.Round(sample*math.MaxInt16))))
	}
	return file
}
