package quantity

import (
	"slices"
	"strings"
)

type unitKind int

const (
	measure unitKind = iota
	currency
	// localCurrency is one that the models confuse with the dollar or with each other, even without a number.
	localCurrency
	dayPeriod
	gregorianMonth
	// iranianMonth is a month that the models replace with a Gregorian one, without converting the day.
	iranianMonth
)

type unit struct {
	kind             unitKind
	english, persian string
}

// unitForm is one spelling of a unit, as tokens.
type unitForm struct {
	unit   *unit
	tokens []string
	// needsNumber is true for a spelling that is another word unless it stands next to a number.
	needsNumber bool
}

var (
	dollar     = &unit{currency, "dollars", "دلار"}
	january    = &unit{gregorianMonth, "January", "ژانویه"}
	beforeNoon = &unit{dayPeriod, "am", "صبح"}
	afterNoon  = &unit{dayPeriod, "pm", "بعدازظهر"}
	// night is beforeNoon or afterNoon, depending on the hour.
	night = &unit{dayPeriod, "at night", "شب"}
)

// unitSpellings lists each unit's spellings other than its two names.
var unitSpellings = map[*unit]string{
	{localCurrency, "tomans", "تومان"}: "toman|tooman|toomans|toumans|touman|irt|تومن",
	{localCurrency, "rials", "ریال"}:   "rial|riyal|riyals|irr",
	dollar:                             "dollar|$|us$|usd|bucks|us dollars|u.s. dollars",
	{currency, "euros", "یورو"}:        "euro|€|eur|یورویی",
	{currency, "pounds", "پوند"}:       "pound|£|gbp|quid|lb|lbs",
	{currency, "lira", "لیر"}:          "liras|₺|لیره",
	{currency, "dirhams", "درهم"}:      "dirham|aed",
	{currency, "dinars", "دینار"}:      "dinar",
	{currency, "cents", "سنت"}:         "cent",

	{measure, "percent", "درصد"}:      "%|٪|per cent|percentage|در صد",
	{measure, "mcg", "میکروگرم"}:      "µg|μg|microgram|micrograms|میکرو گرم",
	{measure, "mg", "میلی\u200Cگرم"}:  "milligram|milligrams|میلیگرم",
	{measure, "g", "گرم"}:             "gram|grams|gr",
	{measure, "kg", "کیلوگرم"}:        "kilo|kilos|kilogram|kilograms|kgs|کیلو|کیلویی|کیلو گرم",
	{measure, "ml", "میلی\u200Cلیتر"}: "milliliter|milliliters|millilitres|cc|میلیلیتر|سی سی",
	{measure, "liters", "لیتر"}:       "liter|litre|litres|l",
	{measure, "km", "کیلومتر"}:        "kilometer|kilometers|kilometre|kilometres|kph|kmh|کیلو متر",
	{measure, "miles", "مایل"}:        "mile|mph",
	{measure, "cm", "سانتی\u200Cمتر"}: "centimeter|centimeters|centimetres|سانتیمتر|سانت",
	{measure, "inches", "اینچ"}:       "inch",
	{measure, "minutes", "دقیقه"}:     "minute|min|mins",

	beforeNoon: "a.m.|a.m|in the morning|morning|بامداد|قبل از ظهر|سحر",
	afterNoon:  "p.m.|p.m|in the afternoon|in the evening|afternoon|evening|noon|بعد از ظهر|بعد ازظهر|ظهر|عصر|غروب",
	night:      "night|tonight|midnight|امشب|دیشب|نیمه شب|نصف شب",

	january: "jan",
	{gregorianMonth, "February", "فوریه"}:    "feb",
	{gregorianMonth, "March", "مارس"}:        "mar|مارچ",
	{gregorianMonth, "April", "آوریل"}:       "apr|آپریل",
	{gregorianMonth, "May", "مه"}:            "ماه می",
	{gregorianMonth, "June", "ژوئن"}:         "jun",
	{gregorianMonth, "July", "ژوئیه"}:        "jul|جولای",
	{gregorianMonth, "August", "اوت"}:        "aug|آگوست|اگوست",
	{gregorianMonth, "September", "سپتامبر"}: "sep|sept",
	{gregorianMonth, "October", "اکتبر"}:     "oct",
	{gregorianMonth, "November", "نوامبر"}:   "nov",
	{gregorianMonth, "December", "دسامبر"}:   "dec",

	{iranianMonth, "Farvardin", "فروردین"}:    "",
	{iranianMonth, "Ordibehesht", "اردیبهشت"}: "",
	{iranianMonth, "Khordad", "خرداد"}:        "",
	{iranianMonth, "Tir", "تیر"}:              "",
	{iranianMonth, "Mordad", "مرداد"}:         "",
	{iranianMonth, "Shahrivar", "شهریور"}:     "",
	{iranianMonth, "Mehr", "مهر"}:             "",
	{iranianMonth, "Aban", "آبان"}:            "",
	{iranianMonth, "Azar", "آذر"}:             "",
	{iranianMonth, "Dey", "دی"}:               "",
	{iranianMonth, "Bahman", "بهمن"}:          "",
	{iranianMonth, "Esfand", "اسفند"}:         "",
}

