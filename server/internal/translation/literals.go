package translation

import (
	"regexp"
	"strings"
	"unicode"

	"hamzaban.app/server/internal/translation/placeholder"
)

// minWordByteCount excludes units and symbols such as mg, μ and Ω, which a translation may spell out.
const minWordByteCount = 3

var (
	codePattern = regexp.MustCompile(strings.Join([]string{
		`\b[A-Z]{2}\d{2}(?: [A-Z\d]{4}){2,}(?: \d{1,3})?\b`, // an IBAN
		`\b[A-Za-z]{2,}\d[A-Za-z\d]*`,                       // a booking code or a password
		`\*\d[\d*]*#`,                                       // a USSD code
		`[¥₹₩₽]\d(?:[\d,.]*\d)?`,                            // a currency that package quantity lacks
	}, "|"))
	// bloodTypePattern has the letters in group 1. The text before them excludes the article of "A positive result".
	bloodTypePattern = regexp.MustCompile(`[a-z]:? (AB|[ABO])[ -](?:posi|nega)tive`)
	latinRunPattern  = regexp.MustCompile(`\p{Latin}+(?:[ '-]\p{Latin}+)*`)
	// nonLatinRunPattern matches adjacent words of any script but Latin.
	nonLatinRunPattern = regexp.MustCompile(`[^\PL\p{Latin}](?:\p{Mn}|[ \x{200C}]?[^\PL\p{Latin}])*`)
)

// findLiterals returns the parts of sentence that a translation must have unchanged: codes, blood types, and words
// that are not in the source's script. The models usually copy them, so they become codes only in a retry.
func findLiterals(direction Direction, sentence string) []placeholder.Substitution {
	var literals []placeholder.Substitution
	appendMatches := func(pattern *regexp.Regexp, group, minLength int) {
		for _, match := range pattern.FindAllStringSubmatchIndex(sentence, -1) {
			if start, end := match[2*group], match[2*group+1]; end-start >= minLength {
				literals = append(literals, placeholder.Substitution{Start: start, End: end, Text: sentence[start:end]})
			}
		}
	}
	// Each condition keeps a regular expression, which is slow, away from ordinary sentences.
	if hasPrefixedDigit(sentence) {
		appendMatches(codePattern, 0, 1)
	}
	if direction == PersianToEnglish {
		if strings.ContainsFunc(sentence, isASCIILetter) {
			appendMatches(latinRunPattern, 0, minWordByteCount)
		}
		return literals
	}
	if strings.Contains(sentence, "positive") || strings.Contains(sentence, "negative") {
		appendMatches(bloodTypePattern, 1, 1)
	}
	if strings.ContainsFunc(sentence, isNonLatinLetter) {
		appendMatches(nonLatinRunPattern, 0, minWordByteCount)
	}
	return literals
}

// hasPrefixedDigit reports whether a digit of text directly follows a letter or a symbol other than $.
func hasPrefixedDigit(text string) bool {
	for offset := 1; offset < len(text); offset++ {
		if previous := text[offset-1]; '0' <= text[offset] && text[offset] <= '9' && (previous >= 'A' || previous == '*') {
			return true
		}
	}
	return false
}

func isASCIILetter(character rune) bool {
	return character <= unicode.MaxASCII && unicode.IsLetter(character)
}

func isNonLatinLetter(character rune) bool {
	return character > unicode.MaxASCII && unicode.IsLetter(character) && !unicode.Is(unicode.Latin, character)
}
