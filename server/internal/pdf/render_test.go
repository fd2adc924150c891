package pdf_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/pdf"
	"lullaleaf/server/internal/pdf/pdftest"
)

// buildStorybook returns a book with text as its title and on every page. The picture of page n is
// n pixels wide.
func buildStorybook(t require.TestingT, language book.Language, text string) pdf.Storybook {
	storybook := pdf.Storybook{Title: text, Language: language}
	for width := 1; width <= book.PageCount; width++ {
		var picture bytes.Buffer
		require.NoError(t, jpeg.Encode(&picture, image.NewRGBA(image.Rect(0, 0, width, 2*width)), nil))
		storybook.Pages = append(storybook.Pages, pdf.Page{Text: text, Image: picture.Bytes()})
	}
	return storybook
}

func renderAndParse(t *testing.T, storybook pdf.Storybook) pdftest.Document {
	t.Helper()
	content, err := pdf.RenderStorybook(storybook)
	require.NoError(t, err)
	return pdftest.ParseDocument(t, content)
}

func TestAnyStoryHasExactlySixA4PagesEachWithItsPicture(t *testing.T) {
	t.Parallel()
	for language, text := range map[book.Language]string{
		book.English:   "Meera found a quiet egg.",
		book.Hindi:     "मीरा को एक अंडा मिला।",
		book.Malayalam: "മീരയ്ക്ക് ഒരു മുട്ട കിട്ടി.",
		book.French:    "«\u202fL’œuf d’Inès\u202f!\u00a0»",
	} {
		t.Run(string(language), func(t *testing.T) {
			t.Parallel()
			storybook := buildStorybook(t, language, text)

			document := renderAndParse(t, storybook)

			require.Len(t, document.Pages, 6)
			for index, page := range document.Pages {
				assert.Equal(t, []float64{595, 842}, []float64{page.Width, page.Height})
				assert.Equal(t, []int{index + 1}, page.ImageWidths)
			}
		})
	}
}

func TestOnlyPageOneHasTheTitle(t *testing.T) {
	t.Parallel()
	storybook := buildStorybook(t, book.English, "Meera waited.")
	storybook.Title = "The Sleepy Egg"

	document := renderAndParse(t, storybook)

	assert.Equal(t, []string{"The Sleepy Egg", "Meera waited.", "1"}, document.Pages[0].Lines)
	assert.Equal(t, []string{"Meera waited.", "2"}, document.Pages[1].Lines)
}

func TestPicturesAreEmbeddedWithoutReencoding(t *testing.T) {
	t.Parallel()
	storybook := buildStorybook(t, book.English, "Meera waited.")

	content, err := pdf.RenderStorybook(storybook)

	require.NoError(t, err)
	for _, page := range storybook.Pages {
		assert.True(t, bytes.Contains(content, page.Image))
	}
}

func TestTemplateMarkupAndFormatSyntaxInANameStaysText(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"{{.Child}}", "<b>Al</b>", "100%s", `Al) Tj \`, "{nb}"} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			storybook := buildStorybook(t, book.English, name)

			document := renderAndParse(t, storybook)

			assert.Equal(t, name, document.Title)
			assert.Equal(t, []string{name, name, "1"}, document.Pages[0].Lines)
		})
	}
}

func TestNamesInOtherScriptsAndEmojiPrintInEveryLanguage(t *testing.T) {
	t.Parallel()
	const names = "கயல்விழி, نور الهدى, Лена, Mia 🦄, Ελπίδα, শ্রেয়া, ધ્રુવ, ਗੁਰਪ੍ਰੀਤ, ಲಕ್ಷ್ಮಿ, ଶ୍ରୀୟା, శ్రావ్య, Nguyễn"
	for _, language := range book.Languages {
		t.Run(string(language), func(t *testing.T) {
			t.Parallel()
			storybook := buildStorybook(t, language, names)

			document := renderAndParse(t, storybook)

			assert.Contains(t, document.Pages[1].Lines[0], "கயல்விழி")
		})
	}
}

func TestCharacterThatNoEmbeddedFontHasIsNamedInTheError(t *testing.T) {
	t.Parallel()
	storybook := buildStorybook(t, book.English, "Meera waited.")
	storybook.Pages[3].Text = "Mei 美 waited."

	_, err := pdf.RenderStorybook(storybook)

	var unsupported *pdf.UnsupportedCharacterError
	require.ErrorAs(t, err, &unsupported)
	assert.Equal(t, "美", unsupported.Character)
}

func TestEmptyTitleIsAnError(t *testing.T) {
	t.Parallel()
	storybook := buildStorybook(t, book.English, "")

	_, err := pdf.RenderStorybook(storybook)

	assert.EqualError(t, err, "shape title: text is empty")
}

func TestArbitraryTextRendersOrReportsAnUnsupportedCharacter(t *testing.T) {
	t.Parallel()
	characters := rapid.OneOf(
		rapid.SampledFrom([]rune("aW .-“\u00a0\u200d\u200c\u202e\ufe0f\u0301कि्ന്റെنو🦄🏽")),
		rapid.Rune(),
	)
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.StringOfN(characters, 1, book.MaxPageTextLength, -1).Draw(t, "text")
		storybook := buildStorybook(t, rapid.SampledFrom(book.Languages).Draw(t, "language"), text)
		storybook.Pages = storybook.Pages[:1]

		_, err := pdf.RenderStorybook(storybook)

		if err != nil {
			assert.ErrorAs(t, err, new(*pdf.UnsupportedCharacterError))
		}
	})
}
