package segment

import (
	"strings"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/persian"
	"hamzaban.app/server/internal/translation/wordset"
)

// MaxSentenceLength is the most characters that an engine gets as one sentence. The models repeat themselves and
// drop text beyond about 128 tokens.
const MaxSentenceLength = 400

const clauseMarks = ",;:،؛"

var conjunctions = wordset.New(`and but or so because then while when which و اما ولی یا چون بعد پس که`)

// SplitClauses cuts sentence after each comma, semicolon and colon that a space follows.
// The concatenation of the result is sentence.
func SplitClauses(sentence string) []string {
	var clauses []string
	start, offset := 0, 0
	for word := range strings.SplitAfterSeq(sentence, " ") {
		offset += len(word)
		if offset < len(sentence) && endsClause(strings.TrimSuffix(word, " ")) {
			clauses = append(clauses, sentence[start:offset])
			start = offset
		}
	}
	return append(clauses, sentence[start:])
}

// Bisect cuts sentence in two at the best boundary between words near its middle.
// second is empty when sentence is one word.
func Bisect(sentence string) (first, second string) {
	words := strings.SplitAfter(sentence, " ")
	bestOffset, bestScore, offset := len(sentence), -len(sentence), 0
	for index, word := range words[:len(words)-1] {
		offset += len(word)
		distance := max(offset-len(sentence)/2, len(sentence)/2-offset)
		score := rankBoundary(strings.TrimSuffix(word, " "), strings.TrimSuffix(words[index+1], " "))*len(sentence)/8 - distance
		if offset < len(sentence) && score > bestScore {
			bestOffset, bestScore = offset, score
		}
	}
	return sentence[:bestOffset], sentence[bestOffset:]
}

// rankBoundary is higher where a cut between word and next loses less meaning.
func rankBoundary(word, next string) int {
	switch {
	case endsClause(word):
		return 4
	case persian.IsLikelyVerb(word) && !persian.IsLikelyVerb(next):
		return 3
	case strings.ContainsAny(word, "0123456789"):
		return -2 // A number stays with its unit.
	case conjunctions[next]:
		return 2
	}
	return 0
}

func endsClause(word string) bool {
	last, _ := utf8.DecodeLastRuneInString(word)
	return strings.ContainsRune(clauseMarks, last)
}

// limitLength cuts sentence into parts of at most MaxSentenceLength characters.
func limitLength(sentence string) []string {
	if len(sentence) <= MaxSentenceLength || utf8.RuneCountInString(sentence) <= MaxSentenceLength {
		return []string{sentence}
	}
	first, second := Bisect(sentence)
	if second == "" {
		characters := []rune(sentence)
		first, second = string(characters[:len(characters)/2]), string(characters[len(characters)/2:])
	}
	return append(limitLength(first), limitLength(second)...)
}
