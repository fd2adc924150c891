package synth

import (
	"math"
	"slices"
)

// biquad holds the coefficients of a second-order filter, normalised so that a0 is 1.
type biquad struct{ b0, b1, b2, a1, a2 float64 }

// newLowPass returns a Butterworth filter, from the bilinear transform.
func newLowPass(cutoff float64) biquad {
	k := math.Tan(math.Pi * cutoff / SampleRate)
	a0 := 1 + math.Sqrt2*k + k*k
	b0 := k * k / a0
	return biquad{b0: b0, b1: 2 * b0, b2: b0, a1: 2 * (k*k - 1) / a0, a2: (1 - math.Sqrt2*k + k*k) / a0}
}

// newHighPass returns the Butterworth filter that has the poles of newLowPass(cutoff).
func newHighPass(cutoff float64) biquad {
	filter := newLowPass(cutoff)
	b0 := (1 - filter.a1 + filter.a2) / 4
	filter.b0, filter.b1, filter.b2 = b0, -2*b0, b0
	return filter
}

// warmUpSampleCount exceeds the length of every filter's impulse response.
const warmUpSampleCount = SampleRate / 2

// applyFilters runs filters in series. Each first reads the end of s, so that it reaches the first
// sample in the state that it has when the loop repeats.
func (s signal) applyFilters(filters ...biquad) signal {
	output := slices.Clone(s)
	for _, filter := range filters {
		var state1, state2 float64
		processSample := func(input float64) float64 {
			result := filter.b0*input + state1
			state1 = filter.b1*input - filter.a1*result + state2
			state2 = filter.b2*input - filter.a2*result
			return result
		}
		for _, sample := range output[max(0, len(output)-warmUpSampleCount):] {
			processSample(sample)
		}
		for index, sample := range output {
			output[index] = processSample(sample)
		}
	}
	return output
}

// combDelays holds sample counts that are prime, so that the echoes of two combs do not coincide.
var combDelays = []int{557, 653, 769, 877, 1009, 1151, 1297, 1459, 1621, 1801, 1993, 2203}

// addReverb returns s with a reverberation that falls by 60 dB in decayTime, at wetLevel times the
// RMS level of s.
func (s signal) addReverb(decayTime, wetLevel float64) signal {
	wet := make(signal, len(s))
	for _, delay := range combDelays {
		feedback := math.Pow(0.001, float64(delay)/SampleRate/decayTime)
		delayLine := make(signal, delay)
		position := 0
		processSample := func(input float64) float64 {
			result := delayLine[position]
			delayLine[position] = input + feedback*result
			position = (position + 1) % delay
			return result
		}
		for _, sample := range s[len(s)-int(2*decayTime*SampleRate):] {
			processSample(sample)
		}
		for index, sample := range s {
			wet[index] += processSample(sample)
		}
	}
	return mixSignals(s, wet.applyFilters(newLowPass(3000)).scaleToRMS(wetLevel*s.measureRMS()))
}
