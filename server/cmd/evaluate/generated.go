package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"regexp"
)

var slotPattern = regexp.MustCompile(`\{\w+\}`)

// slotValue is the text of one slot of a template, with the test that its translation must pass.
type slotValue struct {
	text   string
	isKept func(translation string) bool
}

// generator fills the slots, such as {price}, of sentence templates.
type generator struct {
	// templates lists the templates of each source language.
	templates map[string][]string
	// fillSlot gets the sentence's index, so that all slots of a sentence can share a digit system.
	fillSlot func(random *rand.Rand, slot, source string, sentenceIndex int) slotValue
}

// checkGenerated translates opts.count generated sentences, half from each language, and fails unless all pass.
func checkGenerated(ctx context.Context, opts options, generator generator) error {
	random := rand.New(rand.NewPCG(opts.seed, 0)) //nolint:gosec // The sentences must be reproducible from the seed.
	passCount := 0
	for index := range opts.count {
		source := []string{"en", "fa"}[index%2]
		var values []slotValue
		sentence := slotPattern.ReplaceAllStringFunc(pickItem(random, generator.templates[source]...), func(slot string) string {
			values = append(values, generator.fillSlot(random, slot, source, index))
			return values[len(values)-1].text
		})
		translation, err := translateText(ctx, opts.serverURL, source, sentence)
		if err != nil {
			return fmt.Errorf("sentence %d: %w", index+1, err)
		}
		hasPassed := len(translation.UnverifiedNumbers) == 0
		for _, value := range values {
			hasPassed = hasPassed && value.isKept(translation.TargetText)
		}
		if hasPassed {
			passCount++
		}
		if opts.isVerbose || !hasPassed {
			fmt.Printf("passed=%t\t%s\t%s\n", hasPassed, sentence, translation.TargetText)
		}
	}
	fmt.Printf("%d of %d sentences passed\n", passCount, opts.count)
	if passCount < opts.count {
		return fmt.Errorf("%d sentences failed", opts.count-passCount)
	}
	return nil
}

func pickItem[T any](random *rand.Rand, items ...T) T {
	return items[random.IntN(len(items))]
}
