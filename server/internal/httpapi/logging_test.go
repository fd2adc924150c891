package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/dev/standin"
	"lullaleaf/server/internal/apitest"
	"lullaleaf/server/internal/book"
)

func TestLogsHoldNoEmailCodeTokenSignatureOrName(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn(t, "private.parent@example.com")
	postCodeRequest(t, client, "private.parent@"+standin.RejectedDomain)
	child := client.CreateProfileFromInput(t, apitest.NewProfileInput("Harshita"))
	client.Send(t, http.MethodPost, "/profiles", map[string]any{"displayName": []string{"Harshita"}})
	client.Send(t, http.MethodGet, "/Harshita?email=private.parent", nil)
	input := apitest.NewStoryInput(child.ID, client.CreateItem(t, child.ID, book.ItemKindPerson, "Ammamma").ID)
	ready := client.CreateReadyStory(t, input)
	client.Send(t, http.MethodGet, ready.CoverURL, nil)
	client.Send(t, http.MethodGet, ready.CoverURL+"x", nil)
	client.SetBehavior(standin.Behavior{UnsafePageCount: 3})
	client.CreateStory(t, input)
	apitest.WaitUntil(t, "the failure is logged", func() bool {
		return strings.Contains(client.Server.Log.String(), "attempt failed")
	})

	actual := client.Server.Log.String()

	_, signature, _ := strings.Cut(ready.CoverURL, "signature=")
	for _, secret := range []string{"private.parent", client.Token, signature, "Harshita", "Ammamma"} {
		assert.NotContains(t, actual, secret)
	}
	assert.NotRegexp(t, regexp.MustCompile(`\b`+client.Server.Mailbox.GetCode(client.Email)+`\b`), actual)
	assert.Contains(t, actual, "SMTP reply code 550")
}
