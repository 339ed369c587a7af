package segment_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/go-cmp/cmp"

	"hamzaban.app/server/internal/textnorm"
	"hamzaban.app/server/internal/translation/placeholder"
	"hamzaban.app/server/internal/translation/segment"
)

func listSentences(text string) []string {
	var spans placeholder.Table
	var sentences []string
	for _, current := range segment.Split(spans.Protect(text)) {
		if current.IsSentence {
			sentences = append(sentences, spans.Restore(current.Text))
		}
	}
	return sentences
}

func TestSplit(t *testing.T) {
	tests := []struct {
		name, text string
		// expected has | between sentences.
		expected string
	}{
		{"splits at the Persian question mark", "سلام. حال شما چطور است؟ من خوبم.", "سلام.|حال شما چطور است؟|من خوبم."},
		{"splits where the space is missing", "سلام.خوبی؟من رسیدم", "سلام.|خوبی؟|من رسیدم"},
		{"splits a chat in lower case", "ok. see you there! bye", "ok.|see you there!|bye"},
		{"keeps a title with its name", "Dr. Smith met Mrs. Lee. They left.", "Dr. Smith met Mrs. Lee.|They left."},
		{"keeps decimals and initials", "J. K. Lee paid 3.50 for No. 5.", "J. K. Lee paid 3.50 for No. 5."},
		{"keeps an abbreviation inside a sentence", "The U.S. Embassy opens at 9 a.m. daily.", "The U.S. Embassy opens at 9 a.m. daily."},
		{"splits after an abbreviation that ends a sentence", "Come at 5 p.m. We leave early.", "Come at 5 p.m.|We leave early."},
		{"tells Street from Saint", "I live at 5 Baker St. It faces St. Paul's.", "I live at 5 Baker St.|It faces St. Paul's."},
		{"keeps a Persian abbreviation", "در سال 550 ق.م. ساخته شد.", "در سال 550 ق.م. ساخته شد."},
		{"keeps a file name and a URL", "Open notes.txt at https://a.org/b?c=D.E now.", "Open notes.txt at https://a.org/b?c=D.E now."},
		{"keeps a quotation with its speaker", `"Why?" he asked. "No." She left.`, `"Why?" he asked.|"No."|She left.`},
		{"splits at an emoji that stands for a period", "Great trip 😍 see you soon 🎉", "Great trip|see you soon"},
		{"keeps an emoji that stands for a word", "We had 🍕 for dinner", "We had 🍕 for dinner"},
		{"joins a hard-wrapped sentence", "The night train to the coast\nleaves from the second platform.", "The night train to the coast leaves from the second platform."},
		{"joins a hard-wrapped Persian sentence", "قطار شب به سمت ساحل\nاز سکوی دوم حرکت می\u200Cکند.", "قطار شب به سمت ساحل از سکوی دوم حرکت می\u200Cکند."},
		{"joins a line that ends with an article", "I went to the\nBazaar", "I went to the Bazaar"},
		{"keeps the lines of a chat apart", "are you coming tonight\ni will be late", "are you coming tonight|i will be late"},
		{"keeps Persian lines that end with a verb apart", "من الان به هتل رسیدم\nتو کی میای؟", "من الان به هتل رسیدم|تو کی میای؟"},
		{"keeps a short Persian line apart from a pronoun", "فردا میای بریم بیرون\nمن ساعت 5 آزادم.", "فردا میای بریم بیرون|من ساعت 5 آزادم."},
		{"keeps the lines of speakers apart", "Ali: I am at the station now\nSara: wait there.", "Ali: I am at the station now|Sara: wait there."},
		{"keeps a heading apart from its text", "A short guide to Yazd\nThe city is old and dry.", "A short guide to Yazd|The city is old and dry."},
		{"leaves list markers out of sentences", "Buy:\n- rice\n• eggs\n2. Go left\nb) wait", "Buy:|rice|eggs|Go left|wait"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if diff := cmp.Diff(strings.Split(test.expected, "|"), listSentences(test.text)); diff != "" {
				t.Errorf("sentences differ (-expected +actual):\n%s", diff)
			}
		})
	}
}

func TestSplitCutsALongSentenceAtItsClauses(t *testing.T) {
	sentences := listSentences(strings.Repeat("we walked along the river, ", 40) + "and slept.")

	for _, sentence := range sentences[:len(sentences)-1] {
		if !strings.HasSuffix(sentence, ",") {
			t.Errorf("expected a cut after a comma, actual %q", sentence)
		}
	}
	if len(sentences) < 3 {
		t.Errorf("expected at least 3 parts, actual %d", len(sentences))
	}
}

func FuzzSplit(f *testing.F) {
	for _, seed := range []string{"Dr. A said \"no.\" 😀 Ok\n\n1. x\nthe\nend.", "سلام؟ خوبم.ممنون\n- نان", strings.Repeat("آ", 900), strings.Repeat("a, ", 300), "\xff. \xfe"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		var spans placeholder.Table
		text := textnorm.NormalizeText(spans.Protect(input))
		var joined strings.Builder
		for _, current := range segment.Split(text) {
			joined.WriteString(current.Text)
			isTooLong := utf8.RuneCountInString(current.Text) > segment.MaxSentenceLength
			if current.Text == "" || current.IsSentence && (isTooLong || strings.Contains(current.Text, "\n")) {
				t.Errorf("invalid segment %+v", current)
			}
		}
		actual := joined.String()
		if strings.ReplaceAll(actual, "\n", " ") != strings.ReplaceAll(text, "\n", " ") || strings.Count(actual, "\n\n") != strings.Count(text, "\n\n") {
			t.Errorf("expected the text and paragraphs of %q, actual %q", text, actual)
		}
	})
}
