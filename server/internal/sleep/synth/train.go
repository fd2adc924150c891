package synth

import (
	"math"
	"math/rand/v2"
)

// railInterval is the time in which the train passes one length of rail.
const railInterval = 2.4

// axles holds the two pairs of wheels that cross each rail joint.
var axles = []struct{ delay, pitch, level float64 }{
	{delay: 0.3, pitch: 1.12, level: 0.7},
	{delay: 0.5, pitch: 1, level: 1},
	{delay: 1.1, pitch: 1.02, level: 0.55},
	{delay: 1.3, pitch: 0.9, level: 0.8},
}

// carriageModes holds the resonances that a wheel's impact excites. Alternating signs keep their
// peaks from adding up.
var carriageModes = []struct{ frequency, decay, level float64 }{
	{frequency: 115, decay: 0.06, level: 0.8},
	{frequency: 205, decay: 0.055, level: -0.8},
	{frequency: 345, decay: 0.04, level: 0.7},
	{frequency: 560, decay: 0.028, level: -0.5},
	{frequency: 930, decay: 0.014, level: 0.35},
}

// chuffLevels holds the engine's exhaust beats during one railInterval.
var chuffLevels = []float64{1, 0.55, 0.75, 0.5, 0.85, 0.5}

// synthesizeTrain returns a slow steam train as heard inside a carriage.
func synthesizeTrain(random *rand.Rand, duration float64) signal {
	wheels, chuffs := newSilence(duration), newSilence(duration)
	for railIndex := range int(math.Round(duration / railInterval)) {
		startTime := float64(railIndex) * railInterval
		for _, axle := range axles {
			impact := newWheelImpact(random, axle.pitch*drawLogUniform(random, 0.98, 1.02))
			wheels.addEvent(impact, startTime+axle.delay, axle.level*drawLogUniform(random, 0.85, 1))
		}
		for index, level := range chuffLevels {
			delay := axles[0].delay + railInterval*float64(index)/float64(len(chuffLevels))
			chuffs.addEvent(newNoiseBurst(random, 450, 1500, 0.035, 0.1), startTime+delay, level)
		}
	}
	rumble := mixSignals(newNoise(random, duration, 60, 220), newNoise(random, duration, 200, 650).applyGain(0.5))
	swayingRumble := rumble.applyEnvelope(func(time float64) float64 {
		return 1 + 0.15*computeSine(0.5/railInterval, time)
	})
	return mixSignals(
		swayingRumble.scaleToRMS(0.65),
		wheels.applyEnvelope(newSlowModulation(random, duration, 0.15)).addReverb(0.45, 0.4).scaleToRMS(0.58),
		chuffs.applyEnvelope(newSlowModulation(random, duration, 0.3)).scaleToRMS(0.27),
	)
}

func newWheelImpact(random *rand.Rand, pitch float64) signal {
	impact := newSilence(0.5)
	impact.addEvent(newNoiseBurst(random, 250*pitch, 1300*pitch, 0.003, 0.035), 0, 0.55)
	for _, mode := range carriageModes {
		impact.addEvent(newDampedSine(mode.frequency*pitch, 0.003, mode.decay), 0, mode.level)
	}
	return impact
}