// homographs are spellings that are other words unless they stand next to a number.
var homographs = []string{"am", "l", "سنت", "درهم", "تیر", "مهر", "دی", "بهمن", "آذر", "اسفند"}

// unitForms maps the first token of a spelling to its forms, longest first.
var unitForms = indexUnitForms()

func indexUnitForms() map[string][]unitForm {
	forms := map[string][]unitForm{}
	for unit, spellings := range unitSpellings {
		for spelling := range strings.SplitSeq(unit.english+"|"+unit.persian+"|"+spellings, "|") {
			for _, variant := range listVariants(unit, spelling) {
				form := unitForm{unit: unit, needsNumber: slices.Contains(homographs, variant)}
				for _, token := range tokenize(variant) {
					form.tokens = append(form.tokens, token.text)
				}
				forms[form.tokens[0]] = append(forms[form.tokens[0]], form)
			}
		}
	}
	for _, candidates := range forms {
		slices.SortFunc(candidates, func(a, b unitForm) int { return len(b.tokens) - len(a.tokens) })
	}
	return forms
}

// listVariants adds the forms of spelling with a Persian suffix (دلاری, تومنه) and with "of" or ماه beside a month.
func listVariants(unit *unit, spelling string) []string {
	switch {
	case spelling == "":
		return nil
	case unit.kind == iranianMonth && isPersian(spelling) && !slices.Contains(homographs, spelling):
		return []string{spelling, spelling + "ه", spelling + " ماه", spelling + "ماه", "ماه " + spelling}
	case unit.isMonth() && isPersian(spelling):
		return []string{spelling, spelling + " ماه", spelling + "ماه", "ماه " + spelling}
	case unit.isMonth():
		return []string{spelling, "of " + spelling}
	case isPersian(spelling) && !slices.Contains(homographs, spelling):
		return []string{spelling, spelling + "ی", spelling + "ه"}
	}
	return []string{spelling}
}

func (u *unit) isCurrency() bool {
	return u != nil && (u.kind == currency || u.kind == localCurrency)
}

func (u *unit) isMonth() bool {
	return u != nil && (u.kind == gregorianMonth || u.kind == iranianMonth)
}

// readUnit returns the longest unit spelling at index. next is index when there is none.
func (p *parser) readUnit(index int) (form unitForm, next int) {
	for _, form := range unitForms[p.getText(index)] {
		next := index + len(form.tokens)
		if !p.hasTokens(index, form.tokens...) {
			continue
		}
		// "may" and "march" are months only with a capital.
		if initial := p.text[p.tokens[next-1].start]; form.unit.kind != gregorianMonth || initial < 'a' || initial > 'z' {
			return form, next
		}
	}
	return unitForm{}, index
}
