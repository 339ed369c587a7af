package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"regexp"
	"strconv"
	"strings"

	"hamzaban.app/server/internal/textnorm"
)

var numberTemplates = map[string][]string{
	"en": {
		"The ticket costs {price}.", "I can only pay {price} for this carpet", "Is {price} enough for a taxi to the airport?",
		"The room is {price} a night, and breakfast is another {price}.", "Grilled trout {price}", "TOTAL {price}",
		"You gave me {price} but the bill says {price}.", "Our bus leaves at {time}.", "See you at {time} outside the bazaar",
		"The museum is open from {time} to {time}.", "Please wake me up at {time}, my flight is at {time}.",
		"My number is {phone}.", "Call {phone} if the driver is late.", "If nobody answers {phone}, try {phone} after {time}.",
		"Take {dose} after every meal.", "The doctor raised my dose from {dose} to {dose}.",
		"Send {price} to my brother before {time} and then ring {phone}.",
	},
	"fa": {
		"قیمت بلیت {price} است.", "این فرش رو {price} میدم", "کرایه تا فرودگاه {price} میشه؟",
		"اتاق شبی {price} است و صبحانه {price}.", "ماهی قزل\u200Cآلا {price}", "جمع کل: {price}",
		"شما {price} دادید ولی صورت\u200Cحساب {price} است.", "اتوبوس ساعت {time} حرکت می\u200Cکند.", "ساعت {time} دم بازار میبینمت",
		"موزه از ساعت {time} تا {time} باز است.", "لطفاً ساعت {time} بیدارم کنید، پروازم ساعت {time} است.",
		"شماره من {phone} است.", "اگه راننده دیر کرد به {phone} زنگ بزن", "اگر {phone} جواب نداد، بعد از ساعت {time} با {phone} تماس بگیرید.",
		"بعد از هر وعده {dose} مصرف کنید.", "دکتر دوز دارو را از {dose} به {dose} رساند.",
		"تا ساعت {time} مبلغ {price} برای برادرم بفرست و بعد به {phone} زنگ بزن.",
	},
}

// unitName is a unit's name by source language, and a pattern for its translations.
type unitName struct {
	names   map[string]string
	pattern string
}

var (
	currencies = []unitName{
		{map[string]string{"en": "tomans", "fa": "تومان"}, `toman|توم[ا]?ن`},
		{map[string]string{"en": "toman", "fa": "تومن"}, `toman|توم[ا]?ن`},
		{map[string]string{"en": "rials", "fa": "ریال"}, `rial|ریال`},
		{map[string]string{"en": "dollars", "fa": "دلار"}, `dollar|\$|USD|دلار`},
		{map[string]string{"en": "euros", "fa": "یورو"}, `euro|€|EUR|یورو`},
	}
	doseUnits = []unitName{
		{map[string]string{"en": "mg", "fa": "میلی\u200Cگرم"}, `mg|milligram|میلی.?گرم`},
		{map[string]string{"en": "ml", "fa": "میلی\u200Cلیتر"}, `ml|millilit|میلی.?لیتر`},
	}
	// digitSystems holds the zero of ASCII, Persian and Arabic-Indic digits.
	digitSystems     = []rune{'0', '۰', '٠'}
	dayPeriodPattern = regexp.MustCompile(`(?i)\d ?(?:[ap]\.?m\b|صبح|عصر|شب|بعد.?از.?ظهر)`)
	scalePattern     = regexp.MustCompile(`(?i)(\d+) (?:thousand|هزار)`)
)

func runNumbers(ctx context.Context, opts options) error {
	return checkGenerated(ctx, opts, generator{numberTemplates, fillNumberSlot})
}

// fillNumberSlot's tests do not use the server's number parser, so that they can find its faults.
func fillNumberSlot(random *rand.Rand, slot, source string, sentenceIndex int) slotValue {
	var value slotValue
	switch slot {
	case "{price}":
		amount := (1 + random.IntN(999)) * pickItem(random, 1, 10, 100, 1000, 1000, 10_000)
		text := pickItem(random, strconv.Itoa(amount), groupThousands(amount))
		if amount%1000 == 0 && amount < 1_000_000 && random.IntN(2) == 0 {
			text = strconv.Itoa(amount/1000) + map[string]string{"en": " thousand", "fa": " هزار"}[source]
		}
		value = buildMeasuredValue(text, strconv.Itoa(amount), pickItem(random, currencies...), source)
	case "{dose}":
		text := pickItem(random, strconv.Itoa(5*(2+random.IntN(150))), fmt.Sprintf("%d.%s", random.IntN(13), pickItem(random, "5", "25", "75")))
		value = buildMeasuredValue(text, text, pickItem(random, doseUnits...), source)
	case "{time}":
		text := fmt.Sprintf("%d:%02d", 1+random.IntN(23), 5+5*random.IntN(11))
		value = slotValue{text, func(translation string) bool {
			return hasNumber(translation, text) && !dayPeriodPattern.MatchString(textnorm.ConvertDigitsToASCII(translation))
		}}
	default:
		format := pickItem(random, "09%02d%03d%04d", "09%02d %03d %04d", "+98 9%02d %03d %04d", "0%02d-8%03d%04d", "(4%02d) %03d-%04d")
		text := fmt.Sprintf(format, random.IntN(100), random.IntN(1000), random.IntN(10_000))
		value = slotValue{text, func(translation string) bool { return hasNumber(translation, text) }}
	}
	value.text = convertDigits(value.text, digitSystems[sentenceIndex%len(digitSystems)])
	return value
}

func buildMeasuredValue(text, number string, unit unitName, source string) slotValue {
	// The unit must stand next to the number, before or after it.
	pattern := regexp.MustCompile(fmt.Sprintf(`(?i)(?:^|[^\d.])%[1]s[ -]?(?:%[2]s)|(?:%[2]s) ?%[1]s(?:$|[^\d.]|\.\D|\.$)`, regexp.QuoteMeta(number), unit.pattern))
	return slotValue{text + " " + unit.names[source], func(translation string) bool {
		return pattern.MatchString(canonicalizeNumbers(translation))
	}}
}

func hasNumber(translation, number string) bool {
	return regexp.MustCompile(`(?:^|\D)` + regexp.QuoteMeta(number) + `(?:$|\D)`).MatchString(canonicalizeNumbers(translation))
}

func canonicalizeNumbers(text string) string {
	text = strings.NewReplacer(",", "", "٬", "", "٫", ".").Replace(textnorm.ConvertDigitsToASCII(text))
	return scalePattern.ReplaceAllString(text, "${1}000")
}

func groupThousands(number int) string {
	if number < 1000 {
		return strconv.Itoa(number)
	}
	return fmt.Sprintf("%s,%03d", groupThousands(number/1000), number%1000)
}

// convertDigits writes text with the digits that start at zero, and with that system's separators.
func convertDigits(text string, zero rune) string {
	if zero == '0' {
		return text
	}
	return strings.Map(func(character rune) rune {
		if '0' <= character && character <= '9' {
			return zero + character - '0'
		}
		return character
	}, strings.NewReplacer(",", "٬", ".", "٫").Replace(text))
}
