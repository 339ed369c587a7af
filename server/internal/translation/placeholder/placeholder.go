// Package placeholder carries spans of text through an engine unchanged.
//
// Inside the pipeline a span is one private-use character, its marker, which no text rule alters. An engine sees a
// short code such as ZX1 instead, because the models copy such codes and cannot copy private-use characters.
package placeholder

import (
	"strings"
)

// A marker is firstMarker + kindCount × its index in the Table + its kind.
const (
	firstMarker = 0xF0000
	textKind    = 0
	emojiKind   = 1
	kindCount   = 2
)

// Table holds the spans of one text, up to 65,536 of them. The zero value is ready for use.
type Table struct {
	spans []string
}

// IsMarker reports whether character stands for a span.
func IsMarker(character rune) bool {
	return character >= firstMarker
}

// IsEmojiMarker reports whether character stands for a run of emoji.
func IsEmojiMarker(character rune) bool {
	return IsMarker(character) && character%kindCount == emojiKind
}

// Add returns a new marker that Restore replaces with span.
func (t *Table) Add(span string) string {
	return t.add(span, textKind)
}

func (t *Table) add(span string, kind rune) string {
	t.spans = append(t.spans, span)
	return string(firstMarker + kindCount*rune(len(t.spans)-1) + kind)
}

// Restore replaces each marker of t in text with its span.
func (t *Table) Restore(text string) string {
	if len(t.spans) == 0 {
		return text
	}
	var restored strings.Builder
	for _, character := range text {
		if index := int(character-firstMarker) / kindCount; IsMarker(character) && index < len(t.spans) {
			restored.WriteString(t.spans[index])
		} else {
			restored.WriteRune(character)
		}
	}
	return restored.String()
}
