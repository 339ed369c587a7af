package webpage

import (
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"pgregory.net/rapid"
)

func TestSplitParts(t *testing.T) {
	for _, test := range []struct {
		name, text string
		expected   []string
	}{
		{"keeps a text of exactly the limit whole", strings.Repeat("🎉", 20), []string{strings.Repeat("🎉", 20)}},
		{"prefers a paragraph end", "One two three.\n\nGo. On and on.", []string{"One two three.", "Go. On and on."}},
		{"cuts a long paragraph at a sentence end", "Hi.\n\nOne two. Three four five.", []string{"Hi.\n\nOne two.", "Three four five."}},
		{"cuts after a Persian question", "ایستگاه کجاست؟ من گم شده\u200Cام.", []string{"ایستگاه کجاست؟", "من گم شده\u200Cام."}},
		{"cuts a long sentence at a space, not a decimal point", "It weighs about 12.50 kilos", []string{"It weighs about", "12.50 kilos"}},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual := SplitParts(test.text, 20); !slices.Equal(actual, test.expected) {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestSplitPartsLosesNothingAndKeepsLimit(t *testing.T) {
	removeSpace := func(text string) string { return strings.Join(strings.Fields(text), "") }
	rapid.Check(t, func(t *rapid.T) {
		text := rapid.StringOf(rapid.RuneFrom([]rune("aب🎉.؟» \n\u200C"))).Draw(t, "text")
		maxLength := rapid.IntRange(1, 12).Draw(t, "maxLength")

		parts := SplitParts(text, maxLength)

		for _, part := range parts {
			if length := utf8.RuneCountInString(part); length == 0 || length > maxLength || !utf8.ValidString(part) {
				t.Fatalf("expected 1 to %d code points, actual %q", maxLength, part)
			}
		}
		if expected, actual := removeSpace(text), removeSpace(strings.Join(parts, "")); actual != expected {
			t.Fatalf("expected %q, actual %q", expected, actual)
		}
	})
}
