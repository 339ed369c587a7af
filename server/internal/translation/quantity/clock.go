package quantity

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

var (
	clockPattern = regexp.MustCompile(`^0?(\d{1,2})[:.]([0-5]\d)$`)
	// clockPrefixes maps the words before an hour to the minutes that they add.
	clockPrefixes = map[string][]struct {
		tokens  []string
		minutes int
	}{
		"half":    {{[]string{"half", "past"}, 30}},
		"quarter": {{[]string{"quarter", "past"}, 15}, {[]string{"quarter", "after"}, 15}, {[]string{"quarter", "to"}, -15}},
		"a":       {{[]string{"a", "quarter", "past"}, 15}, {[]string{"a", "quarter", "to"}, -15}},
		"یک":      {{[]string{"یک", "ربع", "به"}, -15}},
		"یه":      {{[]string{"یه", "ربع", "به"}, -15}},
	}
)

// readClock reads a time of day with minutes, in digits or in words, and returns it as H:MM.
func (p *parser) readClock(index int) (clock string, next int) {
	if first := p.getToken(index); first.hasDigits() && !first.isInteger() {
		// 9.30 is a time only before a day period.
		if match := clockPattern.FindStringSubmatch(first.text); match != nil && (strings.Contains(first.text, ":") || p.hasDayPeriod(index+1)) {
			return match[1] + ":" + match[2], index + 1
		}
		return "", index
	}
	for _, prefix := range clockPrefixes[p.getText(index)] {
		if hour, end := p.readHour(index + len(prefix.tokens)); hour > 0 && p.hasTokens(index, prefix.tokens...) {
			return formatClock(hour, prefix.minutes), end
		}
	}
	if clock, end := p.readMinutesBeforeHour(index); end > index {
		return clock, end
	}
	hour, end := p.readHour(index)
	if hour == 0 {
		return "", index
	}
	minutes, end := p.readMinutes(end)
	if minutes == 0 || !p.followsClockWord(index) && !p.hasDayPeriod(end) || scaleWords[p.getText(end)].value > 0 {
		return "", index
	}
	if form, _ := p.readUnit(end); form.unit != nil && form.unit.kind != dayPeriod {
		return "", index
	}
	return formatClock(hour, minutes), end
}

// readMinutesBeforeHour reads "twenty past seven", "at ten to six" and "ساعت ده دقیقه به شش".
func (p *parser) readMinutesBeforeHour(index int) (clock string, next int) {
	group, end := p.readGroup(index)
	minutes := int(group.value)
	if minutes == 0 || minutes > 25 || minutes%5 != 0 || group.isOrdinal {
		return "", index
	}
	hasMinuteWord := p.getText(end) == "minutes" || p.getText(end) == "دقیقه"
	if hasMinuteWord {
		end++
	}
	hour, next := p.readHour(end + 1)
	if form, _ := p.readUnit(next); hour == 0 || form.unit != nil && form.unit.kind != dayPeriod {
		return "", index
	}
	switch p.getText(end) {
	case "past":
		return formatClock(hour, minutes), next
	case "to", "به":
		// "At five to ten" and "at 10 to 6" can be ranges.
		if p.followsClockWord(index) && (hasMinuteWord || minutes > hour && !p.getToken(index).hasDigits()) {
			return formatClock(hour, -minutes), next
		}
	}
	return "", index
}

// readHour returns 0 unless the token at index is an hour.
func (p *parser) readHour(index int) (hour, next int) {
	word := numberWords[p.getText(index)]
	if p.getToken(index).isInteger() {
		word.value, _ = strconv.ParseFloat(p.getText(index), 64)
	}
	if word.value < 1 || word.value > 23 || word.isOrdinal || p.isArticle(index) {
		return 0, index
	}
	return int(word.value), index + 1
}

// readMinutes reads the end of "هشت و نیم", "8 و ربع", "8 و 20 دقیقه" and "seven thirty".
func (p *parser) readMinutes(index int) (minutes, next int) {
	switch {
	case p.hasTokens(index, "و", "نیم"):
		return 30, index + 2
	case p.hasTokens(index, "و", "ربع"):
		return 15, index + 2
	case p.getText(index) == "و":
		if group, end := p.readGroup(index + 1); group.value < 60 && p.getText(end) == "دقیقه" {
			return int(group.value), end + 1
		}
	case !isPersian(p.getText(index)):
		if group, end := p.readGroupWords(index); group.value >= 10 && group.value < 60 && !group.isOrdinal {
			return int(group.value), end
		}
	}
	return 0, index
}

func (p *parser) followsClockWord(index int) bool {
	previous := p.getText(index - 1)
	return previous == "ساعت" || previous == "at"
}

func (p *parser) hasDayPeriod(index int) bool {
	form, _ := p.readUnit(index)
	return form.unit == beforeNoon || form.unit == afterNoon
}

func formatClock(hour, minutes int) string {
	if minutes < 0 {
		hour, minutes = hour-1, minutes+60
	}
	if hour == 0 {
		hour = 12
	}
	return fmt.Sprintf("%d:%02d", hour, minutes)
}

// resolveDayPeriod returns the half of the day that period means at hour, or nil when hour is not an hour.
func resolveDayPeriod(period *unit, hour int) *unit {
	switch {
	case hour > 24:
		return nil
	case period != night:
		return period
	case hour == 12 || hour < 5:
		return beforeNoon
	}
	return afterNoon
}

// namePersianDayPeriod returns the usual word for period at hour.
func namePersianDayPeriod(period *unit, hour int) string {
	switch {
	case period == beforeNoon && (hour == 12 || hour < 4):
		return "بامداد"
	case period == afterNoon && hour == 12:
		return "ظهر"
	case period == afterNoon && hour%12 >= 8:
		return night.persian
	}
	return period.persian
}
