package quantity

import (
	"regexp"
	"strconv"
	"strings"

	"hamzaban.app/server/internal/textnorm"
)

// Language is the language in which a quantity is written out.
type Language int

// The supported languages.
const (
	English Language = iota
	Persian
)

const maxDayOfMonth = 31

var (
	separatorReplacer = strings.NewReplacer("٫", ".", "٬", ",")
	// persianGroupsPattern matches thousands that Persian writers separate with a period, a slash or their own comma.
	persianGroupsPattern = regexp.MustCompile(`\b[1-9]\d{0,2}(?:(?:[./،]\d{3})+ ?(?:توم|ریال)|(?:[./،]\d{3})*[./،]000\b|(?:،\d{3})+\b|(?:\.\d{3}){2}(?:[^.\d]|$))`)
	// slashDecimalPattern matches the Persian decimal slash, which only a unit tells from a fraction or a date.
	slashDecimalPattern   = regexp.MustCompile(`(?:^|[^\d/])\d+/\d{1,2} ?(?:میلی|میکرو|هزار|درصد|٪|%|کیلو|گرم|لیتر|متر|سانت|درجه|دلار|یورو|سی.?سی)`)
	commonFractionPattern = regexp.MustCompile(`(?:^|\D)(?:1/[234]|2/3|3/4)\D`)
)

// NormalizeDigits writes every number of text with ASCII digits, a decimal point and commas between thousands.
func NormalizeDigits(text string, language Language) string {
	text = textnorm.ConvertDigitsToASCII(text)
	if !strings.ContainsAny(text, "0123456789") {
		return text
	}
	text = separatorReplacer.Replace(text)
	if language == English || !hasSeparatedDigits(text) {
		return text
	}
	text = replaceWholeNumbers(text, persianGroupsPattern, strings.NewReplacer(".", ",", "/", ",", "،", ",").Replace)
	return slashDecimalPattern.ReplaceAllStringFunc(text, func(match string) string {
		if commonFractionPattern.MatchString(match) {
			return match
		}
		return strings.Replace(match, "/", ".", 1)
	})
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

// Format writes q in language, with its number in digits.
func (q Quantity) Format(language Language) string {
	number := q.digits
	if scale := q.amount.scale; scale.value >= million || q.keepsScale {
		number = formatValue(q.amount.value/scale.value) + " " + choose(language, scale.english, scale.persian)
	}
	if q.unit == nil {
		return number
	}
	name := choose(language, q.unit.english, q.unit.persian)
	switch {
	case q.kind == noNumber:
		return name
	case q.unit.isMonth() && (q.amount.value > maxDayOfMonth || language == English && q.unit.kind == gregorianMonth):
		return name + " " + number
	case q.unit.kind == dayPeriod && language == Persian:
		name = namePersianDayPeriod(q.unit, q.getHour())
	case q.value == "1":
		name = strings.TrimSuffix(strings.Replace(name, "inches", "inch", 1), "s")
	}
	return number + " " + name
}

func choose(language Language, english, persian string) string {
	if language == English {
		return english
	}
	return persian
}

// formatValue rounds to maxExactDigits first, so that 1.1 million is 1100000.
func formatValue(value float64) string {
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(value, 'g', maxExactDigits, 64), 64)
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}

// groupDigits puts commas between the thousands of the decimal number value.
func groupDigits(value string) string {
	whole, _, _ := strings.Cut(value, ".")
	for offset := len(whole) - 3; offset > 0; offset -= 3 {
		value = value[:offset] + "," + value[offset:]
	}
	return value
}
