package persian_test

import (
	"strings"
	"testing"

	"hamzaban.app/server/internal/translation/persian"
)

func TestStandardizeSpelling(t *testing.T) {
	// In expected, ^ stands for ZWNJ.
	tests := []struct{ name, text, expected string }{
		{"joins the verb prefix", "گوشت نمی خورم و برمی گردم.", "گوشت نمی^خورم و برمی^گردم."},
		{"separates an attached verb prefix", "نمیکنم میوه", "نمی^کنم میوه"},
		{"joins plural and comparative suffixes", "کتاب های بزرگ تر", "کتاب^های بزرگ^تر"},
		{"joins endings after a silent heh", "خانه ای دیده ام", "خانه^ای دیده^ام"},
		{"writes no ZWNJ after a letter that never joins", "شهر ها بلند تر", "شهرها بلندتر"},
		{"leaves the month of May apart", "ماه می امسال و 5 می به تهران", "ماه می امسال و 5 می به تهران"},
		{"leaves spelled letters apart", "بی بی سی و سی آی ای", "بی بی سی و سی آی ای"},
		{"does not join across punctuation", "کتاب، ها", "کتاب، ها"},
		{"contracts the first person object", "من را ببین، دشمن را نه", "مرا ببین، دشمن را نه"},
		{"restores tanwin and hamza once", "لطفا تایید کنید، لطفاً", "لطفاً تأیید کنید، لطفاً"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := strings.ReplaceAll(persian.StandardizeSpelling(test.text), persian.ZWNJ, "^"); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestLocalizePunctuation(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"writes Persian marks", `گفت, "چرا?"; رفت`, "گفت، «چرا؟»؛ رفت"},
		{"drops the English comma before and", "چای، نان، و پنیر", "چای، نان و پنیر"},
		{"keeps the comma of a number", "250,000 تومان, نقد", "250,000 تومان، نقد"},
		{"keeps an unpaired quotation mark", `صفحه 12" است`, `صفحه 12" است`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := persian.LocalizePunctuation(test.text); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestIsLikelyVerbTellsVerbsFromNouns(t *testing.T) {
	for word, expected := range map[string]bool{"نمی\u200Cروم": true, "رسیدیم": true, "نداره": true, "است": true, "میوه": false, "ساحل": false} {
		if actual := persian.IsLikelyVerb(word); actual != expected {
			t.Errorf("%s: expected %t, actual %t", word, expected, actual)
		}
	}
}
