// Package quantity finds the numbers, prices, doses, times, dates and phone numbers of an English or Persian sentence,
// and compares those of a source with those of its translation.
package quantity

import (
	"strconv"
	"strings"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/wordset"
)

type numberKind int

const (
	// noNumber is the kind of a unit that stands alone and must still be kept, such as "in tomans".
	noNumber numberKind = iota
	amountNumber
	clockNumber
	// literalNumber is compared as text: a date, a fraction, a version, a code with leading zeros.
	literalNumber
	phoneNumber
)

const (
	minPhoneDigitCount = 7
	// minCardDigitCount is the length from which groups that spaces separate are one number, whatever their first digit.
	minCardDigitCount = 10
)

var (
	ordinalSuffixes = wordset.New(`st nd rd th ام م`)
	rangeWords      = wordset.New(`- – to or and تا یا الی و`)
	minusSigns      = wordset.New(`- − minus منفی منهای`)
	// vagueCounts make the hundred or the scale after them no number: "a few thousand" is not 1,000.
	vagueCounts = wordset.New(`few several many hundred چند چندین چندصد دهها صدها هزاران صد`)
	// doseNouns make the "half" before them a quantity that a translation must keep.
	doseNouns = wordset.New(`tablet pill capsule teaspoon tablespoon spoon dose قرص کپسول قاشق پیمانه آمپول دوز`)
	// compoundHeads form a word that is no quantity with a Persian number before them: سه شنبه is Tuesday.
	compoundHeads = wordset.New(`شنبه باره راه چرخه چندان جانبه طرفه گانه قلو`)
)

// Quantity is a number with its unit.
type Quantity struct {
	// Start and End are the byte offsets of the quantity, unit included, in its sentence.
	Start, End int

	kind numberKind
	// value is the canonical form that is compared. alternateValue is a second valid reading, or empty.
	value, alternateValue string
	// digits is the number as it is written in a translation.
	digits string
	amount amount
	unit   *unit
	// isSpelled is true when the number starts with a word, and isDigitsOnly when it is an amount without any word.
	isSpelled, isDigitsOnly bool
	// isOptional is true when a translation may leave the number out, as with "one" and "first".
	isOptional bool
	// isRangeStart is true for the first number of "5 to 10 dollars", which shares the unit of the second.
	isRangeStart bool
	// keepsScale is true for the end of a range such as "2 to 3 thousand", whose scale serves both numbers.
	keepsScale bool
}

// Sentence is a text with its quantities.
type Sentence struct {
	text       string
	quantities []Quantity
	// units holds every unit that the text names, and detachedUnits those that it names without a number.
	units, detachedUnits map[*unit]bool
}

// Parse finds the quantities of text, whose digits NormalizeDigits has normalized.
func Parse(text string) Sentence {
	p := &parser{text: text, tokens: tokenize(text)}
	sentence := Sentence{text: text}
	for index := 0; index < len(p.tokens); {
		form, afterUnit := p.readUnit(index)
		quantity, next := p.readQuantity(index, form.unit, afterUnit)
		switch {
		case next > index:
			sentence.appendQuantity(quantity)
		case afterUnit > index && !form.needsNumber:
			next = afterUnit
			sentence.appendQuantity(Quantity{Start: p.tokens[index].start, End: p.tokens[next-1].end, unit: form.unit})
		default:
			next = index + 1
		}
		index = next
	}
	return sentence
}

func (s *Sentence) appendQuantity(quantity Quantity) {
	if quantity.unit != nil {
		if s.units == nil {
			s.units, s.detachedUnits = map[*unit]bool{}, map[*unit]bool{}
		}
		s.units[quantity.unit] = true
		s.detachedUnits[quantity.unit] = s.detachedUnits[quantity.unit] || quantity.kind == noNumber
	}
	if quantity.kind == noNumber && quantity.unit.kind != localCurrency && quantity.unit.kind != iranianMonth {
		return
	}
	if count := len(s.quantities); count > 0 && quantity.kind != noNumber {
		previous, scale := &s.quantities[count-1], quantity.amount.scale.value
		previous.isRangeStart = rangeWords[strings.TrimSpace(s.text[previous.End:quantity.Start])]
		if previous.isRangeStart && scale > 0 && previous.kind == amountNumber && previous.amount.value*scale < quantity.amount.value {
			previous.alternateValue, quantity.keepsScale = formatValue(previous.amount.value*scale), true
		}
	}
	s.quantities = append(s.quantities, quantity)
}

