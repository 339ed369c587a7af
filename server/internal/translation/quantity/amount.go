package quantity

import (
	"regexp"
	"strconv"
	"strings"

	"hamzaban.app/server/internal/translation/wordset"
)

const (
	thousand = 1e3
	million  = 1e6
	// maxExactDigits is the most digits that a float64 holds exactly.
	maxExactDigits = 15
)

type numberWord struct {
	value     float64
	isOrdinal bool
}

// scale is a word that multiplies the number before it.
type scale struct {
	value            float64
	english, persian string
}

var (
	scaleWords = indexScales(
		scale{thousand, "thousand", "هزار"}, scale{million, "million", "میلیون"},
		scale{1e9, "billion", "میلیارد"}, scale{1e12, "trillion", "تریلیون"},
	)
	// priceSuffixes are scales only on a price: $5m is a price and 5m a length.
	priceSuffixes = map[string]string{"k": "thousand", "m": "million", "bn": "billion", "b": "billion"}

	numberWords = indexNumberWords(map[float64]string{
		0: "zero صفر", 0.5: "half نیم نصف", 1: "one a an once single یک یه یکی یکبار", 2: "two twice both double couple pair دو دوی دوتا دوبار جفت",
		3: "three triple سه", 4: "four چهار چار چهارتا", 5: "five پنج پنجتا", 6: "six شش شیش", 7: "seven هفت", 8: "eight هشت",
		9: "nine نه", 10: "ten ده", 11: "eleven یازده", 12: "twelve dozen دوازده", 13: "thirteen سیزده", 14: "fourteen چهارده چارده",
		15: "fifteen پانزده پونزده", 16: "sixteen شانزده شونزده", 17: "seventeen هفده هیفده", 18: "eighteen هجده هیجده",
		19: "nineteen نوزده", 20: "twenty بیست", 30: "thirty سی", 40: "forty چهل", 50: "fifty پنجاه", 60: "sixty شصت",
		70: "seventy هفتاد", 80: "eighty هشتاد", 90: "ninety نود", 100: "hundred صد یکصد", 200: "دویست", 300: "سیصد",
		400: "چهارصد چارصد", 500: "پانصد پونصد", 600: "ششصد شیشصد", 700: "هفتصد", 800: "هشتصد", 900: "نهصد",
	}, map[float64]string{
		1: "first اول اولین نخست نخستین", 2: "second", 3: "third سوم سومین", 4: "fourth", 5: "fifth", 6: "sixth", 7: "seventh",
		8: "eighth", 9: "ninth", 10: "tenth", 11: "eleventh", 12: "twelfth", 13: "thirteenth", 14: "fourteenth", 15: "fifteenth",
		16: "sixteenth", 17: "seventeenth", 18: "eighteenth", 19: "nineteenth", 20: "twentieth", 30: "thirtieth",
	})
	// impliedNumbers can stand for a number in a translation, but a translation need not have a number for them.
	impliedNumbers = wordset.New(`half one a an once single both double couple pair triple dozen zero
		نیم نصف یک یه یکی یکبار دوی جفت صفر`)
	// ambiguousNumbers are numbers on their own only with a unit: نه is also "no", and صد ("hundred") often means "many".
	ambiguousNumbers = wordset.New(`نه ده سی صد هزار میلیون میلیارد hundred thousand million billion`)

	decimalPattern = regexp.MustCompile(`^(?:0|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d*|0\d)(?:\.\d+)?$`)
)

func indexScales(scales ...scale) map[string]scale {
	words := map[string]scale{}
	for _, scale := range scales {
		words[scale.english], words[scale.persian], words[scale.persian+"ی"] = scale, scale, scale
	}
	words["ملیون"] = words["million"]
	return words
}

// indexNumberWords also derives the regular Persian ordinals from the cardinals.
func indexNumberWords(cardinals, ordinals map[float64]string) map[string]numberWord {
	words := map[string]numberWord{}
	for value, list := range cardinals {
		for word := range strings.FieldsSeq(list) {
			words[word] = numberWord{value: value}
			if isPersian(word) && value >= 1 {
				words[word+"م"], words[word+"مین"] = numberWord{value, true}, numberWord{value, true}
			}
		}
	}
	for value, list := range ordinals {
		for word := range strings.FieldsSeq(list) {
			words[word] = numberWord{value, true}
		}
	}
	return words
}

