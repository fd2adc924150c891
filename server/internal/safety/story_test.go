package safety_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/safety"
)

func buildRequest(language book.Language, childName string, words ...string) book.Request {
	request := book.Request{Language: language, Child: book.Child{Name: childName}}
	for _, word := range words {
		request.Items = append(request.Items, book.Item{Kind: book.ItemKindWord, Label: word})
	}
	return request
}

func TestCheckPage(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)
	english := buildRequest(book.English, "Noor")

	for name, testCase := range map[string]struct {
		request  book.Request
		text     string
		expected error
	}{
		"passes 160 code points":           {buildRequest(book.Malayalam, "Noor"), strings.Repeat("അ", 160), nil},
		"fails 161 code points":            {english, strings.Repeat("a", 161), safety.ErrInvalidLength},
		"fails blank text":                 {english, " ", safety.ErrInvalidLength},
		"fails leftover template syntax":   {english, "Hello, {{.Child}}!", safety.ErrTemplateSyntax},
		"fails English in a Hindi story":   {buildRequest(book.Hindi, "Noor"), "Noor found an egg.", safety.ErrWrongScript},
		"fails Hindi in a Malayalam story": {buildRequest(book.Malayalam, "Noor"), "Noor आई", safety.ErrWrongScript},
		"passes labels in another script":  {buildRequest(book.Hindi, "Noor", "Lego!"), "Noor ने कहा, “Lego”", nil},
		"passes a name that is a template": {buildRequest(book.English, "{{.Child}}"), "Hello, {{.Child}}!", nil},
		"passes a name that is a term":     {buildRequest(book.English, "Dick"), "Dick’s kite flew.", nil},
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorIs(t, checker.CheckPage(testCase.request, testCase.text), testCase.expected)
		})
	}
}

func TestCheckPageFailsAListedTermThatContainsTheChildsName(t *testing.T) {
	t.Parallel()

	err := newChecker(t).CheckPage(buildRequest(book.English, "Ed"), "Ed killed the dragon.")

	assert.Equal(t, &safety.UnsafeTermError{Text: "killed", Category: "violence"}, err)
}

func TestCheckTitleFailsATitleAboveItsLimit(t *testing.T) {
	t.Parallel()
	title := strings.Repeat("a", safety.MaxTitleLength+1)

	err := newChecker(t).CheckTitle(buildRequest(book.English, "Noor"), title)

	assert.ErrorIs(t, err, safety.ErrInvalidLength)
}
