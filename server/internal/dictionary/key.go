package dictionary

import (
	"slices"
	"strings"
	"unicode"

	"hamzaban.app/server/internal/textnorm"
)

// BuildLookupKey returns the search key of word without spaces and punctuation, so that "e-mail" finds "email" and a
// space finds a ZWNJ. An inner apostrophe stays, since "we'll" is not "well".
func BuildLookupKey(word string) string {
	key := strings.Map(func(character rune) rune {
		switch {
		case character == '\'' || character == '’':
			return '\''
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return character
		default:
			return -1
		}
	}, textnorm.BuildSearchKey(word))
	return strings.Trim(key, "'")
}

var homophoneReplacer = strings.NewReplacer(
	"ph", "f", "c", "s", "k", "s", "q", "s", "x", "s", "z", "s",
	"ص", "س", "ث", "س", "ذ", "ز", "ض", "ز", "ظ", "ز", "ط", "ت", "غ", "ق", "ح", "ه", "ع", "ا", "ئ", "ی",
)

// BuildSoundKey returns a key that lookupKey shares with its usual misspellings. It folds letters that can sound
// alike, and drops repeated letters and the English vowels after the first letter.
func BuildSoundKey(lookupKey string) string {
	var letters []rune
	for index, letter := range homophoneReplacer.Replace(lookupKey) {
		if index == 0 || !strings.ContainsRune("aeiouy'", letter) {
			letters = append(letters, letter)
		}
	}
	return string(slices.Compact(letters))
}

// foldSpelling returns the form in which two spellings of one headword are equal. It tells apart what a lookup key
// does not, such as "set up" and "setup".
func foldSpelling(word string) string {
	return strings.ToLower(textnorm.NormalizeText(word))
}
