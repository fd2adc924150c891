package billing

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestScheduleVerificationDependsOnTheTimeSinceThePeriodEnd(t *testing.T) {
	t.Parallel()
	now := time.Now()
	for name, testCase := range map[string]struct{ timeSinceEnd, expectedDelay time.Duration }{
		"during the period":      {-240 * time.Hour, 6 * time.Hour},
		"shortly before the end": {-10 * time.Second, 10 * time.Second},
		"at the end":             {0, time.Minute},
		"shortly after the end":  {8 * time.Minute, 8 * time.Minute},
		"during billing retry":   {240 * time.Hour, 6 * time.Hour},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			actual := scheduleVerification(now.Add(-testCase.timeSinceEnd), now)

			assert.Equal(t, new(now.Add(testCase.expectedDelay)), actual)
		})
	}
}

func TestVerificationStops60DaysAfterThePeriodEnd(t *testing.T) {
	t.Parallel()
	now := time.Now()

	actual := scheduleVerification(now.Add(-60*24*time.Hour), now)

	assert.Nil(t, actual)
}
