package billing_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/httpapi/contract"
)

// creditSimulation applies random operations to both a server and a model of the allowance rules.
type creditSimulation struct {
	parent parent
	random *rand.Rand

	freeStories int
	// planStories points to a new counter in each period.
	planStories  *int
	subscription billing.Subscription
	stories      []*modelStory
}

type modelStory struct {
	id uuid.UUID
	// refundCounter is the counter that was charged, or nil once the story is ready or failed.
	refundCounter *int
}

func TestCreditCountStaysExactOverRandomOperationSequences(t *testing.T) {
	t.Parallel()
	const seedCount, stepCount = 12, 60
	server := newServer(t)
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			simulation := &creditSimulation{
				parent: newParent(t, server), random: rand.New(rand.NewPCG(seed, 0)), freeStories: 3,
			}
			simulation.startPeriod(billing.Subscription{Tier: billing.TierNone})
			var history []string

			for range stepCount {
				history = append(history, simulation.applyRandomOperation(t))

				expected := balance{simulation.subscription.Tier, simulation.freeStories, *simulation.planStories}
				require.Equal(t, expected, simulation.parent.getBalance(t), "after %v", history)
			}
		})
	}
}

func (s *creditSimulation) applyRandomOperation(t *testing.T) (name string) {
	operations := []struct {
		name  string
		apply func(*testing.T)
	}{
		{"create", s.createStory}, {"create several", s.createSeveralStories}, {"finish", s.finishStory},
		{"fail", s.failStory}, {"delete", s.deleteStory}, {"purchase", s.purchasePlan},
		{"restore", s.restorePlan}, {"renew", s.renewPlan}, {"lapse", s.lapsePlan},
	}
	operation := operations[s.random.IntN(len(operations))]
	operation.apply(t)
	return operation.name
}

func (s *creditSimulation) createStory(t *testing.T) {
	counter := s.planStories
	if s.freeStories > 0 {
		counter = &s.freeStories
	}
	response := s.parent.postStory(t)
	if *counter == 0 {
		apitest.RequireStatus(t, response, http.StatusPaymentRequired)
		return
	}
	*counter--
	storyID := apitest.DecodeBody[contract.Story](t, response, http.StatusCreated).ID
	s.stories = append(s.stories, &modelStory{id: storyID, refundCounter: counter})
}

// createSeveralStories can exhaust the quota of the smallest plan.
func (s *creditSimulation) createSeveralStories(t *testing.T) {
	for range s.random.IntN(20) {
		s.createStory(t)
	}
}

func (s *creditSimulation) finishStory(t *testing.T) {
	if story := s.pickStory(); story != nil && story.refundCounter != nil {
		s.parent.Server.ExecuteSQL(t, "UPDATE stories SET status = 'ready', progress = 6 WHERE id = ?", story.id)
		story.refundCounter = nil
	}
}

func (s *creditSimulation) failStory(t *testing.T) {
	if story := s.pickStory(); story != nil && story.refundCounter != nil {
		s.parent.failStory(t, story.id)
		*story.refundCounter++
		story.refundCounter = nil
	}
}

func (s *creditSimulation) deleteStory(t *testing.T) {
	story := s.pickStory()
	if story == nil {
		return
	}
	response := s.parent.Send(t, http.MethodDelete, "/stories/"+story.id.String(), nil)
	apitest.RequireStatus(t, response, http.StatusNoContent)
	s.stories = slices.DeleteFunc(s.stories, func(other *modelStory) bool { return other == story })
	if story.refundCounter != nil {
		*story.refundCounter++
	}
}

func (s *creditSimulation) purchasePlan(t *testing.T) {
	s.startPeriod(s.parent.newSubscription(s.pickTier()))
	s.parent.purchasePlan(t, s.subscription)
}

func (s *creditSimulation) restorePlan(t *testing.T) {
	if s.subscription.IsActive {
		s.parent.purchasePlan(t, s.subscription)
	}
}

func (s *creditSimulation) renewPlan(t *testing.T) {
	if s.subscription.IsActive {
		s.startPeriod(s.parent.renewPlan(t, s.pickTier()))
	}
}

func (s *creditSimulation) lapsePlan(t *testing.T) {
	s.parent.deactivatePlan(t, month)
	s.startPeriod(billing.Subscription{Tier: billing.TierNone})
}

func (s *creditSimulation) startPeriod(subscription billing.Subscription) {
	s.subscription, s.planStories = subscription, new(expectedQuotaByTier[subscription.Tier])
}

func (s *creditSimulation) pickTier() billing.Tier {
	return []billing.Tier{billing.Tier15, billing.Tier30, billing.Tier60}[s.random.IntN(3)]
}

// pickStory returns a random story, or nil when there is none.
func (s *creditSimulation) pickStory() *modelStory {
	if len(s.stories) == 0 {
		return nil
	}
	return s.stories[s.random.IntN(len(s.stories))]
}
