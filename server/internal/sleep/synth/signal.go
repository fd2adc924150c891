package synth

import (
	"math"
	"math/rand/v2"
)

// signal holds mono samples at SampleRate. Every operation treats it as circular, so the end of a
// loop continues into its start without a crossfade. Times are in seconds and frequencies in hertz.
type signal []float64

// timeFunction maps a time to a sample or a gain.
type timeFunction func(time float64) float64

func newSilence(duration float64) signal {
	return make(signal, int(duration*SampleRate))
}

func newSignal(duration float64, getSample timeFunction) signal {
	output := newSilence(duration)
	for index := range output {
		output[index] = getSample(float64(index) / SampleRate)
	}
	return output
}

// newNoise returns noise between two frequencies, with an RMS level of 1.
func newNoise(random *rand.Rand, duration, lowFrequency, highFrequency float64) signal {
	whiteNoise := newSignal(duration, func(float64) float64 { return random.NormFloat64() })
	return whiteNoise.applyFilters(newHighPass(lowFrequency), newLowPass(highFrequency)).scaleToRMS(1)
}

// mixSignals returns the sum of layers, which have equal lengths.
func mixSignals(layers ...signal) signal {
	output := make(signal, len(layers[0]))
	for _, layer := range layers {
		output.addEvent(layer, 0, 1)
	}
	return output
}

// addEvent mixes event into s in place. The part that passes the end of s continues at its start.
func (s signal) addEvent(event signal, startTime, gain float64) {
	startIndex := len(s) + int(startTime*SampleRate)
	for index, sample := range event {
		s[(startIndex+index)%len(s)] += gain * sample
	}
}

func (s signal) applyEnvelope(getGain timeFunction) signal {
	output := make(signal, len(s))
	for index, sample := range s {
		output[index] = sample * getGain(float64(index)/SampleRate)
	}
	return output
}

func (s signal) applyGain(gain float64) signal {
	return s.applyEnvelope(func(float64) float64 { return gain })
}

func (s signal) scaleToRMS(level float64) signal {
	return s.applyGain(level / s.measureRMS())
}

func (s signal) measureRMS() float64 {
	var sumOfSquares float64
	for _, sample := range s {
		sumOfSquares += sample * sample
	}
	return math.Sqrt(sumOfSquares / float64(len(s)))
}

func computeSine(frequency, time float64) float64 {
	return math.Sin(2 * math.Pi * frequency * time)
}

// computeAttackDecay is the envelope of a struck object. Its parameters are time constants.
func computeAttackDecay(time, attack, decay float64) float64 {
	return (1 - math.Exp(-time/attack)) * math.Exp(-time/decay)
}

// computeHannWindow rises from 0 to 1 and returns to 0 over duration. It is 0 outside that range.
func computeHannWindow(time, duration float64) float64 {
	if time < 0 || time > duration {
		return 0
	}
	return (1 - math.Cos(2*math.Pi*time/duration)) / 2
}

// decayConstantCount is the number of time constants in which an exponential decay falls by 60 dB.
const decayConstantCount = 7

func newDampedSine(frequency, attack, decay float64) signal {
	return newSignal(decayConstantCount*decay, func(time float64) float64 {
		return computeSine(frequency, time) * computeAttackDecay(time, attack, decay)
	})
}

func newNoiseBurst(random *rand.Rand, lowFrequency, highFrequency, attack, decay float64) signal {
	noise := newNoise(random, decayConstantCount*decay, lowFrequency, highFrequency)
	return noise.applyEnvelope(func(time float64) float64 { return computeAttackDecay(time, attack, decay) })
}

// newSlowModulation returns a gain that varies within 1 ± depth and repeats every period.
func newSlowModulation(random *rand.Rand, period, depth float64) timeFunction {
	slowOffset, fastOffset := period*random.Float64(), period*random.Float64()
	return func(time float64) float64 {
		return 1 + depth*(0.6*computeSine(2/period, time+slowOffset)+0.4*computeSine(5/period, time+fastOffset))
	}
}

// drawLogUniform returns a random value whose logarithm is uniform, as pitch and level are heard.
func drawLogUniform(random *rand.Rand, low, high float64) float64 {
	return low * math.Pow(high/low, random.Float64())
}

// scatterEvents returns events at random times and levels, with an overall RMS level of 1.
func scatterEvents(random *rand.Rand, duration, eventsPerSecond float64, newEvent func() signal) signal {
	output := newSilence(duration)
	for range int(duration * eventsPerSecond) {
		output.addEvent(newEvent(), duration*random.Float64(), drawLogUniform(random, 0.2, 1))
	}
	return output.scaleToRMS(1)
}
