// Package segment splits normalized text into sentences and the layout between them.
package segment

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/persian"
	"hamzaban.app/server/internal/translation/placeholder"
	"hamzaban.app/server/internal/translation/wordset"
)

const (
	terminators  = ".!?؟…۔"
	closingMarks = `"'”’»)]`
	openingMarks = `"'“‘«([`
)

// listMarkerPattern matches a bullet, a quotation mark of e-mail, an item number or a chat timestamp.
var listMarkerPattern = regexp.MustCompile(`^(?:[-*•·–—>#]+ |[•·]|\(?(?:\d{1,2}|[a-z])[.)] |\d{1,2}- |\[[\d/.,: -]+(?:[AP]M)?\] )`)

var (
	// titles precede a name or a number, so their period never ends a sentence.
	titles = wordset.New(`Mr Mrs Ms Dr Prof St Mt Ft Sen Rep Gov Gen Col Lt Sgt Capt Det Insp Rev Pres Hon vs v e.g i.e cf approx Approx`)
	// abbreviations end a sentence only before a word that usually starts one.
	abbreviations = wordset.New(`etc Jr Sr Inc Ltd Co Corp Bros Ave Blvd Rd Sq Apt apt Dept dept Tel tel ext Fig fig Vol vol
		pp Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec Mon Tue Tues Wed Thu Thur Thurs Fri min max hr hrs oz lb lbs ft`)
	sentenceStarters = wordset.New(`I I'm I'll It It's He She We We'll They You The This That There These A An But And So Then
		Please What Where When Who Why How Is Are Do Don't Does Did Can Could Will Would If My Our Your Let's See Thanks Call`)
)

// Segment is a sentence, or layout that is copied to the result: spaces, line breaks, list markers and emoji.
type Segment struct {
	Text       string
	IsSentence bool
}

// Split divides text into segments. Their concatenation is text, except that the line breaks inside a hard-wrapped
// sentence become spaces. No sentence has a line break or more than MaxSentenceLength characters.
func Split(text string) []Segment {
	var segments []Segment
	for index, line := range unwrapLines(text) {
		if index > 0 {
			segments = appendLayout(segments, "\n")
		}
		marker := listMarkerPattern.FindString(line)
		segments = appendLayout(segments, marker)
		for line = line[len(marker):]; line != ""; {
			length := measureSentence(line)
			for _, part := range limitLength(line[:length]) {
				segments = AppendSentence(segments, part)
			}
			line = line[length:]
		}
	}
	return segments
}

// AppendSentence appends text to segments as a sentence, with the spaces and emoji around it as layout.
func AppendSentence(segments []Segment, text string) []Segment {
	rest := strings.TrimLeftFunc(text, isLayout)
	sentence := strings.TrimRightFunc(rest, isLayout)
	segments = appendLayout(segments, text[:len(text)-len(rest)])
	if sentence != "" {
		segments = append(segments, Segment{Text: sentence, IsSentence: true})
	}
	return appendLayout(segments, rest[len(sentence):])
}

func appendLayout(segments []Segment, text string) []Segment {
	if text == "" {
		return segments
	}
	return append(segments, Segment{Text: text})
}

func isLayout(character rune) bool {
	return character == ' ' || placeholder.IsEmojiMarker(character)
}

func isTerminator(character rune) bool {
	return strings.ContainsRune(terminators, character)
}

// measureSentence returns the byte length of the first sentence of line, which is not empty.
func measureSentence(line string) int {
	for offset := 0; offset < len(line); {
		character, size := utf8.DecodeRuneInString(line[offset:])
		end := offset + size
		switch {
		case character >= 'A' && character <= 'z' || character == ' ' || persian.IsLetter(character):
		case isTerminator(character):
			end = len(line) - len(strings.TrimLeft(line[offset:], terminators+closingMarks))
			if isBoundary(line[:offset], line[offset:end], line[end:]) {
				return end
			}
		case placeholder.IsEmojiMarker(character) && isEmojiBoundary(line[:offset], line[end:]):
			return end
		}
		offset = end
	}
	return len(line)
}

