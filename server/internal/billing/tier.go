// Package billing holds plans, entitlements and story credits.
package billing

// The allowances of an account's whole lifetime that need no plan.
const (
	FreeStoryCount     = 3
	FreeTalkStartCount = 3
)

// Tier identifies a plan.
type Tier string

// The tiers.
const (
	TierNone Tier = "none"
	Tier15   Tier = "t15"
	Tier30   Tier = "t30"
	Tier60   Tier = "t60"
)

var storyQuotaByTier = map[Tier]int{Tier15: 15, Tier30: 30, Tier60: 60}

// HasUnlimitedTalk reports whether the tier starts talk activities without using the free starts.
func (t Tier) HasUnlimitedTalk() bool {
	return t == Tier30 || t == Tier60
}

// HasSleepSounds reports whether the tier plays sleep sounds.
func (t Tier) HasSleepSounds() bool {
	return t != TierNone
}

// HasPDFExport reports whether the tier exports stories as PDF files.
func (t Tier) HasPDFExport() bool {
	return t == Tier60
}
