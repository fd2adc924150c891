package synth

import (
	"math"
	"math/rand/v2"
)

const (
	beatInterval = 1.0
	// secondSoundDelay is the time from the first heart sound of a beat to the second.
	secondSoundDelay = 0.31
	// breathInterval is the period at which a resting pulse quickens and slows.
	breathInterval = 6.0
)

// synthesizeHeartbeat returns a resting pulse over the soft noise of blood flow.
func synthesizeHeartbeat(random *rand.Rand, duration float64) signal {
	firstSound, secondSound := newHeartSound(70, 0.06), newHeartSound(86, 0.045)
	beats := newSilence(duration)
	bloodFlow := newNoise(random, duration, 120, 420).applyGain(0.22)
	for index := range int(duration / beatInterval) {
		startTime := (float64(index) + 0.25) * beatInterval
		startTime += 0.02 * computeSine(1/breathInterval, startTime)
		level := drawLogUniform(random, 0.92, 1)
		beats.addEvent(firstSound, startTime, level)
		beats.addEvent(secondSound, startTime+secondSoundDelay, 0.9*level)
		bloodFlow.addEvent(newNoiseBurst(random, 180, 520, 0.12, 0.2), startTime, level)
	}
	return mixSignals(beats.scaleToRMS(1), bloodFlow.scaleToRMS(0.3)).applyFilters(newLowPass(800))
}

// newHeartSound returns a thump whose pitch falls to frequency. A phone's speaker cannot reproduce
// the fundamental, so inharmonic partials carry the thump without making it a musical note.
func newHeartSound(frequency, decay float64) signal {
	const glideTime = 0.025
	return newSignal(decayConstantCount*decay, func(time float64) float64 {
		warpedTime := time + 0.5*glideTime*(1-math.Exp(-time/glideTime))
		var sample float64
		for _, ratio := range []float64{1, 1.7, 2.5, 3.4, 4.5, 5.8} {
			envelope := computeAttackDecay(time, 0.02, decay/math.Sqrt(ratio))
			sample += computeSine(frequency*ratio, warpedTime) * envelope / math.Pow(ratio, 0.35)
		}
		return sample
	})
}
