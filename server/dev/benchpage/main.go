// Command benchpage times one page in the illustrator and in rsvg-convert, on the same shapes at the
// same size, and prints the medians and their ratio. rsvg-convert must be on PATH.
package main

import (
	"bytes"
	"context"
	"errors"
	"flag"
	"fmt"
	"image"
	"image/png"
	"log"
	"math"
	"os/exec"
	"slices"
	"strconv"
	"time"

	"lullaleaf/server/dev/randomfamily"
	"lullaleaf/server/internal/book"
	"lullaleaf/server/internal/illustrator"
	"lullaleaf/server/internal/illustrator/composer"
	"lullaleaf/server/internal/illustrator/kit"
	"lullaleaf/server/internal/illustrator/stage"
	"lullaleaf/server/internal/raster"
)

var scene = book.Scene{
	Setting: "garden", Sky: "dusk", Weather: "fireflies", Shot: "medium",
	Figures: []book.Figure{
		{Role: book.RoleChild, Pose: "cheer", Expression: "laugh"},
		{Prop: "egg-hatched"},
		{Role: book.RoleCompanion, Mood: "happy", Facing: "left"},
	},
	People: []book.PersonFigure{{Pose: "wave", Expression: "laugh", Mood: "happy"}},
}

type benchmark struct {
	name      string
	render    func() ([]byte, error)
	output    []byte
	durations []time.Duration
}

func (b *benchmark) measureRun() error {
	start := time.Now()
	output, err := b.render()
	if err != nil {
		return fmt.Errorf("%s: %w", b.name, err)
	}
	b.output, b.durations = output, append(b.durations, time.Since(start))
	return nil
}

func (b *benchmark) computeMedian() time.Duration {
	return slices.Sorted(slices.Values(b.durations))[len(b.durations)/2]
}

func main() {
	runCount := flag.Int("runs", 11, "number of runs of each renderer")
	flag.Parse()
	if err := run(*runCount); err != nil {
		log.Fatal(err)
	}
}

func run(runCount int) error {
	if runCount < 1 {
		return fmt.Errorf("-runs is %d: it must be at least 1", runCount)
	}
	artKit, kitErr := kit.Load()
	pageIllustrator, illustratorErr := illustrator.New()
	if err := errors.Join(kitErr, illustratorErr); err != nil {
		return err
	}
	sheet := randomfamily.New(artKit, 1).GenerateCharacterSheet()
	page, err := composer.ComposePage(artKit, sheet, scene)
	if err != nil {
		return err
	}
	document := raster.EncodeSVG(page.Drawing, stage.Page)
	canvas := raster.NewCanvas(illustrator.PageWidth, illustrator.PageHeight)

	reference := &benchmark{name: "rsvg-convert: start, parse, render, PNG", render: func() ([]byte, error) {
		command := exec.Command("rsvg-convert", "-w", strconv.Itoa(illustrator.PageWidth), "-h", strconv.Itoa(illustrator.PageHeight))
		command.Stdin = bytes.NewReader(document)
		return command.Output()
	}}
	rasterizer := &benchmark{name: "raster: render, PNG", render: func() ([]byte, error) {
		canvas.Render(page.Drawing, stage.Page)
		return canvas.EncodePNG()
	}}
	production := &benchmark{name: "IllustratePage: stage, render, grain, JPEG, thumbnail", render: func() ([]byte, error) {
		illustration, err := pageIllustrator.IllustratePage(context.Background(), sheet, scene)
		return illustration.Image, err
	}}
	benchmarks := []*benchmark{reference, rasterizer, production}
	// Interleaving the runs spreads changes in machine load over all three.
	for _, current := range slices.Repeat(benchmarks, runCount) {
		if err := current.measureRun(); err != nil {
			return err
		}
	}

	for _, current := range benchmarks {
		median := current.computeMedian()
		fmt.Printf("%-56s %5d ms  ratio %.2f\n", current.name, median.Milliseconds(), median.Seconds()/reference.computeMedian().Seconds())
	}
	referenceImage, err := png.Decode(bytes.NewReader(reference.output))
	if err != nil {
		return fmt.Errorf("decode the output of rsvg-convert: %w", err)
	}
	fmt.Printf("PSNR of raster against rsvg-convert: %.1f dB\n", computePSNR(referenceImage, canvas.ToImage()))
	return nil
}

func computePSNR(expected, actual image.Image) float64 {
	size := expected.Bounds().Size()
	squaredError := 0.0
	addError := func(expectedValue, actualValue uint32) {
		difference := (float64(expectedValue) - float64(actualValue)) / math.MaxUint16
		squaredError += difference * difference
	}
	for y := range size.Y {
		for x := range size.X {
			expectedRed, expectedGreen, expectedBlue, _ := expected.At(x, y).RGBA()
			actualRed, actualGreen, actualBlue, _ := actual.At(x, y).RGBA()
			addError(expectedRed, actualRed)
			addError(expectedGreen, actualGreen)
			addError(expectedBlue, actualBlue)
		}
	}
	return -10 * math.Log10(squaredError/float64(3*size.X*size.Y))
}
