package main

import (
	"fmt"

	"lullaleaf/server/internal/writer/plotcheck"
)

func checkPlots(references []string) error {
	checker, err := plotcheck.New()
	if err != nil {
		return err
	}
	faultCount := 0
	for _, reference := range references {
		loaded, err := loadPlot(reference)
		if err != nil {
			fmt.Println(err)
			faultCount++
			continue
		}
		for _, fault := range checker.ListFaults(loaded) {
			fmt.Printf("%s: %s\n", loaded.ID, fault)
			faultCount++
		}
	}
	if faultCount > 0 {
		return fmt.Errorf("plots: %d, faults: %d", len(references), faultCount)
	}
	fmt.Printf("plots: %d, faults: 0\n", len(references))
	return nil
}
