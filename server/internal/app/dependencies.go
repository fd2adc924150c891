package app

import (
	"errors"
	"fmt"
	"log/slog"

	"lullaleaf/server/internal/billing"
	"lullaleaf/server/internal/generation"
	"lullaleaf/server/internal/illustrator"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/safety"
	"lullaleaf/server/internal/talk"
	"lullaleaf/server/internal/writer"
)

// Dependencies holds what an entry point passes to New. The dev entry and the tests replace its
// exported fields with stand-ins.
type Dependencies struct {
	Logger   *slog.Logger
	Pipeline generation.Pipeline
	// StoreByName holds the app stores whose receipts are accepted. The entry point sets it.
	StoreByName map[string]billing.Store

	writer      *writer.Writer
	checker     *safety.Checker
	lexicon     *lexicon.Lexicon
	illustrator *illustrator.Illustrator
	kit         *kit.Kit
	talkCatalog *talk.Catalog
}

// LoadDependencies parses the embedded plots, term lists and art, and returns the built-in writer,
// safety checker and illustrator as the pipeline.
func LoadDependencies(logger *slog.Logger) (Dependencies, error) {
	storyWriter, writerErr := writer.New()
	checker, checkerErr := safety.New()
	terms, lexiconErr := lexicon.New()
	storyIllustrator, illustratorErr := illustrator.New()
	artKit, kitErr := kit.Load()
	if err := errors.Join(writerErr, checkerErr, lexiconErr, illustratorErr, kitErr); err != nil {
		return Dependencies{}, fmt.Errorf("load embedded content: %w", err)
	}
	talkCatalog, err := talk.LoadCatalog(storyWriter)
	if err != nil {
		return Dependencies{}, fmt.Errorf("load talk activities: %w", err)
	}
	return Dependencies{
		Logger: logger,
		Pipeline: generation.Pipeline{
			Writer: storyWriter, SafetyChecker: checker, Illustrator: storyIllustrator,
		},
		writer:      storyWriter,
		checker:     checker,
		lexicon:     terms,
		illustrator: storyIllustrator,
		kit:         artKit,
		talkCatalog: talkCatalog,
	}, nil
}
