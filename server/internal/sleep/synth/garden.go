package synth

import (
	"math"
	"math/rand/v2"
)

// cricket describes a tree cricket, which sings an octave below a field cricket.
type cricket struct {
	frequency, chirpsPerSecond, pulsesPerSecond, pulseCount, level float64
}

var crickets = []cricket{
	{frequency: 2450, chirpsPerSecond: 1.05, pulsesPerSecond: 27, pulseCount: 5, level: 1},
	{frequency: 2900, chirpsPerSecond: 1.55, pulsesPerSecond: 31, pulseCount: 4, level: 0.45},
	{frequency: 2080, chirpsPerSecond: 0.4, pulsesPerSecond: 38, pulseCount: 26, level: 0.4},
	{frequency: 3350, chirpsPerSecond: 2.15, pulsesPerSecond: 42, pulseCount: 4, level: 0.16},
}

// synthesizeGarden mixes a breeze in leaves, near and distant crickets, frogs and a distant owl.
func synthesizeGarden(random *rand.Rand, duration float64) signal {
	getWindGain := newSlowModulation(random, duration, 0.4)
	leaves := newNoise(random, duration, 700, 2200).applyEnvelope(getWindGain).applyGain(0.16)
	breeze := mixSignals(newNoise(random, duration, 110, 450), leaves).applyEnvelope(getWindGain)

	nearCrickets := newSilence(duration)
	for _, cricket := range crickets {
		nearCrickets.addEvent(cricket.synthesizeChirps(random, duration), 0, cricket.level)
	}
	distantCrickets := scatterEvents(random, duration, 30, func() signal {
		return newPulseTrain(drawLogUniform(random, 2200, 3100), drawLogUniform(random, 30, 50), 10)
	})
	frogs := scatterEvents(random, duration, 0.35, func() signal {
		frequency := drawLogUniform(random, 520, 720)
		return mixSignals(newPulseTrain(frequency, 32, 9), newPulseTrain(2*frequency, 32, 9).applyGain(0.4))
	})
	animals := mixSignals(
		nearCrickets.scaleToRMS(0.5),
		distantCrickets.applyGain(0.13),
		frogs.applyGain(0.13),
		synthesizeOwl(duration).scaleToRMS(0.13),
	)
	return mixSignals(breeze.scaleToRMS(0.8), animals.addReverb(1.1, 0.4))
}

func (c cricket) synthesizeChirps(random *rand.Rand, duration float64) signal {
	output := newSilence(duration)
	chirpCount := math.Round(duration * c.chirpsPerSecond)
	phase := random.Float64()
	for index := range int(chirpCount) {
		chirp := newPulseTrain(c.frequency*drawLogUniform(random, 0.994, 1.006), c.pulsesPerSecond, c.pulseCount)
		startTime := (float64(index) + phase + 0.08*random.Float64()) * duration / chirpCount
		output.addEvent(chirp, startTime, drawLogUniform(random, 0.8, 1))
	}
	return output.applyEnvelope(newSlowModulation(random, duration, 0.6))
}

// newPulseTrain returns one call of an insect or a frog: a tone in pulses that swell and fade.
func newPulseTrain(frequency, pulsesPerSecond, pulseCount float64) signal {
	duration := pulseCount / pulsesPerSecond
	return newSignal(duration, func(time float64) float64 {
		pulse := computeSine(pulsesPerSecond/2, time)
		return computeSine(frequency, time) * pulse * pulse * computeSine(0.5/duration, time)
	})
}

// synthesizeOwl returns one call of three hoots, a third of the way through the loop.
func synthesizeOwl(duration float64) signal {
	output := newSilence(duration)
	for _, hoot := range []struct{ delay, duration float64 }{{0, 0.55}, {1.0, 0.25}, {1.3, 0.9}} {
		tone := newSignal(hoot.duration, func(time float64) float64 {
			frequency := 400 - 14*time/hoot.duration
			harmonics := computeSine(frequency, time) + 0.08*computeSine(2*frequency, time)
			return harmonics * computeHannWindow(time, hoot.duration)
		})
		output.addEvent(tone, duration/3+hoot.delay, 1)
	}
	return output
}
