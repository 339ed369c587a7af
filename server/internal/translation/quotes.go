package translation

import (
	"strings"
	"unicode/utf8"
)

const quotationMarks = `"“”«»`

// quotedSentence is a sentence without the quotation marks at its ends, which the models drop or misplace when a
// quotation runs over several sentences.
type quotedSentence struct {
	text                   string
	hasOpening, hasClosing bool
	// isLeftOpen is true when text ends with a closing mark that the source has only in a later sentence.
	isLeftOpen bool
	// isReopened is true when text starts with an opening mark that the source has only in an earlier sentence.
	isReopened bool
}

// separateQuotes removes the marks at the ends of sentence that enclose all of it or have no partner in it.
// It gives a partner to any other unpaired mark, as in `I will come," he said.`
func separateQuotes(sentence string) quotedSentence {
	if !strings.ContainsAny(sentence, quotationMarks) {
		return quotedSentence{text: sentence}
	}
	quoted := quotedSentence{text: sentence}
	var openOffsets []int
	previous := ' '
	for offset, character := range sentence {
		isLast := offset+utf8.RuneLen(character) == len(sentence)
		isInchMark := character == '"' && len(openOffsets) == 0 && '0' <= previous && previous <= '9'
		switch {
		case !strings.ContainsRune(quotationMarks, character) || isInchMark:
		case character == '“' || character == '«' || character == '"' && strings.ContainsRune(" ([", previous) && !isLast:
			openOffsets = append(openOffsets, offset)
		case isLast && (len(openOffsets) == 0 || openOffsets[len(openOffsets)-1] == 0):
			quoted.hasClosing, quoted.text = true, strings.TrimSuffix(quoted.text, string(character))
		case len(openOffsets) == 0:
			quoted.isReopened, quoted.text = true, `"`+quoted.text
		default:
			openOffsets = openOffsets[:len(openOffsets)-1]
		}
		previous = character
	}
	if len(openOffsets) > 0 && openOffsets[0] == 0 {
		_, size := utf8.DecodeRuneInString(quoted.text)
		quoted.hasOpening, quoted.text, openOffsets = true, quoted.text[size:], openOffsets[1:]
	}
	if len(openOffsets) > 0 {
		quoted.isLeftOpen, quoted.text = true, quoted.text+`"`
	}
	quoted.text = strings.TrimSpace(quoted.text)
	return quoted
}

// closeQuotation ends the quotation that the last sentences of segments have left open, if there is one.
func closeQuotation(segments []plannedSegment) {
	var last *quotedSentence
	for index := len(segments) - 1; index >= 0 && segments[index].text != "\n"; index-- {
		quotes := &segments[index].quotes
		if last == nil && quotes.text != "" {
			last = quotes
		}
		if quotes.hasClosing {
			return
		}
		if quotes.hasOpening || quotes.isLeftOpen {
			last.hasClosing = true
			return
		}
	}
}

// restoreQuotes gives translation, which is polished, the marks that the source had at its ends.
func (q quotedSentence) restoreQuotes(direction Direction, translation string) string {
	opening, closing := `"`, `"`
	if direction == EnglishToPersian {
		opening, closing = "«", "»"
	}
	if q.isLeftOpen {
		body, marks := cutFinalMarks(translation)
		translation = strings.TrimSuffix(body, closing) + marks
	}
	if q.hasOpening {
		translation = opening + translation
	}
	if q.hasClosing {
		translation += closing
	}
	return translation
}
