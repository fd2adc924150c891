package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/httpapi/contract"
	"lullaleaf/server/internal/story"
)

// NewProfileInput returns a valid input for a child called displayName.
func NewProfileInput(displayName string) contract.ProfileInput {
	return contract.ProfileInput{DisplayName: displayName, AgeBand: book.AgeBand4To5, Language: book.English}
}

// NewStoryInput returns a valid input for an English story about dragons and patience.
func NewStoryInput(profileID uuid.UUID, itemIDs ...uuid.UUID) contract.StoryInput {
	return contract.StoryInput{
		ProfileID: profileID,
		Theme:     book.ThemeDragons,
		MoralID:   "patience",
		Language:  book.English,
		ItemIDs:   append([]uuid.UUID{}, itemIDs...),
	}
}

// GetAccount returns the client's account.
func (c Client) GetAccount(t *testing.T) contract.Account {
	t.Helper()
	return DecodeBody[contract.Account](t, c.Send(t, http.MethodGet, "/account", nil), http.StatusOK)
}

// GrantPlan gives the client's account one month of tier.
func (c Client) GrantPlan(t *testing.T, tier billing.Tier) {
	t.Helper()
	require.NoError(t, standin.GrantPlan(c.Server.DB, c.AccountID, tier))
}

// SetBehavior sets how the fakes treat the client's stories.
func (c Client) SetBehavior(behavior standin.Behavior) {
	c.Server.Generator.SetBehavior(c.AccountID, behavior)
}

// CreateProfile creates a child called Meera.
func (c Client) CreateProfile(t *testing.T) contract.Profile {
	t.Helper()
	return c.CreateProfileFromInput(t, NewProfileInput("Meera"))
}

// CreateProfileFromInput creates the profile of input.
func (c Client) CreateProfileFromInput(t *testing.T, input contract.ProfileInput) contract.Profile {
	t.Helper()
	return DecodeBody[contract.Profile](t, c.Send(t, http.MethodPost, "/profiles", input), http.StatusCreated)
}

// ListProfiles returns the client's profiles.
func (c Client) ListProfiles(t *testing.T) []contract.Profile {
	t.Helper()
	return DecodeBody[[]contract.Profile](t, c.Send(t, http.MethodGet, "/profiles", nil), http.StatusOK)
}

// PostItem sends a request to add the item of input.
func (c Client) PostItem(t *testing.T, profileID uuid.UUID, input contract.FamiliarItemInput) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, "/profiles/"+profileID.String()+"/items", input)
}

// CreateItem adds a familiar item to the profile.
func (c Client) CreateItem(
	t *testing.T, profileID uuid.UUID, kind book.ItemKind, label string,
) contract.FamiliarItem {
	t.Helper()
	response := c.PostItem(t, profileID, contract.FamiliarItemInput{Kind: kind, Label: label})
	return DecodeBody[contract.FamiliarItem](t, response, http.StatusCreated)
}

// PostStory sends a request to create the story of input.
func (c Client) PostStory(t *testing.T, input contract.StoryInput) Response {
	t.Helper()
	return c.Send(t, http.MethodPost, "/stories", input)
}

// CreateStory queues the story of input.
func (c Client) CreateStory(t *testing.T, input contract.StoryInput) contract.Story {
	t.Helper()
	return DecodeBody[contract.Story](t, c.PostStory(t, input), http.StatusCreated)
}

// CreateReadyStory queues the story of input, and returns it once it is ready.
func (c Client) CreateReadyStory(t *testing.T, input contract.StoryInput) contract.Story {
	t.Helper()
	finished := c.WaitUntilFinished(t, c.CreateStory(t, input).ID)
	require.Equal(t, contract.StoryStatusReady, finished.Status)
	return finished
}

// CreatePausedStory returns a story that stays at page 4 of 6 until the next SetBehavior.
func (c Client) CreatePausedStory(t *testing.T, input contract.StoryInput) contract.Story {
	t.Helper()
	const storedPageCount = 3
	c.SetBehavior(standin.Behavior{PauseAtStatus: story.StatusIllustrating, PauseAtProgress: storedPageCount})
	return c.WaitForStory(t, c.CreateStory(t, input).ID, func(current contract.Story) bool {
		return current.Progress == storedPageCount
	})
}

// GetStory returns one story.
func (c Client) GetStory(t *testing.T, storyID uuid.UUID) contract.Story {
	t.Helper()
	response := c.Send(t, http.MethodGet, "/stories/"+storyID.String(), nil)
	return DecodeBody[contract.Story](t, response, http.StatusOK)
}

// ListStories returns one page of the listing. query is a URL query string, and can be empty.
func (c Client) ListStories(t *testing.T, query string) contract.StoryList {
	t.Helper()
	return DecodeBody[contract.StoryList](t, c.Send(t, http.MethodGet, "/stories?"+query, nil), http.StatusOK)
}

// WaitUntilFinished returns the story once it is ready or failed.
func (c Client) WaitUntilFinished(t *testing.T, storyID uuid.UUID) contract.Story {
	t.Helper()
	return c.WaitForStory(t, storyID, func(current contract.Story) bool {
		return current.Status == contract.StoryStatusReady || current.Status == contract.StoryStatusFailed
	})
}

// WaitForStory polls the story until isSatisfied accepts it.
func (c Client) WaitForStory(
	t *testing.T, storyID uuid.UUID, isSatisfied func(contract.Story) bool,
) (current contract.Story) {
	t.Helper()
	WaitUntil(t, "story "+storyID.String()+" has the expected state", func() bool {
		current = c.GetStory(t, storyID)
		return isSatisfied(current)
	})
	return current
}
