package synth

import "math/rand/v2"

// synthesizeRain mixes distant rain, fine droplets, nearer drops on leaves and drips into a puddle.
func synthesizeRain(random *rand.Rand, duration float64) signal {
	distantRain := mixSignals(
		newNoise(random, duration, 120, 600).applyGain(0.55),
		newNoise(random, duration, 500, 2400).applyGain(0.55),
	)
	droplets := scatterEvents(random, duration, 350, func() signal {
		return newDampedSine(drawLogUniform(random, 1000, 6500), 0.0002, drawLogUniform(random, 0.0004, 0.0014))
	})
	leafDrops := scatterEvents(random, duration, 22, func() signal {
		frequency := drawLogUniform(random, 450, 1800)
		return newNoiseBurst(random, frequency, 1.4*frequency, 0.0006, drawLogUniform(random, 0.003, 0.008))
	})
	drips := scatterEvents(random, duration, 1.6, func() signal {
		return newBubble(drawLogUniform(random, 700, 1700))
	})
	drops := mixSignals(droplets.applyGain(0.5), leafDrops.applyGain(0.48), drips.applyGain(0.13))
	return mixSignals(distantRain, drops.addReverb(0.5, 0.3)).
		applyEnvelope(newSlowModulation(random, duration, 0.12))
}

// newBubble returns the ring of an air bubble in water, whose pitch rises as it nears the surface.
func newBubble(frequency float64) signal {
	decay := 14 / frequency
	return newSignal(decayConstantCount*decay, func(time float64) float64 {
		return computeSine(frequency*(1+0.06*time/decay), time) * computeAttackDecay(time, 0.001, decay)
	})
}