// amount is a number in digits, in words or in both.
type amount struct {
	value float64
	// scale is set when the amount is one group and one scale word, as in "1.5 million".
	scale     scale
	isOrdinal bool
}

// readAmount reads groups with decreasing scales: "2 million and 500 thousand", "دویست و پنجاه هزار".
func (p *parser) readAmount(index int, isPrice bool) (total amount, next int) {
	total, next = p.readScaledGroup(index, isPrice)
	for lastScale := total.scale.value; lastScale > 0; {
		if end := p.skipHalf(next); end > next {
			return amount{value: total.value + lastScale/2}, end
		}
		start := p.skipJoiner(next)
		group, end := p.readScaledGroup(start, false)
		isUnjoinedDigits := start == next && p.getToken(start).hasDigits() && group.scale.value == 0
		if end == start || group.value >= lastScale || isUnjoinedDigits || p.isArticle(start) {
			break
		}
		// Spoken prices omit the last scale: دو میلیون و پانصد is 2,500,000.
		if lastScale == million && group.scale.value == 0 && group.value < thousand && p.getText(next) == "و" {
			group.value *= thousand
		}
		total, next, lastScale = amount{value: total.value + group.value}, end, group.scale.value
	}
	return total, next
}

func (p *parser) readScaledGroup(index int, isPrice bool) (group amount, next int) {
	group, next = p.readGroup(index)
	if p.hasTokens(index, "half", "a") && scaleWords[p.getText(index+2)].value > 0 {
		next++
	}
	word := p.getText(next)
	if name, ok := priceSuffixes[word]; ok && next > index && p.isAttached(next) {
		if form, _ := p.readUnit(next + 1); isPrice || form.unit.isCurrency() {
			word = name
		}
	}
	scale, ok := scaleWords[word]
	if isPlural := p.getText(next+1) == "ها"; !ok || group.isOrdinal || isPlural {
		return group, next
	}
	if next == index {
		group.value = 1
	}
	return amount{value: group.value * scale.value, scale: scale}, next + 1
}

// readGroup reads a number in digits, or one below a thousand in words, with any "and a half".
func (p *parser) readGroup(index int) (group amount, next int) {
	if first := p.getToken(index); first.hasDigits() {
		digits := strings.ReplaceAll(first.text, ",", "")
		value, err := strconv.ParseFloat(digits, 64)
		if err != nil || len(digits) > maxExactDigits || !decimalPattern.MatchString(first.text) {
			return amount{}, index
		}
		group, next = amount{value: value}, index+1
	} else if group, next = p.readGroupWords(index); next == index {
		return amount{}, index
	}
	if end := p.skipHalf(next); end > next {
		return amount{value: group.value + 0.5}, end
	}
	return group, next
}

func (p *parser) readGroupWords(index int) (group amount, next int) {
	word, ok := numberWords[p.getText(index)]
	if !ok {
		return amount{}, index
	}
	group, next = amount{value: word.value, isOrdinal: word.isOrdinal}, index+1
	for !group.isOrdinal {
		if numberWords[p.getText(next)].value == 100 && group.value < 100 {
			group.value, word.value, next = group.value*100, 100, next+1
			continue
		}
		start := p.skipJoiner(next)
		following, ok := numberWords[p.getText(start)]
		// Persian joins every part with و. English has "and" only after a hundred.
		isJoined := p.getText(next) == "و" || !isPersian(p.getText(start)) && (p.getText(next) != "and" || word.value >= 100)
		fits := word.value >= 100 && following.value < 100 || word.value >= 20 && following.value < 10
		if !ok || !isJoined || !fits || following.value < 1 || p.isArticle(start) {
			break
		}
		word, group, next = following, amount{value: group.value + following.value, isOrdinal: following.isOrdinal}, start+1
	}
	return group, next
}

// isArticle is true for a word such as "a" in "twenty a day", which does not continue a number.
func (p *parser) isArticle(index int) bool {
	word := p.getText(index)
	return impliedNumbers[word] && word != "one" && word != "یک"
}

func (p *parser) skipJoiner(index int) int {
	if word := p.getText(index); word == "و" || word == "and" || word == "-" && !p.getToken(index+1).hasDigits() {
		return index + 1
	}
	return index
}

func (p *parser) skipHalf(index int) int {
	switch {
	case p.hasTokens(index, "و", "نیم"):
		return index + 2
	case p.hasTokens(index, "and", "a", "half"):
		return index + 3
	}
	return index
}
