package translation_test

import (
	"testing"

	"hamzaban.app/server/internal/translation"
)

func TestTranslateKeepsLiterals(t *testing.T) {
	tests := []struct {
		name      string
		direction translation.Direction
		text      string
		answers   map[string]string
		expected  string
	}{
		{"protects a code that the engine translates", enfa, "Use PARK7",
			map[string]string{"Use PARK7": "پارک7", "Use ZX1": "کد ZX1"}, "کد PARK7"},
		{"protects an IBAN whole", enfa, "Pay DE89 3704 0044 0532 0130 00",
			map[string]string{"Pay ZX1": "به ZX1"}, "به DE89 3704 0044 0532 0130 00"},
		{"protects a USSD code that the engine reorders", faen, "کد *۱۴۰*۱۱#",
			map[string]string{"کد *140*11#": "Code #*140*11", "کد ZX1": "Code ZX1"}, "Code *140*11#"},
		{"protects a currency symbol that the engine drops", enfa, "Pay ¥500",
			map[string]string{"Pay ¥500": "500 بده", "Pay ZX1": "ZX1 بده"}, "¥500 بده"},
		{"protects a blood type that the engine drops", enfa, "It is O negative",
			map[string]string{"It is O negative": "منفی است", "It is ZX1 negative": "ZX1 منفی است"}, "O منفی است"},
		{"does not take an article for a blood type", enfa, "A positive test",
			map[string]string{"A positive test": "آزمایش مثبت"}, "آزمایش مثبت"},
		{"protects Persian words that the engine drops from English", enfa, "Say صبح بخیر",
			map[string]string{"Say صبح بخیر": "بگو", "Say ZX1": "بگو ZX1"}, "بگو صبح بخیر"},
		{"protects a Latin word that the engine drops from Persian", faen, "معنی thorough",
			map[string]string{"معنی thorough": "Meaning", "معنی ZX1": "Meaning of ZX1"}, "Meaning of thorough"},
		{"does not protect a word that the engine copies", faen, "یک iPhone",
			map[string]string{"یک iPhone": "An iPhone"}, "An iPhone"},
		{"does not require the Greek letter of a unit", enfa, "50 μg", map[string]string{"50 μg": "50 میکروگرم"}, "50 میکروگرم"},
		{"does not capitalize a password", faen, "hello123 است", map[string]string{"hello123 است": "hello123 it is"}, "hello123 it is"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := mustTranslate(t, translation.NewService(newScriptedEngine(test.answers)), test.direction, test.text)
			if actual.Text != test.expected || len(actual.UnverifiedNumbers) > 0 {
				t.Errorf("expected %q, actual %+v", test.expected, actual)
			}
		})
	}
}