// readQuantity reads a number with the unit before or after it. firstUnit is the unit at index, if any.
func (p *parser) readQuantity(index int, firstUnit *unit, afterUnit int) (quantity Quantity, next int) {
	start := index
	if p.isUnitPrefix(index, firstUnit, afterUnit) {
		start = afterUnit
	} else {
		firstUnit = nil
	}
	quantity, next = p.readNumber(start, firstUnit.isCurrency())
	if next == start {
		return Quantity{}, index
	}
	if p.hasTokens(start, "سی", "دی") { // CD, not the 30th of Dey
		return Quantity{}, index
	}
	isOneWord := quantity.isSpelled && next == start+1
	quantity.unit = firstUnit
	if ordinalSuffixes[p.getText(next)] && p.getToken(next-1).hasDigits() && (p.isAttached(next) || p.getText(next) == "ام") {
		next++
	}
	next = p.attachUnit(&quantity, start, next)

	word := p.getText(start)
	isAmbiguous := isOneWord && ambiguousNumbers[word] && quantity.unit == nil && !p.followsClockWord(start)
	isIdiom := isOneWord && (compoundHeads[p.getText(next)] || p.getText(start-1) == "هر" && word == "دو")
	isHalfDose := quantity.amount.value == 0.5 && (doseNouns[p.getText(next)] || p.getText(next) == "a" && doseNouns[p.getText(next+1)])
	quantity.isOptional = isAmbiguous || isIdiom || isOneWord && impliedNumbers[word] && !isHalfDose ||
		quantity.amount.isOrdinal && !quantity.unit.isMonth()
	// "دو ساعت و نیم" is "two and a half hours".
	if quantity.kind == amountNumber && (p.skipHalf(next) > next || p.skipHalf(next+1) > next+1) {
		quantity.alternateValue = formatValue(quantity.amount.value + 0.5)
	}
	quantity.Start, quantity.End = p.tokens[index].start, p.tokens[next-1].end
	return quantity, next
}

// isUnitPrefix reports whether unit, which spans the tokens from index to afterUnit, belongs to the number after it,
// as in "$5", "USD 5", "March 5th" and "مرداد 1403".
func (p *parser) isUnitPrefix(index int, unit *unit, afterUnit int) bool {
	number := p.getToken(afterUnit)
	if unit.isMonth() {
		form, _ := p.readUnit(afterUnit + 1)
		isDayOrYear := number.isInteger() && len(number.text) != 3 && len(number.text) <= 4 || numberWords[number.text].isOrdinal
		return isDayOrYear && form.unit == nil && scaleWords[p.getText(afterUnit+1)].value == 0
	}
	isSymbolOrCode := unit.isCurrency() && utf8.RuneCountInString(p.getText(index)) <= 3 && !isPersian(p.getText(index))
	return isSymbolOrCode && number.hasDigits()
}

// attachUnit gives quantity, whose number spans the tokens from start to end, the unit that follows it.
func (p *parser) attachUnit(quantity *Quantity, start, end int) (next int) {
	unitIndex := end
	if p.getText(end) == "-" && p.isAttached(end) && p.isAttached(end+1) { // "a 5-dollar bill"
		unitIndex++
	}
	form, next := p.readUnit(unitIndex)
	unit := form.unit
	switch {
	case unit == nil || quantity.kind == phoneNumber:
		return end
	case p.isAttached(next) && p.getToken(next).hasDigits(): // The symbol belongs to the next number.
		return end
	case quantity.unit != nil: // "$5 tomans" is one quantity with the wrong unit.
		if quantity.unit.isCurrency() && unit.isCurrency() {
			return next
		}
		return end
	case unit.kind == dayPeriod:
		isCount := unit == night && quantity.kind != clockNumber && !p.followsClockWord(start) // "2 nights"
		if unit = resolveDayPeriod(unit, quantity.getHour()); unit == nil || isCount || p.isArticle(start) {
			return end
		}
	case unit.isMonth() && (quantity.kind != amountNumber || quantity.amount.value > 31 || p.isArticle(start)):
		return end
	}
	quantity.unit = unit
	return next
}

