package main

import (
	"flag"
	"fmt"

	"lullaleaf/server/internal/book"
)

func printText(arguments []string) error {
	flags := flag.NewFlagSet("text", flag.ExitOnError)
	options := declareStoryFlags(flags)
	languages := flags.String("language", "en,hi,ml,fr", "comma-separated languages")
	ageBands := flags.String("band", "2-3,4-5,6-8", "comma-separated age bands")
	pronoun := flags.String("pronoun", "she", "she, he or name_only")
	people := flags.String("people", "", "comma-separated familiar people; the first is the helper")
	includesAltText := flags.Bool("alt", false, "also print the alt texts")
	storyWriter, err := options.parseArguments(flags, arguments)
	if err != nil {
		return err
	}
	for _, source := range storyWriter.ListPlots() {
		for _, language := range splitList(*languages) {
			for _, ageBand := range splitList(*ageBands) {
				manuscript, err := options.writeStory(storyWriter, source, edition{
					language: book.Language(language), ageBand: book.AgeBand(ageBand),
					pronoun: book.Pronoun(*pronoun), people: splitList(*people),
				})
				if err != nil {
					return err
				}
				fmt.Printf("%s [%s %s] ", source.ID, language, ageBand)
				printManuscript(manuscript, *includesAltText)
			}
		}
	}
	return nil
}

func printManuscript(manuscript book.Manuscript, includesAltText bool) {
	fmt.Println(manuscript.Title)
	for _, page := range manuscript.Pages {
		fmt.Printf("%d %s\n", page.Index, page.Text)
		if includesAltText {
			fmt.Printf("  (%s)\n", page.AltText)
		}
	}
	fmt.Printf("? %s\n\n", manuscript.ClosingQuestion)
}
