package translation_test

import (
	"context"
	"errors"
	"slices"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"hamzaban.app/server/internal/textnorm"
	"hamzaban.app/server/internal/translation"
)

const (
	enfa = translation.EnglishToPersian
	faen = translation.PersianToEnglish
)

func TestTranslate(t *testing.T) {
	tests := []struct {
		name      string
		direction translation.Direction
		text      string
		answers   map[string]string
		expected  string
	}{
		{"keeps paragraphs and list markers", enfa, "Bread.\r\n\r\n1. Tea\n- Rice 🎉",
			map[string]string{"Bread.": "نان.", "Tea": "چای", "Rice": "برنج"}, "نان.\n\n1. چای\n- برنج 🎉"},
		{"keeps an engine's line breaks out of the result", enfa, "Tea", map[string]string{"Tea": "چای\n\nداغ"}, "چای داغ"},
		{"copies text that is already in the target language", faen, "چای. Wi-Fi OK.", map[string]string{"چای.": "tea"}, "Tea. Wi-Fi OK."},
		{"puts a space between sentences", faen, "چای؟نان", map[string]string{"چای؟": "Tea?", "نان": "Bread."}, "Tea? Bread"},
		{"does not normalize protected text", faen, "ببین #علي۲", map[string]string{"ببین ZX1": "See ZX1"}, "See #علي۲"},
		{"appends protected text that the engine drops", enfa, "Ask @sara.",
			map[string]string{"Ask ZX1.": "بپرس.", "Ask": "بپرس", "ZX1.": "این."}, "بپرس @sara."},
		{"translates a changed number again with a familiar unit", faen, "کرایه ۴۵۰۰۰ تومان است",
			map[string]string{"کرایه 45000 تومان است": "The fare is 4500", "کرایه 45000 دلار است": "The fare is $45000"}, "The fare is 45000 tomans"},
		{"protects a number that the engine changes again", enfa, "Room 456",
			map[string]string{"Room 456": "اتاق 465", "Room ZX1": "اتاق ZX1"}, "اتاق 456"},
		{"translates a repetition loop again by clauses", enfa, "Go left, then wait.",
			map[string]string{"Go left, then wait.": "برو برو برو برو", "Go left,": "چپ برو.", "then wait.": "بعد صبر کن."}, "چپ برو، بعد صبر کن."},
		{"collapses a loop that a retry does not cure", enfa, "Go", map[string]string{"Go": "برو برو برو برو"}, "برو"},
		{"keeps a repetition that the source has", enfa, "no no no", map[string]string{"no no no": "نه نه نه"}, "نه نه نه"},
		{"shows the source in place of an empty translation", enfa, "Zyx", map[string]string{"Zyx": ""}, "Zyx"},
		{"keeps a quotation over two sentences", enfa, `"Stop. Wait."`, map[string]string{"Stop.": "بایست.", "Wait.": "صبر کن."}, "«بایست. صبر کن.»"},
		{"closes a quotation before its speaker", enfa, `"Stop. Wait," he said.`,
			map[string]string{"Stop.": "بایست.", `He said: "Wait."`: `گفت: "صبر کن."`}, "«بایست.» گفت: «صبر کن.»"},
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

func TestTranslateRewritesTheSourceForTheEngine(t *testing.T) {
	tests := []struct {
		name           string
		direction      translation.Direction
		text, expected string
	}{
		{"a sign in capitals", enfa, "USE THE ATM AT GATE B", "Use the ATM at gate B"},
		{"a prohibition", enfa, "NO FISHING HERE", "Fishing is prohibited here"},
		{"a title", enfa, "Ask Mr. Lee", "Ask Mr Lee"},
		{"English letters repeated for emphasis", enfa, "goooood", "good"},
		{"Persian letters repeated for emphasis", faen, "سلاااام", "سلام"},
		{"a time in words", faen, "ساعت هشت و نیم", "ساعت 8:30"},
		{"an hour without o'clock", enfa, "See you at 8!", "See you at 8 o'clock!"},
		{"a label in a sign", enfa, "GATE A HAS A LIFT", "Gate A has a lift"},
		{"alternate days in English", enfa, "Run every other day", "Run every two days"},
		{"alternate days in Persian", faen, "یک روز در میان بخورید", "هر دو روز یک بار بخورید"},
		{"nothing in a day among people", faen, "یک روز در میان مردم", "یک روز در میان مردم"},
		{"the strength of a pill", faen, "قرص ۵۰۰ را بخورید", "قرص (500) را بخورید"},
		{"a phone number", enfa, "Call 0912 345 6789", "Call ZX1"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			var actual []string
			mustTranslate(t, translation.NewService(engineFunc(func(_ context.Context, sentence string) (string, error) {
				actual = append(actual, sentence)
				return sentence, nil
			})), test.direction, test.text)
			if !slices.Equal([]string{test.expected}, actual) {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestTranslateReportsANumberThatNoAttemptKeeps(t *testing.T) {
	service := translation.NewService(newConstantEngine("It is cheap.", nil))

	actual := mustTranslate(t, service, faen, "فقط ۴۵۰۰۰ تومان.")

	const expectedText = "It is cheap (45000 tomans)."
	if expected := []string{"45000 تومان"}; !slices.Equal(expected, actual.UnverifiedNumbers) || actual.Text != expectedText {
		t.Errorf("expected %q with unverified %q, actual %+v", expectedText, expected, actual)
	}
}

func TestTranslateReportsANumberThatEveryAttemptInvents(t *testing.T) {
	for name, source := range map[string]string{"beside a true number": "دو قرص بخورید.", "in a sentence without numbers": "قرص بخورید."} {
		t.Run(name, func(t *testing.T) {
			service := translation.NewService(newConstantEngine("Take two pills of 50 mg.", nil))

			actual := mustTranslate(t, service, faen, source)

			if expected := []string{"50 mg"}; !slices.Equal(expected, actual.UnverifiedNumbers) {
				t.Errorf("expected unverified %q, actual %+v", expected, actual)
			}
		})
	}
}

func TestTranslateAnswersWithTheFirstAttemptWhenARetryWouldTimeOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := translation.NewService(newSlowEngine(8*time.Second, "Room"))
		ctx, cancel := context.WithTimeout(t.Context(), 14*time.Second)
		defer cancel()

		actual, err := service.Translate(ctx, faen, "اتاق 456")

		if expected := []string{"456"}; err != nil || ctx.Err() != nil || !slices.Equal(expected, actual.UnverifiedNumbers) {
			t.Errorf("expected unverified %q before the deadline, actual %+v with error %v", expected, actual, err)
		}
	})
}

func TestTranslateWrapsTheEnginesError(t *testing.T) {
	service := translation.NewService(newConstantEngine("", translation.ErrBusy))

	if _, actual := service.Translate(t.Context(), enfa, "Tea"); !errors.Is(actual, translation.ErrBusy) {
		t.Errorf("expected %v, actual %v", translation.ErrBusy, actual)
	}
}

func FuzzTranslate(f *testing.F) {
	for _, seed := range []string{"Pay $5k at 9 p.m. to @a.\n\n\"NO ENTRY,\" he said 😀", "دستت درد نکنه، دو و نیم میلیون تومن +۹۸ (۲۱) ۸۸۷۷۶۶", "\" ZX1 «"} {
		f.Add(seed, "ZX2 March 5 $3 ZX1 ZX1 a a a", true)
		f.Add(seed, "", false)
	}
	f.Fuzz(func(t *testing.T, text, answer string, isEnglish bool) {
		service := translation.NewService(newConstantEngine(answer, nil))
		service.SetPhrases(testPhrases)
		direction := map[bool]translation.Direction{true: enfa, false: faen}[isEnglish]

		result := mustTranslate(t, service, direction, text)

		if expected, actual := strings.Count(textnorm.NormalizeText(text), "\n\n"), strings.Count(result.Text, "\n\n"); actual != expected {
			t.Errorf("expected %d paragraph breaks, actual %d in %q", expected, actual, result.Text)
		}
	})
}

// BenchmarkTranslate measures the pipeline alone: the engine answers at once.
func BenchmarkTranslate(b *testing.B) {
	const (
		english = "The council said on Tuesday that the old bridge, which 4,000 people cross every day, will stay closed until the repairs end."
		persian = "شورا روز سه شنبه گفت که پل قدیمی، که هر روز 4,000 نفر از آن عبور می کنند، تا پایان تعمیرات بسته می ماند."
	)
	for direction, texts := range map[translation.Direction][2]string{enfa: {english, persian}, faen: {persian, english}} {
		b.Run(string(direction), func(b *testing.B) {
			service := translation.NewService(translation.NewWrittenPersianEngine(newConstantEngine(texts[1], nil)))
			service.SetPhrases(testPhrases)
			b.ReportAllocs()
			for b.Loop() {
				mustTranslate(b, service, direction, texts[0])
			}
		})
	}
}
