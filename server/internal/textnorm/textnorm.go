// Package textnorm normalizes Persian and English text. It is the twin of the app's normalization module, and both
// are tested against tests/vectors/text-normalization.json.
package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// NormalizeText prepares text for translation.
func NormalizeText(text string) string {
	lines := strings.Split(strings.ReplaceAll(text, "\r\n", "\n"), "\n")
	for index, line := range lines {
		lines[index] = strings.Join(strings.Fields(line), " ")
	}
	return strings.NewReplacer("ي", "ی", "ى", "ی", "ك", "ک").Replace(strings.TrimSpace(strings.Join(lines, "\n")))
}

// BuildSearchKey returns the form of text that search and dictionary lookup compare.
func BuildSearchKey(text string) string {
	return strings.Map(func(character rune) rune {
		if character == '\u200C' || unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFC.String(NormalizeText(text)))
}