// isBoundary reports whether punctuation, which starts with a terminator, ends the sentence.
func isBoundary(before, punctuation, after string) bool {
	lastWord := strings.TrimLeft(before[strings.LastIndexByte(before, ' ')+1:], openingMarks)
	nextWord := strings.TrimLeft(cutFirstWord(after), openingMarks)
	next, _ := utf8.DecodeRuneInString(nextWord)
	if strings.ContainsAny(punctuation, closingMarks) && continuesAfterQuotation(nextWord) {
		return false
	}
	if !strings.HasPrefix(after, " ") && !placeholder.IsEmojiMarker(next) {
		return isUnspacedBoundary(lastWord, punctuation, nextWord)
	}
	if punctuation != "." {
		isEllipsis := strings.HasPrefix(punctuation, "..") || strings.HasPrefix(punctuation, "…")
		return !isEllipsis || !unicode.IsLower(next)
	}
	switch {
	case titles[lastWord]:
		return lastWord == "St" && sentenceStarters[nextWord] // St is also Street.
	case lastWord == "No" || lastWord == "no":
		return !unicode.IsDigit(next)
	case isAbbreviation(lastWord):
		return sentenceStarters[nextWord]
	}
	return true
}

// continuesAfterQuotation is true for the word after the quotation in `"Why?" he asked.` and «چرا؟» را پرسید.
func continuesAfterQuotation(nextWord string) bool {
	next, _ := utf8.DecodeRuneInString(nextWord)
	return unicode.IsLower(next) || nextWord == "را" || nextWord == "و" || nextWord == "که" || persian.IsLikelyVerb(nextWord)
}

// isUnspacedBoundary finds the boundary in "Hello.How are you", but not in a decimal, a file name or an acronym.
func isUnspacedBoundary(lastWord, punctuation, nextWord string) bool {
	previous, _ := utf8.DecodeLastRuneInString(lastWord)
	next, _ := utf8.DecodeRuneInString(nextWord)
	if !strings.HasPrefix(punctuation, ".") {
		return unicode.IsLetter(next)
	}
	if titles[lastWord] || isAbbreviation(lastWord) {
		return false
	}
	return persian.IsLetter(previous) && persian.IsLetter(next) || unicode.IsLower(previous) && sentenceStarters[nextWord]
}

// isAbbreviation is true for a listed abbreviation, an initial, and a dotted form such as U.S, p.m or ه.ش.
func isAbbreviation(word string) bool {
	if abbreviations[word] {
		return true
	}
	lastPart := word[strings.LastIndexByte(word, '.')+1:]
	letter, size := utf8.DecodeRuneInString(lastPart)
	return size == len(lastPart) && unicode.IsLetter(letter) && word != "I" && (lastPart != word || !unicode.IsLower(letter))
}

// isEmojiBoundary reports whether an emoji stands in place of a period, as it often does in a chat.
func isEmojiBoundary(before, after string) bool {
	before = strings.TrimRightFunc(before, isLayout)
	lastWord := before[strings.LastIndexByte(before, ' ')+1:]
	nextWord := cutFirstWord(after)
	next, _ := utf8.DecodeRuneInString(nextWord)
	switch {
	case !unicode.IsLetter(next) || connectives[lastWord] || pronouns[lastWord] || connectives[nextWord]:
		return false
	case unicode.IsLower(next):
		return sentenceStarters[string(unicode.ToUpper(next))+nextWord[utf8.RuneLen(next):]]
	}
	return unicode.IsUpper(next) || lastWord == before || persian.IsLikelyVerb(lastWord)
}

func cutFirstWord(text string) string {
	word, _, _ := strings.Cut(strings.TrimLeft(text, " "), " ")
	return strings.TrimRight(word, terminators+clauseMarks)
}
