package quantity_test

import (
	"strings"
	"testing"

	"hamzaban.app/server/internal/translation/quantity"
)

func formatQuantities(quantities []quantity.Quantity) string {
	formatted := make([]string, len(quantities))
	for index, current := range quantities {
		formatted[index] = current.Format(quantity.English)
	}
	return strings.Join(formatted, "|")
}

func TestNormalizeDigits(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"converts digits and separators", "۲۵۰٬۰۰۰ و ٢٫٥", "250,000 و 2.5"},
		{"reads periods, slashes and commas between thousands", "۲۵۰.۰۰۰ و ۱/۵۰۰/۰۰۰ و ۱۲،۵۰۰ و ۱۲.۵۰۰ تومان", "250,000 و 1,500,000 و 12,500 و 12,500 تومان"},
		{"reads a slash before a unit as a decimal point", "۲/۵ میلی\u200Cگرم", "2.5 میلی\u200Cگرم"},
		{"reads a slash after a zero as a decimal point", "۰/۲۵ قرص", "0.25 قرص"},
		{"reads a slash before a scale or a percentage as a decimal point", "۱/۲ میلیون و ۳/۴ درصد", "1.2 میلیون و 3.4 درصد"},
		{"separates a fraction character from its whole number", "۱½ و ¼", "1 1/2 و 1/4"},
		{"moves the sign of a temperature before it", "دما ۵- درجه و ۱۰-۱۵ درجه", "دما -5 درجه و 10-15 درجه"},
		{"keeps a common fraction", "۱/۲ لیتر و ۱/۲ میلی لیتر", "1/2 لیتر و 1/2 میلی لیتر"},
		{"keeps dates, decimals and IP addresses", "۱۴۰۳/۰۵/۱۲ و 3.141 و 192.168.100.200", "1403/05/12 و 3.141 و 192.168.100.200"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := quantity.NormalizeDigits(test.text, quantity.Persian); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestNormalizeDigitsAddsTheZeroOfAnEnglishDecimal(t *testing.T) {
	const expected = "0.5 ml for $0.99, or 1.5 ml...2"

	if actual := quantity.NormalizeDigits(".5 ml for $.99, or 1.5 ml...2", quantity.English); actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestNormalizeNumberWords(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"separates a solid price", "صدهزارتومن یا 450 هزارتومان یا دومیلیون.", "صد هزار تومن یا 450 هزار تومان یا دو میلیون."},
		{"separates a solid conjunction", "بیستو پنج سال", "بیست و پنج سال"},
		{"writes a conjunction inside an estimate", "دو سه روز", "دو یا سه روز"},
		{"keeps a count and a weekday", "یک دو سه چهار تا دو سه شنبه", "یک دو سه چهار تا دو سه شنبه"},
		{"keeps other words that contain a scale", "هزاران میلیونر در هزاره سوم", "هزاران میلیونر در هزاره سوم"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := quantity.NormalizeNumberWords(test.text); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestParse(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"reads digits with a scale", "250 هزار تومن", "250,000 tomans"},
		{"reads Persian number words", "سیصد و بیست و پنج هزار و پانصد ریال", "325,500 rials"},
		{"reads the omitted scale of a spoken price", "دو میلیون و پونصد", "2,500,000"},
		{"reads halves", "دو و نیم میلیون یا half a million", "2.5 million|0.5 million"},
		{"reads English number words", "two hundred and twenty-five thousand euros", "225,000 euros"},
		{"keeps two numbers apart", "between 2 million and 3 million, twenty a day", "2 million|3 million|20"},
		{"keeps the scale of a range", "2 تا 3 هزار تومان", "2|3 thousand tomans"},
		{"reads a currency symbol and a price suffix", "$45.50, €3k and a 5k race", "45.50 dollars|3,000 euros|5"},
		{"reads doses", "2.5mg or 5 سی سی", "2.5 mg|5 ml"},
		{"reads a minus sign but not a hyphen", "-5 or 5-10", "-5|5|10"},
		{"reads spoken Persian times", "ساعت هشت و نیم یا یه ربع به 9", "8:30|8:45"},
		{"reads spoken English times", "half past seven or at nine fifteen", "7:30|9:15"},
		{"reads minutes before the hour", "twenty past seven, at ten to six, ساعت ده دقیقه به 6", "7:20|5:50|5:50"},
		{"does not read a range as a time", "at five to ten, at 10 to 6", "5|10|10|6"},
		{"gives no value to a scale after a vague count", "several hundred thousand tomans یا ده\u200Cها هزار دلار", "tomans"},
		{"reads a scale after a plural noun", "بلیت\u200Cها هزار تومان است", "1,000 tomans"},
		{"gives no value to a scale after a literal number", "2,5 million tomans", "2,5|tomans"},
		{"does not multiply by a plural scale", "در 2020 میلیون\u200Cها نفر", "2020"},
		{"requires only the half of a dose", "half a tablet, نصف قرص, half the way", "0.5|0.5"},
		{"reads night by the hour", "ساعت 2 شب و ساعت 10 شب و 3 شب", "2 am|10 pm|3"},
		{"reads phone numbers whole", "+98 912 345 6789 or (415) 555-0134 or 021-88776655", "+98 912 345 6789|(415) 555-0134|021-88776655"},
		{"reads dates", "پنجم مرداد or March 15th or 2024/03/15", "5 Mordad|March 15|2024/03/15"},
		{"requires a toman without a number", "in tomans or dollars", "tomans"},
		{"ignores words that only look like numbers", "نه، سه شنبه یک سی دی may be the first one", ""},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := formatQuantities(quantity.Parse(test.text).ListRequired()); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestCompareRepairs(t *testing.T) {
	tests := []struct{ name, source, translation, expected string }{
		{"a dollar for a toman", "قیمتش 2,500,000 تومان است", "It is $2,500,000.", "It is 2,500,000 tomans."},
		{"a rial for a toman", "500 تومان", "500 Rials", "500 tomans"},
		{"an invented currency", "قیمتش 500 است", "It costs $500", "It costs 500"},
		{"an invented pm", "ساعت 9:30 میام", "I come at 9:30pm today", "I come at 9:30 today"},
		{"the wrong half of the day", "ساعت 7 صبح", "at 7 p.m.", "at 7 am"},
		{"a Gregorian month for an Iranian one", "12 مرداد", "on August 12", "on 12 Mordad"},
		{"the wrong unit of a dose", "5 میلی گرم", "5 grams", "5 mg"},
		{"digits that became words", "93,500 دلار", "93 thousand and 500 dollars", "93,500 dollars"},
		{"equal numbers with different units", "5 دلار یا 5 تومان", "5 euros or $5", "5 tomans or $5"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := quantity.Parse(test.source).Compare(test.translation, quantity.English)
			if actual.Text != test.expected || len(actual.Missing) > 0 {
				t.Errorf("expected %q with nothing missing, actual %+v", test.expected, actual)
			}
		})
	}
}

func TestCompareAccepts(t *testing.T) {
	tests := []struct{ name, source, translation string }{
		{"words for words", "دویست و پنجاه دلار", "two hundred and fifty dollars"},
		{"a unit that a range shares", "5 تا 10 دلار", "$5 to $10"},
		{"a day period that stands apart", "فردا صبح ساعت 9", "tomorrow at 9 am"},
		{"a half after the noun", "دو ساعت و نیم", "two and a half hours"},
		{"a fraction for half a dose", "نصف قرص", "1/2 pill"},
		{"an article for 1", "1 اتاق", "a room"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := quantity.Parse(test.source).Compare(test.translation, quantity.English)
			if actual.Text != test.translation || len(actual.Missing)+actual.InventedCount > 0 {
				t.Errorf("expected no change and no fault, actual %+v", actual)
			}
		})
	}
}

func TestCompareReportsAsMissing(t *testing.T) {
	tests := []struct{ name, source, translation, expected string }{
		{"a changed value", "45000 تومان", "4500 tomans", "45000 tomans"},
		{"a lost currency", "45000 تومان", "45000 Toms", "45000 tomans"},
		{"a currency apart from its number", "1990 ریال", "the rials of 1990", "1990 rials"},
		{"one of two equal numbers", "4 قرص در 4 روز", "4 pills a day", "4"},
		{"a lost frequency", "2 mg twice a day", "2 mg a day", "2"},
		{"a frequency that took the unit of the dose", "2.5 ml twice a day", "2.5 ml 2 ml a day", "2"},
		{"reordered phone groups", "0912 345 6789", "6789 345 0912", "0912 345 6789"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			comparison := quantity.Parse(test.source).Compare(test.translation, quantity.English)
			if actual := formatQuantities(comparison.Missing); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}
