package sleep_test

import (
	"bytes"
	"encoding/binary"
	"io/fs"
	"math"
	"path"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/sleep"
	"lullaleaf/server/internal/sleep/synth"
)

type wavHeader struct {
	RIFFTag                    [4]byte
	RIFFSize                   uint32
	WaveAndFormatTags          [8]byte
	FormatSize                 uint32
	Format, ChannelCount       uint16
	SampleRate, BytesPerSecond uint32
	FrameSize, BitsPerSample   uint16
	DataTag                    [4]byte
	DataSize                   uint32
}

// audio is a decoded WAV file. Its samples range from -1 to 1.
type audio struct {
	sound   sleep.Sound
	header  wavHeader
	samples []float64
}

// renderBySoundID lets all tests share one rendering of each sound.
var renderBySoundID = func() map[string]func() []byte {
	result := map[string]func() []byte{}
	for _, sound := range sleep.Sounds {
		result[sound.ID] = sync.OnceValue(sound.Loop.RenderWAV)
	}
	return result
}()

func runForEachSound(t *testing.T, test func(t *testing.T, actual audio)) {
	t.Helper()
	for _, sound := range sleep.Sounds {
		t.Run(sound.ID, func(t *testing.T) {
			t.Parallel()
			actual := audio{sound: sound}
			file := bytes.NewReader(renderBySoundID[sound.ID]())
			require.NoError(t, binary.Read(file, binary.LittleEndian, &actual.header))
			pcmSamples := make([]int16, file.Len()/2)
			require.NoError(t, binary.Read(file, binary.LittleEndian, pcmSamples))
			for _, sample := range pcmSamples {
				actual.samples = append(actual.samples, float64(sample)/math.MaxInt16)
			}
			test(t, actual)
		})
	}
}

func measureLevelDB(samples []float64) float64 {
	var sumOfSquares float64
	for _, sample := range samples {
		sumOfSquares += sample * sample
	}
	return 10 * math.Log10(sumOfSquares/float64(len(samples)))
}

func measurePeak(samples []float64) float64 {
	return max(slices.Max(samples), -slices.Min(samples))
}

// extractTreble applies a sixth-order difference filter. Its gain is -36 dB at 4 kHz, -7 dB at 8 kHz
// and 0 dB at 12 kHz, so that it keeps hiss and clicks.
func extractTreble(samples []float64) []float64 {
	treble := slices.Clone(samples)
	for range 6 {
		for index := range len(treble) - 1 {
			treble[index] = (treble[index+1] - treble[index]) / 2
		}
		treble = treble[:len(treble)-1]
	}
	return treble
}

// sliceAroundLoopPoint returns the last sampleCount samples followed by the first sampleCount.
func sliceAroundLoopPoint(samples []float64, sampleCount int) []float64 {
	return slices.Concat(samples[len(samples)-sampleCount:], samples[:sampleCount])
}

func TestSoundIsAMonoPCMFileOfItsListedDuration(t *testing.T) {
	t.Parallel()
	runForEachSound(t, func(t *testing.T, actual audio) {
		sampleCount := actual.sound.Loop.DurationSec * 24000
		expected := wavHeader{
			RIFFTag: [4]byte([]byte("RIFF")), RIFFSize: uint32(36 + 2*sampleCount),
			WaveAndFormatTags: [8]byte([]byte("WAVEfmt ")), FormatSize: 16, Format: 1, ChannelCount: 1,
			SampleRate: 24000, BytesPerSecond: 48000, FrameSize: 2, BitsPerSample: 16,
			DataTag: [4]byte([]byte("data")), DataSize: uint32(2 * sampleCount),
		}

		assert.Equal(t, expected, actual.header)
		assert.Equal(t, sampleCount, len(actual.samples))
	})
}

func TestSoundLasts30To60Seconds(t *testing.T) {
	t.Parallel()
	for _, sound := range sleep.Sounds {
		assert.InDelta(t, 45, sound.Loop.DurationSec, 15, sound.ID)
	}
}

func TestSoundsAreMatchedInLoudness(t *testing.T) {
	t.Parallel()
	runForEachSound(t, func(t *testing.T, actual audio) {
		assert.InDelta(t, -23, measureLevelDB(actual.samples), 1.5)
	})
}

func TestSoundDoesNotClip(t *testing.T) {
	t.Parallel()
	runForEachSound(t, func(t *testing.T, actual audio) {
		peakDB := 20 * math.Log10(measurePeak(actual.samples))

		assert.Less(t, peakDB, -1.0)
	})
}

func TestSoundHasNoHarshHighs(t *testing.T) {
	t.Parallel()
	runForEachSound(t, func(t *testing.T, actual audio) {
		trebleDB := measureLevelDB(extractTreble(actual.samples))

		assert.Less(t, trebleDB, measureLevelDB(actual.samples)-30)
	})
}

func TestLoopPointHasNoClick(t *testing.T) {
	t.Parallel()
	runForEachSound(t, func(t *testing.T, actual audio) {
		precedingTreble := extractTreble(actual.samples[len(actual.samples)-synth.SampleRate/10:])

		loopPointTreble := extractTreble(sliceAroundLoopPoint(actual.samples, 6))

		assert.LessOrEqual(t, measurePeak(loopPointTreble), measurePeak(precedingTreble))
	})
}

func TestLoopPointHasNoGap(t *testing.T) {
	t.Parallel()
	runForEachSound(t, func(t *testing.T, actual audio) {
		surroundingDB := measureLevelDB(sliceAroundLoopPoint(actual.samples, synth.SampleRate/10))

		loopPointDB := measureLevelDB(sliceAroundLoopPoint(actual.samples, synth.SampleRate/100))

		assert.InDelta(t, surroundingDB, loopPointDB, 3)
	})
}

func TestAudioGeneratorReturnsTheSameBytesEveryTime(t *testing.T) {
	t.Parallel()
	sound := sleep.Sounds[0]
	expected := renderBySoundID[sound.ID]()

	actual, err := sleep.NewAudioGenerator().Generate(t.Context(), path.Base(sound.FormatAudioKey()))

	require.NoError(t, err)
	assert.True(t, bytes.Equal(expected, actual))
}

func TestAudioGeneratorReportsAnUnknownFileNameAsMissing(t *testing.T) {
	t.Parallel()

	_, err := sleep.NewAudioGenerator().Generate(t.Context(), "thunder-v1.wav")

	assert.ErrorIs(t, err, fs.ErrNotExist)
}
