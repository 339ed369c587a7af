package quantity

import (
	"strconv"
	"strings"
)

// Language is the language in which a quantity is written out.
type Language int

// The supported languages.
const (
	English Language = iota
	Persian
)

const maxDayOfMonth = 31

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
