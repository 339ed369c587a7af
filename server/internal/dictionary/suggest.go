package dictionary

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"math"
	"slices"
)

const (
	maxSuggestionCount = 5
	maxEditDistance    = 3
	// maxSuggestedKeyLength bounds the number of keys in one query.
	maxSuggestedKeyLength = 24
	// frequencyWeight makes a word that is e^10 times commoner rank level with one that is an edit closer.
	frequencyWeight = 0.1
	// soundBonus is the fraction of an edit by which a word that sounds the same ranks higher.
	soundBonus = 0.3
)

var alphabets = map[Language]string{
	English: "abcdefghijklmnopqrstuvwxyz'",
	Persian: "ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی",
}

// SuggestSpellings returns the headwords that are one edit from word or sound like it, best first. It uses only index
// lookups by equality, so the result does not depend on the locale of the database.
func (s *Service) SuggestSpellings(ctx context.Context, language Language, word string) ([]string, error) {
	key := BuildLookupKey(word)
	letters := []rune(key)
	if len(letters) == 0 || len(letters) > maxSuggestedKeyLength {
		return nil, nil
	}
	soundKey := BuildSoundKey(key)
	spellings, err := s.store.FindSpellings(ctx, language, listEdits(letters, alphabets[language]), soundKey)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}

	costs := map[string]float64{}
	for _, spelling := range spellings {
		candidateKey := BuildLookupKey(spelling.Headword)
		// A swap of two letters that sound alike counts as half an edit.
		foldedDistance := measureEditDistance(homophoneReplacer.Replace(key), homophoneReplacer.Replace(candidateKey))
		cost := float64(measureEditDistance(key, candidateKey)+foldedDistance) / 2
		if cost > min(maxEditDistance, float64(len(letters))/2) {
			continue
		}
		if BuildSoundKey(candidateKey) == soundKey {
			cost -= soundBonus
		}
		costs[spelling.Headword] = cost - frequencyWeight*math.Log1p(float64(spelling.Frequency))
	}
	suggestions := slices.SortedFunc(maps.Keys(costs), func(a, b string) int {
		return cmp.Or(cmp.Compare(costs[a], costs[b]), cmp.Compare(a, b))
	})
	return suggestions[:min(len(suggestions), maxSuggestionCount)], nil
}

// listEdits returns the strings that one insertion, deletion, substitution or transposition makes of key.
func listEdits(key []rune, alphabet string) []string {
	var edits []string
	for index := range len(key) + 1 {
		prefix, suffix := string(key[:index]), key[index:]
		for _, letter := range alphabet {
			edits = append(edits, prefix+string(letter)+string(suffix))
			if len(suffix) > 0 {
				edits = append(edits, prefix+string(letter)+string(suffix[1:]))
			}
		}
		if len(suffix) > 0 {
			edits = append(edits, prefix+string(suffix[1:]))
		}
		if len(suffix) > 1 {
			edits = append(edits, prefix+string(suffix[1])+string(suffix[0])+string(suffix[2:]))
		}
	}
	return edits
}

// measureEditDistance returns the optimal string alignment distance, in which a transposition is one edit.
func measureEditDistance(first, second string) int {
	a, b := []rune(first), []rune(second)
	distances := make([][]int, len(a)+1)
	for i := range distances {
		distances[i] = make([]int, len(b)+1)
		for j := range distances[i] {
			switch {
			case i == 0 || j == 0:
				distances[i][j] = i + j
			case a[i-1] == b[j-1]:
				distances[i][j] = distances[i-1][j-1]
			default:
				distances[i][j] = 1 + min(distances[i-1][j], distances[i][j-1], distances[i-1][j-1])
				if i > 1 && j > 1 && a[i-1] == b[j-2] && a[i-2] == b[j-1] {
					distances[i][j] = min(distances[i][j], distances[i-2][j-2]+1)
				}
			}
		}
	}
	return distances[len(a)][len(b)]
}
