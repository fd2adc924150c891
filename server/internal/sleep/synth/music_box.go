package synth

import (
	"math"
	"math/rand/v2"
)

// MIDI note numbers of the F major scale.
const (
	rest                           = 0
	f3, g3, a3, bFlat3             = 53, 55, 57, 58
	c4, d4, e4, f4, g4, a4, bFlat4 = 60, 62, 64, 65, 67, 69, 70
	c5, d5, e5, f5, g5, a5, bFlat5 = 72, 74, 76, 77, 79, 81, 82
	c6, d6                         = 84, 86
)

// lullaby is a model-written waltz. The notes of a part divide their bar equally.
var lullaby = []struct{ melody, accompaniment []int }{
	{[]int{c5, rest, a5, rest, rest, g5}, []int{f3, c4, a4}},
	{[]int{e5, rest, c5}, []int{a3, e4, a4}},
	{[]int{d5, rest, bFlat5, rest, rest, a5}, []int{bFlat3, f4, bFlat4}},
	{[]int{f5}, []int{a3, f4, c5}},
	{[]int{g5, bFlat5, d6}, []int{g3, d4, bFlat4}},
	{[]int{c6, a5, f5}, []int{a3, f4, a4}},
	{[]int{d5, f5, a5}, []int{bFlat3, d4, f4}},
	{[]int{g5}, []int{c4, e4, c5}},

	{[]int{a5, rest, d6, rest, rest, c6}, []int{d4, f4, a4}},
	{[]int{a5, rest, e5}, []int{a3, e4, c5}},
	{[]int{f5, rest, d6, rest, rest, c6}, []int{bFlat3, f4, bFlat4}},
	{[]int{a5}, []int{f3, c4, a4}},
	{[]int{bFlat5, g5, d5}, []int{g3, d4, bFlat4}},
	{[]int{f5, a5, c6}, []int{a3, f4, a4}},
	{[]int{bFlat5, rest, a5, g5, f5, rest}, []int{bFlat3, f4, d4}},
	{[]int{e5, rest, d5}, []int{c4, g4, bFlat4}},

	{[]int{c5, rest, a5, rest, rest, g5}, []int{f3, c4, a4}},
	{[]int{e5, rest, c5}, []int{a3, e4, a4}},
	{[]int{d5, rest, bFlat5, rest, rest, a5}, []int{bFlat3, f4, bFlat4}},
	{[]int{f5, rest, a5}, []int{d4, a4, f4}},
	{[]int{g5, d5, f5}, []int{bFlat3, g4, bFlat4}},
	{[]int{e5, rest, g5}, []int{c4, g4, bFlat4}},
	{[]int{f5}, []int{f3, c4, a4}},
	{[]int{rest}, []int{f4, c4, a4}},
}

// synthesizeMusicBox plays lullaby once in duration.
func synthesizeMusicBox(random *rand.Rand, duration float64) signal {
	const leadInTime = 0.15
	barDuration := duration / float64(len(lullaby))
	output := newSilence(duration)
	toneByNote := map[int]signal{}
	addPart := func(notes []int, barIndex int, level float64) {
		for index, note := range notes {
			if note == rest {
				continue
			}
			if toneByNote[note] == nil {
				toneByNote[note] = newTineTone(440 * math.Exp2(float64(note-a4)/12))
			}
			// The pins of a cylinder are never exactly aligned or equally long.
			position := float64(barIndex) + float64(index)/float64(len(notes))
			startTime := leadInTime + position*barDuration + 0.02*random.Float64()
			output.addEvent(toneByNote[note], startTime, level*drawLogUniform(random, 0.85, 1))
		}
	}
	for barIndex, bar := range lullaby {
		addPart(bar.melody, barIndex, 1)
		addPart(bar.accompaniment, barIndex, 0.45)
	}
	return output.addReverb(1.8, 0.22)
}

// newTineTone returns the tone of a plucked steel tine. The slightly detuned partial is the tine's
// twin on the comb, and the one at 6.27 is the second mode of a clamped bar.
func newTineTone(frequency float64) signal {
	decay := 0.8 * math.Sqrt(700/frequency)
	tone := newSilence(decayConstantCount * decay)
	for _, partial := range []struct{ ratio, decayRatio, level float64 }{
		{ratio: 1, decayRatio: 1, level: 1},
		{ratio: 1.002, decayRatio: 0.9, level: 0.2},
		{ratio: 2, decayRatio: 0.45, level: 0.2},
		{ratio: 3, decayRatio: 0.2, level: 0.07},
		{ratio: 6.27, decayRatio: 0.09, level: 0.2},
	} {
		tone.addEvent(newDampedSine(frequency*partial.ratio, 0.0015, decay*partial.decayRatio), 0, partial.level)
	}
	return tone
}
