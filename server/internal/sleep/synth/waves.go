package synth

import (
	"math"
	"math/rand/v2"
)

// waveInterval is the mean time between waves, about that of a slow breath.
const waveInterval = 10.0

// surfBands describes one wave. Higher bands peak later, so the sound brightens as the wave breaks
// and ends as the hiss of foam.
var surfBands = []struct {
	lowFrequency, highFrequency float64
	peakTime, riseTime, decay   float64
	level, restLevel            float64
}{
	{lowFrequency: 70, highFrequency: 300, peakTime: 3.0, riseTime: 3.6, decay: 2.0, level: 0.6, restLevel: 0.2},
	{lowFrequency: 250, highFrequency: 800, peakTime: 3.4, riseTime: 2.6, decay: 2.2, level: 0.8, restLevel: 0.13},
	{lowFrequency: 700, highFrequency: 1700, peakTime: 3.9, riseTime: 2.0, decay: 2.6, level: 0.5, restLevel: 0.03},
	{lowFrequency: 1600, highFrequency: 3800, peakTime: 4.9, riseTime: 2.4, decay: 2.8, level: 0.22, restLevel: 0.01},
}

type wave struct{ startTime, strength float64 }

// synthesizeWaves returns waves of uneven timing and strength that break on sand.
func synthesizeWaves(random *rand.Rand, duration float64) signal {
	waves := make([]wave, int(duration/waveInterval))
	for index := range waves {
		waves[index] = wave{
			startTime: float64(index)*waveInterval + 1.6*random.Float64(),
			strength:  drawLogUniform(random, 0.65, 1),
		}
	}

	foam := scatterEvents(random, duration, 260, func() signal {
		return newBubble(drawLogUniform(random, 1100, 4200))
	})
	output := foam.applyEnvelope(newSurfEnvelope(waves, duration, 6.2, 3, 2.4)).applyGain(0.08)
	for _, band := range surfBands {
		getSurfGain := newSurfEnvelope(waves, duration, band.peakTime, band.riseTime, band.decay)
		noise := newNoise(random, duration, band.lowFrequency, band.highFrequency)
		output.addEvent(noise, 0, band.restLevel)
		output.addEvent(noise.applyEnvelope(getSurfGain), 0, band.level)
	}
	return output
}

// newSurfEnvelope returns a gain that peaks at peakTime after the start of each wave.
func newSurfEnvelope(waves []wave, duration, peakTime, riseTime, decay float64) timeFunction {
	shape := newSignal(riseTime+4*decay, func(time float64) float64 {
		if time < riseTime {
			return computeHannWindow(time, 2*riseTime)
		}
		return 1 / math.Cosh(1.8*(time-riseTime)/decay)
	})
	envelope := newSilence(duration)
	for _, wave := range waves {
		envelope.addEvent(shape, wave.startTime+peakTime-riseTime, wave.strength)
	}
	return func(time float64) float64 { return envelope[int(time*SampleRate)] }
}
