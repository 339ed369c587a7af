package translation

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// maxLoopWordCount is the length of the longest run of words that is checked for repetition.
	maxLoopWordCount = 8
	minLoopRepeats   = 3
	// A sound translation is between 1/maxLengthRatio and maxLengthRatio times its source, give or take lengthMargin
	// characters.
	maxLengthRatio = 2.5
	lengthMargin   = 25
)

// removeLoops collapses each run of words that translation repeats and source does not.
func removeLoops(source, translation string) (collapsed string, hasLoop bool) {
	words := strings.Fields(translation)
	collapsedWords := collapseRepeats(words)
	if len(collapsedWords) == len(words) {
		return strings.Join(words, " "), false
	}
	sourceWords := strings.Fields(source)
	if isRepeatInSource := len(collapseRepeats(sourceWords)) < len(sourceWords); isRepeatInSource && len(words) <= 2*len(sourceWords) {
		return strings.Join(words, " "), false
	}
	return strings.Join(collapsedWords, " "), true
}

// collapseRepeats keeps one copy of each run of words that occurs minLoopRepeats times or more in a row.
func collapseRepeats(words []string) []string {
	for start := 0; start < len(words); start++ {
		for length := 1; length <= maxLoopWordCount && start+minLoopRepeats*length <= len(words); length++ {
			end := start + length
			for end+length <= len(words) && slices.EqualFunc(words[start:start+length], words[end:end+length], isSameWord) {
				end += length
			}
			if end-start >= minLoopRepeats*length {
				words = slices.Concat(words[:start], words[end-length:])
			}
		}
	}
	return words
}

func isSameWord(a, b string) bool {
	return a[0]|0x20 == b[0]|0x20 && strings.EqualFold(strings.TrimRight(a, finalMarks), strings.TrimRight(b, finalMarks))
}

// hasImplausibleLength reports whether translation is so short that it dropped text, or so long that it invented some.
func hasImplausibleLength(source, translation string) bool {
	sourceLength, length := float64(utf8.RuneCountInString(source)), float64(utf8.RuneCountInString(translation))
	return length == 0 || length > maxLengthRatio*sourceLength+lengthMargin || sourceLength > maxLengthRatio*length+lengthMargin
}
