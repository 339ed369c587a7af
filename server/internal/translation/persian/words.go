// Package persian holds the rules of Persian spelling, punctuation and verb forms that the pipeline needs.
package persian

import (
	"strings"

	"hamzaban.app/server/internal/translation/wordset"
)

// ZWNJ is the zero-width non-joiner, the Persian half-space.
const ZWNJ = "\u200C"

var (
	// listedVerbs holds the forms of the light verbs and the commonest other verbs that lack the prefix می.
	listedVerbs = wordset.New(
		conjugateStems(`بود شد کرد داشت داد زد گرفت رفت آمد اومد گفت دید خورد خرید رسید آورد برد ماند موند گذاشت خواست توانست
			تونست دانست افتاد نشست نوشت خواند شنید فرستاد کشید برگشت یافت ساخت گذشت هست نیست`, "م ی یم ید ین ند ن ه ه\u200Cام ه\u200Cاند") +
			conjugateStems(`دار کن باش`, `م ی د ه یم ید ین ند ن`) +
			`است شود بشه شه بده بدهید بدید بدین بیا بیایید بیاید بیام برو برم بریم بروید بزن بزنید بگو بگیر بگیرید بخر بخور
			بخورید ببین بفرست بیار بیاورید کجاست چیست چیه کیه چنده چطوره خوبه`)
	// miNouns start like the prefix می and end like a verb.
	miNouns = wordset.New(`میوه میدان میدون میان میهمان میهن میلیون میلیارد میزان میزبان میانه میلادی میلی میخانه میمون میانگین`)
)

// IsLetter reports whether character is a letter of the Persian script.
func IsLetter(character rune) bool {
	return '\u0621' <= character && character <= '\u064A' || '\u066E' <= character && character <= '\u06D3'
}

// IsLikelyVerb reports whether word looks like a finite verb. A Persian clause normally ends with one.
func IsLikelyVerb(word string) bool {
	positive := strings.TrimPrefix(word, "ن")
	if strings.HasPrefix(positive, "می") {
		return hasVerbEnding(word) && !miNouns[word]
	}
	return listedVerbs[word] || listedVerbs[positive]
}

// conjugateStems lists each of stems alone and with each of endings. All three lists are separated by whitespace.
func conjugateStems(stems, endings string) string {
	var forms strings.Builder
	for stem := range strings.FieldsSeq(stems) {
		forms.WriteString(stem + " ")
		for ending := range strings.FieldsSeq(endings) {
			forms.WriteString(stem + ending + " ")
		}
	}
	return forms.String()
}

// hasVerbEnding reports whether word ends with a letter that a written or spoken verb can end with.
func hasVerbEnding(word string) bool {
	return strings.TrimRight(word, "میدتنهش") != word
}
