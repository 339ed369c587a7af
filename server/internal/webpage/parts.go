package webpage

import (
	"regexp"
	"strings"
)

// sentenceEndPattern matches a line break, or final punctuation with its closing quotes and the following space.
var sentenceEndPattern = regexp.MustCompile(`\n|[.!?؟…]["'”’»)]*\s`)

// SplitParts cuts text into parts of at most maxLength code points. Only the white space at a cut is dropped.
func SplitParts(text string, maxLength int) []string {
	var parts []string
	for text = strings.TrimSpace(text); text != ""; {
		cutIndex := findCutIndex(text, maxLength)
		parts = append(parts, strings.TrimSpace(text[:cutIndex]))
		text = strings.TrimSpace(text[cutIndex:])
	}
	return parts
}

// findCutIndex returns the byte index at which the first part ends: a paragraph end that leaves the part at least half
// full, else a sentence end, else a space, else the limit.
func findCutIndex(text string, maxLength int) int {
	window := truncate(text, maxLength)
	if len(window) == len(text) {
		return len(text)
	}
	if index := strings.LastIndex(window, "\n\n"); index >= len(window)/2 {
		return index
	}
	if matches := sentenceEndPattern.FindAllStringIndex(window, -1); len(matches) > 0 {
		return matches[len(matches)-1][1]
	}
	if index := strings.LastIndex(window, " "); index > 0 {
		return index
	}
	return len(window)
}

// truncate returns the first maxLength code points of text.
func truncate(text string, maxLength int) string {
	length := 0
	for index := range text {
		if length == maxLength {
			return text[:index]
		}
		length++
	}
	return text
}
