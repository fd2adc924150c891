package pdf

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"slices"
	"sync"
	"unicode"

	"github.com/go-text/typesetting/font"
)

// Each font's directory holds its SIL Open Font Licence.
//
//go:embed fonts/*/*.ttf
var fontFiles embed.FS

// The fonts of the app's Reader.
const (
	maliMediumPath      = "fonts/Mali/Medium.ttf"
	balooMediumPath     = "fonts/Baloo2/Medium.ttf"
	balooBoldPath       = "fonts/Baloo2/Bold.ttf"
	malayalamMediumPath = "fonts/NotoSansMalayalam/Medium.ttf"
	malayalamBoldPath   = "fonts/NotoSansMalayalam/Bold.ttf"
)

// fallbackFontPaths covers names in scripts that the Reader's fonts lack.
var fallbackFontPaths = []string{
	"fonts/NotoSans/Medium.ttf",
	"fonts/NotoSansArabic/Medium.ttf",
	"fonts/NotoSansBengali/Medium.ttf",
	"fonts/NotoSansGujarati/Medium.ttf",
	"fonts/NotoSansGurmukhi/Medium.ttf",
	"fonts/NotoSansKannada/Medium.ttf",
	"fonts/NotoSansOriya/Medium.ttf",
	"fonts/NotoSansTamil/Medium.ttf",
	"fonts/NotoSansTelugu/Medium.ttf",
	"fonts/NotoEmoji/Medium.ttf",
}

// loadFonts parses every embedded font once. A font.Font is safe for concurrent use.
var loadFonts = sync.OnceValues(func() (map[string]*font.Font, error) {
	paths, err := fs.Glob(fontFiles, "fonts/*/*.ttf")
	if err != nil {
		return nil, fmt.Errorf("list fonts: %w", err)
	}
	fontByPath := make(map[string]*font.Font, len(paths))
	for _, path := range paths {
		content, err := fontFiles.ReadFile(path)
		if err != nil {
			return nil, fmt.Errorf("read font %s: %w", path, err)
		}
		face, err := font.ParseTTF(bytes.NewReader(content))
		if err != nil {
			return nil, fmt.Errorf("parse font %s: %w", path, err)
		}
		fontByPath[path] = face.Font
	}
	return fontByPath, nil
})

// faceResolver is the shaping.Fontmap of one paragraph. It is not safe for concurrent use.
type faceResolver struct {
	faces        []*font.Face
	previousFace *font.Face
}

func newFaceResolver(preferredFontPaths []string) (*faceResolver, error) {
	fontByPath, err := loadFonts()
	if err != nil {
		return nil, err
	}
	var faces []*font.Face
	for _, path := range slices.Concat(preferredFontPaths, fallbackFontPaths) {
		faces = append(faces, font.NewFace(fontByPath[path]))
	}
	return &faceResolver{faces: faces, previousFace: faces[0]}, nil
}

// ResolveFace returns the first face that has a glyph for character, or else the previous face.
func (r *faceResolver) ResolveFace(character rune) *font.Face {
	candidates := r.faces
	switch {
	case unicode.IsMark(character):
		// Only the face of its base character can position a combining mark.
		candidates = append([]*font.Face{r.previousFace}, r.faces...)
	case unicode.Is(unicode.Greek, character):
		// The Reader's fonts hold a few Greek letters as symbols, which would mix fonts in a name.
		candidates = r.faces[len(r.faces)-len(fallbackFontPaths):]
	}
	for _, face := range candidates {
		if _, hasGlyph := face.NominalGlyph(character); hasGlyph {
			r.previousFace = face
			break
		}
	}
	return r.previousFace
}
