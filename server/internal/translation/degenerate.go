package translation

import (
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// maxLoopWordCount is the length of the longest run of words that is checked for repetition.
	maxLoopWordCount = 8
	// minLoopRepeats is the count of copies that makes a loop. Two copies of several words are only a stutter.
	minLoopRepeats = 3
	// minStutterWordCount keeps correct doubling, as in "who is alone is alone".
	minStutterWordCount = 3
	// A sound translation is between 1/maxLengthRatio and maxLengthRatio times its source, give or take lengthMargin
	// characters.
	maxLengthRatio = 2.5
	lengthMargin   = 25
)

// removeLoops collapses each run of words that translation repeats and source does not.
func removeLoops(source, translation string) (collapsed string, hasLoop bool) {
	words := strings.Fields(translation)
	collapsedWords := collapseRepeats(words, 2)
	if len(collapsedWords) == len(words) {
		return strings.Join(words, " "), false
	}
	sourceWords := strings.Fields(source)
	if isRepeatInSource := len(collapseRepeats(sourceWords, 2)) < len(sourceWords); isRepeatInSource && len(words) <= 2*len(sourceWords) {
		return strings.Join(words, " "), false
	}
	return strings.Join(collapsedWords, " "), len(collapseRepeats(words, minLoopRepeats)) < len(words)
}

// collapseRepeats keeps one copy of each run of words that occurs minRepeats times or more in a row.
// A run shorter than minStutterWordCount always needs minLoopRepeats copies.
func collapseRepeats(words []string, minRepeats int) []string {
	for start := 0; start < len(words); start++ {
		for length := 1; length <= maxLoopWordCount && start+minRepeats*length <= len(words); length++ {
			end := start + length
			for end+length <= len(words) && slices.EqualFunc(words[start:start+length], words[end:end+length], isSameWord) {
				end += length
			}
			if end-start >= minLoopRepeats*length || length >= minStutterWordCount && end-start >= minRepeats*length {
				words = slices.Concat(words[:start], words[end-length:])
			}
		}
	}
	return words
}

func isSameWord(a, b string) bool {
	// Testing the second byte first rejects most pairs quickly, in either script and letter case.
	if len(a) > 2 && len(b) > 2 && a[1] != b[1] {
		return false
	}
	return strings.EqualFold(trimFinalMarks(a), trimFinalMarks(b))
}

// hasImplausibleLength reports whether translation is so short that it dropped text, or so long that it invented some.
func hasImplausibleLength(source, translation string) bool {
	sourceLength, length := float64(utf8.RuneCountInString(source)), float64(utf8.RuneCountInString(translation))
	return length == 0 || length > maxLengthRatio*sourceLength+lengthMargin || sourceLength > maxLengthRatio*length+lengthMargin
}
