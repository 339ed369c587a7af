// Package persian holds the rules of Persian spelling, punctuation and verb forms that the pipeline needs.
package persian

import (
	"strings"

	"hamzaban.app/server/internal/translation/wordset"
)

// ZWNJ is the zero-width non-joiner, the Persian half-space.
const ZWNJ = "\u200C"

var (
	// pastStems are those of the light verbs and of the commonest other verbs, and the stems of "to be" and "to have".
	pastStems = wordset.New(`بود شد کرد داشت داد زد گرفت رفت آمد اومد گفت دید خورد خرید رسید آورد برد ماند موند گذاشت
		خواست توانست تونست دانست افتاد نشست نوشت خواند شنید فرستاد کشید برگشت یافت ساخت گذشت هست نیست`)
	presentStems = wordset.New(`دار کن باش`)
	// otherVerbs are common forms that no stem above produces.
	otherVerbs = wordset.New(`است شود بشه شه بده بدهید بدید بدین بیا بیایید بیاید بیام برو برم بریم بروید بزن بزنید بگو بگیر
		بگیرید بخر بخور بخورید ببین بفرست بیار بیاورید کجاست چیست چیه کیه چنده چطوره خوبه`)
	pastEndings    = []string{"", "م", "ی", "یم", "ید", "ین", "ند", "ن", "ه", "ه" + ZWNJ + "ام", "ه" + ZWNJ + "اند"}
	presentEndings = []string{"", "م", "ی", "د", "ه", "یم", "ید", "ین", "ند", "ن"}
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
	return isListedVerb(word) || isListedVerb(positive)
}

func isListedVerb(word string) bool {
	return otherVerbs[word] || hasStem(word, pastStems, pastEndings) || hasStem(word, presentStems, presentEndings)
}

func hasStem(word string, stems wordset.Set, endings []string) bool {
	for _, ending := range endings {
		if stem, ok := strings.CutSuffix(word, ending); ok && stems[stem] {
			return true
		}
	}
	return false
}

// hasVerbEnding reports whether word ends with a letter that a written or spoken verb can end with.
func hasVerbEnding(word string) bool {
	return strings.TrimRight(word, "میدتنهش") != word
}
