package quantity

import (
	"regexp"
	"slices"
	"strings"

	"hamzaban.app/server/internal/textnorm"
)

var (
	separatorReplacer = strings.NewReplacer("٫", ".", "٬", ",")
	// fractionReplacer spells out the fraction characters, which the models join to the digit before them: 1½ becomes 11⁄2.
	fractionReplacer     = strings.NewReplacer("½", "1/2", "¼", "1/4", "¾", "3/4", "⅓", "1/3", "⅔", "2/3", "⅛", "1/8")
	mixedFractionPattern = regexp.MustCompile(`(\d)([½¼¾⅓⅔⅛])`)
	// leadingPointPattern matches a decimal without its zero. The models read ".5 ml" as 5 ml.
	leadingPointPattern = regexp.MustCompile(`(^|[\s($€£])\.(\d)`)
	// trailingMinusPattern matches a negative temperature as Persian writers type it, to show the sign on the left.
	trailingMinusPattern = regexp.MustCompile(`(^|[^\d.,-] )(\d+(?:\.\d+)?)- ?(درجه)`)
	// persianGroupsPattern matches thousands that Persian writers separate with a period, a slash or their own comma.
	persianGroupsPattern = regexp.MustCompile(`\b[1-9]\d{0,2}(?:(?:[./،]\d{3})+ ?(?:توم|ریال)|(?:[./،]\d{3})*[./،]000\b|(?:،\d{3})+\b|(?:\.\d{3}){2}(?:[^.\d]|$))`)
	// slashDecimalPattern matches the Persian decimal slash, which only a zero or a unit tells from a fraction or a date.
	slashDecimalPattern = regexp.MustCompile(`(?:^|[^\d/])(?:\d+/\d{1,2} ?(?:میلیون|میلیارد|میلی|میکرو|هزار|درصد|٪|%|کیلو|گرم|لیتر|متر|سانت|درجه|دلار|یورو|سی.?سی)|0/\d+(?:[^\d/]|$))`)
	// commonFractionPattern matches a fraction of a measure. Before a scale or a percentage, the same digits are a decimal.
	commonFractionPattern = regexp.MustCompile(`(?:^|\D)(?:1/[234]|2/3|3/4) ?(?:میلی$|میکرو|کیلو|گرم|لیتر|متر|سانت|سی)`)

	// solidPricePattern matches a word such as صدهزارتومن. Its groups are the number, the scale, and a currency or و.
	solidPricePattern = regexp.MustCompile(`^(\pL*?)(هزار|میلیون|میلیارد)(و|(?:تومان|تومن|ریال|دلار)[هی]?)?([.,!?؟،]*)$`)
)

// NormalizeDigits writes every number of text with ASCII digits, a decimal point and commas between thousands.
func NormalizeDigits(text string, language Language) string {
	text = textnorm.ConvertDigitsToASCII(text)
	if strings.ContainsFunc(text, isFractionCharacter) {
		text = fractionReplacer.Replace(mixedFractionPattern.ReplaceAllString(text, "$1 $2"))
	}
	if !strings.ContainsAny(text, "0123456789") {
		return text
	}
	text = separatorReplacer.Replace(text)
	if language == Persian && strings.Contains(text, "درجه") {
		text = trailingMinusPattern.ReplaceAllString(text, "$1-$2 $3")
	}
	if !hasSeparatedDigits(text) {
		return text
	}
	if language == English {
		return leadingPointPattern.ReplaceAllString(text, "${1}0.$2")
	}
	text = replaceWholeNumbers(text, persianGroupsPattern, strings.NewReplacer(".", ",", "/", ",", "،", ",").Replace)
	return slashDecimalPattern.ReplaceAllStringFunc(text, func(match string) string {
		if commonFractionPattern.MatchString(match) {
			return match
		}
		return strings.Replace(match, "/", ".", 1)
	})
}

func isFractionCharacter(character rune) bool {
	return '¼' <= character && character <= '¾' || '⅓' <= character && character <= '⅛'
}

// NormalizeNumberWords separates the Persian number words that are typed solid (صدهزارتومن, بیستو پنج), and writes یا
// inside an estimate such as دو سه روز, "two or three days".
func NormalizeNumberWords(sentence string) string {
	words := strings.Split(sentence, " ")
	normalized := slices.Clone(words)
	for index, word := range words {
		stem, hasJoiner := strings.CutSuffix(word, "و")
		switch {
		case hasJoiner && numberWords[stem].value >= 20 && getCardinal(words, index+1) > 0:
			normalized[index] = stem + " و"
		case isEstimate(words, index):
			normalized[index] += " یا"
		case strings.Contains(word, "هزار") || strings.Contains(word, "میلی"):
			normalized[index] = separatePrice(word)
		}
	}
	return strings.Join(normalized, " ")
}

// isEstimate reports whether the word at index and the next are consecutive numbers, and not part of a longer count.
func isEstimate(words []string, index int) bool {
	value := getCardinal(words, index)
	return value >= 2 && value <= 7 && getCardinal(words, index+1) == value+1 && getCardinal(words, index-1) == 0 &&
		index+2 < len(words) && getCardinal(words, index+2) == 0 && !compoundHeads[words[index+2]]
}

// getCardinal returns the value of the word at index, or 0 if there is no cardinal number word.
func getCardinal(words []string, index int) float64 {
	if index < 0 || index >= len(words) {
		return 0
	}
	if word := numberWords[words[index]]; !word.isOrdinal {
		return word.value
	}
	return 0
}

func separatePrice(word string) string {
	match := solidPricePattern.FindStringSubmatch(word)
	if match == nil || match[1] != "" && match[1] != "چند" && numberWords[match[1]].value == 0 {
		return word
	}
	return strings.TrimSpace(strings.Join(match[1:4], " ")) + match[4]
}

// hasSeparatedDigits keeps the regular expressions, which are slow, away from most sentences.
func hasSeparatedDigits(text string) bool {
	for offset := 1; offset < len(text); offset++ {
		before := text[:offset]
		if isDigit(text[offset]) && (strings.HasSuffix(before, ".") || strings.HasSuffix(before, "/") || strings.HasSuffix(before, "،")) {
			return true
		}
	}
	return false
}

// replaceWholeNumbers replaces the matches of pattern that are not the end of a longer number, such as an IP address.
func replaceWholeNumbers(text string, pattern *regexp.Regexp, replace func(string) string) string {
	var replaced strings.Builder
	offset := 0
	for _, match := range pattern.FindAllStringIndex(text, -1) {
		if start := match[0]; start < 2 || !isInnerSeparator(text, start-1) || !isDigit(text[start-2]) {
			replaced.WriteString(text[offset:start])
			replaced.WriteString(replace(text[start:match[1]]))
			offset = match[1]
		}
	}
	return replaced.String() + text[offset:]
}
