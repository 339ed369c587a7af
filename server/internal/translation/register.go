package translation

import (
	"context"
	"strings"
)

const (
	// maxVotedLength is the byte length up to which a sentence is translated with every cue. Longer sentences gain
	// little from a vote and would cost most of the engine's time.
	maxVotedLength = 50
	// similarityOrder is the length of the character n-grams by which candidates are compared.
	similarityOrder = 4
)

// registerCues surround a sentence with typography that subtitles do not have. The first is the default.
var registerCues = []struct{ prefix, suffix string }{{"", "”"}, {"** ", ""}, {"* “", "”"}}

type writtenPersianEngine struct {
	engine Engine
}

// NewWrittenPersianEngine adapts the embedded engine so that it writes standard Persian.
//
// The models learned short English sentences largely from film subtitles, and answer one in six of them in Tehran
// slang, often with worse grammar. A typographic cue makes them use the written register. A short sentence is
// translated with each cue, and the candidate that agrees most with the others is returned.
func NewWrittenPersianEngine(engine Engine) Engine {
	return writtenPersianEngine{engine}
}

func (e writtenPersianEngine) TranslateSentences(ctx context.Context, direction Direction, sentences []string) ([]string, error) {
	if direction != EnglishToPersian {
		return e.engine.TranslateSentences(ctx, direction, sentences)
	}
	var inputs []string
	inputCounts := make([]int, len(sentences))
	for index, sentence := range sentences {
		cued := addRegisterCues(sentence)
		inputs, inputCounts[index] = append(inputs, cued...), len(cued)
	}
	outputs, err := translateAll(ctx, e.engine, direction, inputs)
	if err != nil {
		return nil, err
	}
	translations := make([]string, len(sentences))
	for index, count := range inputCounts {
		candidates := outputs[:count]
		for candidateIndex, candidate := range candidates {
			candidates[candidateIndex] = removeRegisterCues(sentences[index], candidate)
		}
		translations[index], outputs = selectConsensus(candidates), outputs[count:]
	}
	return translations, nil
}

// canCarryCue is false for a label of one or two words, which a cue would turn into a sentence, and where the marks of
// a cue could not be told from the sentence's own.
func canCarryCue(sentence string) bool {
	isLabel := strings.Count(sentence, " ") < 2 && trimFinalMarks(sentence) == sentence
	return !isLabel && !strings.ContainsAny(sentence, quotationMarks+"*")
}

func addRegisterCues(sentence string) []string {
	if !canCarryCue(sentence) {
		return []string{sentence}
	}
	cues := registerCues
	if len(sentence) > maxVotedLength {
		cues = cues[:1]
	}
	cued := make([]string, len(cues))
	for index, cue := range cues {
		cued[index] = cue.prefix + strings.ReplaceAll(sentence, "'", "’") + cue.suffix
	}
	return cued
}

func removeRegisterCues(sentence, translation string) string {
	if !canCarryCue(sentence) {
		return translation
	}
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if character == '*' || strings.ContainsRune(quotationMarks, character) {
			return -1
		}
		return character
	}, translation))
}

// selectConsensus returns the first of the candidates that are most similar to all the others.
func selectConsensus(candidates []string) string {
	best, bestScore := candidates[0], 0.0
	for index, candidate := range candidates {
		score := 0.0
		for otherIndex, other := range candidates {
			if otherIndex != index {
				// Recall counts more than precision, because the commonest fault is a dropped word.
				score += 2*measureRecall(candidate, other) + measureRecall(other, candidate)
			}
		}
		if score > bestScore {
			best, bestScore = candidate, score
		}
	}
	return best
}

// measureRecall returns the share of the character n-grams of reference that candidate has.
func measureRecall(candidate, reference string) float64 {
	var offsets []int
	for offset := range reference + " " {
		offsets = append(offsets, offset)
	}
	matchCount := 0
	for index := similarityOrder; index < len(offsets); index++ {
		if strings.Contains(candidate, reference[offsets[index-similarityOrder]:offsets[index]]) {
			matchCount++
		}
	}
	return float64(matchCount) / float64(max(1, len(offsets)-similarityOrder))
}
