package translation

import (
	"strings"
	"unicode"

	"hamzaban.app/server/internal/textnorm"
	"hamzaban.app/server/internal/translation/persian"
	"hamzaban.app/server/internal/translation/segment"
	"hamzaban.app/server/internal/translation/wordset"
)

const (
	// maxPhraseWordCount spares longer sentences the lookup.
	maxPhraseWordCount = 20
	// maxIdiomWordCount is the length of the longest idiom that is looked for inside a clause.
	maxIdiomWordCount = 5
)

var (
	// subordinators make the idiom after them part of a longer clause.
	subordinators = wordset.New(`که اگر اگه تا وقتی`)
	// wishWords do the same from up to two words away: "مواظب باش دستت درد نکنه" is literal.
	wishWords = wordset.New(`امیدوارم امیدواریم مواظب مراقب`)
	// complementVerbs end an idiom that the words after it complete: "حوصله ندارم برم".
	complementVerbs = wordset.New(`ندارم نمیاد نمیاید`)
	// intensifiers before an idiom belong to it.
	intensifiers = wordset.New(`خیلی واقعا واقعاً`)
	// openers are often typed before a phrase without a comma.
	openers       = wordset.New(`سلام ببخشید آقا خانم مرسی ممنون hi hello hey sorry thanks`)
	questionWords = wordset.New(`چه چی چیه چیست چند چنده چقدر چقدره چطور چطوره چطوری چطورید چطورین چرا کجا کجاست کجایی کجایین کی کدام کدوم آیا`)
)

// Phrase is a row of the phrase table.
type Phrase struct {
	// English lists the wordings that match. The first is the translation.
	English []string
	// Written is the Persian translation. Spoken and Variants only match.
	Written, Spoken string
	Variants        []string
	// Match is "both", or the only source language that the row translates: "en" or "fa".
	Match                    string
	NoteEnglish, NotePersian string
}

// phraseKey identifies a wording. A question and a statement can have the same words, especially in Persian.
type phraseKey struct {
	direction  Direction
	text       string
	isQuestion bool
}

type phraseEntry struct {
	translation string
	// note is nil for a phrase without one. A phrase with a note is treated as an idiom.
	note *Note
}

// phraseTable finds the phrases of a sentence. It is immutable once built.
type phraseTable map[phraseKey]*phraseEntry

// piece is a part of a sentence. phrase is nil when an engine must translate it.
type piece struct {
	text   string
	phrase *phraseEntry
}

// newPhraseTable indexes phrases. Where two have the same wording, the first wins.
func newPhraseTable(phrases []Phrase) phraseTable {
	table := phraseTable{}
	for _, phrase := range phrases {
		if len(phrase.English) == 0 {
			continue
		}
		if phrase.Match != "fa" {
			table.addWordings(phrase, EnglishToPersian, phrase.English, phrase.Written)
		}
		if phrase.Match != "en" {
			wordings := append([]string{phrase.Written, phrase.Spoken}, phrase.Variants...)
			table.addWordings(phrase, PersianToEnglish, wordings, phrase.English[0])
		}
	}
	return table
}

func (t phraseTable) addWordings(phrase Phrase, direction Direction, wordings []string, translation string) {
	for _, wording := range wordings {
		entry := &phraseEntry{translation: translation}
		if phrase.NoteEnglish != "" || phrase.NotePersian != "" {
			entry.note = &Note{Phrase: wording, English: phrase.NoteEnglish, Persian: phrase.NotePersian}
		}
		key := phraseKey{direction, buildPhraseKey(wording), isQuestion(wordings[0])}
		if key.text != "" && t[key] == nil {
			t[key] = entry
		}
	}
}

// buildPhraseKey is the search key without spaces or sentence punctuation, so that "می خوام" matches "میخوام!".
func buildPhraseKey(text string) string {
	return strings.Map(func(character rune) rune {
		if character == ' ' || character == '-' || isFinalMark(character) {
			return -1
		}
		return character
	}, textnorm.BuildSearchKey(text))
}

// findPhrase looks text up as a whole.
func (t phraseTable) findPhrase(direction Direction, text string) *phraseEntry {
	if strings.Count(text, " ") >= maxPhraseWordCount {
		return nil
	}
	key := buildPhraseKey(text)
	statement, question := t[phraseKey{direction, key, false}], t[phraseKey{direction, key, true}]
	switch {
	case isQuestion(text):
		return question
	case statement != nil || question == nil:
		return statement
	case direction == EnglishToPersian || question.note != nil || hasQuestionWord(text):
		return question // The writer left the question mark out.
	}
	return nil
}

