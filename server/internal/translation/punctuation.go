package translation

import (
	"strings"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/persian"
	"hamzaban.app/server/internal/translation/wordset"
)

var (
	englishPunctuation = strings.NewReplacer("؟", "?", "،", ",", "؛", ";", "۔", ".", "«", `"`, "»", `"`, "“", `"`, "”", `"`, "‘", "'", "’", "'", "٪", "%")
	// clauseStarters are the words that certainly lose their capital after a comma, because no name is among them.
	clauseStarters = wordset.New(`A An And Are But Can Could Did Do Don't For Go Have He How If In Is It It's Let Let's My No Not Please
		She So Thank Thanks That That's The Then There They This We We'll What What's When Where Which Who Why Yes You You're Your`)
)

// isFinalMark reports whether character can end a sentence or a clause.
func isFinalMark(character rune) bool {
	switch character {
	case '.', '!', '?', '؟', '…', '۔', ',', '،', ';', '؛', ':':
		return true
	}
	return false
}

// trimFinalMarks removes the punctuation and spaces at the end of text.
func trimFinalMarks(text string) string {
	return strings.TrimRightFunc(text, func(character rune) bool { return character == ' ' || isFinalMark(character) })
}

// cutFinalMarks splits text before the punctuation at its end.
func cutFinalMarks(text string) (body, marks string) {
	body = trimFinalMarks(text)
	return body, strings.ReplaceAll(text[len(body):], " ", "")
}

func isQuestion(text string) bool {
	_, marks := cutFinalMarks(text)
	return strings.ContainsAny(marks, "?؟")
}

// copyFinalMarks ends translation with the punctuation that ends source. Where source has none, a question keeps its
// question mark, and a sign or a chat line gets no period.
func copyFinalMarks(source, translation string) string {
	_, sourceMarks := cutFinalMarks(source)
	body, marks := cutFinalMarks(translation)
	switch {
	case strings.HasSuffix(body, ".m") && marks == "." && sourceMarks != ".": // the period of "a.m." or "p.m."
		return translation + sourceMarks
	case sourceMarks == "" && (isQuestion(translation) || endsWithQuotedMark(source)):
		return translation
	case endsWithQuotedMark(translation):
		return translation
	}
	return body + sourceMarks
}

// endsWithQuotedMark reports whether the final punctuation of text stands inside a quotation.
func endsWithQuotedMark(text string) bool {
	quoted := strings.TrimRight(text, `"”»'`)
	_, marks := cutFinalMarks(quoted)
	return quoted != text && marks != ""
}

// joinClauses joins the translations of the parts of one sentence.
func joinClauses(clauses []string) string {
	joined := clauses[0]
	for _, clause := range clauses[1:] {
		_, marks := cutFinalMarks(joined)
		if firstWord, _, _ := strings.Cut(clause, " "); clauseStarters[trimFinalMarks(firstWord)] && !strings.ContainsAny(marks, ".!?:") {
			clause = strings.ToLower(clause[:1]) + clause[1:]
		}
		joined += " " + clause
	}
	return joined
}

// polishSentence applies the spelling and punctuation of the target language to a translated sentence.
func polishSentence(direction Direction, sentence string) string {
	if direction == EnglishToPersian {
		return persian.LocalizePunctuation(persian.StandardizeSpelling(sentence))
	}
	sentence = englishPunctuation.Replace(sentence)
	// A word such as iPhone or hello123 keeps its first letter.
	firstWord, _, _ := strings.Cut(sentence, " ")
	if len(sentence) > 1 && 'A' <= sentence[1] && sentence[1] <= 'Z' || hasPrefixedDigit(firstWord) {
		return sentence
	}
	return capitalize(sentence)
}

func capitalize(text string) string {
	_, size := utf8.DecodeRuneInString(text)
	return strings.ToUpper(text[:size]) + text[size:]
}