func (p *parser) readNumber(index int, isPrice bool) (quantity Quantity, next int) {
	first := p.getToken(index)
	if _, isWord := numberWords[first.text]; !isWord && !first.hasDigits() && !p.canStartNumber(first.text) || p.isVagueScale(index) {
		return Quantity{}, index
	}
	if value, end := p.readPhone(index); end > index && !isPrice {
		return Quantity{kind: phoneNumber, value: value, digits: p.text[first.start:p.tokens[end-1].end]}, end
	}
	if clock, end := p.readClock(index); end > index {
		isSpelled := end > index+1
		return Quantity{kind: clockNumber, value: strings.TrimSuffix(clock, ":00"), digits: clock, isSpelled: isSpelled}, end
	}
	sign, start := "", index
	if p.isMinusSign(index) {
		sign, start = "-", index+1
	}
	amount, next := p.readAmount(start, isPrice)
	if next == start {
		if first.hasDigits() {
			quantity = Quantity{kind: literalNumber, value: first.text, digits: first.text}
			if first.text == "1/2" {
				quantity.alternateValue = "0.5"
			}
			return quantity, index + 1
		}
		return Quantity{}, index
	}
	quantity = Quantity{kind: amountNumber, amount: amount, value: sign + formatValue(amount.value), isSpelled: !p.getToken(start).hasDigits()}
	if next == start+1 && !quantity.isSpelled {
		quantity.digits, quantity.isDigitsOnly = sign+p.getText(start), true
	} else {
		quantity.digits = sign + groupDigits(formatValue(amount.value))
	}
	return quantity, next
}

func (p *parser) canStartNumber(word string) bool {
	return word == "+" || word == "(" || word == "quarter" || minusSigns[word] || scaleWords[word].value > 0
}

// isVagueScale reports whether the token at index is a scale whose count has no exact value, as in "several million"
// and "2,5 million".
func (p *parser) isVagueScale(index int) bool {
	word, previous := p.getText(index), p.getToken(index-1)
	isVague := vagueCounts[previous.text] || previous.text == "ها" && vagueCounts[p.getText(index-2)+"ها"]
	if scaleWords[word].value > 0 {
		return isVague || previous.hasDigits()
	}
	return isVague && numberWords[word].value == 100
}

// isMinusSign tells the sign in "-5 degrees" from the hyphen in "5-10", "COVID-19" and "1 - 0".
func (p *parser) isMinusSign(index int) bool {
	if text := p.getText(index); text == "-" || text == "−" {
		return !p.isAttached(index) && p.isAttached(index+1) && p.getToken(index+1).hasDigits() && !p.getToken(index-1).hasDigits()
	}
	return minusSigns[p.getText(index)] && !p.getToken(index-1).hasDigits()
}

// readPhone reads a phone, card or account number, or a date with hyphens. value has its digits and any plus sign.
func (p *parser) readPhone(index int) (value string, next int) {
	groupCount, hyphenCount := 0, 0
	next = index
	for cursor := index; ; cursor++ {
		current := p.getToken(cursor)
		form, _ := p.readUnit(cursor + 1)
		isAmount := cursor > index && !p.isAttached(cursor) && (form.unit != nil || scaleWords[p.getText(cursor+1)].value > 0)
		isAreaCode := current.text == "(" && p.getToken(cursor+1).isInteger() && p.getText(cursor+2) == ")"
		switch {
		case current.isInteger() && !isAmount:
			value, groupCount, next = value+current.text, groupCount+1, cursor+1
		case current.text == "+" && cursor == index:
			value = "+"
		case current.text == "-" && cursor > index && p.isAttached(cursor):
			hyphenCount++
		case isAreaCode || current.text == ")" && cursor-2 >= index && p.getText(cursor-2) == "(":
		default:
			hasPhonePrefix := strings.IndexAny(p.getText(index), "+(0") == 0
			isLocalNumber := groupCount == 2 && hyphenCount == 1 && len(value) == minPhoneDigitCount && len(p.getText(index)) == 3
			hasManyGroups := groupCount >= 3 && (hyphenCount >= 2 || len(value) >= minCardDigitCount)
			if len(value) >= minPhoneDigitCount && p.getText(next) != ")" && (hasPhonePrefix || isLocalNumber || hasManyGroups) {
				return value, next
			}
			return "", index
		}
	}
}

// getHour returns the hour of a time, or the whole part of an amount.
func (q Quantity) getHour() int {
	hour, _, _ := strings.Cut(q.value, ":")
	number, _ := strconv.Atoi(hour)
	return number
}