func hasQuestionWord(text string) bool {
	for word := range strings.FieldsFuncSeq(text, func(character rune) bool { return !unicode.IsLetter(character) }) {
		if questionWords[word] {
			return true
		}
	}
	return false
}

// splitSentence cuts sentence around its phrases. A phrase matches as the whole sentence or as its last clause.
// An idiom matches as any clause, and in Persian also inside one. The concatenation of the pieces is sentence.
func (t phraseTable) splitSentence(direction Direction, sentence string) []piece {
	if len(t) == 0 {
		return []piece{{text: sentence}}
	}
	if phrase := t.findPhrase(direction, sentence); phrase != nil {
		return []piece{{sentence, phrase}}
	}
	if opener, rest, _ := strings.Cut(sentence, " "); openers[strings.ToLower(opener)] && strings.Contains(rest, " ") {
		if phrase := t.findPhrase(direction, rest); phrase != nil {
			return []piece{{opener + " ", t.findPhrase(direction, opener)}, {rest, phrase}}
		}
	}
	var pieces []piece
	clauses := segment.SplitClauses(sentence)
	for index, clause := range clauses {
		var phrase *phraseEntry
		if len(clauses) > 1 { // A single clause is the sentence, which did not match.
			phrase = t.findPhrase(direction, clause)
		}
		isLastClause := index == len(clauses)-1 && strings.Contains(clause, " ")
		switch {
		case phrase != nil && (phrase.note != nil || isLastClause):
			pieces = append(pieces, piece{clause, phrase})
		case direction == PersianToEnglish:
			pieces = t.appendPersianClause(pieces, clause)
		default:
			pieces = appendUnmatched(pieces, clause)
		}
	}
	if len(pieces) > 1 {
		t.matchRemainingPieces(direction, pieces)
	}
	return pieces
}

// matchRemainingPieces looks up what stands between the phrases of a sentence, such as the greeting before one.
func (t phraseTable) matchRemainingPieces(direction Direction, pieces []piece) {
	for index, piece := range pieces {
		if piece.phrase == nil {
			pieces[index].phrase = t.findPhrase(direction, piece.text)
		}
	}
}

// appendPersianClause finds the idioms of a clause that end with a verb, which makes each a clause of its own even
// where a chat has no punctuation.
func (t phraseTable) appendPersianClause(pieces []piece, clause string) []piece {
	words := strings.SplitAfter(clause, " ")
	unmatchedStart := 0
	for end := 2; end <= len(words); end++ {
		if !persian.IsLikelyVerb(trimFinalMarks(words[end-1])) {
			continue
		}
		first := max(unmatchedStart, end-maxIdiomWordCount)
		keys := make([]string, end-first)
		for index := range keys {
			keys[index] = buildPhraseKey(words[first+index])
		}
		for start := first; start < end-1; start++ {
			phrase := t[phraseKey{PersianToEnglish, strings.Join(keys[start-first:], ""), false}]
			if phrase == nil || phrase.note == nil || isQuestion(clause) && end == len(words) ||
				continuesClause(words[:start]) || end < len(words) && complementVerbs[keys[len(keys)-1]] {
				continue
			}
			for start > unmatchedStart && intensifiers[strings.TrimSpace(words[start-1])] {
				start--
			}
			if start == 1 && words[0] == "من " { // The idiom's verb repeats this subject.
				start = 0
			}
			pieces = appendUnmatched(pieces, strings.Join(words[unmatchedStart:start], ""))
			pieces = append(pieces, piece{strings.Join(words[start:end], ""), phrase})
			unmatchedStart = end
			break
		}
	}
	return appendUnmatched(pieces, strings.Join(words[unmatchedStart:], ""))
}

// continuesClause reports whether an idiom after words would be part of their clause, as in "مرغ و گوشت نمیخورم".
func continuesClause(words []string) bool {
	var previous, beforePrevious string
	for _, word := range words {
		previous, beforePrevious = strings.TrimSpace(word), previous
	}
	joinsNouns := (previous == "و" || previous == "یا") && beforePrevious != "" && !persian.IsLikelyVerb(beforePrevious)
	return joinsNouns || subordinators[previous] || wishWords[previous] || wishWords[beforePrevious]
}

func appendUnmatched(pieces []piece, text string) []piece {
	if last := len(pieces) - 1; last >= 0 && pieces[last].phrase == nil {
		pieces[last].text += text
		return pieces
	}
	if text == "" {
		return pieces
	}
	return append(pieces, piece{text: text})
}
