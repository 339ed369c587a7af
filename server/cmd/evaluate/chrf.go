package main

import (
	"context"
	"fmt"
	"strings"

	"hamzaban.app/server/internal/textnorm"
)

// These are sacreBLEU's defaults: nc:6, nw:0, space:no, case:mixed, eff:yes, beta 2.
const (
	characterOrder = 6
	betaSquared    = 4
)

var spellingReplacer = strings.NewReplacer(
	"\u200C", "", "،", ",", "؛", ";", "؟", "?", "٪", "%", "٫", ".", "٬", ",", "«", `"`, "»", `"`, "“", `"`, "”", `"`, "’", "'",
)

func runChrF(ctx context.Context, opts options) error {
	references, err := readColumn(opts.sentencesPath, targetLanguages[opts.source])
	if err != nil {
		return err
	}
	hypotheses, err := collectHypotheses(ctx, opts)
	if err != nil {
		return err
	}
	if len(hypotheses) != len(references) {
		return fmt.Errorf("%s has %d lines for %d references", opts.outputPath, len(hypotheses), len(references))
	}
	fmt.Printf("chrF %.2f, with spelling neutralized %.2f (%d sentences)\n", computeChrF(hypotheses, references),
		computeChrF(neutralizeSpelling(hypotheses), neutralizeSpelling(references)), len(references))
	return nil
}

func collectHypotheses(ctx context.Context, opts options) ([]string, error) {
	if opts.outputPath != "" {
		return readLines(opts.outputPath)
	}
	sentences, err := readColumn(opts.sentencesPath, opts.source)
	if err != nil {
		return nil, err
	}
	hypotheses := make([]string, len(sentences))
	for index, sentence := range sentences {
		translation, err := translateText(ctx, opts.serverURL, opts.source, sentence)
		if err != nil {
			return nil, fmt.Errorf("row %d: %w", index+1, err)
		}
		hypotheses[index] = translation.TargetText
		if opts.isVerbose {
			fmt.Printf("%s\t%s\t%s\n", sentence, translation.TargetText, strings.Join(translation.UnverifiedNumbers, "|"))
		}
	}
	return hypotheses, nil
}

// neutralizeSpelling removes the differences in ZWNJ, digits, letter variants and the script of punctuation.
func neutralizeSpelling(lines []string) []string {
	neutralized := make([]string, len(lines))
	for index, line := range lines {
		neutralized[index] = spellingReplacer.Replace(textnorm.ConvertDigitsToASCII(textnorm.NormalizeText(line)))
	}
	return neutralized
}

// computeChrF returns the corpus-level character n-gram F-score, from 0 to 100.
func computeChrF(hypotheses, references []string) float64 {
	var precision, recall, orderCount float64
	for order := 1; order <= characterOrder; order++ {
		var hypothesisTotal, referenceTotal, matchTotal int
		for index, hypothesis := range hypotheses {
			hypothesisCounts, hypothesisCount := countNGrams(hypothesis, order)
			referenceCounts, referenceCount := countNGrams(references[index], order)
			if referenceCount == 0 {
				continue // sacreBLEU ignores the hypothesis where the reference is shorter than the order.
			}
			hypothesisTotal, referenceTotal = hypothesisTotal+hypothesisCount, referenceTotal+referenceCount
			for nGram, count := range hypothesisCounts {
				matchTotal += min(count, referenceCounts[nGram])
			}
		}
		if hypothesisTotal > 0 {
			precision += float64(matchTotal) / float64(hypothesisTotal)
			recall += float64(matchTotal) / float64(referenceTotal)
			orderCount++
		}
	}
	if precision == 0 {
		return 0
	}
	precision, recall = precision/orderCount, recall/orderCount
	return 100 * (1 + betaSquared) * precision * recall / (betaSquared*precision + recall)
}

func countNGrams(text string, order int) (counts map[string]int, total int) {
	characters := []rune(strings.Join(strings.Fields(text), ""))
	counts = map[string]int{}
	for ; total+order <= len(characters); total++ {
		counts[string(characters[total:total+order])]++
	}
	return counts, total
}
