package main

import (
	"bytes"
	"context"
	"flag"
	"fmt"
	"image"
	"image/jpeg"
	"os"
	"path/filepath"
	"slices"

	"golang.org/x/image/draw"
	"golang.org/x/sync/errgroup"

	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator"
)

// The size of one page on the sheet, and the space around it, in pixels.
const (
	cellWidth  = 330
	cellHeight = 2 * cellWidth
	cellMargin = 3
)

// writeSheet draws one row of six pages per plot, each row with another family.
func writeSheet(arguments []string) error {
	flags := flag.NewFlagSet("sheet", flag.ExitOnError)
	options := declareStoryFlags(flags)
	personCount := flags.Uint("people", 1, "number of familiar people, 0 to 3")
	outputPath := flags.String("output", "", "JPEG path (default: PLOT.jpg in the temporary directory)")
	storyWriter, err := options.parseArguments(flags, arguments)
	if err != nil {
		return err
	}
	plots := storyWriter.ListPlots()
	sheet := image.NewRGBA(image.Rectangle{Max: computeCellBounds(book.PageCount-1, len(plots)-1).Inset(-cellMargin).Max})
	draw.Draw(sheet, sheet.Bounds(), image.White, image.Point{}, draw.Src)
	for rowIndex, source := range plots {
		manuscript, err := options.writeStory(storyWriter, source, edition{
			language: book.English, ageBand: book.AgeBand2To3, pronoun: book.PronounNameOnly,
			people: slices.Repeat([]string{"Person"}, int(*personCount)), hasRandomPeople: true,
		})
		if err != nil {
			return err
		}
		if err := drawRow(sheet, rowIndex, manuscript); err != nil {
			return fmt.Errorf("draw plot %s: %w", source.ID, err)
		}
		options.seed++
	}

	if *outputPath == "" {
		*outputPath = filepath.Join(os.TempDir(), plots[0].ID+".jpg")
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, sheet, &jpeg.Options{Quality: 88}); err != nil {
		return err
	}
	fmt.Println(*outputPath)
	return os.WriteFile(*outputPath, encoded.Bytes(), 0o644)
}

func drawRow(sheet *image.RGBA, rowIndex int, manuscript book.Manuscript) error {
	pageIllustrator, err := illustrator.New()
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(context.Background())
	for columnIndex, page := range manuscript.Pages {
		group.Go(func() error {
			illustration, err := pageIllustrator.IllustratePage(ctx, manuscript.CharacterSheet, page.Scene)
			if err != nil {
				return fmt.Errorf("page %d: %w", page.Index, err)
			}
			picture, err := jpeg.Decode(bytes.NewReader(illustration.Thumbnail))
			if err != nil {
				return err
			}
			draw.CatmullRom.Scale(sheet, computeCellBounds(columnIndex, rowIndex), picture, picture.Bounds(), draw.Src, nil)
			return nil
		})
	}
	return group.Wait()
}

func computeCellBounds(columnIndex, rowIndex int) image.Rectangle {
	offset := image.Pt(columnIndex*(cellWidth+cellMargin)+cellMargin, rowIndex*(cellHeight+cellMargin)+cellMargin)
	return image.Rect(0, 0, cellWidth, cellHeight).Add(offset)
}
