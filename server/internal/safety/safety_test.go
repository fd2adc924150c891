package safety_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v4"

	"lullaleaf/server/internal/safety"
)

func newChecker(t testing.TB) *safety.Checker {
	t.Helper()
	checker, err := safety.New()
	require.NoError(t, err)
	return checker
}

// runForEachText runs one subtest for each text of a test data file.
func runForEachText(t *testing.T, fileName string, checkText func(t *testing.T, text string)) {
	t.Helper()
	content, err := os.ReadFile("testdata/" + fileName)
	require.NoError(t, err)
	var textsByLanguage map[string][]string
	require.NoError(t, yaml.Load(content, &textsByLanguage))
	require.NotEmpty(t, textsByLanguage)
	for language, texts := range textsByLanguage {
		for _, text := range texts {
			t.Run(language+"/"+text, func(t *testing.T) { checkText(t, text) })
		}
	}
}

func TestCheckInputRefusesEverySentenceOfTheUnsafeSet(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)

	runForEachText(t, "unsafe-sentences.yaml", func(t *testing.T, sentence string) {
		var termErr *safety.UnsafeTermError
		assert.ErrorAs(t, checker.CheckInput(sentence), &termErr)
	})
}

func TestCheckInputAcceptsHarmlessSentencesThatResembleListedTerms(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)

	runForEachText(t, "harmless-sentences.yaml", func(t *testing.T, sentence string) {
		assert.NoError(t, checker.CheckInput(sentence))
	})
}

func TestCheckNameAcceptsRealNamesThatContainOrEqualAListedTerm(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)

	runForEachText(t, "names.yaml", func(t *testing.T, name string) {
		assert.NoError(t, checker.CheckName(name))
	})
}

func TestCheckNameRefusesInsultsInEveryLanguage(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)

	for _, name := range []string{"Stupid Sam", "Connard", "हरामी", "തെണ്ടി", "Chutiya"} {
		assert.Error(t, checker.CheckName(name), name)
	}
}

func TestCheckInputReturnsTheTermAsTypedAndItsCategory(t *testing.T) {
	t.Parallel()

	err := newChecker(t).CheckInput("pirates with GUNS")

	assert.Equal(t, &safety.UnsafeTermError{Text: "GUNS", Category: "violence"}, err)
}

func TestCheckInputIgnoresEncodingDifferences(t *testing.T) {
	t.Parallel()
	checker := newChecker(t)

	for name, text := range map[string]string{
		"full-width letters":   "ｋｉｌｌ",
		"joiner inside a word": "ki\u200Dll",
		"missing accents":      "epee",
		"precomposed nukta":    "\u095Bहर",
		"missing nukta":        "जहर",
		"chillu with a joiner": "മണ്ടന്\u200D",
	} {
		assert.Error(t, checker.CheckInput(text), name)
	}
}

func FuzzCheckNameRefusesOnlyWhatCheckInputRefuses(f *testing.F) {
	checker := newChecker(f)
	for _, seed := range []string{"", "Dick", "shooting star, kill", "मार डाला", "കൊല്ലും\u200D", "\xff*("} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, text string) {
		nameErr, inputErr := checker.CheckName(text), checker.CheckInput(text)

		assert.False(t, nameErr != nil && inputErr == nil)
	})
}
