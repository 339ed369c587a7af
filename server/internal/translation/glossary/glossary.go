// Package glossary corrects the words that the models get wrong wherever they occur.
//
// terms.tsv holds names, such as dishes, with a fixed translation. rewrites.tsv holds informal spellings and the
// standard wording that an engine gets instead. In both, | separates the spellings of a cell; the first is written.
package glossary

import (
	_ "embed"
	"slices"
	"strings"
	"unicode"

	"hamzaban.app/server/internal/translation/persian"
	"hamzaban.app/server/internal/translation/placeholder"
)

var (
	//go:embed terms.tsv
	termTable string
	//go:embed rewrites.tsv
	rewriteTable string

	// entries maps the first word of a spelling to its entries, longest first.
	entries = indexEntries()
)

type entry struct {
	words     []word
	text      string
	isRewrite bool
}

// word is a run of letters and apostrophes, in lower case.
type word struct {
	text       string
	start, end int
}

func indexEntries() map[string][]entry {
	index := map[string][]entry{}
	addEntries := func(spellings, replacements string, isRewrite bool) {
		text, _, _ := strings.Cut(replacements, "|")
		for spelling := range strings.SplitSeq(spellings, "|") {
			// Writers often leave the ZWNJ out.
			for _, variant := range slices.Compact([]string{spelling, strings.ReplaceAll(spelling, persian.ZWNJ, "")}) {
				words := splitWords(variant)
				index[words[0].text] = append(index[words[0].text], entry{words, text, isRewrite})
			}
		}
	}
	for _, row := range splitRows(termTable) {
		addEntries(row[0], row[1], false)
		addEntries(row[1], row[0], false)
	}
	for _, row := range splitRows(rewriteTable) {
		addEntries(row[0], row[1], true)
	}
	for _, candidates := range index {
		slices.SortStableFunc(candidates, func(a, b entry) int { return len(b.words) - len(a.words) })
	}
	return index
}

// splitRows returns the cells of each row of table after its header.
func splitRows(table string) [][]string {
	var rows [][]string
	for line := range strings.Lines(table) {
		rows = append(rows, strings.Split(strings.TrimSpace(line), "\t"))
	}
	return rows[1:]
}

func splitWords(text string) []word {
	words := make([]word, 0, len(text)/4)
	start := -1
	for offset, character := range text + " " {
		isLetter := persian.IsLetter(character) || unicode.IsLetter(character) || character == '\'' && start >= 0
		if isLetter && start < 0 {
			start = offset
		} else if !isLetter && start >= 0 {
			words = append(words, word{strings.ToLower(text[start:offset]), start, offset})
			start = -1
		}
	}
	return words
}

// FindSubstitutions returns the terms and rewrites of sentence whose first letter passes isSourceLetter.
func FindSubstitutions(sentence string, isSourceLetter func(rune) bool) []placeholder.Substitution {
	var substitutions []placeholder.Substitution
	words := splitWords(sentence)
	for index := 0; index < len(words); index++ {
		for _, entry := range entries[words[index].text] {
			end := index + len(entry.words)
			if end > len(words) || !matchesWords(sentence, words[index:end], entry.words) || !strings.ContainsFunc(words[index].text, isSourceLetter) {
				continue
			}
			substitutions = append(substitutions, placeholder.Substitution{
				Start: words[index].start, End: words[end-1].end, Text: entry.text, IsVisible: entry.isRewrite,
			})
			index = end - 1
			break
		}
	}
	return substitutions
}

// matchesWords also requires that the words are whole and adjacent: "U.S." holds no "u".
func matchesWords(sentence string, words, expected []word) bool {
	for index, word := range words {
		if word.text != expected[index].text || index > 0 && strings.Trim(sentence[words[index-1].end:word.start], " -"+persian.ZWNJ) != "" {
			return false
		}
	}
	first, last := words[0], words[len(words)-1]
	isInitial := first.end-first.start == 1 && sentence[first.start:first.end] != first.text
	return !isInitial && !strings.HasSuffix(sentence[:first.start], persian.ZWNJ) && !isCompoundStart(sentence[last.end:])
}

// isCompoundStart reports whether rest, the text after a word, joins another word or a number to it.
func isCompoundStart(rest string) bool {
	return strings.HasPrefix(rest, persian.ZWNJ) || len(rest) > 1 && strings.ContainsRune(".-/", rune(rest[0])) && rest[1] != ' ' && rest[1] != '.'
}
