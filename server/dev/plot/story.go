package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lullaleaf/server/dev/randomfamily"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/lexicon"
	"lullaleaf/server/internal/writer"
	"lullaleaf/server/internal/writer/plot"
)

// storyOptions holds the flags that the text and sheet commands share.
type storyOptions struct {
	seed                                                 uint64
	theme, note, companion, setting, name, words, places string
}

func declareStoryFlags(flags *flag.FlagSet) *storyOptions {
	var options storyOptions
	flags.Uint64Var(&options.seed, "seed", 1, "seed of the family, companion and setting")
	flags.StringVar(&options.theme, "theme", "", "theme (default: the plot's first)")
	flags.StringVar(&options.note, "note", "", "setting note")
	flags.StringVar(&options.companion, "companion", "", "companion id (default: chosen by theme)")
	flags.StringVar(&options.setting, "setting", "", "setting id (default: chosen by theme)")
	flags.StringVar(&options.name, "name", "Inès", "the child's name")
	flags.StringVar(&options.words, "words", "", "comma-separated familiar words")
	flags.StringVar(&options.places, "places", "", "comma-separated familiar places")
	return &options
}

// parseArguments accepts flags before and after the plot references, and returns a writer for those
// plots.
func (o *storyOptions) parseArguments(flags *flag.FlagSet, arguments []string) (*writer.Writer, error) {
	var plots []*plot.Plot
	for {
		if err := flags.Parse(arguments); err != nil {
			return nil, err
		}
		if flags.NArg() == 0 {
			break
		}
		loaded, err := loadPlot(flags.Arg(0))
		if err != nil {
			return nil, err
		}
		plots, arguments = append(plots, loaded), flags.Args()[1:]
	}
	if len(plots) == 0 {
		return nil, errUsage
	}
	for _, loaded := range plots {
		if o.companion != "" {
			loaded.Companions = []string{o.companion}
		}
		if o.setting != "" {
			loaded.Settings = []string{o.setting}
		}
	}
	return writer.NewWithPlots(plots)
}

// edition holds the choices that differ between two printings of one plot.
type edition struct {
	language book.Language
	ageBand  book.AgeBand
	pronoun  book.Pronoun
	people   []string
	// hasRandomPeople ignores what the labels in people say about their age and species.
	hasRandomPeople bool
}

func (o *storyOptions) writeStory(storyWriter *writer.Writer, source *plot.Plot, chosen edition) (book.Manuscript, error) {
	theme := book.Theme(o.theme)
	if theme == "" && len(source.Themes) > 0 {
		theme = source.Themes[0]
	}
	artKit, err := kit.Load()
	if err := errors.Join(
		err,
		kit.ValidateID("theme", theme, source.Themes),
		kit.ValidateID("band", chosen.ageBand, book.AgeBands),
		kit.ValidateID("pronoun", chosen.pronoun, book.Pronouns),
	); err != nil {
		return book.Manuscript{}, fmt.Errorf("plot %s: %w", source.ID, err)
	}
	family := randomfamily.New(artKit, o.seed)
	request := book.Request{
		StoryID: uuid.NewSHA1(uuid.Nil, fmt.Append(nil, source.ID, o.seed)),
		PlotID:  source.ID, Language: chosen.language, Theme: theme, MoralID: source.Moral, SettingNote: o.note,
		Child: book.Child{
			Name: o.name, AgeBand: chosen.ageBand, Pronoun: chosen.pronoun,
			Avatar: family.GenerateAvatar(book.AgeGroupChild),
		},
	}
	labelLexicon, err := lexicon.New()
	if err != nil {
		return book.Manuscript{}, err
	}
	for _, label := range chosen.people {
		avatar := labelLexicon.BuildDefaultAvatar(label, "", request.Child.Avatar)
		if chosen.hasRandomPeople {
			avatar = family.GeneratePerson()
		}
		request.Items = append(request.Items, book.Item{Kind: book.ItemKindPerson, Label: label, Avatar: &avatar})
	}
	for _, label := range splitList(o.words) {
		request.Items = append(request.Items, book.Item{Kind: book.ItemKindWord, Label: label})
	}
	for _, label := range splitList(o.places) {
		request.Items = append(request.Items, book.Item{Kind: book.ItemKindPlace, Label: label})
	}
	return storyWriter.WriteStory(context.Background(), request)
}

func splitList(list string) []string {
	return strings.FieldsFunc(list, func(character rune) bool { return character == ',' })
}
