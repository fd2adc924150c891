package talk

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/profile"
	"lullaleaf/server/internal/writer/plot"
)

// Step is one rendered step.
type Step struct {
	// Line is what the parent says, in the child's language.
	Line       string
	Tip        string
	PictureKey string
	AltText    string
	// CanUseStory reports whether the step shows a page of the chosen story when one fits.
	CanUseStory bool
}

// storyPage is one stored page of the chosen story.
type storyPage struct {
	picture
	imageKey string
	altText  string
}

// stepContent is the picture of one step, and what the step's placeholders name in it.
type stepContent struct {
	picture
	// page is nil when the picture is the step's own scene.
	page       *storyPage
	helper     textByLanguage
	item       textByLanguage
	creatureID string
}

// contentSelector selects the content of one start's steps, in order. It repeats no story page, and
// takes no page for a term that an earlier step named.
type contentSelector struct {
	vocabulary  vocabulary
	childAvatar book.Avatar
	cast        *cast
	pages       []*storyPage
	usedPages   []*storyPage
	usedTerms   []*term
}

// renderSteps returns the steps of source for child. pages is empty when no story is chosen.
func (c *Catalog) renderSteps(
	source activity, child profile.Profile, pages []*storyPage, startID uuid.UUID,
) ([]Step, error) {
	selector := contentSelector{
		vocabulary: c.vocabulary, childAvatar: child.Avatar, cast: c.buildCast(source, child, startID), pages: pages,
	}
	steps := make([]Step, len(source.Steps))
	for index, template := range source.Steps {
		content, hasPage := selector.selectStoryPage(template)
		if !hasPage {
			content = selector.castScene(template)
		}
		var err error
		if steps[index], err = c.renderStep(template, child, content); err != nil {
			return nil, fmt.Errorf("render step %d of activity %s: %w", index+1, source.ID, err)
		}
	}
	return steps, nil
}

// selectStoryPage searches from template.StoryPage to the last page, and then from the first.
func (s *contentSelector) selectStoryPage(template stepTemplate) (stepContent, bool) {
	if template.StoryPage == 0 {
		return stepContent{}, false
	}
	for offset := range s.pages {
		page := s.pages[(template.StoryPage-1+offset)%len(s.pages)]
		terms := slices.DeleteFunc(s.vocabulary.listVisibleTerms(template.Subject, page.picture), func(visible *term) bool {
			return slices.Contains(s.usedTerms, visible)
		})
		if !slices.Contains(s.usedPages, page) && (template.Subject == "" || len(terms) > 0) {
			s.usedPages = append(s.usedPages, page)
			return s.applyFirstTerm(stepContent{picture: page.picture, page: page}, template.Subject, terms), true
		}
	}
	return stepContent{}, false
}

// castScene puts the child, the next person and the next word into the step's own scene.
func (s *contentSelector) castScene(template stepTemplate) stepContent {
	content := stepContent{picture: picture{Sheet: book.CharacterSheet{Child: s.childAvatar}, Scene: template.Scene}}
	if len(template.Scene.People) > 0 {
		helper := s.cast.takePerson()
		content.helper, content.Sheet.People = helper.name, []book.Avatar{helper.avatar}
	}
	switch template.Subject {
	case subjectWord:
		content.item = s.cast.takeWord(func(word) bool { return true }).label
	case subjectDrawnWord:
		figures := slices.Clone(template.Scene.Figures)
		drawn := s.cast.takeWord(func(candidate word) bool {
			return candidate.isDrawable && !slices.Contains(figures, candidate.figure)
		})
		figures[slices.Index(figures, book.Figure{Role: roleWord})] = drawn.figure
		content.item, content.Scene.Figures = drawn.label, figures
	}
	return s.applyFirstTerm(content, template.Subject, s.vocabulary.listVisibleTerms(template.Subject, content.picture))
}

// applyFirstTerm returns content unchanged when terms is empty.
func (s *contentSelector) applyFirstTerm(content stepContent, stepSubject subject, terms []*term) stepContent {
	if len(terms) == 0 {
		return content
	}
	s.usedTerms = append(s.usedTerms, terms[0])
	content.item = terms[0].Text
	if stepSubject == subjectCreature {
		content.creatureID = terms[0].IDs[0]
	}
	return content
}

func (c *Catalog) renderStep(template stepTemplate, child profile.Profile, content stepContent) (Step, error) {
	renderText := func(source string, language book.Language) (string, error) {
		return c.renderer.RenderText(source, language, plot.Values{
			Child:     plot.Child{Name: child.BuildChild(language).Name, Pronoun: child.Pronoun},
			Helper:    content.helper.getText(language),
			Companion: c.renderer.GetCreature(content.creatureID, language),
			Item:      content.item.getText(language),
		})
	}
	source := template.getPrompt(child.AgeBand)
	step := Step{CanUseStory: template.StoryPage > 0}
	var lineErr, tipErr, keyErr, altTextErr error
	step.Line, lineErr = renderText(source.LineByLanguage.getText(child.Language), child.Language)
	step.Tip, tipErr = renderText(source.Tip, book.English)
	if content.page != nil {
		step.PictureKey, step.AltText = content.page.imageKey, content.page.altText
	} else {
		step.PictureKey, keyErr = formatPictureKey(content.picture)
		step.AltText, altTextErr = renderText(template.AltText, book.English)
	}
	return step, errors.Join(lineErr, tipErr, keyErr, altTextErr)
}
