package translation_test

import (
	"log/slog"
	"os"
	"regexp"
	"testing"

	"hamzaban.app/server/internal/embedded"
	"hamzaban.app/server/internal/lexicon"
	"hamzaban.app/server/internal/modeltest"
	"hamzaban.app/server/internal/translation"
)

// newRealService returns a service with the embedded engine and the lexicon's phrases.
func newRealService(t *testing.T) *translation.Service {
	t.Helper()
	engine := embedded.New(slog.New(slog.DiscardHandler))
	if err := engine.LoadModels(modeltest.RequireDirectory(t)); err != nil {
		t.Fatal(err)
	}
	rows, err := lexicon.ReadPhrases(os.DirFS("../../../lexicon"))
	if err != nil {
		t.Fatal(err)
	}
	phrases := make([]translation.Phrase, len(rows))
	for index, row := range rows {
		phrases[index] = translation.Phrase(row)
	}
	service := translation.NewService(translation.NewWrittenPersianEngine(engine))
	service.SetPhrases(phrases)
	return service
}

// The expectations are patterns, because the models' wording can differ between processors.
func TestTranslateWithTheRealModels(t *testing.T) {
	service := newRealService(t)
	tests := []struct {
		name           string
		direction      translation.Direction
		text, expected string
	}{
		{"keeps a price in Persian digits", faen, "۴۵۰۰۰ تومان", `^45000 tomans$`},
		{"names a dish with its price", faen, "چلوکباب کوبیده ۲۵۰٬۰۰۰ تومان", `(?i)koobideh.* 250,000 tomans`},
		{"keeps toman as toman", faen, "قیمتش ۲٬۵۰۰٬۰۰۰ تومان است.", `^[^$]*2,500,000 tomans\.$`},
		{"writes a spoken price in digits", faen, "میشه ۲۵۰ هزار تومن", `250,000 tomans`},
		{"keeps toman in Persian", enfa, "It costs 1.5 million tomans.", `1\.5 میلیون تومان`},
		{"invents no pm", faen, "ساعت ۹:۳۰ می\u200Cآیم.", `9:30\.$`},
		{"keeps an Iranian month", faen, "۱۲ مرداد به تهران رفتم.", `12 Mordad`},
		{"keeps the frequency of a dose", enfa, "Take 2.5 mg twice a day.", `2\.5 میلی\x{200C}گرم.*(دو|2) ?بار`},
		{"keeps a single dose apart from the daily one", faen, "روزی سه بار، هر بار دو قرص بخورید.", `(?i)(two|2) pills (three|3) times a day|each time`},
		{"keeps a month that has no number", enfa, "The school year begins in Mehr.", `^[^(]*مهر[^(]*$`},
		{"drops no sentence", faen, "سلام. حال شما چطور است؟ من خوبم. ایستگاه کجاست؟ ممنون.", `^([^.?]+[.?]){5}$`},
		{"finishes a short sentence", faen, "نمیدونم چی میگی", `^I don't know what you're (saying|talking about)$`},
		{"translates idioms inside a message", faen, "قابلی نداره. دستت درد نکنه، عالی بود. این چنده؟", `^Don't mention it\. Thank you, .+\. How much is this\?$`},
		{"reads opening hours as a statement", enfa, "Open 9am-5pm", `9 صبح تا 5 .*باز است`},
		{"translates a sign", enfa, "NO ENTRY", `^ورود ممنوع$`},
		{"restores ZWNJ", enfa, "I do not eat mushrooms.", `نمی\x{200C}خورم`},
		{"writes standard Persian", enfa, "You broke your promises.", `را`},
		{"keeps two paragraphs", enfa, "Buy bread.\r\n\r\nCall  the hotel.", `^.*نان.*\n\n.*هتل.*$`},
		{"joins a hard-wrapped sentence", enfa, "The night train to the coast\nleaves from the second platform.", `^قطار[^\n.]+\.$`},
		{"keeps a mention, a URL and an emoji", enfa, "Ask @Tour_Desk or open https://example.org/Map?id=aB7 🎉", `^[^@]*@Tour_Desk [^@/]+https://example\.org/Map\?id=aB7[^/🎉]* 🎉$`},
		{"keeps markup as text", enfa, "Use &amp; and <b> here", `&amp;.*<b>`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := mustTranslate(t, service, test.direction, test.text)
			if !regexp.MustCompile(test.expected).MatchString(actual.Text) || len(actual.UnverifiedNumbers) > 0 {
				t.Errorf("expected a match of %s, actual %+v", test.expected, actual)
			}
		})
	}
}
