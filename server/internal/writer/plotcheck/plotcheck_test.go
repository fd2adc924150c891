package plotcheck_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/writer/plot"
	"lullaleaf/server/internal/writer/plotcheck"
	"lullaleaf/server/internal/writer/plottest"
)

func newChecker(t *testing.T) *plotcheck.Checker {
	t.Helper()
	checker, err := plotcheck.New()
	require.NoError(t, err)
	return checker
}

func TestListFaultsReturnsNoneForAValidPlot(t *testing.T) {
	t.Parallel()

	assert.Empty(t, newChecker(t).ListFaults(plottest.BuildPlot("sample")))
}

func TestListFaultsReportsEachStructuralFault(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)

	for expected, addFault := range map[string]func(*plot.Plot){
		`moral: id "thrift" is not valid`:      func(p *plot.Plot) { p.Moral = "thrift" },
		"themes: trains is not visible":        func(p *plot.Plot) { p.Themes[0] = book.ThemeTrains },
		"helperCreatures: list two":            func(p *plot.Plot) { p.HelperCreatures = []string{"puppy"} },
		"scenes: has 5 entries":                func(p *plot.Plot) { p.Scenes = p.Scenes[:5] },
		"scenes: add helper":                   func(p *plot.Plot) { p.Scenes[5].Helper = nil },
		"scenes: have 2 different shots":       func(p *plot.Plot) { p.Scenes[2].Shot, p.Scenes[5].Shot = "wide", "wide" },
		"scene 2: repeats the child's pose":    func(p *plot.Plot) { p.Scenes[0].Figures[0].Pose = "wave" },
		`scene 1: sky "green"`:                 func(p *plot.Plot) { p.Scenes[0].Sky = "green" },
		"page 1: needs both a person sentence": func(p *plot.Plot) { p.Scenes[0].Person = nil },
		"ml pages: has 0 entries":              func(p *plot.Plot) { delete(p.Languages, book.Malayalam) },
		"hi word sentences: are on pages":      func(p *plot.Plot) { p.Languages[book.Hindi].Pages[0].Word = "" },
		"fr page 3 wordThread: is missing":     func(p *plot.Plot) { p.Languages[book.French].Pages[2].WordThread = "" },
	} {
		t.Run(expected, func(t *testing.T) {
			checked := plottest.BuildPlot("sample")
			addFault(checked)

			faults := checker.ListFaults(checked)

			assert.Contains(t, strings.Join(faults, "\n"), expected)
		})
	}
}

func TestListFaultsReportsEachTextFault(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)

	for _, testCase := range []struct {
		language         book.Language
		source, expected string
	}{
		{book.English, "Too short.", "has 2 words; write 4 to 10"},
		{book.English, "{{.Chlid}} sat.", "can't evaluate field Chlid"},
		{book.English, "It was a {{.Companion}}.", "put an adjective between"},
		{book.English, "Then she sat down.", "use selectForm"},
		{book.English, "{{.Helper}} sat on a log.", "cannot start a sentence"},
		{book.English, "Then along came {{.Helper}}.", "move its person sentence"},
		{book.English, "{{.Setting}}, it was hot.", `add a phrase for setting "garden"`},
		{book.English, "What a stupid egg.", "replace <stupid>"},
		{book.Hindi, "{{.Child}} " + strings.Repeat("क", 90), "2-3 + word: is 165 code points"},
		{book.Hindi, "{{.Companion}} ने कहा।", "use .Companion.Oblique"},
		{book.Hindi, "एक egg", "not in the script"},
		{book.Malayalam, "{{.Child}}യുടെ പന്ത്", "keep the name in the nominative"},
		{book.French, "Le ballon de {{.Child}}.", "use elideWord"},
		{book.French, "Bravo!", "type a space before"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			checked := plottest.BuildPlot("sample")
			checked.Languages[testCase.language].Pages[0].Text2To3 = testCase.source

			faults := checker.ListFaults(checked)

			assert.Contains(t, strings.Join(faults, "\n"), testCase.expected)
		})
	}
}
