// Package wordset holds the word lists of the text rules.
package wordset

import "strings"

// Set is a set of words.
type Set map[string]bool

// New returns the set of the whitespace-separated words of list.
func New(list string) Set {
	set := Set{}
	for word := range strings.FieldsSeq(list) {
		set[word] = true
	}
	return set
}
