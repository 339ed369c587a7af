package segment

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/persian"
	"hamzaban.app/server/internal/translation/placeholder"
	"hamzaban.app/server/internal/translation/wordset"
)

const (
	minWrappedWordCount = 4
	// minFullLineLength is the length from which a full line counts as wrapped even before a capital letter.
	minFullLineLength = 50
	// maxSpeakerLength limits the name in a chat line such as "Sara: hello".
	maxSpeakerLength = 20
)

var (
	// connectives cannot end a sentence.
	connectives = wordset.New(`the a an of and or but with from my your our their than because و یا که از به در با برای تا اما را`)
	pronouns    = wordset.New(`I i We we من ما`)
)

// unwrapLines returns the lines of text, with the lines of each hard-wrapped sentence joined.
func unwrapLines(text string) []string {
	lines := strings.Split(text, "\n")
	var unwrapped []string
	for start := 0; start < len(lines); {
		end := start + 1
		for end < len(lines) && canContinue(lines[end-1], lines[end]) {
			end++
		}
		unwrapped = append(unwrapped, unwrapRun(lines[start:end])...)
		start = end
	}
	return unwrapped
}

// canContinue is false where punctuation or layout shows that next starts anew.
func canContinue(line, next string) bool {
	last, _ := utf8.DecodeLastRuneInString(line)
	first, _ := utf8.DecodeRuneInString(next)
	speaker, _, hasColon := strings.Cut(next, ": ")
	isChatLine := hasColon && utf8.RuneCountInString(speaker) <= maxSpeakerLength && !unicode.IsLower(first)
	return line != "" && next != "" && last != ':' && !isChatLine && !listMarkerPattern.MatchString(next) &&
		!placeholder.IsEmojiMarker(last) && !placeholder.IsEmojiMarker(first) && !endsSentence(line)
}

// unwrapRun joins the wrapped lines of run, in which no line but the last ends a sentence.
func unwrapRun(run []string) []string {
	if len(run) == 1 {
		return run
	}
	width := 0
	for _, line := range run {
		width = max(width, utf8.RuneCountInString(line))
	}
	// Lists, menus and chats seldom have a final terminator.
	isProse := endsSentence(run[len(run)-1])
	unwrapped := []string{run[0]}
	for index, next := range run[1:] {
		if line := run[index]; endsWithConnective(line) || isProse && isWrapped(line, next, width) {
			unwrapped[len(unwrapped)-1] += " " + next
		} else {
			unwrapped = append(unwrapped, next)
		}
	}
	return unwrapped
}

// isWrapped reports whether line was broken because the first word of next did not fit in width characters.
func isWrapped(line, next string, width int) bool {
	words := strings.Fields(line)
	length := utf8.RuneCountInString(line)
	isFull := 3*(length+1+utf8.RuneCountInString(cutFirstWord(next))) >= 2*width
	if len(words) < minWrappedWordCount || !isFull {
		return false
	}
	first, _ := utf8.DecodeRuneInString(next)
	endsClause := persian.IsLikelyVerb(words[len(words)-1]) && !connectives[cutFirstWord(next)]
	return length >= minFullLineLength || !unicode.IsUpper(first) && !pronouns[cutFirstWord(next)] && !endsClause
}

func endsWithConnective(line string) bool {
	index := strings.LastIndexByte(line, ' ')
	return index > 0 && connectives[line[index+1:]]
}

func endsSentence(line string) bool {
	line = strings.TrimRight(strings.TrimRightFunc(line, isLayout), closingMarks)
	last, _ := utf8.DecodeLastRuneInString(line)
	return isTerminator(last) && !titles[strings.TrimSuffix(line[strings.LastIndexByte(line, ' ')+1:], ".")]
}
