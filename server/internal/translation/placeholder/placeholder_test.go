package placeholder_test

import (
	"slices"
	"testing"

	"hamzaban.app/server/internal/translation/placeholder"
)

func listSpans(text string) []string {
	var table placeholder.Table
	var spans []string
	for _, character := range table.Protect(text) {
		if placeholder.IsMarker(character) {
			spans = append(spans, table.Restore(string(character)))
		}
	}
	return spans
}

func TestProtect(t *testing.T) {
	tests := []struct {
		name, text string
		expected   []string
	}{
		{"leaves final punctuation out of a URL", "See https://example.org/Map?id=aB7.", []string{"https://example.org/Map?id=aB7"}},
		{"keeps only the brackets that a URL opened", "(see http://a.org/b_(c)).", []string{"http://a.org/b_(c)"}},
		{"ends a URL at a Persian comma", "https://a.ir/تخت_جمشيد، ببین", []string{"https://a.ir/تخت_جمشيد"}},
		{"finds addresses without a scheme", "www.a.museum or t.me/ab or shop.ir", []string{"www.a.museum", "t.me/ab", "shop.ir"}},
		{"finds an e-mail address whole", "Mail a.b+c@d.co.uk!", []string{"a.b+c@d.co.uk"}},
		{"finds mentions and hashtags", "@Tour_Desk: #سفر_۱۴۰۳ #Yazd.", []string{"@Tour_Desk", "#سفر_۱۴۰۳", "#Yazd"}},
		{"keeps an emoji sequence whole", "a👨\u200D👩\u200D👧 b 🇮🇷 1\uFE0F\u20E3", []string{"👨\u200D👩\u200D👧", "🇮🇷", "1\uFE0F\u20E3"}},
		{"separates an emoji from a URL", "http://a.org🎉", []string{"http://a.org", "🎉"}},
		{"finds emoticons and markup", "Use &amp; and <b> :)", []string{"&amp;", "<b>", ":)"}},
		{"finds the attribute of a tag", `<a href="https://a.org">Go</a>`, []string{`href="https://a.org">`, "</a>"}},
		{"finds names with an underscore", "Tehran_2024, my_notes.pdf, _not_", []string{"Tehran_2024", "my_notes.pdf"}},
		{"protects a user's character from the markers' plane", "a \U000F0000", []string{"\U000F0000"}},
		{"ignores ordinary punctuation", "Room #12 at 9:30, e.g. C# or 3<4.", nil},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := listSpans(test.text); !slices.Equal(test.expected, actual) {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestEncodeGivesAdjacentMarkersOneCode(t *testing.T) {
	var table placeholder.Table
	const expected = "Ask ZX1 about ZX2"

	actual, _ := placeholder.Encode(table.Protect("Ask @a about #b #c"), nil)

	if actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestEncodeProtectsTextThatLooksLikeACode(t *testing.T) {
	const expected = "My ZX10 is red"
	encoded, codes := placeholder.Encode(expected, nil)

	if actual, _ := codes.Decode(encoded); actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestDecode(t *testing.T) {
	tests := []struct {
		name, translation, expected string
		expectedLost                []string
	}{
		{"follows the translation's order", "ZX2 then ZX1", "second then first", nil},
		{"reads a code that the model spelled out", "زد ایکس 1 و zx-2", "first و second", nil},
		{"drops the article that the model adds", "Ask the ZX1 or ZX2", "Ask first or second", nil},
		{"drops repeated and unknown codes", "ZX1 ZX1 ZX2 ZX7", "first second", nil},
		{"reports a code that is missing", "only ZX2", "only second", []string{"first"}},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual, actualLost := placeholder.Codes{"first", "second"}.Decode(test.translation)
			if actual != test.expected || !slices.Equal(test.expectedLost, actualLost) {
				t.Errorf("expected %q and lost %q, actual %q and lost %q", test.expected, test.expectedLost, actual, actualLost)
			}
		})
	}
}
